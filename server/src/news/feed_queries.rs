use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::CacheValidators;

const MAX_ERROR_CHARACTERS: usize = 500;

pub struct FailingFeed {
    pub source: String,
    pub failing_since: DateTime<Utc>,
    pub last_error: String,
}

/// Makes `sources` the known feeds. The items of any other feed are deleted with it.
pub async fn replace_sources(pool: &PgPool, sources: &[String]) -> sqlx::Result<()> {
    sqlx::query!(
        "
        WITH removed AS (DELETE FROM news_feeds WHERE source <> ALL($1))
        INSERT INTO news_feeds (source) SELECT unnest($1) ON CONFLICT DO NOTHING
        ",
        sources,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Returns no validators after a publish, so that new keywords are applied to an unchanged feed.
pub async fn load_validators(
    pool: &PgPool,
    source: &str,
    pack_version: i32,
) -> sqlx::Result<CacheValidators> {
    let validators = sqlx::query_as!(
        CacheValidators,
        "SELECT etag, last_modified FROM news_feeds WHERE source = $1 AND pack_version = $2",
        source,
        pack_version,
    )
    .fetch_optional(pool)
    .await?;
    Ok(validators.unwrap_or_default())
}

pub async fn record_success(
    pool: &PgPool,
    source: &str,
    validators: &CacheValidators,
    pack_version: i32,
) -> sqlx::Result<()> {
    sqlx::query!(
        "
        UPDATE news_feeds
        SET (etag, last_modified, pack_version, failing_since, last_error) = ($2, $3, $4, NULL, NULL)
        WHERE source = $1
        ",
        source,
        validators.etag,
        validators.last_modified,
        pack_version,
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn record_failure(pool: &PgPool, source: &str, error: &str) -> sqlx::Result<()> {
    // A parser's error can quote the document, and PostgreSQL rejects text that contains NUL.
    let error: String = error
        .chars()
        .filter(|character| !character.is_control())
        .take(MAX_ERROR_CHARACTERS)
        .collect();
    sqlx::query!(
        "
        UPDATE news_feeds SET failing_since = coalesce(failing_since, now()), last_error = $2
        WHERE source = $1
        ",
        source,
        error,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Lists the feeds for which every fetch since `cutoff` has failed.
pub async fn list_feeds_failing_since(
    pool: &PgPool,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<FailingFeed>> {
    sqlx::query_as!(
        FailingFeed,
        r#"
        SELECT source, failing_since AS "failing_since!", last_error AS "last_error!"
        FROM news_feeds
        WHERE failing_since <= $1
        "#,
        cutoff,
    )
    .fetch_all(pool)
    .await
}
