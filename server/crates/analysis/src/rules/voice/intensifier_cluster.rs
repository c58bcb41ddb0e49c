//! Intensifiers pile up, or are attached to a word that has no degrees.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "intensifier_cluster",
    dimension: Dimension::Voice,
    title: "Protesting too much",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "
        + <!almost|nearly intensifier:@strong_intensifier!completely!literally \
            word:@absolute_adjective
        <!the|this|that|@possessive [ member:@intensifier!perfectly!seriously!highly!definitely ] \
            @adjective|@adverb|@past_participle|@verb
        completely|totally|utterly and utterly|totally|completely @adjective|@past_participle
        ~ intensifier:extremely|incredibly word:@adjective
    ",
    select_matches,
    reasons: &[
        "You insist with {list} within a few lines. Each intensifier admits that the word after \
         it was not enough. Find the words that are, and lower your voice.",
        "{list} come close together, and each only turns up the volume. A voice that keeps \
         insisting is believed less. Cut them, and strengthen any word that cannot stand alone.",
        "You add emphasis {count} times in a short stretch: {list}. Where so much is stressed, \
         nothing stands out. Keep one at most.",
        "“{intensifier}” adds volume to “{word}” and no information. Insistence makes a reader \
         doubt the witness. Use the bare word, or a more exact one.",
        "“{quote}” insists where the plain word would do. The narrators who are believed are the \
         ones who understate. Cut the emphasis.",
        "In “{quote}” the emphasis stands in for evidence. The reader hears the effort and learns \
         nothing more. State it once, without the stress.",
        "“{quote}” raises its voice and adds no fact. Insistence weakens the word that it props \
         up. Let that word stand alone, or find a stronger one.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_distinct_by_capture(document, matches, "member", 3, Window::Words(100))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_cluster_of_intensifiers() {
        assert_quotes(
            &RULE,
            "It was really cold, very wet and utterly still.",
            &["really"],
        );
    }

    #[test]
    fn flags_intensified_absolute() {
        assert_quotes_among_faults(
            &RULE,
            "The church was totally deserted.",
            &["totally deserted"],
        );
    }

    #[test]
    fn accepts_bare_adjectives() {
        assert_no_finding(&RULE, "It was cold, wet and still.");
    }

    #[test]
    fn accepts_one_intensifier_repeated() {
        assert_no_finding(&RULE, "I was very nervous, very cold and very tired.");
    }

    #[test]
    fn accepts_repeated_intensifier() {
        assert_quotes_among_faults(&RULE, "It moved very, very quickly.", &[]);
    }
}
