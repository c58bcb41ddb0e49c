use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, put};
use irongall_pack::CuratorNewsItem;
use sqlx::PgPool;
use utoipa_actix_web::service_config::ServiceConfig;

use super::extractor::Curator;
use crate::content::{PackCache, notify_pack_change};
use crate::http::{ApiError, ErrorCode, ErrorResponse};
use crate::news;

pub fn register_routes(config: &mut ServiceConfig) {
    config
        .service(list_news_items)
        .service(hide_news_item)
        .service(unhide_news_item);
}

/// Lists every stored news item, hidden or not, newest first.
#[utoipa::path(
    security(("curator_token" = [])),
    responses((status = OK, description = "The items.", body = Vec<CuratorNewsItem>)),
)]
#[get("/curator/news")]
async fn list_news_items(
    _curator: Curator,
    pool: Data<PgPool>,
) -> Result<Json<Vec<CuratorNewsItem>>, ApiError> {
    Ok(Json(news::list_all_news(&pool).await?))
}

/// Removes an item from `/daily` and from the pack's `news`. The pack's version stays the same.
#[utoipa::path(
    security(("curator_token" = [])),
    responses(
        (status = NO_CONTENT, description = "The item is hidden."),
        (status = NOT_FOUND, description = "The item does not exist.", body = ErrorResponse),
    ),
)]
#[put("/curator/news/{id}/hidden")]
async fn hide_news_item(
    _curator: Curator,
    pool: Data<PgPool>,
    cache: Data<PackCache>,
    id: Path<i64>,
) -> Result<HttpResponse, ApiError> {
    update_hidden_flag(&pool, &cache, *id, true).await
}

/// Makes a hidden item visible again.
#[utoipa::path(
    security(("curator_token" = [])),
    responses(
        (status = NO_CONTENT, description = "The item is visible."),
        (status = NOT_FOUND, description = "The item does not exist.", body = ErrorResponse),
    ),
)]
#[delete("/curator/news/{id}/hidden")]
async fn unhide_news_item(
    _curator: Curator,
    pool: Data<PgPool>,
    cache: Data<PackCache>,
    id: Path<i64>,
) -> Result<HttpResponse, ApiError> {
    update_hidden_flag(&pool, &cache, *id, false).await
}

async fn update_hidden_flag(
    pool: &PgPool,
    cache: &PackCache,
    id: i64,
    hidden: bool,
) -> Result<HttpResponse, ApiError> {
    if !news::set_item_hidden(pool, id, hidden).await? {
        return Err(ApiError::new(
            ErrorCode::NotFound,
            format!("news item {id} does not exist"),
        ));
    }
    notify_pack_change(pool).await?;
    cache.refresh_pack(&mut *pool.acquire().await?).await?;
    Ok(HttpResponse::NoContent().finish())
}
