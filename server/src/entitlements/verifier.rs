use std::collections::BTreeMap;
use std::sync::Arc;
use std::time::Duration;

use anyhow::Context;
use async_trait::async_trait;

use super::app_store::AppStoreVerifier;
use super::google_play::GooglePlayVerifier;
use super::{Store, StoresConfig, SubscriptionKey, SubscriptionState};
use crate::http::{ApiError, ErrorCode};

#[derive(Debug, thiserror::Error)]
pub enum VerificationError {
    /// The proof is forged, or is not for one of this app's subscriptions. Retrying cannot help.
    #[error("{0}")]
    InvalidPurchase(&'static str),
    /// The state is unknown: the store failed, timed out or refused the server's credentials.
    #[error("{0:#}")]
    StoreUnavailable(#[from] anyhow::Error),
}

impl From<VerificationError> for ApiError {
    fn from(error: VerificationError) -> Self {
        match error {
            VerificationError::InvalidPurchase(reason) => {
                Self::new(ErrorCode::InvalidPurchase, reason)
            }
            VerificationError::StoreUnavailable(cause) => {
                tracing::warn!("store unavailable: {cause:#}");
                Self::new(
                    ErrorCode::StoreUnavailable,
                    "the store cannot verify the purchase now",
                )
            }
        }
    }
}

/// The client of one store.
#[async_trait]
pub trait StoreVerifier: Send + Sync {
    /// Checks `purchase_token` as far as is possible offline, and names its subscription.
    fn identify_subscription(
        &self,
        purchase_token: &str,
    ) -> Result<SubscriptionKey, VerificationError>;

    /// Asks the store for the subscription's current state.
    async fn fetch_state(
        &self,
        key: &SubscriptionKey,
    ) -> Result<SubscriptionState, VerificationError>;

    /// Tells the store that access is granted. Called when a state has `needs_acknowledgement`.
    async fn acknowledge_purchase(&self, _key: &SubscriptionKey) -> anyhow::Result<()> {
        Ok(())
    }
}

/// The verifier of each store that has one. Any other store is unavailable and grants nothing.
#[derive(Clone)]
pub struct StoreVerifiers {
    verifiers: BTreeMap<Store, Arc<dyn StoreVerifier>>,
    timeout: Duration,
}

impl StoreVerifiers {
    /// Creates an empty set. `timeout` limits each call to a store.
    pub fn new(timeout: Duration) -> Self {
        Self {
            verifiers: BTreeMap::new(),
            timeout,
        }
    }

    /// Creates a client for each store whose credentials `config` holds.
    pub async fn from_config(config: &StoresConfig) -> anyhow::Result<Self> {
        let mut verifiers = Self::new(config.timeout);
        if let Some(config) = &config.app_store {
            verifiers.insert(Store::AppStore, AppStoreVerifier::new(config).await?);
        }
        if let Some(config) = &config.google_play {
            verifiers.insert(Store::GooglePlay, GooglePlayVerifier::new(config)?);
        }
        Ok(verifiers)
    }

    pub fn insert(&mut self, store: Store, verifier: impl StoreVerifier + 'static) {
        self.verifiers.insert(store, Arc::new(verifier));
    }

    pub(super) fn list_stores(&self) -> Vec<Store> {
        self.verifiers.keys().copied().collect()
    }

    pub(super) fn identify_subscription(
        &self,
        store: Store,
        purchase_token: &str,
    ) -> Result<SubscriptionKey, VerificationError> {
        self.get_verifier(store)?
            .identify_subscription(purchase_token)
    }

    pub(super) async fn fetch_state(
        &self,
        key: &SubscriptionKey,
    ) -> Result<SubscriptionState, VerificationError> {
        let call = self.get_verifier(key.store)?.fetch_state(key);
        self.await_with_timeout(key.store, call).await?
    }

    pub(super) async fn acknowledge_purchase(&self, key: &SubscriptionKey) -> anyhow::Result<()> {
        let call = self.get_verifier(key.store)?.acknowledge_purchase(key);
        self.await_with_timeout(key.store, call).await?
    }

    async fn await_with_timeout<T>(
        &self,
        store: Store,
        call: impl Future<Output = T>,
    ) -> anyhow::Result<T> {
        tokio::time::timeout(self.timeout, call)
            .await
            .with_context(|| format!("{store:?} did not answer within {:?}", self.timeout))
    }

    fn get_verifier(&self, store: Store) -> anyhow::Result<&dyn StoreVerifier> {
        let verifier = self.verifiers.get(&store).map(Arc::as_ref);
        verifier.with_context(|| format!("no credentials are configured for {store:?}"))
    }
}
