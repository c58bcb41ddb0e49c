//! Builds the typed pack from records that passed validation.

use std::collections::HashMap;

use serde_json::{Value, json};

use crate::pack::{CuratedPack, Tier};
use crate::record::{Fields, Record, RecordSet};
use crate::schema::{Collection, NEWS_KEYWORDS, Rule, Schema};

pub fn assemble_pack(mut records: RecordSet) -> serde_json::Result<CuratedPack> {
    let mut document = json!({ "version": 0, "tier": Tier::Premium, "news": [] });
    for collection in Collection::ALL {
        let mut collection_records = records.collections.remove(&collection).unwrap_or_default();
        match collection {
            Collection::Prompts => arrange_prompts(&mut collection_records),
            Collection::Events => arrange_events(&mut collection_records),
            Collection::BookClub => count_sections(&mut collection_records),
            _ => {}
        }
        document[collection.key()] = collection_records
            .into_iter()
            .map(|record| normalize_fields(record.fields, collection.schema()))
            .collect();
    }
    if let Some(record) = records.news_keywords {
        document["newsKeywords"] = normalize_fields(record.fields, NEWS_KEYWORDS);
    }
    serde_json::from_value(document)
}

/// Sorts prompts by date. A prompt's id is its date, so a draft's `promptId` survives edits.
fn arrange_prompts(prompts: &mut [Record]) {
    prompts.sort_by(|left, right| left.get_text("date").cmp(&right.get_text("date")));
    for prompt in prompts {
        prompt
            .fields
            .insert("id".into(), prompt.fields["date"].clone());
    }
}

/// Sorts events by day and year, and numbers each day's events: `01-19-1`, `01-19-2`.
fn arrange_events(events: &mut [Record]) {
    let get_month_day = |event: &Record| event.get_text("monthDay").unwrap_or_default().to_owned();
    events.sort_by_cached_key(|event| (get_month_day(event), event.fields["year"].as_i64()));

    let mut event_counts = HashMap::new();
    for event in events {
        let month_day = get_month_day(event);
        let event_count: &mut usize = event_counts.entry(month_day.clone()).or_default();
        *event_count += 1;
        event
            .fields
            .insert("id".into(), format!("{month_day}-{event_count}").into());
    }
}

fn count_sections(clubs: &mut [Record]) {
    for club in clubs {
        let section_count = club.fields["sections"].as_array().map(Vec::len);
        club.fields
            .insert("sectionCount".into(), section_count.into());
    }
}

/// Supplies omitted lists and trims every string.
fn normalize_fields(fields: Fields, schema: Schema) -> Value {
    let mut item = Value::Object(fields);
    for (name, rule) in schema {
        if matches!(rule, Rule::OptionalList(_)) && item[name].is_null() {
            item[name] = json!([]);
        }
    }
    trim_strings(&mut item);
    item
}

fn trim_strings(value: &mut Value) {
    match value {
        Value::String(text) => *text = text.trim().to_owned(),
        Value::Array(elements) => elements.iter_mut().for_each(trim_strings),
        Value::Object(fields) => fields.values_mut().for_each(trim_strings),
        _ => {}
    }
}
