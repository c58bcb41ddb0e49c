//! Checks the rules that apply to a whole collection: day coverage, free counts and rule essays.

use std::collections::{BTreeMap, HashSet};

use chrono::NaiveDate;
use irongall_analysis::list_rules;
use serde_json::json;

use super::fields::LEAP_YEAR;
use crate::problem::Problem;
use crate::record::{Record, RecordSet};
use crate::schema::Collection;

const FREE_LINE_COUNT: usize = 20;
const FREE_BOOK_COUNT: usize = 10;
const FREE_ESSAY_COUNT: usize = 1;
const FREE_FOLKLORE_COUNT: usize = 25;
const FREE_LOCATION_COUNT: usize = 20;
const FREE_BOOK_CLUB_COUNT: usize = 0;

/// Skips a collection that has an unreadable file, whose items would be reported as absent.
pub fn check_completeness(collection: Collection, record_set: &RecordSet) -> Vec<Problem> {
    if record_set.has_unreadable_file(collection) {
        return Vec::new();
    }
    let records = record_set.get_records(collection);
    let origin = collection.key();
    if records.is_empty() {
        return vec![Problem::new(origin, "has no items")];
    }
    match collection {
        Collection::Prompts => check_every_day(origin, records, "date"),
        Collection::Events => check_every_day(origin, records, "monthDay"),
        Collection::Lines => check_first_items_free(origin, records, FREE_LINE_COUNT),
        Collection::Books => check_first_items_free(origin, records, FREE_BOOK_COUNT),
        Collection::Essays => [
            check_free_count(origin, records, FREE_ESSAY_COUNT),
            check_rule_essays(origin, records),
        ]
        .concat(),
        Collection::Folklore => check_free_count(origin, records, FREE_FOLKLORE_COUNT),
        Collection::Locations => check_free_count(origin, records, FREE_LOCATION_COUNT),
        Collection::BookClub => check_free_count(origin, records, FREE_BOOK_CLUB_COUNT),
        Collection::Compass | Collection::Recommendations => Vec::new(),
    }
}

/// Requires, for each of the 366 days, a record whose `field` ends in that MM-DD.
fn check_every_day(origin: &str, records: &[Record], field: &str) -> Vec<Problem> {
    let covered_days: HashSet<&str> = records
        .iter()
        .filter_map(|record| record.get_text(field))
        .filter_map(|date| date.get(date.len().checked_sub("MM-DD".len())?..))
        .collect();
    let missing_days: Vec<String> = (1..)
        .map_while(|ordinal| NaiveDate::from_yo_opt(LEAP_YEAR, ordinal))
        .map(|date| date.format("%m-%d").to_string())
        .filter(|month_day| !covered_days.contains(month_day.as_str()))
        .collect();

    if missing_days.is_empty() {
        return Vec::new();
    }
    vec![Problem::with_field(
        origin,
        field,
        format!("no item for {}", missing_days.join(", ")),
    )]
}

fn check_free_count(origin: &str, records: &[Record], expected_count: usize) -> Vec<Problem> {
    // An invalid `premium` is already reported, and makes the count unknown.
    let free_count: Option<usize> = records
        .iter()
        .map(|record| is_free(record).map(usize::from))
        .sum();
    match free_count {
        Some(free_count) if free_count != expected_count => {
            let message =
                format!("the free item count must be {expected_count}, found {free_count}");
            vec![Problem::with_field(origin, "premium", message)]
        }
        _ => Vec::new(),
    }
}

/// Requires that the first `free_count` records are free, and no others.
fn check_first_items_free(origin: &str, records: &[Record], free_count: usize) -> Vec<Problem> {
    if records.len() < free_count {
        return check_free_count(origin, records, free_count);
    }
    let mut problems = Vec::new();
    for (position, record) in (1..).zip(records) {
        let must_be_premium = position > free_count;
        if is_free(record) == Some(must_be_premium) {
            let message = format!(
                "expected {must_be_premium} at position {position}, because the first {free_count} {origin} are free"
            );
            problems.push(Problem::with_field(&record.origin, "premium", message));
        }
    }
    problems
}

fn is_free(record: &Record) -> Option<bool> {
    Some(!record.fields.get("premium")?.as_bool()?)
}

/// A finding links to the essay that teaches its rule.
fn check_rule_essays(origin: &str, essays: &[Record]) -> Vec<Problem> {
    let mut rule_ids_by_missing_essay: BTreeMap<String, Vec<&str>> = BTreeMap::new();
    for rule in list_rules() {
        let essay_id = json!(rule.essay_id);
        if !essays
            .iter()
            .any(|essay| essay.fields.get("id") == Some(&essay_id))
        {
            rule_ids_by_missing_essay
                .entry(essay_id.to_string())
                .or_default()
                .push(rule.id);
        }
    }
    rule_ids_by_missing_essay
        .into_iter()
        .map(|(essay_id, rule_ids)| {
            let message = format!(
                "no essay has the id {essay_id}, to which these analyser rules link: {}",
                rule_ids.join(", ")
            );
            Problem::with_field(origin, "id", message)
        })
        .collect()
}
