//! Action after action is propped up by an adverb of manner.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "manner_adverb_cluster",
    dimension: Dimension::Voice,
    title: "Verbs on crutches",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "
        <!be|have|more|most|so|very member:@manner_adverb|@emotion_adverb @verb!@auxiliary!believe
        + @personal|and [ adverb:quickly|hurriedly|swiftly|hastily verb:@generic_verb|\
            @action_verb!look!run ( / up|out|down|back|away|off !@determiner|@possessive|of ) ] \
            !@noun!@function
        ^ member:@manner_adverb|@emotion_adverb!sadly!happily!unhappily!annoyingly ] @comma
    ",
    select_matches,
    reasons: &[
        "{list} come close together, and in each an adverb announces the verb. The reader gets the \
         comment before the act. Find verbs that need no help.",
        "You put an adverb ahead of an action {count} times in a short stretch: {list}. They read \
         as stage directions, and the acts lose their force. Cut every one that the scene already \
         implies.",
        "In {list} the adverbs have become a habit of the voice. A bare verb is quicker and \
         colder. Keep an adverb only where it contradicts what the reader expects.",
        "“{adverb}” is a stage direction for “{verb}”, and one of the commonest. It gives no \
         picture, and it slows the act that it calls fast. Cut it, or find a verb or a detail that \
         shows the manner.",
        "{?adverb}“{quote}” tells the reader how the thing was done without letting them see it. A \
         bare, exact verb is quicker and colder. Choose one that needs no adverb.",
        "In “{quote}” the speed is only asserted. “{adverb}” is an extra word at the point where \
         the sentence should be shortest. Cut it.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_distinct_by_capture(document, matches, "member", 3, Window::Words(100))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_cluster_of_adverbs() {
        assert_quotes(
            &RULE,
            "I quickly dressed, quietly opened the door and carefully climbed down.",
            &["quickly dressed"],
        );
    }

    #[test]
    fn accepts_single_adverb() {
        assert_no_finding(
            &RULE,
            "I dressed, quietly opened the door and climbed down.",
        );
    }

    #[test]
    fn accepts_adverbs_in_descriptions() {
        assert_no_finding(
            &RULE,
            "It was tightly bound, was carefully sealed and was firmly nailed.",
        );
    }
}
