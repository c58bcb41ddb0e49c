//! Event after event is attached with "then" or "so".

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "connective_chain",
    dimension: Dimension::Rhythm,
    title: "And then, and then",
    essay_id: EssayId::Dread,
    severity: Severity::Moderate,
    patterns: "
        <!now and link:then @personal|@name|it|@past
        ^ but? link:then @comma? @personal|@name|it
        @personal link:then @verb
        ^ link:so|next @comma? @personal
        ^ link:after that @comma? @personal
    ",
    select_matches,
    reasons: &[
        "{count} events in a short stretch are strung together with {list}. Each is introduced \
         in the same way, so none stands out. Drop the links, since the order is already plain.",
        "From “{quote}” onward, {count} clauses are attached with a word such as “{link}”. The \
         story starts to sound like a statement to the police. Let the events follow one another \
         unaided.",
        "“{quote}” is the first of {count} links in a chain of one thing after another. A reader \
         who can hear the next link coming is never startled. Cut the links and keep the events.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    select_clusters(document, &matches, 3, Window::Words(120))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_chain_of_sentences() {
        assert_quotes(
            &RULE,
            "Then I knelt. Then I dug. The ground was soft. So I stopped.",
            &["Then I"],
        );
    }

    #[test]
    fn flags_chain_within_a_sentence() {
        assert_quotes(
            &RULE,
            "I knelt and then I dug and then I rested and then I dug again.",
            &["and then I"],
        );
    }

    #[test]
    fn accepts_single_connective() {
        assert_no_finding(&RULE, "I knelt, and then I dug.");
    }

    #[test]
    fn accepts_now_and_then() {
        assert_no_finding(
            &RULE,
            "Now and then I dug. Now and then I rested. Now and then I listened.",
        );
    }

    #[test]
    fn ignores_causal_clauses() {
        assert_no_finding(
            &RULE,
            "It was late, so I left. It was wet, so I ran. The gate was shut, so I climbed it.",
        );
    }
}
