use chrono::{TimeDelta, Utc};
use futures_util::future::join_all;
use irongall_pack::NewsKeywords;
use sqlx::PgPool;
use tokio::task::spawn_blocking;

use super::feed_queries::{load_validators, record_failure, record_success, replace_sources};
use super::item_queries::{delete_items_before, delete_visible_item, upsert_item};
use super::keywords::matches_keywords;
use super::parser::{Article, parse_articles};
use super::{CacheValidators, Feed, FeedResponse, Feeds};
use crate::content::load_current_pack;

const NEWS_RETENTION: TimeDelta = TimeDelta::days(180);

/// Stores the articles of `feeds` that match the current pack's keywords.
///
/// A feed that fails keeps its stored items, and does not affect the other feeds.
pub async fn refresh_news(pool: PgPool, feeds: Feeds) -> anyhow::Result<()> {
    let Some(pack) = load_current_pack(&pool).await? else {
        tracing::info!("news is not read until a pack with its keywords is published");
        return Ok(());
    };
    let pack_version = pack.content.version;
    let sources: Vec<String> = feeds.iter().map(|feed| feed.source().to_owned()).collect();
    replace_sources(&pool, &sources).await?;

    let mut fetches = Vec::new();
    for feed in &feeds {
        let validators = load_validators(&pool, feed.source(), pack_version).await?;
        fetches.push(fetch_articles(feed.as_ref(), validators));
    }
    for (source, result) in sources.iter().zip(join_all(fetches).await) {
        match result {
            Ok((articles, validators)) => {
                save_articles(&pool, source, articles, &pack.news_keywords).await?;
                // Last, so that an interrupted run fetches the same document again.
                record_success(&pool, source, &validators, pack_version).await?;
            }
            Err(error) => {
                tracing::warn!(source, "cannot read feed: {error:#}");
                record_failure(&pool, source, &format!("{error:#}")).await?;
            }
        }
    }
    Ok(delete_items_before(&pool, Utc::now() - NEWS_RETENTION).await?)
}

/// Returns the articles, none if the feed is unchanged, and the validators for the next request.
async fn fetch_articles(
    feed: &dyn Feed,
    validators: CacheValidators,
) -> anyhow::Result<(Vec<Article>, CacheValidators)> {
    match feed.fetch_document(&validators).await? {
        FeedResponse::NotModified => Ok((Vec::new(), validators)),
        FeedResponse::Modified {
            document,
            validators,
        } => {
            let articles = spawn_blocking(move || parse_articles(&document)).await??;
            Ok((articles, validators))
        }
    }
}

async fn save_articles(
    pool: &PgPool,
    source: &str,
    articles: Vec<Article>,
    keywords: &NewsKeywords,
) -> sqlx::Result<()> {
    let now = Utc::now();
    for mut article in articles {
        // A date in the future would keep the article at the top of the list.
        article.published_at.take_if(|date| *date > now);
        let is_expired = article
            .published_at
            .is_some_and(|date| date < now - NEWS_RETENTION);

        if !is_expired && matches_keywords(keywords, &article.searchable_text) {
            upsert_item(pool, source, &article).await?;
        } else {
            delete_visible_item(pool, source, &article.url).await?;
        }
    }
    Ok(())
}
