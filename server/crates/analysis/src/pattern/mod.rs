//! Token patterns: the notation in which rules describe a phrase within one sentence.
//!
//! A pattern is one line of elements separated by spaces.
//!
//! | Element | Matches |
//! |---|---|
//! | `creep` | Any inflection of the lemma. |
//! | `crept` | Only that form. |
//! | `@emotion` | A token of the category. |
//! | `_` | Any word except a conjunction, a subordinator or a negator. |
//! | `fog\|@weather` | Either alternative. |
//! | `@noun!@body!thing` | The first term, unless a term after `!` matches. |
//! | `{@emotion}` | A noun phrase whose head matches the term. |
//! | `term?`, `term*3` | The term at most once, or at most three times. `_` and `@word` are lazy. |
//! | `name:term` | The term, captured for `{name}` in a reason. Of a noun phrase, its head. |
//! | `name=text` | Nothing. It captures `text` for `{name}` in a reason. |
//! | `( a b / c )` | Either sequence. Groups do not nest. |
//! | `[` and `]` | Nothing. They limit the quote, which is otherwise the whole match. |
//! | `^` | The start of the sentence. |
//! | `$` | The end of a clause: punctuation, a conjunction or the end of the sentence is next. |
//! | `!term`, `<!term` | Nothing, provided that the next, or the previous, token is not the term. |
//!
//! A pattern may start with one directive. `~` and `+` mark a phrase that a good writer may use.
//!
//! | Directive | The pattern counts |
//! |---|---|
//! | `~` | Only if the same rule has another match nearby. |
//! | `+` | Only where matches of any rule are frequent. `report/evidence.rs` has the thresholds. |
//! | `SPEECH` | In speech instead of narration. |

mod index;
mod matcher;
mod parser;
mod resolution;

pub(crate) use index::PatternIndex;
pub(crate) use resolution::remove_overlaps;

use crate::document::{Span, Token};
use crate::lexicon::{CategorySet, WordId};

/// How strongly a match indicates a fault, strongest first.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
pub(crate) enum Evidence {
    /// The match is a fault in any context.
    Sufficient,
    /// The match is a fault because the same rule has another match nearby.
    Recurrent,
    /// The match is a fault only among other matches, of any rule.
    Contextual,
}

/// A candidate finding.
#[derive(Debug, Clone)]
pub(crate) struct Match {
    /// The tokens to quote.
    pub span: Span,
    /// The tokens of the run of sentences that `span` opens, if the whole run is the fault.
    pub run: Option<Span>,
    /// Values for the placeholders in the rule's reasons.
    pub captures: Vec<(&'static str, Capture)>,
    pub evidence: Evidence,
}

#[derive(Debug, Clone)]
pub(crate) enum Capture {
    Phrase(Span),
    PhraseList(Vec<Span>),
    Number(usize),
    Literal(&'static str),
}

impl Match {
    pub fn new(span: Span) -> Self {
        Self {
            span,
            run: None,
            captures: Vec::new(),
            evidence: Evidence::Sufficient,
        }
    }

    pub fn with_capture(mut self, name: &'static str, capture: Capture) -> Self {
        self.captures.push((name, capture));
        self
    }

    /// Lowers the evidence to [`Evidence::Contextual`] if `condition` holds.
    pub fn mark_contextual_if(mut self, condition: bool) -> Self {
        if condition {
            self.evidence = Evidence::Contextual;
        }
        self
    }

    pub fn get_capture(&self, name: &str) -> Option<&Capture> {
        self.captures
            .iter()
            .find(|(key, _)| *key == name)
            .map(|(_, capture)| capture)
    }

