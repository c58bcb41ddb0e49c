//! Several nearby sentences open with a participle or an as-clause.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "participial_opener_density",
    dimension: Dimension::Rhythm,
    title: "Always a run-up",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "
        ^ [ @adverb? @gerund!@noun!@adjective @word*7 ] @comma @personal|@name
        ^ [ as @personal|@name @word*8 ] @comma
    ",
    select_matches,
    reasons: &[
        "{list} each delay the subject with a run-up. Repeated, the construction makes every \
         action happen during another, and none of them lands. Start with who does what.",
        "{count} sentences in a short stretch open on a side action, beginning with “{quote}”. \
         The lilt becomes audible and the events do not. Give the important act its own sentence.",
        "Counting from “{quote}”, {count} openings are built alike. A tune that the reader can \
         hum is no use to dread. Recast all but one.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    select_clusters(document, &matches, 3, Window::Sentences(6))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_cluster_of_run_ups() {
        assert_quotes(
            &RULE,
            "Turning, she saw him. Gasping, she ran. As she ran, he followed.",
            &["Turning"],
        );
    }

    #[test]
    fn accepts_single_run_up() {
        assert_no_finding(&RULE, "Turning, she saw him. She ran. He followed.");
    }

    #[test]
    fn accepts_other_words_in_ing() {
        let text = "Nothing moved, she thought. Morning came, he said. During supper, she left.";
        assert_no_finding(&RULE, text);
    }
}
