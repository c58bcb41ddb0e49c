mod feed_server;
mod fetching;
mod hiding;
mod job;
mod selection;

use serde_json::Value;

use crate::support::TestClient;
pub use feed_server::FeedServer;

async fn list_news(client: &TestClient) -> Vec<Value> {
    let daily = client.get_as_free_install("/daily?date=2028-01-01").await;
    daily["news"].as_array().unwrap().clone()
}

async fn list_headlines(client: &TestClient) -> Vec<String> {
    let news = list_news(client).await;
    news.iter()
        .map(|item| item["headline"].as_str().unwrap().to_owned())
        .collect()
}
