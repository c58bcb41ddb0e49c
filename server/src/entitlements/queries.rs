use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::{Plan, Store, SubscriptionKey, SubscriptionState, SubscriptionStatus};

/// Reinstalls and second devices each register anew, so Restore must never be refused. Past this
/// count it evicts the least recently used install instead.
const MAX_INSTALLS_PER_SUBSCRIPTION: i64 = 10;

/// Records what the store reported at `verified_at`, and links `install_id` to the subscription.
pub async fn save_subscription(
    pool: &PgPool,
    key: &SubscriptionKey,
    state: &SubscriptionState,
    verified_at: DateTime<Utc>,
    install_id: Option<Uuid>,
) -> sqlx::Result<()> {
    let mut transaction = pool.begin().await?;
    let subscription_id = upsert_subscription(&mut transaction, key, state, verified_at).await?;
    if state.status == SubscriptionStatus::Active
        && let Some(external_id) = state.replaced_external_id.clone()
    {
        let replaced_key = SubscriptionKey {
            external_id,
            ..*key
        };
        replace_subscription(&mut transaction, &replaced_key, subscription_id).await?;
    }
    if let Some(install_id) = install_id {
        link_install(&mut transaction, subscription_id, install_id).await?;
    }
    evict_excess_installs(&mut transaction, subscription_id).await?;
    transaction.commit().await
}

/// Locks the subscription's row until the transaction ends, which serializes changes to its links.
/// A slow check does not overwrite the result of one that started later.
async fn upsert_subscription(
    connection: &mut PgConnection,
    key: &SubscriptionKey,
    state: &SubscriptionState,
    verified_at: DateTime<Utc>,
) -> sqlx::Result<i64> {
    sqlx::query!(
        "
        INSERT INTO subscriptions
            (store, is_sandbox, external_id, status, plan, expires_at, will_renew, verified_at)
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
        ON CONFLICT (store, is_sandbox, external_id) DO UPDATE
        SET (status, plan, expires_at, will_renew, verified_at) = ($4, $5, $6, $7, $8)
        WHERE subscriptions.status <> 'replaced' AND subscriptions.verified_at <= $8
        ",
        key.store as Store,
        key.is_sandbox,
        key.external_id,
        state.status as SubscriptionStatus,
        state.plan as Plan,
        state.expires_at,
        state.will_renew,
        verified_at,
    )
    .execute(&mut *connection)
    .await?;

    // RETURNING would yield no row when the WHERE clause skips the update.
    sqlx::query_scalar!(
        "SELECT id FROM subscriptions WHERE store = $1 AND is_sandbox = $2 AND external_id = $3",
        key.store as Store,
        key.is_sandbox,
        key.external_id,
    )
    .fetch_one(connection)
    .await
}

/// Marks `replaced_key` as replaced, even if it was never submitted, and moves its installs.
async fn replace_subscription(
    connection: &mut PgConnection,
    replaced_key: &SubscriptionKey,
    successor_id: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        WITH replaced AS (
            INSERT INTO subscriptions
                (store, is_sandbox, external_id, status, plan, will_renew, verified_at)
            VALUES ($1, $2, $3, 'replaced', 'none', false, now())
            ON CONFLICT (store, is_sandbox, external_id) DO UPDATE SET status = 'replaced'
            RETURNING id
        ), unlinked AS (
            DELETE FROM subscription_installs
            WHERE subscription_id = (SELECT id FROM replaced)
            RETURNING install_id, last_used_at
        )
        INSERT INTO subscription_installs (install_id, subscription_id, last_used_at)
        SELECT install_id, $4, last_used_at FROM unlinked
        ON CONFLICT DO NOTHING
        ",
        replaced_key.store as Store,
        replaced_key.is_sandbox,
        replaced_key.external_id,
        successor_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Links nothing if `install_id` is not registered, or if the subscription is replaced: the next
/// check of its successor would move that link and grant access.
async fn link_install(
    connection: &mut PgConnection,
    subscription_id: i64,
    install_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        INSERT INTO subscription_installs (install_id, subscription_id, last_used_at)
        SELECT installs.id, subscriptions.id, clock_timestamp()
        FROM installs, subscriptions
        WHERE installs.id = $1 AND subscriptions.id = $2 AND status <> 'replaced'
        ON CONFLICT (install_id, subscription_id) DO UPDATE SET last_used_at = EXCLUDED.last_used_at
        ",
        install_id,
        subscription_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

async fn evict_excess_installs(
    connection: &mut PgConnection,
    subscription_id: i64,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        DELETE FROM subscription_installs
        WHERE subscription_id = $1 AND install_id IN (
            SELECT install_id FROM subscription_installs
            WHERE subscription_id = $1
            ORDER BY last_used_at DESC
            OFFSET $2
        )
        ",
        subscription_id,
        MAX_INSTALLS_PER_SUBSCRIPTION,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn mark_install_used(pool: &PgPool, install_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE subscription_installs SET last_used_at = now() WHERE install_id = $1",
        install_id
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Lists the install's open subscriptions that were last verified more than a minute ago.
pub async fn list_stale_subscriptions(
    pool: &PgPool,
    install_id: Uuid,
) -> sqlx::Result<Vec<SubscriptionKey>> {
    sqlx::query_as!(
        SubscriptionKey,
        r#"
        SELECT store AS "store: Store", is_sandbox, external_id
        FROM subscriptions
        JOIN subscription_installs ON subscription_id = subscriptions.id
        WHERE install_id = $1
            AND status IN ('active', 'suspended')
            AND verified_at < now() - interval '1 minute'
        "#,
        install_id,
    )
    .fetch_all(pool)
    .await
}

/// Lists the subscriptions whose state can change without a new purchase, stalest first.
pub async fn list_open_subscriptions(pool: &PgPool) -> sqlx::Result<Vec<SubscriptionKey>> {
    sqlx::query_as!(
        SubscriptionKey,
        r#"
        SELECT store AS "store: Store", is_sandbox, external_id
        FROM subscriptions
        WHERE status IN ('active', 'suspended')
        ORDER BY verified_at
        "#,
    )
    .fetch_all(pool)
    .await
}
