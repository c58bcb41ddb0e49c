//! Actions are approached through an extra verb instead of done.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "inceptive_verb_cluster",
    dimension: Dimension::Tension,
    title: "The long way to the verb",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "
        onset:begin|start @adverb? ( to @base_form!@gradual_verb / @gerund!@gradual_verb )
        onset:make @possessive way
        ~ can|could not compulsion:help but ( @base_form / be @adverb? @past_participle|@adjective )
        + slowly begin|start to @base_form
    ",
    select_matches,
    reasons: &[
        "Close together you have {list}. Each spends extra words where one verb would do, and the \
         habit slows the prose. Let things simply happen.",
        "You take a detour to the action {count} times here: {list}. The repetition drags. Give \
         each act one exact verb.",
        "{?compulsion}“{quote}” puts a stock phrase in front of the verb. It claims a struggle \
         that takes no part in the sentence. Cut to the verb.",
        "“{quote}” takes the long way to a plain statement. The delay adds words and no suspense. \
         Use one verb.",
        "“{quote}” is a verb with padding round it. Strike out the padding and the sentence will \
         move.",
        "“{quote}” spreads one verb’s work over several words. The force leaks out between them. \
         Say it directly.",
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
