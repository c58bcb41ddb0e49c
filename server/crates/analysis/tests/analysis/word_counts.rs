use irongall_analysis::count_words;
use serde::Deserialize;

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct WordCountCase {
    name: String,
    text: String,
    word_count: usize,
}

#[test]
fn counts_match_the_fixture_shared_with_the_app() {
    let cases: Vec<WordCountCase> =
        serde_json::from_str(include_str!("../fixtures/word-counts.json")).unwrap();

    for case in cases {
        assert_eq!(count_words(&case.text), case.word_count, "{}", case.name);
    }
}
