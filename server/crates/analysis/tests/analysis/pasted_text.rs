//! Text as people paste it gives the same findings as clean text.

use irongall_analysis::analyze_passage;
use unicode_normalization::UnicodeNormalization;

use crate::support::{STORY, assert_findings, get_findings};

/// Reasons quote the writer's words in normalized form, so equal reasons imply equal phrases.
#[track_caller]
fn assert_same_findings_as_story(variant: &str) {
    let list_reasons = |text: &str| -> Vec<String> {
        get_findings(text)
            .into_iter()
            .map(|finding| finding.reason)
            .collect()
    };
    assert_ne!(variant, STORY);
    assert_eq!(list_reasons(variant), list_reasons(STORY));
}

fn get_offsets(text: &str) -> Vec<(usize, usize)> {
    get_findings(text)
        .iter()
        .map(|finding| (finding.start, finding.end))
        .collect()
}

fn list_sentence_lengths(text: &str) -> Vec<usize> {
    let sentences = analyze_passage(text).metrics.rhythm.sentences;
    sentences
        .iter()
        .map(|sentence| sentence.word_count)
        .collect()
}

#[test]
fn offsets_count_a_surrogate_pair_as_two_units() {
    assert_eq!(
        get_offsets("\u{1F56F}\u{FE0F}\u{1F987} An eerie silence fell."),
        [(9, 22)]
    );
}

#[test]
fn offsets_count_crlf_as_two_units() {
    assert_eq!(
        get_offsets("He knocked.\r\n\r\nHe waited.\r\n\r\nAn eerie silence fell."),
        [(32, 45)]
    );
}

#[test]
fn quote_keeps_a_hard_wrap() {
    assert_findings(
        "Along the whole length of the ward an eerie\nsilence followed the matron.",
        &[("generic_mood_label", "eerie\nsilence")],
    );
}

#[test]
fn quote_keeps_a_ligature() {
    assert_findings(
        "Terror \u{FB02}ooded her.",
        &[("abstract_emotion_agent", "Terror \u{FB02}ooded her")],
    );
}

#[test]
fn quote_keeps_the_writers_apostrophe() {
    for apostrophe in ['’', '\'', '\u{2BC}'] {
        let quote = format!("couldn{apostrophe}t shake the feeling");
        assert_findings(
            &format!("She {quote}."),
            &[("unsupported_threat_assertion", &quote)],
        );
    }
}

#[test]
fn style_of_quotation_mark_changes_nothing() {
    for (opening, closing) in [
        ("\"", "\""),
        ("‘", "’"),
        ("'", "'"),
        ("«\u{A0}", "\u{A0}»"),
        ("„", "“"),
    ] {
        assert_same_findings_as_story(&STORY.replace('“', opening).replace('”', closing));
    }
}

#[test]
fn dash_dialogue_changes_nothing() {
    assert_same_findings_as_story(&STORY.replace("\n“", "\n—").replace(['“', '”'], ""));
}

#[test]
fn style_of_apostrophe_changes_nothing() {
    for apostrophe in ["'", "\u{2BC}", "´"] {
        assert_same_findings_as_story(&STORY.replace('’', apostrophe));
    }
}

#[test]
fn style_of_paragraph_break_changes_nothing() {
    for separator in [
        "\r\n\r\n",
        "\n",
        "\r",
        "\n\t",
        "\u{2029}",
        "\n\n* * *\n\n",
        "\n---\n",
    ] {
        assert_same_findings_as_story(&STORY.replace("\n\n", separator));
    }
}

#[test]
fn hard_wraps_change_nothing() {
    for width in [40, 60, 72, 100] {
        assert_same_findings_as_story(&textwrap::fill(STORY, width));
    }
}

#[test]
fn line_end_hyphenation_changes_nothing() {
    assert_same_findings_as_story(
        &STORY
            .replace("silence", "si-\nlence")
            .replace("something", "some-\r\nthing"),
    );
}

#[test]
fn ligatures_change_nothing() {
    assert_same_findings_as_story(&STORY.replace("fl", "\u{FB02}").replace("fi", "\u{FB01}"));
}

#[test]
fn invisible_characters_change_nothing() {
    let text = STORY
        .replace("len", "\u{AD}len")
        .replace("the ", "the\u{200B}\u{A0}");

    assert_same_findings_as_story(&format!("\u{FEFF}{text}"));
}

