//! Invariants over generated input. The seed is fixed, so a failure is reproducible.

use irongall_analysis::{analyze_passage, count_words, validate_passage};
use proptest::prelude::*;
use proptest::sample::select;
use proptest::test_runner::RngSeed;

use crate::support::{STORY, get_findings};

const SEPARATORS: &[&str] = &[
    "",
    " ",
    " ",
    " ",
    "\n",
    "\r\n",
    "\n\n",
    "-\n",
    "\u{AD}\n",
    "-",
    "—",
    "“",
    "”",
    "\"",
    "'",
    "’",
    "‘",
    "\u{2BC}",
    ". ",
    "...",
    "?!",
    ", ",
    "*",
    "#",
    "(",
    "\u{301}",
    "\u{200B}",
    "\u{FB01}",
    "\u{1F987}",
    "’s",
    "n’t",
    "1.5",
];

/// Runs of words from the story, so that rules match, joined by awkward and arbitrary characters.
fn generate_passage() -> impl Strategy<Value = String> {
    let words: Vec<&str> = STORY.split(' ').collect();
    let excerpt = (0..words.len() - 20, 1..20_usize)
        .prop_map(move |(start, length)| words[start..start + length].join(" "));
    let fragment = prop_oneof![
        3 => excerpt,
        6 => select(SEPARATORS).prop_map(String::from),
        1 => any::<char>().prop_map(String::from),
    ];
    prop::collection::vec(fragment, 0..60).prop_map(|fragments| fragments.concat())
}

proptest! {
    #![proptest_config(ProptestConfig {
        rng_seed: RngSeed::Fixed(1847),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn accepted_passage_is_within_the_word_limits(text in generate_passage()) {
        let is_within_limits = (50..=1500).contains(&count_words(&text));
        prop_assert!(validate_passage(&text).is_err() || is_within_limits);
    }

    #[test]
    fn quote_equals_its_utf16_slice(text in generate_passage()) {
        let units: Vec<u16> = text.encode_utf16().collect();
        for finding in get_findings(&text) {
            let slice = String::from_utf16(&units[finding.start..finding.end]).unwrap();
            prop_assert_eq!(slice, finding.quote);
        }
    }

    #[test]
    fn findings_of_one_dimension_never_overlap(text in generate_passage()) {
        let mut findings = get_findings(&text);
        findings.sort_by_key(|finding| (finding.dimension, finding.start));
        for [first, second] in findings.array_windows() {
            prop_assert!(first.dimension != second.dimension || first.end <= second.start);
        }
    }

    #[test]
    fn sentences_account_for_every_measured_word(text in generate_passage()) {
        let metrics = analyze_passage(&text).metrics;
        let word_counts = metrics.rhythm.sentences.iter().map(|sentence| sentence.word_count);
        let expected = metrics.voice.narration_word_count + metrics.voice.speech_word_count;
        prop_assert_eq!(word_counts.sum::<usize>(), expected);
    }
}
