//! Turns records into a pack, or into the list of everything wrong with them.

mod assembly;
mod completeness;
mod fields;

use std::collections::HashMap;

use crate::pack::CuratedPack;
use crate::problem::{InvalidPack, Problem};
use crate::record::{Record, RecordSet};
use crate::schema::{Collection, NEWS_KEYWORDS};
use assembly::assemble_pack;
use completeness::check_completeness;
use fields::check_record;

pub fn validate_records(mut records: RecordSet) -> Result<CuratedPack, InvalidPack> {
    let mut problems = std::mem::take(&mut records.problems);
    for collection in Collection::ALL {
        let collection_records = records.get_records(collection);
        for record in collection_records {
            problems.extend(check_record(record, collection.schema(), &records));
        }
        problems.extend(find_duplicates(
            collection_records,
            get_unique_field(collection),
        ));
        problems.extend(check_completeness(collection, &records));
    }
    if let Some(record) = &records.news_keywords {
        problems.extend(check_record(record, NEWS_KEYWORDS, &records));
    }

    if !problems.is_empty() {
        return Err(InvalidPack { problems });
    }
    assemble_pack(records).map_err(|error| Problem::new("pack", error).into())
}

fn get_unique_field(collection: Collection) -> &'static str {
    match collection {
        Collection::Prompts => "date",
        Collection::Events => "text",
        _ => "id",
    }
}

/// Reports each record whose `field` repeats that of an earlier record.
pub fn find_duplicates(records: &[Record], field: &str) -> Vec<Problem> {
    let mut first_origins = HashMap::new();
    let mut problems = Vec::new();
    for record in records {
        let Some(value) = record.fields.get(field).filter(|value| !value.is_null()) else {
            continue;
        };
        let first_origin = *first_origins.entry(value).or_insert(&record.origin);
        if *first_origin != record.origin {
            let message = format!("duplicate value {value}, also in {first_origin}");
            problems.push(Problem::with_field(&record.origin, field, message));
        }
    }
    problems
}
