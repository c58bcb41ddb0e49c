//! Adverbs of speed or manner recur where the sentences should set the pace.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "pace_adverb_cluster",
    dimension: Dimension::Rhythm,
    title: "Pace by adverb",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "
        @pace_adverb|@manner_adverb @verb!@auxiliary
        @verb!@auxiliary @pace_adverb|@manner_adverb
        @pace_adverb
    ",
    select_matches,
    reasons: &[
        "{list} come within a few lines. The adverbs dictate a pace that the sentences do not \
         have. Choose verbs that need no help, and let sentence length do the timing.",
        "You steer {count} actions in a short stretch by adverb: {list}. The repeated ending \
         ticks like a metronome. Cut them and see which verbs need replacing.",
        "“{quote}” is the first of {count} such adverbs close together. Each tells the reader \
         how to play a moment that should play itself. Keep one at most.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    select_clusters(document, &matches, 3, Window::Words(120))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_cluster_of_pace_adverbs() {
        assert_quotes(
            &RULE,
            "I slowly turned. It moved quickly. I carefully knelt.",
            &["slowly turned"],
        );
    }

    #[test]
    fn accepts_plain_verbs() {
        assert_no_finding(&RULE, "I turned. It scuttled. I knelt.");
    }

    #[test]
    fn accepts_single_adverb() {
        assert_no_finding(&RULE, "The lid rose slowly.");
    }
}
