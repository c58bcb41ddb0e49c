//! Actions are approached through an extra verb instead of done.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "inceptive_verb_cluster",
    dimension: Dimension::Tension,
    title: "Actions that never happen",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "
        onset:begin|start @adverb? ( to @base_form!@gradual_verb / @gerund!@gradual_verb )
        onset:make @possessive way
        ~ can|could not help but @base_form
    ",
    select_matches,
    reasons: &[
        "Close together you have {list}. Each puts a spare verb ahead of the action, and the \
         habit slows the scene. Let things simply happen.",
        "You approach the action through an extra verb {count} times here: {list}. The \
         repetition slows the scene. Go straight to the verb that matters.",
        "“{quote}” takes the long way to a plain act. The delay adds words and no suspense. Use \
         the main verb alone.",
        "“{quote}” puts a stock phrase in front of the verb. The act is weaker for being \
         introduced. Cut to the verb.",
        "“{quote}” pads the one word that matters. Strike out the rest and the sentence will \
         move.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_by_capture(document, matches, "onset", 3, Window::Words(120))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_cluster_of_beginnings() {
        assert_quotes(
            &RULE,
            "She began to turn. He started to shout. It began to rise.",
            &["began to turn"],
        );
    }

    #[test]
    fn accepts_completed_actions() {
        assert_no_finding(&RULE, "She turned. He shouted. It rose.");
    }

    #[test]
    fn accepts_single_gradual_onset() {
        assert_no_finding(&RULE, "The figure began to run.");
    }

    #[test]
    fn accepts_gradual_understanding() {
        assert_no_finding(
            &RULE,
            "She began to see why. He began to wonder. They began to understand.",
        );
    }

    #[test]
    fn accepts_gradual_changes() {
        assert_no_finding(
            &RULE,
            "She began to learn the names. She started to doubt him. She began to lose weight.",
        );
    }
}
