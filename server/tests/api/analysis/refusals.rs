use serde_json::json;

use crate::support::{PASSAGE, TestApp, TestRequest, TestResponse};

const TEN_WORD_SENTENCE: &str = "The sexton locked the gate and walked home in rain. ";

async fn submit_as_new_install(passage: &str) -> TestResponse {
    let app = TestApp::spawn().await;
    app.submit_passage(&app.register_install().await, passage)
        .await
}

#[tokio::test]
async fn accepts_passages_at_both_word_limits() {
    for sentence_count in [5, 150] {
        let response = submit_as_new_install(&TEN_WORD_SENTENCE.repeat(sentence_count)).await;

        assert_eq!(response.status, 200, "{}", response.body);
    }
}

#[tokio::test]
async fn accepts_passage_with_control_characters() {
    let response = submit_as_new_install(&PASSAGE.replacen(' ', " \0\u{1B}", 1)).await;

    assert_eq!(response.status, 200, "{}", response.body);
}

#[tokio::test]
async fn rejects_passage_below_minimum_word_count() {
    let passage = TEN_WORD_SENTENCE.repeat(5).replacen("home ", "", 1);

    submit_as_new_install(&passage)
        .await
        .assert_error(422, "passage_too_short");
}

#[tokio::test]
async fn rejects_passage_above_maximum_word_count() {
    let passage = TEN_WORD_SENTENCE.repeat(150) + "Amen.";

    submit_as_new_install(&passage)
        .await
        .assert_error(422, "passage_too_long");
}

#[tokio::test]
async fn rejects_passage_in_another_language() {
    let passage = "Der Küster schloss das Tor und ging durch den Regen nach Hause. ".repeat(6);

    submit_as_new_install(&passage)
        .await
        .assert_error(422, "not_english");
}

#[tokio::test]
async fn rejects_source_code() {
    let passage = "for (let i = 0; i < rows.length; i++) { total += rows[i].price; }\n".repeat(8);

    submit_as_new_install(&passage)
        .await
        .assert_error(422, "not_prose");
}

#[tokio::test]
async fn rejects_body_token_that_differs_from_bearer_token() {
    let app = TestApp::spawn().await;
    let body = json!({ "passage": PASSAGE, "installToken": app.register_premium_install().await });
    let request = app
        .post("/analysis")
        .bearer_auth(app.register_install().await);

    request
        .json(&body)
        .fetch()
        .await
        .assert_error(400, "token_mismatch");
}
