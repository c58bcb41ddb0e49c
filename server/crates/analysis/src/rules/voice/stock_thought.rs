//! Thinking or remembering is reported with a stock verb of motion.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_thought",
    dimension: Dimension::Voice,
    title: "A mind on autopilot",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        @mind @link|@adverb*3 race|reel|spin|swirl|whirl|churn|spiral|buzz
        ~ mind|thought @link|@adverb*3 wander|drift
        mind go blank
        mind a @adjective? jumble|whirlwind|blur|maze|tangle|whirlpool|storm|mess
        memory|image|emotion|thought|question|it ( / of {@noun} ) @link|@adverb|all|come*3 flood|\
            rush back|in
        memory|image|thought|question|word|possibility|doubt|idea|scenario|voice @link|@adverb*3 \
            flood|swirl|race|flash|run|echo|linger|replay|ring|dance|spin|tumble|play|whirl|churn|\
            swarm|ricochet|reverberate|rattle @adverb? through|in|into|around? @possessive mind|\
            head|brain|ears
        memory @link|@adverb*3 surface|resurface|linger|haunt|stir|wash
        lost in ( thought / @possessive own? thought|world|memory )
        the back|recesses|corners of @possessive mind
        rack|wrack @possessive brain
        wrap @possessive head|mind around
        ~ replay _*4 in @possessive mind|head
        burn|sear|etch|engrave _*2 in|into @possessive mind|memory|brain|retina
        transport @object|@name? back
        ~ a? small? part of me|her|him @adverb? want|wish|know|wonder|hope|feel|long|fear
        push|shove|brush the|that|those|these|@possessive @adjective? thought|feeling|memory|\
            @emotion away|aside|down
        head @link|@adverb*2 spin|swirl|buzz|reel ] with
        flood|rush|torrent of memories
        ~ bring|trigger|stir back|up? @adjective? memories !of
        mind|brain @link|@adverb*2 refuse|struggle|fail to process|comprehend|register|accept
        mind|brain can|could not @adverb? process|comprehend
        gears|wheels|cogs @link|@adverb*2 turn|spin in @possessive head|mind|brain
        a thousand|million thoughts|questions|scenarios
        mind|thought @link|@adverb*3 return|circle|turn|flash back to
        mind be elsewhere $
        mind|head @link? heavy|clouded|foggy|full|filled with|of {@abstract|question}
        nag|tug|gnaw at the back|edge|corner of @possessive mind|memory|consciousness
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is a stock way to say that thinking is going on. A voice is made of what it \
         thinks. Drop the report and keep to the thought itself.",
        "“{quote}” describes an inner life in standard words. It keeps the reader outside the \
         character’s head. Go straight to what is thought or remembered.",
        "“{quote}” is a worn formula for what a mind does. The reader needs no notice that a \
         character is thinking. Cut it and let the thought stand.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_racing_mind() {
        assert_quotes(&RULE, "Her mind raced.", &["mind raced"]);
    }

    #[test]
    fn accepts_the_thought_itself() {
        assert_no_finding(&RULE, "If the boat was in, who had the oars?");
    }

    #[test]
    fn accepts_literal_race() {
        assert_no_finding(&RULE, "Her horse raced ahead.");
    }

    #[test]
    fn accepts_dizziness() {
        assert_no_finding(&RULE, "My head reeled in the heat.");
    }
}
