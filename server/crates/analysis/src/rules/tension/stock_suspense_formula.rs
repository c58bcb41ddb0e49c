//! Time stretches, or a character freezes or flees, in the standard words.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_suspense_formula",
    dimension: Dimension::Tension,
    title: "Storytelling by numbers",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        what have? seem|feel ( like / to be / ) a? entire|whole|good? time:eternity|hour|forever|\
            ages|lifetime|years|days|minutes
        seem|feel|last|stretch ( like|into a? time:eternity|hours|forever|lifetime / for a? \
            time:eternity|forever )
        <!@determiner|@possessive|this|next|last|first!the time:time!times itself? !to @link|\
            @adverb*3 ( stand still / slow down / slow to a crawl / stop|freeze|slow|stretch|\
            crawl|blur !@determiner|@possessive|@object )
        time:seconds|minutes|hours|days|weeks @link*2 tick|drag|crawl|blur|bleed ( by|on|past|\
            together / ] into / into {@noun} / into each|one other|another )
        time:seconds|minutes|hours|days|weeks|months turn|stretch into|to minutes|hours|days|\
            weeks|months|years
        world|room|everything ( / else / around @object ) @link|@adverb*3 ( spin|tilt|fall|fade|\
            melt|blur|narrow|shrink away / spin|tilt|fade|blur|shrink $ / <!room narrow $ )
        <!@auxiliary|@concrete!@body!@animate!@person @auxiliary*2 [ stillness:freeze|frozen|root|\
            rooted|glued _!it*1 ( in place / to|on the spot )
        stand|sit @word*4 [ stillness:frozen|rooted ( in place / to the spot ) ]
        stillness:stop|freeze dead? in @possessive tracks
        + ^ @personal|@name @adverb|all|both? stillness:freeze up? ] @period
        + <!@auxiliary|@concrete!@body!@animate!@person @auxiliary*2 [ stand|sit|lie|lay there? \
            @adverb? stillness:frozen|paralyse|transfixed
        as flight:fast as @possessive @adjective? legs|feet ( / @modal go / @modal carry|take \
            @object )
        + run|fight for @possessive life|lives
        for dear life
        at the top of @possessive cry:lungs
        cry:scream bloody murder
        + jump|leap out of @possessive skin|boots
        + <!tear|blood|sleep|grit|form|well|gather|slip|slide|leak|trickle|roll|fall|escape|\
            glisten ( out of / from / in ) the corner of @possessive eye
        + muster|gather|summon|work|build up? the|@possessive|enough|all|every|what|whatever last|\
            of|the|bit|little|@possessive*3 courage|nerve|guts|bravery
        + muster|gather|summon up? the|@possessive|enough|all|every|what|whatever!its last|of|the|\
            bit|little|@possessive*3 strength
        + with all of? @possessive might|strength
        + vanishing:never to? be? seen|heard ( / or heard ) from|of? ever? again
        vanishing:without a trace !of
        into vanishing:thin air
        eyes shoot|snap|fly wide? open
        ( seem to / feel like it ) ( take|last / go on ) for? time:forever
        catch a glimpse|flash of movement|something
        + as quickly|suddenly as it have? come|appear|start|begin
        try|want to scream|yell ( / for help / out ) @comma? but ( @personal can|could not $ / \
            nothing|no sound|noise|words? @modal? come|escape out? / @possessive @adjective? @body|\
            voice|cord|breath @word*12 $ )
        ( nothing / no sound|words|noise ) @modal? come out of @possessive mouth
        ( no sound|words|noise / mouth|lips|throat|voice|@cry|@speech_verb|speak|talk @word|\
            @comma*6 [ nothing ) @modal? come out $
        nearly|almost|about|practically have|give @object? a heart attack
        ( never once? / without once / not|never dare to? ) look back $
        + without look back $
        cry @reflexive to sleep
        <!@possessive heart stopping @noun!@function?
        flight:run like ( hell / the wind )
        waking:wake up? screaming
        + feet|legs|body @adverb? ( would|will not / refuse to ) ( move|obey|budge|cooperate|\
            listen / work $ / let @object $ )
        try|want to move|run|speak @comma? but @personal can|could not $
        + lungs @link? ( burn|scream / on fire / beg for air / feel @word*6 burst|explode )
        for a small? time:eternity $
        the longest @number|few? time:@time_unit of @possessive entire|whole? life
        cry:scream @possessive ( head off / lungs out )
        + ( waking:wake|awake|awaken up? with a start|jolt / jolt|jerk waking:awake )
        ~ sit bolt upright
        pull the|@possessive covers|blanket|sheet up? over @possessive head
        stillness:stop @object dead? in @possessive tracks
        it|everything all? happen so fast|quickly
        open @possessive mouth to scream
        waking:wake|awake|awaken up? ( with a gasp|scream / gasping )
        <!@auxiliary|@concrete!@body!@animate!@person @auxiliary*2 [ stillness:rooted|glued|nailed|\
            frozen|cemented to the|@possessive floor|ground|bed|seat|chair ] @period|@comma|in|\
            with|by
        time:second|minute|moment @link|@adverb*2 ( feel|seem|pass|drag by? like / stretch into \
            ) a? hour|day|year|eternity|lifetime|age
        time:time @link|@adverb*2 ( lose all? meaning / cease to exist|matter )
        hot on @possessive heels|trail|tail
        trip|stumble over|on a @adjective|tree? root
        flight:run ( faster|harder than @personal @auxiliary? ever / like @personal @auxiliary? \
            never ) ( have? run? before? / thought possible )
        flight:run until|till ( @possessive lungs|legs @word*7 $ / @personal can|could not run? \
            anymore )
        + nowhere left? to run|hide ( !@determiner|@possessive|@object|it / or|and to? run|hide )
        there be no escape $
        brace @reflexive? for ( the worst|inevitable|end|impact / what be to|about*2 come )
        wait for the inevitable $
        pray to whatever|any|every god
        will @possessive legs|feet|body to move
        not a moment too soon
        wish|want|will the ground|earth|floor _*3 swallow
        with agonizing|painful|excruciating slowness
        agonizingly|painfully|excruciatingly slow|slowly
        ( slowly @comma / ever ) ever? so slowly
        inch by agonizing|painful inch
        + every step|second|breath @link|feel*2 ( agony|torture / heavier|longer than the last )
        time:moment|seconds|minutes @link|@adverb*2 stretch out|on|unbearably|endlessly? $
        + can|could not take|stand it|this? ( any more|longer? $ / anymore )
        + before it be too late $
        wait for the perfect|right moment to strike
        something @comma|@dash anything ] @comma|@dash? to|that
        can|could not tear @possessive eyes|gaze ( away / ] from / from @object|it / from {@noun} )
        <!@adjective!@function @comma [ and fast ] @period
        ^ what the? hell? be happening|going on? to? me|him|her? ] @question_mark
        + accept @possessive fate
        + too @fear|shocked|stunned to even? ( move|breathe|speak|scream / say a word ) $
        never run|scream|move|pray|cry ( so|that fast|loud|hard / faster|louder|harder ) in \
            @possessive entire|whole? life
        + <!watch|play|replay|show everything|it|world|time @word*4 [ in time:slow motion ]
        the last thing @personal|@name ( @modal? ever see|hear / see|hear ] before|was )
        ( no one / nobody ) ever vanishing:see|hear from? @object|@name again
        wait|search|look|hunt for its|his|her|their next victim
        you could|might|may|will be next $
        + ^ this can|could not be happening|real $
        + @personal|@name know that? this|it be the end $
        + can|could not believe what @personal @auxiliary|just*2 see|hear $
        + but [ i know what i saw ] $
        + @comma [ dreading|terrified of? what @personal @modal|be|about|going|to*3 see|find ] $
        + @auxiliary not even have|get ( time / a|the chance ) to scream|react|run $
        @number|few agonizing time:seconds|minutes|hours
        a time:eternity @link*2 pass
        + time:days|weeks|months|hours|rest @word*4 pass|go by? in a blur|haze
        + one @adjective? time:day @link? bleed|blur|melt|run into ( the next / another )
        + miss @object|@name by mere? inches
        + hightail it
        + ground|floor|water @link*2 rush up to meet @object
        + and? then they|it be upon @object
        + this ends tonight|now|here $
        muster|summon up? all|every|what|whatever last|of|the|bit|little|@possessive*3 courage|\
            bravery
        + in a desperate|futile|vain|feeble attempt|effort|bid
    ",
    select_matches: select_all,
    reasons: &[
        "{?vanishing}“{quote}” is the stock phrase for a disappearance, and the reader can \
         finish it for you. An absence is felt through what is left behind. Show that.",
        "{?vanishing}Whatever goes missing in a story goes with words like “{quote}”, so the \
         loss sounds routine. Say it plainly, or say what is there instead.",
        "{?time}“{quote}” is a stock way of describing how time passes. The reader is told of the \
         duration and does not feel it. Mark it by one thing that changes.",
        "{?time}“{quote}” describes time by formula, so the reader does not live through it. Cut \
         the phrase and let what is noticed set the pace.",
        "{?stillness}“{quote}” is how every character in fiction stops moving. The reader passes \
         over it at full speed. Show what is left half done, or what holds the attention.",
        "{?flight}“{quote}” is haste in its standard wording, and the sentence is slower for it. \
         Give one thing that the speed costs.",
        "{?cry}“{quote}” measures a voice by formula, and the reader hears nothing. Say what it \
         sounds like, or what it does to the throat.",
        "{?waking}“{quote}” is how sleepers always wake in stories. The reader has been through it \
         too often to stir. Begin with the first thing that is noticed.",
        "“{quote}” is a stock phrase, brought in to raise the pitch. Wording so familiar lowers \
         it. Say exactly what you mean.",
        "You reach for “{quote}”, as a great many writers have. A phrase that the reader can \
         predict tells them that the story is predictable too. Find words that belong to this one.",
        "“{quote}” has been used in too many other stories. It stands for an effect without \
         creating one. Cut it, or replace it with one exact fact.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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
            &["as fast as my legs would carry me"],
        );
    }

    #[test]
    fn flags_seeming_eternity_without_like() {
        assert_quotes(
            &RULE,
            "For what seemed an eternity we went on.",
            &["what seemed an eternity"],
        );
    }

    #[test]
    fn accepts_literal_duration() {
        assert_no_finding(&RULE, "The rain lasted for hours.");
    }

    #[test]
    fn accepts_time_with_an_infinitive() {
        assert_no_finding(&RULE, "It was time to stop.");
    }

    #[test]
    fn accepts_fixed_object() {
        assert_no_finding(&RULE, "The chair was nailed to the floor.");
    }

    #[test]
    fn accepts_trace_with_a_complement() {
        assert_no_finding(&RULE, "She said it without a trace of irony.");
    }

    #[test]
    fn accepts_plain_report_of_speed() {
        assert_quotes_among_faults(&RULE, "She ran home as fast as she could.", &[]);
    }

    #[test]
    fn accepts_at_times() {
        assert_no_finding(&RULE, "He was careful, at times even slow.");
    }
}
