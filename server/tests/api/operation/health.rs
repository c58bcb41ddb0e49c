use crate::support::{TestApp, TestRequest};

#[tokio::test]
async fn reports_ok_when_database_answers() {
    let app = TestApp::spawn().await;

    assert_eq!(app.get("/health").fetch().await.expect_ok()["status"], "ok");
}
