//! A statement is set up by denying something that nobody had proposed.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "repeated_sentence_template",
    dimension: Dimension::Rhythm,
    title: "Not this, but that",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        not just @word @word*7 @comma|@dash? but
        not because|about @word @word*7 @comma|@dash but because|about|rather
        be not just|only|merely about? @word @word*6 @comma|@semicolon|@dash it|they|she|he be
        be not about @word @word*6 @comma|@semicolon|@dash it be about
        more than just|mere {@noun}
        less about|like|a @word @word*5 and more about|like|a
        both a @adjective? @noun and a @adjective? @noun
        ~ both @adjective|@gerund and @adjective|@gerund $
        ~ not with|from|as|for|out|through @word @word*7 @comma|@dash but \
            with|from|as|for|out|through|rather
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{quote}” sets up one description in order to trump it with another. The seesaw is a \
         speechwriter’s cadence, and the reader hears it coming. State the half that you mean.",
        "“{quote}” is a frame that makes any remark sound like an insight. Its balance is too \
         comfortable for this genre. Say the one thing plainly.",
        "With “{quote}” the sentence weighs two accounts instead of giving one. The rhythm \
         belongs to an argument. Cut the frame and keep the fact.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_denial_that_sets_up_a_claim() {
        assert_quotes(
            &RULE,
            "It was not just a house, but a promise.",
            &["not just a house, but"],
        );
    }

    #[test]
    fn accepts_direct_statement() {
        assert_no_finding(&RULE, "It was a house with no stairs.");
    }

    #[test]
    fn accepts_one_decisive_correction() {
        assert_no_finding(
            &RULE,
            "It was not a groan of pain. It was the sound of terror.",
        );
    }
}
