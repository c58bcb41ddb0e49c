//! The smallest content directory that validates. The server's tests include this file too.

use std::fs;
use std::path::Path;

use chrono::NaiveDate;
use irongall_pack::{CuratedPack, load_directory};
use tempfile::TempDir;

/// Appears in every locked field of every premium item, and nowhere else.
pub const LOCKED_MARKER: &str = "Lockedtext";

const ESSAY_IDS: [&str; 6] = ["fog", "silence", "dread", "house", "complicity", "sea"];

/// Has the free count of each collection (`lines/line-1.md` and so on) followed by one premium
/// item, a prompt for each day of 2028, and an event for each day of the year.
pub struct ContentFixture {
    directory: TempDir,
}

impl ContentFixture {
    pub fn create() -> Self {
        let fixture = Self {
            directory: TempDir::new().unwrap(),
        };
        fixture.write_markdown_items();
        fixture.write_yaml_items();
        fixture.write_dated_items();
        fixture
    }

    pub fn path(&self) -> &Path {
        self.directory.path()
    }

    pub fn load_pack(&self) -> CuratedPack {
        load_directory(self.path()).unwrap()
    }

    pub fn write_file(&self, path: &str, contents: impl AsRef<[u8]>) {
        let path = self.path().join(path);
        fs::create_dir_all(path.parent().unwrap()).unwrap();
        fs::write(path, contents).unwrap();
    }

    /// Writes one item, with `$` replaced by a word that tells free text from locked text.
    fn write_markdown(&self, path: &str, premium: bool, fields: &str, body: &str) {
        let text = format!("---\n{fields}\npremium: {premium}\n---\n\n{body}\n");
        self.write_file(
            path,
            text.replace('$', if premium { LOCKED_MARKER } else { "Free" }),
        );
    }

    fn write_markdown_items(&self) {
        for order in 1..=21 {
            let fields = format!(
                "order: {order}\nkind: opening\ntext: $ line.\nwork: Work\nauthor: Author\nyear: 1847"
            );
            self.write_markdown(
                &format!("lines/line-{order}.md"),
                order > 20,
                &fields,
                "$ dissection.",
            );
        }
        for order in 1..=11 {
            let fields = format!(
                "order: {order}\ntitle: Book {order}\nauthor: Author\nauthorSurname: Author\nyear: 1818"
            );
            self.write_markdown(
                &format!("books/book-{order}.md"),
                order > 10,
                &fields,
                "$ note.",
            );
        }
        for (order, id) in (1..).zip(ESSAY_IDS) {
            let fields = format!(
                "order: {order}\ntopic: {id}\ntitle: On {id}\nsubtitle: Subtitle\nscene: fog"
            );
            self.write_markdown(
                &format!("essays/{id}.md"),
                order > 1,
                &fields,
                "$ essay.\n\n---\n\n## Exercise",
            );
        }
        for number in 1..=26 {
            let fields = format!(
                "name: Entry {number}\nsubtitle: Subtitle\nregion: ireland\ntradition: Munster\n\
                 otherSpellings: [púca]\nscene: moor\nsources: [$ source]"
            );
            let body = "$ entry.\n\nSecond paragraph.\n\n## History\n\n$ history.";
            self.write_markdown(
                &format!("folklore/entry-{number}.md"),
                number > 25,
                &fields,
                body,
            );
        }
        for number in 1..=21 {
            let fields = format!(
                "name: Site {number}\ncountry: Ireland\nlat: 53.0269\nlng: -7.8078\nscene: house\n\
                 folkloreIds: [entry-{number}]\nsources: [$ source]"
            );
            self.write_markdown(
                &format!("locations/site-{number}.md"),
                number > 20,
                &fields,
                "$ story.",
            );
        }
    }

    fn write_yaml_items(&self) {
        self.write_file("book-club/club-1.yaml", include_str!("fixtures/club.yaml"));
        self.write_file(
            "recommendations.yaml",
            include_str!("fixtures/recommendations.yaml"),
        );
        self.write_file("compass.yaml", include_str!("fixtures/compass.yaml"));
        self.write_file("news.yaml", "include: []\nexclude: []\n");
    }

    fn write_dated_items(&self) {
        let first_date = NaiveDate::from_ymd_opt(2028, 1, 1).unwrap();
        let (mut prompts, mut events) = (String::new(), String::new());
        for date in first_date.iter_days().take(366) {
            let month_day = date.format("%m-%d");
            prompts += &format!("- {{date: {date}, scene: sea, text: Prompt for {date}.}}\n");
            events += &format!(
                "- {{monthDay: \"{month_day}\", year: 1900, text: Event on {month_day}.}}\n"
            );
        }
        self.write_file("prompts/2028.yaml", prompts);
        self.write_file("events/all.yaml", events);
    }
}
