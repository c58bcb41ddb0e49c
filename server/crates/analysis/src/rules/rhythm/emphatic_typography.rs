//! The narration uses stacked marks or a phrase in capitals for force.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "emphatic_typography",
    dimension: Dimension::Rhythm,
    title: "Shouting on the page",
    essay_id: EssayId::Dread,
    severity: Severity::Moderate,
    patterns: "
        @word*2 @word @exclamation_mark|@question_mark @exclamation_mark|@question_mark \
            @exclamation_mark|@question_mark*3
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” raises its voice by typography. Volume is the opposite of dread, and the \
         reader steps back from it. Put the force in the order of the words.",
        "In “{quote}” the keyboard supplies the emphasis. A sentence that needs it has its \
         stress in the wrong place. Rebuild it so that the worst word comes last.",
        "“{quote}” looks alarmed and does not alarm. Set it down as quietly as you can.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stacked_marks() {
        assert_quotes(&RULE, "Who had opened it?!", &["had opened it?!"]);
    }

    #[test]
    fn accepts_single_mark() {
        assert_no_finding(&RULE, "Who had opened it?");
    }

    #[test]
    fn accepts_stacked_marks_in_speech() {
        assert_no_finding(&RULE, "“Who opened it?!”");
    }
}
