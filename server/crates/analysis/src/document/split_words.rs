//! Rejoins words that line-end hyphenation or Markdown emphasis has split.

use std::borrow::Cow;
use std::ops::Range;

use super::tokenizer::split_contraction;
use crate::lexicon::{Category, Entry, LEXICON};
use crate::words::{EMPHASIS_MARKS, HYPHENS, find_words, is_apostrophe, normalize_word};

/// Yields the ranges of [`find_words`], merging those that are fragments of one word.
pub(super) fn find_whole_words(text: &str) -> impl Iterator<Item = Range<usize>> {
    let mut fragments = find_words(text).peekable();
    std::iter::from_fn(move || {
        let mut last = fragments.next()?;
        let start = last.start;
        while let Some(next) = fragments.next_if(|next| is_split_word(text, &last, next)) {
            last = next;
        }
        Some(start..last.end)
    })
}

/// Removes white space and emphasis from `word`. The hyphen before a break is kept only where it
/// joins known words that do not form one known word: `pitch-\nblack`, but not `with-\nout`.
pub(crate) fn join_fragments(word: &str) -> Cow<'_, str> {
    if !word.contains(|character: char| {
        character.is_whitespace() || EMPHASIS_MARKS.contains(&character)
    }) {
        return Cow::Borrowed(word);
    }
    let word = word.replace(EMPHASIS_MARKS, "");
    let mut fragments = word.split_whitespace().peekable();
    let mut joined = String::new();
    while let Some(fragment) = fragments.next() {
        let stem = fragment.trim_end_matches(HYPHENS);
        let keeps_hyphen = fragments.peek().is_some_and(|next| is_compound(stem, next));
        joined.push_str(if keeps_hyphen { fragment } else { stem });
    }
    Cow::Owned(joined)
}

/// Whether `left` and `right` are one word, as in `*Ada*’s`, `si- \n  lence` and `si- lence`.
fn is_split_word(text: &str, left: &Range<usize>, right: &Range<usize>) -> bool {
    if right.start - left.end < 2 || text[left.end..].starts_with([',', '.']) {
        return false;
    }
    let gap = &text[left.end..right.start];
    let mark = gap.trim_matches(EMPHASIS_MARKS);
    if mark
        .parse()
        .is_ok_and(|mark| is_apostrophe(mark) || HYPHENS.contains(&mark))
    {
        return true;
    }
    let (left, right) = (&text[left.clone()], &text[right.clone()]);
    let is_spaced_hyphen = gap
        .strip_prefix(HYPHENS)
        .is_some_and(|rest| rest.trim().is_empty());
    if !is_spaced_hyphen || !right.starts_with(char::is_lowercase) {
        return false;
    }
    // A hyphen and a space can also be a dash: `the door- it was open`, `for me- at least`.
    let is_known = find_entry(&[left, right].concat()).is_some();
    if gap.contains(['\n', '\r']) {
        is_known || !is_function_word(right)
    } else {
        is_known && !(is_function_word(left) && is_function_word(right))
    }
}

fn is_function_word(word: &str) -> bool {
    find_entry(word).is_some_and(|entry| entry.categories.contains(Category::Function))
}

fn is_compound(left: &str, right: &str) -> bool {
    let left = left.rsplit_once(HYPHENS).map_or(left, |(_, last)| last);
    let right = right.split_once(HYPHENS).map_or(right, |(first, _)| first);
    find_entry(left).is_some()
        && find_entry(right).is_some()
        && find_entry(&[left, right].concat()).is_none()
}

fn find_entry(word: &str) -> Option<&'static Entry> {
    let mut normalized = String::new();
    normalize_word(word, &mut normalized);
    LEXICON.get_entry(split_contraction(&normalized).0)
}
