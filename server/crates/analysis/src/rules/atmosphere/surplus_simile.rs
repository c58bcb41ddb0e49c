//! Similes crowd together, or one of several is added after its clause has ended.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "surplus_simile",
    dimension: Dimension::Atmosphere,
    title: "One likeness too many",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        ~ @comma [ marker:like a|the|some {@noun!@name!@time_unit!@person} @word*6 ] @period
        ~ <!@subject|@modal|@negator|@copula|do|to|something|anything|nothing|@comma \
            member:like a {@noun!@name!@time_unit!lot} ( / of {@noun} )
    ",
    select_matches,
    reasons: &[
        "{list} come close together. Each picture wipes out the one before, and the scene itself \
         is lost behind them. Keep the one that disturbs.",
        "You reach for a likeness {count} times in a short stretch, starting with “{quote}”. A \
         reader who is always being sent elsewhere is never trapped here. Let most things be \
         what they are.",
        "“{quote}” is added after the clause has made its point, and it is not the only simile \
         hereabouts. The habit of “{marker}” softens every statement. Stop at the comma.",
        "The sentence has done its work when “{marker}” brings in a second picture of the same \
         thing. With other similes close by, this one only dilutes. Cut “{quote}”.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_by_capture(document, matches, "member", 3, Window::Words(200))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_crowded_similes() {
        assert_quotes(
            &RULE,
            "It rose like a heron, hung like a coat and fell like a sack.",
            &["like a heron"],
        );
    }

    #[test]
    fn accepts_single_simile() {
        assert_no_finding(&RULE, "It dropped from the bed, like a kitten.");
    }

    #[test]
    fn accepts_successive_guesses() {
        let text = "It looked like a penwiper. It was like a rat. No, it was like a spider.";
        assert_no_finding(&RULE, text);
    }
}
