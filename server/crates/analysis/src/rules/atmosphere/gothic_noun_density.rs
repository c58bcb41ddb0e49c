//! Five different stock props are listed within sixty words.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, count_distinct_members, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "gothic_noun_density",
    dimension: Dimension::Atmosphere,
    title: "Props in place of a place",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "
        <!the|@possessive|@demonstrative|@number @gothic_prop
    ",
    select_matches,
    reasons: &[
        "{list} arrive within a few lines of each other. That is the inventory of a costume \
         shop, and the reader knows that nothing in it is real. Keep one prop and have somebody \
         use it.",
        "You furnish this stretch with {count} of the genre’s stock props, among them {list}. \
         Each makes the others less alarming. Replace them with one object that should not be \
         there.",
        "{list} are there to certify that the place is gothic. A house frightens by being lived \
         in. Show what its occupant has left lying about.",
    ],
};

const MIN_PROP_COUNT: usize = 5;

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let mut clusters = select_clusters(document, &matches, MIN_PROP_COUNT, Window::Words(60));
    clusters.retain(|cluster| count_distinct_members(document, cluster) >= MIN_PROP_COUNT);
    clusters
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_inventory_of_props() {
        assert_quotes(
            &RULE,
            "Cobwebs, skulls, candles, a raven, a coffin.",
            &["Cobwebs"],
        );
    }

    #[test]
    fn accepts_single_prop() {
        assert_no_finding(&RULE, "A coffin stood on the trestles.");
    }

    #[test]
    fn accepts_props_that_are_handled() {
        let text = "He set the candle on the coffin, brushed the cobwebs from the skull and \
                    locked the tomb.";
        assert_no_finding(&RULE, text);
    }
}
