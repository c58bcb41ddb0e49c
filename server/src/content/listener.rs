//! Keeps the cache synchronized with changes made on any instance, through LISTEN/NOTIFY.

use std::convert::Infallible;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::PgListener;
use sqlx::{Acquire, PgPool};
use tokio::time::{sleep, timeout};

use super::PackCache;
use super::queries::PACK_CHANGE_CHANNEL;
use crate::database::{DatabaseConfig, create_pool};

const RECONNECT_DELAY: Duration = Duration::from_secs(1);

/// After this long without a notification, a query detects a half-open connection.
const IDLE_TIMEOUT: Duration = Duration::from_secs(30);
const REFRESH_TIMEOUT: Duration = Duration::from_secs(30);

/// Loads the current pack, and spawns a task that keeps it current until the runtime stops.
pub async fn start_pack_listener(
    database: &DatabaseConfig,
    pool: &PgPool,
) -> anyhow::Result<Arc<PackCache>> {
    let cache = Arc::new(PackCache::default());
    cache
        .refresh_pack(&mut *pool.acquire().await?)
        .await
        .context("cannot load the content pack")?;
    tokio::spawn(listen_with_reconnection(database.clone(), cache.clone()));
    Ok(cache)
}

async fn listen_with_reconnection(database: DatabaseConfig, cache: Arc<PackCache>) {
    loop {
        let Err(error) = listen_for_changes(&database, &cache).await;
        tracing::warn!("content pack listener is reconnecting: {error:#}");
        sleep(RECONNECT_DELAY).await;
    }
}

/// The first refresh follows LISTEN, so a version published while disconnected is not missed.
async fn listen_for_changes(
    database: &DatabaseConfig,
    cache: &PackCache,
) -> anyhow::Result<Infallible> {
    let mut listener = PgListener::connect_with(&create_pool(database, 1)).await?;
    listener.eager_reconnect(false);
    listener.listen(PACK_CHANGE_CHANNEL).await?;
    loop {
        timeout(
            REFRESH_TIMEOUT,
            cache.refresh_pack(listener.acquire().await?),
        )
        .await??;
        if let Ok(notification) = timeout(IDLE_TIMEOUT, listener.try_recv()).await {
            notification?.context("the database closed the connection")?;
        }
    }
}
