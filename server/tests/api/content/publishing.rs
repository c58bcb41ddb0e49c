use futures_util::future::join_all;
use irongall_dev_server::{CURATOR_TOKEN, publish_content};
use irongall_pack::{MAX_UPLOAD_BYTES, PublishResponse};
use irongall_server::database::DatabaseConfig;
use serde_json::json;

use super::{ContentFixture, create_pack, spawn_app_with_pack};
use crate::support::{TestApp, TestRequest, TestResponse, list_settings};

/// Uploads a valid pack, padded with spaces to `byte_count`.
async fn upload_padded_pack(app: &TestApp, byte_count: usize) -> TestResponse {
    let mut json = serde_json::to_vec(&create_pack("Second")).unwrap();
    json.resize(byte_count, b' ');
    app.build_upload(json)
        .bearer_auth(CURATOR_TOKEN)
        .fetch()
        .await
}

#[tokio::test]
async fn published_pack_is_served_as_next_version() {
    let app = spawn_app_with_pack().await;

    let response = app
        .call_as_curator(|client| client.publish_pack(&create_pack("Second")))
        .await;

    assert_eq!(
        response.unwrap(),
        PublishResponse {
            version: 2,
            created: true
        }
    );
    app.assert_served_pack(2, "Second").await;
}

#[tokio::test]
async fn unchanged_pack_creates_no_version() {
    let app = spawn_app_with_pack().await;

    let response = app.publish_pack(&create_pack("First")).await;

    assert_eq!(response, json!({ "version": 1, "created": false }));
}

#[tokio::test]
async fn development_start_creates_no_version_for_unchanged_content() {
    let app = TestApp::spawn().await;
    let vars = list_settings(&app.database, &[]).into_iter().collect();
    let database = DatabaseConfig::from_env_vars(&vars).unwrap();
    let fixture = ContentFixture::create();

    for _ in 0..2 {
        publish_content(&database, fixture.path()).await.unwrap();
    }

    let versions = app.call_as_curator(|client| client.list_versions()).await;
    assert_eq!(versions.unwrap().len(), 1);
}

#[tokio::test]
async fn install_token_cannot_publish() {
    let app = spawn_app_with_pack().await;
    let upload = app.build_upload(serde_json::to_vec(&create_pack("Second")).unwrap());

    let response = upload
        .bearer_auth(app.register_premium_install().await)
        .fetch()
        .await;

    response.assert_error(401, "unauthorized");
    app.assert_served_pack(1, "First").await;
}

#[tokio::test]
async fn invalid_pack_is_refused_with_every_problem() {
    let app = spawn_app_with_pack().await;
    let mut pack = create_pack("");
    pack.content.locations[0].folklore_ids = vec!["absent".to_owned()];

    let upload = app.build_upload(serde_json::to_vec(&pack).unwrap());
    let response = upload.bearer_auth(CURATOR_TOKEN).fetch().await;

    response.assert_error(422, "invalid_pack");
    assert_eq!(
        response.body["message"],
        "the pack has 2 problems:\n\
         books, item 1: title: is empty\n\
         locations, item 1: folkloreIds[1]: no item in folklore has the id \"absent\""
    );
    app.assert_served_pack(1, "First").await;
}

#[tokio::test]
async fn accepts_upload_of_16_mib() {
    let app = spawn_app_with_pack().await;

    upload_padded_pack(&app, MAX_UPLOAD_BYTES).await.expect_ok();

    app.assert_served_pack(2, "Second").await;
}

#[tokio::test]
async fn refuses_upload_over_16_mib() {
    let app = spawn_app_with_pack().await;

    let response = upload_padded_pack(&app, MAX_UPLOAD_BYTES + 1).await;

    response.assert_error(413, "payload_too_large");
    app.assert_served_pack(1, "First").await;
}

#[tokio::test]
async fn refuses_body_that_is_not_multipart() {
    let app = TestApp::spawn().await;

    let request = app.post("/curator/packs").json(&json!({}));

    request
        .bearer_auth(CURATOR_TOKEN)
        .fetch()
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn concurrent_publishes_on_two_instances_get_distinct_versions() {
    let first = TestApp::spawn().await;
    let second = first.spawn_instance(&[]).await;
    let packs = ["A", "B", "C", "D"].map(create_pack);

    let instances = [&first, &second].into_iter().cycle();
    let responses = join_all(
        instances
            .zip(&packs)
            .map(|(app, pack)| app.publish_pack(pack)),
    )
    .await;

    let mut versions: Vec<_> = responses
        .iter()
        .map(|response| response["version"].as_i64().unwrap())
        .collect();
    versions.sort();
    assert_eq!(versions, [1, 2, 3, 4]);
}
