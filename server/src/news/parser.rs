use std::sync::LazyLock;

use anyhow::Context;
use chrono::{DateTime, Utc};
use feed_rs::model::{Entry, Link};
use regex_lite::Regex;
use url::Url;

const MAX_HEADLINE_BYTES: usize = 500;
const MAX_URL_BYTES: usize = 2000;

static INLINE_TAG: LazyLock<Regex> =
    LazyLock::new(|| Regex::new(r"(?i)</?(a|b|cite|em|i|span|strong|sub|sup)\b[^<>]*>").unwrap());
static ANY_TAG: LazyLock<Regex> = LazyLock::new(|| Regex::new(r"(?i)</?[a-z][^<>]*>").unwrap());

#[derive(Debug, PartialEq)]
pub struct Article {
    pub headline: String,
    pub url: String,
    pub published_at: Option<DateTime<Utc>>,
    /// The headline, summary and categories. Keywords are matched against it; it is not stored.
    pub searchable_text: String,
}

/// Returns the entries of a feed that have a headline and an http(s) link.
pub fn parse_articles(document: &[u8]) -> anyhow::Result<Vec<Article>> {
    let feed = feed_rs::parser::parse(document).context("the response is not a feed")?;
    Ok(feed.entries.into_iter().filter_map(convert_entry).collect())
}

fn convert_entry(entry: Entry) -> Option<Article> {
    let headline = convert_html_to_text(&entry.title?.content);
    let url = entry.links.iter().find_map(get_article_url)?;
    if headline.is_empty() || headline.len() > MAX_HEADLINE_BYTES || url.len() > MAX_URL_BYTES {
        return None;
    }

    let mut searchable_parts = vec![headline.clone()];
    searchable_parts.extend(
        entry
            .summary
            .map(|summary| convert_html_to_text(&summary.content)),
    );
    searchable_parts.extend(entry.categories.into_iter().map(|category| category.term));
    Some(Article {
        headline,
        url,
        published_at: entry.published.or(entry.updated),
        searchable_text: searchable_parts.join("\n"),
    })
}

/// Returns the URL without tracking parameters, unless `link` leads to comments or an enclosure.
fn get_article_url(link: &Link) -> Option<String> {
    let is_article_link =
        link.target.is_none() && matches!(link.rel.as_deref(), None | Some("alternate"));
    let mut url = Url::parse(&link.href).ok()?;
    if !is_article_link || !matches!(url.scheme(), "http" | "https") {
        return None;
    }

    let parameters = url.query().unwrap_or_default().split('&');
    let query = parameters
        .filter(|parameter| !parameter.starts_with("utm_"))
        .collect::<Vec<_>>()
        .join("&");
    url.set_query((!query.is_empty()).then_some(&query));
    url.set_fragment(None);
    Some(url.into())
}

/// Publications put italics and entities in titles, although RSS defines a title as plain text.
fn convert_html_to_text(html: &str) -> String {
    let text = INLINE_TAG.replace_all(html, "");
    let text = ANY_TAG.replace_all(&text, " ");
    let text = html_escape::decode_html_entities(&text).replace(char::is_control, " ");
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_item(elements: &str) -> Option<Article> {
        let document =
            format!(r#"<rss version="2.0"><channel><item>{elements}</item></channel></rss>"#);
        parse_articles(document.as_bytes()).unwrap().pop()
    }

    fn parse_link(link: &str) -> Option<String> {
        parse_item(&format!("<title>Title</title><link>{link}</link>")).map(|article| article.url)
    }

    fn parse_title(title: &str) -> Option<String> {
        parse_item(&format!(
            "<title>{title}</title><link>https://example.com/a</link>"
        ))
        .map(|article| article.headline)
    }

    #[test]
    fn drops_links_that_are_not_http() {
        for link in ["javascript:void(0)", "ftp://example.com/a", "/relative", ""] {
            assert_eq!(parse_link(link), None, "{link}");
        }
    }

    #[test]
    fn removes_whitespace_around_link() {
        assert_eq!(
            parse_link("\n http://example.com/a\n ").unwrap(),
            "http://example.com/a"
        );
    }

    #[test]
    fn removes_tracking_parameters_and_fragment() {
        let link = "https://example.com/?utm_source=rss&amp;p=7&amp;utm_medium=feed#more";

        assert_eq!(parse_link(link).unwrap(), "https://example.com/?p=7");
    }

    #[test]
    fn skips_comment_link_before_article_link() {
        let elements = "<title>Title</title><comments>https://example.com/comments</comments>\
                        <link>https://example.com/a</link>";

        assert_eq!(parse_item(elements).unwrap().url, "https://example.com/a");
    }

    #[test]
    fn converts_title_markup_to_plain_text() {
        let title = "<![CDATA[<em>Dracula</em>&#8217;s\n trains &amp; boats]]>";

        assert_eq!(parse_title(title).unwrap(), "Dracula’s trains & boats");
    }

    #[test]
    fn keeps_comparison_signs_in_title() {
        assert_eq!(parse_title("1 &lt; 2 &gt; 0").unwrap(), "1 < 2 > 0");
    }

    #[test]
    fn drops_entry_with_empty_title() {
        assert_eq!(parse_title(" "), None);
    }

    #[test]
    fn drops_entry_with_oversized_link() {
        assert_eq!(
            parse_link(&format!(
                "https://example.com/{}",
                "a".repeat(MAX_URL_BYTES)
            )),
            None
        );
    }

    #[test]
    fn reads_atom_entry() {
        let document = r#"<feed xmlns="http://www.w3.org/2005/Atom"><entry>
            <title>Title</title>
            <link rel="enclosure" href="https://example.com/a.mp3"/>
            <link href="https://example.com/a"/>
            <updated>2027-01-08T12:00:00+01:00</updated>
            <summary type="html">&lt;p>One&lt;/p>&lt;p class="x">Two&lt;/p></summary>
            <category term="Folklore"/>
        </entry></feed>"#;

        let expected = Article {
            headline: "Title".to_owned(),
            url: "https://example.com/a".to_owned(),
            published_at: "2027-01-08T11:00:00Z".parse().ok(),
            searchable_text: "Title\nOne Two\nFolklore".to_owned(),
        };
        assert_eq!(parse_articles(document.as_bytes()).unwrap(), [expected]);
    }
}
