//! Tells paragraph breaks from hard wraps, and drops titles and scene breaks.

use std::ops::Range;

use crate::words::{HYPHENS, count_words, find_words, is_invisible};

/// Line widths, in characters, at which text is plausibly hard-wrapped.
const WRAP_WIDTHS: Range<usize> = 20..160;
/// Line widths at which an unfinished line is a wrap even when no other line shows wrapping.
const UNFINISHED_LINE_WIDTHS: Range<usize> = 55..120;
const MAX_HEADING_WORD_COUNT: usize = 12;

pub(crate) struct Line<'a> {
    start: usize,
    /// Without surrounding white space. Never empty.
    pub text: &'a str,
    follows_blank_line: bool,
}

impl Line<'_> {
    fn measure_width(&self) -> usize {
        self.text.chars().count()
    }

    /// Whether the line stops at a word or a comma.
    pub fn is_unfinished(&self) -> bool {
        let text = self.text.trim_end_matches(is_formatting);
        let text = text.strip_suffix(HYPHENS).unwrap_or(text);
        text.ends_with(|last: char| last.is_alphanumeric() || matches!(last, ',' | ';'))
    }

    pub fn starts_in_lower_case(&self) -> bool {
        self.text
            .trim_start_matches(is_formatting)
            .starts_with(char::is_lowercase)
    }
}

/// Splits `text` into its non-blank lines.
pub(crate) fn split_lines(text: &str) -> Vec<Line<'_>> {
    let mut lines = Vec::new();
    let mut offset = 0;
    let mut follows_blank_line = false;
    for raw_line in text.split_inclusive(is_line_break) {
        let trimmed = raw_line.trim();
        if trimmed.chars().all(is_invisible) {
            let completes_crlf = raw_line == "\n" && text[..offset].ends_with('\r');
            follows_blank_line |= !completes_crlf;
        } else {
            let start = offset + raw_line.len() - raw_line.trim_start().len();
            lines.push(Line {
                start,
                text: trimmed,
                follows_blank_line,
            });
            follows_blank_line = false;
        }
        offset += raw_line.len();
    }
    lines
}

/// Returns the byte range of each paragraph of prose in `text`.
pub(super) fn split_paragraphs(text: &str) -> Vec<Range<usize>> {
    let lines = split_lines(text);
    let wrap_width = detect_wrap_width(&lines);
    let blocks: Vec<Range<usize>> = lines
        .chunk_by(|line, next| is_wrapped(line, next, wrap_width))
        .map(|block| {
            let last = &block[block.len() - 1];
            block[0].start..last.start + last.text.len()
        })
        .filter(|block| text[block.clone()].contains(char::is_alphanumeric))
        .collect();
    let has_body = blocks.len() > 1;
    blocks
        .into_iter()
        .enumerate()
        .filter(|(index, block)| !(has_body && is_heading(&text[block.clone()], *index == 0)))
        .map(|(_, block)| block)
        .collect()
}

pub(super) fn is_formatting(character: char) -> bool {
    matches!(character, '*' | '_') || is_invisible(character)
}

fn is_line_break(character: char) -> bool {
    matches!(character, '\n'..='\r' | '\u{85}' | '\u{2028}' | '\u{2029}')
}

/// Returns the width of the longest line that breaks mid-sentence, if such lines are common.
fn detect_wrap_width(lines: &[Line]) -> Option<usize> {
    let adjacent_pairs = || lines.windows(2).filter(|pair| !pair[1].follows_blank_line);
    let widths: Vec<usize> = adjacent_pairs()
        .filter(|pair| pair[0].is_unfinished() && pair[1].starts_in_lower_case())
        .map(|pair| pair[0].measure_width())
        .filter(|width| WRAP_WIDTHS.contains(width))
        .collect();
    let is_common = widths.len() * 5 >= adjacent_pairs().count();
    widths.into_iter().max().filter(|_| is_common)
}

fn is_wrapped(line: &Line, next: &Line, wrap_width: Option<usize>) -> bool {
    if line.text.starts_with('#') || !next.text.contains(char::is_alphanumeric) {
        return false;
    }
    if next.follows_blank_line {
        return line.is_unfinished() && next.starts_in_lower_case();
    }
    if next.starts_in_lower_case() && !line.text.ends_with(['.', '?', '!']) {
        return true;
    }
    let changes_speaker = !line.is_unfinished()
        && (next.text.starts_with(['—', '–', '-', '―'])
            || line.text.ends_with(['"', '”', '\'', '’'])
                && next.text.starts_with(['"', '“', '\'', '‘']));
    match wrap_width {
        _ if changes_speaker => false,
        Some(width) => {
            let next_word_width = next
                .text
                .chars()
                .take_while(|&letter| letter != ' ')
                .count();
            line.measure_width() + 1 + next_word_width > width
        }
        None => line.is_unfinished() && UNFINISHED_LINE_WIDTHS.contains(&line.measure_width()),
    }
}

fn is_heading(block: &str, is_first: bool) -> bool {
    let block = block.trim_matches(is_formatting);
    let is_title_case = || {
        find_words(block).all(|word| word.len() < 5 || !block[word].starts_with(char::is_lowercase))
            && !block
                .rsplit(' ')
                .next()
                .is_some_and(|last| last.starts_with(char::is_lowercase))
    };
    let is_bare =
        block.starts_with(char::is_alphanumeric) && block.ends_with(char::is_alphanumeric);
    let is_label = ["#", "Chapter ", "CHAPTER "]
        .iter()
        .any(|prefix| block.starts_with(prefix));
    (is_label || is_bare && (is_first || is_title_case()))
        && count_words(block) <= MAX_HEADING_WORD_COUNT
}

#[cfg(test)]
mod tests {
    use super::*;

    fn list_paragraphs(text: &str) -> Vec<&str> {
        split_paragraphs(text)
            .into_iter()
            .map(|bytes| &text[bytes])
            .collect()
    }

    #[test]
    fn blank_crlf_lines_separate_paragraphs() {
        let text = "He knocked.\r\n\r\nHe waited.\r\n\r\nAn eerie silence fell.";
        assert_eq!(
            list_paragraphs(text),
            ["He knocked.", "He waited.", "An eerie silence fell."]
        );
    }

    #[test]
    fn single_newline_after_a_sentence_separates_paragraphs() {
        assert_eq!(
            list_paragraphs("She barred the door.\n“Who is it?”\nNobody spoke.").len(),
            3
        );
    }

    #[test]
    fn newline_inside_a_sentence_is_a_wrap() {
        let text = "Along the whole length of the ward an eerie\nsilence followed the matron.";
        assert_eq!(list_paragraphs(text), [text]);
    }

    #[test]
    fn full_line_that_ends_a_sentence_is_a_wrap() {
        let text =
            "The carter left the sacks by the\ngate and would not come nearer.\nNobody paid him.";
        assert_eq!(list_paragraphs(text), [text]);
    }

    #[test]
    fn titles_and_scene_breaks_are_dropped() {
        let text = "The Salt House\nHe knocked.\n\n* * *\n\n## Later\n\nHe waited.";
        assert_eq!(list_paragraphs(text), ["He knocked.", "He waited."]);
    }
}
