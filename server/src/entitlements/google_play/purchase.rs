use chrono::{DateTime, Utc};
use serde::Deserialize;

use crate::entitlements::{Plan, SubscriptionState, SubscriptionStatus, VerificationError};

/// The one subscription product. Its base plans are `monthly` and `yearly`.
pub const PRODUCT_ID: &str = "irongall.premium";

/// The fields of Google's `SubscriptionPurchaseV2` resource that decide access.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct SubscriptionPurchase {
    subscription_state: String,
    acknowledgement_state: Option<String>,
    linked_purchase_token: Option<String>,
    line_items: Vec<LineItem>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<DateTime<Utc>>,
    offer_details: Option<OfferDetails>,
    #[serde(default)]
    auto_renewing_plan: AutoRenewingPlan,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct OfferDetails {
    base_plan_id: String,
}

#[derive(Default, Deserialize)]
#[serde(rename_all = "camelCase")]
struct AutoRenewingPlan {
    /// Google omits the field when it is false.
    #[serde(default)]
    auto_renew_enabled: bool,
}

impl SubscriptionPurchase {
    pub fn to_state(&self) -> Result<SubscriptionState, VerificationError> {
        // A deferred plan change lists both plans; the one not yet in force has no expiry.
        let (item, plan) = self
            .line_items
            .iter()
            .filter_map(|item| Some((item, item.get_plan()?)))
            .max_by_key(|(item, _)| item.expiry_time)
            .ok_or(VerificationError::InvalidPurchase(
                "the purchase is not of a premium plan",
            ))?;

        let is_unexpired = item.expiry_time.is_some_and(|expiry| expiry > Utc::now());
        let status = match self
            .subscription_state
            .trim_start_matches("SUBSCRIPTION_STATE_")
        {
            "ACTIVE" | "IN_GRACE_PERIOD" => SubscriptionStatus::Active,
            "CANCELED" if is_unexpired => SubscriptionStatus::Active,
            "CANCELED" | "EXPIRED" | "PENDING_PURCHASE_CANCELED" => SubscriptionStatus::Ended,
            // PENDING, ON_HOLD, PAUSED, and any state that Google adds.
            _ => SubscriptionStatus::Suspended,
        };
        Ok(SubscriptionState {
            status,
            plan,
            expires_at: item.expiry_time,
            will_renew: item.auto_renewing_plan.auto_renew_enabled,
            replaced_external_id: self.linked_purchase_token.clone(),
            needs_acknowledgement: status == SubscriptionStatus::Active
                && self.acknowledgement_state.as_deref() == Some("ACKNOWLEDGEMENT_STATE_PENDING"),
        })
    }
}

impl LineItem {
    fn get_plan(&self) -> Option<Plan> {
        let base_plan_id = &self.offer_details.as_ref()?.base_plan_id;
        match (self.product_id.as_str(), base_plan_id.as_str()) {
            (PRODUCT_ID, "monthly") => Some(Plan::Monthly),
            (PRODUCT_ID, "yearly") => Some(Plan::Yearly),
            _ => None,
        }
    }
}
