use irongall_server::installs::TokenSigner;
use uuid::Uuid;

use crate::support::{PASSAGE, TestApp, TestRequest};

#[tokio::test]
async fn issues_distinct_token_to_each_install() {
    let app = TestApp::spawn().await;

    assert_ne!(app.register_install().await, app.register_install().await);
}

#[tokio::test]
async fn rejects_token_signed_with_another_secret() {
    let app = TestApp::spawn().await;
    app.register_install().await;
    let install_id: Uuid = sqlx::query_scalar("SELECT id FROM installs")
        .fetch_one(&app.database.pool)
        .await
        .unwrap();
    let forged_token = TokenSigner::new(&"x".repeat(32).into())
        .unwrap()
        .sign_token(install_id)
        .unwrap();

    let response = app.submit_passage(&forged_token, PASSAGE).await;

    response.assert_error(401, "unauthorized");
    assert_eq!(response.headers["www-authenticate"], "Bearer");
}

#[tokio::test]
async fn rejects_token_of_install_missing_from_database() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;
    app.database.execute_sql("DELETE FROM installs").await;

    let responses = [
        app.submit_passage(&token, PASSAGE).await,
        app.submit_purchase(&token, "app_store", "dev:1:monthly:active")
            .await,
        app.get("/entitlement").bearer_auth(&token).fetch().await,
        app.get("/content/pack").bearer_auth(&token).fetch().await,
    ];

    for response in responses {
        response.assert_error(401, "unauthorized");
    }
}
