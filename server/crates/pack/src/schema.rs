//! The rule for every field of a complete pack.

use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::items::{CompassKind, LineKind, RecommendationKind, Region, Scene};
use Rule::*;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum Collection {
    Prompts,
    Compass,
    Lines,
    Books,
    Essays,
    Folklore,
    Locations,
    Recommendations,
    Events,
    BookClub,
}

impl Collection {
    pub const ALL: [Self; 10] = [
        Self::Prompts,
        Self::Compass,
        Self::Lines,
        Self::Books,
        Self::Essays,
        Self::Folklore,
        Self::Locations,
        Self::Recommendations,
        Self::Events,
        Self::BookClub,
    ];

    /// The collection's key in the pack's JSON.
    pub fn key(self) -> &'static str {
        match self {
            Self::Prompts => "prompts",
            Self::Compass => "compass",
            Self::Lines => "lines",
            Self::Books => "books",
            Self::Essays => "essays",
            Self::Folklore => "folklore",
            Self::Locations => "locations",
            Self::Recommendations => "recommendations",
            Self::Events => "events",
            Self::BookClub => "bookClub",
        }
    }

    pub fn schema(self) -> Schema {
        match self {
            Self::Prompts => PROMPT,
            Self::Compass => COMPASS_OPTION,
            Self::Lines => LINE,
            Self::Books => BOOK,
            Self::Essays => ESSAY,
            Self::Folklore => FOLKLORE_ENTRY,
            Self::Locations => LOCATION,
            Self::Recommendations => RECOMMENDATION,
            Self::Events => EVENT,
            Self::BookClub => BOOK_CLUB,
        }
    }
}

/// Field names and their rules.
pub type Schema = &'static [(&'static str, Rule)];

pub enum Rule {
    /// Lower-case ASCII words joined by hyphens.
    Id,
    /// A string that is not blank.
    Text,
    Boolean,
    Integer {
        min: i64,
        max: i64,
    },
    /// A number from `-limit` to `limit`.
    Degrees {
        limit: f64,
    },
    /// YYYY-MM-DD.
    Date,
    /// MM-DD.
    MonthDay,
    /// A variant of the enum that the function deserialises.
    Variant(fn(&Value) -> serde_json::Result<()>),
    /// The id of an item in another collection.
    Link(Collection),
    /// A list of at least one element.
    List(&'static Rule),
    /// A list that is empty when it is left out.
    OptionalList(&'static Rule),
    Optional(&'static Rule),
    Nested(Schema),
    /// Computed from the other fields; any value given is replaced.
    Derived,
}

fn check_variant<T: DeserializeOwned>(value: &Value) -> serde_json::Result<()> {
    T::deserialize(value).map(drop)
}

const SCENE: Rule = Variant(check_variant::<Scene>);
const YEAR: Rule = Integer {
    min: -3000,
    max: 2100,
};
const GUTENBERG_ID: Rule = Optional(&Integer {
    min: 1,
    max: 999_999,
});

const PROMPT: Schema = &[
    ("id", Derived),
    ("date", Date),
    ("text", Text),
    ("scene", SCENE),
];

const COMPASS_OPTION: Schema = &[
    ("id", Id),
    ("kind", Variant(check_variant::<CompassKind>)),
    ("label", Text),
];

const LINE: Schema = &[
    ("id", Id),
    ("kind", Variant(check_variant::<LineKind>)),
    ("work", Text),
    ("author", Text),
    ("year", YEAR),
    ("premium", Boolean),
    ("essayId", Optional(&Link(Collection::Essays))),
    ("text", Text),
    ("dissection", Text),
];

const BOOK: Schema = &[
    ("id", Id),
    ("title", Text),
    ("author", Text),
    ("authorSurname", Text),
    ("year", YEAR),
    ("premium", Boolean),
    ("gutenbergId", GUTENBERG_ID),
    ("note", Text),
];

const ESSAY: Schema = &[
    ("id", Id),
    ("topic", Text),
    ("title", Text),
    ("subtitle", Text),
    ("scene", SCENE),
    ("premium", Boolean),
    ("body", Text),
];

const FOLKLORE_ENTRY: Schema = &[
    ("id", Id),
    ("name", Text),
    ("subtitle", Text),
    ("region", Variant(check_variant::<Region>)),
    ("tradition", Text),
    ("otherSpellings", OptionalList(&Text)),
    ("scene", SCENE),
    ("premium", Boolean),
    ("body", Text),
    ("history", Text),
    ("sources", List(&Text)),
];

const LOCATION: Schema = &[
    ("id", Id),
    ("name", Text),
    ("country", Text),
    ("lat", Degrees { limit: 90.0 }),
    ("lng", Degrees { limit: 180.0 }),
    ("scene", SCENE),
    ("folkloreIds", OptionalList(&Link(Collection::Folklore))),
    ("premium", Boolean),
    ("story", Text),
    ("sources", List(&Text)),
];

const RECOMMENDATION: Schema = &[
    ("id", Id),
    ("title", Text),
    ("creator", Text),
    ("year", YEAR),
    ("kind", Variant(check_variant::<RecommendationKind>)),
    ("premium", Boolean),
    ("reason", Text),
];

const EVENT: Schema = &[
    ("id", Derived),
    ("monthDay", MonthDay),
    ("year", YEAR),
    ("text", Text),
];

const BOOK_CLUB_SECTION: Schema = &[
    ("title", Text),
    ("introduction", Text),
    ("questions", List(&Text)),
];

const BOOK_CLUB: Schema = &[
    ("id", Id),
    ("bookTitle", Text),
    ("author", Text),
    ("year", YEAR),
    ("bookId", Link(Collection::Books)),
    ("gutenbergId", GUTENBERG_ID),
    ("premium", Boolean),
    ("sectionCount", Derived),
    ("sections", List(&Nested(BOOK_CLUB_SECTION))),
];

pub const NEWS_KEYWORDS: Schema = &[
    ("include", OptionalList(&Text)),
    ("exclude", OptionalList(&Text)),
];
