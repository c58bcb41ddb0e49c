//! Brings stored subscriptions up to date. A failed check changes nothing, so the last verified
//! state holds until the `entitlements` view finds it too old.

use std::time::Duration;

use anyhow::ensure;
use chrono::Utc;
use futures_util::future::join_all;
use sqlx::PgPool;
use tokio::time::MissedTickBehavior;
use uuid::Uuid;

use super::queries::{list_open_subscriptions, list_stale_subscriptions, save_subscription};
use super::{StoreVerifiers, SubscriptionKey};
use crate::http::ApiError;

/// Keeps the daily job to 20 of the 50 requests a second that each store allows.
const MIN_CHECK_INTERVAL: Duration = Duration::from_millis(50);

/// Asks the store for the subscription's state and records it, linking `install_id` if given.
///
/// The acknowledgement comes last, so its failure withholds no access. The next check repeats it.
pub async fn refresh_subscription(
    pool: &PgPool,
    verifiers: &StoreVerifiers,
    key: &SubscriptionKey,
    install_id: Option<Uuid>,
) -> Result<(), ApiError> {
    let verified_at = Utc::now();
    let state = verifiers.fetch_state(key).await?;
    save_subscription(pool, key, &state, verified_at, install_id).await?;
    if state.needs_acknowledgement
        && let Err(error) = verifiers.acknowledge_purchase(key).await
    {
        tracing::warn!(store = ?key.store, "purchase not acknowledged: {error:#}");
    }
    Ok(())
}

/// Refreshes the install's stale subscriptions. A failed check is logged and is not an error.
pub async fn refresh_install_subscriptions(
    pool: &PgPool,
    verifiers: &StoreVerifiers,
    install_id: Uuid,
) -> sqlx::Result<()> {
    let keys = list_stale_subscriptions(pool, install_id).await?;
    join_all(
        keys.iter()
            .map(|key| try_refresh_subscription(pool, verifiers, key)),
    )
    .await;
    Ok(())
}

/// The daily job. Checks every open subscription, then fails if any check did.
pub async fn refresh_open_subscriptions(
    pool: PgPool,
    verifiers: StoreVerifiers,
) -> anyhow::Result<()> {
    let keys = list_open_subscriptions(&pool).await?;
    let mut throttle = tokio::time::interval(MIN_CHECK_INTERVAL);
    throttle.set_missed_tick_behavior(MissedTickBehavior::Delay);

    let mut failure_count = 0;
    for key in &keys {
        throttle.tick().await;
        if !try_refresh_subscription(&pool, &verifiers, key).await {
            failure_count += 1;
        }
    }
    ensure!(
        failure_count == 0,
        "{failure_count} of {} subscriptions were not refreshed",
        keys.len()
    );
    Ok(())
}

/// Returns whether the refresh succeeded.
async fn try_refresh_subscription(
    pool: &PgPool,
    verifiers: &StoreVerifiers,
    key: &SubscriptionKey,
) -> bool {
    refresh_subscription(pool, verifiers, key, None)
        .await
        .inspect_err(
            |error| tracing::warn!(store = ?key.store, "subscription not refreshed: {error}"),
        )
        .is_ok()
}
