//! What every endpoint shares: the error shape, middleware, rate limits and the OpenAPI document.

mod client_address;
mod error;
mod middleware;
mod openapi;
mod rate_limit;
mod rejection;

pub use error::{ApiError, ErrorCode, ErrorResponse};
pub(crate) use middleware::{enforce_timeout, log_request};
pub use openapi::render_openapi;
pub use rate_limit::{RateLimitConfig, RateLimiters};
pub(crate) use rejection::{
    create_json_config, normalize_error_response, reject_unmatched_request,
};
