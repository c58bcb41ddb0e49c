//! Assertions about the findings of one rule.

use super::{Rule, list_rules};
use crate::document::Document;
use crate::offsets::Utf16Offsets;
use crate::report::RuleSet;

const SUPPORT_RULE_ID: &str = "generic_mood_label";
const SUPPORT_TEXT: &str = "An eerie light burned.";

#[track_caller]
pub(super) fn assert_quotes(rule: &'static Rule, text: &str, expected_quotes: &[&str]) {
    assert_eq!(
        collect_quotes(&RuleSet::new([rule]), rule.id, text),
        expected_quotes
    );
}

#[track_caller]
pub(super) fn assert_no_finding(rule: &'static Rule, text: &str) {
    assert_quotes(rule, text, &[]);
}

/// Like [`assert_quotes`], with a fault of another rule before `text` to support a contextual
/// match.
#[track_caller]
pub(super) fn assert_quotes_among_faults(
    rule: &'static Rule,
    text: &str,
    expected_quotes: &[&str],
) {
    let rule_set =
        RuleSet::new(list_rules().filter(|other| [rule.id, SUPPORT_RULE_ID].contains(&other.id)));
    assert_eq!(
        collect_quotes(&rule_set, rule.id, &format!("{SUPPORT_TEXT} {text}")),
        expected_quotes
    );
}

fn collect_quotes(rule_set: &RuleSet, rule_id: &str, text: &str) -> Vec<String> {
    rule_set
        .collect_findings(&Document::parse(text), &Utf16Offsets::new(text))
        .into_iter()
        .filter(|finding| finding.rule_id == rule_id)
        .map(|finding| finding.quote)
        .collect()
}
