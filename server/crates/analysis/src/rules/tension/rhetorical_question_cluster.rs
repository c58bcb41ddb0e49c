//! The narration asks a run of short questions with nothing concrete in them.

use std::ops::RangeInclusive;

use crate::document::{Document, Sentence};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::sentence_runs::{find_sentence_runs, quote_first_sentence};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "rhetorical_question_cluster",
    dimension: Dimension::Tension,
    title: "A volley of questions",
    essay_id: EssayId::Dread,
    severity: Severity::Moderate,
    patterns: "",
    select_matches,
    reasons: &[
        "“{quote}” opens a run of {count} short questions. A reader who is handed the questions \
         stops asking any. Give the fact that raises them.",
        "From “{quote}” you ask {count} questions in a row, and the story stands still for all of \
         them. Cut them and show what is done next.",
        "The {count} questions that start at “{quote}” wear each other out, and each presses less \
         than the last. Keep the sharpest and delete the rest.",
    ],
};

const MIN_QUESTION_COUNT: usize = 3;
const MAX_WORD_COUNT: usize = 10;
/// A shorter question often repeats another speaker, and a longer one is often particular, so a run
/// with either counts only among other faults.
const STOCK_WORD_COUNTS: RangeInclusive<usize> = 3..=5;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    let is_bare_question = |sentence: &Sentence| {
        sentence.word_count <= MAX_WORD_COUNT
            && document.has_category(&sentence.tokens, Category::QuestionMark)
            && !document.has_category(&sentence.tokens, Category::Concrete)
    };
    find_sentence_runs(document, MIN_QUESTION_COUNT, is_bare_question)
        .map(|run| {
            let is_stock = run
                .iter()
                .all(|sentence| STOCK_WORD_COUNTS.contains(&sentence.word_count));
            quote_first_sentence(document, run).mark_contextual_if(!is_stock)
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_run_of_bare_questions() {
        assert_quotes(
            &RULE,
            "What was it? Who was there? What did it want?",
            &["What was it?"],
        );
    }

    #[test]
    fn accepts_single_question() {
        assert_no_finding(&RULE, "What was it? She lit the lamp.");
    }

    #[test]
    fn accepts_particular_questions() {
        assert_no_finding(
            &RULE,
            "Why the salt? Who had moved the ladder? Was that his boot?",
        );
    }

    #[test]
    fn accepts_very_short_questions_in_clean_prose() {
        assert_no_finding(&RULE, "Wolves? Here? In May?");
    }
}
