//! A smell is of death, or wafts and lingers as smells always do.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_smell",
    dimension: Dimension::Atmosphere,
    title: "A smell from stock",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "
        @smell_noun of @adjective!dry? source:death|decay|rot|fear|evil|despair|desperation|\
            decomposition!@gerund
        @smell_noun of @word*6 [ motion:fill|hang|cling|linger|permeate heavy|thick|@adverb? in|\
            to? the @adjective? air|room ]
        air @link|hang|@adverb*2 thick|heavy|alive with the @adjective? @smell_noun ( / of {@noun} \
            / of {@noun} and !@determiner {@noun} )
        <!water fill|assault|hit|invade|sting|burn|flood|assail|attack|reach|meet|permeate \
            @possessive nose:nostrils
        + ( assault|invade / @smell_noun @word|@comma*8 [ fill|hit|sting|burn|flood ) @possessive \
            nose:nose
        metal:metallic|coppery tang|taste|smell|scent
        sickly|sickeningly sweet @comma|@adjective*2 @smell_noun|air|breath|rot|decay
        @smell_noun|smell|air|breath @word|@comma|@dash|@colon*6 [ sickly|sickeningly sweet ]
        smell|reek|stink like|of source:death|decay!@gerund
        @smell_noun|smell|reek of|like rotting|rotten|decaying|burning|burnt flesh|meat|eggs
        + musty ( / @comma? @adjective ) smell|odour|scent !of
        ~ @smell_noun ( / of @word @word*3 ) @link|@adverb*2 ( motion:waft / assault @object|\
            senses? )
        <!of @smell_noun ( / inside / of|in @word @word? ) @copula @adverb? @foul_adjective|\
            @bad_label|unbelievable
        @smell_noun @link|@adverb*2 ( make @object|@name want? to? gag|retch|vomit / make @object \
            want to throw up / hit @object|@name !nose|nostrils )
        @foul_adjective|rotten|rotting ( / @comma? @adjective ) @smell_noun!perfume!fragrance
        metallic|coppery|iron stench|odour|reek|stink
        smell|reek|stink @adverb? like|of source:rot|evil|fear|despair|corruption|neglect!@gerund
        smell|reek|stink|@smell_noun like|as|of if|though? something have? die|dead
        @smell_noun|smell|reek of sulphur and brimstone
        @smell_noun @link|@adverb*2 ( make @possessive eyes water / turn @possessive stomach )
        smell|reek|stink|@smell_noun of|like @adjective? @noun @comma? @noun? and source:death|\
            decay|rot|despair|fear|neglect|misery|evil!@gerund
        wave|blast|wall|gust of @foul_adjective|stale|musty|rotten air|breath
        + rancid|putrid|fetid|foul|rotten breath
        @smell_noun ( / of @word @word*3 ) @link|@adverb*2 motion:waft @adverb? through|in|into|on \
            the @adjective? air
        smell|stench|odour be so bad|strong|foul|awful|horrible ] that|@personal
        the worst|foulest smell|stench|odour
        + horrible|awful|terrible|horrid|disgusting|vile smell|stench|odour !of
        + @smell_noun of freshly @past_participle @noun
        + @smell_noun of @word*5 [ motion:waft|drift ( on|in|through the breeze|air|wind / ] \
            through|from|up|in|into|over )
        + @smell_noun of @word*5 [ motion:envelop|embrace|wrap|greet around? @object ] $
        + faint|lingering @smell_noun of @word*4 linger|cling
        + @smell_noun of @word*5 mingle with {@smell_noun|tang|air}
        + like a thousand|hundred? rotting corpse|carcass|body
        + @smell_noun of @word*5 [ motion:fill the|@possessive kitchen|house|apartment|lungs ]
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is a stock phrase, and “{source}” is too general to reach the nose. Name a \
         smell that the reader has met in their own kitchen or cellar.",
        "“{quote}” is how smells are usually written. The sense that should reach the reader \
         fastest arrives as a formula. Say where it is strongest or what it makes someone do.",
        "“{quote}” is the standard wording for a smell, and the reader passes over it. Keep the \
         source, if there is one, and find your own words for it.",
        "“{quote}” is too familiar to make the reader smell anything. Drop the formula and keep \
         only what is particular to this smell.",
        "{?motion}“{quote}” has the smell do what every smell in fiction does. The reader gets the \
         formula and no odour. Say where it is strongest, or what it gets into.",
        "{?nose}“{quote}” is the stock way to deliver a smell or a breath of air. The reader knows \
         what a nose is for. Cut the anatomy and give the thing itself.",
        "{?metal}“{quote}” is what fiction gives to blood, fear and machinery alike. The reader \
         has had it too often to taste or smell it. Find a comparison of your own.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_smell_of_an_abstraction() {
        assert_quotes(&RULE, "The stench of death met us.", &["stench of death"]);
    }

    #[test]
    fn accepts_particular_smell() {
        assert_no_finding(&RULE, "The room smelled of wet plaster and oranges.");
    }

    #[test]
    fn accepts_another_thing_that_lingers() {
        assert_no_finding(&RULE, "The sexton lingered at the gate.");
    }

    #[test]
    fn accepts_smell_of_a_decaying_thing() {
        assert_no_finding(&RULE, "There was a smell of decaying timber.");
    }

    #[test]
    fn flags_wafting_smell() {
        assert_quotes(
            &RULE,
            "The scent of lilies wafted in. It filled her nostrils.",
            &["filled her nostrils", "scent of lilies wafted"],
        );
    }

    #[test]
    fn flags_smell_with_a_stock_modifier() {
        assert_quotes(&RULE, "A noxious odour met us.", &["noxious odour"]);
    }

    #[test]
    fn flags_smell_of_something_fresh() {
        assert_quotes_among_faults(
            &RULE,
            "The aroma of freshly brewed coffee woke her.",
            &["aroma of freshly brewed coffee"],
        );
    }

    #[test]
    fn accepts_blow_to_the_nose() {
        assert_no_finding(&RULE, "The ball hit his nose.");
    }

    #[test]
    fn accepts_sweet_drink() {
        assert_no_finding(&RULE, "The tea was sickly sweet.");
    }
}
