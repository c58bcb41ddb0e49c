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
        term:@jargon_verb with? \
            {@abstract|@jargon_noun|challenge|sense|feeling|unknown|world|role|situation}
        struggle to term:reconcile|comprehend|process|articulate|maintain|balance|connect
        term:@jargon_noun of|between {@noun!@concrete!@name!@person}
        term:@softener ( / @comma? @adjective ) noun:@abstract|intensity|sense|presence|shift|\
            power|energy|appreciation|truce|moment!time!life!thought!lie!secret!dream
        term:newfound noun:@noun
        term:inner|emotional noun:turmoil|peace|demon|strength|struggle|conflict|world|\
            landscape|baggage|toll|distance|weight
        term:human noun:connection|experience|condition|spirit
        term:carefully|meticulously constructed|crafted|curated|cultivated
        @abstract|simmer|bubble|lurk|brew|lie|hide _*2 [ beneath|below the term:surface ] $
        term:shared noun:history|experience|memory|pain|grief|humanity|struggle|past|moment|\
            loss|solitude|silence
        ~ term:subtle|gentle|profound|silent noun:@abstract|shift|sense!time!life!thought
        @abstract @comma @abstract @comma? and @adjective? @abstract
        torn|caught|trapped|suspended|oscillate between {@abstract} and {@noun}
        daunting|overwhelming task|prospect|challenge
        term:moment|display of @adjective? noun:vulnerability|connection|clarity|desperation|\
            weakness|intimacy|understanding|recognition|peace
        ~ of|with|by [ @abstract!time!life!thought and @abstract!time!life!thought ] $
        in the face of {@abstract|unknown|challenge|death}
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{noun}” is a general term, and “{term}” does not make it a particular one. \
         Generalities cannot hurt anyone. Give the instance that you had in mind.",
        "“{quote}” is how a reviewer would summarise the scene. Nobody lives through anything in \
         those words. Come down to what was said, touched or done.",
        "“{term}” makes “{noun}” sound closely observed, but there is still nothing to see. Two \
         abstractions do not make a detail. Show the behaviour that you are summarising.",
        "“{quote}” is the language of a report. Abstract diction puts a desk between the reader \
         and the scene. Say what actually happens.",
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
}
