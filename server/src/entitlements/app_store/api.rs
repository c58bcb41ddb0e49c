use anyhow::{Context, Result};
use app_store_server_library::models::last_transactions_item::LastTransactionsItem;
use app_store_server_library::models::status_response::StatusResponse;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use serde_json::json;

use crate::entitlements::config::{ApiUrl, AppStoreConfig};
use crate::entitlements::{APPLICATION_ID, SubscriptionKey};

const BEARER_TOKEN_LIFETIME_SECONDS: u64 = 300;

/// A client of the App Store Server API.
pub struct AppStoreApi {
    http_client: reqwest::Client,
    production_url: ApiUrl,
    sandbox_url: ApiUrl,
    private_key: EncodingKey,
    key_id: String,
    issuer_id: String,
}

impl AppStoreApi {
    pub async fn new(config: &AppStoreConfig) -> Result<Self> {
        let pem = tokio::fs::read(&config.private_key_file)
            .await
            .context("cannot read APP_STORE_PRIVATE_KEY_FILE")?;
        let api = Self {
            http_client: reqwest::Client::builder().build()?,
            production_url: config.api_url.clone(),
            sandbox_url: config.sandbox_api_url.clone(),
            private_key: EncodingKey::from_ec_pem(&pem)
                .context("APP_STORE_PRIVATE_KEY_FILE is not a .p8 key")?,
            key_id: config.key_id.clone(),
            issuer_id: config.issuer_id.clone(),
        };
        api.sign_bearer_token()
            .context("cannot sign with APP_STORE_PRIVATE_KEY_FILE")?;
        Ok(api)
    }

    /// Calls Get All Subscription Statuses, which lists all of a customer's subscriptions, and
    /// returns the item for `key`. A 404 is an error to retry, since Apple signed the id in `key`.
    pub async fn fetch_last_transaction(
        &self,
        key: &SubscriptionKey,
    ) -> Result<Option<LastTransactionsItem>> {
        let api_url = if key.is_sandbox {
            &self.sandbox_url
        } else {
            &self.production_url
        };
        let response: StatusResponse = self
            .http_client
            .get(api_url.join_segments(["inApps", "v1", "subscriptions", &key.external_id]))
            .bearer_auth(self.sign_bearer_token()?)
            .send()
            .await?
            .error_for_status()?
            .json()
            .await?;

        let groups = response
            .data
            .context("the App Store's response has no data")?;
        Ok(groups
            .into_iter()
            .flat_map(|group| group.last_transactions.unwrap_or_default())
            .find(|item| item.original_transaction_id.as_ref() == Some(&key.external_id)))
    }

    fn sign_bearer_token(&self) -> Result<String> {
        let mut header = Header::new(Algorithm::ES256);
        header.kid = Some(self.key_id.clone());
        let issued_at = jsonwebtoken::get_current_timestamp();
        let claims = json!({
            "iss": self.issuer_id,
            "iat": issued_at,
            "exp": issued_at + BEARER_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": APPLICATION_ID,
        });
        Ok(jsonwebtoken::encode(&header, &claims, &self.private_key)?)
    }
}
