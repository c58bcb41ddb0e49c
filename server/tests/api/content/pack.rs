use std::io::read_to_string;

use flate2::read::GzDecoder;
use irongall_pack::ContentPack;
use reqwest::header::{ACCEPT_ENCODING, CONTENT_ENCODING};
use serde_json::json;

use super::content_fixture::LOCKED_MARKER;
use super::{create_pack, spawn_app_with_pack};
use crate::support::{TestApp, TestRequest, TestResponse};

async fn request_pack(app: &TestApp, token: &str, query: &str) -> TestResponse {
    app.get(&format!("/content/pack?{query}"))
        .bearer_auth(token)
        .fetch()
        .await
}

async fn request_encoded_pack(app: &TestApp, accept_encoding: &str) -> reqwest::Response {
    let request = app
        .get("/content/pack")
        .bearer_auth(app.register_install().await);
    request
        .header(ACCEPT_ENCODING, accept_encoding)
        .send()
        .await
        .unwrap()
}

#[tokio::test]
async fn free_response_has_no_byte_of_a_locked_body() {
    let app = spawn_app_with_pack().await;

    let body = request_encoded_pack(&app, "identity")
        .await
        .text()
        .await
        .unwrap();

    assert!(body.starts_with(r#"{"version":1,"tier":"free","#));
    assert!(!body.contains(LOCKED_MARKER));
}

#[tokio::test]
async fn tier_parameter_does_not_unlock_bodies() {
    let app = spawn_app_with_pack().await;

    let pack = request_pack(&app, &app.register_install().await, "tier=premium")
        .await
        .expect_ok();

    assert!(!pack.to_string().contains(LOCKED_MARKER));
}

#[tokio::test]
async fn premium_install_receives_complete_pack() {
    let app = spawn_app_with_pack().await;

    let pack = request_pack(&app, &app.register_premium_install().await, "")
        .await
        .expect_ok();

    let expected = ContentPack {
        version: 1,
        ..create_pack("First").content
    };
    assert_eq!(pack, json!(expected));
}

#[tokio::test]
async fn answers_304_only_when_version_and_tier_match() {
    let app = spawn_app_with_pack().await;
    let free_token = app.register_install().await;
    let premium_token = app.register_premium_install().await;

    for (query, expected_statuses) in [
        ("since=1", (304, 200)),
        ("since=1&tier=free", (304, 200)),
        ("since=1&tier=premium", (200, 304)),
        ("since=0&tier=free", (200, 200)),
        ("since=2&tier=premium", (200, 200)),
        ("tier=free", (200, 200)),
    ] {
        let free_response = request_pack(&app, &free_token, query).await;
        let premium_response = request_pack(&app, &premium_token, query).await;
        assert_eq!(
            (free_response.status, premium_response.status),
            expected_statuses,
            "{query}"
        );
    }
}

#[tokio::test]
async fn refunded_install_receives_free_pack() {
    let app = spawn_app_with_pack().await;
    let token = app.register_install().await;
    for proof in ["dev:1:monthly:active", "dev:1:monthly:refunded"] {
        app.submit_purchase(&token, "app_store", proof)
            .await
            .expect_ok();
    }

    let pack = request_pack(&app, &token, "since=1&tier=premium")
        .await
        .expect_ok();

    assert_eq!(pack["tier"], "free");
}

#[tokio::test]
async fn gzip_body_decompresses_to_plain_body() {
    let app = spawn_app_with_pack().await;
    let plain_body = request_encoded_pack(&app, "gzip;q=0")
        .await
        .text()
        .await
        .unwrap();

    let response = request_encoded_pack(&app, "br, gzip, deflate").await;

    assert_eq!(response.headers()[CONTENT_ENCODING], "gzip");
    let gzip_body = response.bytes().await.unwrap();
    assert_eq!(
        read_to_string(GzDecoder::new(&gzip_body[..])).unwrap(),
        plain_body
    );
}

#[tokio::test]
async fn request_does_not_rebuild_pack_from_database() {
    let app = spawn_app_with_pack().await;

    app.database
        .execute_sql("UPDATE content_packs SET document = ''")
        .await;

    app.assert_served_pack(1, "First").await;
}

#[tokio::test]
async fn new_instance_serves_current_version_at_once() {
    let first = spawn_app_with_pack().await;

    let second = first.spawn_instance(&[]).await;

    second.assert_served_pack(1, "First").await;
}

#[tokio::test]
async fn client_ahead_of_instance_is_not_sent_older_pack() {
    let app = spawn_app_with_pack().await;
    let insert_without_notify = "INSERT INTO content_packs (version, document, news) SELECT 2, document, news FROM content_packs";
    app.database.execute_sql(insert_without_notify).await;

    let response = request_pack(&app, &app.register_install().await, "since=2").await;

    assert_eq!(response.status, 304);
}

#[tokio::test]
async fn answers_404_before_first_publish() {
    let app = TestApp::spawn().await;

    let response = request_pack(&app, &app.register_install().await, "since=0").await;

    response.assert_error(404, "not_found");
}

#[tokio::test]
async fn rejects_malformed_parameters() {
    let app = spawn_app_with_pack().await;
    let token = app.register_install().await;

    for query in ["since=latest", "since=99999999999", "tier=gold"] {
        request_pack(&app, &token, query)
            .await
            .assert_error(400, "invalid_request");
    }
}
