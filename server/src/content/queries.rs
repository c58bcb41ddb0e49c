use irongall_pack::{CuratedPack, NewsItem, PackVersion, PublishResponse};
use sqlx::types::Json;
use sqlx::{PgExecutor, PgPool, PgTransaction};

use crate::news::list_visible_news;

/// The channel on which a change to the current pack is announced.
pub const PACK_CHANGE_CHANNEL: &str = "content_pack_changed";

/// What determines the served pack: hiding a news item changes `news` without a new `version`.
#[derive(PartialEq)]
pub struct PackRevision {
    pub version: i32,
    pub news: Vec<NewsItem>,
}

/// Stores a validated `pack` as the next version, unless it equals the current one.
pub async fn publish_pack(pool: &PgPool, pack: &CuratedPack) -> sqlx::Result<PublishResponse> {
    let document =
        serde_json::to_string(pack).map_err(|error| sqlx::Error::Encode(error.into()))?;
    let mut transaction = begin_publish(pool).await?;
    let unchanged_version = sqlx::query_scalar!(
        r#"SELECT version AS "version!" FROM current_pack WHERE document = $1"#,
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
    notify_pack_change(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(PublishResponse {
        version,
        created: true,
    })
}

/// Makes every instance compare its cached pack with the database's.
pub async fn notify_pack_change(executor: impl PgExecutor<'_>) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM pg_notify($1, '')", PACK_CHANGE_CHANNEL)
        .execute(executor)
        .await?;
    Ok(())
}

pub async fn list_versions(pool: &PgPool) -> sqlx::Result<Vec<PackVersion>> {
    sqlx::query_as!(
        PackVersion,
        "SELECT version, published_at, restored_from FROM content_packs ORDER BY version DESC"
    )
    .fetch_all(pool)
    .await
}

pub async fn load_current_revision(
    executor: impl PgExecutor<'_>,
) -> sqlx::Result<Option<PackRevision>> {
    sqlx::query!(
        r#"SELECT version AS "version!", news AS "news!: Json<Vec<NewsItem>>" FROM current_pack"#
    )
    .map(|row| PackRevision {
        version: row.version,
        news: row.news.0,
    })
    .fetch_optional(executor)
    .await
}

/// Loads the current pack with its version and its news. Returns `None` before the first publish.
pub async fn load_current_pack(executor: impl PgExecutor<'_>) -> sqlx::Result<Option<CuratedPack>> {
    let row = sqlx::query!(
        r#"
        SELECT version AS "version!", document AS "document!", news AS "news!: Json<Vec<NewsItem>>"
        FROM current_pack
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
