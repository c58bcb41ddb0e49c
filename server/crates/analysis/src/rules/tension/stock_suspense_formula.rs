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
        what seem|feel ( like / to be ) a? time:eternity|hours|forever|ages|lifetime|years|days|\
            minutes
        seem|feel|last|stretch like|into|for a? time:eternity|hours|forever|lifetime
        time:time itself? @link|@adverb*3 ( stand still / stop|freeze|slow|stretch|crawl|blur \
            !@determiner|@possessive|@object )
        time:seconds|minutes|hours|days|weeks @link*2 tick|drag|crawl|blur|bleed by|on|past|\
            together|into
        time:seconds|minutes|hours|days|weeks|months turn|stretch into|to minutes|hours|days|\
            weeks|months|years
        split second
        world|room|everything ( / else / around @object ) @link|@adverb*3 spin|tilt|fall|fade|\
            melt|blur|narrow|shrink ( away / $ )
        freeze|frozen|root|rooted|glued _*1 ( in place / to|on the spot )
        stop|freeze dead? in @possessive tracks
        @personal|@name freeze ] @period|when|as
        + stand|sit|lie frozen|paralyse|transfixed
        as fast as @possessive legs|feet
        + run|fight for @possessive life|lives
        for dear life
        at the top of @possessive lungs
        scream bloody murder
        jump|leap out of @possessive skin
        ( out of / from / in ) the corner of @possessive eye
        + could have? swear
        muster|gather|summon|work|build up? the|@possessive|enough|all last|of|the|@possessive*3 \
            courage|nerve|strength
        with all of? @possessive might|strength
        + it be already? too late $
        + vanishing:never to? be? seen|heard ( / or heard ) from? again
        vanishing:without a trace
        into vanishing:thin air
        eyes shoot|snap|fly open
        seem to take|last time:forever
        catch a glimpse|flash of movement|something
        wake up? in a cold sweat
        + as quickly|suddenly as it have? come|appear|start|begin
        try to scream @comma? but
        ( nothing / no sound|words ) @modal? come out $
        nearly|almost have|give @object? a heart attack
        never|without look back $
        cry @reflexive to sleep
        hope and pray
        ~ gasp for air|breath
        heart stopping
        run like hell
        ~ scramble to @possessive feet
        wake up? screaming
        pace:slowly ( turn around / back away / open the door / make @possessive way )
        feet|legs|body ( would|will not / refuse to ) move|obey|budge|cooperate
        try to move|run|speak @comma? but @personal can|could not
        lungs @link? burn|scream
        for a small? time:eternity $
        the longest time:@time_unit of @possessive life
        the longest @number|few time:@time_unit of @possessive life
        scream @possessive head off
        ~ wake|awake|awaken up? with a start|jolt
        ~ sit bolt upright
        pull the|@possessive covers|blanket|sheet up? over @possessive head
        squeeze @possessive eyes shut
        stop @object dead? in @possessive tracks
        it|everything all? happen so fast|quickly
        open @possessive mouth to scream
        wake|awake|awaken up? ( with a gasp|scream / gasping )
        rooted|glued|nailed|frozen to the|@possessive floor|ground|bed|seat|chair ] @period|\
            @comma|in|with|by
        time:second|minute|moment @link|@adverb*2 ( feel|seem|pass|drag by? like / stretch into \
            ) a? hour|day|year|eternity|lifetime|age
        time:time @link|@adverb*2 ( lose all? meaning / cease to exist|matter )
        hot on @possessive heels|trail|tail
        trip|stumble over|on a @adjective|tree? root
        run faster than @personal have|'d ever
        run until @possessive lungs|legs
        nowhere left? to run|hide
        there be no escape $
        clamp|clap|slap a|@possessive hand over @possessive own? mouth
        brace @reflexive? for the worst|inevitable|end|impact
        wait for the inevitable $
        pray to whatever|any|every god
        will @possessive legs|feet|body to move
        not a moment too soon
        wish|want|will the ground|earth|floor _*3 swallow
        with agonizing|painful|excruciating slowness
        agonizingly|painfully|excruciatingly slow|slowly
        slowly @comma ever? so slowly
        inch by agonizing|painful inch
        + every step|second|breath @link|feel*2 ( agony|torture / heavier|longer than the last )
        time:moment|seconds|minutes @link|@adverb*2 stretch out|on|unbearably|endlessly? $
        can|could not take it|this? any more|longer? $
        can|could not take it|this? anymore
        before it be too late $
        wait for the perfect|right moment to strike
        something @comma|@dash anything @comma|@dash? ] to|that
        can|could not tear @possessive eyes|gaze away|from
        @comma [ and @base_form|out*2 fast ] @period
        + run|sprint|drive|race|bolt _*4 [ as fast as @personal possibly? could|can ]
        ^ what the? hell? be happening|going on? to? me|him|her? ] @question_mark
    ",
    select_matches: select_all,
    reasons: &[
        "{?vanishing}“{quote}” is the stock phrase for a disappearance, and the reader can \
         finish it for you. An absence is felt through what is left behind. Show that.",
        "{?vanishing}Whatever goes missing in a story goes with words like “{quote}”, so the \
         loss sounds routine. Say it plainly, or say what is there instead.",
        "“{quote}” is a stock move in a frightening story. “{pace}” asks for suspense and takes \
         no time to read. Draw the act out with what is noticed during it.",
        "{?time}“{quote}” is a stock way of describing how time passes. The reader is told of \
         the duration and does not feel it. Mark it by one thing that changes.",
        "{?time}“{quote}” describes time by formula, so the reader does not live through it. Cut \
         the phrase and let what is noticed set the pace.",
        "“{quote}” is a stock phrase for a charged moment. Wording so familiar lowers the \
         tension. Say exactly what happens.",
        "You reach for “{quote}”, as a great many writers have. A phrase that the reader can \
         predict tells them that the outcome is predictable too. Write this instant as it is for \
         this person.",
        "“{quote}” has been used in too many other stories. It stands for an intense moment \
         without creating one. Replace it with one exact fact.",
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
    fn accepts_measured_wait() {
        assert_no_finding(&RULE, "We waited until the candle was an inch shorter.");
    }

    #[test]
    fn accepts_literal_freezing() {
        assert_no_finding(&RULE, "The pump froze in January.");
    }

    #[test]
    fn accepts_haste_outside_a_flight() {
        assert_no_finding(&RULE, "They are building huts as fast as they can.");
    }

    #[test]
    fn ignores_plain_approach() {
        assert_no_finding(&RULE, "The steps came closer and closer.");
    }

    #[test]
    fn flags_stock_flight() {
        assert_quotes(
            &RULE,
            "I ran as fast as my legs would carry me.",
            &["as fast as my legs"],
        );
    }
}
