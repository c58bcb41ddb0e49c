use std::sync::Arc;
use std::time::Duration;

use anyhow::ensure;
use async_trait::async_trait;
use reqwest::header::{ETAG, HeaderName, IF_MODIFIED_SINCE, IF_NONE_MATCH, LAST_MODIFIED};
use reqwest::{Client, Response, StatusCode};

use super::{CacheValidators, Feed, FeedResponse, Feeds};

pub const MAX_FEED_BYTES: usize = 8 * 1024 * 1024;

const FETCH_TIMEOUT: Duration = Duration::from_secs(20);
const USER_AGENT: &str = concat!("Irongall/", env!("CARGO_PKG_VERSION"), " (feed reader)");

const PUBLICATIONS: [(&str, &str); 3] = [
    ("Literary Hub", "https://lithub.com/feed/"),
    (
        "The Paris Review",
        "https://www.theparisreview.org/blog/feed/",
    ),
    (
        "The Public Domain Review",
        "https://publicdomainreview.org/rss.xml",
    ),
];

pub struct HttpFeed {
    pub source: String,
    pub url: String,
    pub client: Client,
    /// The limit for the whole exchange, including the body.
    pub timeout: Duration,
}

/// Creates the live feeds of the three publications.
pub fn create_publication_feeds() -> anyhow::Result<Feeds> {
    let client = Client::builder()
        .user_agent(USER_AGENT)
        .https_only(true)
        .build()?;
    let feeds = PUBLICATIONS.map(|(source, url)| -> Arc<dyn Feed> {
        Arc::new(HttpFeed {
            source: source.to_owned(),
            url: url.to_owned(),
            client: client.clone(),
            timeout: FETCH_TIMEOUT,
        })
    });
    Ok(feeds.into())
}

#[async_trait]
impl Feed for HttpFeed {
    fn source(&self) -> &str {
        &self.source
    }

    async fn fetch_document(&self, validators: &CacheValidators) -> anyhow::Result<FeedResponse> {
        let mut request = self.client.get(&self.url).timeout(self.timeout);
        if let Some(etag) = &validators.etag {
            request = request.header(IF_NONE_MATCH, etag);
        }
        if let Some(last_modified) = &validators.last_modified {
            request = request.header(IF_MODIFIED_SINCE, last_modified);
        }

        let response = request.send().await?.error_for_status()?;
        if response.status() == StatusCode::NOT_MODIFIED {
            return Ok(FeedResponse::NotModified);
        }
        Ok(FeedResponse::Modified {
            validators: CacheValidators {
                etag: get_header(&response, ETAG),
                last_modified: get_header(&response, LAST_MODIFIED),
            },
            document: read_limited_body(response).await?,
        })
    }
}

fn get_header(response: &Response, name: HeaderName) -> Option<String> {
    Some(response.headers().get(name)?.to_str().ok()?.to_owned())
}

async fn read_limited_body(mut response: Response) -> anyhow::Result<Vec<u8>> {
    let mut body = Vec::new();
    while let Some(chunk) = response.chunk().await? {
        ensure!(
            body.len() + chunk.len() <= MAX_FEED_BYTES,
            "the response is larger than {MAX_FEED_BYTES} bytes"
        );
        body.extend_from_slice(&chunk);
    }
    Ok(body)
}
