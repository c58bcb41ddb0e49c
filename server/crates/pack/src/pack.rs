use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::items::{
    Book, BookClub, CompassOption, Essay, Event, FolkloreEntry, Line, Location, NewsItem, Prompt,
    Recommendation,
};

#[derive(
    Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, clap::ValueEnum,
)]
#[serde(rename_all = "snake_case")]
pub enum Tier {
    #[default]
    Free,
    Premium,
}

/// The library as one tier receives it.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ContentPack {
    /// Published versions count from 1. An unpublished pack, such as the bundled one, is version 0.
    pub version: i32,
    pub tier: Tier,
    pub prompts: Vec<Prompt>,
    pub compass: Vec<CompassOption>,
    pub lines: Vec<Line>,
    pub books: Vec<Book>,
    pub essays: Vec<Essay>,
    pub folklore: Vec<FolkloreEntry>,
    pub locations: Vec<Location>,
    pub recommendations: Vec<Recommendation>,
    /// The news when this version was published. `GET /daily` has the current news.
    pub news: Vec<NewsItem>,
    pub events: Vec<Event>,
    pub book_club: Vec<BookClub>,
}

impl ContentPack {
    /// Returns the part of a complete pack that `tier` may receive.
    pub fn filter_for_tier(&self, tier: Tier) -> Self {
        let mut pack = Self {
            tier,
            ..self.clone()
        };
        if tier == Tier::Free {
            pack.remove_locked_fields();
        }
        pack
    }

    fn remove_locked_fields(&mut self) {
        for line in self.lines.iter_mut().filter(|item| item.premium) {
            line.text = None;
            line.dissection = None;
        }
        for book in self.books.iter_mut().filter(|item| item.premium) {
            book.note = None;
        }
        for essay in self.essays.iter_mut().filter(|item| item.premium) {
            essay.body = None;
        }
        for entry in self.folklore.iter_mut().filter(|item| item.premium) {
            entry.body = None;
            entry.history = None;
            entry.sources = None;
        }
        for location in self.locations.iter_mut().filter(|item| item.premium) {
            location.story = None;
            location.sources = None;
        }
        for recommendation in self.recommendations.iter_mut().filter(|item| item.premium) {
            recommendation.reason = None;
        }
        for club in self.book_club.iter_mut().filter(|item| item.premium) {
            club.sections = None;
        }
    }
}

/// The words and phrases that select articles from the news feeds.
#[derive(Debug, Clone, Default, PartialEq, Serialize, Deserialize)]
pub struct NewsKeywords {
    /// An article must mention one of these. An empty list admits every article.
    pub include: Vec<String>,
    /// An article must mention none of these.
    pub exclude: Vec<String>,
}

/// Everything that the curator publishes: the complete pack, and settings that stay on the server.
#[derive(Debug, Clone, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct CuratedPack {
    #[serde(flatten)]
    pub content: ContentPack,
    #[serde(default)]
    pub news_keywords: NewsKeywords,
}
