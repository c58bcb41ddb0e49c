use std::sync::Arc;

use sqlx::PgConnection;
use tokio::sync::{RwLock, watch};
use tokio::task::spawn_blocking;

use super::prepared_pack::PreparedPack;
use super::queries::{load_current_pack, load_current_revision};
use crate::http::ApiError;

/// This instance's copy of the current pack.
#[derive(Default)]
pub struct PackCache {
    pack: RwLock<Option<Arc<PreparedPack>>>,
    version_sender: watch::Sender<i32>,
}

impl PackCache {
    /// Returns `None` before the first publish.
    ///
    /// Waits while a new version is being prepared, because the caller may already have heard of
    /// that version from another instance.
    pub async fn get_pack(&self) -> Option<Arc<PreparedPack>> {
        self.pack.read().await.clone()
    }

    /// The receiver changes each time that a new version is ready to be served.
    pub fn subscribe_to_versions(&self) -> watch::Receiver<i32> {
        self.version_sender.subscribe()
    }

    /// Loads the database's current revision, unless it is the cached one.
    pub async fn refresh_pack(&self, connection: &mut PgConnection) -> Result<(), ApiError> {
        let current_revision = load_current_revision(&mut *connection).await?;
        let mut cached_pack = self.pack.write().await;
        if cached_pack.as_ref().map(|pack| &pack.revision) == current_revision.as_ref() {
            return Ok(());
        }
        let Some(pack) = load_current_pack(connection).await? else {
            *cached_pack = None;
            return Ok(());
        };

        let prepared_pack = spawn_blocking(|| PreparedPack::new(pack.content))
            .await
            .map_err(ApiError::from_unexpected)?
            .map_err(ApiError::from_unexpected)?;
        let version = prepared_pack.revision.version;
        *cached_pack = Some(Arc::new(prepared_pack));
        if *self.version_sender.borrow() != version {
            self.version_sender.send_replace(version);
            tracing::info!(version, "serving content pack");
        }
        Ok(())
    }
}
