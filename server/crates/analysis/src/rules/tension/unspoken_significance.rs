//! The narration points out that something meaningful is going unsaid.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "unspoken_significance",
    dimension: Dimension::Tension,
    title: "Subtext, labelled",
    essay_id: EssayId::Silence,
    severity: Severity::Major,
    patterns: "
        label:unspoken|unsaid|unvoiced|unasked|unexpressed|unacknowledged|wordless @adjective? \
            @noun!@function!@name!rule!code
        leave|remain|go|hang|thing|word omission:unsaid|unspoken
        label:silent|tacit|shared|quiet understanding|agreement|acknowledgement|acknowledgment|\
            pact|plea|conversation|communication|language|question|accusation|apology|vow|exchange|\
            recognition !of
        label:knowing|meaningful look|glance|smile|nod|smirk|grin|wink
        something|understanding|look|recognition @link|@adverb*2 pass between them|us
        space|silence|pause between the|their|our|her|his? words
        more|louder than any? words
        without a need for words
        no words be needed|necessary
        untold|buried @adjective? story|@emotion|dream|tension|conflict|trauma|history|meaning|\
            depths
        expression|face @copula? label:unreadable|inscrutable
        label:unreadable|enigmatic expression|smile|look
        the things|words @personal can|could|have not|never say|said $
        silence @link? ( say|speak more|everything|louder / speak for itself )
        heavy|thick|loaded|charged|pregnant with meaning|significance|implication
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "{?label}“{quote}” tells the reader that there is a meaning under the surface, and so \
         brings it to the surface. What goes unsaid has force only while the narrator leaves it \
         alone. Let words and gestures imply it.",
        "“{quote}” claims a depth that the scene has to supply. Put something ordinary in the \
         foreground and let the reader notice what it hides.",
        "With “{quote}” the narration names what the characters leave unsaid. The reader loses \
         the chance to sense it. Show the behaviour and do not name it.",
        "“{quote}” assures the reader that something significant is there, and asks to be taken \
         on trust. Give the gesture exactly and drop the assurance.",
        "{?omission}“{quote}” is a stock phrase for what people keep back. It points to a \
         meaning that the reader is not allowed to sense. Hint at one particular thing that was \
         not said.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_labelled_subtext() {
        assert_quotes(
            &RULE,
            "Unspoken words lay between her and the priest.",
            &["Unspoken words"],
        );
    }

    #[test]
    fn accepts_evasion_that_is_shown() {
        assert_no_finding(&RULE, "He asked whether the hens were laying.");
    }

    #[test]
    fn accepts_knowing_as_a_verb() {
        assert_no_finding(&RULE, "She left without knowing his name.");
    }

    #[test]
    fn accepts_unspoken_thing_in_exposition() {
        assert_no_finding(&RULE, "Every trade has unspoken rules.");
    }
}
