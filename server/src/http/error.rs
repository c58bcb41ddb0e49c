use std::time::Duration;

use actix_web::http::{StatusCode, header};
use actix_web::{HttpResponse, ResponseError};
use serde::Serialize;
use utoipa::ToSchema;

use crate::database::is_outage;

/// Identifies a failure. The app chooses its own wording from it.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    TokenMismatch,
    Unauthorized,
    Forbidden,
    NotFound,
    MethodNotAllowed,
    RequestTimeout,
    PayloadTooLarge,
    PassageTooShort,
    PassageTooLong,
    NotEnglish,
    NotProse,
    InvalidPurchase,
    InvalidPack,
    QuotaExceeded,
    RateLimited,
    InternalError,
    StoreUnavailable,
    ServiceUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        match code {
            ErrorCode::InvalidRequest | ErrorCode::TokenMismatch => Self::BAD_REQUEST,
            ErrorCode::Unauthorized => Self::UNAUTHORIZED,
            ErrorCode::Forbidden => Self::FORBIDDEN,
            ErrorCode::NotFound => Self::NOT_FOUND,
            ErrorCode::MethodNotAllowed => Self::METHOD_NOT_ALLOWED,
            ErrorCode::RequestTimeout => Self::REQUEST_TIMEOUT,
            ErrorCode::PayloadTooLarge => Self::PAYLOAD_TOO_LARGE,
            ErrorCode::PassageTooShort
            | ErrorCode::PassageTooLong
            | ErrorCode::NotEnglish
            | ErrorCode::NotProse
            | ErrorCode::InvalidPurchase
            | ErrorCode::InvalidPack => Self::UNPROCESSABLE_ENTITY,
            ErrorCode::QuotaExceeded | ErrorCode::RateLimited => Self::TOO_MANY_REQUESTS,
            ErrorCode::InternalError => Self::INTERNAL_SERVER_ERROR,
            ErrorCode::StoreUnavailable | ErrorCode::ServiceUnavailable => {
                Self::SERVICE_UNAVAILABLE
            }
        }
    }
}

/// The body of every error response.
#[derive(Serialize, ToSchema)]
pub struct ErrorResponse {
    pub code: ErrorCode,
    /// A description for developers.
    pub message: String,
}

/// The error type of every handler and extractor.
#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    code: ErrorCode,
    message: String,
    retry_after: Option<Duration>,
}

impl ApiError {
    /// `message` is sent to the client and must not contain any part of a passage.
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            retry_after: None,
        }
    }

    /// Logs `cause` and hides it from the client.
    pub fn from_unexpected(cause: impl std::fmt::Display) -> Self {
        tracing::error!("unexpected error: {cause:#}");
        Self::new(ErrorCode::InternalError, "internal server error")
    }

    pub fn with_retry_after(self, delay: Duration) -> Self {
        Self {
            retry_after: Some(delay),
            ..self
        }
    }
}

impl From<sqlx::Error> for ApiError {
    fn from(error: sqlx::Error) -> Self {
        if !is_outage(&error) {
            return Self::from_unexpected(error);
        }
        tracing::warn!("database unavailable: {error}");
        Self::new(ErrorCode::ServiceUnavailable, "the database is unavailable")
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.into()
    }

    fn error_response(&self) -> HttpResponse {
        let mut response = HttpResponse::build(self.status_code());
        if self.code == ErrorCode::Unauthorized {
            response.insert_header((header::WWW_AUTHENTICATE, "Bearer"));
        }
        if let Some(delay) = self.retry_after {
            response.insert_header((header::RETRY_AFTER, delay.as_secs() + 1));
        }
        response.json(ErrorResponse {
            code: self.code,
            message: self.message.clone(),
        })
    }
}
