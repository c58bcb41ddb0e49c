use actix_web::http::header::{AcceptEncoding, ContentEncoding, ContentType, Encoding};
use actix_web::web::{Data, Query};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, get};
use irongall_pack::{ContentPack, Tier};
use serde::Deserialize;
use sqlx::PgPool;
use utoipa::IntoParams;
use utoipa_actix_web::service_config::ServiceConfig;

use super::PackCache;
use super::daily::get_daily_items;
use super::prepared_pack::EncodedBody;
use super::updates::subscribe_to_updates;
use crate::entitlements::get_tier;
use crate::http::{ApiError, ErrorCode, ErrorResponse};
use crate::installs::Install;

#[derive(Deserialize, IntoParams)]
struct PackQuery {
    /// The version of the caller's cached pack.
    since: Option<i32>,
    /// The tier of the caller's cached pack. Defaults to `free`.
    tier: Option<Tier>,
}

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(get_content_pack)
        .service(subscribe_to_updates)
        .service(get_daily_items);
}

/// Returns the current pack for the install's tier.
#[utoipa::path(
    security(("install_token" = [])),
    params(PackQuery),
    responses(
        (status = OK, description = "The pack. On the free tier, premium items lack their locked fields.", body = ContentPack),
        (status = NOT_MODIFIED, description = "Both the cached version and the cached tier are current."),
        (status = NOT_FOUND, description = "No pack has been published.", body = ErrorResponse),
    ),
)]
#[get("/content/pack")]
async fn get_content_pack(
    install: Install,
    request: HttpRequest,
    pool: Data<PgPool>,
    cache: Data<PackCache>,
    query: Query<PackQuery>,
) -> Result<HttpResponse, ApiError> {
    let tier = get_tier(&pool, install.id).await?;
    let mut pack = cache.get_pack().await;
    // A caller that is ahead of this instance must not be sent an older pack.
    if query.since > pack.as_ref().map(|pack| pack.revision.version) {
        cache.refresh_pack(&mut *pool.acquire().await?).await?;
        pack = cache.get_pack().await;
    }
    let pack = pack
        .ok_or_else(|| ApiError::new(ErrorCode::NotFound, "no content pack has been published"))?;

    if query.since == Some(pack.revision.version) && query.tier.unwrap_or_default() == tier {
        return Ok(HttpResponse::NotModified().finish());
    }
    Ok(build_pack_response(&request, pack.get_body(tier)))
}

fn build_pack_response(request: &HttpRequest, body: &EncodedBody) -> HttpResponse {
    let mut response = HttpResponse::Ok();
    response.insert_header(ContentType::json());

    let supported_encodings = [Encoding::gzip(), Encoding::identity()];
    let encoding = request
        .get_header::<AcceptEncoding>()
        .and_then(|accepted| accepted.negotiate(supported_encodings.iter()));
    if encoding == Some(Encoding::gzip()) {
        response
            .insert_header(ContentEncoding::Gzip)
            .body(body.gzip.clone())
    } else {
        response.body(body.json.clone())
    }
}
