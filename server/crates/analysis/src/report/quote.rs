//! Completes a quote that would otherwise stop inside a noun phrase.

use crate::document::{Document, Span, find_noun_phrase_head};
use crate::lexicon::Category;

/// A shorter quote is a set phrase, which is complete as it stands.
const MIN_TOKEN_COUNT: usize = 5;

/// Extends `span` over the complement of its last noun, if the complement ends the clause, as in
/// "a monument to the glories [of empire]". A concrete noun is complete without one.
pub(super) fn complete_quote(document: &Document, span: &Span) -> Span {
    let last_token = &document.tokens[span.end - 1];
    if let [marker, phrase @ ..] = document.get_following_tokens(span, 0)
        && span.len() >= MIN_TOKEN_COUNT
        && last_token.is(Category::Noun)
        && !last_token.is(Category::Concrete)
        && marker.is(Category::ComplementMarker)
        && let Some(head_index) = find_noun_phrase_head(phrase)
        && phrase
            .get(head_index + 1)
            .is_none_or(|next| next.is(Category::Punctuation))
    {
        span.start..span.end + head_index + 2
    } else {
        span.clone()
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn complete_opening(text: &str, token_count: usize) -> &str {
        let document = Document::parse(text);
        &text[document.get_byte_range(&complete_quote(&document, &(0..token_count)))]
    }

    #[test]
    fn adds_complement_that_ends_the_clause() {
        assert_eq!(
            complete_opening("A monument to the glories of empire, it fell.", 5),
            "A monument to the glories of empire"
        );
    }

    #[test]
    fn omits_subject_of_the_next_clause() {
        assert_eq!(
            complete_opening("Fear ran down her spine and the door opened.", 5),
            "Fear ran down her spine"
        );
    }

    #[test]
    fn omits_complement_of_a_concrete_noun() {
        assert_eq!(
            complete_opening("Light seeped through the curtains of the flat.", 5),
            "Light seeped through the curtains"
        );
    }

    #[test]
    fn keeps_short_quote() {
        assert_eq!(
            complete_opening("Eerie silence of the ward.", 2),
            "Eerie silence"
        );
    }
}
