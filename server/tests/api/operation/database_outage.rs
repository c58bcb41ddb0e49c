use crate::support::{PASSAGE, TestApp, TestDatabase, TestRequest, TestResponse};

/// Closes the database's connections and refuses new ones, as a shutdown of PostgreSQL does.
async fn start_outage(database: &TestDatabase) {
    database.set_connections_allowed(false).await;
    let statement = format!(
        "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity WHERE datname = '{}'",
        database.name
    );
    database.execute_as_admin(statement).await;
}

async fn call_endpoints(app: &TestApp, token: &str) -> [TestResponse; 5] {
    [
        app.get("/health").fetch().await,
        app.post("/installs").fetch().await,
        app.submit_passage(token, PASSAGE).await,
        app.get("/entitlement").bearer_auth(token).fetch().await,
        app.submit_purchase(token, "app_store", "dev:1:monthly:active")
            .await,
    ]
}

#[tokio::test]
async fn answers_503_during_outage() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;

    start_outage(&app.database).await;

    for response in call_endpoints(&app, &token).await {
        response.assert_error(503, "service_unavailable");
    }
}

#[tokio::test]
async fn recovers_without_restart() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;
    start_outage(&app.database).await;
    call_endpoints(&app, &token).await;

    app.database.set_connections_allowed(true).await;

    for response in call_endpoints(&app, &token).await {
        assert_eq!(response.status, 200, "{}", response.body);
    }
}
