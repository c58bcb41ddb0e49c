//! A sentence opens on a person's action, and its subject is a thing that cannot perform it.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "dangling_modifier",
    dimension: Dimension::Voice,
    title: "Nobody is doing it",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        ^ after|while|upon|before|@manner_adverb? action:@agent_participle \
            @word!@subject!@subordinator!@auxiliary!@modal*9 @comma the|a|my|his|her|our|their|its|\
            @number @adjective*2 subject:@concrete|@sound|@weather|@smell_noun|@darkness|@emotion|\
            @chill|air|light|thought!@person!@apparition!@animate!eye!hand!finger!foot ] @adverb? \
            @past
        ^ after|while|upon|before|@manner_adverb? action:@agent_participle \
            @word!@subject!@subordinator!@auxiliary!@modal!back*9 @comma there|everything|nothing \
            @past
    ",
    select_matches: select_all,
    reasons: &[
        "As the sentence is built, it is “{subject}” that is “{action}”. The reader stops to \
         repair the grammar, and the scene loses its hold. Make the person the subject.",
        "“{action}” needs someone to do it, and the main clause supplies nobody. A slip like this \
         makes the teller look careless, and dread needs a teller in control. Say who acts.",
        "The person who is “{action}” has dropped out of the main clause. The reader has to put \
         them back, and stops believing the scene while doing so. Give the action its subject.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_action_given_to_a_place() {
        assert_quotes(
            &RULE,
            "Looking through the keyhole, the hallway was empty.",
            &["Looking through the keyhole, the hallway"],
        );
    }

    #[test]
    fn flags_action_with_no_subject_at_all() {
        assert_quotes(
            &RULE,
            "Opening the box, there was a tooth.",
            &["Opening the box, there was"],
        );
    }

    #[test]
    fn accepts_person_as_subject() {
        assert_no_finding(&RULE, "Looking through the keyhole, the girl saw a tooth.");
    }

    #[test]
    fn accepts_animal_as_subject() {
        assert_no_finding(&RULE, "Turning at the gate, the dog barked.");
    }
}
