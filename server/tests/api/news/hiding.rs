use irongall_dev_server::CURATOR_TOKEN;
use reqwest::Method;

use super::feed_server::{FeedServer, build_article_response};
use super::{list_headlines, list_news, list_pack_headlines};
use crate::content::{create_pack, spawn_app_with_pack};
use crate::support::{TestApp, TestRequest, wait_until};

async fn refresh_feeds(app: &TestApp) {
    FeedServer::start()
        .await
        .run_refresh(app, ["Visible", "Hidden"].map(build_article_response))
        .await;
}

pub async fn set_item_hidden(app: &TestApp, id: u64, is_hidden: bool) {
    app.call_as_curator(move |client| client.set_news_hidden(id, is_hidden))
        .await
        .unwrap();
}

/// Returns a server whose pack, version 2, holds both items, and the id of the item "Hidden".
pub async fn spawn_app_with_news() -> (TestApp, u64) {
    let app = spawn_app_with_pack().await;
    refresh_feeds(&app).await;
    app.publish_pack(&create_pack("Second")).await;
    let id = list_news(&app).await[0]["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    (app, id)
}

async fn spawn_app_with_hidden_item() -> (TestApp, u64) {
    let (app, id) = spawn_app_with_news().await;
    set_item_hidden(&app, id, true).await;
    (app, id)
}

#[tokio::test]
async fn hidden_item_stays_hidden_after_refresh() {
    let (app, _) = spawn_app_with_hidden_item().await;

    refresh_feeds(&app).await;

    assert_eq!(list_headlines(&app).await, ["Visible"]);
}

#[tokio::test]
async fn hidden_item_is_removed_from_served_pack() {
    let (app, _) = spawn_app_with_hidden_item().await;

    assert_eq!(list_pack_headlines(&app).await, ["Visible"]);
}

#[tokio::test]
async fn hidden_item_is_removed_from_pack_of_another_instance() {
    let (first, id) = spawn_app_with_news().await;
    let second = first.spawn_instance(&[]).await;
    assert_eq!(list_pack_headlines(&second).await, ["Hidden", "Visible"]);

    set_item_hidden(&first, id, true).await;

    wait_until(async || list_pack_headlines(&second).await == ["Visible"]).await;
}

#[tokio::test]
async fn hiding_does_not_change_pack_version() {
    let (app, _) = spawn_app_with_hidden_item().await;

    assert_eq!(app.get_as_free_install("/content/pack").await["version"], 2);
}

#[tokio::test]
async fn unhidden_item_is_served_again() {
    let (app, id) = spawn_app_with_hidden_item().await;

    set_item_hidden(&app, id, false).await;

    assert_eq!(list_headlines(&app).await, ["Hidden", "Visible"]);
}

#[tokio::test]
async fn curator_list_includes_hidden_items() {
    let (app, _) = spawn_app_with_hidden_item().await;

    let items = app
        .call_as_curator(|client| client.list_news())
        .await
        .unwrap();

    let items: Vec<_> = items
        .iter()
        .map(|row| (row.item.headline.as_str(), row.hidden))
        .collect();
    assert_eq!(items, [("Hidden", true), ("Visible", false)]);
}

#[tokio::test]
async fn hiding_unknown_item_is_404() {
    let app = TestApp::spawn().await;

    let request = app.request(Method::PUT, "/curator/news/1/hidden");

    request
        .bearer_auth(CURATOR_TOKEN)
        .fetch()
        .await
        .assert_error(404, "not_found");
}
