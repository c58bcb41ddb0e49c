//! Complete sentences are repeatedly joined by a bare comma.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "comma_splice",
    dimension: Dimension::Rhythm,
    title: "Sentences run together",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "
        ^ @personal|it @adverb? @past|@third_person|@auxiliary|@base_form!@reporting_verb \
            @word!@subordinator!@conjunction!@reporting_verb*9 [ @word!@reporting_verb @comma \
            @personal|it @adverb? @past|@third_person|@auxiliary!@reporting_verb ] \
            !@reporting_verb|@punctuation
    ",
    select_matches: select_all,
    reasons: &[
        "At “{quote}” one sentence runs into the next with only a comma between them. The reader \
         stumbles where you did not plan it. Use a full stop, and gain the pause.",
        "“{quote}” splices two complete statements. Neither gets its own weight. Separate them, \
         or join them with a word that says how they are related.",
        "The comma in “{quote}” is holding two sentences apart and cannot. Loose joints make the \
         teller sound careless, not breathless. End the first sentence.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_spliced_sentences() {
        assert_quotes(
            &RULE,
            "He dropped the key, it landed in the well.",
            &["key, it landed"],
        );
    }

    #[test]
    fn accepts_separate_sentences() {
        assert_no_finding(&RULE, "He dropped the key. It landed in the well.");
    }

    #[test]
    fn accepts_parenthetical_clause() {
        assert_no_finding(&RULE, "He dropped the key, I suppose, in the well.");
    }
}
