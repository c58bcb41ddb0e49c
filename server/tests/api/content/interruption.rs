use irongall_dev_server::CURATOR_TOKEN;
use serde_json::json;

use super::{create_pack, spawn_app_with_pack};
use crate::support::{PartialRequest, ServerProcess, TestApp, wait_until};

/// The next publish queues behind any other, so its version shows whether that one committed.
async fn assert_nothing_was_published(app: &TestApp) {
    app.assert_served_pack(1, "First").await;
    app.publish_pack(&create_pack("Third")).await;
    app.assert_served_pack(2, "Third").await;
}

#[tokio::test]
async fn upload_interrupted_after_complete_json_changes_nothing() {
    let app = spawn_app_with_pack().await;
    let server = ServerProcess::spawn(&app.database, &[]).await;
    let partial_body = format!(
        "--boundary\r\nContent-Disposition: form-data; name=\"pack\"\r\n\r\n{}",
        json!(create_pack("Second"))
    );
    let content_type = "multipart/form-data; boundary=boundary";
    let content_length = partial_body.len() + "\r\n--boundary--\r\n".len();
    let mut request = PartialRequest::send_head(
        server.address,
        "/curator/packs",
        CURATOR_TOKEN,
        content_type,
        content_length,
    )
    .await;

    request.send_body(&partial_body).await;
    drop(request);
    // A graceful shutdown ends only after the request has been handled.
    server.send_sigterm().await;
    server.wait_for_exit().await;

    assert_nothing_was_published(&app).await;
}

#[tokio::test]
async fn server_killed_between_insert_and_commit_changes_nothing() {
    let app = spawn_app_with_pack().await;
    let server = ServerProcess::spawn(&app.database, &[]).await;
    // The trigger pauses a publish after its INSERT for as long as `lock_holder` is open.
    let mut lock_holder = app.database.pool.acquire().await.unwrap().detach();
    sqlx::raw_sql(
        "CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
             AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
         CREATE TRIGGER pause AFTER INSERT ON content_packs EXECUTE FUNCTION wait_for_lock();
         SELECT pg_advisory_lock(1);",
    )
    .execute(&mut lock_holder)
    .await
    .unwrap();
    let upload = server.build_upload(serde_json::to_vec(&create_pack("Second")).unwrap());
    let upload_task = tokio::spawn(upload.bearer_auth(CURATOR_TOKEN).send());
    wait_until(async || {
        let query = "SELECT count(*) > 0 FROM pg_stat_activity
                     WHERE datname = current_database() AND wait_event = 'advisory'";
        sqlx::query_scalar(query)
            .fetch_one(&app.database.pool)
            .await
            .unwrap()
    })
    .await;

    // Dropping the process sends it SIGKILL.
    drop(server);
    assert!(upload_task.await.unwrap().is_err());
    drop(lock_holder);

    assert_nothing_was_published(&app).await;
}
