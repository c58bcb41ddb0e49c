//! Short sentences of narration are repeatedly set as paragraphs of their own.

use crate::document::{Document, Sentence, Span, Token};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::selection::{Window, get_members, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "short_paragraph_density",
    dimension: Dimension::Rhythm,
    title: "Every line a drumroll",
    essay_id: EssayId::Dread,
    severity: Severity::Moderate,
    patterns: "",
    select_matches,
    reasons: &[
        "“{quote}” is the first of {count} short lines that each get a paragraph to themselves. \
         White space is a drumroll, and it works once. Fold all but the strongest back into the \
         prose.",
        "From “{quote}” onward you set {count} short sentences apart as paragraphs. Emphasis \
         that is used so often stops being emphasis. Keep one at most.",
        "“{quote}” stands alone on its line, as {count} sentences do in this stretch. The layout \
         is claiming a weight that the words should earn. Let it arrive in mid-paragraph.",
    ],
};

const MIN_PARAGRAPH_COUNT: usize = 4;
const MAX_WORD_COUNT: usize = 8;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    if has_habitual_breaks(document) || has_unquoted_dialogue(document) {
        return Vec::new();
    }
    let paragraphs: Vec<Match> = document
        .sentences
        .iter()
        .enumerate()
        .filter(|&(index, sentence)| {
            is_short_paragraph(document, sentence) && !is_near_speech(document, index)
        })
        .map(|(_, sentence)| Match::new(sentence.words.clone()))
        .collect();
    let mut clusters = select_clusters(
        document,
        &paragraphs,
        MIN_PARAGRAPH_COUNT,
        Window::Words(200),
    );
    clusters.retain(|cluster| !has_refrain(document, cluster));
    clusters
}

/// Whether two consecutive members of `cluster` have the same words.
fn has_refrain(document: &Document, cluster: &Match) -> bool {
    let iter_forms = |span: &Span| document.get_tokens(span).iter().map(|token| token.form);
    get_members(cluster)
        .array_windows()
        .any(|[span, next]| iter_forms(span).eq(iter_forms(next)))
}

/// Whether half of the longer narrated sentences stand alone too, so that a break is no emphasis.
fn has_habitual_breaks(document: &Document) -> bool {
    let long_sentences = document
        .sentences
        .iter()
        .filter(|sentence| !sentence.has_speech && sentence.word_count > MAX_WORD_COUNT);
    let paragraph_count = long_sentences
        .clone()
        .filter(|sentence| sentence.is_whole_paragraph())
        .count();
    2 * paragraph_count >= long_sentences.count()
}

/// Whether the passage tags speech that has no quotation marks, so that a short line may be spoken.
fn has_unquoted_dialogue(document: &Document) -> bool {
    !document
        .sentences
        .iter()
        .any(|sentence| sentence.has_speech)
        && document.sentences.iter().any(|sentence| {
            sentence.is_whole_paragraph()
                && ends_in_speech_tag(document.get_tokens(&sentence.words))
        })
}

/// Whether `tokens` end in a comma, a subject of one or two words and a speech verb.
fn ends_in_speech_tag(tokens: &[Token]) -> bool {
    matches!(
        tokens,
        [.., comma, _, verb] | [.., comma, _, _, verb]
            if comma.is(Category::Comma) && verb.is(Category::SpeechVerb)
    )
}

/// Whether `tokens` start with a speaker's label, as in "A. Yes" or "Clerk: Sit".
fn starts_with_label(tokens: &[Token]) -> bool {
    matches!(
        tokens,
        [label, mark, _, ..]
            if !label.is(Category::Honorific) && mark.is_any(&[Category::Period, Category::Colon])
    )
}

/// Excludes a cited text, a signature, a log entry or a line of a transcript, which is set apart by
/// convention.
fn is_short_paragraph(document: &Document, sentence: &Sentence) -> bool {
    let tokens = document.get_tokens(&sentence.tokens);
    sentence.is_whole_paragraph()
        && !document.follows_category(&sentence.tokens, Category::Colon)
        && sentence.word_count <= MAX_WORD_COUNT
        && tokens
            .last()
            .is_some_and(|mark| mark.is_terminator() || mark.is(Category::Ellipsis))
        && !document.has_category(&sentence.words, Category::Number)
        && !starts_with_label(document.get_tokens(&sentence.words))
        && (!document.has_category(&sentence.words, Category::Name)
            || document.has_category(&sentence.words, Category::Verb))
}

/// Whether the sentence at `sentence_index`, or one next to it, has speech. A beat between two
/// speeches needs its own paragraph.
fn is_near_speech(document: &Document, sentence_index: usize) -> bool {
    let end = (sentence_index + 2).min(document.sentences.len());
    document.sentences[sentence_index.saturating_sub(1)..end]
        .iter()
        .any(|sentence| sentence.has_speech)
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn accepts_diary_that_sets_every_sentence_apart() {
        assert_no_finding(
            &RULE,
            "I am tired.\n\nJohn says that I must not think about the paper.\n\nI will \
             rest.\n\nHe is kind.",
        );
    }

    #[test]
    fn flags_recurring_short_paragraphs() {
        assert_quotes(
            &RULE,
            "The bed had been made and the lamp was still lit. I waited.\n\nI opened the \
             door.\n\nShe was gone.\n\nGone.\n\nSo was the child.",
            &["I opened the door"],
        );
    }

    #[test]
    fn accepts_single_short_paragraph() {
        assert_no_finding(
            &RULE,
            "The bed had been made and the lamp was still lit. I waited.\n\nShe was gone.",
        );
    }

    #[test]
    fn accepts_beats_between_speeches() {
        assert_no_finding(
            &RULE,
            "The bed had been made and the lamp was still lit. I waited.\n\nShe \
             sat.\n\n“Well?”\n\nHe coughed.\n\n“Nothing.”\n\nShe rose.",
        );
    }

    #[test]
    fn accepts_dated_log_entries() {
        assert_no_finding(
            &RULE,
            "We cleared the harbour at noon with a fair wind. Rain.\n\nWind rose at 4.\n\nTwo \
             men sick.\n\nOne man missing.",
        );
    }

    #[test]
    fn accepts_dialogue_without_quotation_marks() {
        assert_no_finding(
            &RULE,
            "He made a fire of greasewood and lifted the boy down. He ate.\n\nPa, the boy \
             said.\n\nHush now.\n\nIt is cold.\n\nGo to sleep.",
        );
    }

    #[test]
    fn accepts_transcript() {
        assert_no_finding(
            &RULE,
            "The witness was sworn at ten and gave her name. She sat.\n\nQ. You saw it?\n\nA. I \
             did.\n\nQ. Was it moving?\n\nA. It was.",
        );
    }

    #[test]
    fn accepts_refrain() {
        assert_no_finding(
            &RULE,
            "The bed had been made and the lamp was still lit. I waited.\n\nShe \
             walked.\n\nShe walked.\n\nShe walked.\n\nShe stopped.",
        );
    }
}
