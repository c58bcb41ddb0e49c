//! The narration uses a figure of speech that has lost its figure.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_idiom",
    dimension: Dimension::Voice,
    title: "Anybody’s phrase",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: include_str!("../../../lexicon/idioms.txt"),
    select_matches: select_in_narrative,
    reasons: &[
        "“{quote}” is a ready-made phrase. It makes the narrator sound like anybody. Say what \
         you mean in this narrator’s own words.",
        "“{quote}” has been said so often that it has lost its force. Dead phrases make a story \
         feel safe. Use the plain fact.",
        "Anyone could have written “{quote}”. A voice that can be predicted cannot unsettle. Cut \
         it or make it particular.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn accepts_plain_statement() {
        assert_no_finding(&RULE, "I went straight to the door.");
    }

    #[test]
    fn accepts_literal_words_of_an_idiom() {
        assert_no_finding(&RULE, "He drew the last nail from the coffin.");
    }

    #[test]
    fn flags_listed_idiom() {
        assert_quotes(
            &RULE,
            "I threw caution to the wind.",
            &["threw caution to the wind"],
        );
    }

    #[test]
    fn accepts_physical_bucket() {
        assert_no_finding(&RULE, "He kicked the bucket across the yard.");
    }

    #[test]
    fn accepts_physical_depth() {
        assert_no_finding(&RULE, "They found the pipe six feet under the lawn.");
    }

    #[test]
    fn quotes_the_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "It took every ounce of her strength.",
            &["every ounce of her strength"],
        );
    }
}
