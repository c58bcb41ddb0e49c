//! Filters and orders the matches of each rule by their [`Evidence`].

use std::ops::Range;

use crate::document::Document;
use crate::pattern::{Evidence, Match, remove_overlaps};

/// A contextual match is supported by `MIN_LOCAL_WEIGHT` within this many words of it.
const LOCAL_WORD_DISTANCE: usize = 60;
const MIN_LOCAL_WEIGHT: usize = 4;

/// A contextual match is also supported by a weight of one for each `WORDS_PER_WEIGHT` within this
/// many words of it, provided that the total is at least `MIN_WIDE_WEIGHT`.
const WIDE_WORD_DISTANCE: usize = 400;
const WORDS_PER_WEIGHT: usize = 120;
const MIN_WIDE_WEIGHT: usize = 2;

/// Removes each contextual match that too few other matches support, and sorts each rule's matches
/// by descending strength.
pub(super) fn rank_by_evidence(document: &Document, matches_by_rule: &mut [Vec<Match>]) {
    let weights = MatchWeights::new(document, matches_by_rule.iter().flatten());
    for matches in matches_by_rule {
        matches.retain(|found| {
            found.evidence != Evidence::Contextual
                || weights.supports_match(&document.get_word_number_range(&found.span))
        });
        remove_overlaps(matches);
        matches.sort_by_key(|found| found.evidence);
    }
}

struct MatchWeights {
    /// By word number, the total weight of the matches that start before that word.
    prefix_sums: Vec<usize>,
}

impl MatchWeights {
    fn new<'a>(document: &Document, matches: impl Iterator<Item = &'a Match>) -> Self {
        // Overlapping matches are one fault, whichever rules found them.
        let mut faults: Vec<Match> = matches
            .map(|found| Match {
                evidence: found.evidence,
                ..Match::new(found.span.clone())
            })
            .collect();
        remove_overlaps(&mut faults);

        let mut prefix_sums = vec![0; document.word_count + 2];
        for fault in &faults {
            prefix_sums[document.get_word_number(&fault.span) + 1] = get_weight(fault.evidence);
        }
        for word_number in 1..prefix_sums.len() {
            prefix_sums[word_number] += prefix_sums[word_number - 1];
        }
        Self { prefix_sums }
    }

    fn supports_match(&self, word_numbers: &Range<usize>) -> bool {
        let own_weight = self.sum_weights(word_numbers);
        let local_window = self.get_window(word_numbers, LOCAL_WORD_DISTANCE);
        let wide_window = self.get_window(word_numbers, WIDE_WORD_DISTANCE);
        let min_wide_weight = MIN_WIDE_WEIGHT.max(wide_window.len().div_ceil(WORDS_PER_WEIGHT));
        self.sum_weights(&local_window) - own_weight >= MIN_LOCAL_WEIGHT
            || self.sum_weights(&wide_window) - own_weight >= min_wide_weight
    }

    /// Extends `word_numbers` by `word_distance` on each side, within the passage.
    fn get_window(&self, word_numbers: &Range<usize>, word_distance: usize) -> Range<usize> {
        let end = (word_numbers.end + word_distance).min(self.prefix_sums.len() - 1);
        word_numbers.start.saturating_sub(word_distance)..end
    }

    fn sum_weights(&self, word_numbers: &Range<usize>) -> usize {
        self.prefix_sums[word_numbers.end] - self.prefix_sums[word_numbers.start]
    }
}

fn get_weight(evidence: Evidence) -> usize {
    match evidence {
        Evidence::Sufficient => 2,
        Evidence::Recurrent | Evidence::Contextual => 1,
    }
}
