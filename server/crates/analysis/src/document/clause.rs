//! Recognizes a main clause from its word classes.

use super::{Token, contains_any, find_noun_phrase_head};
use crate::lexicon::Category;

const CLAUSE_LINKS: [Category; 2] = [Category::Conjunction, Category::Subordinator];
/// The length of a link and a short adverbial, such as "and sure enough".
const SHORT_PHRASE_TOKEN_COUNT: usize = 3;

/// Whether `tokens` could stand as a sentence. A doubtful case is not a main clause.
pub(crate) fn is_main_clause(tokens: &[Token]) -> bool {
    starts_with_subject_and_verb(tokens)
        && !contains_any(tokens, &[Category::Punctuation])
        && !has_fronted_phrase(tokens)
        && !has_reported_condition(tokens)
        && !lacks_complement(tokens)
}

fn starts_with_subject_and_verb(tokens: &[Token]) -> bool {
    let Some(subject_index) = find_subject_head(tokens) else {
        return false;
    };
    let mut predicate = tokens[subject_index + 1..]
        .iter()
        .skip_while(|token| token.is_any(&[Category::Adverb, Category::Negator]));
    let (Some(verb), Some(next)) = (predicate.next(), predicate.next()) else {
        return false;
    };
    verb.can_be_finite_verb() && !can_be_absolute_phrase(&tokens[0], verb, next)
}

fn find_subject_head(tokens: &[Token]) -> Option<usize> {
    let first = tokens.first()?;
    if first.is_any(&[Category::Verb, Category::Adverb, Category::Subordinator]) {
        None
    } else if first.is(Category::Subject) {
        Some(0)
    } else {
        find_noun_phrase_head(tokens)
    }
}

/// Whether the noun phrase that starts at `first` may be followed by a modifier in place of a verb:
/// "her cheeks wet with tears", "the job finished at last".
fn can_be_absolute_phrase(first: &Token, verb: &Token, next: &Token) -> bool {
    let has_object = next.is_any(&[Category::Determiner, Category::Possessive]);
    !first.is_any(&[Category::Subject, Category::Name])
        && verb.is_any(&[
            Category::PastParticiple,
            Category::Adjective,
            Category::Noun,
        ])
        && !verb.is(Category::Auxiliary)
        && (first.is(Category::Possessive) || !has_object)
}

/// Whether `tokens` may end in the opening phrase of a further clause: "I ate and after supper".
fn has_fronted_phrase(tokens: &[Token]) -> bool {
    let continuations = [
        Category::Subject,
        Category::Possessive,
        Category::Noun,
        Category::Adjective,
        Category::Past,
    ];
    let openings = [Category::Gerund, Category::TimeUnit, Category::Subordinator];
    let ending = &tokens[tokens.len().saturating_sub(SHORT_PHRASE_TOKEN_COUNT)..];
    contains_any(ending, &CLAUSE_LINKS)
        || tokens.array_windows().any(|[token, next]| {
            token.is_any(&CLAUSE_LINKS) && (next.is_any(&openings) || !next.is_any(&continuations))
        })
}

/// Whether a reported sentence opens on a subordinate clause: "he thought if he ran".
fn has_reported_condition(tokens: &[Token]) -> bool {
    tokens
        .iter()
        .skip_while(|token| !token.is(Category::ReportingVerb))
        .any(|token| {
            token.is_any(&[Category::Subordinator, Category::TimeUnit])
                && !token.is(Category::Demonstrative)
        })
}

/// Whether the last word leads into what follows it: "the odd thing was", "she told herself".
fn lacks_complement(tokens: &[Token]) -> bool {
    tokens.last().is_some_and(|token| {
        token.is_any(&[
            Category::Auxiliary,
            Category::ReportingVerb,
            Category::SpeechVerb,
            Category::Reflexive,
        ])
    })
}
