//! Literary news from the publications' feeds. Only headline, source, date and URL are stored.

mod feed;
mod feed_queries;
mod http_feed;
mod item_queries;
mod keywords;
mod parser;
mod refresh;

pub use feed::{CacheValidators, Feed, FeedResponse, Feeds};
pub(crate) use feed_queries::{FailingFeed, list_feeds_failing_since};
pub use http_feed::{HttpFeed, MAX_FEED_BYTES, create_publication_feeds};
pub(crate) use item_queries::{list_all_news, list_visible_news, set_item_hidden};
pub use refresh::refresh_news;

use crate::jobs::JobRunner;

const REFRESH_JOB_NAME: &str = "refresh_news";

/// Reads `feeds` at once, and then every half hour.
pub(crate) async fn schedule_jobs(job_runner: &JobRunner, feeds: Feeds) -> anyhow::Result<()> {
    let task = move |pool| refresh_news(pool, feeds.clone());
    job_runner.spawn_job(REFRESH_JOB_NAME, &task);
    job_runner
        .schedule_job(REFRESH_JOB_NAME, "0 7,37 * * * *", task)
        .await
}
