use irongall_pack::{CuratedPack, InvalidPack, Tier, parse_upload};
use serde_json::{Value, json};

use crate::content_fixture::ContentFixture;

fn parse_document(document: &Value) -> Result<CuratedPack, InvalidPack> {
    parse_upload(document.to_string().as_bytes())
}

#[test]
fn built_pack_parses_to_an_equal_pack() {
    let fixture = ContentFixture::create();
    fixture.write_file("news.yaml", "include: [ghost]");
    let pack = fixture.load_pack();

    assert_eq!(parse_document(&json!(pack)).unwrap(), pack);
}

#[test]
fn reports_problems_by_collection_item_and_field() {
    let mut document = json!(ContentFixture::create().load_pack());
    document["locations"][1]["lat"] = json!(91);

    assert_eq!(
        parse_document(&document).unwrap_err().to_string(),
        "the pack has 1 problem:\nlocations, item 2: lat: expected decimal degrees from -90 to 90, found 91"
    );
}

#[test]
fn rejects_the_free_pack_because_it_lacks_locked_fields() {
    let free_pack = ContentFixture::create()
        .load_pack()
        .content
        .filter_for_tier(Tier::Free);

    let message = parse_document(&json!(free_pack)).unwrap_err().to_string();

    assert!(
        message.contains("books, item 11: note: is missing"),
        "{message}"
    );
}

#[test]
fn ignores_an_uploaded_version() {
    let mut document = json!(ContentFixture::create().load_pack());
    document["version"] = json!(99);

    assert_eq!(parse_document(&document).unwrap().content.version, 0);
}

#[test]
fn rejects_truncated_json() {
    let message = parse_upload(br#"{"prompts": ["#).unwrap_err().to_string();

    assert!(message.contains("expected a JSON object"), "{message}");
}
