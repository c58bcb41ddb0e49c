//! Guards that read the words around a match.

use crate::document::Document;
use crate::lexicon::Category;
use crate::pattern::Match;

const MAX_FOLLOWING_TOKEN_DISTANCE: usize = 80;
const MAX_ATTRIBUTION_TOKEN_DISTANCE: usize = 6;
const MAX_NARRATIVE_SENTENCE_DISTANCE: usize = 2;
const MAX_SIMILE_TOKEN_DISTANCE: usize = 4;

/// Whether one of `categories` occurs soon after `found`: in the rest of its sentence or the next
/// `sentence_count` sentences, and within `MAX_FOLLOWING_TOKEN_DISTANCE`.
pub(super) fn is_followed_by(
    document: &Document,
    found: &Match,
    categories: &[Category],
    sentence_count: usize,
) -> bool {
    document
        .get_following_tokens(&found.span, sentence_count)
        .iter()
        .take(MAX_FOLLOWING_TOKEN_DISTANCE)
        .any(|token| token.is_any(categories))
}

/// Whether `category` occurs in the sentence of `found`, within `token_distance` before it and with
/// no conjunction between.
fn is_preceded_by(
    document: &Document,
    found: &Match,
    category: Category,
    token_distance: usize,
) -> bool {
    document.tokens[document.get_sentence(&found.span).tokens.start..found.span.start]
        .iter()
        .rev()
        .take(token_distance)
        .take_while(|token| !token.is(Category::Conjunction))
        .any(|token| token.is(category))
}

/// Keeps the matches in storytelling, for phrases that are legitimate in exposition: those with a
/// character or a past tense within `MAX_NARRATIVE_SENTENCE_DISTANCE`.
pub(super) fn select_in_narrative(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        let sentence_index = document.tokens[found.span.start].sentence_index;
        let mut neighbours = document.sentences
            [sentence_index.saturating_sub(MAX_NARRATIVE_SENTENCE_DISTANCE)..]
            .iter()
            .take(2 * MAX_NARRATIVE_SENTENCE_DISTANCE + 1);
        neighbours.any(|sentence| sentence.is_narrative)
    });
    matches
}

/// Keeps the matches that the narrator asserts: not those in a question, a condition or reported
/// speech.
pub(super) fn select_asserted(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        let sentence = document.get_sentence(&found.span);
        let closing_marks = sentence.words.end..sentence.tokens.end;
        !document.has_category(&closing_marks, Category::QuestionMark)
            && !is_preceded_by(
                document,
                found,
                Category::Attribution,
                MAX_ATTRIBUTION_TOKEN_DISTANCE,
            )
    });
    matches
}

/// Keeps the matches that describe the scene, and not what something in it is compared to.
pub(super) fn select_outside_similes(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        !is_preceded_by(
            document,
            found,
            Category::SimileMarker,
            MAX_SIMILE_TOKEN_DISTANCE,
        )
    });
    matches
}
