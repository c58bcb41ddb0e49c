//! Splits a passage into lines and paragraphs, and drops titles and scene breaks.

use std::ops::Range;

use super::headings::is_heading;
use super::wraps::group_wrapped_lines;
use crate::words::{EMPHASIS_MARKS, HYPHENS, is_invisible};

/// The white space before a line.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub(super) struct Spacing {
    pub blank_line_count: usize,
    indent_width: usize,
}

pub(crate) struct Line<'a> {
    start: usize,
    /// Without surrounding white space. Never empty.
    pub text: &'a str,
    /// In characters, including the indent.
    pub(super) width: usize,
    pub(super) spacing: Spacing,
}

impl Line<'_> {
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
    let mut blank_line_count = 0;
    for raw_line in text.split_inclusive(is_line_break) {
        let trimmed = raw_line.trim();
        if trimmed.chars().all(is_invisible) {
            let completes_crlf = raw_line == "\n" && text[..offset].ends_with('\r');
            blank_line_count += usize::from(!completes_crlf);
        } else {
            let indent = &raw_line[..raw_line.len() - raw_line.trim_start().len()];
            lines.push(Line {
                start: offset + indent.len(),
                text: trimmed,
                width: raw_line.trim_end().chars().count(),
                spacing: Spacing {
                    blank_line_count,
                    indent_width: indent.chars().count(),
                },
            });
            blank_line_count = 0;
        }
        offset += raw_line.len();
    }
    lines
}

/// Returns the byte range of each paragraph of prose in `text`.
pub(super) fn split_paragraphs(text: &str) -> Vec<Range<usize>> {
    let lines = split_lines(text);
    let blocks: Vec<Range<usize>> = group_wrapped_lines(&lines)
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

/// Whether `character` is Markdown emphasis, a bidirectional control or otherwise invisible.
pub(super) fn is_formatting(character: char) -> bool {
    EMPHASIS_MARKS.contains(&character)
        || matches!(character, '\u{202A}'..='\u{202E}' | '\u{2066}'..='\u{2069}')
        || is_invisible(character)
}

fn is_line_break(character: char) -> bool {
    matches!(character, '\n'..='\r' | '\u{85}' | '\u{2028}' | '\u{2029}')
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
