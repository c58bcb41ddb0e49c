use serde_json::json;

use crate::support::{PASSAGE, ServerProcess, TestDatabase, TestRequest};

/// A word that only the passage contains, and a phrase that a finding quotes.
const PASSAGE_FRAGMENTS: [&str; 2] = ["Quillmarrow", "eerie silence"];

#[track_caller]
fn assert_has_no_passage(text: &str) {
    for fragment in PASSAGE_FRAGMENTS {
        assert!(PASSAGE.contains(fragment));
        assert!(!text.contains(fragment), "{fragment:?} appears in {text}");
    }
}

/// Sends the passage so as to get every outcome, and returns the bodies of the error responses.
async fn submit_for_every_outcome(server: &ServerProcess) -> String {
    let token = server.register_install().await;
    let valid_body = json!({ "passage": PASSAGE, "installToken": token });
    let cases = [
        (400, json!(PASSAGE)),
        (400, json!({ "passage": PASSAGE })),
        (400, json!({ "passage": PASSAGE, "installToken": PASSAGE })),
        (
            413,
            json!({ "passage": PASSAGE.repeat(110), "installToken": token }),
        ),
        (
            422,
            json!({ "passage": PASSAGE.repeat(20), "installToken": token }),
        ),
        (
            200,
            json!({ "passage": PASSAGE, "installToken": token, "timeZone": PASSAGE }),
        ),
        (200, valid_body.clone()),
        (200, valid_body.clone()),
        (429, valid_body),
    ];

    let mut error_bodies = String::new();
    for (expected_status, body) in cases {
        let response = server
            .post("/analysis")
            .bearer_auth(&token)
            .json(&body)
            .fetch()
            .await;
        assert_eq!(response.status, expected_status, "{}", response.body);
        if response.status != 200 {
            error_bodies += &response.body.to_string();
        }
    }
    error_bodies
}

#[tokio::test]
async fn passage_reaches_no_log_even_at_trace_level() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[("RUST_LOG", "trace")]).await;

    submit_for_every_outcome(&server).await;

    server.send_sigterm().await;
    let (_, output) = server.wait_for_exit().await;
    assert!(output.contains("/analysis") && output.contains("TRACE"));
    assert_has_no_passage(&output);
}

#[tokio::test]
async fn passage_reaches_no_table() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]).await;

    submit_for_every_outcome(&server).await;

    let dump: String = sqlx::query_scalar("SELECT schema_to_xml('public', true, false, '')::text")
        .fetch_one(&database.pool)
        .await
        .unwrap();
    assert!(dump.contains("<used_count>3</used_count>"));
    assert_has_no_passage(&dump);
}

#[tokio::test]
async fn passage_reaches_no_error_message() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]).await;

    assert_has_no_passage(&submit_for_every_outcome(&server).await);
}
