use chrono::{DateTime, Utc};
use irongall_pack::{CuratorNewsItem, NewsItem};
use sqlx::{PgExecutor, PgPool};

use super::parser::Article;

const MAX_VISIBLE_ITEM_COUNT: i64 = 50;

/// Lists the items that readers see, newest first.
pub async fn list_visible_news(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<NewsItem>> {
    sqlx::query_as!(
        NewsItem,
        r#"
        SELECT id::text AS "id!", source, headline, url, published_at
        FROM news_items
        WHERE NOT hidden
        ORDER BY published_at DESC, id DESC
        LIMIT $1
        "#,
        MAX_VISIBLE_ITEM_COUNT,
    )
    .fetch_all(executor)
    .await
}

pub async fn list_all_news(pool: &PgPool) -> sqlx::Result<Vec<CuratorNewsItem>> {
    sqlx::query!(
        "
        SELECT id, source, headline, url, published_at, hidden
        FROM news_items
        ORDER BY published_at DESC, id DESC
        "
    )
    .map(|row| CuratorNewsItem {
        item: NewsItem {
            id: row.id.to_string(),
            source: row.source,
            headline: row.headline,
            url: row.url,
            published_at: row.published_at,
        },
        hidden: row.hidden,
    })
    .fetch_all(pool)
    .await
}

/// Returns whether an item has this `id`.
pub async fn set_item_hidden(pool: &PgPool, id: i64, hidden: bool) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "UPDATE news_items SET hidden = $2 WHERE id = $1",
        id,
        hidden
    )
    .execute(pool)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Stores `article`, dated now if it has no date, unless it duplicates a stored item.
///
/// A duplicate has the same link, or the same headline within a day. The feed that supplied an
/// item can correct its headline and date.
pub async fn upsert_item(pool: &PgPool, source: &str, article: &Article) -> sqlx::Result<()> {
    sqlx::query!(
        "
        INSERT INTO news_items (source, headline, url, published_at)
        SELECT $1, $2, $3, coalesce($4, now())
        WHERE NOT EXISTS (
            SELECT FROM news_items
            WHERE lower(headline) = lower($2)
                AND url <> $3
                AND published_at > coalesce($4, now()) - interval '1 day'
                AND published_at < coalesce($4, now()) + interval '1 day'
        )
        ON CONFLICT (url_key) DO UPDATE
        SET headline = $2, published_at = coalesce($4, news_items.published_at)
        WHERE news_items.source = $1
        ",
        source,
        article.headline,
        article.url,
        article.published_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// A hidden item is kept, so that it is still hidden if the keywords admit it again.
pub async fn delete_visible_item(pool: &PgPool, source: &str, url: &str) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM news_items WHERE source = $1 AND url = $2 AND NOT hidden",
        source,
        url
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_items_before(pool: &PgPool, cutoff: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM news_items WHERE published_at < $1", cutoff)
        .execute(pool)
        .await?;
    Ok(())
}
