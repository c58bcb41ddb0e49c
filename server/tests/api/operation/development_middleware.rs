use irongall_dev_server::{CURATOR_TOKEN, mount_api};
use irongall_server::startup::Adapters;

use crate::support::{TestApp, TestRequest, create_fake_adapters};

const PREVIEW_ORIGIN: &str = "http://localhost:8081";
const ALLOW_ORIGIN_HEADER: &str = "access-control-allow-origin";

async fn spawn_development_app() -> TestApp {
    TestApp::spawn_with_adapters(&[], |config| Adapters {
        mount_api,
        ..create_fake_adapters(config)
    })
    .await
}

#[tokio::test]
async fn production_allows_no_cross_origin_read() {
    let app = TestApp::spawn().await;

    let response = app
        .get("/health")
        .header("origin", PREVIEW_ORIGIN)
        .fetch()
        .await;

    assert!(!response.headers.contains_key(ALLOW_ORIGIN_HEADER));
}

#[tokio::test]
async fn browser_preview_can_read_extractor_error() {
    let app = spawn_development_app().await;
    let request = app
        .post("/analysis")
        .bearer_auth(app.register_install().await);

    let response = request.header("origin", PREVIEW_ORIGIN).fetch().await;

    response.assert_error(400, "invalid_request");
    assert_eq!(response.headers[ALLOW_ORIGIN_HEADER], PREVIEW_ORIGIN);
}

#[tokio::test]
async fn refuses_curator_request_from_web_page() {
    let app = spawn_development_app().await;
    let request = app.get("/curator/any").bearer_auth(CURATOR_TOKEN);

    request
        .header("origin", PREVIEW_ORIGIN)
        .fetch()
        .await
        .assert_error(403, "forbidden");
}
