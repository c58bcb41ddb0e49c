use std::time::Duration;

use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::app_store_mock::{
    ACTIVE, BILLING_RETRY, EXPIRED, GRACE_PERIOD, MockAppStore, REVOKED, to_epoch_milliseconds,
};
use super::certificate_chain::{CertificateChain, generate_es256_key};
use super::{FUTURE, PAST, spawn_with_store_clients, submit_as_new_install};
use crate::support::TestResponse;

async fn submit_transaction(store: &MockAppStore) -> TestResponse {
    submit_as_new_install(
        store.list_settings(),
        "app_store",
        &store.sign_transaction(),
    )
    .await
}

async fn start_active_store() -> MockAppStore {
    let store = MockAppStore::start().await;
    store.report_status(ACTIVE).await;
    store
}

#[tokio::test]
async fn active_subscription_grants_premium() {
    let store = start_active_store().await;

    let entitlement = submit_transaction(&store).await.expect_ok();

    assert_eq!(entitlement["premium"], true);
    assert_eq!(entitlement["plan"], "monthly");
    assert_eq!(entitlement["expiresAt"], FUTURE);
    assert_eq!(entitlement["willRenew"], true);
    assert_eq!(entitlement["verifiableStores"], json!(["app_store"]));
}

#[tokio::test]
async fn authenticates_with_in_app_purchase_key() {
    let store = start_active_store().await;

    submit_transaction(&store).await.expect_ok();

    let requests = store.server.received_requests().await.unwrap();
    let authorization = requests[0].headers["authorization"].to_str().unwrap();
    let bearer_token = authorization.strip_prefix("Bearer ").unwrap();
    let public_key = DecodingKey::from_ec_pem(store.api_key.public_key_pem().as_bytes()).unwrap();
    let mut validation = Validation::new(Algorithm::ES256);
    validation.set_required_spec_claims(&["aud", "iss", "exp"]);
    validation.set_audience(&["appstoreconnect-v1"]);
    validation.set_issuer(&["test-issuer-id"]);
    let decoded = jsonwebtoken::decode::<Value>(bearer_token, &public_key, &validation).unwrap();
    assert_eq!(decoded.header.kid.unwrap(), "test-key-id");
    assert_eq!(decoded.claims["bid"], "app.irongall");
}

#[tokio::test]
async fn sandbox_transaction_is_checked_at_sandbox_host() {
    let mut store = MockAppStore::start().await;
    store.transaction["environment"] = "Sandbox".into();
    store.renewal_info["environment"] = "Sandbox".into();
    store.report_status(ACTIVE).await;

    assert_eq!(
        submit_transaction(&store).await.expect_ok()["premium"],
        true
    );
}

#[tokio::test]
async fn plan_comes_from_latest_transaction() {
    let mut store = MockAppStore::start().await;
    let monthly_proof = store.sign_transaction();
    store.transaction["productId"] = "irongall.premium.yearly".into();
    store.report_status(ACTIVE).await;

    let response = submit_as_new_install(store.list_settings(), "app_store", &monthly_proof).await;

    assert_eq!(response.expect_ok()["plan"], "yearly");
}

#[tokio::test]
async fn cancelled_subscription_stays_premium_without_renewal() {
    let mut store = MockAppStore::start().await;
    store.renewal_info["autoRenewStatus"] = 0.into();
    store.report_status(ACTIVE).await;

    let entitlement = submit_transaction(&store).await.expect_ok();

    assert_eq!(entitlement["premium"], true);
    assert_eq!(entitlement["willRenew"], false);
}

#[tokio::test]
async fn grace_period_grants_premium_until_its_end() {
    let mut store = MockAppStore::start().await;
    store.transaction["expiresDate"] = to_epoch_milliseconds(PAST);
    store.renewal_info["gracePeriodExpiresDate"] = to_epoch_milliseconds(FUTURE);
    store.report_status(GRACE_PERIOD).await;

    let entitlement = submit_transaction(&store).await.expect_ok();

    assert_eq!(entitlement["premium"], true);
    assert_eq!(entitlement["expiresAt"], FUTURE);
}

#[tokio::test]
async fn expired_unpaid_and_refunded_subscriptions_grant_nothing() {
    let store = MockAppStore::start().await;

    for status in [EXPIRED, BILLING_RETRY, REVOKED] {
        store.report_status(status).await;
        let entitlement = submit_transaction(&store).await.expect_ok();
        assert_eq!(entitlement["premium"], false, "status {status}");
    }
}

#[tokio::test]
async fn proof_replayed_after_refund_grants_nothing() {
    let mut store = start_active_store().await;
    let app = spawn_with_store_clients(store.list_settings()).await;
    let token = app.register_install().await;
    let old_proof = store.sign_transaction();
    let purchase = app.submit_purchase(&token, "app_store", &old_proof).await;
    assert_eq!(purchase.expect_ok()["premium"], true);
    store.transaction["revocationDate"] = to_epoch_milliseconds(PAST);
    store.report_status(REVOKED).await;

    let replay = app.submit_purchase(&token, "app_store", &old_proof).await;

    assert_eq!(replay.expect_ok()["premium"], false);
}

#[tokio::test]
async fn rejects_forged_signature_under_genuine_chain() {
    let mut store = start_active_store().await;
    store.chain.leaf_key = generate_es256_key();

    submit_transaction(&store)
        .await
        .assert_error(422, "invalid_purchase");
}

#[tokio::test]
async fn rejects_chain_from_another_root() {
    let mut store = start_active_store().await;
    store.chain = CertificateChain::generate();

    submit_transaction(&store)
        .await
        .assert_error(422, "invalid_purchase");
}

#[tokio::test]
async fn rejects_bundle_id_of_another_app() {
    let mut store = start_active_store().await;
    store.transaction["bundleId"] = "com.example.other".into();

    submit_transaction(&store)
        .await
        .assert_error(422, "invalid_purchase");
}

#[tokio::test]
async fn rejects_unknown_product() {
    let mut store = start_active_store().await;
    store.transaction["productId"] = "irongall.tip".into();

    submit_transaction(&store)
        .await
        .assert_error(422, "invalid_purchase");
}

#[tokio::test]
async fn rejects_xcode_and_local_testing_environments() {
    let mut store = start_active_store().await;

    for environment in ["Xcode", "LocalTesting"] {
        store.transaction["environment"] = environment.into();
        submit_transaction(&store)
            .await
            .assert_error(422, "invalid_purchase");
    }
}

#[tokio::test]
async fn status_signed_under_another_root_means_store_unavailable() {
    let mut store = MockAppStore::start().await;
    let genuine_proof = store.sign_transaction();
    store.chain = CertificateChain::generate();
    store.report_status(ACTIVE).await;

    let response = submit_as_new_install(store.list_settings(), "app_store", &genuine_proof).await;

    response.assert_error(503, "store_unavailable");
}

#[tokio::test]
async fn error_status_means_store_unavailable() {
    let store = MockAppStore::start().await;

    for status in [401, 404, 410, 429, 500] {
        store.set_response(ResponseTemplate::new(status)).await;
        submit_transaction(&store)
            .await
            .assert_error(503, "store_unavailable");
    }
}

#[tokio::test]
async fn timeout_means_store_unavailable() {
    let store = MockAppStore::start().await;
    store
        .set_response(ResponseTemplate::new(200).set_delay(Duration::from_secs(3600)))
        .await;
    let mut settings = store.list_settings();
    settings.push(("STORE_TIMEOUT_SECONDS", "1".into()));

    let response = submit_as_new_install(settings, "app_store", &store.sign_transaction()).await;

    response.assert_error(503, "store_unavailable");
}
