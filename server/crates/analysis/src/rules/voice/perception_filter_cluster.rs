//! Events are relayed through a verb of perception instead of happening.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture, count_distinct_members};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "perception_filter_cluster",
    dimension: Dimension::Voice,
    title: "Seen through glass",
    essay_id: EssayId::Fog,
    severity: Severity::Minor,
    patterns: "
        + @personal|@name can|could @adverb? verb:hear the sound|noise ( ] of / of {@noun} \
            @gerund? )
        <!think|when|if|until [ @personal can|could? filter:@perception_verb!feel ] @determiner|\
            @possessive|something|someone!no
        + @noun [ could be passive:heard ]
        + @sound|voice|footsteps @word*3 [ was|were @adverb? passive:heard ]
        + @personal|@name @adverb? verb:heard the sound ] of
    ",
    select_matches,
    reasons: &[
        "{list} come close together, each putting an observer between the reader and the event. \
         The reader ends up watching someone watch. State what happens.",
        "You report the act of perceiving {count} times in a few lines: {list}. The point of \
         view is already established. State what happens, and the reader will be closer to it.",
        "“{quote}” makes the perceiving the action of the sentence. That keeps the reader one step \
         from the thing perceived. Give that thing a verb of its own.",
        "“{quote}” tells the reader that something was perceived, which they would assume. The \
         words only muffle it. State what is there.",
        "“{quote}” spends its words on the act of hearing before the noise has arrived. Whatever \
         is narrated has been perceived, so “{verb}” can go. Start with what makes the noise.",
        "{?passive}“{quote}” reports a sound as if nobody were there to hear it. The passive \
         drains it of force. Give the sound an active verb.",
    ],
};

/// One verb that is repeated makes perception the subject, so a cluster needs different ones.
fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let mut selected = cluster_by_capture(document, matches, "filter", 3, Window::Words(100));
    selected.retain(|found| count_distinct_members(document, found) != 1);
    selected
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_cluster_of_filters() {
        assert_quotes(
            &RULE,
            "She saw the gate. She heard a bell. She noticed the mud.",
            &["She saw"],
        );
    }

    #[test]
    fn accepts_direct_events() {
        assert_no_finding(&RULE, "The gate stood open. A bell rang.");
    }

    #[test]
    fn accepts_failed_perception() {
        assert_no_finding(
            &RULE,
            "She saw no gate. She heard no bell. She noticed no mud.",
        );
    }

    #[test]
    fn accepts_watch_as_a_noun() {
        assert_no_finding(&RULE, "It ticked like a Swiss watch as she slept.");
    }

    #[test]
    fn flags_hearing_a_sound_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "I could hear the sound of oars.",
            &["I could hear the sound of oars"],
        );
    }
}
