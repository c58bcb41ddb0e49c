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
            noun:@generic_noun|@location|@sound|man|woman|guy|doll|clown!@adjective \
            !@noun!@verb!@function!@adjective
        label:eerie|ominous|unsettling|unnerving|creepy noun:calm|quiet|light|cold
        label:eerie|creepy|spooky ( / @comma? @adjective / looking ) \
            noun:@noun!@function!@name!@adjective!story!movie!film
        label:@mood_adverb @adjective|@past_participle!@function
        + @verb!@auxiliary!@copula label:eerily|ominously|creepily|menacingly|spookily
        @copula|something @adverb|pretty|a|little|bit|kind|of*3 label:creepy|eerie|spooky|\
            unsettling|unnerving|terrifying|horrifying|disturbing|nightmarish !@determiner|\
            @possessive|@object|@noun
        give @object the label:creeps|chills|willies
        the label:scariest|creepiest|eeriest|spookiest noun:@noun
        the most label:@mood_label noun:thing|part|sight|sound|moment|experience
        label:creepy|scary|spooky|eerie as hell|shit|fuck
        label:evil|demonic|hellish|ghostly|ghastly|ghoulish|malevolent noun:glow|aura|energy|\
            atmosphere|light|whisper|wail|moan|laugh|laughter|voice|glint|glare|feeling
        + label:scary|disturbing|terrifying|horrifying|unsettling|unnerving|chilling \
            noun:@noun!@concrete!@function!@name!@person!@adjective!movie!film!story!possibility \
            !@noun!@verb!@function
        @copula @adverb? @adjective @comma|and and? more? [ label:menacing|ominous|sinister|creepy|\
            eerie|spooky|terrifying ] $
        eyes|face|voice|smile|look|seem|sound @adverb|more? [ label:menacing|ominous|sinister|evil \
            ] @comma|@period
        downright|absolutely|truly|utterly|plain label:terrifying|horrifying|creepy|scary|\
            eerie|chilling $
        label:macabre|ghastly|grisly|harrowing noun:sight|scene|spectacle|discovery|display|tableau
        + label:evil|malevolent|sinister|menacing|ominous noun:creature|place|being|man|face|\
            building|shape|tone|air
        label:uncanny|uneasy|oppressive|threatening|dreadful noun:atmosphere|vibe|aura
        was|were|got|looked|sounded|seemed @adverb|pretty*2 label:scary !@determiner|@possessive|\
            @object|@noun
        the most label:@mood_label noun:@noun
        even|more|so more? [ label:unsettling|unnerving|disturbing|terrifying|horrifying ] $
        give off? @object? a? @adverb? label:creepy|weird|strange|eerie|bad|odd|uneasy vibe|feeling
        label:creepiness|eeriness|spookiness
        label:terrifying|horrifying|nightmarish|scary looking? noun:monster|beast|mask|eyes|teeth|\
            demon|ghost|lady|painting|picture|drawing|statue
        in a label:creepy|eerie|sinister|menacing|ominous|chilling|unsettling|demonic @comma|\
            @adjective*2 noun:voice|tone|way|manner|whisper
        + @determiner|@demonstrative|@possessive [ label:@mood_label!haunting \
            noun:@noun!@function!@name!@adjective!movie!film!story!possibility ]
        label:@mood_label noun:feeling|feel|quality|vibe ] to|in|about
        label:ominous|foreboding|menacing noun:@weather
        dark and label:foreboding|ominous|forbidding
        label:evil|malevolent|malicious|sinister noun:force
        + there|@object [ label:eerily|ominously|creepily|menacingly ] $
    ",
    select_matches: select_all,
    reasons: &[
        "“{label}” is the reader’s verdict, and you have delivered it for them. Cut it and let \
         the details make them think it unprompted.",
        "“{label}” tells the reader how to feel about “{noun}” without describing it. Unease \
         comes from one particular that is wrong. Rely on that and cut the label.",
        "“{label}” names the effect that you want. Nobody ever felt an effect by being told its \
         name. Keep to what was seen or heard.",
        "“{quote}” names an effect without producing it. A reader who is told what to feel stops \
         feeling it. Do without “{label}” and let the facts work.",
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
