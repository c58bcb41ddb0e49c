use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use actix_web_httpauth::extractors::bearer::BearerAuth;
use uuid::Uuid;

use super::TokenSigner;
use crate::http::{ApiError, ErrorCode, RateLimiters};

/// The caller of a request that has a validly signed install token and is within its rate limit.
///
/// Extraction makes no query. A query that finds no row for `id` reports [`UnknownInstall`].
#[derive(Debug, Clone, Copy)]
pub struct Install {
    pub id: Uuid,
}

impl Install {
    /// Authenticates `request` by `token`, wherever in the request the token was sent.
    pub fn from_token(request: &HttpRequest, token: &str) -> Result<Self, ApiError> {
        let id = get_app_data::<TokenSigner>(request)
            .verify_token(token)
            .map_err(|_| ApiError::new(ErrorCode::Unauthorized, "the install token is invalid"))?;
        get_app_data::<RateLimiters>(request).check_install_request(id)?;
        Ok(Self { id })
    }
}

impl FromRequest for Install {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        ready(
            match BearerAuth::from_request(request, payload).into_inner() {
                Ok(bearer) => Self::from_token(request, bearer.token()),
                Err(_) => Err(ApiError::new(
                    ErrorCode::Unauthorized,
                    "the Authorization header has no bearer token",
                )),
            },
        )
    }
}

/// A validly signed token names an install that is not in the database, as after a restore from an
/// older backup. The 401 makes the app register again and resubmit its proof of purchase.
pub struct UnknownInstall;

impl From<UnknownInstall> for ApiError {
    fn from(_: UnknownInstall) -> Self {
        Self::new(ErrorCode::Unauthorized, "the install is not registered")
    }
}

fn get_app_data<T: 'static>(request: &HttpRequest) -> &T {
    request
        .app_data::<Data<T>>()
        .expect("start_server registers the application data")
}
