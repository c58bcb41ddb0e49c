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
        <!bone|spine|be|keep|start|begin|stop|enjoy label:@mood_label ( / @comma|and? @adjective|\
            @noise|looking|sounding @adjective|looking*2 ) noun:@generic_noun|@location|@sound|\
            @apparition|@grin|@cry|@depiction|man|woman|guy|doll|clown|mask|eyes|teeth|ghost|lady|\
            statue|stare|gaze!@adjective!hear!listen !@noun!@verb!@function!@adjective
        <!bone|spine|be label:@mood_label sense of {@noun}
        <!@copula|bone|spine label:@mood_label|@evil_label|ghastly!malicious ( / @comma? \
            @adjective @adjective? ) noun:@cry|@noise|@depiction|feeling|building|setting|warning \
            !@noun!@verb!@function
        label:eerie|ominous|unsettling|unnerving|creepy noun:calm|quiet|light|cold
        label:eerie|creepy|spooky looking|sounding? !music ( / @comma? @adjective @adjective? ) ( \
            noun:@noun!@function!@name!@adjective!story!movie!film / @concrete!@plural noun:mask|\
            eyes|smile|face|voice|doll|statue|@depiction|tape|music|song!@third_person!@past )
        label:@mood_adverb!unnaturally !close|clear|accurate|clever|intelligent|competent|\
            efficient|easy|simple|good|common|young|blonde ( @adjective|\
            @past_participle!@function / still )
        + @verb!@auxiliary!@copula label:unnaturally|eerily|ominously|creepily|menacingly|spookily
        @copula|something|all|both ( @adverb|pretty|kind|sort|of|more|most|beyond|plain*4 / \
            @adverb? a little|bit bit|more|too? ) label:creepy|eerie|spooky|unsettling|unnerving|\
            terrifying|horrifying|disturbing|nightmarish looking|sounding? !@determiner|\
            @possessive|@object|@noun|nobody|anyone|anybody
        give @object the reaction:creeps|chills|willies
        the|@comma|and [ label:scariest|creepiest|eeriest|spookiest|freakiest looking|@adjective? \
            ( noun:@noun!@function!part!thing / superlative:part|thing )
        label:creepy|scary|spooky|eerie as hell|shit|fuck
        label:@evil_label|ghostly ( / looking|sounding / @comma? @adjective ) noun:glow|aura|\
            energy|whistle|atmosphere|light|whisper|wail|moan|laugh|laughter|voice|glint|glare|\
            feeling|expression|look|stare|tone|appearance|gleam|twinkle!looking
        + <!bone|spine label:scary|disturbing|terrifying|horrifying|unsettling|unnerving|chilling \
            noun:@noun!kind!sort!@concrete!@function!@name!@person!@adjective!movie!film!story!\
            possibility!part!meaning !@noun!@verb!@function
        @copula|@comma|stand @adverb|@adjective|@comma|and*4 @adjective @comma|and|but and? more|\
            kind|sort|of|@adverb*2 [ label:@mood_label!haunting!chilling ] ( $ / at|in )
        eyes|face|voice|smile|look|seem|sound|turn|grow|become @adverb|more|kind|of*3 [ \
            label:menacing|ominous|sinister|evil ] ( $ / @preposition|as|now )
        downright|absolutely|truly|utterly|plain label:@mood_label|evil $
        label:macabre|ghastly|grisly|harrowing noun:glow|glare|light|whisper|voice|sight|scene|\
            spectacle|discovery|display|tableau
        + label:evil|malevolent|sinister|menacing|ominous noun:creature|place|being|man|face|\
            building|shape|tone|air
        label:uncanny|uneasy|oppressive|threatening|dreadful noun:atmosphere|vibe|aura|presence
        was|were|get|been|looked|sounded|seemed ( @adverb|pretty|kind|sort|of*3 / a little|bit \
            bit? ) label:scary looking|sounding? !@determiner|@possessive|@object|@noun
        the most label:@mood_label ( / @comma|and @adjective ) ( noun:@noun!part!thing / \
            superlative:part|thing )
        even|more|so [ label:unsettling|unnerving|disturbing|terrifying|horrifying ] $
        give off? @object? a|this|such|some*2 @adverb? label:@mood_label|weird|strange|bad|odd|\
            uneasy|haunted vibe|feeling
        label:creepiness|eeriness|spookiness
        in a label:creepy|eerie|sinister|menacing|ominous|chilling|unsettling|demonic @comma|\
            @adjective*2 ( noun:voice|tone|whisper / way|manner )
        + @determiner|@demonstrative|@possessive|with @adverb? ( / @adjective @comma|and? ) [ \
            label:@mood_label!haunting ( / @comma? @adjective ) noun:@noun|\
            @base_form!kind!sort!@function!@name!@adjective!movie!film!story!possibility ]
        label:ominous|foreboding|menacing noun:@weather
        dark and label:foreboding|ominous|forbidding|threatening|menacing|scary|sinister
        + label:evil|malevolent|malicious|sinister noun:force
        + there|@object [ label:eerily|ominously|creepily|menacingly ] $
        + @copula|@object|it|things|everything|and|the|even @adverb|much|way|a|lot|all|the*3 [ \
            label:@mood_comparative ]
        make|find it|things|everything|this|@object @adverb|more|pretty|kind|of|a|bit|little*3 [ \
            label:@mood_label ] ( $ / that|how )
        @copula @adverb|much|far*2 more label:@mood_label ] than !@adjective
        label:@mood_label|evil kind|sort of noun:{@noun}
        + something @adverb|far|much|more*3 label:sinister|scary|ominous|menacing|chilling|\
            frightening !@determiner|@possessive|@object|@noun
        and|even|far|much|time|so more [ label:@mood_label|@evil_label ] !@noun
        glow|turn a [ label:@mood_label noun:@colour ] $
        @copula @adverb|pretty*2 label:chilling|frightening|scary ] to see|hear|watch|look
        @verb!@auxiliary!@copula label:sinisterly|creepily|spookily|hauntingly|chillingly $
        label:eldritch|nameless|cosmic noun:horror|abomination|terror|monstrosity
        + label:baleful|unholy|unwholesome noun:glow|light|glare|aura|radiance
        + act|look|get all @adjective and [ label:@mood_label ]
        + @determiner|@demonstrative [ label:@mood_label!haunting noun:@name ] !@noun
        + label:unnaturally @adjective|still
    ",
    select_matches: select_all,
    reasons: &[
        "“{label}” is the reader’s verdict, and you have delivered it for them. Withhold it and \
         let the details make them think it unprompted.",
        "“{label}” adds nothing to “{noun}” but the name of an effect. The effect itself comes \
         from one exact particular. Put that in place of the label.",
        "“{label}” names the effect that you want. Nobody ever felt an effect by being told its \
         name. Keep to what causes it.",
        "“{quote}” names an effect without producing it. A reader who is told what to feel stops \
         feeling it. Let the facts do the work of “{label}”.",
        "{?reaction}“{quote}” reports unease in a phrase from everyday talk. The reader learns of \
         the feeling and has no share in it. Keep to what caused it.",
        "{?superlative}“{quote}” ranks the fright on the reader’s behalf. A superlative is a \
         promise that facts seldom keep. Drop the ranking and state the thing itself.",
        "“{quote}” hands the reader a response that they should have reached alone. They note it \
         and stay calm. Give the cause and stop there.",
        "“{quote}” states a mood, and a stated mood is only information. Cut the statement and \
         make the facts produce it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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

    #[test]
    fn flags_label_before_other_modifiers() {
        assert_quotes(
            &RULE,
            "An ominous, low humming filled the shaft.",
            &["ominous, low humming"],
        );
    }

    #[test]
    fn flags_comparative_label_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "The lane got creepier after the ford.",
            &["eerie light", "creepier"],
        );
    }

    #[test]
    fn quotes_attributive_label_with_its_noun() {
        assert_quotes(
            &RULE,
            "There was an unsettling scraping noise.",
            &["unsettling scraping noise"],
        );
    }

    #[test]
    fn accepts_label_used_as_a_verb() {
        assert_no_finding(&RULE, "The ghost was haunting old houses.");
    }

    #[test]
    fn flags_stock_label_for_a_monster() {
        assert_quotes(&RULE, "An eldritch horror rose.", &["eldritch horror"]);
    }

    #[test]
    fn accepts_mood_adverb_of_degree() {
        assert_no_finding(&RULE, "The child was frighteningly clever.");
    }

    #[test]
    fn accepts_participle_with_an_indefinite_object() {
        assert_no_finding(&RULE, "I hoped that I was disturbing nobody.");
    }
}
