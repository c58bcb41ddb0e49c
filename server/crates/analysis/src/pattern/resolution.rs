//! Reduces the raw matches of one rule to its candidates.

use std::cmp::Reverse;

use super::{Evidence, Match};
use crate::document::Document;

const MAX_RECURRENCE_WORD_DISTANCE: usize = 300;

/// Returns `matches` in text order, without duplicates or unmet recurrence. A contextual match may
/// still overlap another, since the rule's selection may yet discard the other.
pub(super) fn resolve_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let (mut resolved, mut others): (Vec<Match>, Vec<Match>) = matches
        .into_iter()
        .partition(|found| found.evidence == Evidence::Contextual);
    remove_overlaps(&mut resolved);
    remove_overlaps(&mut others);
    let groups = others
        .chunk_by(|found, next| {
            document.get_word_number(&next.span) - document.get_word_number(&found.span)
                <= MAX_RECURRENCE_WORD_DISTANCE
        })
        .filter(|group| group.len() > 1 || group[0].evidence == Evidence::Sufficient);
    resolved.extend(groups.flatten().cloned());
    resolved.sort_by_key(|found| found.span.start);
    resolved
}

/// Sorts `matches` into text order. Of two that overlap, keeps the one with stronger evidence, then
/// the earlier, then the longer.
pub(crate) fn remove_overlaps(matches: &mut Vec<Match>) {
    matches.sort_by_key(|found| (found.span.start, found.evidence, Reverse(found.span.end)));
    matches.dedup_by(|next, kept| {
        let overlaps = next.span.start < kept.span.end;
        if overlaps && next.evidence < kept.evidence {
            std::mem::swap(next, kept);
        }
        overlaps
    });
}
