//! The passage ends by cancelling its events.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::context::{is_followed_by, select_asserted};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "dream_reversal_ending",
    dimension: Dimension::Tension,
    title: "Only a dream",
    essay_id: EssayId::Complicity,
    severity: Severity::Critical,
    patterns: "
        <!wish|hope|pray|think|believe|assume|@reflexive|maybe|perhaps|like|though it|this|\
            everything|thing @link|all*3 just|only|all a @adjective? dream|nightmare|hallucination
        <!wish|hope|pray|think|believe|assume|@reflexive|maybe|perhaps|like|though it|this|\
            everything have all be a @adjective? dream|nightmare|hallucination
    ",
    select_matches,
    reasons: &[
        "“{quote}” refunds everything that the reader has paid in. What did not happen cannot \
         haunt anyone. Let the events stand, or leave evidence that they did.",
        "So near the end, “{quote}” tells the reader that they were foolish to care. Keep the \
         consequences and cut the excuse.",
        "“{quote}” is the oldest way out of a story. It spares you an ending and costs you the \
         reader’s trust. Let it have happened.",
    ],
};

/// The share of the passage, from its end, in which the formula counts as the ending.
const ENDING_PERCENTAGE: usize = 15;

/// A formula that is followed by a contrast is being contradicted.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        let remaining_word_count =
            document.word_count - document.tokens[found.span.end - 1].word_number;
        100 * remaining_word_count <= ENDING_PERCENTAGE * document.word_count
            && !is_followed_by(document, found, &[Category::Contrast], 3)
    });
    select_asserted(document, matches)
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_closing_formula() {
        assert_quotes(
            &RULE,
            "She woke in her own bed. It had all been a dream.",
            &["It had all been a dream"],
        );
    }

    #[test]
    fn accepts_ending_that_stands() {
        assert_no_finding(&RULE, "She woke in her own bed.");
    }

    #[test]
    fn accepts_formula_that_is_contradicted() {
        let text = "She woke in her own bed and lay a long while listening to the carts go down \
                    to the harbour, as they did on any morning of the week. It was only a dream. \
                    But the sheets were wet.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn accepts_self_reassurance() {
        assert_no_finding(&RULE, "She told herself that it was only a dream.");
    }

    #[test]
    fn accepts_wish() {
        assert_no_finding(&RULE, "He hoped it was all a bad dream.");
    }
}
