//! A decorative word or personification that stands in for observation.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::context::select_in_narrative;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_ornament",
    dimension: Dimension::Atmosphere,
    title: "Ornament for its own sake",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        ornament:@ornament of {@noun!@name!@concrete!field} ( / and @noun!@past )
        rich|intricate|vibrant|complex|delicate|cultural ornament:tapestry|mosaic|dance|web|\
            symphony
        delicate|careful|silent|familiar|complicated|tender|subtle|hypnotic|ancient|erratic|\
            nuanced|endless ornament:dance|ballet|choreography
        ornament:riot|explosion|splash|burst of colour
        <!@personal|@name|@person|@modal|and|to ornament:whisper|hold its|their? own? \
            @adjective? secrets
        <!@personal|@name|@person|@determiner|@possessive|@adjective|@preposition|and|@modal \
            ornament:dance @adverb? across|over|along|upon|through|in|on {@body|surface|water|wall|\
            air|page|key|keyboard|tongue|screen|mind|ceiling|sky|palate|light|string}
        <!@personal|@name|@person ornament:weave|woven|etch|etched|stitch|sear|seared|burned \
            itself|themselves|together|deep|deeply|forever? into|in|on|across|onto|through \
            {@abstract|@facial_feature|mind|brain|fabric|brow|soul|story|line|narrative}
        ornament:etched|laced|tinged|infused|laden|steeped|ripe|suffused|layered with|in \
            {@abstract|weight|line|sense!humour} ( / of {@noun} )
        @location|world|air|wall|night|time|universe|everything itself? @link*2 hold its|their \
            breath
        @location|world|air|wall|night|shadow|tree|darkness|silence itself? seem to be? pulse|\
            vibrate|shrink|swallow|shimmer|fade|press|stretch|melt
        seem to hold|carry|whisper|mock {secret|promise|mystery|memory|weight|story|tale|depth|\
            world|key|wisdom} ( / of {@noun} )
        @location|night|world|air @link|@adverb*2 come ( alive / to life )
        ornament:pulse|hum|thrum|buzz|teem|brim|alive|vibrate|shimmer|crackle @adverb? with \
            {promise|memory|life|energy|possibility|activity|history|excitement|anticipation}
        ornament:pulse|heartbeat|soul|lifeblood of the @location
        @location 's ornament:pulse|heartbeat|soul
        ebb and flow
        wall @link|@adverb*3 close in
        + bygone era|age|time|day
        + constant|silent companion $
        warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:cocoon
        warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:embrace ] of \
            {@noun!@person!@name!@body}
        its [ warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:embrace ]
        ornament:suspended in {@abstract|moment|limbo|silence|amber|state}
        shared|fragile|subtle|living|colourful|grand ornament:tapestry|mosaic
        seem to pulse|vibrate|echo|hum|thrum with {@noun} ( / of its|their own )
        swallow @object whole
        @location|sea|wind|wall|river|tree @link? ornament:whisper|tell|sing ( of {@abstract} / \
            its|their? own? stories|tales|secrets )
        ornament:paint a @adjective? picture|portrait of {@abstract}
        ornament:painted|bathed|awash in|with hues|shades of @colour
        ornament:beckon with the promise of {@noun}
        + for a fleeting moment|instant|second
        ornament:tinged|laced|infused|imbued with a @adjective? @noun!@concrete of {@abstract}
        bask in the @adjective? glow|warmth of {@noun!@concrete!@light}
        @location|wall|stone @link|@adverb*2 bear silent? witness
        take on a life of its|their own
        @location 's @adjective? ornament:rhythm|embrace|symphony|lifeblood|tapestry
        vibrant ornament:hues|energy|pulse|spirit|mosaic
        hidden gem
        treasure trove
        feast for the eyes|senses
        @location @link|@adverb*2 ornament:beckon
        seem to mock|taunt ( @object $ / {@noun} )
        permeate the very air
        hold its|their collective breath
        <!@personal|@name|@person|and whisper|murmur @possessive|a|some? @adjective? promises|\
            secrets|warning ] @period|@comma|of|that
        whispered dreams|promises|secrets|hopes
        member:@inflated_word
        seem to hold|carry a|the @adjective @emotion|meaning
        provide|form|become|be|@comma [ a|the @adjective? ornament:soundtrack to|of|for \
            @possessive @noun ]
        thing:@location|@weather|world|air|night|shadow|darkness|silence|universe|wall|tree|stone|\
            clock|floorboard|wave itself|themselves|@adverb? seem to be? @personifying_verb ( / \
            @object $ / {@noun} )
        thing:@location|wall|land|stone|tree|wheat|wave|clock|photograph|letter|page|chair|\
            envelope|mirror|screen|calendar itself|@adverb? ( mock|taunt|accuse|embrace|cradle|\
            beckon @object $ / stare|glare back|up|accusingly at @object / whisper|murmur|sigh its|\
            their @noun )
        @concrete!@body @word*5 @comma [ mocking|taunting ( @object $ / {@abstract} )
        + <!@preposition the @adjective? thing:house|land|wall|city|earth|sea|river|room|kitchen|\
            body itself|@adverb? remember|sigh|exhale|breathe|mourn|weep|slumber|forgive
        thing:@location|@weather|world|sun|star|moon|clock|traffic|refrigerator|life @word|\
            @comma!@personal!@name!@person*9 [ indifferent|oblivious to {@abstract|drama|plight} ]
        thing:sun|sunlight|breeze|wind|light|moonlight @adverb? kiss|caress {@body}
        + ornament:heavy|thick|raw|pregnant with {@abstract!time!fatigue}
        thing:wall|house|room|corner|floorboard have|@adverb*2 absorb|witness|cradle|echo with? ( \
            @number? years|decades of / the @noun of / ) {@abstract|laughter|ghost}
        thing:dawn|morning|sun|light|dusk|cold|winter|night|@emotion @adverb? @verb its @adjective|\
            @comma*3 fingers|hand|arms|tendrils
        ornament:cadence|symphony|soundtrack of the @location
        seem to hold its|their breath
        + city that never sleep
        + @location|world @link|just|@adverb*4 stir|spring|buzz|hum to life
        + dew|sun|moon|frost kissed @noun?
        since the dawn of time
        + its|their [ merciless|cruel|suffocating|deadly|eternal|forgiving ornament:embrace ]
        + in|into the [ @adjective|@gerund? ornament:embrace of the @location|@weather|@darkness|\
            night|earth|water ]
        + hum|sing|whisper|murmur its|their @adjective? ornament:lullaby|song|hymn|tune
        + siren song|call
        + ancient|silent|gnarled|stone ornament:sentinel
        sun drenched|dappled @noun
    ",
    select_matches,
    reasons: &[
        "In “{quote}”, “{ornament}” is a stock poetic word. It sounds like an image and calls up \
         none. Say plainly what you meant by it.",
        "“{ornament}” is here for its literary sound. The figure is too familiar to show the \
         reader anything. Say what is actually present.",
        "“{quote}” gives “{thing}” a life of its own, in a stock personification. The reader \
         takes it as decoration and is not unsettled. Say what can be seen or heard.",
        "“{quote}” is a flourish that many writers have used. It draws attention to the prose \
         and away from the scene. Be plain, and be exact.",
        "“{quote}” is second-hand decoration. Ornament of this kind keeps the reader \
         comfortable. Say it plainly.",
        "“{quote}” is a stock literary phrase. It suggests depth and shows the reader nothing. \
         Say what can actually be observed.",
        "{list} are grand words for plain things. The reader notices the vocabulary and loses \
         sight of what it names. Use the ordinary words, and let the fact be the strange part.",
        "You reach for a grand word {count} times in a few lines: {list}. The effort shows, and \
         visible effort is never frightening. Keep one at most.",
        "{list} sound gothic without making anything darker. Dread is more credible in a level \
         voice. Say it as a witness would.",
    ],
};

/// One grand word may be chosen. Three different ones within a few lines are a habit.
fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let matches = select_in_narrative(document, matches);
    cluster_distinct_by_capture(document, matches, "member", 3, Window::Words(150))
}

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

    #[test]
    fn flags_cluster_of_inflated_words() {
        assert_quotes(
            &RULE,
            "Her visage rose, ethereal, from the stygian pool.",
            &["visage"],
        );
    }

    #[test]
    fn accepts_single_inflated_word() {
        assert_no_finding(&RULE, "Her face rose from the stygian pool.");
    }

    #[test]
    fn flags_personified_object() {
        assert_quotes(&RULE, "The clock mocked her.", &["clock mocked her"]);
    }

    #[test]
    fn flags_held_breath_after_an_interposed_clause() {
        assert_quotes(
            &RULE,
            "The wind, which had blown all day, seemed to hold its breath.",
            &["seemed to hold its breath"],
        );
    }
}
