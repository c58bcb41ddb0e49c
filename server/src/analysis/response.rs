use irongall_analysis::{
    Analysis, AtmosphereMetrics, Dimension, Finding, RhythmMetrics, TensionMetrics, VoiceMetrics,
};
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AnalysisResponse {
    /// For a free install, the atmosphere findings only.
    findings: Vec<Finding>,
    metrics: AnalysisMetrics,
    locked_finding_counts: LockedFindingCounts,
    /// The analyses left today; null for a premium install.
    #[schema(required)]
    remaining_analysis_count: Option<i32>,
}

/// A free install gets `atmosphere` only.
#[derive(Serialize, ToSchema)]
struct AnalysisMetrics {
    atmosphere: AtmosphereMetrics,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    voice: Option<VoiceMetrics>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    tension: Option<TensionMetrics>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    rhythm: Option<RhythmMetrics>,
}

/// The number of findings withheld in each locked dimension. Empty for a premium install.
#[derive(Default, Serialize, ToSchema)]
struct LockedFindingCounts {
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    voice: Option<usize>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    tension: Option<usize>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    rhythm: Option<usize>,
}

impl AnalysisResponse {
    pub fn for_premium_tier(Analysis { findings, metrics }: Analysis) -> Self {
        Self {
            findings,
            metrics: AnalysisMetrics {
                atmosphere: metrics.atmosphere,
                voice: Some(metrics.voice),
                tension: Some(metrics.tension),
                rhythm: Some(metrics.rhythm),
            },
            locked_finding_counts: LockedFindingCounts::default(),
            remaining_analysis_count: None,
        }
    }

    pub fn for_free_tier(Analysis { findings, metrics }: Analysis, remaining_count: i32) -> Self {
        let (unlocked, locked): (Vec<_>, Vec<_>) = findings
            .into_iter()
            .partition(|finding| finding.dimension == Dimension::Atmosphere);
        let count_locked = |dimension| {
            locked
                .iter()
                .filter(|finding| finding.dimension == dimension)
                .count()
        };
        Self {
            findings: unlocked,
            metrics: AnalysisMetrics {
                atmosphere: metrics.atmosphere,
                voice: None,
                tension: None,
                rhythm: None,
            },
            locked_finding_counts: LockedFindingCounts {
                voice: Some(count_locked(Dimension::Voice)),
                tension: Some(count_locked(Dimension::Tension)),
                rhythm: Some(count_locked(Dimension::Rhythm)),
            },
            remaining_analysis_count: Some(remaining_count),
        }
    }
}
