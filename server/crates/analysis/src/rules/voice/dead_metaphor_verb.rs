//! A physical verb is used of an abstraction so often that it calls up no picture.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "dead_metaphor_verb",
    dimension: Dimension::Voice,
    title: "A dead metaphor",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        + <!@determiner|@possessive|@adjective|of verb:@handling_verb idea:{@abstract|@jargon_noun|\
            challenge|demand!time!life!pain!thought!lie} ( / of {@noun} )
        <!@determiner|@possessive verb:navigate through|between? \
            {@noun!@concrete!@name!@person!interface!way!crowd!traffic!terrain!route} ( / of \
            {@noun} )
        verb:grapple|wrestle with idea:{@noun!@concrete!@name!@person} ( / of {@noun} )
        verb:delve deeper|further|deep? into
        + <!@preposition|own idea:@abstract|rift|word|marriage|\
            romance!past!time!life!lie!pain!dream!thought ( / between them|us ) @link|@adverb*3 \
            verb:@animating_verb!@noun
        idea:danger|evil|death|doubt|fear|threat|horror|unknown @link|@adverb*2 verb:lurk
        threaten to verb:consume|engulf|overwhelm|crush|suffocate|smother|swallow|unravel|drown|\
            shatter ( @object $ / {@abstract|balance} )
        simmer|bubble|lurk|brew|run|hide|hum just? beneath|below the surface ( $ / of \
            {@noun!@concrete} )
        the key to verb:unlock
        relationship|friendship|marriage|bond with @word*4 [ begin|start to verb:fray|unravel|\
            crumble ]
        words|story|voice @link? verb:paint a? @adjective? picture
        verb:paint a vivid|bleak|grim|rosy picture
        verb:carve out? a|@possessive own? @adjective? space|place|life|niche|moment
        verb:confront|face|battle|fight the|@possessive own|inner|personal*2 demons ] that|and|\
            @period
        @abstract|simmer|bubble|lurk|brew|lie|hide _*2 [ beneath|below the surface ] $
        + beneath the surface of {@generality|exterior|conversation|banter}
        hum|buzz|vibrate|thrum with a @adjective|@comma*2 energy|tension
        + verb:haunted by the? {@generality|echo|ghost} ( / of {@noun} )
        verb:buried under|beneath years|layers|decades of {@abstract}
        build up? walls ] around|to
        shed @possessive @adjective? armour
        crack the|@possessive @adjective? facade
        @possessive paths @link? diverge
        stand|be|find @reflexive? at a|the @adjective? crossroads ] @comma|of|in
        weather life 's storms
        + struggle|begin to [ find @possessive footing|stride ] !on
        stir|awaken|ignite|reignite|rekindle|spark|unlock something deep? in|inside|within @object
        seep into every pore|corner|aspect|fibre of {@generality|being}
        + that [ verb:border on {@abstract} ]
        strike fear|terror|awe into @possessive heart
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{verb}” was once a picture, but beside “{idea}” it has been used too often to show \
         anything. The sentence sounds physical and stays abstract. Use the plain verb, or give \
         the act that you mean.",
        "“{quote}” is a metaphor that nobody sees any more. It makes the narrator sound like any \
         other, and a voice that can be predicted cannot unsettle. Say it literally.",
        "In “{quote}” a worn figure of speech is doing the work of a fact. The reader takes the \
         gist and pictures nothing. Replace it with what a witness could report.",
        "“{quote}” borrows its energy from a figure that has none left. Dark fiction lives on the \
         literal. Put it plainly.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_physical_verb_with_abstract_object() {
        assert_quotes(
            &RULE,
            "She grappled with her guilt.",
            &["grappled with her guilt"],
        );
    }

    #[test]
    fn accepts_physical_verb_with_concrete_object() {
        assert_no_finding(&RULE, "She grappled with the shutter.");
    }

    #[test]
    fn flags_animated_abstraction_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "Her resentment blossomed.",
            &["resentment blossomed"],
        );
    }

    #[test]
    fn accepts_animated_abstraction_in_prose_without_other_faults() {
        assert_no_finding(&RULE, "Her resentment blossomed.");
    }
}
