//! Three or more comparisons crowd into a few lines.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "surplus_simile",
    dimension: Dimension::Atmosphere,
    title: "One likeness too many",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        <!@subject|@modal|@negator|@copula|do|to|something|anything|nothing|more|just like a|\
            some {@noun!@name!@time_unit!lot} ( / of {@noun} )
    ",
    select_matches,
    reasons: &[
        "{list} come within a few lines of each other. Each sends the reader somewhere else, and \
         a reader who keeps leaving is never trapped. Keep the one that disturbs.",
        "“{quote}” is the first of {count} comparisons in a short stretch. The pictures cancel \
         one another. Let most of these things be what they are.",
        "From “{quote}” you say {count} times over what something resembles. The scene \
         disappears behind its likenesses. Choose one and cut the rest.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    select_clusters(document, &matches, 3, Window::Words(70))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn accepts_single_simile() {
        assert_no_finding(&RULE, "It dropped from the bed, like a kitten.");
    }

    #[test]
    fn accepts_successive_guesses() {
        let text = "It looked like a penwiper. It was like a rat. No, it was like a spider.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn flags_cluster_of_similes() {
        assert_quotes(
            &RULE,
            "It rose like a heron, hung like a kite and fell like a wet sack.",
            &["like a heron"],
        );
    }

    #[test]
    fn accepts_two_similes() {
        assert_no_finding(
            &RULE,
            "It rose like a heron. Then it fell, like a wet sack.",
        );
    }
}
