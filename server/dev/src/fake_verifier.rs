use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use anyhow::Context;
use async_trait::async_trait;
use chrono::{TimeDelta, Utc};
use irongall_server::entitlements::{
    Plan, Store, StoreVerifier, StoreVerifiers, StoresConfig, SubscriptionKey, SubscriptionState,
    SubscriptionStatus, VerificationError,
};

/// Creates a fake for both stores. Each accepts proofs of the form
/// `dev:<subscription id>:<monthly|yearly>:<active|cancelled|expired|refunded|pending>`, and
/// reports the state in the latest proof submitted for a subscription id.
pub fn create_fake_verifiers(config: &StoresConfig) -> StoreVerifiers {
    let mut verifiers = StoreVerifiers::new(config.timeout);
    for store in [Store::AppStore, Store::GooglePlay] {
        verifiers.insert(
            store,
            FakeVerifier {
                store,
                states: Mutex::default(),
            },
        );
    }
    verifiers
}

struct FakeVerifier {
    store: Store,
    states: Mutex<HashMap<String, SubscriptionState>>,
}

impl FakeVerifier {
    fn lock_states(&self) -> MutexGuard<'_, HashMap<String, SubscriptionState>> {
        self.states.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

#[async_trait]
impl StoreVerifier for FakeVerifier {
    fn identify_subscription(
        &self,
        purchase_token: &str,
    ) -> Result<SubscriptionKey, VerificationError> {
        let (id, state) = parse_proof(purchase_token).ok_or(VerificationError::InvalidPurchase(
            "purchaseToken is not of the form dev:<id>:<plan>:<state>",
        ))?;
        self.lock_states().insert(id.to_owned(), state);
        Ok(SubscriptionKey {
            store: self.store,
            is_sandbox: true,
            external_id: id.to_owned(),
        })
    }

    /// After a restart no state is known, which the server treats as a store outage.
    async fn fetch_state(
        &self,
        key: &SubscriptionKey,
    ) -> Result<SubscriptionState, VerificationError> {
        let state = self.lock_states().get(&key.external_id).cloned();
        Ok(state.context("no proof of the subscription was submitted since the server started")?)
    }
}

fn parse_proof(proof: &str) -> Option<(&str, SubscriptionState)> {
    let ["dev", id, plan, state] = proof.split(':').collect::<Vec<_>>()[..] else {
        return None;
    };
    let (plan, period) = match plan {
        "monthly" => (Plan::Monthly, TimeDelta::days(30)),
        "yearly" => (Plan::Yearly, TimeDelta::days(365)),
        _ => return None,
    };
    let (status, expires_at) = match state {
        "active" | "cancelled" => (SubscriptionStatus::Active, Some(Utc::now() + period)),
        "expired" | "refunded" => (SubscriptionStatus::Ended, Some(Utc::now())),
        "pending" => (SubscriptionStatus::Suspended, None),
        _ => return None,
    };
    let will_renew = state == "active";
    Some((
        id,
        SubscriptionState {
            status,
            plan,
            expires_at,
            will_renew,
            replaced_external_id: None,
            needs_acknowledgement: false,
        },
    ))
}
