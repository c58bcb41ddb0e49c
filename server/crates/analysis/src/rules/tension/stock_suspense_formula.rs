//! Time stretches, or a character freezes or flees, in the standard words.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_suspense_formula",
    dimension: Dimension::Tension,
    title: "Suspense by numbers",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        what seem|feel ( like / to be ) a? \
            time:eternity|hours|forever|ages|lifetime|years|days|minutes
        seem|feel|stretch|last like|into|for a? time:eternity|hours|forever|lifetime
        time:time itself? @link|@adverb*3 ( stand still / stop|freeze|slow|stretch|crawl|blur \
            !@determiner|@possessive|@object )
        in slow motion
        time:seconds|minutes|hours|days|weeks @link*2 tick|drag|crawl|blur|bleed \
            by|on|past|together|into
        time:seconds|minutes|hours|days|weeks|months turn|stretch into|to \
            minutes|hours|days|weeks|months|years
        split second
        world|room|everything ( / else / around @object ) @link|@adverb*3 \
            spin|tilt|fall|fade|melt|blur|narrow|shrink ( away / $ )
        freeze|frozen|root|rooted|glued _*1 ( in place / to|on the spot )
        stop|freeze dead? in @possessive tracks
        @personal|@name freeze $
        ~ stand|sit|lie frozen|paralyse|transfixed
        ~ unable to move
        as fast|loud|loudly as @personal possibly? could|can
        as fast as @possessive legs|feet
        run|fight for @possessive life
        for dear life
        at the top of @possessive lungs
        scream bloody murder
        jump out of @possessive skin
        ( out of / from / in ) the corner of @possessive eye
        could have? swear
        muster|gather|summon|work|build up? the|@possessive|enough|all \
            last|of|the|@possessive*3 courage|nerve|strength
        ~ with all of? @possessive might|strength
        ~ it be already? too late $
        never to? be? seen|heard ( / or heard ) from? again
        without a trace
        into thin air
        nowhere to be found|seen
        closer and closer
        ~ louder and louder
        jolt|shoot|jerk|snap|bolted upright|awake
        eyes shoot|snap|fly open
        seem to take|last|stretch|go on? time:forever
        catch a glimpse|flash of movement|something
        the last thing @personal remember|see|hear
        wake up? in a cold sweat
        can|could not take it anymore
        ~ as quickly|suddenly as it have? come|appear|start|begin
        try to scream @comma? but
        ( nothing / no sound|words ) @modal? come out $
        @personal black out
        nearly|almost have|give @object? a heart attack
        never|without look back $
        cry @reflexive to sleep
        hope and pray
        fetal position
        ~ gasp for air|breath
        heart stopping
        run like hell
        the hell|fuck out of there|here
        ~ can|could not move $
        ~ do not know what to do|think $
        ~ scramble to @possessive feet
        wake up? screaming
        ~ as quickly|hard as @personal possibly? could|can
        pace:slowly ( turn around / back away / open the door / make @possessive way )
        ~ @personal [ pace:slowly turn|open|approach|walk|look|reach|move|get ]
    ",
    select_matches: select_all,
    reasons: &[
        "“{pace}” is how everything is done in a frightening story. The word asks for suspense \
         and takes no time at all. Draw the act out with what is noticed during it.",
        "“{quote}” is the stock way of saying that time passed. Duration is felt only through \
         what changes. Show one change, and you will not need “{time}”.",
        "“{quote}” reports the passing of time by formula, so the reader does not wait at all. \
         Fill the interval with what was noticed, and “{time}” can go.",
        "“{quote}” is a standard part from the machinery of suspense. A part so familiar is \
         reassuring. Say exactly what happens.",
        "You reach for “{quote}”, as a great many writers have. A phrase that the reader can \
         predict tells them that the outcome is predictable too. Write this instant as it is for \
         this person.",
        "“{quote}” has done duty in too many other stories. It marks intensity without creating \
         any. Replace it with one exact action.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stretched_time() {
        assert_quotes(
            &RULE,
            "We waited for what seemed like an eternity.",
            &["what seemed like an eternity"],
        );
    }

    #[test]
    fn flags_stock_flight() {
        assert_quotes(&RULE, "I ran as fast as I could.", &["as fast as I could"]);
    }

    #[test]
    fn accepts_measured_wait() {
        assert_no_finding(&RULE, "We waited until the candle was an inch shorter.");
    }

    #[test]
    fn accepts_literal_freezing() {
        assert_no_finding(&RULE, "The pump froze in January.");
    }
}
