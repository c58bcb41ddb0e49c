use serde::Serialize;
use utoipa::ToSchema;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Dimension {
    Voice,
    Atmosphere,
    Tension,
    Rhythm,
}

/// The id of an essay in the content pack.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum EssayId {
    Fog,
    Silence,
    Dread,
    House,
    Complicity,
    Sea,
}

/// One phrase that fails, and why.
#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Finding {
    pub dimension: Dimension,
    pub rule_id: &'static str,
    pub title: &'static str,
    /// The essay that teaches the rule's point.
    pub essay_id: EssayId,
    /// The passage from `start` to `end`, exactly as submitted.
    pub quote: String,
    /// Offset into the passage in UTF-16 code units.
    pub start: usize,
    /// Exclusive offset into the passage in UTF-16 code units.
    pub end: usize,
    /// Present when the fault is a run of sentences that starts at `start`: the exclusive UTF-16
    /// offset at which the run ends.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub run_end: Option<usize>,
    pub reason: String,
}
