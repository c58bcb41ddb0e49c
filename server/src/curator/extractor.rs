use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::web::Data;
use actix_web::{FromRequest, HttpRequest};
use actix_web_httpauth::extractors::bearer::BearerAuth;
use secrecy::{ExposeSecret, SecretString};
use subtle::ConstantTimeEq;

use crate::http::{ApiError, ErrorCode};

/// The value of `CURATOR_TOKEN`.
pub struct CuratorToken(pub SecretString);

impl CuratorToken {
    fn matches_token(&self, token: &str) -> bool {
        self.0
            .expose_secret()
            .as_bytes()
            .ct_eq(token.as_bytes())
            .into()
    }
}

/// The caller of a request whose bearer token is the curator's.
pub struct Curator;

impl FromRequest for Curator {
    type Error = ApiError;
    type Future = Ready<Result<Self, ApiError>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let bearer = BearerAuth::from_request(request, payload).into_inner();
        ready(match (request.app_data::<Data<CuratorToken>>(), bearer) {
            (Some(curator_token), Ok(bearer)) if curator_token.matches_token(bearer.token()) => {
                Ok(Self)
            }
            _ => Err(ApiError::new(
                ErrorCode::Unauthorized,
                "the bearer token is not the server's CURATOR_TOKEN",
            )),
        })
    }
}
