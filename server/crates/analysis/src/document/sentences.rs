//! Splits a paragraph's tokens into sentences.

use std::ops::Range;

use super::quotation_marks::{MarkRole, classify_mark};
use super::speech::starts_with_tag;
use super::token::{LetterCase, Token, contains_any};
use crate::lexicon::Category;

/// Returns the token range of each sentence in `paragraph`. Each sentence has at least one word.
pub(super) fn split_sentences(
    text: &str,
    tokens: &[Token],
    paragraph: &Range<usize>,
) -> Vec<Range<usize>> {
    let tokens = &tokens[..paragraph.end];
    let mut sentences = Vec::new();
    let mut start = paragraph.start;
    let mut previous_word_index = None;
    for index in paragraph
        .clone()
        .filter(|&index| tokens[index].is(Category::Word))
    {
        if let Some(previous_index) = previous_word_index.replace(index)
            && is_boundary(text, tokens, previous_index + 1..index)
        {
            let end = (previous_index + 2..index)
                .find(|&mark_index| is_opening_mark(text, tokens, mark_index))
                .unwrap_or(index);
            sentences.push(start..end);
            start = end;
        }
    }
    sentences.push(start..paragraph.end);
    sentences
}

fn is_opening_mark(text: &str, tokens: &[Token], index: usize) -> bool {
    let mark = &tokens[index];
    mark.is(Category::OpeningBracket)
        || mark.is_quotation_mark()
            && text[tokens[index - 1].end..mark.start].contains(char::is_whitespace)
            && !matches!(classify_mark(text, tokens, index), MarkRole::Closing)
}

/// Whether a sentence ends in `gap`, the punctuation between two words.
fn is_boundary(text: &str, tokens: &[Token], gap: Range<usize>) -> bool {
    let (word, marks, next_word) = (
        &tokens[gap.start - 1],
        &tokens[gap.clone()],
        &tokens[gap.end],
    );
    if marks.is_empty() {
        return false;
    }
    let has_mark = |category: Category| contains_any(marks, &[category]);
    if has_mark(Category::Comma) || has_mark(Category::Semicolon) {
        return false;
    }
    let next_is_capitalized = next_word.case != LetterCase::Lower;
    let ends_speech = word.is_speech && !next_word.is_speech;

    if let [mark] = marks
        && mark.is(Category::Period)
    {
        let is_letter =
            word.end - word.start == 1 && !word.is_any(&[Category::Number, Category::Subject]);
        let is_initial = is_letter && word.case == LetterCase::Capitalized;
        if word.is(Category::Honorific) || is_initial {
            return false;
        }
        let is_spaced = text[mark.end..next_word.start].contains(char::is_whitespace);
        return next_is_capitalized || is_spaced && !is_letter && !word.is(Category::Abbreviation);
    }
    if has_mark(Category::Period) {
        return next_is_capitalized || next_word.is(Category::Number);
    }
    let has_terminator = marks.iter().any(Token::is_terminator);
    if ends_speech {
        let breaks_off = marks[0].is_any(&[Category::Dash, Category::Ellipsis]);
        return (has_terminator || breaks_off)
            && next_is_capitalized
            && !starts_with_tag(&tokens[gap.end..]);
    }
    next_is_capitalized && (has_terminator || has_mark(Category::Ellipsis))
}

#[cfg(test)]
mod tests {
    use crate::document::Document;

    fn list_sentences(text: &str) -> Vec<&str> {
        let document = Document::parse(text);
        let spans = document.sentences.iter().map(|sentence| &sentence.tokens);
        spans
            .map(|span| &text[document.get_byte_range(span)])
            .collect()
    }

    #[test]
    fn abbreviation_is_not_a_sentence_boundary() {
        let text = "Mrs. Orme and the Rev. J. H. Vane dug a 6 ft. trench at St. Bride’s.";
        assert_eq!(list_sentences(text), [text]);
    }

    #[test]
    fn abbreviation_can_end_a_sentence() {
        assert_eq!(
            list_sentences("He packed salt, nails, etc. The mare balked. So did I. Nobody rode."),
            [
                "He packed salt, nails, etc.",
                "The mare balked.",
                "So did I.",
                "Nobody rode."
            ]
        );
    }

    #[test]
    fn tag_belongs_to_the_quoted_question() {
        assert_eq!(
            list_sentences("“Is he dead?” she asked. “He is.” The clock struck."),
            ["“Is he dead?” she asked.", "“He is.”", "The clock struck."]
        );
    }

    #[test]
    fn tag_that_starts_with_a_name_belongs_to_the_quoted_question() {
        assert_eq!(list_sentences("“Is he dead?” Ada asked.").len(), 1);
    }

    #[test]
    fn interrupted_dialogue_is_one_sentence() {
        assert_eq!(
            list_sentences("“It was never”—she trimmed the wick—“a nursery.”").len(),
            1
        );
    }

    #[test]
    fn full_stop_ends_a_sentence_typed_without_capitals() {
        assert_eq!(
            list_sentences("he knocked. nobody came."),
            ["he knocked.", "nobody came."]
        );
    }
}
