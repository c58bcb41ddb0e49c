//! A pack that has been read but not yet validated.

use std::collections::HashMap;

use serde_json::{Map, Value};

use crate::problem::Problem;
use crate::schema::Collection;

pub type Fields = Map<String, Value>;

/// One item's fields as they were written.
pub struct Record {
    pub origin: String,
    pub fields: Fields,
}

impl Record {
    pub fn from_value(origin: &str, value: Value) -> Result<Self, Problem> {
        match value {
            Value::Object(fields) => Ok(Self {
                origin: origin.to_owned(),
                fields,
            }),
            _ => Err(Problem::new(
                origin,
                "expected fields written as `name: value`",
            )),
        }
    }

    pub fn get_text(&self, field: &str) -> Option<&str> {
        self.fields.get(field)?.as_str()
    }
}

#[derive(Default)]
pub struct RecordSet {
    pub collections: HashMap<Collection, Vec<Record>>,
    pub news_keywords: Option<Record>,
    /// Stems of the files that could not be parsed. A link to one of them is not reported as broken.
    pub unreadable_files: Vec<(Collection, String)>,
    /// Problems found while reading.
    pub problems: Vec<Problem>,
}

impl RecordSet {
    pub fn get_records(&self, collection: Collection) -> &[Record] {
        self.collections.get(&collection).map_or(&[], Vec::as_slice)
    }

    pub fn has_unreadable_file(&self, collection: Collection) -> bool {
        self.unreadable_files
            .iter()
            .any(|(file_collection, _)| *file_collection == collection)
    }

    pub fn add_record(&mut self, collection: Collection, record: Record) {
        self.collections.entry(collection).or_default().push(record);
    }

    /// Adds each element of `list` as a record. Fails only if `list` is not a list.
    pub fn add_list(
        &mut self,
        collection: Collection,
        origin: &str,
        list: Value,
    ) -> Result<(), Problem> {
        let Value::Array(elements) = list else {
            return Err(Problem::new(origin, "expected a list of items"));
        };
        for (position, element) in (1..).zip(elements) {
            match Record::from_value(&format!("{origin}, item {position}"), element) {
                Ok(record) => self.add_record(collection, record),
                Err(problem) => self.problems.push(problem),
            }
        }
        Ok(())
    }

    pub fn set_news_keywords(&mut self, origin: &str, value: Value) -> Result<(), Problem> {
        self.news_keywords = Some(Record::from_value(origin, value)?);
        Ok(())
    }
}
