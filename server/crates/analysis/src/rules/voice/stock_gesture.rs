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
        let out a @adjective|@comma*3 sigh|breath
        swallow hard
        ~ brow|forehead @link|@adverb*2 furrow|crease|knit
        ~ furrow @possessive? brow
        raise|arch|cock|quirk a|one @adjective? eyebrow|brow
        run|rake|drag a|@possessive @adjective? hand|fingers through @possessive @adjective? hair
        smile|smirk|grin @link|@adverb*2 play|tug|spread|creep|curl|ghost|dance|flicker @adverb? \
            at|on|across|onto {@body|corner|feature}
        smile _*1 @link*2 not|never quite? reach @possessive eyes
        barely ( above / more than ) a whisper
        with practised ease|precision|efficiency
        ~ roll @possessive eyes
        ~ jaw|fist @link|@adverb*2 clench|tighten
        ~ shoulders @link|@adverb*2 slump|sag
        ~ square @possessive shoulders
        ~ steel @reflexive
        ~ shift uncomfortably
        ~ eyes|face light up
        ~ force|offer|manage|flash|muster|plaster on|@object? a @adjective|@comma*3 smile|grin
        stare blankly
        far away? look in @possessive eye
        distant look in @possessive eye
        gulp nervously|audibly|hard|loudly
        swallow down|back|past? the @adjective? lump|knot
        let|release|exhale out? a|the breath @personal have|'d be holding
        smile|smirk|grin @link|@adverb*2 curve|curl|grace|touch|quirk @possessive lips|mouth
        corner of @possessive mouth|lips @link|@adverb*2 twitch|quirk|curl|lift
        pinch the bridge of @possessive nose
        bosom @link? heave
        heaving bosom
        nails @link|@adverb*2 dig|bite @adverb|deep? into @possessive palm
        sink|crumple|collapse to @possessive knees
        ~ bury @possessive face|head in @possessive hands
        ~ rub the back of @possessive neck
        ~ wring @possessive hands
        ~ narrow @possessive eyes
        glint|twinkle|sparkle in @possessive eye
        eyes @link? crinkle at the corners
        offer @object|@name? a small|gentle|tight|weak|faint|reassuring|tentative|wan smile
        search @possessive face|eyes for {@abstract|sign|answer|clue|hint|trace}
        voice @link|@adverb*2 trail off
        voice barely audible
        breathe|heave a @adjective? sigh of relief
        eyes|gaze @link|@adverb*2 lock onto
        eyes @link? cloud over
        voice barely|just rising? above a whisper
        expression|face @copula? unreadable
        smile @link? ghost @possessive lips
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” could be given to any character in any book. A borrowed mannerism makes the \
         person seem borrowed too. Find one that is theirs alone, or do without.",
        "“{quote}” is one of fiction’s stock mannerisms. The reader passes over it without seeing \
         anyone. Give the character something that only this scene would prompt.",
        "The reader has met “{quote}” too often to learn anything from it. Nobody fears for a \
         person made of such parts. Cut it or observe something better.",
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
}
