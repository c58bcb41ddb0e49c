//! Filters and orders the matches of each rule by their [`Evidence`].

use crate::document::Document;
use crate::pattern::{Evidence, Match};

const MIN_SUPPORT_COUNT: usize = 2;
const MAX_SUPPORT_WORD_DISTANCE: usize = 120;

/// Removes each contextual match that has fewer than `MIN_SUPPORT_COUNT` sufficient matches within
/// `MAX_SUPPORT_WORD_DISTANCE`, and sorts each rule's matches by descending strength.
pub(super) fn rank_by_evidence(document: &Document, matches_by_rule: &mut [Vec<Match>]) {
    let get_word_number = |found: &Match| document.tokens[found.span.start].word_number;
    let mut support_word_numbers: Vec<usize> = matches_by_rule
        .iter()
        .flatten()
        .filter(|found| found.evidence == Evidence::Sufficient)
        .map(get_word_number)
        .collect();
    support_word_numbers.sort_unstable();
    let has_support = |found: &Match| {
        let word_number = get_word_number(found);
        let index = support_word_numbers
            .partition_point(|&other| other + MAX_SUPPORT_WORD_DISTANCE < word_number);
        support_word_numbers
            .get(index + MIN_SUPPORT_COUNT - 1)
            .is_some_and(|&other| other <= word_number + MAX_SUPPORT_WORD_DISTANCE)
    };
    for matches in matches_by_rule {
        matches.retain(|found| found.evidence != Evidence::Contextual || has_support(found));
        matches.sort_by_key(|found| found.evidence);
    }
}
