use std::sync::LazyLock;

use rcgen::{KeyPair, PKCS_RSA_SHA256};
use serde_json::{Value, json};
use tempfile::NamedTempFile;
use wiremock::matchers::{bearer_token, body_string_contains, method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::{FUTURE, Settings, write_temporary_file};

pub const PURCHASES_PATH: &str = "/androidpublisher/v3/applications/app.irongall/purchases";
pub const ACCESS_TOKEN: &str = "test-access-token";

/// Generated once, because generating an RSA key is slow.
static PRIVATE_KEY_PEM: LazyLock<String> = LazyLock::new(|| {
    KeyPair::generate_for(&PKCS_RSA_SHA256)
        .unwrap()
        .serialize_pem()
});

/// Google's token endpoint and Developer API for one purchase. Edits to the fields take effect at
/// the next `report_state` or `set_response`, either of which also clears the recorded requests.
pub struct MockGooglePlay {
    pub server: MockServer,
    pub purchase_token: &'static str,
    pub purchase: Value,
    pub acknowledgement_response: ResponseTemplate,
    service_account_file: NamedTempFile,
}

impl MockGooglePlay {
    pub async fn start() -> Self {
        let server = MockServer::builder().start().await;
        let service_account = json!({
            "client_email": "verifier@example.com",
            "private_key": *PRIVATE_KEY_PEM,
            "token_uri": server.uri() + "/token",
        });
        Self {
            server,
            purchase_token: "first.AO-J1O_token",
            purchase: json!({
                "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
                "lineItems": [{
                    "productId": "irongall.premium",
                    "expiryTime": FUTURE,
                    "autoRenewingPlan": { "autoRenewEnabled": true },
                    "offerDetails": { "basePlanId": "monthly" },
                }],
            }),
            acknowledgement_response: ResponseTemplate::new(204),
            service_account_file: write_temporary_file(service_account.to_string()),
        }
    }

    pub fn list_settings(&self) -> Settings {
        let file_path = self.service_account_file.path().display().to_string();
        vec![
            ("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", file_path),
            ("GOOGLE_PLAY_API_URL", self.server.uri()),
        ]
    }

    pub fn set_line_item_field(&mut self, name: &str, value: impl Into<Value>) {
        self.purchase["lineItems"][0][name] = value.into();
    }

    /// Reports the purchase with `state`, a `subscriptionState` without its prefix.
    pub async fn report_state(&self, state: &str) {
        let mut purchase = self.purchase.clone();
        purchase["subscriptionState"] = format!("SUBSCRIPTION_STATE_{state}").into();
        self.set_response(ResponseTemplate::new(200).set_body_json(purchase))
            .await;
    }

    /// Answers a query for `purchase_token` with `response`, and one for any other token with 404.
    pub async fn set_response(&self, response: ResponseTemplate) {
        let token = self.purchase_token;
        let access_token = json!({ "access_token": ACCESS_TOKEN, "expires_in": 3600 });
        let mocks = [
            Mock::given(method("POST"))
                .and(path("/token"))
                .and(body_string_contains("jwt-bearer"))
                .respond_with(ResponseTemplate::new(200).set_body_json(access_token)),
            Mock::given(method("GET"))
                .and(path(format!(
                    "{PURCHASES_PATH}/subscriptionsv2/tokens/{token}"
                )))
                .and(bearer_token(ACCESS_TOKEN))
                .respond_with(response),
            Mock::given(method("POST"))
                .and(path(self.format_acknowledgement_path()))
                .and(bearer_token(ACCESS_TOKEN))
                .respond_with(self.acknowledgement_response.clone()),
        ];
        self.server.reset().await;
        for mock in mocks {
            self.server.register(mock).await;
        }
    }

    pub async fn list_request_paths(&self, method: &str) -> Vec<String> {
        let requests = self.server.received_requests().await.unwrap();
        requests
            .iter()
            .filter(|request| request.method == method)
            .map(|request| request.url.path().to_owned())
            .collect()
    }

    pub async fn has_received_acknowledgement(&self) -> bool {
        self.list_request_paths("POST")
            .await
            .contains(&self.format_acknowledgement_path())
    }

    fn format_acknowledgement_path(&self) -> String {
        let token = self.purchase_token;
        format!("{PURCHASES_PATH}/subscriptions/irongall.premium/tokens/{token}:acknowledge")
    }
}
