//! Ellipses recur in the narration, or question and exclamation marks are stacked.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "pause_punctuation_density",
    dimension: Dimension::Rhythm,
    title: "Punctuation doing the acting",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        @word*2 @word dots:@ellipsis
        @word*2 last:@word @exclamation_mark|@question_mark @exclamation_mark|@question_mark \
            @exclamation_mark|@question_mark*3
    ",
    select_matches,
    reasons: &[
        "“{quote}” looks alarmed and does not alarm. If “{last}” is the right word to end on, it \
         needs no help. Set it down quietly.",
        "The marks piled after “{last}” raise the narrator’s voice. Volume is the opposite of \
         dread, and the reader steps back from it. Use one, and put the force in the words.",
        "“{quote}” is the first of {count} places in a short stretch where the narration trails \
         into dots. The mark asks for a suspense that only words can make. End the sentences and \
         let the facts hang.",
        "The narration trails off {count} times from “{quote}” onward. A pause that is typed out \
         is not felt. Use full stops.",
        "From “{quote}”, {count} ellipses do the work of timing. They make the voice sound coy \
         where it should sound certain. Keep one at most.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_by_capture(document, matches, "dots", 3, Window::Words(300))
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

    #[test]
    fn flags_stacked_marks() {
        assert_quotes(&RULE, "Who had opened it?!", &["had opened it?!"]);
    }
}
