//! Measurements that describe a passage without judging it.

mod canon;
mod pace;
mod types;

pub use types::*;

use crate::document::{Document, Token};
use crate::lexicon::Category;
use crate::offsets::Utf16Offsets;

pub(crate) fn measure_document(document: &Document, offsets: &Utf16Offsets) -> Metrics {
    Metrics {
        atmosphere: measure_atmosphere(document),
        voice: measure_voice(document),
        tension: measure_tension(document),
        rhythm: measure_rhythm(document, offsets),
    }
}

fn measure_atmosphere(document: &Document) -> AtmosphereMetrics {
    let senses = [
        (
            Sense::Sight,
            Category::Sight,
            canon::SIGHT_PER_THOUSAND_WORDS,
        ),
        (
            Sense::Sound,
            Category::Sound,
            canon::SOUND_PER_THOUSAND_WORDS,
        ),
        (
            Sense::Touch,
            Category::Touch,
            canon::TOUCH_PER_THOUSAND_WORDS,
        ),
        (
            Sense::Smell,
            Category::Smell,
            canon::SMELL_PER_THOUSAND_WORDS,
        ),
        (
            Sense::Taste,
            Category::Taste,
            canon::TASTE_PER_THOUSAND_WORDS,
        ),
    ]
    .map(|(sense, category, canon_range)| {
        let count = document
            .tokens
            .iter()
            .filter(|token| token.is(category))
            .count();
        let per_thousand_words = compute_ratio(1000 * count, document.word_count);
        SenseUsage {
            sense,
            count,
            per_thousand_words,
            canon_range,
        }
    });
    AtmosphereMetrics {
        senses: senses.into(),
    }
}

fn measure_voice(document: &Document) -> VoiceMetrics {
    let is_spoken_word = |token: &&Token| token.is_speech && token.is_word_start();
    let speech_word_count = document.tokens.iter().filter(is_spoken_word).count();
    VoiceMetrics {
        narration_word_count: document.word_count - speech_word_count,
        speech_word_count,
        speech_share: compute_ratio(speech_word_count, document.word_count),
        canon_range: canon::SPEECH_SHARE,
    }
}

fn measure_tension(document: &Document) -> TensionMetrics {
    let fear_positions: Vec<f64> = document
        .tokens
        .iter()
        .filter(|token| token.is(Category::Fear))
        .map(|token| compute_position(document, token))
        .collect();
    let pace_changes = pace::find_pace_changes(&document.sentences)
        .map(|(sentence, direction)| PaceChange {
            position: compute_position(document, &document.tokens[sentence.words.start]),
            direction,
        })
        .collect();
    TensionMetrics {
        fear_per_thousand_words: compute_ratio(1000 * fear_positions.len(), document.word_count),
        fear_positions,
        pace_changes,
        canon_range: canon::FEAR_PER_THOUSAND_WORDS,
    }
}

fn measure_rhythm(document: &Document, offsets: &Utf16Offsets) -> RhythmMetrics {
    let sentences = document.sentences.iter().map(|sentence| {
        let bytes = document.get_byte_range(&sentence.tokens);
        SentenceLength {
            start: offsets.convert_offset(bytes.start),
            end: offsets.convert_offset(bytes.end),
            word_count: sentence.word_count,
        }
    });
    RhythmMetrics {
        sentences: sentences.collect(),
        mean_word_count: compute_ratio(document.word_count, document.sentences.len()),
        canon_range: canon::MEAN_SENTENCE_WORD_COUNT,
    }
}

/// Returns 0 for the first word of `document` and 1 for the last.
fn compute_position(document: &Document, word: &Token) -> f64 {
    compute_ratio(word.word_number - 1, document.word_count - 1)
}

/// Rounds to three decimal places. Returns 0 when `denominator` is 0.
fn compute_ratio(numerator: usize, denominator: usize) -> f64 {
    if denominator == 0 {
        return 0.0;
    }
    (1000.0 * numerator as f64 / denominator as f64).round() / 1000.0
}
