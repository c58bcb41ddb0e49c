//! Filters and orders the matches of each rule by their [`Evidence`].

use crate::document::Document;
use crate::pattern::{Evidence, Match, remove_overlaps};

/// The least total weight of other matches that a contextual match needs near it.
const MIN_SUPPORT_WEIGHT: usize = 2;
const MAX_SUPPORT_WORD_DISTANCE: usize = 120;

/// Removes each contextual match that has less than `MIN_SUPPORT_WEIGHT` within
/// `MAX_SUPPORT_WORD_DISTANCE`, and sorts each rule's matches by descending strength.
pub(super) fn rank_by_evidence(document: &Document, matches_by_rule: &mut [Vec<Match>]) {
    let mut weights_by_word = vec![0; document.word_count + 1];
    for found in matches_by_rule.iter().flatten() {
        let weight = &mut weights_by_word[document.get_word_number(&found.span)];
        *weight = get_weight(found.evidence).max(*weight);
    }
    let has_support = |found: &Match| {
        let last_word_number = document.tokens[found.span.end - 1].word_number;
        let before = weights_by_word[..document.get_word_number(&found.span)]
            .iter()
            .rev();
        let after = weights_by_word[last_word_number + 1..].iter();
        let support_weight: usize = before
            .take(MAX_SUPPORT_WORD_DISTANCE)
            .chain(after.take(MAX_SUPPORT_WORD_DISTANCE))
            .sum();
        support_weight >= MIN_SUPPORT_WEIGHT
    };
    for matches in matches_by_rule {
        matches.retain(|found| found.evidence != Evidence::Contextual || has_support(found));
        remove_overlaps(matches);
        matches.sort_by_key(|found| found.evidence);
    }
}

fn get_weight(evidence: Evidence) -> usize {
    match evidence {
        Evidence::Sufficient => 2,
        Evidence::Recurrent | Evidence::Contextual => 1,
    }
}
