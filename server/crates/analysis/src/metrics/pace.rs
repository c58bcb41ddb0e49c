//! Finds where sentence length shifts and stays shifted.

use super::PaceDirection;
use crate::document::Sentence;

/// How many sentences on each side of a boundary are compared.
const WINDOW_LENGTH: usize = 3;
/// The least ratio between the word counts of the two sides that is a change of pace.
const MIN_RATIO: f64 = 2.0;

/// Yields the first sentence after each change of pace: each boundary whose ratio is at least
/// `MIN_RATIO` and is the highest among its neighbours.
pub(super) fn find_pace_changes(
    sentences: &[Sentence],
) -> impl Iterator<Item = (&Sentence, PaceDirection)> {
    let shifts: Vec<(f64, PaceDirection)> = sentences
        .windows(2 * WINDOW_LENGTH)
        .map(measure_shift)
        .collect();
    (0..shifts.len()).filter_map(move |index| {
        let (ratio, direction) = shifts[index];
        let mut earlier = shifts[..index].iter().rev().take(WINDOW_LENGTH - 1);
        let mut later = shifts[index + 1..].iter().take(WINDOW_LENGTH - 1);
        let is_peak = earlier.all(|shift| shift.0 < ratio) && later.all(|shift| shift.0 <= ratio);
        (ratio >= MIN_RATIO && is_peak).then_some((&sentences[index + WINDOW_LENGTH], direction))
    })
}

fn measure_shift(window: &[Sentence]) -> (f64, PaceDirection) {
    let sum_words = |side: &[Sentence]| {
        side.iter()
            .map(|sentence| sentence.word_count as f64)
            .sum::<f64>()
    };
    let (before, after) = (
        sum_words(&window[..WINDOW_LENGTH]),
        sum_words(&window[WINDOW_LENGTH..]),
    );
    if after < before {
        (before / after, PaceDirection::Faster)
    } else {
        (after / before, PaceDirection::Slower)
    }
}
