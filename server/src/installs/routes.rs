use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, post};
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::TokenSigner;
use crate::http::{ApiError, ErrorResponse, RateLimiters};

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct InstallResponse {
    /// The bearer token for every later request. It does not expire.
    install_token: String,
}

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(create_install);
}

/// Registers an install of the app.
#[utoipa::path(responses(
    (status = OK, description = "The new install's token.", body = InstallResponse),
    (status = TOO_MANY_REQUESTS, description = "The client address registered too many installs.", body = ErrorResponse),
))]
#[post("/installs")]
async fn create_install(
    request: HttpRequest,
    rate_limiters: Data<RateLimiters>,
    token_signer: Data<TokenSigner>,
    pool: Data<PgPool>,
) -> Result<Json<InstallResponse>, ApiError> {
    rate_limiters.check_registration(&request)?;
    let install_id = sqlx::query_scalar!("INSERT INTO installs DEFAULT VALUES RETURNING id")
        .fetch_one(pool.get_ref())
        .await?;
    let install_token = token_signer
        .sign_token(install_id)
        .map_err(ApiError::from_unexpected)?;
    Ok(Json(InstallResponse { install_token }))
}