#[test]
fn emoji_change_nothing() {
    assert_same_findings_as_story(&STORY.replace(". ", ". \u{1F480} "));
}

#[test]
fn combining_accents_change_nothing() {
    assert_same_findings_as_story(&STORY.nfd().collect::<String>());
}

#[test]
fn title_line_changes_nothing() {
    for title in [
        "An Eerie Silence\n",
        "# An eerie silence\n\n",
        "**PITCH BLACK**\n\n",
    ] {
        assert_same_findings_as_story(&format!("{title}{STORY}"));
    }
}

#[test]
fn markdown_emphasis_changes_nothing() {
    assert_same_findings_as_story(
        &STORY
            .replace("eerie", "*eerie*")
            .replace("Terror", "__Terror__"),
    );
}

#[test]
fn american_spelling_matches_the_same_rules() {
    assert_findings(
        "The color drained from her face. She suddenly realized that he had gone.",
        &[
            ("somatic_cliche", "color drained from her face"),
            ("announced_realisation", "She suddenly realized"),
        ],
    );
}

#[test]
fn older_british_spelling_matches_the_same_rules() {
    let list_rule_ids = |word: &str| -> Vec<&str> {
        let findings = get_findings(&format!("It was a fragile {word}."));
        findings.iter().map(|finding| finding.rule_id).collect()
    };

    assert!(!list_rule_ids("connection").is_empty());
    assert_eq!(list_rule_ids("connexion"), list_rule_ids("connection"));
}

#[test]
fn white_space_after_a_line_end_hyphen_changes_nothing() {
    for word in ["si- \nlence", "si-\n    lence", "si-\n\nlence", "si- lence"] {
        assert_same_findings_as_story(&STORY.replace("silence", word));
    }
}

#[test]
fn hyphen_used_as_a_dash_does_not_join_words() {
    for text in ["It spared me- at first.", "Mind the stair- \nit creaks."] {
        assert_eq!(list_sentence_lengths(text), [5], "{text}");
    }
}

#[test]
fn emphasis_on_part_of_a_word_does_not_split_it() {
    assert_eq!(
        list_sentence_lengths("The *Petrel*’s hold was _pitch_-black."),
        [5]
    );
}

/// Lines of equal width in proportional type. The second has the fewest characters.
const RAGGED_LINES: [&str; 6] = [
    "It is still a little hill, its lilies lit till it is fit to",
    "mow, and women who woke we summoned to meet",
    "Hannah at the stile, where the tithe list is still",
    "nailed to the post that the bailiff left in the",
    "ditch, and there she read the last line aloud:",
    "Nobody owes.",
];

#[test]
fn proportional_wrap_before_a_name_does_not_end_the_sentence() {
    assert_eq!(list_sentence_lengths(&RAGGED_LINES.join("\n")).len(), 1);
}

#[test]
fn double_spacing_does_not_end_the_sentence() {
    assert_eq!(list_sentence_lengths(&RAGGED_LINES.join("\n\n")).len(), 1);
}

#[test]
fn indent_after_a_full_line_starts_a_paragraph() {
    let text = RAGGED_LINES.join("\n").replace("Nobody", "    Nobody");

    assert_eq!(list_sentence_lengths(&text).len(), 2);
}

#[test]
fn punctuated_or_decorated_title_changes_nothing() {
    for title in [
        "An eerie silence (Part 2)",
        "“An Eerie Silence”",
        "**Why the Eerie Silence?**",
        "An Eerie Silence \u{1F480}",
        "\u{202A}An Eerie Silence\u{202C}",
    ] {
        assert_same_findings_as_story(&format!("{title}\n\n{STORY}"));
    }
}

#[test]
fn opening_line_of_speech_is_not_a_title() {
    assert_eq!(
        list_sentence_lengths("“Mrs Orme?”\n\nNobody came down."),
        [2, 3]
    );
}

#[test]
fn section_number_or_lettered_ornament_is_not_a_sentence() {
    for marker in ["II.", "2.", "- 3 -", "(4)", "-oOo-", "~o0o~", "x x x"] {
        let text = format!("He knocked.\n\n{marker}\n\nNobody came down.");

        assert_eq!(list_sentence_lengths(&text), [2, 3], "{marker}");
    }
}

#[test]
fn spaced_closing_mark_stays_in_its_sentence() {
    let sentences = analyze_passage("« Go. » He went.").metrics.rhythm.sentences;

    assert_eq!((sentences[0].end, sentences[1].start), (7, 8));
}
