mod feed_server;
mod fetching;
mod hiding;
mod job;
mod selection;

use serde_json::Value;

use crate::support::TestClient;
pub use feed_server::FeedServer;
pub use hiding::{set_item_hidden, spawn_app_with_news};

async fn list_news(client: &TestClient) -> Vec<Value> {
    let daily = client.get_as_free_install("/daily?date=2028-01-01").await;
    daily["news"].as_array().unwrap().clone()
}

async fn list_headlines(client: &TestClient) -> Vec<String> {
    get_headlines(&list_news(client).await)
}

async fn list_pack_headlines(client: &TestClient) -> Vec<String> {
    let pack = client.get_as_free_install("/content/pack").await;
    get_headlines(pack["news"].as_array().unwrap())
}

fn get_headlines(news: &[Value]) -> Vec<String> {
    news.iter()
        .map(|item| item["headline"].as_str().unwrap().to_owned())
        .collect()
}
