use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(
    Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "store", rename_all = "snake_case")]
pub enum Store {
    AppStore,
    GooglePlay,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "plan", rename_all = "snake_case")]
pub enum Plan {
    Monthly,
    Yearly,
    None,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, sqlx::Type)]
#[sqlx(type_name = "subscription_status", rename_all = "snake_case")]
pub enum SubscriptionStatus {
    /// Paid for or in a grace period, whether or not it will renew. The only status with access.
    Active,
    /// May become active without a new purchase: pending, paused, or with a payment being retried.
    Suspended,
    /// Expired, refunded or revoked.
    Ended,
    /// Superseded by another subscription. Final, whatever the store reports later.
    Replaced,
}

/// Identifies a subscription across its renewals. Not `Debug`: a purchase token is a credential.
#[derive(Clone)]
pub struct SubscriptionKey {
    pub store: Store,
    /// Whether the App Store's sandbox, which has its own host and ids, holds the subscription.
    pub is_sandbox: bool,
    /// Apple's original transaction id, or Google's purchase token.
    pub external_id: String,
}

/// What a store reports about a subscription.
#[derive(Clone)]
pub struct SubscriptionState {
    pub status: SubscriptionStatus,
    pub plan: Plan,
    /// The end of the paid period or of the grace period.
    pub expires_at: Option<DateTime<Utc>>,
    pub will_renew: bool,
    /// The `external_id` of the subscription that this one supersedes once it is active.
    pub replaced_external_id: Option<String>,
    /// Whether the store will refund the purchase unless the server acknowledges it.
    pub needs_acknowledgement: bool,
}

impl SubscriptionState {
    /// The state of a subscription that its store no longer lists.
    pub(super) const GONE: Self = Self {
        status: SubscriptionStatus::Ended,
        plan: Plan::None,
        expires_at: None,
        will_renew: false,
        replaced_external_id: None,
        needs_acknowledgement: false,
    };
}
