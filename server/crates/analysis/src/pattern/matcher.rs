//! Matches one pattern at one position. Every repetition is bounded, so backtracking is too.

use super::{Capture, Element, Match, Pattern};
use crate::document::{Attachment, Sentence, Span, Token, find_noun_phrase_head};
use crate::lexicon::Category;

/// How many words before a match a negator still applies to it.
const NEGATION_SCOPE: usize = 3;

/// Matches `pattern` from token index `start`, and applies the guards common to every rule.
pub(super) fn match_pattern(
    pattern: &Pattern,
    tokens: &[Token],
    sentence: &Sentence,
    start: usize,
) -> Option<Match> {
    let matcher = Matcher {
        tokens: &tokens[..sentence.tokens.end],
        sentence,
        start,
    };
    let found = matcher.match_elements(&pattern.elements, start)?;
    let is_valid = tokens[found.span.clone()]
        .iter()
        .all(|token| token.is_speech == pattern.applies_to_speech)
        && !matcher.splits_compound(&found.span)
        && !matcher.is_negated_or_mentioned();
    is_valid.then_some(Match {
        evidence: pattern.evidence,
        ..found
    })
}

struct Matcher<'a> {
    /// The document's tokens up to the end of `sentence`.
    tokens: &'a [Token],
    sentence: &'a Sentence,
    start: usize,
}

impl Matcher<'_> {
    /// The match is built on return from the recursion, so a failed attempt allocates nothing.
    fn match_elements(&self, elements: &[Element], index: usize) -> Option<Match> {
        let Some((element, rest)) = elements.split_first() else {
            return Some(Match::new(self.start..index));
        };
        let remaining = &self.tokens[index..];
        let match_rest_if =
            |condition: bool| condition.then(|| self.match_elements(rest, index))?;
        match element {
            Element::Tokens {
                term,
                min_count,
                max_count,
                is_lazy,
                capture_name,
            } => {
                let available_count = remaining
                    .iter()
                    .take(*max_count)
                    .take_while(|token| term.matches(token))
                    .count();
                let match_count = |count: usize| {
                    let found = self.match_elements(rest, index + count)?;
                    Some(add_capture(found, *capture_name, index..index + count))
                };
                let mut counts = *min_count..=available_count;
                if *is_lazy {
                    counts.find_map(match_count)
                } else {
                    counts.rev().find_map(match_count)
                }
            }
            Element::NounPhrase { head, capture_name } => {
                let head_index = find_noun_phrase_head(remaining)
                    .filter(|&offset| head.matches(&remaining[offset]))?
                    + index;
                let found = self.match_elements(rest, head_index + 1)?;
                Some(add_capture(
                    found,
                    *capture_name,
                    head_index..head_index + 1,
                ))
            }
            Element::LiteralCapture { name, text } => {
                let found = self.match_elements(rest, index)?;
                Some(found.with_capture(name, Capture::Literal(text)))
            }
            Element::NotBefore(term) => {
                match_rest_if(!remaining.first().is_some_and(|next| term.matches(next)))
            }
            Element::NotAfter(term) => match_rest_if(
                index == self.sentence.tokens.start || !term.matches(&self.tokens[index - 1]),
            ),
            Element::SentenceStart => match_rest_if(index == self.sentence.words.start),
            Element::ClauseEnd => {
                match_rest_if(remaining.first().is_none_or(|next| {
                    next.is_any(&[Category::Punctuation, Category::Conjunction])
                }))
            }
            Element::QuoteStart => {
                let found = self.match_elements(rest, index)?;
                Some(Match {
                    span: index..found.span.end,
                    ..found
                })
            }
            Element::QuoteEnd => {
                let found = self.match_elements(rest, index)?;
                Some(Match {
                    span: found.span.start..index,
                    ..found
                })
            }
        }
    }

    fn splits_compound(&self, span: &Span) -> bool {
        [span.start, span.end]
            .iter()
            .filter_map(|&index| self.tokens.get(index))
            .any(|token| token.attachment == Attachment::Hyphen)
    }

    fn is_negated_or_mentioned(&self) -> bool {
        if self.tokens[self.start].is(Category::Punctuation) {
            return false;
        }
        let preceding = &self.tokens[self.sentence.tokens.start..self.start];
        let is_mentioned = matches!(
            preceding,
            [.., article, noun] if article.is(Category::Determiner) && noun.is(Category::Mention)
        ) && !self.tokens[self.start].can_be_finite_verb();
        let clause_boundary = [
            Category::Punctuation,
            Category::Conjunction,
            Category::Subordinator,
        ];
        is_mentioned
            || preceding
                .iter()
                .rev()
                .take(NEGATION_SCOPE)
                .take_while(|token| !token.is_any(&clause_boundary))
                .any(|token| token.is(Category::Negator))
    }
}

fn add_capture(found: Match, name: Option<&'static str>, span: Span) -> Match {
    match name {
        Some(name) if !span.is_empty() => found.with_capture(name, Capture::Phrase(span)),
        _ => found,
    }
}
