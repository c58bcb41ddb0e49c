use std::time::Duration;

use serde_json::json;
use wiremock::ResponseTemplate;

use super::google_play_mock::{MockGooglePlay, PURCHASES_PATH};
use super::{FUTURE, PAST, spawn_with_store_clients, submit_as_new_install};
use crate::support::{TestResponse, wait_until};

async fn submit_token(store: &MockGooglePlay, purchase_token: &str) -> TestResponse {
    submit_as_new_install(store.list_settings(), "google_play", purchase_token).await
}

async fn submit_in_state(store: &MockGooglePlay, state: &str) -> TestResponse {
    store.report_state(state).await;
    submit_token(store, store.purchase_token).await
}

#[tokio::test]
async fn active_subscription_grants_premium() {
    let mut store = MockGooglePlay::start().await;
    store.set_line_item_field("offerDetails", json!({ "basePlanId": "yearly" }));

    let entitlement = submit_in_state(&store, "ACTIVE").await.expect_ok();

    assert_eq!(entitlement["premium"], true);
    assert_eq!(entitlement["plan"], "yearly");
    assert_eq!(entitlement["expiresAt"], FUTURE);
    assert_eq!(entitlement["willRenew"], true);
    assert_eq!(entitlement["verifiableStores"], json!(["google_play"]));
}

#[tokio::test]
async fn grace_period_grants_premium() {
    let store = MockGooglePlay::start().await;

    let entitlement = submit_in_state(&store, "IN_GRACE_PERIOD").await.expect_ok();

    assert_eq!(entitlement["premium"], true);
}

#[tokio::test]
async fn cancelled_subscription_lasts_until_expiry() {
    let mut store = MockGooglePlay::start().await;
    store.set_line_item_field("autoRenewingPlan", json!({}));

    for (expiry_time, expected_premium) in [(FUTURE, true), (PAST, false)] {
        store.set_line_item_field("expiryTime", expiry_time);
        let entitlement = submit_in_state(&store, "CANCELED").await.expect_ok();
        assert_eq!(entitlement["premium"], expected_premium);
        assert_eq!(entitlement["willRenew"], false);
    }
}

#[tokio::test]
async fn inactive_states_grant_nothing_and_are_not_acknowledged() {
    let store = MockGooglePlay::start().await;

    for state in [
        "EXPIRED",
        "PENDING",
        "PENDING_PURCHASE_CANCELED",
        "ON_HOLD",
        "PAUSED",
    ] {
        let entitlement = submit_in_state(&store, state).await.expect_ok();
        assert_eq!(entitlement["premium"], false, "{state}");
        assert!(!store.has_received_acknowledgement().await, "{state}");
    }
}

#[tokio::test]
async fn deferred_plan_change_keeps_current_plan() {
    let mut store = MockGooglePlay::start().await;
    let next_item =
        json!({ "productId": "irongall.premium", "offerDetails": { "basePlanId": "yearly" } });
    store.purchase["lineItems"]
        .as_array_mut()
        .unwrap()
        .push(next_item);

    let entitlement = submit_in_state(&store, "ACTIVE").await.expect_ok();

    assert_eq!(entitlement["plan"], "monthly");
}

#[tokio::test]
async fn acknowledges_new_purchase() {
    let store = MockGooglePlay::start().await;

    submit_in_state(&store, "ACTIVE").await.expect_ok();

    assert!(store.has_received_acknowledgement().await);
}

#[tokio::test]
async fn stalled_acknowledgement_does_not_withhold_premium() {
    let mut store = MockGooglePlay::start().await;
    store.acknowledgement_response =
        ResponseTemplate::new(204).set_delay(Duration::from_secs(3600));
    store.report_state("ACTIVE").await;
    let app = spawn_with_store_clients(store.list_settings()).await;
    let token = app.register_install().await;

    tokio::select! {
        _ = app.submit_purchase(&token, "google_play", store.purchase_token) => {}
        () = wait_until(async || store.has_received_acknowledgement().await) => {}
    }

    assert_eq!(app.get_entitlement(&token).await["premium"], true);
}

#[tokio::test]
async fn does_not_acknowledge_twice() {
    let mut store = MockGooglePlay::start().await;
    store.purchase["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED".into();

    submit_in_state(&store, "ACTIVE").await.expect_ok();

    assert!(!store.has_received_acknowledgement().await);
}

#[tokio::test]
async fn rejects_unknown_product() {
    let mut store = MockGooglePlay::start().await;
    store.set_line_item_field("productId", "irongall.tip");

    submit_in_state(&store, "ACTIVE")
        .await
        .assert_error(422, "invalid_purchase");
}

#[tokio::test]
async fn rejects_forged_token_and_token_of_another_app() {
    let store = MockGooglePlay::start().await;

    for status in [400, 404] {
        store.set_response(ResponseTemplate::new(status)).await;
        submit_token(&store, store.purchase_token)
            .await
            .assert_error(422, "invalid_purchase");
    }
}

#[tokio::test]
async fn rejects_malformed_token_without_asking_store() {
    let store = MockGooglePlay::start().await;
    store.report_state("ACTIVE").await;

    for purchase_token in ["", "nul\0byte", &"x".repeat(3000)] {
        submit_token(&store, purchase_token)
            .await
            .assert_error(422, "invalid_purchase");
    }

    assert!(store.list_request_paths("GET").await.is_empty());
}

#[tokio::test]
async fn token_stays_one_path_segment() {
    let store = MockGooglePlay::start().await;
    store.report_state("ACTIVE").await;

    submit_token(&store, "../other?key#part").await;

    let expected_path = format!("{PURCHASES_PATH}/subscriptionsv2/tokens/..%2Fother%3Fkey%23part");
    assert_eq!(store.list_request_paths("GET").await, [expected_path]);
}

#[tokio::test]
async fn error_status_means_store_unavailable() {
    let store = MockGooglePlay::start().await;

    for status in [401, 403, 429, 500] {
        store.set_response(ResponseTemplate::new(status)).await;
        submit_token(&store, store.purchase_token)
            .await
            .assert_error(503, "store_unavailable");
    }
}

#[tokio::test]
async fn timeout_means_store_unavailable() {
    let store = MockGooglePlay::start().await;
    store
        .set_response(ResponseTemplate::new(200).set_delay(Duration::from_secs(3600)))
        .await;
    let mut settings = store.list_settings();
    settings.push(("STORE_TIMEOUT_SECONDS", "1".into()));

    let response = submit_as_new_install(settings, "google_play", store.purchase_token).await;

    response.assert_error(503, "store_unavailable");
}
