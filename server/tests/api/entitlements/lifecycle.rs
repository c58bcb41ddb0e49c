//! The links between installs and subscriptions, on the fake verifier.

use futures_util::future::join_all;
use serde_json::{Value, json};

use crate::support::{TestApp, TestRequest};

const ACTIVE_PROOF: &str = "dev:shared:monthly:active";

async fn submit_proof(app: &TestApp, token: &str, proof: &str) -> Value {
    app.submit_purchase(token, "app_store", proof)
        .await
        .expect_ok()
}

async fn register_with_proof(app: &TestApp, proof: &str) -> String {
    let token = app.register_install().await;
    submit_proof(app, &token, proof).await;
    token
}

async fn list_premium_flags(app: &TestApp, tokens: &[String]) -> Vec<bool> {
    let entitlements = join_all(tokens.iter().map(|token| app.get_entitlement(token))).await;
    entitlements
        .iter()
        .map(|entitlement| entitlement["premium"] == true)
        .collect()
}

#[tokio::test]
async fn new_install_is_free() {
    let app = TestApp::spawn().await;

    let entitlement = app.get_entitlement(&app.register_install().await).await;

    assert_eq!(entitlement["premium"], false);
    assert_eq!(entitlement["plan"], "none");
    assert_eq!(entitlement.get("expiresAt"), None);
}

#[tokio::test]
async fn purchase_grants_premium_to_its_install_only() {
    let app = TestApp::spawn().await;
    let free_token = app.register_install().await;

    let premium_token = app.register_premium_install().await;

    assert_eq!(app.get_entitlement(&premium_token).await["premium"], true);
    assert_eq!(app.get_entitlement(&free_token).await["premium"], false);
}

#[tokio::test]
async fn ignores_premium_value_from_client() {
    let app = TestApp::spawn().await;
    let body =
        json!({ "store": "app_store", "purchaseToken": "dev:1:yearly:pending", "premium": true });
    let request = app
        .post("/entitlement")
        .bearer_auth(app.register_install().await);

    assert_eq!(
        request.json(&body).fetch().await.expect_ok()["premium"],
        false
    );
}

#[tokio::test]
async fn refund_returns_every_linked_install_to_free() {
    let app = TestApp::spawn().await;
    let tokens = join_all((0..2).map(|_| register_with_proof(&app, ACTIVE_PROOF))).await;

    submit_proof(&app, &tokens[0], "dev:shared:monthly:refunded").await;

    assert_eq!(list_premium_flags(&app, &tokens).await, [false, false]);
}

#[tokio::test]
async fn cancelled_subscription_ends_at_expiry_without_store_check() {
    let app = TestApp::spawn().await;
    let token = register_with_proof(&app, "dev:1:monthly:cancelled").await;
    assert_eq!(app.get_entitlement(&token).await["premium"], true);

    app.database
        .execute_sql("UPDATE subscriptions SET expires_at = now()")
        .await;

    assert_eq!(app.get_entitlement(&token).await["premium"], false);
}

#[tokio::test]
async fn expired_proof_does_not_displace_active_subscription() {
    let app = TestApp::spawn().await;
    let token = register_with_proof(&app, ACTIVE_PROOF).await;

    let entitlement = submit_proof(&app, &token, "dev:older:yearly:expired").await;

    assert_eq!(entitlement["plan"], "monthly");
}

#[tokio::test]
async fn earlier_check_does_not_overwrite_later_refund() {
    let app = TestApp::spawn().await;
    let token = register_with_proof(&app, "dev:shared:monthly:refunded").await;
    app.database
        .execute_sql("UPDATE subscriptions SET verified_at = now() + interval '1 hour'")
        .await;

    let entitlement = submit_proof(&app, &token, ACTIVE_PROOF).await;

    assert_eq!(entitlement["premium"], false);
}

#[tokio::test]
async fn eleventh_install_evicts_least_recently_used() {
    let app = TestApp::spawn().await;
    let mut tokens = Vec::new();
    for _ in 0..10 {
        tokens.push(register_with_proof(&app, ACTIVE_PROOF).await);
    }
    app.get_entitlement(&tokens[0]).await;

    tokens.push(register_with_proof(&app, ACTIVE_PROOF).await);

    let expected_flags: Vec<bool> = (0..11).map(|index| index != 1).collect();
    assert_eq!(list_premium_flags(&app, &tokens).await, expected_flags);
}

#[tokio::test]
async fn evicted_install_can_restore() {
    let app = TestApp::spawn().await;
    let token = register_with_proof(&app, ACTIVE_PROOF).await;
    join_all((0..10).map(|_| register_with_proof(&app, ACTIVE_PROOF))).await;
    assert_eq!(app.get_entitlement(&token).await["premium"], false);

    assert_eq!(
        submit_proof(&app, &token, ACTIVE_PROOF).await["premium"],
        true
    );
}

#[tokio::test]
async fn simultaneous_restores_leave_ten_installs() {
    let app = TestApp::spawn().await;

    let tokens = join_all((0..30).map(|_| register_with_proof(&app, ACTIVE_PROOF))).await;

    let flags = list_premium_flags(&app, &tokens).await;
    assert_eq!(
        flags.into_iter().filter(|&is_premium| is_premium).count(),
        10
    );
}
