//! Decides whether a quotation mark opens a quotation, closes one or is an apostrophe.

use super::paragraphs::is_formatting;
use super::token::Token;
use crate::lexicon::Category;

const OPENING_SHAPES: [char; 5] = ['“', '‘', '„', '«', '‹'];
const CLOSING_SHAPES: [char; 4] = ['”', '’', '»', '›'];

pub(super) enum MarkRole {
    Opening,
    Closing,
    Either,
    ClosingOrApostrophe,
    Apostrophe,
}

/// Classifies a quotation mark by its neighbours, since its shape depends on keyboard and country.
/// The shape decides only where the neighbours do not.
pub(super) fn classify_mark(text: &str, tokens: &[Token], index: usize) -> MarkRole {
    let mark = &tokens[index];
    let before = text[..mark.start].trim_end_matches(is_formatting);
    let after = text[mark.end..].trim_start_matches(is_formatting);
    let has_space_before = before.is_empty() || before.ends_with(char::is_whitespace);
    let has_space_after = after.is_empty() || after.starts_with(char::is_whitespace);
    let precedes_word = after.starts_with(char::is_alphanumeric);

    if mark.is(Category::SingleQuote) {
        let is_elision = precedes_word
            && (text[mark.start..].starts_with('’')
                || after.starts_with(|next: char| next.is_ascii_digit())
                || tokens
                    .get(index + 1)
                    .is_some_and(|next| next.is(Category::Elision)));
        if is_elision {
            return MarkRole::Apostrophe;
        }
        if before.ends_with(char::is_alphanumeric) {
            return MarkRole::ClosingOrApostrophe;
        }
    }
    let has_closing_shape = text[mark.start..].starts_with(CLOSING_SHAPES);
    match (has_space_before, has_space_after) {
        (true, false) if precedes_word || !has_closing_shape => MarkRole::Opening,
        (false, _) if !precedes_word => MarkRole::Closing,
        _ if has_closing_shape => MarkRole::Closing,
        _ if text[mark.start..].starts_with(OPENING_SHAPES) => MarkRole::Opening,
        _ => MarkRole::Either,
    }
}
