//! Craft analysis of dark literary fiction: text in, findings and metrics out. Performs no I/O.

mod finding;
mod metrics;
mod validation;
mod words;

use serde::Serialize;
use utoipa::ToSchema;

pub use finding::{Dimension, EssayId, Finding};
pub use metrics::{
    AtmosphereMetrics, CanonRange, Metrics, PaceChange, PaceDirection, RhythmMetrics, Sense,
    SenseUsage, SentenceLength, TensionMetrics, VoiceMetrics,
};
pub use validation::{MAX_WORD_COUNT, MIN_WORD_COUNT, Refusal, validate_passage};
pub use words::count_words;

/// The result of [`analyze_passage`].
#[derive(Debug, Clone, Default, PartialEq, Serialize, ToSchema)]
pub struct Analysis {
    /// Ordered by descending severity. Findings of one dimension never overlap.
    pub findings: Vec<Finding>,
    pub metrics: Metrics,
}

/// Analyzes `passage`, whatever its length. Call [`validate_passage`] first to enforce limits.
pub fn analyze_passage(_passage: &str) -> Analysis {
    Analysis::default()
}
