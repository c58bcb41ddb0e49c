//! Checks one record against its schema.

use chrono::NaiveDate;
use serde_json::Value;

use crate::problem::Problem;
use crate::record::{Fields, Record, RecordSet};
use crate::schema::{Collection, Rule, Schema};

/// A year in which every MM-DD exists.
pub const LEAP_YEAR: i32 = 2000;

/// The longest part of an invalid value that a message repeats.
const MAX_EXCERPT_BYTES: usize = 60;

/// Checks every field of `record`. Links are resolved in `records`.
pub fn check_record(record: &Record, schema: Schema, records: &RecordSet) -> Vec<Problem> {
    let mut checker = FieldChecker {
        origin: &record.origin,
        records,
        problems: Vec::new(),
    };
    checker.check_fields("", &record.fields, schema);
    checker.problems
}

struct FieldChecker<'a> {
    origin: &'a str,
    records: &'a RecordSet,
    problems: Vec<Problem>,
}

impl FieldChecker<'_> {
    fn check_fields(&mut self, path_prefix: &str, fields: &Fields, schema: Schema) {
        for (name, rule) in schema {
            let value = fields.get(*name).unwrap_or(&Value::Null);
            self.check_value(&format!("{path_prefix}{name}"), value, rule);
        }
        for name in fields.keys() {
            if !schema.iter().any(|(known_name, _)| known_name == name) {
                self.report_problem(&format!("{path_prefix}{name}"), "unknown field");
            }
        }
    }

    fn check_value(&mut self, path: &str, value: &Value, rule: &Rule) {
        match (rule, value) {
            (Rule::Derived, _) | (Rule::Optional(_) | Rule::OptionalList(_), Value::Null) => {}
            (_, Value::Null) => self.report_problem(path, "is missing"),
            (Rule::Optional(inner_rule), _) => self.check_value(path, value, inner_rule),
            (Rule::Text, Value::String(text)) if text.trim().is_empty() => {
                self.report_problem(path, "is empty")
            }
            (Rule::Text, Value::String(text)) if text.contains(is_unprintable) => {
                self.report_problem(path, "contains a control character; paste it as plain text")
            }
            (Rule::List(_), Value::Array(elements)) if elements.is_empty() => {
                self.report_problem(path, "is empty")
            }
            (
                Rule::List(element_rule) | Rule::OptionalList(element_rule),
                Value::Array(elements),
            ) => {
                for (position, element) in (1..).zip(elements) {
                    self.check_value(&format!("{path}[{position}]"), element, element_rule);
                }
            }
            (Rule::Nested(schema), Value::Object(fields)) => {
                self.check_fields(&format!("{path}."), fields, schema)
            }
            (Rule::Variant(check_variant), Value::String(_)) => {
                if let Err(error) = check_variant(value) {
                    self.report_problem(path, error);
                }
            }
            (Rule::Link(collection), Value::String(id)) => {
                if !self.has_item(*collection, id) {
                    self.report_problem(
                        path,
                        format!("no item in {} has the id {value}", collection.key()),
                    );
                }
            }
            _ if is_valid_scalar(rule, value) => {}
            _ => self.report_problem(
                path,
                format!(
                    "expected {}, found {}",
                    describe_rule(rule),
                    format_excerpt(value)
                ),
            ),
        }
    }

    fn has_item(&self, collection: Collection, id: &str) -> bool {
        let has_id = |record: &Record| record.get_text("id") == Some(id);
        self.records.get_records(collection).iter().any(has_id)
            || self
                .records
                .unreadable_files
                .contains(&(collection, id.to_owned()))
    }

    fn report_problem(&mut self, path: &str, message: impl ToString) {
        self.problems
            .push(Problem::with_field(self.origin, path, message));
    }
}

fn is_valid_scalar(rule: &Rule, value: &Value) -> bool {
    match (rule, value) {
        (Rule::Text, Value::String(_)) | (Rule::Boolean, Value::Bool(_)) => true,
        (Rule::Id, Value::String(id)) => is_valid_id(id),
        (Rule::Date, Value::String(date)) => parse_date(date).is_some(),
        (Rule::MonthDay, Value::String(month_day)) => {
            parse_date(&format!("{LEAP_YEAR}-{month_day}")).is_some()
        }
        (Rule::Integer { min, max }, _) => value
            .as_i64()
            .is_some_and(|integer| (*min..=*max).contains(&integer)),
        (Rule::Degrees { limit }, _) => value
            .as_f64()
            .is_some_and(|degrees| degrees.abs() <= *limit),
        _ => false,
    }
}

fn is_unprintable(character: char) -> bool {
    character.is_control() && !character.is_whitespace()
}

fn is_valid_id(id: &str) -> bool {
    let is_word_byte = |byte: u8| byte.is_ascii_lowercase() || byte.is_ascii_digit();
    id.split('-')
        .all(|word| !word.is_empty() && word.bytes().all(is_word_byte))
}

/// Parses YYYY-MM-DD, with leading zeros and no sign, because the app compares dates as strings.
fn parse_date(text: &str) -> Option<NaiveDate> {
    text.parse()
        .ok()
        .filter(|date: &NaiveDate| date.to_string() == text && text.len() == "YYYY-MM-DD".len())
}

fn describe_rule(rule: &Rule) -> String {
    match rule {
        Rule::Id | Rule::Link(_) => "an id of lower-case ASCII words joined by hyphens".into(),
        Rule::Text | Rule::Variant(_) => "text (put it in quotation marks)".into(),
        Rule::Boolean => "true or false".into(),
        Rule::Integer { min, max } => format!("an integer from {min} to {max}"),
        Rule::Degrees { limit } => format!("decimal degrees from -{limit} to {limit}"),
        Rule::Date => "a calendar date as YYYY-MM-DD".into(),
        Rule::MonthDay => "a calendar day as MM-DD".into(),
        Rule::List(_) | Rule::OptionalList(_) => "a list".into(),
        Rule::Optional(inner_rule) => describe_rule(inner_rule),
        Rule::Nested(_) => "fields written as `name: value`".into(),
        Rule::Derived => "any value".into(),
    }
}

fn format_excerpt(value: &Value) -> String {
    let json = value.to_string();
    if json.len() <= MAX_EXCERPT_BYTES {
        return json;
    }
    format!("{}…", &json[..json.floor_char_boundary(MAX_EXCERPT_BYTES)])
}
