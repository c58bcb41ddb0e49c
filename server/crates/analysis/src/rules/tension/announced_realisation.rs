//! A character's discovery is announced and spelled out.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "announced_realisation",
    dimension: Dimension::Tension,
    title: "The penny, dropped for us",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        + <!more|that|until|before|if|once [ @personal|@name!you @adverb|@link*3 verb:realised|\
            realises ] ( that / {@noun} @adverb? @auxiliary|@past|@third_person|of|@period / \
            @comma? @subject|how|what|then|with|just|this|there|something )
        @personal|@name!you ( suddenly|finally|then|quickly|slowly / have? come|begin|start to ) \
            verb:realise
        it be just|only? ( then / in|at that|those|these moment ) that @personal|@name \
            verb:realise|understand|know
        + @comma [ verb:realising ] !@personal
        ^ verb:realising
        the|a|this @adjective? verb:realisation|epiphany
        it @adverb|@link*3 dawn on|upon @object|@name
        ( then|suddenly|when [ it / truth|reality ) @adverb? hit @object|@name ] $
        it all? @adverb? click $
        it|everything all? finally|suddenly? made sense
        piece|everything @link|@adverb*3 fall|click into place
        @personal|@name finally|suddenly verb:understand
        ~ i|he|she|@name verb:understand|know then|now
        in that|this moment|instant @comma? @personal|@name @adverb? know|understand|realise|see
        @personal|@name know deep down
        deep down @comma? @personal|@name know
        see _*3 in a new|different light
    ",
    select_matches: select_all,
    reasons: &[
        "“{verb}” warns that a conclusion is coming, and then you hand it over ready-drawn. In \
         this genre the reader should get there first, and wish they had not. Give only the \
         evidence.",
        "“{verb}” puts a mind between the reader and the fact. Being told that someone has \
         understood gives no shock. State the fact bare.",
        "“{quote}” announces a discovery that the reader should be making. What they work out \
         for themselves, they cannot put down. Lay out the evidence and stop.",
        "With “{verb}” you do the reader’s thinking for them. The moment of understanding \
         belongs on their side of the page. Show what was noticed and what was done.",
        "“{quote}” turns a shock into a summary. Give the fact bare, without the mind that \
         receives it.",
        "“{quote}” flags the insight before it comes. If the scene has earned it, the flag is \
         needless. Cut it and let behaviour show what has changed.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn accepts_bare_fact() {
        assert_no_finding(&RULE, "The house was empty.");
    }

    #[test]
    fn flags_plain_realisation_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "She realised that the house was empty.",
            &["She realised"],
        );
    }

    #[test]
    fn accepts_plain_realisation_in_clean_prose() {
        assert_no_finding(&RULE, "She realised that the house was empty.");
    }

    #[test]
    fn flags_sudden_realisation() {
        assert_quotes(
            &RULE,
            "She suddenly realised that the house was empty.",
            &["She suddenly realised"],
        );
    }

    #[test]
    fn accepts_failure_to_realise() {
        assert_quotes_among_faults(&RULE, "She did not realise that the house was empty.", &[]);
    }

    #[test]
    fn accepts_concession() {
        assert_quotes_among_faults(&RULE, "I realise that nobody will read this.", &[]);
    }

    #[test]
    fn accepts_correlative_clause() {
        assert_quotes_among_faults(
            &RULE,
            "The closer he came, the more I realised how tall he was.",
            &[],
        );
    }
}
