use chrono::{DateTime, Utc};

use super::feed_server::{FeedServer, build_article_response, build_feed_response};
use super::{list_headlines, list_news};
use crate::content::{create_pack, spawn_app_with_pack};
use crate::support::TestApp;

async fn publish_keyword(app: &TestApp, keyword: &str) {
    let mut pack = create_pack("First");
    pack.news_keywords.include = vec![keyword.to_owned()];
    app.publish_pack(&pack).await;
}

/// Returns the served headlines after one run over `feeds`, each given as its articles.
async fn collect_headlines(feeds: &[&[(&str, &str, i64)]]) -> Vec<String> {
    let app = spawn_app_with_pack().await;
    let responses = feeds.iter().map(|articles| build_feed_response(articles));
    FeedServer::start().await.run_refresh(&app, responses).await;
    list_headlines(&app).await
}

#[tokio::test]
async fn merges_feeds_newest_first() {
    let headlines = collect_headlines(&[
        &[
            ("Oldest", "https://example.com/a", 3),
            ("Newest", "https://example.com/b", 1),
        ],
        &[("Middle", "https://example.org/c", 2)],
    ]);

    assert_eq!(headlines.await, ["Newest", "Middle", "Oldest"]);
}

#[tokio::test]
async fn serves_latest_fifty_items() {
    let links: Vec<_> = (0..51)
        .map(|index| format!("https://example.com/{index}"))
        .collect();
    let articles: Vec<_> = (1..)
        .zip(&links)
        .map(|(age_in_days, link)| (link.as_str(), link.as_str(), age_in_days))
        .collect();

    assert_eq!(collect_headlines(&[&articles]).await, links[..50]);
}

#[tokio::test]
async fn keeps_http_and_https_links_only() {
    let headlines = collect_headlines(&[&[
        ("Secure", "https://example.com/a", 1),
        ("Plain", "http://example.com/b", 2),
        ("Script", "javascript:void(0)", 3),
    ]]);

    assert_eq!(headlines.await, ["Secure", "Plain"]);
}

#[tokio::test]
async fn removes_duplicate_with_equivalent_link() {
    let headlines = collect_headlines(&[
        &[("Original", "https://example.com/a", 1)],
        &[("Reprint", "http://www.example.com/a/?utm_source=rss", 1)],
    ]);

    assert_eq!(headlines.await, ["Original"]);
}

#[tokio::test]
async fn removes_duplicate_with_same_headline_on_same_day() {
    let headlines = collect_headlines(&[
        &[("Essay", "https://example.com/a", 1)],
        &[("ESSAY", "https://example.org/b", 1)],
    ]);

    assert_eq!(headlines.await, ["Essay"]);
}

#[tokio::test]
async fn keeps_each_issue_of_a_weekly_column() {
    let headlines = collect_headlines(&[&[
        ("Column", "https://example.com/a", 1),
        ("Column", "https://example.com/b", 8),
    ]]);

    assert_eq!(headlines.await, ["Column", "Column"]);
}

#[tokio::test]
async fn corrected_headline_replaces_stored_one() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);

    for headline in ["Mispelt", "Misspelt"] {
        feeds
            .run_refresh(
                &app,
                [build_feed_response(&[(
                    headline,
                    "https://example.com/a",
                    1,
                )])],
            )
            .await;
    }

    assert_eq!(list_headlines(&app).await, ["Misspelt"]);
}

#[tokio::test]
async fn applies_keywords_of_current_pack() {
    let (app, feeds) = (TestApp::spawn().await, FeedServer::start().await);

    for (keyword, expected_headline) in [("ghost", "Ghosts"), ("garden", "Gardens")] {
        publish_keyword(&app, keyword).await;
        feeds
            .run_refresh(&app, ["Ghosts", "Gardens"].map(build_article_response))
            .await;

        assert_eq!(list_headlines(&app).await, [expected_headline]);
    }
}

#[tokio::test]
async fn stores_no_article_text() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);

    feeds
        .run_refresh(&app, [build_article_response("Essay")])
        .await;

    let row: String = sqlx::query_scalar("SELECT news_items::text FROM news_items")
        .fetch_one(&app.database.pool)
        .await
        .unwrap();
    assert!(row.contains("Essay") && !row.contains("Summary"), "{row}");
}

#[tokio::test]
async fn future_date_is_replaced_by_time_of_fetch() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);

    feeds
        .run_refresh(
            &app,
            [build_feed_response(&[(
                "Future",
                "https://example.com/a",
                -30,
            )])],
        )
        .await;

    let published_at = list_news(&app).await[0]["publishedAt"].clone();
    assert!(serde_json::from_value::<DateTime<Utc>>(published_at).unwrap() <= Utc::now());
}

#[tokio::test]
async fn deletes_items_older_than_180_days() {
    let (app, feeds) = (spawn_app_with_pack().await, FeedServer::start().await);
    feeds
        .run_refresh(&app, [build_article_response("Old")])
        .await;
    let backdate_items = "UPDATE news_items SET published_at = now() - interval '181 days'";
    app.database.execute_sql(backdate_items).await;

    feeds
        .run_refresh(&app, [build_article_response("New")])
        .await;

    assert_eq!(list_headlines(&app).await, ["New"]);
}
