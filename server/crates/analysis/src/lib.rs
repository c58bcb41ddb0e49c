//! Craft analysis of dark literary fiction: text in, findings and metrics out. Performs no I/O.

mod document;
mod finding;
mod lexicon;
mod metrics;
mod offsets;
mod pattern;
mod report;
mod rules;
mod validation;
mod words;

use serde::Serialize;
use utoipa::ToSchema;

pub use finding::{Dimension, EssayId, Finding};
pub use metrics::{
    AtmosphereMetrics, CanonRange, Metrics, PaceChange, PaceDirection, RhythmMetrics, Sense,
    SenseUsage, SentenceLength, TensionMetrics, VoiceMetrics,
};
pub use rules::{Rule, list_rules};
pub use validation::{MAX_WORD_COUNT, MIN_WORD_COUNT, Refusal, validate_passage};
pub use words::count_words;

/// The result of [`analyze_passage`].
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct Analysis {
    /// Ordered by descending severity. Findings of one dimension never overlap.
    pub findings: Vec<Finding>,
    pub metrics: Metrics,
}

/// Analyzes `passage`, whatever its length. Call [`validate_passage`] first to enforce limits.
///
/// The first call in a process also indexes the lexicon and compiles the patterns.
pub fn analyze_passage(passage: &str) -> Analysis {
    let document = document::Document::parse(passage);
    let offsets = offsets::Utf16Offsets::new(passage);
    Analysis {
        findings: report::RULE_SET.collect_findings(&document, &offsets),
        metrics: metrics::measure_document(&document, &offsets),
    }
}
