//! Reads the curator's directory. `docs/curating.md` describes its layout.

mod order;
mod syntax;

use std::fs;
use std::io::ErrorKind;
use std::path::Path;

use crate::pack::CuratedPack;
use crate::problem::{InvalidPack, Problem};
use crate::record::{Record, RecordSet};
use crate::schema::Collection;
use crate::validation::validate_records;
use order::sort_by_order_field;
use syntax::{parse_yaml, read_text, split_at_line, split_front_matter};

const NEWS_KEYWORDS_FILE: &str = "news.yaml";
const HISTORY_HEADING: &str = "## History";
const ID_HINT: &str = "the file name is the id";
const BODY_HINT: &str = "write this text below the front matter";
const WINDOWS_METADATA_FILES: [&str; 2] = ["Thumbs.db", "desktop.ini"];
const ORDERED_COLLECTIONS: [Collection; 4] = [
    Collection::Lines,
    Collection::Books,
    Collection::Essays,
    Collection::BookClub,
];

#[derive(Clone, Copy)]
enum Format {
    /// One item: front matter, then the text of `body_field`.
    Markdown {
        body_field: &'static str,
    },
    YamlItem,
    YamlList,
}

impl Format {
    fn extension(self) -> &'static str {
        match self {
            Self::Markdown { .. } => ".md",
            Self::YamlItem | Self::YamlList => ".yaml",
        }
    }
}

/// Reads and validates the source files in `directory`.
pub fn load_directory(directory: &Path) -> Result<CuratedPack, InvalidPack> {
    use Collection::*;
    use Format::*;

    if !directory.is_dir() {
        return Err(Problem::new(&directory.to_string_lossy(), "is not a directory").into());
    }
    let mut loader = Loader {
        root: directory,
        records: RecordSet::default(),
    };
    let markdown = |body_field| Markdown { body_field };
    loader.load_subdirectory(Prompts, "prompts", YamlList);
    loader.load_file(Compass, "compass.yaml", YamlList);
    loader.load_subdirectory(Lines, "lines", markdown("dissection"));
    loader.load_subdirectory(Books, "books", markdown("note"));
    loader.load_subdirectory(Essays, "essays", markdown("body"));
    loader.load_subdirectory(Folklore, "folklore", markdown("body"));
    loader.load_subdirectory(Locations, "locations", markdown("story"));
    loader.load_file(Recommendations, "recommendations.yaml", YamlList);
    loader.load_subdirectory(Events, "events", YamlList);
    loader.load_subdirectory(BookClub, "book-club", YamlItem);
    loader.load_news_keywords();

    let mut records = loader.records;
    for collection in ORDERED_COLLECTIONS {
        let collection_records = records.collections.entry(collection).or_default();
        sort_by_order_field(collection_records, &mut records.problems);
    }
    validate_records(records)
}

/// Paths given to its methods are relative to `root` and use `/` on every platform.
struct Loader<'a> {
    root: &'a Path,
    records: RecordSet,
}

impl Loader<'_> {
    fn load_subdirectory(&mut self, collection: Collection, path: &str, format: Format) {
        let file_names = match list_file_names(&self.root.join(path)) {
            Ok(file_names) => file_names,
            // Git does not keep an empty directory.
            Err(error) if error.kind() == ErrorKind::NotFound => return,
            Err(error) => return self.records.problems.push(Problem::new(path, error)),
        };
        for file_name in file_names {
            self.load_file(collection, &format!("{path}/{file_name}"), format);
        }
    }

    fn load_file(&mut self, collection: Collection, path: &str, format: Format) {
        if let Err(problem) = self.parse_file(collection, path, format) {
            self.records.problems.push(problem);
            self.records
                .unreadable_files
                .push((collection, get_file_stem(path).to_owned()));
        }
    }

    fn parse_file(
        &mut self,
        collection: Collection,
        path: &str,
        format: Format,
    ) -> Result<(), Problem> {
        let extension = format.extension();
        if !path.ends_with(extension) {
            return Err(Problem::new(
                path,
                format!("expected a file name that ends in {extension}"),
            ));
        }
        let text = read_text(self.root, path)?;
        let mut record = match format {
            Format::YamlList => {
                return self
                    .records
                    .add_list(collection, path, parse_yaml(path, &text)?);
            }
            Format::YamlItem => Record::from_value(path, parse_yaml(path, &text)?)?,
            Format::Markdown { body_field } => {
                self.parse_markdown(collection, path, &text, body_field)?
            }
        };
        self.insert_implicit_field(&mut record, "id", get_file_stem(path), ID_HINT);
        self.records.add_record(collection, record);
        Ok(())
    }

    fn parse_markdown(
        &mut self,
        collection: Collection,
        path: &str,
        text: &str,
        body_field: &str,
    ) -> Result<Record, Problem> {
        let (front_matter, mut body) = split_front_matter(text).ok_or_else(|| {
            Problem::new(path, "expected front matter between two lines of `---`")
        })?;
        let mut record = Record::from_value(path, parse_yaml(path, front_matter)?)?;
        if collection == Collection::Folklore
            && let Some((entry, history)) = split_at_line(body, HISTORY_HEADING)
        {
            body = entry;
            self.insert_implicit_field(&mut record, "history", history, BODY_HINT);
        }
        self.insert_implicit_field(&mut record, body_field, body, BODY_HINT);
        Ok(record)
    }

    /// Sets a field that comes from outside the YAML. Reports `hint` if the YAML has it too.
    fn insert_implicit_field(&mut self, record: &mut Record, field: &str, value: &str, hint: &str) {
        if record.fields.insert(field.into(), value.into()).is_some() {
            let problem =
                Problem::with_field(&record.origin, field, format!("unknown field; {hint}"));
            self.records.problems.push(problem);
        }
    }

    fn load_news_keywords(&mut self) {
        let result = read_text(self.root, NEWS_KEYWORDS_FILE)
            .and_then(|text| parse_yaml(NEWS_KEYWORDS_FILE, &text))
            .and_then(|value| self.records.set_news_keywords(NEWS_KEYWORDS_FILE, value));
        self.records.problems.extend(result.err());
    }
}

/// Lists a directory in order of file stem, without hidden files.
fn list_file_names(directory: &Path) -> std::io::Result<Vec<String>> {
    let mut file_names = fs::read_dir(directory)?
        .map(|entry| Ok(entry?.file_name().to_string_lossy().into_owned()))
        .collect::<std::io::Result<Vec<String>>>()?;
    file_names
        .retain(|name| !name.starts_with('.') && !WINDOWS_METADATA_FILES.contains(&name.as_str()));
    file_names.sort_by(|left, right| get_file_stem(left).cmp(get_file_stem(right)));
    Ok(file_names)
}

fn get_file_stem(path: &str) -> &str {
    Path::new(path)
        .file_stem()
        .and_then(|stem| stem.to_str())
        .unwrap_or(path)
}
