//! Two main clauses are joined by nothing but a comma.

use std::ops::Range;

use crate::document::{Document, Span, Token, contains_any, is_main_clause};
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
        @comma he|she|they|it @adverb? @past|@third_person!@auxiliary \
            @word!in!against!by!with!out @word*16 ] @period
        @comma he|she|they|it|this|there @adverb? @auxiliary!@gerund @function*3 \
            @word!@function!sure!certain!afraid!true @word*16 ] @period
        + @comma ( nobody|nothing / no one / the|@possessive!whose? @adjective? @noun!@name ) \
            @adverb? was|were|did|is|are|had|could|would @word @word*16 ] @period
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
/// A splice of fewer words may be a clipped thought, so it counts only among other faults.
const MIN_SUFFICIENT_WORD_COUNT: usize = 12;
/// A passage runs on by design if a comma precedes a subject at least this many times, and at least
/// once in `SENTENCES_PER_STYLE_COMMA` sentences.
const MIN_STYLE_COMMA_COUNT: usize = 4;
const SENTENCES_PER_STYLE_COMMA: usize = 2;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| is_splice(document, &found.span));
    if matches.is_empty() || has_run_on_style(document) {
        return Vec::new();
    }
    matches
        .into_iter()
        .map(|found| {
            let sentence = document.get_sentence(&found.span);
            let span = sentence.words.start..found.span.end;
            Match { span, ..found }
                .mark_contextual_if(sentence.word_count < MIN_SUFFICIENT_WORD_COUNT)
        })
        .collect()
}

/// Whether `span`, a comma and a main clause, is spliced to the clause before it.
fn is_splice(document: &Document, span: &Span) -> bool {
    let next_clause = &document.get_tokens(span)[1..];
    !document.get_sentence(span).has_speech
        && !can_be_attribution(next_clause)
        && find_clause_before(document, span).is_some_and(|clause| {
            is_main_clause(clause)
                && !is_idiomatic(clause, next_clause)
                && !corrects_denial(clause, next_clause)
        })
}

fn has_run_on_style(document: &Document) -> bool {
    let comma_count = document
        .tokens
        .array_windows()
        .filter(|[mark, next]| {
            mark.is(Category::Comma) && next.is(Category::Subject) && !next.is_speech
        })
        .count();
    comma_count >= MIN_STYLE_COMMA_COUNT
        && SENTENCES_PER_STYLE_COMMA * comma_count >= document.sentences.len()
}

/// Returns the tokens of the sentence before `span`, without an opening connective, or `None` if
/// their number is outside `CLAUSE_TOKEN_COUNTS`.
fn find_clause_before<'a>(document: &'a Document, span: &Span) -> Option<&'a [Token]> {
    let sentence_start = document.get_sentence(span).words.start;
    let clause = match document.tokens.get(sentence_start..span.start)? {
        [first, rest @ ..] if first.is_any(&[Category::Conjunction, Category::Connective]) => rest,
        tokens => tokens,
    };
    CLAUSE_TOKEN_COUNTS
        .contains(&clause.len())
        .then_some(clause)
}

/// Whether the splice is accepted usage: both clauses open with the same word, the narrator speaks
/// in the first person, or the first clause sets up the second ("so cold, she kept her coat on").
fn is_idiomatic(clause: &[Token], next_clause: &[Token]) -> bool {
    clause[0].form == next_clause[0].form
        || contains_any(clause, &[Category::FirstPerson, Category::ResultMarker])
}

/// Whether `next_clause` repeats a verb that `clause` negates: "was not old, it was rotten".
fn corrects_denial(clause: &[Token], next_clause: &[Token]) -> bool {
    clause
        .array_windows()
        .any(|[verb, next]| verb.form == next_clause[1].form && next.is(Category::Negator))
}

/// Whether `clause` may attribute the clause before it: "she wrote to her sister".
fn can_be_attribution(clause: &[Token]) -> bool {
    contains_any(clause, &[Category::ReportingVerb, Category::SpeechVerb])
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn accepts_short_splice_in_clean_prose() {
        assert_no_finding(&RULE, "The door was open, she crossed the hall.");
    }

    #[test]
    fn accepts_opening_subordinate_clause() {
        assert_quotes_among_faults(&RULE, "When the door opened, she crossed the hall.", &[]);
    }

    #[test]
    fn accepts_fronted_phrase_of_a_second_clause() {
        assert_quotes_among_faults(&RULE, "Tom ate and after supper, he crossed the hall.", &[]);
    }

    #[test]
    fn accepts_parenthetical_clause() {
        assert_quotes_among_faults(&RULE, "It was a large rat, he was sure of it.", &[]);
    }

    #[test]
    fn accepts_series_of_short_clauses() {
        assert_quotes_among_faults(&RULE, "Tom foamed, he swung the chair.", &[]);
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
        assert_quotes_among_faults(&RULE, "The room was so cold, she kept her coat on.", &[]);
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

    #[test]
    fn flags_long_splice_in_clean_prose() {
        assert_quotes(
            &RULE,
            "The warden carried the lamp down to the cellar, he wanted a look at the drain.",
            &["The warden carried the lamp down to the cellar, he wanted a look at the drain"],
        );
    }

    #[test]
    fn flags_splice_in_the_present_tense() {
        assert_quotes_among_faults(
            &RULE,
            "The door is open, she crosses the hall.",
            &["The door is open, she crosses the hall"],
        );
    }

    #[test]
    fn accepts_passage_that_runs_on_by_design() {
        assert_no_finding(
            &RULE,
            "It rained, it stopped, it rained again, we stayed in. The warden carried the lamp \
             down to the cellar, he wanted a look at the drain.",
        );
    }

    #[test]
    fn accepts_absolute_phrase() {
        assert_quotes_among_faults(
            &RULE,
            "The job finished at last, there was time for tea.",
            &[],
        );
    }

    #[test]
    fn accepts_subordinate_clause_after_a_conjunction() {
        assert_quotes_among_faults(
            &RULE,
            "Tom locked the gate and while he was there, it began to snow.",
            &[],
        );
    }

    #[test]
    fn accepts_reported_condition() {
        assert_quotes_among_faults(
            &RULE,
            "Tom thought if he kept still, it would pass the door.",
            &[],
        );
    }

    #[test]
    fn accepts_absolute_phrase_with_an_adjective() {
        assert_no_finding(
            &RULE,
            "Her cheeks wet with tears, she turned away from the open window.",
        );
    }

    #[test]
    fn accepts_trailing_attribution() {
        assert_no_finding(
            &RULE,
            "The garden had gone to ruin, she wrote to her sister in June.",
        );
    }

    #[test]
    fn accepts_correction_of_a_denial() {
        assert_no_finding(
            &RULE,
            "The house was not merely old, it was rotten to the very beams.",
        );
    }

    #[test]
    fn accepts_short_phrase_after_a_conjunction() {
        assert_no_finding(
            &RULE,
            "She opened the drawer and sure enough, it was full of his letters.",
        );
    }
}
