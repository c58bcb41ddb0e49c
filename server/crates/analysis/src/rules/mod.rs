//! The rules, one in a file. `crate::pattern` describes the pattern notation.

mod atmosphere;
mod context;
mod rhythm;
mod selection;
mod sentence_runs;
mod tension;
#[cfg(test)]
mod testing;
mod voice;

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;

/// How much a fault costs a passage. It orders the findings and decides overlaps.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub(crate) enum Severity {
    Minor,
    Moderate,
    Major,
    Critical,
}

/// One kind of fault: how it is found and how it is explained.
pub struct Rule {
    /// Stored with saved analyses on the device, so it never changes.
    pub id: &'static str,
    pub dimension: Dimension,
    pub title: &'static str,
    pub essay_id: EssayId,
    pub(crate) severity: Severity,
    /// One pattern on a line. Empty for a rule that reads only the document's structure.
    pub(crate) patterns: &'static str,
    /// Receives the matches of `patterns` in text order and returns the faults.
    pub(crate) select_matches: fn(&Document, Vec<Match>) -> Vec<Match>,
    /// Templates of two or three sentences. `{quote}` is the quoted phrase; a template with any
    /// other placeholder is used only for a match that has a capture of that name. `{?name}`
    /// requires the capture without inserting it.
    pub(crate) reasons: &'static [&'static str],
}

/// Yields every rule. Between rules of equal severity, the earlier wins an overlap.
pub fn list_rules() -> impl Iterator<Item = &'static Rule> {
    [
        atmosphere::RULES,
        tension::RULES,
        voice::RULES,
        rhythm::RULES,
    ]
    .into_iter()
    .flatten()
    .copied()
}

#[cfg(test)]
mod tests {
    use std::collections::HashSet;

    use super::*;

    fn iter_reasons() -> impl Iterator<Item = &'static str> {
        list_rules().flat_map(|rule| rule.reasons).copied()
    }

    #[test]
    fn ids_titles_and_reasons_are_unique() {
        let mut seen = HashSet::new();
        for text in list_rules()
            .flat_map(|rule| [rule.id, rule.title])
            .chain(iter_reasons())
        {
            assert!(seen.insert(text), "{text}");
        }
    }

    #[test]
    fn every_reason_has_two_or_three_sentences() {
        for reason in iter_reasons() {
            assert!((2..=3).contains(&reason.split(". ").count()), "{reason}");
        }
    }

    #[test]
    fn every_reason_names_the_writers_words() {
        for reason in iter_reasons() {
            assert!(
                reason.contains("“{") || reason.contains("{list}"),
                "{reason}"
            );
        }
    }

    #[test]
    fn reasons_use_house_punctuation() {
        for reason in iter_reasons() {
            assert!(!reason.contains(['—', '!', '"', '\'']), "{reason}");
        }
    }
}
