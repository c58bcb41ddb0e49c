//! The narration points out that something meaningful is going unsaid.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "unspoken_significance",
    dimension: Dimension::Tension,
    title: "The unsaid, labelled",
    essay_id: EssayId::Silence,
    severity: Severity::Major,
    patterns: "
        label:unspoken|unsaid|unvoiced|unexpressed|unacknowledged @adjective? @emotion|@mood|word|\
            question|understanding|truth|thought|promise|bond|connection|weight|history|secret|\
            accusation|apology|language|acknowledgement|acknowledgment|feeling|thing|story|memory|\
            pain|meaning|agreement|pact|plea|challenge|message|lesson !@colon
        leave|remain|go|hang|thing|word omission:unsaid|unspoken
        label:silent|tacit|wordless understanding|acknowledgement|acknowledgment|pact|plea|\
            language|accusation|apology|vow|recognition !of
        label:knowing|meaningful gesture:look|glance|smile|nod|smirk|grin|wink
        something|understanding|look|recognition|current|lifetime @link|@adverb*2 pass between \
            them|us
        ( spaces|silence|pause between the|their|our|her|his? / <!a space between the|their|our|\
            her|his? ) words
        louder|older|deeper than ( any? / a thousand ) words
        without a need for words
        no words be needed|necessary
        the things|words @personal can|could|have not|never say|said $
        silence @link? ( say|speak more|everything|louder / say|speak more|louder than @word \
            @word*5 $ / speak for itself )
        heavy|thick|loaded|charged|pregnant with meaning|significance|implication
        speak volumes
        words feel|seem|be|become ( unnecessary|inadequate|superfluous / no longer necessary ) $
        do not need words ] @period|@semicolon
        + do not need to speak ] @period|@semicolon|further
        @gesture_noun|hand|face|it|that @adverb? say|convey|tell|speak|express|communicate \
            @object? everything|all|what ( that? @word*3 can|could|would not|never say|express? $ \
            / that? need to be said )
        gesture:@gesture_noun @adverb? say|convey|tell @object? ( everything / it all ) $
        gesture:@gesture_noun @link|say|speak|convey*2 louder|more eloquent? than any @noun
        everything|all|things|words that? they|we have|'d|could never|not say|speak|voice aloud? $
        + a|@possessive label:silent|wordless|mute promise|question|agreement|conversation|\
            communion|exchange|goodbye|farewell
        say|speak|mean|convey more than ( any? / a thousand ) words ( / ever? can|could ever? say|\
            express|convey|tell? )
        + something wordless|unspoken|unsaid pass between them|us
        + what @personal @link? subtext:really mean|ask|saying ] be
        + it be never|not subtext:really about {@concrete}
        + years|decades|lifetime of unsaid|unspoken @noun
        + @gesture_noun|words @adverb? carry|hold|contain everything|all @personal @word*4 $
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{quote}” leans on “{label}”, a stock word for hinting at depths. It asserts a meaning in \
         place of letting the reader sense one. Rely on the detail from which they would infer it.",
        "“{quote}” loads “{gesture}” with a message, and asks to be taken on trust. Give exactly \
         what is seen or heard, and drop the assurance.",
        "{?omission}“{quote}” is the stock phrase for what people do not say. It names the whole \
         category, and the reader feels none of it. Put one particular thing in its place.",
        "{?subtext}With “{quote}” you start translating the subtext. Once translated, it has no \
         pressure left. Leave the surface and let the reader see under it.",
        "“{quote}” claims a depth in place of supplying one. The reader cannot feel what is merely \
         vouched for. Give something particular and let them notice what it holds.",
        "“{quote}” is a worn formula for significance that is not put into words. The reader has \
         met it too often to lean closer. Do without it.",
        "“{quote}” assures the reader that there is more here than is said. The assurance is \
         stale, and proves nothing. Cut it and rely on what can be seen or heard.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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

    #[test]
    fn flags_explicit_subtext() {
        assert_quotes_among_faults(
            &RULE,
            "What she really meant was stay.",
            &["What she really meant"],
        );
    }

    #[test]
    fn accepts_necessary_words() {
        assert_no_finding(&RULE, "She knew that the words were necessary.");
    }

    #[test]
    fn accepts_prayer_that_is_not_spoken() {
        assert_quotes_among_faults(&RULE, "She said a silent prayer.", &[]);
    }

    #[test]
    fn accepts_unspoken_rule() {
        assert_no_finding(&RULE, "By an unspoken rule they kept off the ice.");
    }
}
