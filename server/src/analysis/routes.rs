use std::panic::catch_unwind;

use actix_web::post;
use actix_web::web::{Data, Json};
use actix_web_httpauth::extractors::bearer::BearerAuth;
use chrono::Utc;
use irongall_analysis::{Analysis, Refusal, analyze_passage, validate_passage};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::quota::{QuotaGrant, consume_quota, get_local_day};
use super::response::AnalysisResponse;
use crate::http::{ApiError, ErrorCode, ErrorResponse};
use crate::installs::Install;

// Not `Debug`, so that the passage cannot be logged by accident.
#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AnalysisRequest {
    /// English prose of 50 to 1,500 words.
    passage: String,
    /// Must equal the bearer token.
    install_token: String,
    /// The IANA zone that defines the quota's day. UTC when absent or unknown.
    #[schema(nullable = false)]
    time_zone: Option<String>,
}

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(create_analysis);
}

/// Analyzes a passage and keeps no copy of it. Only a 200 uses quota.
#[utoipa::path(
    security(("install_token" = [])),
    responses(
        (status = OK, description = "The analysis, limited to the install's tier.", body = AnalysisResponse),
        (status = BAD_REQUEST, description = "`invalid_request` or `token_mismatch`.", body = ErrorResponse),
        (status = UNPROCESSABLE_ENTITY, description = "`passage_too_short`, `passage_too_long`, `not_english` or `not_prose`.", body = ErrorResponse),
        (status = TOO_MANY_REQUESTS, description = "`quota_exceeded` or `rate_limited`.", body = ErrorResponse),
    ),
)]
#[post("/analysis")]
async fn create_analysis(
    install: Install,
    bearer: BearerAuth,
    pool: Data<PgPool>,
    body: Json<AnalysisRequest>,
) -> Result<Json<AnalysisResponse>, ApiError> {
    if body.install_token != bearer.token() {
        return Err(ApiError::new(
            ErrorCode::TokenMismatch,
            "installToken differs from the bearer token",
        ));
    }
    // The quota is consumed last, so that neither a refusal nor a failure needs a refund.
    let analysis = run_analyzer(&body.passage)?;
    let day = get_local_day(Utc::now(), body.time_zone.as_deref());
    Ok(Json(match consume_quota(&pool, install.id, day).await? {
        QuotaGrant::Premium => AnalysisResponse::for_premium_tier(analysis),
        QuotaGrant::Free { remaining_count } => {
            AnalysisResponse::for_free_tier(analysis, remaining_count)
        }
    }))
}

/// Runs on the worker's own thread: the word limit keeps an analysis too short to be worth moving.
fn run_analyzer(passage: &str) -> Result<Analysis, ApiError> {
    catch_unwind(|| {
        validate_passage(passage)?;
        Ok(analyze_passage(passage))
    })
    .map_err(|_| ApiError::from_unexpected("the analyzer panicked"))?
}

impl From<Refusal> for ApiError {
    fn from(refusal: Refusal) -> Self {
        let code = match refusal {
            Refusal::TooShort { .. } => ErrorCode::PassageTooShort,
            Refusal::TooLong { .. } => ErrorCode::PassageTooLong,
            Refusal::NotEnglish => ErrorCode::NotEnglish,
            Refusal::NotProse => ErrorCode::NotProse,
        };
        Self::new(code, refusal.to_string())
    }
}
