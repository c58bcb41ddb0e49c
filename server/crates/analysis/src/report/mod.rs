//! Runs the rules, ranks their matches, resolves overlaps and words the findings.

mod evidence;
mod phrase;
mod quote;
mod reason;

use std::cmp::Reverse;
use std::ops::Range;
use std::sync::LazyLock;

use crate::document::Document;
use crate::finding::{Dimension, Finding};
use crate::offsets::Utf16Offsets;
use crate::pattern::{Match, PatternIndex};
use crate::rules::{Rule, list_rules};
use reason::ReasonWriter;

const MAX_FINDINGS_PER_RULE: usize = 3;

pub(crate) static RULE_SET: LazyLock<RuleSet> = LazyLock::new(|| RuleSet::new(list_rules()));

pub(crate) struct RuleSet {
    /// Ordered by descending severity.
    rules: Vec<&'static Rule>,
    patterns: PatternIndex,
}

impl RuleSet {
    pub fn new(rules: impl IntoIterator<Item = &'static Rule>) -> Self {
        let mut rules: Vec<&Rule> = rules.into_iter().collect();
        rules.sort_by_key(|rule| Reverse(rule.severity));
        let patterns = PatternIndex::new(rules.iter().map(|rule| rule.patterns));
        Self { rules, patterns }
    }

    pub fn collect_findings(&self, document: &Document, offsets: &Utf16Offsets) -> Vec<Finding> {
        let mut findings: Vec<Finding> = Vec::new();
        for (rule, matches) in self.rules.iter().zip(self.find_faults(document)) {
            let unreported_total = (matches.len() > MAX_FINDINGS_PER_RULE).then_some(matches.len());
            let mut reason_writer = ReasonWriter::new(rule.reasons, unreported_total);
            let finding_limit = findings.len() + MAX_FINDINGS_PER_RULE;
            for found in &matches {
                if findings.len() == finding_limit {
                    break;
                }
                let bytes = document.get_byte_range(&found.span);
                let range = offsets.convert_offset(bytes.start)..offsets.convert_offset(bytes.end);
                if findings
                    .iter()
                    .any(|finding| conflicts_with(finding, rule.dimension, &range))
                {
                    continue;
                }
                let Some(reason) = reason_writer.write_reason(document, found) else {
                    continue;
                };
                findings.push(Finding {
                    dimension: rule.dimension,
                    rule_id: rule.id,
                    title: rule.title,
                    essay_id: rule.essay_id,
                    quote: document.text[bytes].to_owned(),
                    start: range.start,
                    end: range.end,
                    run_end: found
                        .run
                        .as_ref()
                        .map(|run| offsets.convert_offset(document.get_byte_range(run).end)),
                    reason,
                });
            }
        }
        findings
    }

    /// Returns the faults of each of `self.rules`, strongest evidence first.
    fn find_faults(&self, document: &Document) -> Vec<Vec<Match>> {
        let mut matches_by_rule: Vec<Vec<Match>> = self
            .rules
            .iter()
            .zip(self.patterns.find_matches(document))
            .map(|(rule, matches)| (rule.select_matches)(document, matches))
            .collect();
        evidence::rank_by_evidence(document, &mut matches_by_rule);
        for found in matches_by_rule.iter_mut().flatten() {
            found.span = quote::complete_quote(document, &found.span);
        }
        matches_by_rule
    }
}

/// A phrase is faulted once for its wording. Rhythm judges the shape of the sentence instead, so a
/// rhythm finding may overlap a finding of another dimension, unless the two quotes are identical.
fn conflicts_with(finding: &Finding, dimension: Dimension, range: &Range<usize>) -> bool {
    let overlaps = finding.start < range.end && range.start < finding.end;
    let is_same_kind = (finding.dimension == Dimension::Rhythm) == (dimension == Dimension::Rhythm);
    overlaps && (is_same_kind || *range == (finding.start..finding.end))
}
