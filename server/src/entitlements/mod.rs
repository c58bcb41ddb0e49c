//! Who is premium. A client submits proof of purchase, and the state comes from the store alone.

mod app_store;
mod config;
mod entitlement;
mod google_play;
mod queries;
mod refresh;
mod routes;
mod subscription;
mod verifier;

pub use config::StoresConfig;
pub use entitlement::get_tier;
pub use refresh::refresh_open_subscriptions;
pub(crate) use routes::register_routes;
pub use subscription::{Plan, Store, SubscriptionKey, SubscriptionState, SubscriptionStatus};
pub use verifier::{StoreVerifier, StoreVerifiers, VerificationError};

use crate::jobs::JobRunner;

/// The bundle id on the App Store and the package name on Google Play.
const APPLICATION_ID: &str = "app.irongall";

pub(crate) async fn schedule_jobs(
    job_runner: &JobRunner,
    verifiers: StoreVerifiers,
) -> anyhow::Result<()> {
    let task = move |pool| refresh_open_subscriptions(pool, verifiers.clone());
    job_runner
        .schedule_job("refresh_open_subscriptions", "0 30 3 * * *", task)
        .await
}
