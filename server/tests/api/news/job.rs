use irongall_dev_server::create_sample_feeds;
use irongall_server::news::Feeds;
use irongall_server::startup::Adapters;
use serde_json::json;

use super::feed_server::{FeedServer, build_article_response};
use super::{list_headlines, list_news};
use crate::content::{create_pack, spawn_app_with_pack};
use crate::support::{TestApp, TestRequest, create_fake_adapters, wait_until};

async fn spawn_instance_with_feeds(app: &TestApp, is_enabled: bool, news_feeds: Feeds) -> TestApp {
    let value = is_enabled.to_string();
    let settings = [("NEWS_REFRESH_ENABLED", value.as_str())];
    TestApp::spawn_on_database(app.database.clone(), &settings, |config| Adapters {
        news_feeds,
        ..create_fake_adapters(config)
    })
    .await
}

#[tokio::test]
async fn instance_reads_its_feeds_at_start() {
    let app = spawn_app_with_pack().await;

    let _instance = spawn_instance_with_feeds(&app, true, create_sample_feeds()).await;

    wait_until(async || !list_news(&app).await.is_empty()).await;
    assert!(list_headlines(&app).await[0].starts_with("Sample: "));
}

#[tokio::test]
async fn instance_with_refresh_disabled_requests_no_feed() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);

    let _disabled = spawn_instance_with_feeds(&app, false, vec![feeds.create_feed(1)]).await;

    // A job on the first instance would have run before that of one started after it.
    let _enabled = spawn_instance_with_feeds(&app, true, create_sample_feeds()).await;
    wait_until(async || !list_news(&app).await.is_empty()).await;
    assert_eq!(feeds.list_requests().await.len(), 0);
}

#[tokio::test]
async fn news_does_not_change_pack_version() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);

    feeds
        .run_refresh(&app, [build_article_response("Essay")])
        .await;

    let request = app
        .get("/content/pack?since=1")
        .bearer_auth(app.register_install().await);
    assert_eq!(request.fetch().await.status, 304);
}

#[tokio::test]
async fn pack_holds_news_as_it_was_at_publish() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);
    feeds
        .run_refresh(&app, [build_article_response("Before")])
        .await;
    let item_at_publish = list_news(&app).await.remove(0);

    app.publish_pack(&create_pack("Second")).await;
    feeds
        .run_refresh(&app, [build_article_response("After")])
        .await;

    let pack = app.get_as_free_install("/content/pack").await;
    assert_eq!(pack["news"], json!([item_at_publish]));
}

#[tokio::test]
async fn deletes_items_of_feed_that_is_no_longer_configured() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);
    feeds
        .run_refresh(&app, ["Kept", "Removed"].map(build_article_response))
        .await;

    feeds
        .run_refresh(&app, [build_article_response("Kept")])
        .await;

    assert_eq!(list_headlines(&app).await, ["Kept"]);
}
