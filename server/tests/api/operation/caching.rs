use reqwest::header::CACHE_CONTROL;

use crate::content::spawn_app_with_pack;
use crate::support::{PASSAGE, TestRequest};

#[tokio::test]
async fn http_caches_may_not_store_responses() {
    let app = spawn_app_with_pack().await;
    let token = app.register_premium_install().await;

    let responses = [
        app.post("/installs").fetch().await,
        app.submit_passage(&token, PASSAGE).await,
        app.submit_passage(&token, "Too short.").await,
        app.get("/content/pack").bearer_auth(&token).fetch().await,
        app.get("/entitlement").bearer_auth(&token).fetch().await,
        app.get("/unknown").fetch().await,
    ];

    for response in responses {
        assert_eq!(response.headers[CACHE_CONTROL], "no-store");
    }
}
