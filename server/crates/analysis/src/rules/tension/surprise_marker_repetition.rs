//! Events are introduced by a word that says that they are sudden.

use rustc_hash::FxHashSet;

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture, get_members};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "surprise_marker_repetition",
    dimension: Dimension::Tension,
    title: "The turn, announced",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        ( ^ / then|when|and|but|@comma|@personal|@name ) [ marker:suddenly ]
        all of a|the surprise:sudden
        + appear|come [ out of ( nowhere / no where ) ]
        suddenly @comma? out of nowhere
        + out of the blue !@noun!@function!@name
        + ( ^ and|but? / @comma|and ) [ that be ( pointer:when / the pointer:moment ) @personal|\
            @name @adverb? hear|notice|feel|spot ( it|him|her|them $ / ) ]
        speed:before @personal|@name know ( it !@auxiliary|by|well / what be happening )
        + the? speed:next thing @personal|@name know
        in the speed:blink of a eye
        + then|when @comma? surprise:suddenly ] @comma
        ^ and|but? [ pointer:then @comma? @personal|@name see|hear|feel|notice it ] @period|\
            @ellipsis|@colon|@dash|@comma|@semicolon
        + ^ and|but? [ then|when @comma? surprise:suddenly ]
        + ^ [ surprise:suddenly ] @comma? @determiner|@possessive|@subject|@name|there|something
        ^ it be ( pointer:then / at that|this pointer:moment ) that|when? @personal|@name notice|\
            see|hear ( it|him|her|them $ / )
        then|when @comma? something pointer:strange|weird|odd|terrible|horrible|unexpected happen
        ^ and|but? [ that be pointer:when @personal|@name see|hear|notice it|him|her|them ] \
            @period|@ellipsis|@colon|@dash
        + ( ^ / then|and|@comma ) [ without any? surprise:warning whatsoever? ] @comma
        + @comma|@ellipsis|and [ pointer:then @personal|@name see|hear it ] @period|@comma|\
            @ellipsis|@colon|@dash
    ",
    select_matches,
    reasons: &[
        "{?pointer}“{quote}” is a stock signal that the turn has come. A reader who has been \
         signalled has nothing left to discover. Drop the signal and begin with the thing itself.",
        "{?pointer}“{quote}” points at the event and says that it matters. The announcement \
         softens it. Start with what happens.",
        "“{marker}” ushers in {count} events, one soon after another. The word warns the reader \
         and then delivers the news late. Cut it and let the event interrupt the sentence.",
        "You announce {count} surprises with “{marker}”, and each one lands softer than the \
         last. An event is sudden when nothing introduces it.",
        "{?surprise}“{quote}” announces the surprise. Nothing that has been announced can startle. \
         Give the event alone.",
        "{?surprise}“{quote}” tells the reader to be surprised, and gives them time not to be. \
         Delete it and put the thing itself first.",
        "{?speed}“{quote}” is a stock way to say that events outran notice. It takes longer than \
         the jump that it describes. Cut straight to the result.",
        "“{quote}” asserts abruptness in a worn phrase. The reader is informed of a jolt and feels \
         none. Let the order of the sentences deliver it.",
        "“{quote}” is a cushion where there should be an edge. Take it out, and the event will \
         land harder.",
        "With “{quote}” you comment on how the event arrives, in the usual words. The comment \
         slows it down. Let it happen without remark.",
    ],
};

/// A single "suddenly" in mid-sentence is ordinary narration. A cluster is reported once, so its
/// members are not reported again.
fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let mut selected = cluster_by_capture(document, matches, "marker", 2, Window::Words(100));
    let member_ends: FxHashSet<usize> = selected
        .iter()
        .flat_map(get_members)
        .map(|span| span.end)
        .collect();
    selected.retain(|found| found.has_capture("marker") || !member_ends.contains(&found.span.end));
    selected
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_repeated_marker() {
        assert_quotes(
            &RULE,
            "Suddenly the door opened. Suddenly the lamp failed.",
            &["Suddenly"],
        );
    }

    #[test]
    fn flags_set_phrase() {
        assert_quotes(
            &RULE,
            "All of a sudden the lamp failed.",
            &["All of a sudden"],
        );
    }

    #[test]
    fn accepts_unannounced_event() {
        assert_no_finding(&RULE, "The lamp failed.");
    }

    #[test]
    fn accepts_single_marker() {
        assert_no_finding(&RULE, "Suddenly the lamp failed.");
    }

    #[test]
    fn flags_sentence_that_only_points() {
        assert_quotes(
            &RULE,
            "Then she saw it. A hand lay on the sill.",
            &["Then she saw it"],
        );
    }

    #[test]
    fn flags_single_suddenly_among_other_faults() {
        assert_quotes_among_faults(&RULE, "Suddenly, the latch lifted.", &["Suddenly"]);
    }

    #[test]
    fn flags_without_warning_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "Without warning, the shelf fell.",
            &["Without warning"],
        );
    }

    #[test]
    fn accepts_blue_as_a_modifier() {
        assert_quotes_among_faults(&RULE, "He stepped out of the blue car.", &[]);
    }

    #[test]
    fn accepts_knowing_with_a_clause() {
        assert_no_finding(&RULE, "She smiled before she knew it was him.");
    }
}
