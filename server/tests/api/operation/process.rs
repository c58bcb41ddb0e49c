//! Start-up and shutdown of the production binary.

use serde_json::json;
use tokio::net::{TcpListener, TcpSocket, TcpStream};

use crate::support::{
    PASSAGE, PartialRequest, ServerProcess, TestDatabase, build_server_command, list_settings,
    wait_until,
};

/// Asserts that the server exits with one line that starts with `expected_message`.
async fn assert_startup_fails(name: &str, value: &str, expected_message: &str) {
    let database = TestDatabase::create().await;

    let output = build_server_command(&list_settings(&database, &[(name, value)]))
        .output()
        .await
        .unwrap();

    let text = String::from_utf8([output.stdout, output.stderr].concat()).unwrap();
    assert_eq!(output.status.code(), Some(1));
    assert_eq!(text.lines().count(), 1, "{text}");
    assert!(
        text.starts_with(&format!("error: {expected_message}")),
        "{text}"
    );
}

#[tokio::test]
async fn names_missing_setting() {
    for name in ["DATABASE_URL", "INSTALL_TOKEN_SECRET", "CURATOR_TOKEN"] {
        assert_startup_fails(name, "", &format!("{name} is not set")).await;
    }
}

#[tokio::test]
async fn names_invalid_setting() {
    for name in ["DATABASE_URL", "BIND_ADDRESS", "TRUSTED_PROXIES"] {
        assert_startup_fails(name, "nonsense", &format!("{name} is invalid")).await;
    }
}

#[cfg(unix)]
#[tokio::test]
async fn ignores_unrelated_variable_that_is_not_utf8() {
    use std::os::unix::ffi::OsStrExt;

    let output = build_server_command(&[])
        .env("OLDPWD", std::ffi::OsStr::from_bytes(b"/home/zo\xEB"))
        .output()
        .await
        .unwrap();

    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: DATABASE_URL is not set\n"
    );
}

#[tokio::test]
async fn refuses_short_secret() {
    let expected_message = "INSTALL_TOKEN_SECRET must be at least 32 characters";
    assert_startup_fails("INSTALL_TOKEN_SECRET", "secret", expected_message).await;
}

#[tokio::test]
async fn refuses_incomplete_store_credentials() {
    let expected_message = "APP_STORE_ROOT_CERTIFICATE_FILE is not set";
    assert_startup_fails("APP_STORE_KEY_ID", "test-key-id", expected_message).await;
}

#[tokio::test]
async fn names_unreachable_database() {
    // A bound socket that does not listen refuses connections.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind("127.0.0.1:0".parse().unwrap()).unwrap();
    let url = format!(
        "postgres://irongall@{}/irongall",
        socket.local_addr().unwrap()
    );

    assert_startup_fails("DATABASE_URL", &url, "cannot connect to the database").await;
}

#[tokio::test]
async fn names_address_in_use() {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap().to_string();

    assert_startup_fails("BIND_ADDRESS", &address, "cannot listen on BIND_ADDRESS").await;
}

#[tokio::test]
async fn instances_share_tokens_and_quota() {
    let database = TestDatabase::create().await;
    let (first, second) = tokio::join!(
        ServerProcess::spawn(&database, &[]),
        ServerProcess::spawn(&database, &[])
    );
    let token = first.register_install().await;
    first.submit_passage(&token, PASSAGE).await.expect_ok();

    let body = second.submit_passage(&token, PASSAGE).await.expect_ok();

    assert_eq!(body["remainingAnalysisCount"], 1);
}

#[tokio::test]
async fn sigterm_lets_request_in_flight_finish() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]).await;
    let token = server.register_install().await;
    let body = json!({ "passage": PASSAGE, "installToken": token }).to_string();
    let mut request = PartialRequest::send_head(
        server.address,
        "/analysis",
        &token,
        "application/json",
        body.len(),
    )
    .await;

    server.send_sigterm().await;
    wait_until(async || TcpStream::connect(server.address).await.is_err()).await;
    request.send_body(&body).await;

    let (status, _) = request.read_response().await;
    assert_eq!(status, 200);
    let (exit_status, output) = server.wait_for_exit().await;
    assert!(exit_status.success(), "{output}");
}
