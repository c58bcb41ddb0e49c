//! Tells hard wraps from paragraph breaks.

use std::ops::Range;

use super::headings::is_section_marker;
use super::paragraphs::{Line, Spacing};

/// Line widths, in characters, at which text is plausibly hard-wrapped.
const WRAP_WIDTHS: Range<usize> = 20..160;
/// Line widths at which an unfinished line is a wrap even when no other line shows wrapping.
const UNFINISHED_LINE_WIDTHS: Range<usize> = 55..120;
/// The width of a full line relative to the median. Proportional type varies the most.
const FULL_LINE_PERCENTAGES: Range<usize> = 75..150;
/// Fewer blank lines in mid-sentence are page breaks or emphasis, not double spacing.
const MIN_DOUBLE_SPACED_WRAP_COUNT: usize = 3;

/// The layout of hard-wrapped text, measured on the lines that break mid-sentence.
struct Layout {
    /// The spacing before a line that continues a paragraph.
    spacing: Spacing,
    /// The widths that a full line can have.
    widths: Range<usize>,
    /// The lowest [`measure_unwrapped_width`] at which a line that ends a sentence is a wrap.
    min_finished_width: usize,
}

/// Yields the lines of each paragraph.
pub(super) fn group_wrapped_lines<'a>(lines: &'a [Line]) -> impl Iterator<Item = &'a [Line<'a>]> {
    let layout = detect_layout(lines);
    lines.chunk_by(move |line, next| is_wrapped(line, next, layout.as_ref()))
}

/// Returns `None` unless lines commonly break mid-sentence.
fn detect_layout(lines: &[Line]) -> Option<Layout> {
    let mut wraps: Vec<&[Line; 2]> = lines
        .array_windows()
        .filter(|[line, next]| breaks_mid_sentence(line, next) && WRAP_WIDTHS.contains(&line.width))
        .collect();
    let median_index = wraps.len().checked_sub(1)?.div_ceil(2);
    wraps.select_nth_unstable_by_key(median_index, |[line, next]| (next.spacing, line.width));
    let [median, Line { spacing, .. }] = wraps[median_index];
    let candidate_count = lines[1..]
        .iter()
        .filter(|line| line.spacing == *spacing)
        .count();
    wraps.retain(|[_, next]| next.spacing == *spacing);
    if wraps.len() * 5 < candidate_count
        || spacing.blank_line_count > 0 && wraps.len() < MIN_DOUBLE_SPACED_WRAP_COUNT
    {
        return None;
    }

    let widths = median.width * FULL_LINE_PERCENTAGES.start / 100
        ..median.width * FULL_LINE_PERCENTAGES.end / 100;
    wraps.retain(|[line, _]| widths.contains(&line.width));
    let max_width = wraps.iter().map(|[line, _]| line.width).max()?;
    let min_unwrapped_width = wraps
        .iter()
        .map(|[line, next]| measure_unwrapped_width(line, next))
        .fold(max_width + 1, usize::min);
    let is_fixed_width = min_unwrapped_width > max_width;

    // Where only a shorter line ends a paragraph, a nearly full line can end one too.
    let iter_finished_lines = || {
        lines
            .array_windows()
            .filter(|[line, _]| !line.is_unfinished())
    };
    let has_unmarked_paragraphs = is_fixed_width
        && iter_finished_lines().all(|[_, next]| next.spacing == *spacing)
        || iter_finished_lines().any(|[line, next]| {
            next.spacing == *spacing && measure_unwrapped_width(line, next) < widths.start
        });
    Some(Layout {
        spacing: *spacing,
        min_finished_width: if has_unmarked_paragraphs {
            min_unwrapped_width
        } else {
            widths.start
        },
        widths,
    })
}

fn is_wrapped(line: &Line, next: &Line, layout: Option<&Layout>) -> bool {
    if line.text.starts_with('#')
        || is_section_marker(line.text)
        || !next.text.contains(char::is_alphanumeric)
    {
        return false;
    }
    let has_wrap_spacing = layout.is_some_and(|layout| layout.spacing == next.spacing);
    if next.spacing.blank_line_count > 0 && !has_wrap_spacing {
        return breaks_mid_sentence(line, next);
    }
    if next.starts_in_lower_case() && !line.text.ends_with(['.', '?', '!']) {
        return true;
    }
    let Some(layout) = layout else {
        return line.is_unfinished() && UNFINISHED_LINE_WIDTHS.contains(&line.width);
    };
    let min_width = if line.is_unfinished() {
        layout.widths.start
    } else {
        layout.min_finished_width
    };
    has_wrap_spacing
        && !changes_speaker(line, next)
        && line.width < layout.widths.end
        && measure_unwrapped_width(line, next) >= min_width
}

fn breaks_mid_sentence(line: &Line, next: &Line) -> bool {
    line.is_unfinished() && next.starts_in_lower_case()
}

fn changes_speaker(line: &Line, next: &Line) -> bool {
    !line.is_unfinished() && next.text.starts_with(['—', '–', '-', '―'])
        || line.text.ends_with(['"', '”', '\'', '’', '»'])
            && next.text.starts_with(['"', '“', '\'', '‘', '«'])
}

/// Returns the width that `line` would have with the first word of `next` appended.
fn measure_unwrapped_width(line: &Line, next: &Line) -> usize {
    line.width
        + 1
        + next
            .text
            .chars()
            .take_while(|&letter| letter != ' ')
            .count()
}
