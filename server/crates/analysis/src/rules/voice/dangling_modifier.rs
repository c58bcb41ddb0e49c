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
        ^ after|while|upon|before|@manner_adverb? action:@agent_participle !time|back|onto|on|off|\
            with @word!@subject!@subordinator!@auxiliary!@modal!@past*9 @comma the|a|my|his|her|\
            our|their|its|@number @adjective*2 subject:@concrete|@sound|@smell_noun|@emotion|\
            @chill|air|\
            thought!@person!@apparition!@animate!@dwelling!eye!hand!finger!foot!window!road!path!\
            face!arm!doll!statue!portrait!curtain!branch!terrace!balcony ] @adverb? @past
        ^ after|while|upon|before|@manner_adverb? action:@agent_participle @determiner|@possessive|\
            inside|around|up|down @word!@subject!@subordinator!@auxiliary!@modal!@past*8 @comma \
            there|everything|nothing @past ( !@determiner|someone|somebody @adjective|nothing? / \
            {@noun!@person!@apparition!@animate} )
    ",
    select_matches: select_all,
    reasons: &[
        "“{action}” needs someone to do it, and the main clause supplies nobody. A slip like this \
         makes the teller look careless, and dread needs a teller in control. Say who acts.",
        "“{action}” is attached by the grammar to “{subject}”, which cannot do it. The reader \
         stops to repair the sentence, and the scene loses its hold. Make the person the subject.",
        "In “{quote}” the person who acts has dropped out of the main clause. The reader has to \
         put them back, and loses the thread while doing so. Give the action its subject.",
        "“{quote}” starts on “{action}” and then changes subject. The opening is left attached to \
         nobody. Name the one who acts straight after the comma.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_location_as_subject() {
        assert_quotes(
            &RULE,
            "Looking through the keyhole, the hallway was empty.",
            &["Looking through the keyhole, the hallway"],
        );
    }

    #[test]
    fn flags_existential_main_clause() {
        assert_quotes(
            &RULE,
            "Opening the box, there was a tooth.",
            &["Opening the box, there was a tooth"],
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

    #[test]
    fn accepts_weather_that_moves() {
        assert_no_finding(&RULE, "Reaching the valley, the fog thinned.");
    }

    #[test]
    fn accepts_person_after_there_was() {
        assert_no_finding(&RULE, "Walking up the drive, there was a man with a lamp.");
    }

    #[test]
    fn accepts_compound_noun() {
        assert_no_finding(&RULE, "After closing time, the street was empty.");
    }

    #[test]
    fn accepts_retrospective_idiom() {
        assert_no_finding(&RULE, "Looking back, the garden was never ours.");
    }

    #[test]
    fn accepts_object_that_performs_the_action() {
        assert_no_finding(&RULE, "Opening with a creak, the door swung in.");
    }
}
