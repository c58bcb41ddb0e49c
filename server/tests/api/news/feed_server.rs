use std::sync::Arc;
use std::time::Duration;

use chrono::{TimeDelta, Utc};
use irongall_server::news::{Feed, Feeds, HttpFeed, refresh_news};
use reqwest::Client;
use reqwest::header::HeaderMap;
use wiremock::matchers::path;
use wiremock::{Mock, MockServer, Request, ResponseTemplate};

use crate::support::{TestApp, WAIT_TIMEOUT};

/// A local HTTP server that stands in for the publications.
pub struct FeedServer {
    server: MockServer,
    pub fetch_timeout: Duration,
}

impl FeedServer {
    pub async fn start() -> Self {
        Self {
            // Not from wiremock's pool, where another test's late request could arrive.
            server: MockServer::builder().start().await,
            fetch_timeout: WAIT_TIMEOUT,
        }
    }

    /// Runs the feed job once, with one feed for each response: "Source 1", "Source 2" and so on.
    pub async fn run_refresh(
        &self,
        app: &TestApp,
        responses: impl IntoIterator<Item = ResponseTemplate>,
    ) {
        self.server.reset().await;
        let mut feeds = Feeds::new();
        for (number, response) in (1..).zip(responses) {
            Mock::given(path(format!("/{number}")))
                .respond_with(response)
                .mount(&self.server)
                .await;
            feeds.push(self.create_feed(number));
        }
        refresh_news(app.database.pool.clone(), feeds)
            .await
            .unwrap();
    }

    /// Lists the requests received since the last run began.
    pub async fn list_requests(&self) -> Vec<Request> {
        self.server.received_requests().await.unwrap()
    }

    /// Returns the headers of the first request of the last run.
    pub async fn get_request_headers(&self) -> HeaderMap {
        self.list_requests().await.remove(0).headers
    }

    pub fn create_feed(&self, number: usize) -> Arc<dyn Feed> {
        Arc::new(HttpFeed {
            source: format!("Source {number}"),
            url: format!("{}/{number}", self.server.uri()),
            client: Client::builder()
                .no_proxy()
                .tls_certs_only([])
                .build()
                .unwrap(),
            timeout: self.fetch_timeout,
        })
    }
}

/// Renders an RSS document. Each article is its headline, its link and its age in days.
pub fn render_feed(articles: &[(&str, &str, i64)]) -> String {
    let items = articles.iter().map(|(headline, link, age_in_days)| {
        let date = (Utc::now() - TimeDelta::days(*age_in_days)).to_rfc2822();
        format!(
            "<item><title>{headline}</title><link>{link}</link><pubDate>{date}</pubDate>\
             <description>Summary text</description></item>"
        )
    });
    format!(
        r#"<rss version="2.0"><channel>{}</channel></rss>"#,
        items.collect::<String>()
    )
}

pub fn build_feed_response(articles: &[(&str, &str, i64)]) -> ResponseTemplate {
    ResponseTemplate::new(200).set_body_string(render_feed(articles))
}

/// Builds a feed of one article, published yesterday, whose link is made from `headline`.
pub fn build_article_response(headline: &str) -> ResponseTemplate {
    build_feed_response(&[(headline, &format!("https://example.com/{headline}"), 1)])
}
