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
        <!@determiner|@possessive|@adjective|@facial_feature|@preposition|@personal|@name|@person|\
            mirror|that!to verb:@mirroring_verb!mimic !@adverb {@emotion|turbulence|numbness|\
            dullness|mood|thought|chaos|tension|isolation|feeling|solitude|fragility!concern} ( / \
            of|in|inside|within @possessive {@noun} / inside|within @object )
        <!@determiner|@possessive|@adjective|@facial_feature|@preposition|@personal|@name|@person|\
            mirror|that!to verb:@mirroring_verb!mimic !@adverb ( @possessive {state|storm} / \
            {state|storm} @gerund? of|in|inside|within @possessive {@noun!@location} / {state|\
            storm} @gerund? inside|within @object? $ )
        <!@determiner|@possessive|@adjective|@preposition|@concrete!to verb:mirror|echo|match \
            @possessive own $
        as if|though the @weather|world|universe|heaven|house|nature|city itself|themselves? \
            @link*2 sympathy:weep|cry|mourn|grieve|know|sense|understand|share|conspire !about ( / \
            @word @word*7 $ )
        ( <!@determiner|@adjective|@preposition / <!@preposition @determiner @adjective*2 ) [ \
            @weather|heaven|firmament @link*2 sympathy:weep|mourn|grieve
        verb:mirroring|mirrored @possessive own|inner|internal @noun!face!body!reflection!movement
        seem to verb:mirror {@noun!@concrete!@weather!movement} ( / of|in|inside|within \
            @possessive {@noun} / inside|within @object )
        @weather|@location|@darkness|landscape @word|@comma*4 [ a @adjective? verb:reflection|\
            mirror|echo of|for|to {@emotion|mood|heart|soul|marriage|relationship|state|chaos} ]
        verb:mirroring|matching|echoing|mirrored|matched|echoed the @adjective? @noun|@gerund|one \
            ( in|of @possessive own? heart|soul|chest|mind|marriage|life / inside|within|between \
            @object / inside|within her {@noun} )
        as if|though ( it @comma? too @comma? @link*2 sympathy:weep|cry|mourn|grieve|know|\
            understand|remember / they @comma? too @comma? @link*2 sympathy:weep|mourn|grieve ) ( \
            / @word @word*7 $ )
        + @comma|@dash|be [ a verb:mirror|reflection|echo of|to|for @possessive own @adjective|\
            @past_participle? @noun!@adjective!@facial_feature!@sound!body!voice!footstep!word ]
    ",
    select_matches: select_all,
    reasons: &[
        "“{verb}” spells out a likeness that the reader should have been left to find. Once it is \
         declared, it stops working on them. Keep the thing and cut the comparison.",
        "{?verb}“{quote}” points at your own design. A correspondence that is announced looks \
         arranged. Say nothing of what matches what.",
        "With “{verb}” you draw the parallel yourself, and leave the reader nothing to notice. Put \
         the two side by side and remove the link.",
        "{?sympathy}“{quote}” has the world take an interest in human affairs. It is more \
         frightening when it is indifferent. Let it go about its business.",
        "With “{sympathy}” you give the surroundings a part in the drama. The reader sees the hand \
         that arranged it. Say what they do, and nothing of what they feel or know.",
        "{?sympathy}“{quote}” enlists the setting to vouch for the importance of the moment. The \
         device is too old to persuade anyone. Cut it and let the event stand.",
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

    #[test]
    fn accepts_character_who_agrees() {
        assert_no_finding(&RULE, "He echoed my thoughts.");
    }

    #[test]
    fn accepts_reflected_weather() {
        assert_no_finding(&RULE, "The lake reflected the storm.");
    }

    #[test]
    fn accepts_character_who_weeps_in_the_rain() {
        assert_no_finding(&RULE, "She stood in the rain weeping.");
    }
}
