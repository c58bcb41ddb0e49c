use crate::content_fixture::ContentFixture;
use crate::list_problems;

const FILE_OF_EACH_FORMAT: [&str; 5] = [
    "folklore/entry-1.md",
    "essays/fog.md",
    "book-club/club-1.yaml",
    "recommendations.yaml",
    "news.yaml",
];

fn assert_encoding_builds_same_pack(encode_text: fn(String) -> Vec<u8>) {
    let fixture = ContentFixture::create();
    let expected = fixture.load_pack();

    for path in FILE_OF_EACH_FORMAT {
        fixture.write_file(path, encode_text(fixture.read_file(path)));
    }

    assert_eq!(fixture.load_pack(), expected);
}

#[test]
fn byte_order_mark_and_crlf_build_the_same_pack() {
    assert_encoding_builds_same_pack(|text| {
        format!("\u{FEFF}{}", text.replace('\n', "\r\n")).into()
    });
}

#[test]
fn utf16_builds_the_same_pack() {
    assert_encoding_builds_same_pack(|text| {
        format!("\u{FEFF}{text}")
            .encode_utf16()
            .flat_map(u16::to_le_bytes)
            .collect()
    });
}

#[test]
fn decomposed_accents_build_the_same_pack() {
    assert_encoding_builds_same_pack(|text| text.replace('ú', "u\u{301}").into());
}

#[test]
fn trailing_and_no_break_spaces_build_the_same_pack() {
    assert_encoding_builds_same_pack(|text| {
        text.replace(' ', "\u{A0}").replace('\n', " \n").into()
    });
}

#[test]
fn ignores_operating_system_metadata_files() {
    let fixture = ContentFixture::create();
    fixture.write_file("folklore/.DS_Store", [0xFF]);
    fixture.write_file("folklore/desktop.ini", [0xFF]);

    assert_eq!(list_problems(&fixture), [""; 0]);
}

#[test]
fn splits_folklore_at_the_history_heading() {
    let pack = ContentFixture::create().load_pack().content;

    assert_eq!(
        pack.folklore[0].body.as_deref(),
        Some("Free entry.\n\nSecond paragraph.")
    );
    assert_eq!(pack.folklore[0].history.as_deref(), Some("Free history."));
}

#[test]
fn keeps_a_horizontal_rule_in_a_markdown_body() {
    let pack = ContentFixture::create().load_pack().content;

    assert_eq!(
        pack.essays[0].body.as_deref(),
        Some("Free essay.\n\n---\n\n## Exercise")
    );
}

#[test]
fn sorts_items_by_their_order_field() {
    let pack = ContentFixture::create().load_pack().content;

    let ids: Vec<_> = pack.essays.iter().map(|essay| essay.id.as_str()).collect();
    assert_eq!(
        ids,
        ["fog", "silence", "dread", "house", "complicity", "sea"]
    );
}

#[test]
fn uses_the_date_as_a_prompt_id() {
    let pack = ContentFixture::create().load_pack().content;

    assert_eq!(pack.prompts[1].id, "2028-01-02");
}

#[test]
fn numbers_the_events_of_a_day_in_order_of_year() {
    let fixture = ContentFixture::create();
    fixture.write_file(
        "events/extra.yaml",
        "- {monthDay: 01-01, year: 1818, text: Earlier.}",
    );

    let pack = fixture.load_pack().content;

    let events: Vec<_> = pack.events[..3]
        .iter()
        .map(|event| (event.id.as_str(), event.year))
        .collect();
    assert_eq!(
        events,
        [("01-01-1", 1818), ("01-01-2", 1900), ("01-02-1", 1900)]
    );
}

#[test]
fn omitted_optional_list_is_empty() {
    let fixture = ContentFixture::create();
    fixture.replace_text("locations/site-1.md", "folkloreIds: [entry-1]\n", "");

    assert!(
        fixture.load_pack().content.locations[0]
            .folklore_ids
            .is_empty()
    );
}

#[test]
fn reads_unquoted_no_as_text() {
    let fixture = ContentFixture::create();
    fixture.replace_text("books/book-1.md", "title: Book 1", "title: No");

    assert_eq!(fixture.load_pack().content.books[0].title, "No");
}
