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
        + <!like some kind|sort|type of {@concrete|@generic_noun|animal|monster|beast|object|\
            liquid|substance|force|entity|demon|ritual|device}
        vague:something ( / deep? in|inside|within|between of? @object|@name / in the air ) have|\
            be|@adverb*2 shift|change|unravel|soften|loosen
        vague:something ( / far|much|even|altogether / else @comma something ) deeper|darker|\
            larger|bigger|greater|older|primal|profound|intangible|unnamed|ancient|sinister|evil|\
            fundamental|essential|raw !than
        <!say|eat|want|know vague:something ( else entirely / more profound|sinister|\
            complex|primal|meaningful )
        + vague:something about|in the way
        there be just? [ vague:something @adverb? @odd_label|different|off ] about
        + ^ vague:something about {@noun} ] @adverb? make|feel|unsettle|bother|give
        vague:something deep? in|inside|within of? @object|@name have|@adverb*2 stir|awaken
        + hear a|some|this? loud|faint|small|slight|soft|little? sound:noise !of|like|as|that|which
        + see|hear|notice vague:something move|moving
        black|dark|thick|sticky|strange|unknown|viscous ( / @comma? @adjective ) substance
        + what i can|could only describe as
        member:something|somewhere|somehow|thing|stuff
        + loud|faint sound:noise|sound !of|like|as|that|which
        vague:something akin|close to @abstract
        start|begin|keep to? [ hear sound:noises|sounds ] !of|like|as
        some|a|by [ unknown|unseen|invisible force|entity|horror ]
        feel [ vague:something stir|shift|change|loosen ] within|inside|in|between
        the [ unknown|unseen|nameless horror|terror|evil ]
        + @copula [ different|wrong|off somehow ] $
        for some @odd_label|unknown|inexplicable reason
        vague:something @adjective? flicker|flash|shift|soften|darken|flit in|across|behind @name? \
            @possessive eyes|face|expression|gaze
        vague:something in @name? @possessive eyes|face|expression|gaze @adverb? shift|soften|\
            change|darken|harden
        flicker|flash|glimmer|hint of vague:something @adjective!@function
        + vague:something uniquely|distinctly|indefinably him|her $
        + something @intensifier? @odd_label|off|wrong|unsettling in|about {@noun} ] $
    ",
    select_matches,
    reasons: &[
        "{list} crowd into a few words, and none of them can be pictured. One unknown is a \
         threat, but {count} are a blur. Make all but one of them exact.",
        "“{sound}” is the most general word for what was heard, and the reader cannot hear it. \
         Name the kind of sound: a scrape, a drip, a breath.",
        "“{quote}” is vague, which is not the same as mysterious. The reader cannot fear what \
         they cannot begin to picture. Decide what it is, then choose how much to show.",
        "{?vague}“{quote}” gestures at a mystery with the most general word there is. Withholding \
         works only when the reader senses an exact thing behind it. Cut the gesture and go to the \
         thing, or to one sign of it.",
        "“{quote}” leaves the thing unspecified, and the reader passes over it. Commit to a \
         particular, even a mistaken one.",
        "At “{quote}” the sentence goes out of focus, and the reader has nothing to picture. Cut \
         the phrase or name the thing.",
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
            &["Something shifted"],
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
}
