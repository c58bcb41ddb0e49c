use std::time::Duration;

use irongall_server::news::MAX_FEED_BYTES;
use reqwest::header::{ETAG, IF_MODIFIED_SINCE, IF_NONE_MATCH, LAST_MODIFIED};
use wiremock::ResponseTemplate;

use super::feed_server::{FeedServer, build_article_response, render_feed};
use super::list_headlines;
use crate::content::{create_pack, spawn_app_with_pack};
use crate::support::TestApp;

const ETAG_VALUE: &str = r#"W/"1""#;
const LAST_MODIFIED_VALUE: &str = "Fri, 08 Jan 2027 12:00:00 GMT";

/// Starts a server that has stored the headline "Stored" from a response with both validators.
async fn spawn_app_with_stored_item() -> (TestApp, FeedServer) {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);
    let response = build_article_response("Stored")
        .insert_header(ETAG, ETAG_VALUE)
        .insert_header(LAST_MODIFIED, LAST_MODIFIED_VALUE);
    feeds.run_refresh(&app, [response]).await;
    (app, feeds)
}

async fn assert_failure_loses_nothing(failing_response: ResponseTemplate) {
    let (app, feeds) = spawn_app_with_stored_item().await;

    feeds
        .run_refresh(&app, [failing_response, build_article_response("Other")])
        .await;

    assert_eq!(list_headlines(&app).await, ["Other", "Stored"]);
}

#[tokio::test]
async fn sends_validators_of_last_full_response() {
    let (app, feeds) = spawn_app_with_stored_item().await;

    for _ in 0..2 {
        feeds.run_refresh(&app, [ResponseTemplate::new(304)]).await;

        let headers = feeds.get_request_headers().await;
        assert_eq!(headers[IF_NONE_MATCH], ETAG_VALUE);
        assert_eq!(headers[IF_MODIFIED_SINCE], LAST_MODIFIED_VALUE);
    }
}

#[tokio::test]
async fn unmodified_feed_keeps_its_items() {
    let (app, feeds) = spawn_app_with_stored_item().await;

    feeds.run_refresh(&app, [ResponseTemplate::new(304)]).await;

    assert_eq!(list_headlines(&app).await, ["Stored"]);
}

#[tokio::test]
async fn first_request_after_publish_is_unconditional() {
    let (app, feeds) = spawn_app_with_stored_item().await;
    app.publish_pack(&create_pack("Second")).await;

    feeds
        .run_refresh(&app, [build_article_response("Stored")])
        .await;

    assert!(
        !feeds
            .get_request_headers()
            .await
            .contains_key(IF_NONE_MATCH)
    );
}

#[tokio::test]
async fn error_status_from_one_feed_loses_nothing() {
    assert_failure_loses_nothing(ResponseTemplate::new(503)).await;
}

#[tokio::test]
async fn web_page_in_place_of_one_feed_loses_nothing() {
    let page = "<html><body>Checking your browser\0</body></html>";

    assert_failure_loses_nothing(ResponseTemplate::new(200).set_body_string(page)).await;
}

#[tokio::test]
async fn oversized_feed_is_discarded_and_loses_nothing() {
    let document =
        render_feed(&[("Oversized", "https://example.com/a", 1)]) + &" ".repeat(MAX_FEED_BYTES);

    assert_failure_loses_nothing(ResponseTemplate::new(200).set_body_string(document)).await;
}

#[tokio::test]
async fn abandons_feed_after_timeout() {
    let (app, mut feeds) = spawn_app_with_stored_item().await;
    feeds.fetch_timeout = Duration::from_millis(100);

    feeds
        .run_refresh(
            &app,
            [build_article_response("Late").set_delay(Duration::from_secs(20))],
        )
        .await;

    assert_eq!(list_headlines(&app).await, ["Stored"]);
}
