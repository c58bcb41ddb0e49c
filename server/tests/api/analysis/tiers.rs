use serde_json::{Value, json};

use crate::support::{PASSAGE, TestApp};

const LOCKED_DIMENSIONS: [&str; 3] = ["voice", "tension", "rhythm"];

/// Returns the free and the premium analysis of `passage`.
async fn analyze_in_both_tiers(passage: &str) -> (Value, Value) {
    let app = TestApp::spawn().await;
    let free = app
        .submit_passage(&app.register_install().await, passage)
        .await;
    let premium = app
        .submit_passage(&app.register_premium_install().await, passage)
        .await;
    (free.expect_ok(), premium.expect_ok())
}

fn list_findings<'a>(analysis: &'a Value, dimension: &str) -> Vec<&'a Value> {
    let findings = analysis["findings"].as_array().unwrap();
    findings
        .iter()
        .filter(|finding| finding["dimension"] == dimension)
        .collect()
}

#[tokio::test]
async fn premium_install_gets_all_four_dimensions() {
    let (_, premium) = analyze_in_both_tiers(PASSAGE).await;

    for dimension in ["atmosphere", "voice", "tension", "rhythm"] {
        assert!(
            !list_findings(&premium, dimension).is_empty(),
            "{dimension}"
        );
        assert!(premium["metrics"][dimension].is_object(), "{dimension}");
    }
    assert_eq!(premium["lockedFindingCounts"], json!({}));
}

#[tokio::test]
async fn free_install_gets_atmosphere_only() {
    let (free, premium) = analyze_in_both_tiers(PASSAGE).await;

    assert_eq!(
        free["findings"],
        json!(list_findings(&premium, "atmosphere"))
    );
    assert_eq!(
        free["metrics"],
        json!({ "atmosphere": premium["metrics"]["atmosphere"] })
    );
}

#[tokio::test]
async fn free_install_gets_true_count_of_each_locked_dimension() {
    let (free, premium) = analyze_in_both_tiers(PASSAGE).await;

    for dimension in LOCKED_DIMENSIONS {
        let expected_count = list_findings(&premium, dimension).len();
        assert_eq!(free["lockedFindingCounts"][dimension], expected_count);
    }
}

#[tokio::test]
async fn offsets_are_utf16_code_units_into_submitted_passage() {
    let passage = format!(
        "  \u{1F56F}\u{FE0F}\u{1F987} {}",
        PASSAGE.replace('\n', "\r\n")
    );
    let code_units: Vec<u16> = passage.encode_utf16().collect();

    let (_, premium) = analyze_in_both_tiers(&passage).await;

    let findings = premium["findings"].as_array().unwrap();
    assert!(!findings.is_empty());
    for finding in findings {
        let [start, end] = ["start", "end"].map(|key| finding[key].as_u64().unwrap() as usize);
        assert_eq!(
            finding["quote"],
            String::from_utf16(&code_units[start..end]).unwrap()
        );
    }
}
