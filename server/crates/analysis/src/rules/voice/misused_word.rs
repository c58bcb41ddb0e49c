//! A word stands where a similar word, with another meaning, is needed.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "misused_word",
    dimension: Dimension::Voice,
    title: "The wrong word",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: include_str!("../../../lexicon/confusions.txt"),
    select_matches: select_all,
    reasons: &[
        "You have written “{word}”, and the word that you need is “{meant}”. The reader stops to \
         correct you, and the spell breaks. Change it.",
        "“{word}” is the wrong word here, mistaken for “{meant}”. A narrator who is caught in a \
         small error is not believed in the large ones. Put it right.",
        "In “{quote}” the sense calls for the word “{meant}”. The slip shows the author at work, \
         and nobody is afraid of the author. Correct it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_homophone() {
        assert_quotes(&RULE, "The cellar wreaked of paraffin.", &["wreaked of"]);
    }

    #[test]
    fn flags_wrong_word_in_a_set_phrase() {
        assert_quotes(
            &RULE,
            "She waited with baited breath.",
            &["with baited breath"],
        );
    }

    #[test]
    fn accepts_the_same_word_in_its_own_sense() {
        assert_no_finding(&RULE, "The fever peaked around midnight.");
    }

    #[test]
    fn accepts_dialect_in_clean_prose() {
        assert_no_finding(&RULE, "I laid there till the cock crew.");
    }

    #[test]
    fn flags_lay_for_lie_among_other_faults() {
        assert_quotes_among_faults(&RULE, "I laid there till morning.", &["laid there"]);
    }
}
