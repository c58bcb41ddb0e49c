//! Grand substitutes for plain words recur within a few lines.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "inflated_diction",
    dimension: Dimension::Atmosphere,
    title: "Purple patch",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        member:@inflated_word
    ",
    select_matches,
    reasons: &[
        "{list} are grand words for plain things. The reader notices the vocabulary and loses \
         sight of what it names. Use the ordinary words, and let the fact be the strange part.",
        "You reach for a grand word {count} times in a few lines: {list}. The effort shows, and \
         visible effort is never frightening. Keep one at most.",
        "{list} sound gothic without making anything darker. Dread is more credible in a level \
         voice. Say it as a witness would.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_distinct_by_capture(document, matches, "member", 3, Window::Words(150))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_cluster_of_grand_words() {
        assert_quotes(
            &RULE,
            "Her visage rose, ethereal, from the stygian pool.",
            &["visage"],
        );
    }

    #[test]
    fn accepts_single_grand_word() {
        assert_no_finding(&RULE, "Her face rose from the stygian pool.");
    }

    #[test]
    fn accepts_one_word_repeated() {
        assert_no_finding(
            &RULE,
            "He had a crimson coat, a crimson cap and crimson boots.",
        );
    }
}
