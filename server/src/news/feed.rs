use std::sync::Arc;

use async_trait::async_trait;

/// The values of a response's `ETag` and `Last-Modified` headers.
#[derive(Default)]
pub struct CacheValidators {
    pub etag: Option<String>,
    pub last_modified: Option<String>,
}

pub enum FeedResponse {
    NotModified,
    /// `document` is RSS, Atom or JSON Feed.
    Modified {
        document: Vec<u8>,
        validators: CacheValidators,
    },
}

/// One publication's feed.
#[async_trait]
pub trait Feed: Send + Sync {
    /// The publication's name as readers see it. It also identifies the feed in the database.
    fn source(&self) -> &str;

    /// Fetches the feed's document, unless it is the one that `validators` came with.
    async fn fetch_document(&self, validators: &CacheValidators) -> anyhow::Result<FeedResponse>;
}

pub type Feeds = Vec<Arc<dyn Feed>>;
