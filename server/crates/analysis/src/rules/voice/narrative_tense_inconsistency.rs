//! Two verbs with one subject are in different tenses.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "narrative_tense_inconsistency",
    dimension: Dimension::Voice,
    title: "The tense slips",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        <!@auxiliary he|she|@name @adverb? [ \
            first:@past!@base_form!@auxiliary!@reporting_verb \
            @word!@verb!@subordinator!@subject!@conjunction*4 and then? \
            second:@third_person!@noun!@auxiliary ]
        he|she|@name @adverb? [ first:@third_person!@auxiliary!@copula!@reporting_verb \
            @word!@verb!@subordinator!@subject!@conjunction!@adjective*4 and then? \
            second:@past!@base_form!@auxiliary!@adjective!@noun ] @determiner|@possessive|@object
    ",
    select_matches: select_all,
    reasons: &[
        "“{first}” and “{second}” share a subject and disagree about when this is happening. The \
         reader is thrown out of the scene to repair it. Choose one tense.",
        "The sentence sets out with “{first}” and arrives at “{second}”. A slip of tense reads \
         as an accident, and dread needs a teller in control. Make the verbs agree.",
        "“{quote}” changes tense in mid-action. Put both verbs in the tense of the surrounding \
         narration.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_tense_change_between_coordinated_verbs() {
        assert_quotes(
            &RULE,
            "She crossed the yard and opens the gate.",
            &["crossed the yard and opens"],
        );
    }

    #[test]
    fn accepts_consistent_tense() {
        assert_no_finding(&RULE, "She crossed the yard and opened the gate.");
    }

    #[test]
    fn accepts_coordinated_plural_noun() {
        assert_no_finding(&RULE, "She counted the knives and forks.");
    }
}
