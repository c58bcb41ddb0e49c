//! The setting is said to match a character's feelings.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "explicit_weather_emotion_link",
    dimension: Dimension::Atmosphere,
    title: "The symbol explained",
    essay_id: EssayId::Sea,
    severity: Severity::Critical,
    patterns: "
        <!@determiner|@possessive|@adjective|@facial_feature|@preposition|mirror|that!to \
            verb:@mirroring_verb!mimic !@adverb {@emotion|turbulence|numbness|dullness|mood|\
            thought|chaos|state|storm|tension|isolation|feeling|solitude|fragility}
        <!@determiner|@possessive|@adjective|@preposition!to verb:mirror|echo|match @possessive \
            own $
        as if|though the @weather|world|universe|heaven|house|nature|city itself|themselves? \
            @link*2 verb:weep|cry|mourn|grieve|know|sense|understand|share|conspire
        @weather|heaven|firmament @link*2 verb:weep|mourn|grieve
        verb:mirroring|mirrored @possessive own|inner|internal @noun
        seem to verb:mirror {@noun!@concrete}
        @weather|@location|@darkness|landscape @word|@comma*4 [ a @adjective? verb:reflection|\
            mirror|echo of|for|to {@emotion|mood|heart|soul|marriage|relationship|state|chaos} ]
        verb:mirroring|matching|echoing|mirrored|matched|echoed the @adjective? @noun|@gerund|one \
            ( in|of @possessive own? heart|soul|chest|mind|marriage|life / inside|within|between \
            @object )
        as if|though it|they @comma? too @comma? @link*2 verb:weep|cry|mourn|grieve|know|\
            understand|remember
        + @comma|@dash|be [ a verb:mirror|reflection|echo of|to|for @possessive own @adjective|\
            @past_participle? @noun ]
    ",
    select_matches: select_all,
    reasons: &[
        "“{verb}” explains the likeness that the reader should have been left to find. Whatever \
         is declared to be a symbol stops being real. Keep the thing and cut the comparison.",
        "“{quote}” points at your own symbolism. The world is more frightening when it is \
         indifferent. Let it act and say nothing of what it matches.",
        "With “{verb}” you draw the line between the scene and its meaning yourself. Put the two \
         side by side and remove the link.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_weather_that_mirrors_a_feeling() {
        assert_quotes(
            &RULE,
            "The rain mirrored her grief.",
            &["mirrored her grief"],
        );
    }

    #[test]
    fn accepts_weather_that_only_acts() {
        assert_no_finding(&RULE, "The rain came through the thatch.");
    }

    #[test]
    fn accepts_literal_reflection() {
        assert_no_finding(&RULE, "The pond reflected her lantern.");
    }

    #[test]
    fn accepts_face_that_shows_a_feeling() {
        assert_no_finding(&RULE, "My face reflected my feelings.");
    }

    #[test]
    fn flags_setting_that_grieves_too() {
        assert_quotes(
            &RULE,
            "The house sighed as though it, too, were grieving.",
            &["as though it, too, were grieving"],
        );
    }
}
