//! Two main clauses are joined by nothing but a comma, in prose that has other faults.

use std::ops::Range;

use crate::document::{Document, Span, Token, find_noun_phrase_head};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "comma_splice",
    dimension: Dimension::Rhythm,
    title: "Sentences run together",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        + @comma he|she|they|it|this @adverb? @past!@reporting_verb!@speech_verb @function*3 \
            @word!@function!@reporting_verb!sure!certain @word*12 ] @period
        + @comma !whose ( there|nobody|nothing / no one / {@noun!@name} ) @adverb? was|were|did \
            @word @word*11 ] @period
        + @comma he|she|they|it would|could @function*3 \
            @word!@function!@reporting_verb!@speech_verb @word*12 ] @period
    ",
    select_matches,
    reasons: &[
        "“{quote}” is two sentences with only a comma between them. Neither gets the weight of a \
         full stop. Decide where the first thought ends.",
        "“{quote}” joins two sentences with a comma. The pause in which the first would take \
         effect is lost. Use a full stop, or a word that shows how one bears on the other.",
        "In “{quote}” a new sentence starts at the comma, before the last has been closed. It \
         reads as a slip, and both statements are hurried. Separate them.",
    ],
};

/// Shorter clauses in a row, as in "I came, I saw", are a deliberate figure.
const CLAUSE_TOKEN_COUNTS: Range<usize> = 4..25;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        find_clause_before(document, &found.span).is_some_and(|clause| {
            is_main_clause(clause)
                && !introduces_result(document, clause)
                && !is_idiomatic(clause, &document.get_tokens(&found.span)[1..])
        })
    });
    for found in &mut matches {
        found.span.start = document.get_sentence(&found.span).words.start;
    }
    matches
}

/// Returns the tokens of the sentence before `span`, without an opening connective, or `None` if
/// their number is outside `CLAUSE_TOKEN_COUNTS`.
fn find_clause_before<'a>(document: &'a Document, span: &Span) -> Option<&'a [Token]> {
    let sentence_start = document.get_sentence(span).words.start;
    let clause = match document.tokens.get(sentence_start..span.start)? {
        [first, rest @ ..] if is_connective(document, first) => rest,
        tokens => tokens,
    };
    CLAUSE_TOKEN_COUNTS
        .contains(&clause.len())
        .then_some(clause)
}

/// Whether `token` is a conjunction, "then" or an adverb that cannot open a subordinate clause.
fn is_connective(document: &Document, token: &Token) -> bool {
    token.is(Category::Conjunction)
        || token.is(Category::Adverb) && !token.is_any(&[Category::Function, Category::Adjective])
        || is_word(document, token, "then")
}

fn is_word(document: &Document, token: &Token, word: &str) -> bool {
    document.text[token.start..token.end].eq_ignore_ascii_case(word)
}

/// Whether `tokens` start with a subject and a finite verb, and do not open a further clause.
fn is_main_clause(tokens: &[Token]) -> bool {
    let subject_index = if tokens[0].is(Category::Subject) {
        Some(0)
    } else {
        find_noun_phrase_head(tokens)
            .filter(|_| !tokens[0].is_any(&[Category::Verb, Category::Adverb]))
    };
    let verb = subject_index.and_then(|index| {
        tokens[index + 1..]
            .iter()
            .find(|token| !token.is(Category::Adverb))
    });
    let has_boundary = tokens.iter().any(|token| {
        token.is(Category::Punctuation)
            || token.is(Category::Subordinator) && !token.is(Category::Demonstrative)
    });
    let has_fronted_phrase = tokens.array_windows().any(|[token, next]| {
        token.is_any(&[Category::Conjunction, Category::Subordinator])
            && !next.is_any(&[Category::Subject, Category::Noun, Category::Past])
    });
    let lacks_complement = tokens
        .last()
        .is_some_and(|token| token.is(Category::Auxiliary));
    let may_be_absolute = tokens[0].is(Category::Possessive)
        && verb.is_some_and(|verb| verb.is(Category::PastParticiple));
    verb.is_some_and(Token::can_be_finite_verb)
        && !(has_boundary || has_fronted_phrase || lacks_complement || may_be_absolute)
}

/// Whether `clause` contains "so" or "such", after which a comma stands for an omitted "that".
fn introduces_result(document: &Document, clause: &[Token]) -> bool {
    clause
        .iter()
        .skip(1)
        .any(|token| is_word(document, token, "so") || is_word(document, token, "such"))
}

/// Whether the first clause is the narrator's own, or both clauses open with the same word. Such a
/// splice belongs to a speaking voice or to a deliberate figure.
fn is_idiomatic(clause: &[Token], next_clause: &[Token]) -> bool {
    let opener = &clause[0];
    opener.form == next_clause[0].form
        || opener.is(Category::Subject) && opener.is(Category::FirstPerson)
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes_among_faults};

    #[test]
    fn accepts_splice_in_clean_prose() {
        assert_no_finding(&RULE, "The door was open, I crossed the hall.");
    }

    #[test]
    fn accepts_opening_subordinate_clause() {
        assert_quotes_among_faults(&RULE, "When the door opened, I crossed the hall.", &[]);
    }

    #[test]
    fn accepts_fronted_phrase_of_a_second_clause() {
        assert_quotes_among_faults(&RULE, "I ate and after supper, I crossed the hall.", &[]);
    }

    #[test]
    fn accepts_parenthetical_clause() {
        assert_quotes_among_faults(&RULE, "It was a large rat, he was sure of it.", &[]);
    }

    #[test]
    fn accepts_series_of_short_clauses() {
        assert_quotes_among_faults(&RULE, "I foamed, I swung the chair.", &[]);
    }

    #[test]
    fn accepts_parallel_clauses() {
        assert_quotes_among_faults(
            &RULE,
            "He will never see daylight, he will never walk.",
            &[],
        );
    }

    #[test]
    fn ignores_result_clause_after_so() {
        assert_quotes_among_faults(&RULE, "The room was so cold, I kept my coat on.", &[]);
    }

    #[test]
    fn flags_splice_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "The door was open, she crossed the hall.",
            &["The door was open, she crossed the hall"],
        );
    }

    #[test]
    fn accepts_series_closed_by_a_conjunction() {
        assert_quotes_among_faults(
            &RULE,
            "The door was open, she crossed the hall, and the dog followed.",
            &[],
        );
    }

    #[test]
    fn accepts_splice_in_a_first_person_voice() {
        assert_quotes_among_faults(&RULE, "The door was open, I crossed the hall.", &[]);
    }

    #[test]
    fn flags_second_clause_with_a_noun_subject() {
        let splice = "Then he ran up the stairs, her bed was empty";
        assert_quotes_among_faults(&RULE, &format!("{splice}."), &[splice]);
    }

    #[test]
    fn accepts_complement_after_a_comma() {
        assert_quotes_among_faults(&RULE, "The odd thing was, her bed was empty.", &[]);
    }

    #[test]
    fn accepts_second_clause_with_the_same_subject() {
        assert_quotes_among_faults(&RULE, "He did not say anything, he lifted the lid.", &[]);
    }
}
