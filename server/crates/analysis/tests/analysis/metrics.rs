use irongall_analysis::{PaceDirection, Sense, SentenceLength, analyze_passage};

#[test]
fn counts_words_for_each_sense() {
    let metrics =
        analyze_passage("The red door creaked. It was cold and damp, and it stank.").metrics;

    let counts: Vec<_> = metrics
        .atmosphere
        .senses
        .iter()
        .map(|usage| (usage.sense, usage.count))
        .collect();
    assert_eq!(
        counts,
        [
            (Sense::Sight, 1),
            (Sense::Sound, 1),
            (Sense::Touch, 2),
            (Sense::Smell, 1),
            (Sense::Taste, 0)
        ]
    );
}

#[test]
fn separates_speech_from_narration() {
    let voice = analyze_passage("“It was never”—she trimmed the wick—“a nursery.”")
        .metrics
        .voice;

    assert_eq!(
        (voice.speech_word_count, voice.narration_word_count),
        (5, 4)
    );
    assert_eq!(voice.speech_share, 0.556);
}

#[test]
fn locates_named_fear_between_first_and_last_word() {
    let tension = analyze_passage("Fear came, and then terror.")
        .metrics
        .tension;

    assert_eq!(tension.fear_positions, [0.0, 1.0]);
}

#[test]
fn reports_a_sustained_shift_to_short_sentences_as_faster() {
    let text = "The carter left the sacks by the gate at noon. ".repeat(3) + &"He ran. ".repeat(3);

    let changes = analyze_passage(&text).metrics.tension.pace_changes;

    assert_eq!(changes.len(), 1);
    assert_eq!(
        (changes[0].direction, changes[0].position),
        (PaceDirection::Faster, 0.857)
    );
}

#[test]
fn gives_sentence_lengths_with_utf16_offsets() {
    let rhythm = analyze_passage("“Go.” He went \u{1F56F} down.")
        .metrics
        .rhythm;

    assert_eq!(
        rhythm.sentences,
        [
            SentenceLength {
                start: 0,
                end: 5,
                word_count: 1
            },
            SentenceLength {
                start: 6,
                end: 22,
                word_count: 3
            }
        ]
    );
    assert_eq!(rhythm.mean_word_count, 2.0);
}

#[test]
fn empty_passage_has_zero_ratios() {
    let metrics = analyze_passage("").metrics;

    assert_eq!(
        (metrics.voice.speech_share, metrics.rhythm.mean_word_count),
        (0.0, 0.0)
    );
}
