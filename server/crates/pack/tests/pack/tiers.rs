use irongall_pack::Tier;
use serde_json::{Value, json};

use crate::content_fixture::{ContentFixture, LOCKED_MARKER};

fn build_free_pack() -> Value {
    json!(
        ContentFixture::create()
            .load_pack()
            .content
            .filter_for_tier(Tier::Free)
    )
}

#[test]
fn free_pack_has_no_locked_text() {
    assert!(!build_free_pack().to_string().contains(LOCKED_MARKER));
}

#[test]
fn locked_location_keeps_what_its_pin_shows() {
    let pack = build_free_pack();

    let locations = pack["locations"].as_array().unwrap();
    let expected = json!({
        "id": "site-21",
        "name": "Site 21",
        "country": "Ireland",
        "lat": 53.0269,
        "lng": -7.8078,
        "scene": "house",
        "folkloreIds": ["entry-21"],
        "premium": true,
    });
    assert!(locations.contains(&expected));
}

#[test]
fn locked_club_keeps_its_section_count() {
    assert_eq!(build_free_pack()["bookClub"][0]["sectionCount"], 2);
}

#[test]
fn free_item_keeps_its_body() {
    assert_eq!(build_free_pack()["books"][0]["note"], "Free note.");
}

#[test]
fn premium_pack_is_complete() {
    let pack = ContentFixture::create().load_pack().content;

    assert_eq!(pack.filter_for_tier(Tier::Premium), pack);
}
