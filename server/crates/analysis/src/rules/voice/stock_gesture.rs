//! A character performs one of the gestures that all characters perform.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_gesture",
    dimension: Dimension::Voice,
    title: "Stage business",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "
        let out a @adjective|@past_participle @adjective|@comma*2 sigh|breath !@personal|that
        swallow hard !@noun!@function
        + brow|forehead @link|@adverb*2 furrow|crease|knit
        furrow @possessive? brow
        raise|arch|cock|quirk a|one @adjective? eyebrow|brow
        run|rake|drag a|@possessive @adjective? hand|fingers through @possessive @adjective? hair
        smile|smirk|grin @link|@adverb*2 play|tug|spread|creep|curl|ghost|dance|flicker @adverb? \
            at|on|across|onto {@body|corner|feature} ( / of {@body} )
        smile that? do|@link*2 not|never quite? reach|touch|meet @possessive eyes
        barely|hardly|scarcely ( above / more|louder than ) a whisper
        with practised ease|precision|efficiency
        + jaw|fist @link|@adverb*2 clench|tighten !on|around|round
        + shoulders @link|@adverb*2 slump|sag
        + square @possessive shoulders
        + steel @reflexive
        + shift uncomfortably
        + <!clock|watch eyes|face light up !in|by|@colour
        + force|offer|manage|flash|muster|plaster on|@object? a @adjective @adjective|@comma*2 \
            smile|grin
        stare blankly
        ( far away? / faraway ) look in @possessive eye
        distant look in @possessive eye
        gulp nervously|audibly|hard|loudly
        swallow down|back|past? the @adjective? lump|knot ( !of / of @emotion / in @possessive \
            throat )
        smile|smirk|grin @link|@adverb*2 curve|curl|grace|touch|quirk @possessive lips|mouth
        corner of @possessive mouth|lips @link|@adverb*2 twitch|quirk|curl|lift
        pinch the bridge of @possessive nose
        bosom @link? heave
        heaving bosom
        nails @link|@adverb*2 dig|bite @adverb|deep? into @possessive palm
        ~ bury @possessive face|head in @possessive hands
        ~ wring @possessive hands
        ~ narrow @possessive eyes
        glint|twinkle|sparkle in @possessive eye
        eyes @link? crinkle at the corners
        search @possessive face|eyes for {@abstract|sign|answer|clue|hint|trace} ( !of / of \
            {@abstract!life} )
        voice @link|@adverb*2 trail off
        + voice barely audible !over|above
        breathe|heave a @adjective? sigh of relief
        eyes|gaze @link|@adverb*2 lock ( ] onto / onto @object|it|his|hers|mine|theirs / onto \
            {@noun} / onto @noun? @name 's )
        + eyes @link? cloud over
        voice barely|just rising? above a whisper
        expression|face @copula? unreadable
        smile @link? ghost @possessive lips
        voice barely|hardly a whisper
        muscle tick|twitch|jump|feather|work in @name? @possessive jaw|cheek
        tuck a @adjective? strand|lock|wisp|curl of? @possessive? @adjective*2 hair? behind \
            @possessive ear
        lips @link|press|tighten|thin|draw|set|together*3 in|into a thin|tight|hard|grim line
        + bite|chew|worry on|at? @possessive lower|bottom? lip
        + take|draw in? a deep? @comma? steadying|shuddering|shaky|calming|ragged breath
        + give @possessive hand|shoulder|arm a gentle|reassuring|small|quick squeeze
        + unreadable|inscrutable expression|look
        + gaze|stare off|out? into the middle? distance
        + gaze|eyes|hand|touch @adverb? linger _*3 a moment|beat|second|fraction ( too long / \
            longer than necessary )
        + eyes|gaze meet|lock across the|a @adjective? room
        + absently|idly|absentmindedly trace|twist|twirl|stir|run|finger {@noun}
        + fingers|fingertips @adverb? trace the @adjective? rim|edge|outline|contour|pattern|line|\
            grain of {@noun}
        + smooth a? invisible|imaginary|nonexistent wrinkle|crease
        + pick at a loose thread
        + not trust @reflexive to speak
        + open @possessive mouth ( / to speak ) @comma? and? then close|shut it again?
        + steeple @possessive @adjective? fingers
        + eyes|gaze|expression|face @adverb? soften|darken ( $ / ] as|when|at )
        + voice gentle|soft|quiet|calm|low but firm|steady
        + stare|glare|look|shoot daggers
        + eyes|gaze @link? dart|flit|flick ( nervously|anxiously|wildly|frantically / around the \
            room )
        + @comma [ @possessive eyes sparkling|twinkling|gleaming|glinting|shining|dancing|\
            crinkling ] $
        + hands|fists @link? clench|ball into fists
        + mask @link|@adverb*2 slam|slide|slip|fall back into place
        chuckle|laugh darkly
        smile @comma? but it do? not|never quite? reach @possessive eyes
        exhale|release|let out? a|the @adjective|@comma*3 breath @personal @link|not|know|realise|\
            aware|@personal*6 holding
        + shadow|cloud pass|cross|flit over|across? @possessive face|features
        + brush|push|sweep a @adjective? strand|lock|wisp of hair from|off @possessive face|\
            forehead|eyes
        + scrub|drag|run a @adjective? hand over|down|across @possessive face
        + shift @possessive weight from ( foot to foot / one foot to the other )
        + place|put|lay|rest a reassuring|comforting|gentle hand on @possessive shoulder|arm
        + sigh heavily|deeply $
        + smile|look|grin cross @possessive lips|face
        ~ roll @possessive eyes !back
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” could be written of any character in any book. Borrowed wording makes the \
         person seem borrowed too. Find a detail that is theirs alone, or do without.",
        "“{quote}” is one of fiction’s stock stage directions. The reader passes over it without \
         seeing or hearing anyone. Replace it with something observed.",
        "The reader has met “{quote}” too often to learn anything from it. A character made of \
         such parts leaves no mark. Cut it or observe something better.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stock_gesture() {
        assert_quotes(
            &RULE,
            "She swallowed hard and knocked.",
            &["swallowed hard"],
        );
    }

    #[test]
    fn accepts_particular_gesture() {
        assert_no_finding(&RULE, "She wiped the knocker with her sleeve.");
    }

    #[test]
    fn accepts_literal_furrow() {
        assert_no_finding(&RULE, "The plough left a furrow by the wall.");
    }

    #[test]
    fn flags_smile_that_does_not_reach_the_eyes() {
        assert_quotes(
            &RULE,
            "He gave a smile that didn’t quite reach his eyes.",
            &["smile that didn’t quite reach his eyes"],
        );
    }

    #[test]
    fn flags_tucked_hair() {
        assert_quotes(
            &RULE,
            "She tucked a strand of hair behind her ear.",
            &["tucked a strand of hair behind her ear"],
        );
    }

    #[test]
    fn accepts_sinking_into_soft_ground() {
        assert_no_finding(&RULE, "He sank to his knees in the mud.");
    }

    #[test]
    fn quotes_the_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "His eyes locked onto mine.",
            &["eyes locked onto mine"],
        );
    }
}
