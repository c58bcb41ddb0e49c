//! Ellipses recur in the narration.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "pause_punctuation_density",
    dimension: Dimension::Rhythm,
    title: "Dots for dread",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        @word? @word @ellipsis
    ",
    select_matches,
    reasons: &[
        "“{quote}” is the first of {count} places in a short stretch where the narration trails \
         into dots. The mark asks for a suspense that the words have not made. End the sentences \
         and let the facts hang.",
        "The narration trails off {count} times from “{quote}” onward. A pause that is typed out \
         is not felt. Use full stops.",
        "From “{quote}”, {count} ellipses do the work of timing. They make the voice sound coy \
         where it should sound certain. Keep one at most.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    select_clusters(document, &matches, 3, Window::Words(250))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_recurring_ellipses() {
        assert_quotes(
            &RULE,
            "I waited... It came nearer… It stopped . . .",
            &["I waited..."],
        );
    }

    #[test]
    fn accepts_single_ellipsis() {
        assert_no_finding(&RULE, "I waited... It came nearer. It stopped.");
    }

    #[test]
    fn accepts_halting_speech() {
        assert_no_finding(&RULE, "“I saw... it was... oh, the hands...”");
    }
}
