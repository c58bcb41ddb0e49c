//! Pairs quotation marks into quotations.

use super::Span;
use super::quotation_marks::{MarkRole, classify_mark};
use super::speech::{find_sentence_end, find_tag_start};
use super::token::{LetterCase, Token};
use crate::lexicon::Category;

/// A dialogue tag further than this from an unclosed mark belongs to other speech.
const MAX_UNCLOSED_TOKEN_COUNT: usize = 40;

/// Finds the quotations whose marks have the category `style`. Quotations can nest, and one
/// speaker's consecutive paragraphs are one quotation.
pub(super) fn find_quotations(
    text: &str,
    tokens: &[Token],
    paragraphs: &[Span],
    style: Category,
) -> Vec<Span> {
    let iter_marks = |paragraph: &Span| {
        paragraph
            .clone()
            .filter(move |&index| tokens[index].is(style))
            .map(|index| (index, classify_mark(text, tokens, index)))
    };
    let mut quotations = Vec::new();
    let mut stack: Vec<OpenQuotation> = Vec::new();
    let mut is_reopened = false;
    for (paragraph_index, paragraph) in paragraphs.iter().enumerate() {
        for (index, role) in iter_marks(paragraph).skip(usize::from(is_reopened)) {
            match (role, stack.last_mut()) {
                (MarkRole::Closing | MarkRole::Either, Some(_)) => {
                    quotations.extend(stack.pop().map(|open| open.start..index + 1));
                }
                (MarkRole::ClosingOrApostrophe, Some(open)) => {
                    open.possible_end.get_or_insert(index + 1);
                }
                (MarkRole::Opening | MarkRole::Either, outer) => {
                    if let Some(outer) = outer {
                        outer.next_start.get_or_insert(index);
                    }
                    let closed = stack.pop_if(|outer| outer.possible_end.is_some());
                    quotations.extend(closed.and_then(|open| open.infer_span(tokens, paragraph)));
                    stack.push(OpenQuotation::new(index));
                }
                _ => {}
            }
        }

        let next_mark = paragraphs
            .get(paragraph_index + 1)
            .and_then(|next| iter_marks(next).next());
        if let Some((_, MarkRole::Closing)) = next_mark {
            is_reopened = false;
            continue;
        }
        let precedes_mark = next_mark.is_some_and(|(index, _)| index == paragraph.end);
        let reopened = stack.pop_if(|open| precedes_mark && open.can_continue(tokens, paragraph));
        is_reopened = reopened.is_some();
        quotations.extend(
            stack
                .drain(..)
                .filter_map(|open| open.infer_span(tokens, paragraph)),
        );
        stack.extend(reopened.map(|open| OpenQuotation::new(open.start)));
    }
    quotations
}

struct OpenQuotation {
    start: usize,
    /// The end of the quotation if a mark that may be an apostrophe is the closing mark.
    possible_end: Option<usize>,
    /// The next opening mark, which ends this quotation if no closing mark is left for it.
    next_start: Option<usize>,
}

impl OpenQuotation {
    fn new(start: usize) -> Self {
        Self {
            start,
            possible_end: None,
            next_start: None,
        }
    }

    /// A single mark before a lower-case word may be a dropped letter, as in `'ouse`. A mark in
    /// mid-clause quotes a name or a phrase, as in `known as “Old Tom`.
    fn opens_speech(&self, tokens: &[Token], paragraph: &Span) -> bool {
        let may_be_elision = tokens[self.start].is(Category::SingleQuote)
            && tokens
                .get(self.start + 1)
                .is_none_or(|next| next.case == LetterCase::Lower);
        let is_mid_clause = tokens[paragraph.start..self.start]
            .last()
            .is_some_and(|previous| {
                previous.is(Category::Word) && !previous.is(Category::SpeechVerb)
            });
        !may_be_elision && !is_mid_clause
    }

    /// Whether the speaker can still be speaking at the end of `paragraph`.
    fn can_continue(&self, tokens: &[Token], paragraph: &Span) -> bool {
        let span = self.get_longest_span(paragraph);
        // Long speech can report other speech, tags included.
        let ends_at_tag = (self.next_start.is_some() || span.len() <= MAX_UNCLOSED_TOKEN_COUNT)
            && find_tag_start(tokens, &span).is_some();
        self.start < paragraph.start
            || self.possible_end.is_none() && self.opens_speech(tokens, paragraph) && !ends_at_tag
    }

    fn get_longest_span(&self, paragraph: &Span) -> Span {
        self.start..self.next_start.unwrap_or(paragraph.end)
    }

    /// Ends a quotation that has no certain closing mark in `paragraph`. A forgotten mark makes
    /// speech up to the dialogue tag or else of one sentence, not of the rest of the paragraph.
    fn infer_span(self, tokens: &[Token], paragraph: &Span) -> Option<Span> {
        let span = self.get_longest_span(paragraph);
        let end = match self.possible_end {
            Some(end) => end,
            None if self.start < paragraph.start => span.end,
            None if !self.opens_speech(tokens, paragraph) => return None,
            None => find_tag_start(tokens, &span)
                .filter(|tag_start| tag_start - self.start <= MAX_UNCLOSED_TOKEN_COUNT)
                .unwrap_or_else(|| find_sentence_end(tokens, span)),
        };
        Some(self.start..end)
    }
}
