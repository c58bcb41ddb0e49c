use std::fs;
use std::path::Path;

use irongall_pack::load_directory;

use crate::content_fixture::ContentFixture;
use crate::{list_problems, list_problems_after_edit};

#[test]
fn committed_library_is_valid() {
    let directory = Path::new(env!("CARGO_MANIFEST_DIR")).join("../../../content");

    if let Err(error) = load_directory(&directory) {
        panic!("{error}");
    }
}

#[test]
fn rejects_day_without_prompt() {
    assert_eq!(
        list_problems_after_edit("prompts/2028.yaml", "2028-02-29", "2029-03-01"),
        ["prompts: date: no item for 02-29"]
    );
}

#[test]
fn rejects_day_without_events() {
    assert_eq!(
        list_problems_after_edit("events/all.yaml", "12-31", "12-30"),
        ["events: monthDay: no item for 12-31"]
    );
}

#[test]
fn rejects_free_count_other_than_specified() {
    for (path, collection, expected_count) in [
        ("essays/sea.md", "essays", 1),
        ("folklore/entry-26.md", "folklore", 25),
        ("locations/site-21.md", "locations", 20),
        ("book-club/club-1.yaml", "bookClub", 0),
    ] {
        let free_count = expected_count + 1;
        assert_eq!(
            list_problems_after_edit(path, "premium: true", "premium: false"),
            [format!(
                "{collection}: premium: the free item count must be {expected_count}, found {free_count}"
            )]
        );
    }
}

#[test]
fn rejects_premium_book_among_first_ten() {
    assert_eq!(
        list_problems_after_edit("books/book-10.md", "premium: false", "premium: true"),
        [
            "books/book-10.md: premium: expected false at position 10, because the first 10 books are free"
        ]
    );
}

#[test]
fn rejects_free_line_after_first_twenty() {
    assert_eq!(
        list_problems_after_edit("lines/line-21.md", "premium: true", "premium: false"),
        [
            "lines/line-21.md: premium: expected true at position 21, because the first 20 lines are free"
        ]
    );
}

#[test]
fn rejects_absent_collection() {
    let fixture = ContentFixture::create();
    fs::remove_dir_all(fixture.path().join("book-club")).unwrap();

    assert_eq!(list_problems(&fixture), ["bookClub: has no items"]);
}

#[test]
fn rejects_missing_essay_of_an_analyser_rule() {
    let fixture = ContentFixture::create();
    fs::remove_file(fixture.path().join("essays/dread.md")).unwrap();

    let problems = list_problems(&fixture);

    assert_eq!(problems.len(), 1, "{problems:?}");
    assert!(
        problems[0].starts_with(r#"essays: id: no essay has the id "dread""#),
        "{problems:?}"
    );
}
