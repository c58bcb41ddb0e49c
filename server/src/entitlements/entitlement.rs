//! Reads of the `entitlements` view, which holds the definition of premium.

use chrono::{DateTime, Utc};
use irongall_pack::Tier;
use serde::Serialize;
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{Plan, Store};
use crate::http::ApiError;
use crate::installs::UnknownInstall;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct EntitlementResponse {
    premium: bool,
    plan: Plan,
    /// The end of the paid period or of the grace period. Absent unless `premium`.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    expires_at: Option<DateTime<Utc>>,
    will_renew: bool,
    /// For a premium install, the time of the last successful store check; otherwise the present.
    last_verified: DateTime<Utc>,
    /// The stores for which the server has credentials. The app sells through no other.
    verifiable_stores: Vec<Store>,
}

/// Returns the install's tier from the last verified state, without asking a store.
pub async fn get_tier(pool: &PgPool, install_id: Uuid) -> Result<Tier, ApiError> {
    let is_premium = sqlx::query_scalar!(
        r#"
        SELECT EXISTS (SELECT FROM entitlements WHERE install_id = $1 AND premium) AS "premium!"
        FROM installs
        WHERE id = $1
        "#,
        install_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(UnknownInstall)?;
    Ok(if is_premium {
        Tier::Premium
    } else {
        Tier::Free
    })
}

/// Describes the install's longest-lasting premium subscription, or the free tier if it has none.
pub async fn load_entitlement(
    pool: &PgPool,
    install_id: Uuid,
    verifiable_stores: Vec<Store>,
) -> Result<EntitlementResponse, ApiError> {
    let row = sqlx::query!(
        r#"
        SELECT premium AS "premium?", plan AS "plan?: Plan", expires_at AS "expires_at?",
            will_renew AS "will_renew?", verified_at AS "verified_at?"
        FROM installs
        LEFT JOIN entitlements ON install_id = installs.id AND premium
        WHERE installs.id = $1
        ORDER BY expires_at DESC NULLS LAST
        LIMIT 1
        "#,
        install_id,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(UnknownInstall)?;

    Ok(EntitlementResponse {
        premium: row.premium.unwrap_or(false),
        plan: row.plan.unwrap_or(Plan::None),
        expires_at: row.expires_at,
        will_renew: row.will_renew.unwrap_or(false),
        last_verified: row.verified_at.unwrap_or_else(Utc::now),
        verifiable_stores,
    })
}