    pub fn has_capture(&self, name: &str) -> bool {
        self.get_capture(name).is_some()
    }
}

struct Pattern {
    elements: Vec<Element>,
    applies_to_speech: bool,
    evidence: Evidence,
}

enum Element {
    Tokens {
        term: Term,
        min_count: usize,
        max_count: usize,
        is_lazy: bool,
        capture_name: Option<&'static str>,
    },
    NounPhrase {
        head: Term,
        capture_name: Option<&'static str>,
    },
    LiteralCapture {
        name: &'static str,
        text: &'static str,
    },
    NotBefore(Term),
    NotAfter(Term),
    SentenceStart,
    ClauseEnd,
    QuoteStart,
    QuoteEnd,
}

struct Term {
    included: WordSet,
    excluded: WordSet,
}

impl Term {
    fn matches(&self, token: &Token) -> bool {
        self.included.contains(token) && !self.excluded.contains(token)
    }
}

#[derive(Clone, Default)]
struct WordSet {
    words: Vec<WordId>,
    categories: CategorySet,
}

impl WordSet {
    fn contains(&self, token: &Token) -> bool {
        self.categories.intersects(&token.categories)
            || self
                .words
                .iter()
                .any(|&word| word == token.lemma || word == token.form)
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::document::Document;

    fn find_quotes<'a>(pattern: &'static str, text: &'a str) -> Vec<&'a str> {
        let document = Document::parse(text);
        let matches = PatternIndex::new([pattern])
            .find_matches(&document)
            .remove(0);
        matches
            .iter()
            .map(|found| &text[document.get_byte_range(&found.span)])
            .collect()
    }

    #[test]
    fn lemma_matches_every_inflection() {
        assert_eq!(
            find_quotes("fog creep", "Fog crept in. Fogs creep."),
            ["Fog crept", "Fogs creep"]
        );
    }

    #[test]
    fn gap_does_not_cross_a_conjunction() {
        assert!(find_quotes("fog _*2 creep", "He left the fog and crept in.").is_empty());
    }

    #[test]
    fn brackets_limit_the_quote() {
        assert_eq!(
            find_quotes("the [ fog ] ( lift / roll in )", "The fog rolled in."),
            ["fog"]
        );
    }

    #[test]
    fn noun_phrase_is_tested_by_its_head() {
        let text = "The weight of her old grief. The weight of her love letters.";
        assert_eq!(
            find_quotes("weight of {@emotion}", text),
            ["weight of her old grief"]
        );
    }

    #[test]
    fn noun_phrase_includes_coordinated_modifiers() {
        assert_eq!(
            find_quotes("of {@emotion}", "She spoke of her long and bitter grief."),
            ["of her long and bitter grief"]
        );
    }

    #[test]
    fn noun_phrase_continues_after_a_plural_possessive() {
        for apostrophe in ['\'', '’', '\u{2BC}'] {
            let phrase = format!("of her parents{apostrophe} grief");
            assert_eq!(
                find_quotes("of {@emotion}", &format!("She spoke {phrase}.")),
                [&phrase]
            );
        }
    }

    #[test]
    fn contraction_matches_its_full_form() {
        assert_eq!(
            find_quotes("could not move", "She couldn’t move."),
            ["couldn’t move"]
        );
    }

    #[test]
    fn match_does_not_split_a_compound() {
        assert!(find_quotes("the fog", "The fog-bell rang.").is_empty());
    }

    #[test]
    fn recurrent_pattern_ignores_a_single_use() {
        assert!(find_quotes("~ fog", "The fog lifted.").is_empty());
    }

    #[test]
    fn recurrent_pattern_matches_nearby_uses() {
        assert_eq!(
            find_quotes("~ fog", "The fog lifted. The fog fell."),
            ["fog", "fog"]
        );
    }

    #[test]
    fn recurrent_pattern_yields_to_an_overlapping_match() {
        assert_eq!(
            find_quotes("~ thick fog\nfog creep", "Thick fog crept in."),
            ["fog crept"]
        );
    }

    #[test]
    fn negated_phrase_does_not_match() {
        assert!(find_quotes("eerie silence", "It was not an eerie silence.").is_empty());
    }

    #[test]
    fn word_mentioned_as_a_word_does_not_match() {
        assert!(find_quotes("eerie", "She struck out the word eerie.").is_empty());
    }
}
