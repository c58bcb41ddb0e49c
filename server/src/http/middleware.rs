use std::time::{Duration, Instant};

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::middleware::Next;

use super::{ApiError, ErrorCode};

/// Logs one line for each request. It holds the route's pattern and no text from the client.
pub async fn log_request<Body: MessageBody>(
    request: ServiceRequest,
    next: Next<Body>,
) -> Result<ServiceResponse<Body>, Error> {
    let started_at = Instant::now();
    let method = request.method().clone();
    let route = request.match_pattern();

    let result = next.call(request).await;

    let status = match &result {
        Ok(response) => response.status(),
        Err(error) => error.as_response_error().status_code(),
    };
    tracing::info!(%method, route, status = status.as_u16(), elapsed = ?started_at.elapsed(), "request");
    result
}

/// Answers 408 when receiving the body and running the handler take longer than `timeout`.
pub async fn enforce_timeout<Body: MessageBody>(
    timeout: Duration,
    request: ServiceRequest,
    next: Next<Body>,
) -> Result<ServiceResponse<Body>, Error> {
    tokio::time::timeout(timeout, next.call(request))
        .await
        .map_err(|_| {
            let message = format!("the request did not complete within {timeout:?}");
            ApiError::new(ErrorCode::RequestTimeout, message)
        })?
}
