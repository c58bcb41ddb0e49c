//! A decorative word or personification that stands in for observation.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_ornament",
    dimension: Dimension::Atmosphere,
    title: "Ornament for its own sake",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        ornament:@ornament of {@noun!@name!@concrete!field}
        rich|intricate|vibrant|complex|delicate|cultural ornament:tapestry|mosaic|dance|web|\
            symphony
        delicate|careful|silent|familiar|complicated|tender ornament:dance|ballet|balance|\
            choreography!balancing
        ornament:riot|explosion|splash|burst of colour
        <!@personal|@name|@person|@modal|and|to ornament:whisper|hold its|their? own? \
            @adjective? secrets
        <!@personal|@name|@person|@determiner|@possessive|@adjective|@preposition|and|@modal \
            ornament:dance @adverb? across|over|along|upon|through|in|on {@body|surface|water|wall|\
            air|page|key|keyboard|tongue|screen|mind|ceiling|sky|palate|light|string}
        <!@personal|@name|@person ornament:weave|woven|etch|etched|stitch|sear|seared|burned \
            itself|themselves|together|deep|deeply|forever? into|in|on|across|onto|through \
            {@abstract|@facial_feature|mind|brain|fabric|brow|soul|story|line|narrative}
        ornament:etched|laced|tinged|imbued|infused|laden|fraught|steeped with|in {@abstract|\
            weight|hint|line|sense} ( / of {@noun} )
        @location|world|air|wall|night|time|universe|everything itself? @link*2 hold its|their \
            breath
        @location|world|air|wall|night|shadow|tree|darkness|silence itself? seem to be? breathe|\
            whisper|pulse|hum|exhale|sigh|vibrate|mock|shrink|watch|swallow|close|shimmer|fade|\
            press|stretch|melt
        seem to hold|carry|whisper|mock {@abstract|weight|story|tale|depth|world|key|wisdom|power} \
            ( / of {@noun} )
        @location|night|world|air @link|@adverb*2 come ( alive / to life )
        ornament:pulse|hum|thrum|buzz|teem|brim|alive|vibrate @adverb? with {life|energy|\
            possibility|activity|history|excitement|anticipation}
        ornament:pulse|heartbeat|soul|lifeblood of the @location
        @location 's ornament:pulse|heartbeat|soul
        ebb and flow
        wall @link|@adverb*3 ornament:close in
        bygone era|age|time|day
        days gone by
        + constant|silent companion $
        @adjective? ornament:soundtrack|backdrop to|of|for @possessive @noun
        gentle|steady|quiet|familiar|soothing|comforting|slow|easy ornament:rhythm|cadence|pulse|\
            lull ] of|that
        ~ gentle|steady|quiet|familiar|soothing|comforting beat:rhythm|cadence
        warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:cocoon
        warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:embrace ] of \
            {@noun!@person!@name!@body}
        its [ warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:embrace ]
        @abstract|story|scene|world|event|drama|evening|conversation|narrative|chapter @link|\
            @adverb*2 ornament:unfold
        ornament:suspended in {@abstract|moment|limbo|silence|amber|state}
        shared|fragile|subtle|living|colourful|grand ornament:tapestry|mosaic
        seem to ornament:permeate|mock|taunt ( @object / {@noun} )
        seem to ornament:pulse|vibrate|echo|hum|thrum with {@noun} ( / of its|their own )
        swallow @object whole
        @location|sea|wind|wall|river|tree @link? ornament:whisper|tell|sing ( of {@abstract} / \
            its|their? own? stories|tales|secrets )
        ornament:paint a @adjective? picture|portrait of {@abstract}
        ornament:painted|bathed|awash in|with hues|shades of @colour
        ornament:beckon with the promise of {@noun}
        sun ornament:kissed|drenched|dappled @noun
        for a fleeting moment|instant|second
        ornament:punctuated by {@abstract|moment|burst}
        ornament:tinged|laced|infused|imbued with a @adjective? @noun!@concrete of {@abstract}
        ornament:bask in the @adjective? glow|warmth of {@noun!@concrete!@light}
        @location|wall|stone @link|@adverb*2 bear silent? witness
        take on a life of its|their own
        @location 's @adjective? ornament:rhythm|embrace|symphony|lifeblood|tapestry
        ornament:rhythm|cadence|symphony|soundtrack of the @location
        vibrant ornament:hues|energy|pulse|spirit|mosaic
        hidden gem
        treasure trove
        feast for the eyes|senses
        @location @link|@adverb*2 ornament:beckon
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "In “{quote}”, “{ornament}” is a stock poetic word. It sounds like an image and calls up \
         none. Say plainly what you meant by it.",
        "“{ornament}” is here for its literary sound. The figure is too familiar to show the \
         reader anything. Say what is actually present.",
        "“{quote}” is a flourish that many writers have used. It draws attention to the prose \
         and away from the scene. Be plain, and be exact.",
        "“{quote}” is second-hand decoration. Ornament of this kind keeps the reader \
         comfortable. Say it plainly.",
        "“{quote}” is a stock literary phrase. It suggests depth and shows the reader nothing. \
         Say what can actually be observed.",
        "{?beat}“{quote}” is the stock phrase for anything that repeats. It would fit a clock, a \
         tide or a sleeper equally well. Say what this one is like.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stock_ornament() {
        assert_quotes(
            &RULE,
            "The marsh was a symphony of sounds.",
            &["symphony of sounds"],
        );
    }

    #[test]
    fn flags_stock_personification() {
        assert_quotes(
            &RULE,
            "The house held its breath as she climbed.",
            &["house held its breath"],
        );
    }

    #[test]
    fn accepts_literal_description() {
        assert_no_finding(&RULE, "A bittern called twice from the marsh.");
    }

    #[test]
    fn accepts_literal_tapestry() {
        assert_no_finding(&RULE, "Moths had eaten the tapestry.");
    }

    #[test]
    fn accepts_literal_embrace() {
        assert_no_finding(&RULE, "She held the boy in a comforting embrace.");
    }
}
