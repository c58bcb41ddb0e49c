//! The definition of a word. The app implements the same definition as a regular expression, and
//! both are tested against `tests/fixtures/word-counts.json`.

use std::ops::Range;

use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

const APOSTROPHES: [char; 5] = ['\'', '’', '‘', '´', '`'];
pub(crate) const HYPHENS: [char; 3] = ['-', '\u{2010}', '\u{2011}'];
pub(crate) const EMPHASIS_MARKS: [char; 2] = ['*', '_'];
const SOFT_HYPHEN: char = '\u{AD}';

/// Counts the words in `text`. A compound, a contraction or a number is one word.
pub fn count_words(text: &str) -> usize {
    find_words(text).count()
}

/// Yields the byte range of each word in `text`.
pub(crate) fn find_words(text: &str) -> impl Iterator<Item = Range<usize>> {
    let mut offset = 0;
    std::iter::from_fn(move || {
        let start = offset + text[offset..].find(char::is_alphanumeric)?;
        offset = text.len() - skip_word(&text[start..]).len();
        Some(start..offset)
    })
}

/// Replaces `normalized` with the lexicon's spelling of `word`: lower case, without accents,
/// ligatures or invisible characters, and with ASCII apostrophes and hyphens.
pub(crate) fn normalize_word(word: &str, normalized: &mut String) {
    normalized.clear();
    if word.bytes().all(|byte| byte.is_ascii_alphanumeric()) {
        normalized.push_str(word);
        normalized.make_ascii_lowercase();
        return;
    }
    let characters = word
        .chars()
        .filter(|&character| !is_invisible(character))
        .map(|character| match character {
            _ if is_apostrophe(character) => '\'',
            _ if HYPHENS.contains(&character) => '-',
            _ => character,
        })
        .stream_safe()
        .nfkd()
        .filter(|&character| !is_combining_mark(character));
    normalized.extend(characters.flat_map(char::to_lowercase));
}

/// Includes U+02BC, which Unicode classes as a letter.
pub(crate) fn is_apostrophe(character: char) -> bool {
    character == '\u{2BC}' || APOSTROPHES.contains(&character)
}

pub(crate) fn is_invisible(character: char) -> bool {
    matches!(
        character,
        SOFT_HYPHEN | '\u{200B}'..='\u{200F}' | '\u{2060}' | '\u{FEFF}'
    )
}

/// Returns what follows the word at the start of `rest`.
fn skip_word(mut rest: &str) -> &str {
    loop {
        let ascii_length = rest.bytes().take_while(u8::is_ascii_alphanumeric).count();
        rest = &rest[ascii_length..];
        if rest.starts_with(' ') {
            return rest;
        }
        match strip_joiner(rest).or_else(|| rest.strip_prefix(is_word_continuation)) {
            Some(remainder) => rest = remainder,
            None => return rest,
        }
    }
}

fn is_word_continuation(character: char) -> bool {
    character.is_alphanumeric() || is_invisible(character) || is_combining_mark(character)
}

/// Strips punctuation that joins two parts of one word, such as in `o’-the`, `si-\nlence`, `3:15`.
fn strip_joiner(text: &str) -> Option<&str> {
    if let Some(rest) = text.strip_prefix(['.', ',', ':']) {
        return rest
            .starts_with(|next: char| next.is_ascii_digit())
            .then_some(rest);
    }
    let rest = strip_line_end_hyphen(text).unwrap_or_else(|| {
        let rest = text.strip_prefix(APOSTROPHES).unwrap_or(text);
        rest.strip_prefix(HYPHENS)
            .map_or(rest, |rest| rest.strip_prefix(APOSTROPHES).unwrap_or(rest))
    });
    (rest.len() < text.len() && rest.starts_with(char::is_alphanumeric)).then_some(rest)
}

fn strip_line_end_hyphen(text: &str) -> Option<&str> {
    let rest = text.strip_prefix(['-', '\u{2010}', SOFT_HYPHEN])?;
    rest.strip_prefix('\r').unwrap_or(rest).strip_prefix('\n')
}
