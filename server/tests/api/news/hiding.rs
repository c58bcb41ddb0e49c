use irongall_dev_server::CURATOR_TOKEN;
use reqwest::Method;

use super::feed_server::{FeedServer, build_article_response};
use super::{list_headlines, list_news};
use crate::content::spawn_app_with_pack;
use crate::support::{TestApp, TestRequest};

async fn refresh_feeds(app: &TestApp) {
    FeedServer::start()
        .await
        .run_refresh(app, ["Visible", "Hidden"].map(build_article_response))
        .await;
}

/// Returns the server and the id of its hidden item.
async fn spawn_app_with_hidden_item() -> (TestApp, u64) {
    let app = spawn_app_with_pack().await;
    refresh_feeds(&app).await;
    let id = list_news(&app).await[0]["id"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    app.call_as_curator(move |client| client.set_news_hidden(id, true))
        .await
        .unwrap();
    (app, id)
}

#[tokio::test]
async fn hidden_item_stays_hidden_after_refresh() {
    let (app, _) = spawn_app_with_hidden_item().await;

    refresh_feeds(&app).await;

    assert_eq!(list_headlines(&app).await, ["Visible"]);
}

#[tokio::test]
async fn unhidden_item_is_served_again() {
    let (app, id) = spawn_app_with_hidden_item().await;

    app.call_as_curator(move |client| client.set_news_hidden(id, false))
        .await
        .unwrap();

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
