//! The effect is named instead of caused. A verdict on a concrete particular is exempt.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "generic_mood_label",
    dimension: Dimension::Atmosphere,
    title: "Mood named, not made",
    essay_id: EssayId::Silence,
    severity: Severity::Critical,
    patterns: "
        label:@mood_label ( / @comma? @adjective!@noun / red|green|blue|white|dark ) \
            noun:@generic_noun|@location|@sound|man|woman|guy|doll|clown|story!@adjective \
            !@noun!@verb!@function!@adjective
        label:eerie|ominous|unsettling|unnerving|creepy noun:calm|quiet|light|cold
        label:eerie|creepy|spooky ( / @comma? @adjective / looking ) \
            noun:@noun!@function!@name!@adjective
        label:@mood_adverb @adjective|@past_participle!@function
        @verb!@auxiliary!@copula label:eerily|ominously|creepily|menacingly|spookily
        @copula|something @adverb|pretty|a|little|bit|kind|of*3 label:creepy|eerie|spooky|scary|\
            unsettling|unnerving|terrifying|horrifying|disturbing|nightmarish !@determiner|\
            @possessive|@object|@noun
        give @object the label:creeps|chills|willies
        the label:scariest|creepiest|eeriest|spookiest noun:@noun
        the most label:@mood_label noun:thing|part|sight|sound|moment|experience
        label:creepy|scary|spooky|eerie as hell|shit|fuck
        label:evil|demonic|hellish|ghostly|ghastly|ghoulish|malevolent noun:glow|aura|energy|\
            atmosphere|light|whisper|wail|moan|laugh|laughter|voice|glint|glare|feeling
        label:scary|disturbing|terrifying|horrifying|unsettling|unnerving|chilling \
            noun:@noun!@concrete!@function!@name!@person!@adjective!movie!film \
            !@noun!@verb!@function
    ",
    select_matches: select_all,
    reasons: &[
        "“{label}” is the reader’s verdict, and you have delivered it for them. Give the detail \
         that would make them think it unprompted.",
        "“{label}” tells the reader how to take “{noun}” and gives them nothing to take. Unease \
         comes from one particular that is wrong. Find it and cut the label.",
        "You write “{label}” where the evidence should be. Nobody ever felt an effect by being \
         told its name. Report what was seen or heard.",
        "“{quote}” names an effect without producing it. Strike out “{label}”, see how little is \
         left, and supply what is missing.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_label_on_generic_noun() {
        assert_quotes(&RULE, "An eerie silence fell.", &["eerie silence"]);
    }

    #[test]
    fn flags_label_as_adverb() {
        assert_quotes(&RULE, "The ward was eerily quiet.", &["eerily quiet"]);
    }

    #[test]
    fn accepts_reported_detail() {
        assert_no_finding(&RULE, "The rooks had stopped cawing.");
    }

    #[test]
    fn accepts_literal_sense() {
        assert_no_finding(&RULE, "The shield bore a bend sinister.");
    }
}
