//! Reads and analyzes one corpus, and computes its figures.

use std::error::Error;
use std::fs;
use std::path::Path;

use irongall_analysis::{Analysis, Finding, Metrics, analyze_passage, count_words};
use serde::Deserialize;

#[derive(Deserialize)]
struct Record {
    text: String,
    #[serde(default)]
    spans: Vec<EditedSpan>,
}

/// UTF-16 offsets of text that an editor changed.
#[derive(Deserialize)]
struct EditedSpan {
    start: usize,
    end: usize,
}

pub struct Passage {
    text: String,
    pub word_count: usize,
    pub analysis: Analysis,
    edited_spans: Vec<EditedSpan>,
}

impl Passage {
    /// Whether at least half of the characters of `finding` are inside edited spans.
    fn is_confirmed(&self, finding: &Finding) -> bool {
        let is_edited = |offset: &usize| {
            self.edited_spans
                .iter()
                .any(|span| (span.start..span.end).contains(offset))
        };
        2 * (finding.start..finding.end).filter(is_edited).count() >= finding.end - finding.start
    }

    fn is_recalled(&self, span: &EditedSpan) -> bool {
        self.analysis.findings.iter().any(|finding| {
            finding.start < span.end && span.start < finding.end && self.is_confirmed(finding)
        })
    }
}

pub struct Corpus {
    pub passages: Vec<Passage>,
}

impl Corpus {
    pub fn read(path: &Path) -> Result<Self, Box<dyn Error>> {
        let source =
            fs::read_to_string(path).map_err(|error| format!("{}: {error}", path.display()))?;
        let mut passages = Vec::new();
        for record in serde_json::Deserializer::from_str(&source).into_iter() {
            let Record { text, spans } = record?;
            passages.push(Passage {
                word_count: count_words(&text),
                analysis: analyze_passage(&text),
                edited_spans: spans,
                text,
            });
        }
        if passages.is_empty() {
            return Err(format!("{} has no passages", path.display()).into());
        }
        Ok(Self { passages })
    }

    /// Yields the findings of the rule `rule_id`, or of every rule if it is `None`.
    pub fn iter_findings(
        &self,
        rule_id: Option<&str>,
    ) -> impl Iterator<Item = (&Passage, &Finding)> {
        self.passages
            .iter()
            .flat_map(|passage| {
                passage
                    .analysis
                    .findings
                    .iter()
                    .map(move |finding| (passage, finding))
            })
            .filter(move |(_, finding)| rule_id.is_none_or(|id| id == finding.rule_id))
    }

    /// Findings for each 1,000 words.
    pub fn compute_density(&self, rule_id: Option<&str>) -> f64 {
        let word_count: usize = self.passages.iter().map(|passage| passage.word_count).sum();
        1000.0 * self.iter_findings(rule_id).count() as f64 / word_count as f64
    }

    /// Measures consecutive passages joined into samples of at least `min_word_count` words.
    pub fn measure_samples(&self, min_word_count: usize) -> Vec<Metrics> {
        let mut samples = Vec::new();
        let mut text = String::new();
        for passage in &self.passages {
            text = text + &passage.text + "\n\n";
            if count_words(&text) >= min_word_count {
                samples.push(analyze_passage(&text).metrics);
                text.clear();
            }
        }
        samples
    }

    pub fn compute_precision(&self, rule_id: Option<&str>) -> f64 {
        compute_share(
            self.iter_findings(rule_id)
                .map(|(passage, finding)| passage.is_confirmed(finding)),
        )
    }

    pub fn compute_recall(&self) -> f64 {
        compute_share(self.passages.iter().flat_map(|passage| {
            passage
                .edited_spans
                .iter()
                .map(|span| passage.is_recalled(span))
        }))
    }
}

pub fn compute_share(outcomes: impl Iterator<Item = bool>) -> f64 {
    compute_mean(outcomes.map(usize::from))
}

/// Returns NaN if `values` is empty.
pub fn compute_mean(values: impl Iterator<Item = usize>) -> f64 {
    let (sum, count) = values.fold((0, 0_usize), |(sum, count), value| (sum + value, count + 1));
    sum as f64 / count as f64
}
