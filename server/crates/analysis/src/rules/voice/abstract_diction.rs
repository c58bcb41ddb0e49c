//! Experience is summarised in the abstract terms of a review or a case note.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_diction",
    dimension: Dimension::Voice,
    title: "Summary in place of scene",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        term:@jargon_verb with? {@abstract|@jargon_noun|challenge|sense|feeling|unknown|world|role|\
            situation} ( / of {@noun} )
        <!the|@possessive struggle to term:reconcile|comprehend|process|articulate|maintain|\
            balance|connect
        term:@jargon_noun of {@noun!@concrete!@name!@person!language!dialect}
        term:@softener ( / @comma? @adjective ) noun:@abstract|intensity|presence|shift|power|\
            energy|appreciation|truce!routine!time!life!thought!lie!secret!dream
        term:inner noun:turmoil|peace|demon|strength|struggle|conflict|world|landscape|baggage|\
            toll|distance|weight
        term:human noun:connection|experience|condition|spirit
        @abstract|simmer|bubble|lurk|brew|lie|hide _*2 [ beneath|below the term:surface ] $
        term:shared noun:history|memory|pain|grief|humanity|struggle|past|moment|loss|solitude
        + @abstract @comma @abstract @comma? and @adjective? @abstract
        torn|caught|trapped|suspended|oscillate between {@abstract} and {@noun}
        daunting|overwhelming task|prospect|challenge
        moment|display of @adjective? noun:vulnerability|connection|clarity|desperation|weakness|\
            intimacy|understanding|recognition|peace
        in the face of {@abstract|unknown|challenge|death}
        piece|part of @reflexive
        driven by {@abstract|need|sense}
        acutely|painfully|keenly aware
        sense of self|identity|belonging|community
        semblance of {@abstract|control|order!life}
        @abstract!time!life!thought of @adjective? @abstract!time!thought and @adjective? \
            @abstract!time!thought !of
        hopes and dreams
        ~ into|of|face|embrace [ the unknown ] $
        + term:subtle|gentle|profound|silent noun:@abstract!time!life!thought!change!relationship
        term:renewed|deeper|profound noun:purpose|appreciation|resolve|determination|\
            understanding|connection
        term:conflicting|mixed|complex|raw noun:emotions|feelings
        the @adjective? @abstract|@jargon_noun|absurdity|irony|strangeness of it all
        sensory overload
        best|better|new|true|truest|authentic version of @reflexive
        personal|emotional|spiritual growth|journey
        journey|process|path of self discovery
        comfort zone
        sense of normalcy|normality|closure|agency|worth|wholeness
        on a deeper|profound|fundamental|emotional|visceral level
        resonate ( deeply with|within / deep within ) @object
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{noun}” is a general term, and “{term}” does not make it a particular one. The reader \
         cannot feel a generality. Replace it with the instance that you had in mind.",
        "“{quote}” is the wording of a summary. It tells the reader about an experience without \
         letting them have it. Come down to what was said, touched or done.",
        "“{term}” makes “{noun}” sound closely observed, but the phrase is still a summary. The \
         reader cannot see it. Let a particular act or detail stand for it.",
        "“{quote}” is abstract wording, and it keeps the reader at a distance from the scene. \
         They get a summary of the experience. Say what actually happens.",
        "With “{quote}” the voice stops telling a story and starts discussing one. Replace the \
         general term with one instance of it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_case_note_diction() {
        assert_quotes(
            &RULE,
            "She had to navigate her grief.",
            &["navigate her grief"],
        );
    }

    #[test]
    fn flags_softened_abstraction() {
        assert_quotes(
            &RULE,
            "He spoke with quiet determination.",
            &["quiet determination"],
        );
    }

    #[test]
    fn accepts_concrete_statement() {
        assert_no_finding(&RULE, "She sold his boots.");
    }

    #[test]
    fn accepts_literal_navigation() {
        assert_no_finding(&RULE, "She had to navigate the estuary.");
    }

    #[test]
    fn flags_chain_of_abstractions() {
        assert_quotes(
            &RULE,
            "She learned the meaning of loyalty and forgiveness.",
            &["meaning of loyalty and forgiveness"],
        );
    }
}
