use crate::support::{assert_findings, get_findings};

const EERIE_SILENCE: (&str, &str) = ("generic_mood_label", "eerie silence");

#[test]
fn dialogue_is_excluded_from_narration_rules() {
    let findings = get_findings("“My blood ran cold,” said the cook. Ada’s blood ran cold.");

    assert_eq!(findings.len(), 1);
    assert_eq!(
        (findings[0].rule_id, findings[0].start),
        ("somatic_cliche", 42)
    );
}

#[test]
fn dialogue_tag_is_judged_after_any_style_of_speech() {
    for speech in [
        "“You again,”",
        "‘You again,’",
        "«You again,»",
        "—You again,",
    ] {
        assert_findings(
            &format!("{speech} she said with contempt."),
            &[("redundant_dialogue_adverb", "said with contempt")],
        );
    }
}

#[test]
fn dialect_speech_is_not_flagged() {
    assert_findings(
        "“Ah seen nowt, an’ them as has don’t tell,” the carter said.",
        &[],
    );
}

#[test]
fn apostrophe_does_not_end_single_quoted_speech() {
    assert_findings("‘I won’t sit in that eerie silence,’ she said.", &[]);
    assert_findings("'I won't sit in that eerie silence,' she said.", &[]);
}

#[test]
fn leading_elision_is_not_an_opening_quote() {
    assert_findings(
        "In '47 an eerie silence lay on the sisters' farm.",
        &[EERIE_SILENCE],
    );
}

#[test]
fn dash_dialogue_is_speech() {
    assert_findings(
        "—Her blood ran cold, Father.\nThe priest shut the book.",
        &[],
    );
}

#[test]
fn narration_resumes_after_multi_paragraph_dialogue() {
    assert_findings(
        "“Her blood ran cold.\n\n“Then I dug.”\n\nAn eerie silence fell.",
        &[EERIE_SILENCE],
    );
}

#[test]
fn unclosed_quote_does_not_hide_later_narration() {
    assert_findings("“Who is there? An eerie silence fell.", &[EERIE_SILENCE]);
}

#[test]
fn frame_tale_is_judged_as_narration() {
    let tale = format!("“{}an eerie silence fell.”", "we rowed on, and ".repeat(40));

    assert_findings(&tale, &[EERIE_SILENCE]);
}

#[test]
fn nested_quotation_of_the_same_style_does_not_end_speech() {
    for text in [
        "“I knelt. He said, “Dig.” An eerie silence fell.”",
        "\"I knelt. He said, \"Dig.\" An eerie silence fell.\"",
        "‘I knelt. He said—‘Dig.’ An eerie silence fell.’",
    ] {
        assert_findings(text, &[]);
    }
}

#[test]
fn speech_continues_to_a_closing_mark_in_the_next_paragraph() {
    assert_findings("“I knelt. I dug.\n\nAn eerie silence fell.”", &[]);
}

#[test]
fn unclosed_quote_ends_at_its_dialogue_tag() {
    assert_findings(
        "“Stay. My blood ran cold, she said in the eerie silence.\n\n“Why?”",
        &[EERIE_SILENCE],
    );
}

#[test]
fn unclosed_quoted_name_is_not_speech() {
    assert_findings(
        "The bell known as “Old Tom left an eerie silence.",
        &[EERIE_SILENCE],
    );
}

#[test]
fn spaced_guillemet_before_a_comma_closes_speech() {
    assert_findings("« Stay », and an eerie silence fell.", &[EERIE_SILENCE]);
}

#[test]
fn unclosed_quote_does_not_reach_a_distant_tag() {
    let text = format!(
        "“Stay. An eerie silence fell. {}Go, she said.",
        "The clock ran down. ".repeat(10)
    );

    assert!(
        get_findings(&text)
            .iter()
            .any(|finding| finding.rule_id == EERIE_SILENCE.0)
    );
}
