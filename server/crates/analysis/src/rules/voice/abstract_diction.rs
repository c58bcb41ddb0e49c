//! Experience is summarised in the abstract terms of a review or a case note.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_diction",
    dimension: Dimension::Voice,
    title: "Too abstract to feel",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        + <!@modal term:@jargon_verb with? {@abstract|@jargon_noun|challenge|sense|feeling|unknown|\
            world|role|situation!confession!secret!grievance} ( / of {@noun} )
        + term:@jargon_noun of {@generality|family|emotion|culture|situation|identity}
        + term:@softener!quiet ( / @comma? @adjective ) noun:@virtue
        term:quiet noun:strength|resolve|desperation|resilience|reverence|dignity
        term:fragile|tenuous|fleeting|bittersweet|unbreakable noun:hope|truce|beauty|bond|\
            connection|freedom|clarity|respect|understanding
        term:inner noun:turmoil|peace|demon|strength|struggle|conflict|world|landscape|baggage|\
            toll|distance|weight
        + @abstract @comma @abstract @comma? and @adjective? @abstract
        + in the face of {@abstract|unknown|challenge|death}
        + driven by {@abstract|need|sense} ( / of {@noun} )
        sense of self|identity|belonging|community
        + @abstract!time!life!thought of @adjective? @abstract!time!thought and @adjective? \
            @abstract!time!thought !of
        hopes and dreams
        + term:renewed|deeper|profound noun:purpose|appreciation|resolve|determination|\
            understanding|connection
        term:conflicting|mixed|complex|raw noun:emotions|feelings
        the @adjective? @abstract|@jargon_noun|absurdity|irony|strangeness of it all
        sensory overload
        best|better|true|truest|authentic version of @reflexive
        + new version of @reflexive
        personal|emotional|spiritual growth|journey
        journey|process|path of self discovery
        comfort zone
        sense of normalcy|normality|closure|agency|worth|wholeness
        + on a deeper|profound|fundamental|emotional|visceral level
        resonate ( deeply with|within / deep within ) @object
        + family|power|group|social|shifting|new|easy|subtle 's? term:dynamic|dynamics
        + a @adjective? shift in {@jargon_noun|dynamic|energy|relationship|mood}
        + deep seated @abstract|need|sense ( / of {@noun} )
        + @jargon_adjective ( / @comma? @adjective ) @abstract|@jargon_noun|perspective|approach|\
            need|norm|struggle|growth|depth|\
            divide!time!life!thought!choice!pain!history!manipulation @abstract!@verb?
        torn|caught|trapped|suspended dilemma:between {@abstract|urge|need} @word*7 and {@noun} ( \
            / of|to @word @word*3 ) $
        <!the|@possessive struggle to reconcile
        + the enormity of {@noun!@concrete}
        + display|moment of @adjective? vulnerability|connection|clarity|tenderness|intimacy
        + years|decades of @adjective? @emotion|misunderstanding|silence and @adjective? @abstract
        + journey|path towards|of|to healing|acceptance|forgiveness
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{noun}” is an abstraction, and “{term}” gives it no body. The reader cannot feel a \
         generality. Let an instance do the work, and drop the label.",
        "“{term}” makes “{noun}” sound closely observed, but the pair would fit almost any story. \
         A voice earns trust by being exact. Cut the phrase or make it particular.",
        "“{quote}” is the wording of a summary. The reader gets the category and none of the \
         particulars that would make them care. Come down to a single instance.",
        "“{quote}” is abstract wording, and it holds the reader at a distance. Use words for \
         things that can be seen or done.",
        "“{quote}” is a general formula, and would fit countless other cases. Nobody is moved at \
         that level. Say in plain words what it amounts to here.",
        "{?dilemma}“{quote}” sets two sides out as a tidy diagram, in a stock frame. The reader \
         understands it and feels no pull. Show each side in something particular.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes_among_faults};

    #[test]
    fn accepts_concrete_statement() {
        assert_no_finding(&RULE, "She sold his boots.");
    }

    #[test]
    fn accepts_literal_navigation() {
        assert_no_finding(&RULE, "She had to navigate the estuary.");
    }

    #[test]
    fn flags_jargon_verb_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "She had to reframe her grief.",
            &["reframe her grief"],
        );
    }

    #[test]
    fn flags_chain_of_abstractions_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "She learned the meaning of loyalty and forgiveness.",
            &["meaning of loyalty and forgiveness"],
        );
    }

    #[test]
    fn flags_stock_modifier_before_a_virtue_noun_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "He spoke with steely determination.",
            &["steely determination"],
        );
    }
}
