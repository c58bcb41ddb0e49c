use futures_util::future::join_all;
use irongall_server::analysis::delete_old_quotas;
use serde_json::json;

use crate::support::{PASSAGE, TestApp, TestRequest, TestResponse};

// 25 hours apart, so the date in the first is always earlier than the date in the second.
const EARLIER_TIME_ZONE: &str = "Pacific/Pago_Pago";
const LATER_TIME_ZONE: &str = "Pacific/Kiritimati";

async fn submit_in_time_zone(app: &TestApp, token: &str, time_zone: &str) -> TestResponse {
    let body = json!({ "passage": PASSAGE, "installToken": token, "timeZone": time_zone });
    app.post("/analysis")
        .bearer_auth(token)
        .json(&body)
        .fetch()
        .await
}

async fn register_exhausted_install(app: &TestApp, time_zone: &str) -> String {
    let token = app.register_install().await;
    for _ in 0..3 {
        submit_in_time_zone(app, &token, time_zone)
            .await
            .expect_ok();
    }
    token
}

#[tokio::test]
async fn grants_exactly_three_of_fifty_simultaneous_requests() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;

    let responses = join_all((0..50).map(|_| app.submit_passage(&token, PASSAGE))).await;

    let (granted, denied): (Vec<_>, Vec<_>) = responses
        .iter()
        .partition(|response| response.status == 200);
    assert_eq!(granted.len(), 3);
    for response in denied {
        response.assert_error(429, "quota_exceeded");
    }
}

#[tokio::test]
async fn counts_down_remaining_analyses() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;

    for expected_count in [2, 1, 0] {
        let body = app.submit_passage(&token, PASSAGE).await.expect_ok();
        assert_eq!(body["remainingAnalysisCount"], expected_count);
    }
}

#[tokio::test]
async fn counts_each_install_separately() {
    let app = TestApp::spawn().await;
    register_exhausted_install(&app, "UTC").await;
    let token = app.register_install().await;

    let body = app.submit_passage(&token, PASSAGE).await.expect_ok();

    assert_eq!(body["remainingAnalysisCount"], 2);
}

#[tokio::test]
async fn resets_when_local_day_advances() {
    let app = TestApp::spawn().await;
    let token = register_exhausted_install(&app, EARLIER_TIME_ZONE).await;

    let response = submit_in_time_zone(&app, &token, LATER_TIME_ZONE).await;

    assert_eq!(response.expect_ok()["remainingAnalysisCount"], 2);
}

#[tokio::test]
async fn alternating_time_zones_does_not_reset_count() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;
    for time_zone in [LATER_TIME_ZONE, EARLIER_TIME_ZONE, LATER_TIME_ZONE] {
        submit_in_time_zone(&app, &token, time_zone)
            .await
            .expect_ok();
    }

    let response = submit_in_time_zone(&app, &token, EARLIER_TIME_ZONE).await;

    response.assert_error(429, "quota_exceeded");
}

#[tokio::test]
async fn refusal_uses_no_quota() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;
    app.submit_passage(&token, "Too short.")
        .await
        .assert_error(422, "passage_too_short");

    let body = app.submit_passage(&token, PASSAGE).await.expect_ok();

    assert_eq!(body["remainingAnalysisCount"], 2);
}

#[tokio::test]
async fn purchase_lifts_exhausted_quota() {
    let app = TestApp::spawn().await;
    let token = register_exhausted_install(&app, "UTC").await;
    app.submit_purchase(&token, "app_store", "dev:1:monthly:active")
        .await
        .expect_ok();

    for _ in 0..4 {
        let body = app.submit_passage(&token, PASSAGE).await.expect_ok();
        assert!(body["remainingAnalysisCount"].is_null());
    }
}

#[tokio::test]
async fn cleanup_job_keeps_days_that_are_current_in_some_time_zone() {
    let app = TestApp::spawn().await;
    app.database
        .execute_sql(
            "INSERT INTO installs SELECT FROM generate_series(1, 4);
            INSERT INTO analysis_quotas (install_id, day, used_count)
            SELECT id, (now() AT TIME ZONE 'UTC')::date - age_in_days, 3
            FROM (SELECT id, row_number() OVER ()::int - 1 AS age_in_days FROM installs) AS ages",
        )
        .await;

    delete_old_quotas(app.database.pool.clone()).await.unwrap();

    let ages_in_days: Vec<i32> = sqlx::query_scalar(
        "SELECT (now() AT TIME ZONE 'UTC')::date - day FROM analysis_quotas ORDER BY day DESC",
    )
    .fetch_all(&app.database.pool)
    .await
    .unwrap();
    assert_eq!(ages_in_days, [0, 1]);
}
