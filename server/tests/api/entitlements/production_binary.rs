use irongall_dev_server::{CURATOR_TOKEN, INSTALL_TOKEN_SECRET};
use serde_json::json;
use wiremock::ResponseTemplate;

use super::app_store_mock::MockAppStore;
use super::borrow_settings;
use super::google_play_mock::{ACCESS_TOKEN, MockGooglePlay};
use crate::support::{ServerProcess, TestDatabase};

const STORES: [&str; 2] = ["app_store", "google_play"];
const FAKE_PROOF: &str = "dev:1:monthly:active";

#[tokio::test]
async fn rejects_development_proofs() {
    let (app_store, google_play) = (MockAppStore::start().await, MockGooglePlay::start().await);
    google_play.report_state("ACTIVE").await;
    let settings = [app_store.list_settings(), google_play.list_settings()].concat();
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &borrow_settings(&settings)).await;
    let token = server.register_install().await;

    for store in STORES {
        server
            .submit_purchase(&token, store, FAKE_PROOF)
            .await
            .assert_error(422, "invalid_purchase");
    }

    let entitlement = server.get_entitlement(&token).await;
    assert_eq!(entitlement["premium"], false);
    assert_eq!(entitlement["verifiableStores"], json!(STORES));
}

#[tokio::test]
async fn grants_nothing_without_store_credentials() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]).await;
    let token = server.register_install().await;

    for store in STORES {
        server
            .submit_purchase(&token, store, FAKE_PROOF)
            .await
            .assert_error(503, "store_unavailable");
    }

    let entitlement = server.get_entitlement(&token).await;
    assert_eq!(entitlement["premium"], false);
    assert_eq!(entitlement["verifiableStores"], json!([]));
}

#[tokio::test]
async fn logs_store_failure_without_purchase_token() {
    let store = MockGooglePlay::start().await;
    store
        .set_response(ResponseTemplate::new(200).set_body_string("<html>"))
        .await;
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &borrow_settings(&store.list_settings())).await;
    let token = server.register_install().await;

    server
        .submit_purchase(&token, "google_play", store.purchase_token)
        .await;

    server.send_sigterm().await;
    let (_, output) = server.wait_for_exit().await;
    assert!(output.contains("store unavailable"), "{output}");
    assert!(!output.contains(store.purchase_token), "{output}");
}

#[tokio::test]
async fn logs_no_credential_even_at_trace_level() {
    let store = MockGooglePlay::start().await;
    store.report_state("ACTIVE").await;
    let mut settings = store.list_settings();
    settings.push(("RUST_LOG", "trace".into()));
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &borrow_settings(&settings)).await;
    let token = server.register_install().await;

    server
        .submit_purchase(&token, "google_play", store.purchase_token)
        .await
        .expect_ok();
    server
        .call_as_curator(|client| client.list_versions())
        .await
        .unwrap();

    server.send_sigterm().await;
    let (_, output) = server.wait_for_exit().await;
    assert!(output.contains("TRACE"));
    for credential in [
        &token,
        store.purchase_token,
        ACCESS_TOKEN,
        "PRIVATE KEY",
        CURATOR_TOKEN,
        INSTALL_TOKEN_SECRET,
    ] {
        let line = output.lines().find(|line| line.contains(credential));
        assert_eq!(line, None);
    }
}
