use irongall_analysis::{Finding, analyze_passage};

/// A story of 1,500 words with faults in it, written for these tests.
pub const STORY: &str = include_str!("../fixtures/story.txt");

pub fn get_findings(text: &str) -> Vec<Finding> {
    analyze_passage(text).findings
}

#[track_caller]
pub fn assert_findings(text: &str, expected: &[(&str, &str)]) {
    let findings = get_findings(text);
    let actual: Vec<(&str, &str)> = findings
        .iter()
        .map(|finding| (finding.rule_id, finding.quote.as_str()))
        .collect();
    assert_eq!(actual, expected);
}
