//! Google Play verification. A purchase token is opaque, so only the Developer API can judge it.

mod purchase;

use anyhow::{Context, anyhow, ensure};
use async_trait::async_trait;
use gcp_auth::{CustomServiceAccount, TokenProvider};
use reqwest::{RequestBuilder, Response, StatusCode};
use serde_json::json;
use url::Url;

use self::purchase::{PRODUCT_ID, SubscriptionPurchase};
use super::VerificationError::{self, InvalidPurchase};
use super::config::{ApiUrl, GooglePlayConfig};
use super::{APPLICATION_ID, Store, StoreVerifier, SubscriptionKey, SubscriptionState};

const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";

/// Keeps a token within PostgreSQL's size limit for an index entry.
const MAX_TOKEN_LENGTH: usize = 2048;

pub struct GooglePlayVerifier {
    http_client: reqwest::Client,
    api_url: ApiUrl,
    service_account: CustomServiceAccount,
}

impl GooglePlayVerifier {
    pub fn new(config: &GooglePlayConfig) -> anyhow::Result<Self> {
        Ok(Self {
            http_client: reqwest::Client::builder().build()?,
            api_url: config.api_url.clone(),
            service_account: CustomServiceAccount::from_file(&config.service_account_file)
                .context("cannot load GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")?,
        })
    }

    /// Returns `None` for a token that Google has discarded, which it does 60 days after expiry.
    async fn fetch_purchase(
        &self,
        token: &str,
    ) -> Result<Option<SubscriptionPurchase>, VerificationError> {
        let url = self.build_purchases_url(&["subscriptionsv2", "tokens", token]);
        let response = self.send_request(self.http_client.get(url)).await?;
        match response.status() {
            StatusCode::OK => Ok(Some(response.json().await.map_err(redact_url)?)),
            StatusCode::GONE => Ok(None),
            StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND => Err(InvalidPurchase(
                "Google Play has no purchase in this app with this purchaseToken",
            )),
            status => Err(anyhow!("Google Play answered {status}").into()),
        }
    }

    fn build_purchases_url(&self, segments: &[&str]) -> Url {
        let prefix = [
            "androidpublisher",
            "v3",
            "applications",
            APPLICATION_ID,
            "purchases",
        ];
        self.api_url.join_segments([&prefix, segments].concat())
    }

    async fn send_request(&self, request: RequestBuilder) -> anyhow::Result<Response> {
        let access_token = self.service_account.token(&[OAUTH_SCOPE]).await?;
        request
            .bearer_auth(access_token.as_str())
            .send()
            .await
            .map_err(redact_url)
    }
}

#[async_trait]
impl StoreVerifier for GooglePlayVerifier {
    fn identify_subscription(
        &self,
        purchase_token: &str,
    ) -> Result<SubscriptionKey, VerificationError> {
        let is_well_formed = (1..=MAX_TOKEN_LENGTH).contains(&purchase_token.len())
            && purchase_token.bytes().all(|byte| byte.is_ascii_graphic());
        if !is_well_formed {
            return Err(InvalidPurchase("purchaseToken is not a Google Play token"));
        }
        Ok(SubscriptionKey {
            store: Store::GooglePlay,
            is_sandbox: false,
            external_id: purchase_token.to_owned(),
        })
    }

    async fn fetch_state(
        &self,
        key: &SubscriptionKey,
    ) -> Result<SubscriptionState, VerificationError> {
        match self.fetch_purchase(&key.external_id).await? {
            Some(purchase) => purchase.to_state(),
            None => Ok(SubscriptionState::GONE),
        }
    }

    /// Google refunds a purchase that is not acknowledged within 3 days.
    async fn acknowledge_purchase(&self, key: &SubscriptionKey) -> anyhow::Result<()> {
        let action = format!("{}:acknowledge", key.external_id);
        let url = self.build_purchases_url(&["subscriptions", PRODUCT_ID, "tokens", &action]);
        let request = self.http_client.post(url).json(&json!({}));
        let status = self.send_request(request).await?.status();
        ensure!(status.is_success(), "Google Play answered {status}");
        Ok(())
    }
}

/// Errors are logged, and a request's URL contains the purchase token.
fn redact_url(error: reqwest::Error) -> anyhow::Error {
    error.without_url().into()
}
