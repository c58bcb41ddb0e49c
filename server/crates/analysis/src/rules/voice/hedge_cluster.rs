//! Qualifiers pile up until nothing is asserted.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "hedge_cluster",
    dimension: Dimension::Voice,
    title: "Hedged to nothing",
    essay_id: EssayId::Fog,
    severity: Severity::Minor,
    patterns: "
        + member:@hedge|seem
        <!@determiner|@demonstrative|@adjective|what|@possessive|@number sort|kind!kinds!sorts \
            of @past|@adjective|@gerund|like!@noun !@noun!@function
        almost seem|seemed
        ~ seem almost|somehow|somewhat
        ~ almost as if|though
        almost like
        hint:seemingly innocuous|ordinary|mundane|insignificant|random|innocent|simple|trivial
        ~ pretty much !like
        kinda|sorta @word
        and stuff|shit $
        and things|stuff like that
        ~ feel|seem|be [ somehow more|less? @adjective ]
        ~ feel|seem [ @adjective somehow ] $
        seemingly endless|impossible
    ",
    select_matches,
    reasons: &[
        "{list} qualify the statement {count} times in a few words. One doubt is uncanny, but \
         more sound like a writer declining to commit. Keep one and assert the rest.",
        "“{quote}” weakens the claim while making it. The reader cannot be troubled by what is \
         only nearly so. Commit to it or cut it.",
        "“{quote}” blurs the statement without making it mysterious. Uncertainty belongs in what \
         the facts mean. State the fact firmly.",
        "With “{quote}” the narrator backs away from their own observation. Remove the hedge and \
         see whether the sentence is true.",
        "{?hint}“{quote}” is a stock hint that the thing matters more than it appears to. The \
         hint gives the turn away. Present the thing straight and let the reader find out.",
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
    fn flags_doubled_hedge() {
        assert_quotes(
            &RULE,
            "It almost seemed somehow to move.",
            &["almost seemed"],
        );
    }

    #[test]
    fn flags_cluster_of_hedges_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "Perhaps it was slightly nearer, and possibly taller.",
            &["Perhaps"],
        );
    }

    #[test]
    fn accepts_plain_assertion() {
        assert_no_finding(&RULE, "It moved.");
    }

    #[test]
    fn accepts_single_hedge() {
        assert_no_finding(&RULE, "It seemed to move.");
    }

    #[test]
    fn ignores_colloquial_approximation() {
        assert_no_finding(&RULE, "She was playing a game or something.");
    }

    #[test]
    fn flags_hint_of_hidden_significance() {
        assert_quotes(
            &RULE,
            "It began with a seemingly trivial remark.",
            &["seemingly trivial"],
        );
    }
}
