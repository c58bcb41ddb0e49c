use serde_json::Value;

use crate::pack::CuratedPack;
use crate::problem::{InvalidPack, Problem};
use crate::record::{Fields, RecordSet};
use crate::schema::Collection;
use crate::validation::validate_records;

/// The size limit of a pack's JSON.
pub const MAX_UPLOAD_BYTES: usize = 16 * 1024 * 1024;

const ORIGIN: &str = "pack";
const NEWS_KEYWORDS_KEY: &str = "newsKeywords";

/// Keys whose uploaded values are ignored, because the server sets them.
const SERVER_KEYS: [&str; 3] = ["version", "tier", "news"];

/// Parses and validates the JSON of a [`CuratedPack`].
pub fn parse_upload(json: &[u8]) -> Result<CuratedPack, InvalidPack> {
    let mut document: Fields = serde_json::from_slice(json)
        .map_err(|error| Problem::new(ORIGIN, format!("expected a JSON object: {error}")))?;
    let mut records = RecordSet::default();

    for collection in Collection::ALL {
        let list = document.remove(collection.key()).unwrap_or(Value::Null);
        let result = records.add_list(collection, collection.key(), list);
        records.problems.extend(result.err());
    }
    if let Some(keywords) = document.remove(NEWS_KEYWORDS_KEY) {
        let result = records.set_news_keywords(NEWS_KEYWORDS_KEY, keywords);
        records.problems.extend(result.err());
    }
    for key in document
        .keys()
        .filter(|key| !SERVER_KEYS.contains(&key.as_str()))
    {
        records
            .problems
            .push(Problem::with_field(ORIGIN, key, "unknown field"));
    }

    validate_records(records)
}
