//! A placeholder word stands where the thing itself should be.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "vague_referent_cluster",
    dimension: Dimension::Atmosphere,
    title: "Vague, not obscure",
    essay_id: EssayId::Fog,
    severity: Severity::Moderate,
    patterns: "
        + <!like some hedge:kind|sort|type of {@apparition|animal|object|liquid|substance|force|\
            energy|thing|noise}
        something ( deep? in|inside|within|between of? @object|@name / in the air ) have|be|\
            @adverb*2 change:shift|change|unravel|soften|loosen
        something have|be|@adverb*2 change:shift|change|unravel|soften|loosen ( !@determiner|\
            @possessive|@preposition|hands / ] after|during|for / in|inside|within|between of? \
            @object|@name !@noun / in|inside|within @possessive {@noun!@location} / in the air|\
            atmosphere )
        <!need|wear|buy|use|eat|grab|order vague:something ( / far|much|even|altogether / else \
            @comma something ) deeper|darker|larger|bigger|greater|older|primal|profound|\
            intangible|unnamed|ancient|sinister|evil|fundamental|essential|raw !than|to
        <!say|eat|want|know|mean|do|about|of|on vague:something ( else entirely / more profound|\
            sinister|complex|primal|meaningful )
        + impression:something about|in the way ( ] @subject|@name|@determiner|@possessive|that / \
            @subject|@name @adverb? @verb!@auxiliary @reflexive|it? )
        there be just? [ impression:something @adverb? @odd_label|different|off ( ] about / about \
            {@noun} / about @object|it )
        + ^ impression:something about {@noun} ] @adverb? make|feel|unsettle|bother|give
        vague:something deep? in|inside|within of? @object|@name have|@adverb*2 stir|awaken
        + hear a|some|this? loud|faint|small|slight|soft|little? sound:noise !of|like|as|that|which
        + what i can|could only hedge:describe ( ] as / as {@noun} )
        member:something|somewhere|somehow|thing|stuff
        + <!hate|like|of|any loud|faint sound:noise|sound !of|like|as|that|which
        something hedge:akin|close to @abstract!time
        start|begin|keep to? [ hear sound:noises|sounds ] !of|like|as|@colon
        some|a|by [ label:unknown|unseen|invisible force|entity|horror ]
        feel [ something change:stir|shift|change|loosen ( within|inside $ / within|inside|in|\
            between of? @object|@reflexive !@noun / within|inside|in @possessive {@noun!@location} \
            / in the air )
        the [ label:unknown|unseen|nameless horror|terror|evil ]
        + @copula [ different|wrong|off somehow ] $
        for some @odd_label|unknown|inexplicable cause:reason
        vague:something @adjective? flicker|flash|shift|soften|darken|flit in|across|behind @name? \
            @possessive eyes|face|expression|gaze
        vague:something in @name? @possessive eyes|face|expression|gaze @adverb? shift|soften|\
            change|darken|harden
        flicker|flash|glimmer|hint of vague:something @adjective!@function
        + vague:something uniquely|distinctly|indefinably him|her $
        + impression:something @intensifier? @odd_label|off|wrong|unsettling in|about {@noun} ] $
    ",
    select_matches,
    reasons: &[
        "{list} crowd into a few words, and none of them can be pictured. One unknown holds the \
         reader, but {count} are a blur. Make all but one of them exact.",
        "“{sound}” is the most general word for what was heard, and the reader cannot hear it. \
         Name the kind of sound: a scrape, a thud, a breath.",
        "“{quote}” is vague, which is not the same as mysterious. A general word gives the \
         imagination nothing to work on. Decide what you mean, then choose how much to show.",
        "{?vague}“{quote}” gestures at a mystery with the most general word there is. Withholding \
         works only when the reader senses an exact thing behind it. Cut the gesture and go to the \
         thing, or to one sign of it.",
        "{?change}“{quote}” is the stock way to claim a turning point without saying what turned. \
         The reader cannot feel a change in “something”. Let the difference show in what is said \
         or done.",
        "{?impression}“{quote}” reports an impression in place of its cause. The reader cannot \
         share a reaction to “something”. Go straight to the detail that produced it.",
        "{?hedge}“{quote}” hedges the description before the reader has had it. The hesitation \
         blurs the thing and makes it no stranger. Cut the hedge and commit to the most exact word \
         that you have.",
        "“{quote}” is an all-purpose label that would fit any story. To be told that a thing is \
         “{label}” gives no sense of it. Keep to what it does.",
        "{?cause}“{quote}” draws attention to a missing cause and supplies none. It reads as a \
         shrug from the author. Give the cause, or state the fact without the apology.",
        "“{quote}” is a placeholder, and the reader passes over it. Cut it, or commit to a \
         particular.",
        "At “{quote}” the sentence goes out of focus. Those words give the reader nothing to hold. \
         Cut them or make them exact.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_distinct_by_capture(document, matches, "member", 3, Window::Words(20))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_placeholder_for_a_thing() {
        assert_quotes_among_faults(
            &RULE,
            "It was some kind of animal.",
            &["some kind of animal"],
        );
    }

    #[test]
    fn flags_placeholder_for_a_change() {
        assert_quotes(
            &RULE,
            "Something shifted between them.",
            &["Something shifted between them"],
        );
    }

    #[test]
    fn accepts_named_thing() {
        assert_no_finding(&RULE, "It was a hare.");
    }

    #[test]
    fn accepts_unknown_doing_an_exact_thing() {
        assert_no_finding(&RULE, "Something dropped off the bed with a soft plump.");
    }

    #[test]
    fn flags_cluster_of_placeholders() {
        assert_quotes(
            &RULE,
            "Something moved somewhere, and somehow she knew.",
            &["Something"],
        );
    }

    #[test]
    fn accepts_guess_at_an_explanation() {
        assert_no_finding(&RULE, "Perhaps it was some kind of electrical fault.");
    }

    #[test]
    fn ignores_placeholder_inside_a_simile() {
        assert_no_finding(&RULE, "She spun on her toes like some sort of ballerina.");
    }

    #[test]
    fn flags_something_in_the_eyes() {
        assert_quotes(
            &RULE,
            "Something flickered in his eyes.",
            &["Something flickered in his eyes"],
        );
    }

    #[test]
    fn accepts_physical_movement() {
        assert_no_finding(&RULE, "Something shifted in the attic.");
    }

    #[test]
    fn accepts_obstruction() {
        assert_quotes_among_faults(
            &RULE,
            "There was something in the way, and the door stuck.",
            &[],
        );
    }

    #[test]
    fn accepts_choice_of_a_larger_object() {
        assert_no_finding(&RULE, "He needed something bigger.");
    }
}
