use std::collections::HashSet;

use irongall_analysis::Dimension;

use crate::support::{STORY, assert_findings, get_findings};

const CLEAN_PROSE: &str = include_str!("../fixtures/literary.txt");

#[test]
fn rule_reports_at_most_three_findings() {
    assert_eq!(get_findings(&"An eerie silence fell. ".repeat(40)).len(), 3);
}

#[test]
fn reason_gives_the_total_when_findings_are_withheld() {
    for finding in get_findings(&"An eerie silence fell. ".repeat(40)) {
        assert!(finding.reason.contains("40"), "{}", finding.reason);
    }
}

#[test]
fn identical_faults_get_different_reasons() {
    let findings = get_findings(&"An eerie silence fell. ".repeat(3));

    let reasons: HashSet<&String> = findings.iter().map(|finding| &finding.reason).collect();
    assert_eq!(reasons.len(), 3);
}

#[test]
fn reason_for_a_misused_word_names_the_intended_word() {
    let findings = get_findings("She waited with baited breath.");

    assert!(
        findings[0].reason.contains("“bated”"),
        "{}",
        findings[0].reason
    );
}

#[test]
fn worst_finding_comes_first() {
    assert_findings(
        "He nodded his head. An eerie silence fell.",
        &[
            ("generic_mood_label", "eerie silence"),
            ("redundant_action", "nodded his head"),
        ],
    );
}

#[test]
fn more_severe_rule_wins_an_overlap() {
    assert_findings(
        "An eerie silence hung there.",
        &[("generic_mood_label", "eerie silence")],
    );
}

#[test]
fn flawed_story_has_findings_in_every_dimension() {
    let dimensions: HashSet<Dimension> = get_findings(STORY)
        .iter()
        .map(|finding| finding.dimension)
        .collect();

    assert_eq!(dimensions.len(), 4);
}

#[test]
fn weak_prose_in_each_style_has_atmosphere_and_tension_findings() {
    for text in [
        include_str!("../fixtures/purple.txt"),
        include_str!("../fixtures/present-tense.txt"),
        include_str!("../fixtures/flat.txt"),
    ] {
        let dimensions: HashSet<Dimension> = get_findings(text)
            .iter()
            .map(|finding| finding.dimension)
            .collect();

        assert!(
            dimensions.is_superset(&[Dimension::Atmosphere, Dimension::Tension].into()),
            "{text}"
        );
    }
}

#[test]
fn rule_reports_its_strongest_matches_first() {
    let findings = get_findings(
        "She bit her lip. He rolled his eyes. She squared her shoulders. He swallowed hard.",
    );
    assert_eq!(findings[0].quote, "swallowed hard");
}

#[test]
fn conditional_placeholder_selects_a_reason_and_inserts_no_text() {
    let findings = get_findings("They came at the witching hour.");

    assert!(
        findings[0]
            .reason
            .starts_with("“The witching hour” tells the time")
    );
}

#[test]
fn run_end_is_the_utf16_end_of_the_last_sentence_in_the_run() {
    let run = "🕯 She rose. She dressed. She ate. She left. She walked.";

    let findings = get_findings(&format!("{run} The gate was shut."));

    assert_eq!(findings[0].run_end, Some(run.encode_utf16().count()));
}

#[test]
fn single_phrase_has_no_run_end() {
    assert_eq!(get_findings("An eerie silence fell.")[0].run_end, None);
}

#[test]
fn two_contextual_matches_do_not_support_each_other() {
    assert_findings("She bit her lip. He steeled himself.", &[]);
}

#[test]
fn three_contextual_matches_support_each_other() {
    let findings = get_findings("She bit her lip. He steeled himself. She quickly walked on.");

    assert_eq!(findings.len(), 3);
}

#[test]
fn one_fault_supports_a_contextual_match_in_a_short_passage() {
    let findings = get_findings("An eerie silence fell. She bit her lip.");

    assert_eq!(findings.len(), 2);
}

#[test]
fn one_fault_does_not_support_a_contextual_match_in_a_long_passage() {
    let text = format!("{CLEAN_PROSE}\n\n{CLEAN_PROSE}\n\nAn eerie silence fell. She bit her lip.");

    assert_findings(&text, &[("generic_mood_label", "eerie silence")]);
}

#[test]
fn two_nearby_faults_support_a_contextual_match_in_a_long_passage() {
    let faults = "An eerie silence fell. Shadows danced. She bit her lip.";

    let findings = get_findings(&format!("{}\n\n{faults}", [CLEAN_PROSE; 6].join("\n\n")));

    assert_eq!(findings.len(), 3);
}
