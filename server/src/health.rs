use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use sqlx::{Connection, PgPool};
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use crate::http::ApiError;

#[derive(Serialize, ToSchema)]
struct HealthResponse {
    /// Always `ok`.
    status: &'static str,
}

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(check_health);
}

/// Reports whether the database answers.
#[utoipa::path(responses((status = OK, description = "The database answers.", body = HealthResponse)))]
#[get("/health")]
async fn check_health(pool: Data<PgPool>) -> Result<Json<HealthResponse>, ApiError> {
    pool.acquire().await?.ping().await?;
    Ok(Json(HealthResponse { status: "ok" }))
}
