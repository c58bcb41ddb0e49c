use irongall_pack::Prompt;
use serde_json::json;

use super::{create_pack, spawn_app_with_pack};
use crate::support::{TestApp, TestRequest};

/// Starts a server that has a prompt for 1 January in 2028 and in 2030.
async fn spawn_app_with_repeated_day() -> TestApp {
    let app = TestApp::spawn().await;
    let mut pack = create_pack("First");
    let prompts = &mut pack.content.prompts;
    prompts.push(Prompt {
        date: "2030-01-01".parse().unwrap(),
        ..prompts[0].clone()
    });
    app.publish_pack(&pack).await;
    app
}

#[tokio::test]
async fn returns_prompt_and_events_of_requested_date() {
    let app = spawn_app_with_pack().await;

    let daily = app.get_as_free_install("/daily?date=2028-02-29").await;

    assert_eq!(daily["prompt"]["text"], "Prompt for 2028-02-29.");
    assert_eq!(
        daily["events"],
        json!([{ "id": "02-29-1", "monthDay": "02-29", "year": 1900, "text": "Event on 02-29." }])
    );
}

#[tokio::test]
async fn own_prompt_is_preferred_to_later_one() {
    let app = spawn_app_with_repeated_day().await;

    let daily = app.get_as_free_install("/daily?date=2028-01-01").await;

    assert_eq!(daily["prompt"]["date"], "2028-01-01");
}

#[tokio::test]
async fn date_without_prompt_takes_latest_with_same_month_and_day() {
    let app = spawn_app_with_repeated_day().await;

    let daily = app.get_as_free_install("/daily?date=2035-01-01").await;

    assert_eq!(daily["prompt"]["date"], "2030-01-01");
}

#[tokio::test]
async fn is_empty_before_first_publish() {
    let app = TestApp::spawn().await;

    let daily = app.get_as_free_install("/daily?date=2028-01-01").await;

    assert_eq!(daily, json!({ "events": [], "news": [] }));
}

#[tokio::test]
async fn rejects_missing_or_impossible_date() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;

    for path in ["/daily", "/daily?date=2027-02-29", "/daily?date=01/02/2027"] {
        app.get(path)
            .bearer_auth(&token)
            .fetch()
            .await
            .assert_error(400, "invalid_request");
    }
}
