use irongall_pack::{CuratedPack, NewsItem, PackVersion, PublishResponse};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool, PgTransaction};

use crate::news::list_visible_news;

/// The channel on which every new version is announced.
pub const PUBLISH_CHANNEL: &str = "content_pack_published";

/// Stores a validated `pack` as the next version, unless it equals the current one.
pub async fn publish_pack(pool: &PgPool, pack: &CuratedPack) -> sqlx::Result<PublishResponse> {
    let document =
        serde_json::to_string(pack).map_err(|error| sqlx::Error::Encode(error.into()))?;
    let mut transaction = begin_publish(pool).await?;
    let unchanged_version = sqlx::query_scalar!(
        "
        SELECT version FROM content_packs
        WHERE version = (SELECT max(version) FROM content_packs) AND document = $1
        ",
        document,
    )
    .fetch_optional(&mut *transaction)
    .await?;

    match unchanged_version {
        Some(version) => Ok(PublishResponse {
            version,
            created: false,
        }),
        None => commit_version(transaction, &document, None).await,
    }
}

/// Stores a copy of `version` as the next version. Returns `None` if `version` does not exist.
pub async fn restore_version(pool: &PgPool, version: i32) -> sqlx::Result<Option<PublishResponse>> {
    let document = sqlx::query_scalar!(
        "SELECT document FROM content_packs WHERE version = $1",
        version
    )
    .fetch_optional(pool)
    .await?;
    let Some(document) = document else {
        return Ok(None);
    };
    let transaction = begin_publish(pool).await?;
    commit_version(transaction, &document, Some(version))
        .await
        .map(Some)
}

/// The lock blocks other publishers but not readers, so versions commit in numerical order.
async fn begin_publish(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    let mut transaction = pool.begin().await?;
    sqlx::query!("LOCK TABLE content_packs IN EXCLUSIVE MODE")
        .execute(&mut *transaction)
        .await?;
    Ok(transaction)
}

async fn commit_version(
    mut transaction: PgTransaction<'_>,
    document: &str,
    restored_from: Option<i32>,
) -> sqlx::Result<PublishResponse> {
    let news = list_visible_news(&mut *transaction).await?;
    let version = sqlx::query_scalar!(
        "
        INSERT INTO content_packs (version, restored_from, document, news)
        SELECT coalesce(max(version), 0) + 1, $1, $2, $3 FROM content_packs
        RETURNING version
        ",
        restored_from,
        document,
        Json(news) as _,
    )
    .fetch_one(&mut *transaction)
    .await?;
    sqlx::query!("SELECT FROM pg_notify($1, '')", PUBLISH_CHANNEL)
        .execute(&mut *transaction)
        .await?;
    transaction.commit().await?;
    Ok(PublishResponse {
        version,
        created: true,
    })
}

pub async fn list_versions(pool: &PgPool) -> sqlx::Result<Vec<PackVersion>> {
    sqlx::query_as!(
        PackVersion,
        "SELECT version, published_at, restored_from FROM content_packs ORDER BY version DESC"
    )
    .fetch_all(pool)
    .await
}

pub async fn get_current_version(executor: impl PgExecutor<'_>) -> sqlx::Result<Option<i32>> {
    sqlx::query_scalar!("SELECT max(version) FROM content_packs")
        .fetch_one(executor)
        .await
}

/// Loads the current pack with its version and its news. Returns `None` before the first publish.
pub async fn load_current_pack(executor: impl PgExecutor<'_>) -> sqlx::Result<Option<CuratedPack>> {
    let row = sqlx::query!(
        r#"
        SELECT version, document, news AS "news: Json<Vec<NewsItem>>"
        FROM content_packs
        ORDER BY version DESC
        LIMIT 1
        "#
    )
    .fetch_optional(executor)
    .await?;
    let Some(row) = row else {
        return Ok(None);
    };

    let mut pack: CuratedPack =
        serde_json::from_str(&row.document).map_err(|error| sqlx::Error::Decode(error.into()))?;
    pack.content.version = row.version;
    pack.content.news = row.news.0;
    Ok(Some(pack))
}
