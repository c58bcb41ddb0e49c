//! Gives requests that are rejected before any handler runs the same JSON error as all others.

use actix_web::body::{BoxBody, MessageBody};
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::error::JsonPayloadError;
use actix_web::http::StatusCode;
use actix_web::middleware::Next;
use actix_web::web::JsonConfig;
use actix_web::{Error, HttpRequest, HttpResponse};

use super::{ApiError, ErrorCode};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

pub fn create_json_config() -> JsonConfig {
    JsonConfig::default()
        .limit(MAX_JSON_BODY_BYTES)
        .error_handler(|error, _| match error {
            // Serde's own message quotes the offending value, which may be the passage.
            JsonPayloadError::Deserialize(error) => {
                let problem = if error.is_data() {
                    "has a missing or invalid field"
                } else {
                    "is not valid JSON"
                };
                let (line, column) = (error.line(), error.column());
                let message = format!("request body {problem} at line {line}, column {column}");
                ApiError::new(ErrorCode::InvalidRequest, message).into()
            }
            other => other.into(),
        })
}

/// The default service: 405 for a known path, 404 for any other.
pub async fn reject_unmatched_request(request: HttpRequest) -> Result<HttpResponse, ApiError> {
    Err(if request.resource_map().has_resource(request.path()) {
        ApiError::new(
            ErrorCode::MethodNotAllowed,
            "the endpoint does not support this method",
        )
    } else {
        ApiError::new(ErrorCode::NotFound, "no endpoint has this path")
    })
}

/// Replaces the plain-text body of an error raised by Actix or an extractor, keeping other headers.
pub async fn normalize_error_response(
    request: ServiceRequest,
    next: Next<impl MessageBody + 'static>,
) -> Result<ServiceResponse<BoxBody>, Error> {
    let response = next.call(request).await?;
    let error = response.response().error();
    let Some(error) = error.filter(|error| error.as_error::<ApiError>().is_none()) else {
        return Ok(response.map_into_boxed_body());
    };

    let mut normalized = HttpResponse::from_error(convert_error(response.status(), error));
    for (name, value) in response.headers() {
        if !normalized.headers().contains_key(name) {
            normalized.headers_mut().insert(name.clone(), value.clone());
        }
    }
    Ok(response.into_response(normalized))
}

fn convert_error(status: StatusCode, error: &Error) -> ApiError {
    let code = match status {
        StatusCode::UNAUTHORIZED => ErrorCode::Unauthorized,
        StatusCode::NOT_FOUND => ErrorCode::NotFound,
        StatusCode::PAYLOAD_TOO_LARGE => ErrorCode::PayloadTooLarge,
        _ if status.is_client_error() => ErrorCode::InvalidRequest,
        _ => return ApiError::from_unexpected(error),
    };
    ApiError::new(code, error.to_string())
}
