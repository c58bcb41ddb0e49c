use super::{create_pack, spawn_app_with_pack};

#[tokio::test]
async fn restored_version_is_served_as_new_version() {
    let app = spawn_app_with_pack().await;
    app.publish_pack(&create_pack("Second")).await;

    let response = app
        .call_as_curator(|client| client.restore_version(1))
        .await;

    assert_eq!(response.unwrap().version, 3);
    app.assert_served_pack(3, "First").await;
}

#[tokio::test]
async fn lists_versions_newest_first() {
    let app = spawn_app_with_pack().await;
    app.call_as_curator(|client| client.restore_version(1))
        .await
        .unwrap();

    let versions = app.call_as_curator(|client| client.list_versions()).await;

    let versions: Vec<_> = versions
        .unwrap()
        .iter()
        .map(|row| (row.version, row.restored_from))
        .collect();
    assert_eq!(versions, [(2, Some(1)), (1, None)]);
}

#[tokio::test]
async fn restoring_unknown_version_is_refused() {
    let app = spawn_app_with_pack().await;

    let result = app
        .call_as_curator(|client| client.restore_version(2))
        .await;

    assert_eq!(
        result.unwrap_err().to_string(),
        "the server answered 404 Not Found: version 2 does not exist"
    );
}
