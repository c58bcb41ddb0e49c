//! Recognizes a main clause from its word classes.

use super::{Token, find_noun_phrase_head};
use crate::lexicon::Category;

/// Whether `tokens` could stand as a sentence. A doubtful case is not a main clause.
pub(crate) fn is_main_clause(tokens: &[Token]) -> bool {
    starts_with_subject_and_verb(tokens)
        && !tokens.iter().any(|token| token.is(Category::Punctuation))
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
    verb.can_be_finite_verb() && !can_be_absolute_phrase(&tokens[subject_index], verb, next)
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

/// Whether a common noun is followed by a participle with no object: "the job finished at last".
fn can_be_absolute_phrase(subject: &Token, verb: &Token, next: &Token) -> bool {
    !subject.is_any(&[Category::Subject, Category::Name])
        && verb.is(Category::PastParticiple)
        && !verb.is(Category::Auxiliary)
        && !next.is_any(&[Category::Determiner, Category::Possessive])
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
    tokens.array_windows().any(|[token, next]| {
        token.is_any(&[Category::Conjunction, Category::Subordinator])
            && (next.is_any(&openings) || !next.is_any(&continuations))
    })
}

/// Whether a reported sentence opens on a subordinate clause: "he thought if he ran".
fn has_reported_condition(tokens: &[Token]) -> bool {
    tokens
        .iter()
        .skip_while(|token| !token.is(Category::ReportingVerb))
        .any(|token| token.is(Category::Subordinator) && !token.is(Category::Demonstrative))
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
