//! Silence is given its customary weight, or broken in the customary way.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_silence",
    dimension: Dimension::Atmosphere,
    title: "Silence by rote",
    essay_id: EssayId::Silence,
    severity: Severity::Major,
    patterns: "
        deafening|oppressive|suffocating|heavy|pregnant|stunned|tense|thick|deathly|stony|uneasy|\
            companionable|stifling|crushing silence|stillness
        pregnant pause
        silence|stillness|quiet !@concrete|@location|@person|@time_unit _*4 @copula @adverb? \
            unnatural|deafening|oppressive|suffocating|heavy|thick|palpable|unbearable|louder|\
            heavier|stifling
        silence|stillness|hush ( / between|around @object ) @link|@adverb*2 stretch|hang|settle|\
            descend|envelop|engulf|blanket|thicken|press|swallow|linger|fill|wrap|scream|weigh ( \
            !between / between @object / @object whole? / the|every {@noun} )
        silence|hush @link|@adverb*2 fall ( ] over|upon|across / over|upon|across @object / over|\
            upon|across {@noun} )
        ~ ( interruption:break|shatter|pierce|puncture|punctuate / fill ) the @adjective? silence|\
            stillness|quiet !@noun!@function!@verb
        interruption:cut|slice|rip|tear through the @adjective? silence|stillness|quiet \
            !@noun!@function!@verb
        dead|deathly|deadly silent|quiet
        ~ the only frame:sound ] be|the|@possessive|came|@comma
        hear a pin drop
        quiet @punctuation almost? too quiet
        interruption:shatter|pierce the @adjective? silence|stillness|quiet !@noun!@function!@verb
        + complete|total|absolute|pure silence
        everything|world|forest|woods|room|house @link|@adverb*2 go|fall @adverb? silent|quiet
        + nothing but silence
        ( <!@copula / <!@personal|@person|@name @copula [ ) unusually|strangely|oddly|unnaturally|\
            uncomfortably|weirdly|painfully|suspiciously|oppressively|deafeningly|abnormally quiet|\
            silent|still !@adjective!@function!@adverb
        + dead|awful|horrible|uncomfortable silence
        reply:met|greeted with|by silence
        silence have? be @adverb? interruption:broken|shattered|pierced
        not even the|a nature:cricket|bird|insect|wind ( ] @period / @link|dare*3 sing|chirp|call|\
            buzz|stir|blow|whisper|rustle|heard / @link|dare*3 move $ / @link|dare*3 make a|any \
            sound|noise )
        even the nature:cricket|bird|insect|frog|cicada @link|@adverb*3 ( stop|cease @gerund? / go|\
            fall|grow? silent|quiet )
        deathly|deadly|unnaturally|unearthly|ghostly still|stillness|hush
        deathly|unearthly|ghostly calm
        tomb|grave|crypt|death like silence|stillness|quiet|hush
        leaden|loaded|charged|brooding|palpable|unbearable|agonizing|sepulchral|unearthly|\
            unnatural|ghostly|expectant|smothering silence|stillness|hush
        + silence|stillness @link|@adverb*2 reign|roar|deafen
        + silence|stillness|quiet @copula? so thick|heavy|complete|loud|deep|absolute|profound
        only silence reply:answer|greet|reply|meet
        ( silence be the|@possessive only reply:answer|reply|response / silence be the|@possessive \
            only companion / only reply:answer|reply|response be silence )
        silence @link|@adverb*2 ring|roar|pound|buzz in @possessive ears
        + room|house|forest|woods|night|street|everything|all be completely|totally|perfectly|\
            utterly|absolutely silent|quiet|still
        silence|quiet be ( killing @object / driving @object crazy|insane|mad )
        so quiet|silent that? @personal can|could hear @possessive own? heart|heartbeat|breathing|\
            thought
        complete|total|absolute and utter|total silence
        not a single? sound can|could|to be heard
        silence ( / between them|us ) @link|@adverb*2 grow|become|feel @adverb? thick|thicker|\
            heavy|heavier|tangible|oppressive
        blanket|veil|wall|shroud|cloak of quiet|silence|stillness
        + silence|quiet|stillness|hush @word*5 @comma? [ frame:broken|punctuated only by ( \
            @determiner|@possessive|@adjective|@comma*4 _!@function / {@noun} )
        ^ almost|way|a|little|bit*3 too quiet|silent @period|@ellipsis
        + in [ comfortable|easy|companionable silence ]
        + fill the silence between them|us
        + pin drop silence
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is how quiet and stillness are usually written, and the reader no longer \
         notices it. They matter too much in this genre to be had ready-made. Drop the formula and \
         let one small fact convey it.",
        "“{quote}” is a set phrase, and a reader who meets one stops listening. Cut it, or \
         describe this quiet in words that would fit no other.",
        "“{quote}” has been written too often to have any effect. The reader passes it without a \
         pause. Cut the formula and give the fact in your own words.",
        "{?frame}“{quote}” uses the frame in which every writer sets a sound against a silence. \
         The reader hears the formula before the sound. Drop the frame and give the sound its own \
         sentence.",
        "{?interruption}“{quote}” is how every silence in fiction is interrupted. The formula \
         takes the edge off the sound. Give the sound alone, and the reader will know that the \
         quiet is over.",
        "{?reply}“{quote}” is the stock way to say that no answer came. The reader takes the \
         information and does not feel the wait. Show what fills it.",
        "{?nature}“{quote}” is the proof of quiet that every writer offers. The reader has stopped \
         listening for it. Name a missing sound that belongs to this place alone.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_deafening_silence() {
        assert_quotes(
            &RULE,
            "The silence was deafening.",
            &["silence was deafening"],
        );
    }

    #[test]
    fn accepts_silence_shown_by_a_sound() {
        assert_no_finding(&RULE, "She could hear the wick burning.");
    }

    #[test]
    fn accepts_plain_silence() {
        assert_no_finding(&RULE, "They ate in silence.");
    }

    #[test]
    fn flags_wildlife_that_falls_silent() {
        assert_quotes(
            &RULE,
            "Even the crickets had stopped.",
            &["Even the crickets had stopped"],
        );
    }

    #[test]
    fn flags_comfortable_silence() {
        assert_quotes_among_faults(
            &RULE,
            "They sat in comfortable silence.",
            &["comfortable silence"],
        );
    }

    #[test]
    fn accepts_quiet_as_an_adjective() {
        assert_no_finding(&RULE, "The quiet street was thick with leaves.");
    }

    #[test]
    fn accepts_person_who_says_little() {
        assert_no_finding(&RULE, "She was unusually quiet at dinner.");
    }

    #[test]
    fn quotes_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "A hush fell over the crowd.",
            &["hush fell over the crowd"],
        );
    }
}
