//! The WebSocket that announces new versions. It is the only use of `actix-web-actors`, which is
//! deprecated upstream.

use std::time::Duration;

use actix::{Actor, ActorContext, AsyncContext, StreamHandler};
use actix_web::http::header::SEC_WEBSOCKET_PROTOCOL;
use actix_web::web::{Data, Payload};
use actix_web::{FromRequest, HttpRequest, HttpResponse, get};
use actix_web_actors::ws::{
    CloseCode, Message, ProtocolError, WebsocketContext, WsResponseBuilder,
};
use futures_util::StreamExt;
use serde_json::json;
use tokio::sync::watch;
use tokio_stream::wrappers::WatchStream;

use super::PackCache;
use crate::http::ErrorResponse;
use crate::installs::Install;

const BEARER_PROTOCOL: &str = "bearer";

/// A client that has not answered one ping by the time of the next is disconnected.
const PING_INTERVAL: Duration = Duration::from_secs(30);

/// Clients send only control frames.
const MAX_FRAME_BYTES: usize = 1024;

/// Opens a WebSocket that receives the text message `{"version": N}` when a pack is published.
///
/// A client that cannot set headers offers the subprotocols `bearer` and its install token.
#[utoipa::path(
    security(("install_token" = [])),
    responses(
        (status = SWITCHING_PROTOCOLS, description = "The WebSocket is open."),
        (status = BAD_REQUEST, description = "The request is not a WebSocket handshake.", body = ErrorResponse),
    ),
)]
#[get("/content/updates")]
pub async fn subscribe_to_updates(
    request: HttpRequest,
    payload: Payload,
    cache: Data<PackCache>,
) -> actix_web::Result<HttpResponse> {
    match get_subprotocol_token(&request) {
        Some(token) => Install::from_token(&request, token)?,
        None => Install::extract(&request).await?,
    };
    let socket = UpdateSocket {
        version_receiver: cache.subscribe_to_versions(),
        is_awaiting_pong: false,
    };
    WsResponseBuilder::new(socket, &request, payload)
        .protocols(&[BEARER_PROTOCOL])
        .frame_size(MAX_FRAME_BYTES)
        .start()
}

fn get_subprotocol_token(request: &HttpRequest) -> Option<&str> {
    let protocols = request.headers().get(SEC_WEBSOCKET_PROTOCOL)?;
    let (protocol, token) = protocols.to_str().ok()?.split_once(',')?;
    (protocol.trim() == BEARER_PROTOCOL).then_some(token.trim())
}

struct UpdateSocket {
    version_receiver: watch::Receiver<i32>,
    is_awaiting_pong: bool,
}

impl Actor for UpdateSocket {
    type Context = WebsocketContext<Self>;

    fn started(&mut self, context: &mut Self::Context) {
        let versions = WatchStream::from_changes(self.version_receiver.clone());
        context.add_stream(versions.take_until(wait_for_sigterm()));

        context.run_interval(PING_INTERVAL, |socket, context| {
            if socket.is_awaiting_pong {
                return close_socket(context, CloseCode::Away);
            }
            socket.is_awaiting_pong = true;
            context.ping(b"");
        });
    }
}

impl StreamHandler<i32> for UpdateSocket {
    fn handle(&mut self, version: i32, context: &mut Self::Context) {
        context.text(json!({ "version": version }).to_string());
    }

    fn finished(&mut self, context: &mut Self::Context) {
        close_socket(context, CloseCode::Restart);
    }
}

impl StreamHandler<Result<Message, ProtocolError>> for UpdateSocket {
    fn handle(&mut self, message: Result<Message, ProtocolError>, context: &mut Self::Context) {
        match message {
            Ok(Message::Ping(payload)) => context.pong(&payload),
            Ok(Message::Pong(_)) => self.is_awaiting_pong = false,
            Ok(Message::Close(_)) => close_socket(context, CloseCode::Normal),
            Ok(_) => {}
            Err(_) => close_socket(context, CloseCode::Protocol),
        }
    }
}

fn close_socket(context: &mut WebsocketContext<UpdateSocket>, code: CloseCode) {
    context.close(Some(code.into()));
    context.stop();
}

/// SIGTERM starts a graceful shutdown, which an open socket would delay until its timeout.
async fn wait_for_sigterm() {
    #[cfg(unix)]
    if let Ok(mut signal) =
        tokio::signal::unix::signal(tokio::signal::unix::SignalKind::terminate())
    {
        signal.recv().await;
        return;
    }
    std::future::pending().await
}
