use actix_multipart::form::bytes::Bytes;
use actix_multipart::form::{MultipartForm, MultipartFormConfig};
use actix_web::web::{self, Data, Json, Path};
use actix_web::{get, post};
use irongall_pack::{MAX_UPLOAD_BYTES, PackVersion, PublishResponse, parse_upload};
use sqlx::PgPool;
use utoipa::ToSchema;
use utoipa_actix_web::service_config::ServiceConfig;

use super::extractor::Curator;
use crate::content::{self, PackCache};
use crate::http::{ApiError, ErrorCode, ErrorResponse};

#[derive(MultipartForm, ToSchema)]
#[multipart(deny_unknown_fields, duplicate_field = "deny")]
struct PackUpload {
    /// The output of `irongall-pack build`, at most 16 MiB.
    #[schema(value_type = String, format = Binary)]
    pack: Bytes,
}

pub fn register_routes(config: &mut ServiceConfig) {
    let upload_config = MultipartFormConfig::default()
        .total_limit(MAX_UPLOAD_BYTES)
        .memory_limit(MAX_UPLOAD_BYTES);
    config
        .app_data(upload_config)
        .service(list_pack_versions)
        .service(publish_pack)
        .service(restore_pack_version);
}

/// Lists the published versions, newest first.
#[utoipa::path(
    security(("curator_token" = [])),
    responses((status = OK, description = "The versions. The first is current.", body = Vec<PackVersion>)),
)]
#[get("/curator/packs")]
async fn list_pack_versions(
    _curator: Curator,
    pool: Data<PgPool>,
) -> Result<Json<Vec<PackVersion>>, ApiError> {
    Ok(Json(content::list_versions(&pool).await?))
}

/// Validates a pack and publishes it as the next version.
///
/// Idempotent: a pack that equals the current version creates no new one.
#[utoipa::path(
    security(("curator_token" = [])),
    request_body(content = PackUpload, content_type = "multipart/form-data"),
    responses(
        (status = OK, description = "The pack is current.", body = PublishResponse),
        (status = UNPROCESSABLE_ENTITY, description = "`invalid_pack`. The message lists every problem.", body = ErrorResponse),
    ),
)]
#[post("/curator/packs")]
async fn publish_pack(
    _curator: Curator,
    pool: Data<PgPool>,
    cache: Data<PackCache>,
    upload: MultipartForm<PackUpload>,
) -> Result<Json<PublishResponse>, ApiError> {
    let json = upload.into_inner().pack.data;
    let pack = web::block(move || parse_upload(&json))
        .await
        .map_err(ApiError::from_unexpected)?
        .map_err(|error| ApiError::new(ErrorCode::InvalidPack, error.to_string()))?;
    let response = content::publish_pack(&pool, &pack).await?;
    cache.refresh_pack(&mut *pool.acquire().await?).await?;
    Ok(Json(response))
}

/// Publishes a copy of an earlier version as the next version.
#[utoipa::path(
    security(("curator_token" = [])),
    responses(
        (status = OK, description = "The copy is current.", body = PublishResponse),
        (status = NOT_FOUND, description = "The version does not exist.", body = ErrorResponse),
    ),
)]
#[post("/curator/packs/{version}/restore")]
async fn restore_pack_version(
    _curator: Curator,
    pool: Data<PgPool>,
    cache: Data<PackCache>,
    version: Path<i32>,
) -> Result<Json<PublishResponse>, ApiError> {
    let response = content::restore_version(&pool, *version)
        .await?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::NotFound,
                format!("version {version} does not exist"),
            )
        })?;
    cache.refresh_pack(&mut *pool.acquire().await?).await?;
    Ok(Json(response))
}
