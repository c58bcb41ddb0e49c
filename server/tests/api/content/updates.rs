use futures_util::{SinkExt, StreamExt};
use irongall_server::content::publish_pack;
use reqwest::header::{AUTHORIZATION, HeaderName, SEC_WEBSOCKET_PROTOCOL};
use sqlx::postgres::PgPoolOptions;
use tokio::net::TcpStream;
use tokio::time::timeout;
use tokio_tungstenite::tungstenite::client::IntoClientRequest;
use tokio_tungstenite::tungstenite::handshake::client::Response;
use tokio_tungstenite::tungstenite::protocol::frame::coding::CloseCode;
use tokio_tungstenite::tungstenite::{Error, Message};
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{create_pack, spawn_app_with_pack};
use crate::news::{set_item_hidden, spawn_app_with_news};
use crate::support::{ServerProcess, TestApp, TestClient, TestDatabase, WAIT_TIMEOUT};

type Socket = WebSocketStream<MaybeTlsStream<TcpStream>>;

async fn send_handshake(
    client: &TestClient,
    header_name: HeaderName,
    header_value: &str,
) -> Result<(Socket, Response), Error> {
    let mut request = format!("ws://{}/content/updates", client.address).into_client_request()?;
    request
        .headers_mut()
        .insert(header_name, header_value.parse()?);
    connect_async(request).await
}

async fn open_socket(client: &TestClient) -> Socket {
    let authorization = format!("Bearer {}", client.register_install().await);
    let (socket, _) = send_handshake(client, AUTHORIZATION, &authorization)
        .await
        .unwrap();
    socket
}

/// Returns the next message other than a ping.
async fn receive_message(socket: &mut Socket) -> Message {
    loop {
        let message = timeout(WAIT_TIMEOUT, socket.next())
            .await
            .expect("no message arrived");
        let message = message.expect("the socket is closed").unwrap();
        if !message.is_ping() {
            return message;
        }
    }
}

async fn assert_announces_version(socket: &mut Socket, expected_version: i32) {
    let expected_text = format!(r#"{{"version":{expected_version}}}"#);
    assert_eq!(receive_message(socket).await, Message::text(expected_text));
}

#[tokio::test]
async fn publish_on_one_instance_reaches_clients_of_both() {
    let first = spawn_app_with_pack().await;
    let second = first.spawn_instance(&[]).await;
    let mut sockets = [open_socket(&first).await, open_socket(&second).await];

    first.publish_pack(&create_pack("Second")).await;

    for socket in &mut sockets {
        assert_announces_version(socket, 2).await;
    }
    second.assert_served_pack(2, "Second").await;
}

#[tokio::test]
async fn announces_each_restored_version_once() {
    let app = spawn_app_with_pack().await;
    let mut socket = open_socket(&app).await;

    for expected_version in [2, 3] {
        app.call_as_curator(|client| client.restore_version(1))
            .await
            .unwrap();

        assert_announces_version(&mut socket, expected_version).await;
    }
}

#[tokio::test]
async fn hiding_news_announces_no_version() {
    let (app, id) = spawn_app_with_news().await;
    let mut socket = open_socket(&app).await;

    set_item_hidden(&app, id, true).await;
    app.publish_pack(&create_pack("Third")).await;

    assert_announces_version(&mut socket, 3).await;
}

#[tokio::test]
async fn announces_version_published_while_listener_was_disconnected() {
    let app = spawn_app_with_pack().await;
    let mut socket = open_socket(&app).await;
    // This connection survives the outage, like that of an instance that reconnects first.
    let publisher = PgPoolOptions::new()
        .max_connections(1)
        .connect(app.database.url.as_str())
        .await
        .unwrap();
    app.database.set_connections_allowed(false).await;
    let close_other_connections = "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity
                                   WHERE datname = current_database() AND pid <> pg_backend_pid()";
    sqlx::query(close_other_connections)
        .execute(&publisher)
        .await
        .unwrap();

    publish_pack(&publisher, &create_pack("Second"))
        .await
        .unwrap();
    app.database.set_connections_allowed(true).await;

    assert_announces_version(&mut socket, 2).await;
}

#[tokio::test]
async fn accepts_token_as_subprotocol() {
    let app = TestApp::spawn().await;
    let protocols = format!("bearer, {}", app.register_install().await);

    let (_, response) = send_handshake(&app, SEC_WEBSOCKET_PROTOCOL, &protocols)
        .await
        .unwrap();

    assert_eq!(response.headers()[SEC_WEBSOCKET_PROTOCOL], "bearer");
}

#[tokio::test]
async fn rejects_invalid_subprotocol_token() {
    let app = TestApp::spawn().await;

    let result = send_handshake(&app, SEC_WEBSOCKET_PROTOCOL, "bearer, invalid").await;

    assert!(matches!(result, Err(Error::Http(response)) if response.status() == 401));
}

#[tokio::test]
async fn answers_client_ping() {
    let app = TestApp::spawn().await;
    let mut socket = open_socket(&app).await;

    socket.send(Message::Ping("payload".into())).await.unwrap();

    assert_eq!(
        receive_message(&mut socket).await,
        Message::Pong("payload".into())
    );
}

#[cfg(unix)]
#[tokio::test]
async fn sigterm_closes_open_socket() {
    let database = TestDatabase::create().await;
    let server = ServerProcess::spawn(&database, &[]).await;
    let mut socket = open_socket(&server).await;

    server.send_sigterm().await;

    let message = receive_message(&mut socket).await;
    assert!(matches!(message, Message::Close(Some(frame)) if frame.code == CloseCode::Restart));
}
