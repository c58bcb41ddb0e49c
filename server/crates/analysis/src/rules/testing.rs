//! Assertions that run one rule alone.

use super::Rule;
use crate::document::Document;
use crate::offsets::Utf16Offsets;
use crate::report::RuleSet;

#[track_caller]
pub(super) fn assert_quotes(rule: &'static Rule, text: &str, expected_quotes: &[&str]) {
    let findings =
        RuleSet::new([rule]).collect_findings(&Document::parse(text), &Utf16Offsets::new(text));
    let quotes: Vec<&str> = findings
        .iter()
        .map(|finding| finding.quote.as_str())
        .collect();
    assert_eq!(quotes, expected_quotes);
}

#[track_caller]
pub(super) fn assert_no_finding(rule: &'static Rule, text: &str) {
    assert_quotes(rule, text, &[]);
}
