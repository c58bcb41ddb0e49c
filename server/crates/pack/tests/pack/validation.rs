use crate::content_fixture::ContentFixture;
use crate::{list_problems, list_problems_after_edit};

#[test]
fn reports_every_problem_in_every_file_at_once() {
    let fixture = ContentFixture::create();
    fixture.replace_text("books/book-2.md", "year: 1818", "year: c. 1818");
    fixture.replace_text("locations/site-1.md", "country:", "county:");
    fixture.replace_text("locations/site-1.md", "lat: 53.0269", "lat: 153.0269");
    fixture.replace_text("locations/site-1.md", "[entry-1]", "[entry-1, absent]");

    assert_eq!(
        list_problems(&fixture),
        [
            r#"books/book-2.md: year: expected an integer from -3000 to 2100, found "c. 1818""#,
            "locations/site-1.md: country: is missing",
            "locations/site-1.md: lat: expected decimal degrees from -90 to 90, found 153.0269",
            r#"locations/site-1.md: folkloreIds[2]: no item in folklore has the id "absent""#,
            "locations/site-1.md: county: unknown field",
        ]
    );
}

#[test]
fn rejects_duplicate_id() {
    assert_eq!(
        list_problems_after_edit("compass.yaml", "id: letter", "id: grief"),
        [r#"compass.yaml, item 2: id: duplicate value "grief", also in compass.yaml, item 1"#]
    );
}

#[test]
fn rejects_duplicate_order() {
    assert_eq!(
        list_problems_after_edit("books/book-2.md", "order: 2", "order: 1"),
        ["books/book-2.md: order: duplicate value 1, also in books/book-1.md"]
    );
}

#[test]
fn rejects_two_prompts_on_one_date() {
    let fixture = ContentFixture::create();
    fixture.write_file(
        "prompts/extra.yaml",
        "- {date: 2028-01-02, scene: sea, text: Again.}",
    );

    assert_eq!(
        list_problems(&fixture),
        [
            r#"prompts/extra.yaml, item 1: date: duplicate value "2028-01-02", also in prompts/2028.yaml, item 2"#
        ]
    );
}

#[test]
fn rejects_impossible_or_ambiguous_date() {
    let fixture = ContentFixture::create();
    for date in ["2029-02-29", "01/02/2029", "2029-1-2", "-2029-01-02"] {
        fixture.write_file(
            "prompts/extra.yaml",
            format!("- {{date: {date}, scene: sea, text: Text.}}"),
        );

        assert_eq!(
            list_problems(&fixture),
            [format!(
                "prompts/extra.yaml, item 1: date: expected a calendar date as YYYY-MM-DD, found {date:?}"
            )]
        );
    }
}

#[test]
fn rejects_impossible_event_day() {
    let fixture = ContentFixture::create();
    fixture.write_file(
        "events/extra.yaml",
        "- {monthDay: 04-31, year: 1900, text: Text.}",
    );

    assert_eq!(
        list_problems(&fixture),
        [r#"events/extra.yaml, item 1: monthDay: expected a calendar day as MM-DD, found "04-31""#]
    );
}

#[test]
fn rejects_longitude_out_of_range() {
    assert_eq!(
        list_problems_after_edit("locations/site-1.md", "-7.8078", "-180.5"),
        ["locations/site-1.md: lng: expected decimal degrees from -180 to 180, found -180.5"]
    );
}

#[test]
fn rejects_link_from_club_to_absent_book() {
    assert_eq!(
        list_problems_after_edit("book-club/club-1.yaml", "book-1", "absent"),
        [r#"book-club/club-1.yaml: bookId: no item in books has the id "absent""#]
    );
}

#[test]
fn rejects_link_from_line_to_absent_essay() {
    assert_eq!(
        list_problems_after_edit("lines/line-1.md", "kind:", "essayId: absent\nkind:"),
        [r#"lines/line-1.md: essayId: no item in essays has the id "absent""#]
    );
}

#[test]
fn unknown_variant_lists_the_valid_ones() {
    assert_eq!(
        list_problems_after_edit("lines/line-1.md", "opening", "middle"),
        ["lines/line-1.md: kind: unknown variant `middle`, expected `opening` or `closing`"]
    );
}

#[test]
fn names_the_path_of_a_nested_field() {
    assert_eq!(
        list_problems_after_edit(
            "book-club/club-1.yaml",
            "[Lockedtext second question]",
            "[]"
        ),
        ["book-club/club-1.yaml: sections[2].questions: is empty"]
    );
}

#[test]
fn rejects_folklore_without_history() {
    assert_eq!(
        list_problems_after_edit("folklore/entry-1.md", "## History", ""),
        ["folklore/entry-1.md: history: is missing"]
    );
}

#[test]
fn rejects_empty_body() {
    assert_eq!(
        list_problems_after_edit("books/book-1.md", "Free note.", ""),
        ["books/book-1.md: note: is empty"]
    );
}

#[test]
fn rejects_front_matter_field_that_the_body_would_overwrite() {
    assert_eq!(
        list_problems_after_edit("books/book-1.md", "year:", "note: Another note.\nyear:"),
        ["books/book-1.md: note: unknown field; write this text below the front matter"]
    );
}

#[test]
fn rejects_control_character_in_body() {
    assert_eq!(
        list_problems_after_edit("books/book-1.md", "note.", "note.\0"),
        ["books/book-1.md: note: contains a control character; paste it as plain text"]
    );
}

#[test]
fn rejects_file_name_that_is_not_an_id() {
    let fixture = ContentFixture::create();
    fixture.write_file(
        "folklore/New Entry.md",
        fixture.read_file("folklore/entry-26.md"),
    );

    assert_eq!(
        list_problems(&fixture),
        [
            r#"folklore/New Entry.md: id: expected an id of lower-case ASCII words joined by hyphens, found "New Entry""#
        ]
    );
}

#[test]
fn rejects_file_with_wrong_extension() {
    let fixture = ContentFixture::create();
    fixture.write_file(
        "folklore/new.md.txt",
        fixture.read_file("folklore/entry-26.md"),
    );

    assert_eq!(
        list_problems(&fixture),
        ["folklore/new.md.txt: expected a file name that ends in .md"]
    );
}

#[test]
fn rejects_legacy_encoding() {
    let fixture = ContentFixture::create();
    fixture.write_file("news.yaml", b"include: [s\xE9ance]");

    assert_eq!(
        list_problems(&fixture),
        ["news.yaml: is not valid UTF-8; save the file as UTF-8"]
    );
}

#[test]
fn unreadable_file_does_not_break_links_to_it() {
    assert_eq!(
        list_problems_after_edit("folklore/entry-1.md", "---\n", ""),
        ["folklore/entry-1.md: expected front matter between two lines of `---`"]
    );
}

#[test]
fn syntax_error_gives_the_line_number_in_the_file() {
    let problems = list_problems_after_edit("folklore/entry-1.md", "Subtitle", "One: two");

    assert_eq!(problems.len(), 1, "{problems:?}");
    assert!(
        problems[0].starts_with("folklore/entry-1.md: invalid YAML"),
        "{problems:?}"
    );
    assert!(problems[0].contains("line 3"), "{problems:?}");
}
