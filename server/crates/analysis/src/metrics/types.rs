use serde::Serialize;
use utoipa::ToSchema;

/// Measurements that hold for a passage whether or not any rule matches.
#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct Metrics {
    pub atmosphere: AtmosphereMetrics,
    pub voice: VoiceMetrics,
    pub tension: TensionMetrics,
    pub rhythm: RhythmMetrics,
}

/// The 10th to the 90th percentile of a measurement over passages of the canon.
#[derive(Debug, Clone, Copy, PartialEq, Serialize, ToSchema)]
pub struct CanonRange {
    pub low: f64,
    pub high: f64,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct AtmosphereMetrics {
    /// Always five entries: sight, sound, touch, smell, taste.
    pub senses: Vec<SenseUsage>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Sense {
    Sight,
    Sound,
    Touch,
    Smell,
    Taste,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SenseUsage {
    pub sense: Sense,
    pub count: usize,
    pub per_thousand_words: f64,
    /// Range of `perThousandWords`.
    pub canon_range: CanonRange,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VoiceMetrics {
    pub narration_word_count: usize,
    pub speech_word_count: usize,
    /// From 0 to 1.
    pub speech_share: f64,
    /// Range of `speechShare`.
    pub canon_range: CanonRange,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TensionMetrics {
    /// Where fear is named, from 0 (first word) to 1 (last word).
    pub fear_positions: Vec<f64>,
    pub pace_changes: Vec<PaceChange>,
    pub fear_per_thousand_words: f64,
    /// Range of `fearPerThousandWords`.
    pub canon_range: CanonRange,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
pub struct PaceChange {
    /// From 0 (first word) to 1 (last word).
    pub position: f64,
    pub direction: PaceDirection,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum PaceDirection {
    Faster,
    Slower,
}

#[derive(Debug, Clone, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RhythmMetrics {
    pub sentences: Vec<SentenceLength>,
    pub mean_word_count: f64,
    /// Range of `meanWordCount`.
    pub canon_range: CanonRange,
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SentenceLength {
    /// Offset into the passage in UTF-16 code units.
    pub start: usize,
    /// Exclusive offset into the passage in UTF-16 code units.
    pub end: usize,
    pub word_count: usize,
}
