//! Recognizes titles, chapter headings, section numbers and scene breaks drawn with letters.

use super::paragraphs::is_formatting;
use crate::words::{count_words, find_words};

const MAX_HEADING_WORD_COUNT: usize = 12;
const LABEL_PREFIXES: [&str; 3] = ["#", "Chapter ", "CHAPTER "];
const BRACKETS: [char; 4] = ['(', ')', '[', ']'];
const QUOTATION_MARKS: [char; 9] = ['"', '“', '”', '„', '\'', '‘', '’', '«', '»'];

pub(super) fn is_heading(block: &str, is_first: bool) -> bool {
    let text = block.trim_matches(is_decoration);
    let is_bold = block.starts_with("**") && block.ends_with("**");
    let has_heading_form = LABEL_PREFIXES.iter().any(|prefix| text.starts_with(prefix))
        || is_section_marker(text)
        || is_unpunctuated(text) && is_title_case(text)
        || is_first && is_title(text, is_bold);
    has_heading_form && count_words(text) <= MAX_HEADING_WORD_COUNT
}

fn is_title(text: &str, is_bold: bool) -> bool {
    let is_set_apart =
        is_bold && text.contains(' ') || is_unpunctuated(text.trim_matches(QUOTATION_MARKS));
    is_unpunctuated(text.trim_matches(BRACKETS)) || is_set_apart && is_title_case(text)
}

/// Whether `text` is a section number or an ornament: `II.`, `- 3 -`, `-oOo-`, `x x x`.
pub(super) fn is_section_marker(text: &str) -> bool {
    let marker = text
        .strip_suffix('.')
        .unwrap_or(text)
        .trim_matches(['-', '=', ' '])
        .trim_matches(BRACKETS);
    let consists_of = |alphabet: &str| marker.chars().all(|letter| alphabet.contains(letter));
    consists_of("IVX")
        || consists_of(if marker.len() < 3 {
            "0123456789"
        } else {
            "oO0xX -"
        })
}

fn is_decoration(character: char) -> bool {
    let is_emoji =
        matches!(character, '\u{2600}'..='\u{27BF}' | '\u{FE0F}' | '\u{1F000}'..='\u{1FAFF}');
    is_emoji || character == '~' || character.is_whitespace() || is_formatting(character)
}

fn is_unpunctuated(text: &str) -> bool {
    text.starts_with(char::is_alphanumeric) && text.ends_with(char::is_alphanumeric)
}

fn is_title_case(text: &str) -> bool {
    find_words(text).all(|word| word.len() < 5 || !text[word].starts_with(char::is_lowercase))
        && !text.rsplit(char::is_whitespace).next().is_some_and(|last| {
            last.trim_start_matches(is_formatting)
                .starts_with(char::is_lowercase)
        })
}
