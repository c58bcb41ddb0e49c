use std::sync::Arc;

use async_trait::async_trait;
use chrono::{TimeDelta, Utc};
use irongall_server::news::{CacheValidators, Feed, FeedResponse, Feeds};

/// An RSS feed that needs no network. Each article is its age in hours and its headline.
struct SampleFeed {
    source: &'static str,
    articles: &'static [(i64, &'static str)],
}

const SAMPLE_FEEDS: [SampleFeed; 3] = [
    SampleFeed {
        source: "Sample Daily",
        articles: &[
            (2, "What the Gothic novel owes to bad weather"),
            (27, "Ten ghost stories that never show the ghost"),
            (
                98,
                "The unreliable narrator, and how soon to let the reader know",
            ),
        ],
    },
    SampleFeed {
        source: "Sample Review",
        articles: &[
            (9, "Railway timetables in Dracula"),
            (
                53,
                "On translating a folk tale that its tellers would not finish after dark, and on what the footnotes leave out",
            ),
            (170, "Suspense at the length of a sentence"),
        ],
    },
    SampleFeed {
        source: "Sample Archive",
        articles: &[
            (75, "Sea monsters in the margins of early maps"),
            (340, "A lighthouse logbook, annotated"),
        ],
    },
];

pub fn create_sample_feeds() -> Feeds {
    SAMPLE_FEEDS
        .map(|feed| -> Arc<dyn Feed> { Arc::new(feed) })
        .into()
}

#[async_trait]
impl Feed for SampleFeed {
    fn source(&self) -> &str {
        self.source
    }

    async fn fetch_document(&self, _: &CacheValidators) -> anyhow::Result<FeedResponse> {
        let items: String = self.articles.iter().map(render_item).collect();
        Ok(FeedResponse::Modified {
            document: format!(r#"<rss version="2.0"><channel>{items}</channel></rss>"#).into(),
            validators: CacheValidators::default(),
        })
    }
}

fn render_item(&(age_in_hours, headline): &(i64, &str)) -> String {
    let date = (Utc::now() - TimeDelta::hours(age_in_hours)).to_rfc2822();
    format!(
        "<item><title>Sample: {headline}</title><pubDate>{date}</pubDate>\
         <link>https://example.com/?sample={age_in_hours}</link></item>"
    )
}
