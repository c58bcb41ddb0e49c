use chrono::DateTime;
use rcgen::KeyPair;
use serde_json::{Value, json};
use tempfile::NamedTempFile;
use wiremock::matchers::{method, path};
use wiremock::{Mock, MockServer, ResponseTemplate};

use super::certificate_chain::{CertificateChain, generate_es256_key};
use super::{FUTURE, PAST, Settings, write_temporary_file};

// The values of `status` in Get All Subscription Statuses.
pub const ACTIVE: u8 = 1;
pub const EXPIRED: u8 = 2;
pub const BILLING_RETRY: u8 = 3;
pub const GRACE_PERIOD: u8 = 4;
pub const REVOKED: u8 = 5;

const ORIGINAL_TRANSACTION_ID: &str = "2000000123456789";

/// The App Store Server API for one subscription. Tests edit its payloads before it signs them.
pub struct MockAppStore {
    pub server: MockServer,
    pub chain: CertificateChain,
    pub api_key: KeyPair,
    pub transaction: Value,
    pub renewal_info: Value,
    root_certificate_file: NamedTempFile,
    private_key_file: NamedTempFile,
}

pub fn to_epoch_milliseconds(timestamp: &str) -> Value {
    DateTime::parse_from_rfc3339(timestamp)
        .unwrap()
        .timestamp_millis()
        .into()
}

impl MockAppStore {
    pub async fn start() -> Self {
        let chain = CertificateChain::generate();
        let api_key = generate_es256_key();
        Self {
            server: MockServer::builder().start().await,
            root_certificate_file: write_temporary_file(&chain.root_der),
            private_key_file: write_temporary_file(api_key.serialize_pem()),
            chain,
            api_key,
            transaction: json!({
                "originalTransactionId": ORIGINAL_TRANSACTION_ID,
                "transactionId": "2000000987654321",
                "bundleId": "app.irongall",
                "productId": "irongall.premium.monthly",
                "environment": "Production",
                "signedDate": to_epoch_milliseconds(PAST),
                "expiresDate": to_epoch_milliseconds(FUTURE),
            }),
            renewal_info: json!({ "environment": "Production", "autoRenewStatus": 1 }),
        }
    }

    pub fn list_settings(&self) -> Settings {
        let format_path = |file: &NamedTempFile| file.path().display().to_string();
        vec![
            (
                "APP_STORE_ROOT_CERTIFICATE_FILE",
                format_path(&self.root_certificate_file),
            ),
            (
                "APP_STORE_PRIVATE_KEY_FILE",
                format_path(&self.private_key_file),
            ),
            ("APP_STORE_KEY_ID", "test-key-id".into()),
            ("APP_STORE_ISSUER_ID", "test-issuer-id".into()),
            ("APP_STORE_APP_APPLE_ID", "1234567890".into()),
            ("APP_STORE_API_URL", self.server.uri() + "/Production"),
            ("APP_STORE_SANDBOX_API_URL", self.server.uri() + "/Sandbox"),
        ]
    }

    /// Returns the proof of purchase that a phone would send.
    pub fn sign_transaction(&self) -> String {
        self.chain.sign_payload(&self.transaction)
    }

    /// Reports `status` for the subscription, after another of the customer's subscriptions.
    pub async fn report_status(&self, status: u8) {
        let items = json!([
            { "originalTransactionId": "2000000000000001", "status": ACTIVE },
            {
                "originalTransactionId": ORIGINAL_TRANSACTION_ID,
                "status": status,
                "signedTransactionInfo": self.sign_transaction(),
                "signedRenewalInfo": self.chain.sign_payload(&self.renewal_info),
            },
        ]);
        let body = json!({ "data": [{ "lastTransactions": items }] });
        self.set_response(ResponseTemplate::new(200).set_body_json(body))
            .await;
    }

    /// Answers at the URL of the transaction's environment only.
    pub async fn set_response(&self, response: ResponseTemplate) {
        let environment = self.transaction["environment"].as_str().unwrap();
        let status_path =
            format!("/{environment}/inApps/v1/subscriptions/{ORIGINAL_TRANSACTION_ID}");
        self.server.reset().await;
        Mock::given(method("GET"))
            .and(path(status_path))
            .respond_with(response)
            .mount(&self.server)
            .await;
    }
}
