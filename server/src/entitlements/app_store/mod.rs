//! App Store verification. A signed transaction proves possession only: one signed before a refund
//! still verifies, so the state always comes from the App Store Server API.

mod api;

use anyhow::Context;
use app_store_server_library::models::app_store_environment::Environment;
use app_store_server_library::models::auto_renew_status::AutoRenewStatus;
use app_store_server_library::models::last_transactions_item::LastTransactionsItem;
use app_store_server_library::models::status::Status;
use app_store_server_library::signed_data_verifier::SignedDataVerifier;
use async_trait::async_trait;

use self::api::AppStoreApi;
use super::VerificationError::{self, InvalidPurchase};
use super::config::AppStoreConfig;
use super::{
    APPLICATION_ID, Plan, Store, StoreVerifier, SubscriptionKey, SubscriptionState,
    SubscriptionStatus,
};

/// Accepts the sandbox as well as production, because App Review buys there with the release build.
/// It must accept no other environment: the library skips the signature check for Xcode's.
pub struct AppStoreVerifier {
    api: AppStoreApi,
    production_verifier: SignedDataVerifier,
    sandbox_verifier: SignedDataVerifier,
}

impl AppStoreVerifier {
    pub async fn new(config: &AppStoreConfig) -> anyhow::Result<Self> {
        let root_certificate = tokio::fs::read(&config.root_certificate_file)
            .await
            .context("cannot read APP_STORE_ROOT_CERTIFICATE_FILE")?;
        x509_parser::parse_x509_certificate(&root_certificate)
            .context("APP_STORE_ROOT_CERTIFICATE_FILE is not a DER certificate")?;

        let create_verifier = |environment| {
            // Certificates are checked at the signing date, so a proof outlives its leaf certificate.
            let enable_online_checks = false;
            SignedDataVerifier::new(
                vec![root_certificate.clone()],
                environment,
                APPLICATION_ID.to_owned(),
                Some(config.app_apple_id),
                enable_online_checks,
            )
        };
        Ok(Self {
            api: AppStoreApi::new(config).await?,
            production_verifier: create_verifier(Environment::Production)?,
            sandbox_verifier: create_verifier(Environment::Sandbox)?,
        })
    }

    fn decode_state(
        &self,
        item: LastTransactionsItem,
        is_sandbox: bool,
    ) -> Result<SubscriptionState, VerificationError> {
        let verifier = if is_sandbox {
            &self.sandbox_verifier
        } else {
            &self.production_verifier
        };
        let transaction = verifier
            .verify_and_decode_signed_transaction(&item.signed_transaction_info.unwrap_or_default())
            .context("the App Store's signedTransactionInfo does not verify")?;
        let renewal = verifier
            .verify_and_decode_renewal_info(&item.signed_renewal_info.unwrap_or_default())
            .context("the App Store's signedRenewalInfo does not verify")?;

        let store_status = item.status.context("the App Store reported no status")?;
        Ok(SubscriptionState {
            status: match store_status {
                Status::Active | Status::BillingGracePeriod => SubscriptionStatus::Active,
                Status::BillingRetry | Status::NotSupported(_) => SubscriptionStatus::Suspended,
                Status::Expired | Status::Revoked => SubscriptionStatus::Ended,
            },
            plan: parse_plan(transaction.product_id.as_deref())?,
            expires_at: match store_status {
                Status::BillingGracePeriod => renewal.grace_period_expires_date,
                _ => transaction.expires_date,
            },
            will_renew: renewal.auto_renew_status == Some(AutoRenewStatus::On),
            replaced_external_id: None,
            needs_acknowledgement: false,
        })
    }
}

#[async_trait]
impl StoreVerifier for AppStoreVerifier {
    fn identify_subscription(
        &self,
        purchase_token: &str,
    ) -> Result<SubscriptionKey, VerificationError> {
        let transaction = [&self.production_verifier, &self.sandbox_verifier]
            .iter()
            .find_map(|verifier| {
                verifier
                    .verify_and_decode_signed_transaction(purchase_token)
                    .ok()
            })
            .ok_or(InvalidPurchase(
                "purchaseToken is not a transaction that the App Store signed for this app",
            ))?;
        parse_plan(transaction.product_id.as_deref())?;
        Ok(SubscriptionKey {
            store: Store::AppStore,
            is_sandbox: transaction.environment == Some(Environment::Sandbox),
            external_id: transaction.original_transaction_id.ok_or(InvalidPurchase(
                "the transaction has no originalTransactionId",
            ))?,
        })
    }

    async fn fetch_state(
        &self,
        key: &SubscriptionKey,
    ) -> Result<SubscriptionState, VerificationError> {
        match self.api.fetch_last_transaction(key).await? {
            Some(item) => self.decode_state(item, key.is_sandbox),
            None => Ok(SubscriptionState::GONE),
        }
    }
}

fn parse_plan(product_id: Option<&str>) -> Result<Plan, VerificationError> {
    match product_id {
        Some("irongall.premium.monthly") => Ok(Plan::Monthly),
        Some("irongall.premium.yearly") => Ok(Plan::Yearly),
        _ => Err(InvalidPurchase(
            "the transaction's productId is not a premium plan",
        )),
    }
}
