use actix_web::web::{Data, Json};
use actix_web::{get, post};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::entitlement::{EntitlementResponse, load_entitlement};
use super::queries::mark_install_used;
use super::refresh::{refresh_install_subscriptions, refresh_subscription};
use super::{Store, StoreVerifiers};
use crate::http::{ApiError, ErrorResponse};
use crate::installs::Install;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct EntitlementRequest {
    store: Store,
    /// StoreKit's signed transaction (JWS), or Google Play's purchase token.
    purchase_token: String,
}

pub fn register_routes(config: &mut ServiceConfig) {
    config.service(get_entitlement).service(submit_purchase);
}

/// Reads the install's entitlement.
///
/// Asks the store again if the last check is over a minute old. While the store is unavailable,
/// the last verified state holds for 7 days.
#[utoipa::path(
    security(("install_token" = [])),
    responses((status = OK, description = "The install's entitlement.", body = EntitlementResponse)),
)]
#[get("/entitlement")]
async fn get_entitlement(
    install: Install,
    pool: Data<PgPool>,
    verifiers: Data<StoreVerifiers>,
) -> Result<Json<EntitlementResponse>, ApiError> {
    mark_install_used(&pool, install.id).await?;
    refresh_install_subscriptions(&pool, &verifiers, install.id).await?;
    load_entitlement(&pool, install.id, verifiers.list_stores())
        .await
        .map(Json)
}

/// Verifies a proof of purchase with its store and links the subscription to the install.
///
/// Idempotent. A genuine proof of a pending, expired or refunded purchase gets a 200 and grants
/// nothing.
#[utoipa::path(
    security(("install_token" = [])),
    responses(
        (status = OK, description = "The purchase is recorded.", body = EntitlementResponse),
        (status = UNPROCESSABLE_ENTITY, description = "`invalid_purchase`. Do not submit the proof again.", body = ErrorResponse),
        (status = SERVICE_UNAVAILABLE, description = "`store_unavailable` or `service_unavailable`. Submit the proof again later.", body = ErrorResponse),
    ),
)]
#[post("/entitlement")]
async fn submit_purchase(
    install: Install,
    pool: Data<PgPool>,
    verifiers: Data<StoreVerifiers>,
    body: Json<EntitlementRequest>,
) -> Result<Json<EntitlementResponse>, ApiError> {
    let key = verifiers.identify_subscription(body.store, &body.purchase_token)?;
    refresh_subscription(&pool, &verifiers, &key, Some(install.id)).await?;
    load_entitlement(&pool, install.id, verifiers.list_stores())
        .await
        .map(Json)
}
