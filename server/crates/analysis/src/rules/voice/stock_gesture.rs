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
        take|draw a ( / long|slow @comma? ) deep|shaky|steadying|ragged|shuddering breath
        let out a @adjective|@comma*3 sigh|breath
        breathe|heave a @adjective? sigh
        sigh|exhale deeply|heavily|slowly|sharply
        swallow hard
        brow|forehead @link|@adverb*2 furrow|crease|knit
        furrow @possessive brow
        furrowed brow
        raise|arch|cock|quirk a|one eyebrow
        roll @possessive eyes
        bite|chew @possessive lower|bottom? lip
        clench|grit @possessive jaw|teeth|fist
        jaw|fist @link|@adverb*2 clench|tighten
        run a|@possessive hand|fingers through @possessive @adjective? hair
        shoulders @link|@adverb*2 slump|sag
        square @possessive shoulders
        steel|brace @reflexive
        shift uncomfortably|nervously
        eyes|gaze @link|@adverb*2 dart|flick|flit|flicker|narrow|soften|scan|drift|linger|\
            lock|crinkle|sparkle|twinkle
        eyes|gaze never leave
        eyes|face light up
        lock eyes
        smile|smirk|grin @link|@adverb*2 play|tug|spread|creep|curl|form|ghost|dance \
            at|on|across|over|onto {@body|corner|feature}
        smile _*1 @link*2 not|never quite? reach @possessive eyes
        force|offer|manage|flash|plaster on? a @adjective? smile|grin
        wry|warm|gentle|soft|sad|weak|tight|small|reassuring|rueful|wistful|sheepish|\
            mischievous|faint smile|grin
        barely ( above / more than ) a whisper
        voice @link? barely audible
        voice @link|@adverb*2 crack|waver|trail|catch|soften off? $
        finger|fingertip @link|@adverb*2 trace|drum|tap|brush|hover|graze
        absently|absentmindedly|idly @verb!@auxiliary
        @verb!@auxiliary absently|absentmindedly
        with practised ease|precision|efficiency
        nod slowly|sympathetically|thoughtfully|solemnly
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is business that any character in any book could be given. It fills a beat \
         and reveals nobody. Find a habit that is this person’s own, or leave the beat empty.",
        "“{quote}” comes from the common stock of gestures. The reader sees an actor marking \
         time. Give the hands or face something to do that only this scene would ask of them.",
        "You reach for “{quote}” when the scene needs a pause. A borrowed gesture makes the \
         person borrowed too. Cut it or observe a better one.",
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
            "She took a deep breath and knocked.",
            &["took a deep breath"],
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
