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
        ornament:@ornament of {@noun!@name!@concrete!field!material} ( / and @noun!@past )
        rich|vibrant|complex|cultural ornament:tapestry|mosaic|dance|web|\
            symphony!tapestries!mosaics !hang|cover|on
        intricate|delicate ( ornament:dance|symphony / ornament:tapestry|mosaic|web of \
            {@noun!@concrete} )
        delicate|careful|silent|tender|subtle|hypnotic|erratic|nuanced|endless ornament:dance|\
            ballet|choreography
        + familiar|complicated|ancient ornament:dance|ballet|choreography !step
        ornament:riot|explosion|splash|burst of colour
        <!@personal|@name|@person|@modal|and|to whisper|hold its|their? own? @adjective? secrets
        <!@personal|@name|@person|@determiner|@possessive|@adjective|@preposition|and|@modal \
            ornament:dance @adverb? across|over|along|upon|through|in|on {@body|surface|water|wall|\
            air|page|key|keyboard|tongue|screen|mind|ceiling|sky|palate|light|string}
        <!@personal|@name|@person ornament:weave|woven|etch|etched|stitch|sear|seared|burned \
            itself|themselves|together|deep|deeply|forever? into|in|on|across|onto|through ( \
            {@abstract|@facial_feature|mind|brain|brow|soul|story|line|narrative} / {fabric} of \
            {@noun!@concrete} / {fabric} of {@location} )
        quality:etched|laced|tinged|infused|laden|steeped|ripe|suffused|layered with|in {@abstract|\
            weight|sense!humour} ( / of {@noun} )
        + ornament:etched with|in {line} ( / of {@noun} )
        thing:@location|world|air|wall|night|time|universe|everything itself? @link*2 hold its \
            breath
        thing:walls|woods|hills|mountains|fields|houses|buildings|rooms|streets @link*2 hold their \
            breath
        @location|world|air|wall|night|shadow|tree|darkness|silence itself? seem to be? pulse|\
            vibrate|shrink|swallow|shimmer|fade|press|stretch|melt ( / in|down|out|away / in|down? \
            on|around|against? @object $ )
        seem to quality:hold|carry|whisper|mock ( {secret|promise|mystery|memory|story|tale|depth|\
            world|wisdom} / !@possessive {weight} / the key to {@noun!@concrete} ) ( / of {@noun} )
        thing:@location|night|world|air @link|@adverb*2 come ( alive / to life )
        quality:pulse|hum|thrum|buzz|teem|brim|alive|vibrate|shimmer|crackle @adverb? with \
            {promise|memory|life|energy|possibility|activity|history|excitement|anticipation}
        ornament:pulse|heartbeat|soul|lifeblood of the @location
        @location 's ornament:pulse|heartbeat|soul
        ebb and flow ( !of / of {@noun!tide!sea!ocean!water!wave!river} )
        wall @link|@adverb*3 close in ( / on|around @object )
        + bygone era|age|time|day
        + @noun|that|which|it!@person!@name!@animate @link|become|remain|@adverb|@comma*3 a|\
            @possessive [ constant|silent companion $
        warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:cocoon
        warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:embrace of \
            {@noun!@person!@name!@body}
        its [ warm|cold|gentle|comforting|icy|dark|cool|familiar ornament:embrace ]
        suspended in {@abstract|moment|limbo|silence|amber|state} ( / of {@noun} )
        shared|fragile|subtle|living|colourful|grand ornament:tapestry|mosaic
        seem to pulse|vibrate|echo|hum|thrum with {@noun!@sound!footstep} ( / of its|their own )
        ( <!to|could|it|@personal|@animate|@apparition / seem|threaten|wait to ) [ swallow @object \
            whole
        thing:@location|sea|wind|wall|river|tree @link? whisper|tell|sing ( of {@abstract} / its|\
            their? own? stories|tales|secrets )
        ornament:paint a @adjective? picture|portrait of {@abstract}
        ornament:painted|bathed|awash in|with hues|shades of @colour
        ornament:beckon with the promise of {@noun}
        + for a pleonasm:fleeting moment|instant|second
        quality:tinged|laced|infused|imbued with a @adjective? @noun!@concrete of {@abstract}
        bask in the @adjective? glow|warmth of {@noun!@concrete!@light}
        thing:@location|wall|stone @link|@adverb*2 bear silent? witness
        take on a life of its|their own
        @location 's @adjective? ornament:rhythm|embrace|symphony|lifeblood|tapestry
        vibrant ornament:hues|energy|pulse|spirit|mosaic
        hidden promotion:gem
        treasure promotion:trove
        promotion:feast for the eyes|senses
        @location @link|@adverb*2 ornament:beckon
        <!@personal|@name|@person|who seem to mock|taunt ( @object $ / {@noun} )
        permeate the very air
        hold its|their collective breath
        ( <!@personal|@name|@person|and whisper|murmur @possessive|a|some? @adjective? promises|\
            secrets / <!@personal|@name|@person|and|@comma whisper|murmur @possessive|a|some? \
            @adjective? warning ) ] @period|@comma|of|that
        <!@personal|@name|@person|who whispered dreams|promises|secrets|hopes
        member:@inflated_word
        seem to quality:hold|carry a|the @adjective @emotion|meaning
        provide|form|become|be|@comma [ a|the @adjective? ornament:soundtrack to|of|for \
            @possessive @noun ]
        thing:@location|@weather|world|air|night|shadow|darkness|silence|universe|wall|tree|stone|\
            clock|floorboard|wave itself|themselves|@adverb? seem to be? @personifying_verb ( / to|\
            for? @object $ / {@noun} )
        thing:@location|wall|land|stone|tree|wheat|wave|clock|photograph|letter|page|chair|\
            envelope|mirror|screen|calendar!school!town!village!parish!church itself|@adverb? ( \
            mock|taunt|accuse|embrace|cradle|beckon @object $ / stare|glare back|up|accusingly at \
            @object / whisper|murmur|sigh its|their @noun )
        @concrete!@body @word*5 @comma [ mocking|taunting ( @object $ / {@abstract} )
        + <!@preposition the @adjective? ( thing:house|land|wall|earth|sea|river|room|kitchen \
            itself|@adverb? remember|sigh|exhale|breathe|mourn|weep|slumber|forgive / thing:city \
            itself|@adverb? sigh|exhale|breathe|slumber / thing:body itself|@adverb? remember )
        thing:@location|@weather|world|sun|star|moon|clock|traffic|refrigerator|life @word|\
            @comma!@personal!@name!@person*9 [ indifferent|oblivious to {@abstract|drama|plight} ]
        thing:sun|sunlight|breeze|wind|light|moonlight @adverb? kiss|caress {@body}
        + quality:heavy|thick|raw|pregnant with {@abstract!time!fatigue}
        ( thing:wall|house|room|corner|floorboard have|@adverb*2 absorb|witness|cradle / wall|\
            house|room|corner|floorboard have|@adverb*2 echo with? !laughter ) ( @number? years|\
            decades of / the @noun of / ) {@abstract|laughter|ghost}
        thing:dawn|morning|sun|light|dusk|cold|winter|night|@emotion @adverb? @verb its @adjective|\
            @comma*3 fingers|hand|arms|tendrils
        ornament:cadence|symphony|soundtrack of the @location
        <!@personal|@person|@animate|everyone seem to hold its|their breath
        + promotion:city that never sleep
        + @location|world @link|just|@adverb*4 stir|spring|buzz|hum to life
        + dew|sun|moon|frost kissed @noun?
        since the dawn of time
        + its|their [ merciless|cruel|suffocating|deadly|eternal|forgiving ornament:embrace ]
        + in|into the [ @adjective|@gerund? ornament:embrace of the @location|@weather|@darkness|\
            night|earth|water ]
        + hum|sing|whisper|murmur its|their @adjective? ornament:lullaby|song|hymn|tune
        + siren song|call
        + ancient|silent|gnarled|stone ornament:sentinel
        sun promotion:drenched|dappled @noun
    ",
    select_matches,
    reasons: &[
        "In “{quote}”, “{ornament}” is a stock poetic word. It sounds like an image and calls up \
         none. Say plainly what you meant by it.",
        "“{ornament}” is here for its literary sound. It has been borrowed too often to show the \
         reader anything. Cut it and keep to the particulars.",
        "“{quote}” gives “{thing}” a life of its own, in a stock personification. The reader takes \
         it as decoration and passes on. Say what can be seen, heard or felt.",
        "{?quality}“{quote}” names an abstraction and dresses the name in a stock phrase. The \
         reader is told that it is there and cannot detect it. Give the sign by which it shows.",
        "{?quality}“{quote}” asserts a quality in ready-made words. The literary wording does not \
         make it felt. Cut the phrase, or say how anyone could tell.",
        "“{quote}” is a set phrase in which “{pleonasm}” repeats the noun. It slows what should be \
         quick. Cut the adjective.",
        "{?promotion}“{quote}” is the language of a brochure. It recommends the thing in words \
         that would sell anything. Say what is there.",
        "“{quote}” is a flourish that many writers have used. It draws attention to the prose and \
         away from its subject. Be plain, and be exact.",
        "“{quote}” is second-hand decoration. Ornament of this kind keeps the reader comfortable. \
         Say it plainly.",
        "“{quote}” is a stock literary phrase. The reader recognises it and looks no further. Say \
         what you mean in words of your own.",
        "{list} are grand words for plain things. The reader notices the vocabulary and loses \
         sight of what it names. Use the ordinary words.",
        "You reach for a grand word {count} times in a few lines: {list}. The effort shows, and \
         visible effort convinces nobody. Keep one at most.",
        "{list} sound literary without making anything more exact. A level voice is easier to \
         believe. Say it as a witness would.",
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

    #[test]
    fn accepts_literal_web() {
        assert_no_finding(&RULE, "The spider had spun an intricate web.");
    }

    #[test]
    fn accepts_people_who_hold_their_breath() {
        assert_no_finding(&RULE, "The men in the room held their breath.");
    }

    #[test]
    fn accepts_character_who_whispers() {
        assert_no_finding(&RULE, "She whispered promises to him.");
    }

    #[test]
    fn accepts_character_who_mocks() {
        assert_no_finding(&RULE, "The boy seemed to mock her.");
    }
}
