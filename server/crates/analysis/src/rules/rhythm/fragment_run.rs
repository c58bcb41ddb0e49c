//! Three or more consecutive verbless sentences of a few words describe without naming anything
//! concrete.

use crate::document::{Document, Sentence, contains_any};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::{Capture, Match};
use crate::rules::sentence_runs::{build_run_match, find_sentence_runs, is_anaphora};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "fragment_run",
    dimension: Dimension::Rhythm,
    title: "Fragments for effect",
    essay_id: EssayId::Dread,
    severity: Severity::Moderate,
    patterns: "",
    select_matches,
    reasons: &[
        "“{opening}” begins a run of {count} fragments. Full stops are being asked to supply a \
         force that the words lack. Write the sentence, and save the fragment for one real blow.",
        "From “{opening}” you drop {count} fragments in a row. The device announces intensity, \
         and the reader hears the announcement. Keep one at most.",
        "The {count} fragments that start with “{opening}” give labels and no event. Join them \
         into a sentence in which something happens.",
    ],
};

const MIN_FRAGMENT_COUNT: usize = 3;
const MAX_WORD_COUNT: usize = 3;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    let is_fragment = |sentence: &Sentence| {
        let exempt = [
            Category::Concrete,
            Category::Name,
            Category::Number,
            Category::QuestionMark,
            Category::ExclamationMark,
        ];
        sentence.word_count <= MAX_WORD_COUNT
            && !document.get_tokens(&sentence.tokens).iter().any(|token| {
                token.is_any(&exempt)
                    || token.can_be_finite_verb()
                        && !token.is_any(&[Category::Noun, Category::Adjective])
            })
    };
    find_sentence_runs(document, MIN_FRAGMENT_COUNT, is_fragment)
        .filter(|run| {
            run.iter()
                .any(|sentence| has_descriptive_word(document, sentence))
        })
        .filter(|run| !is_anaphora(document, run))
        .map(build_match)
        .collect()
}

/// The shortest run is a common figure, so it counts only among other faults.
fn build_match(run: &[Sentence]) -> Match {
    let span = run[0].words.start..run[MIN_FRAGMENT_COUNT - 1].words.end;
    build_run_match(run, span)
        .with_capture("opening", Capture::Phrase(run[0].words.clone()))
        .mark_contextual_if(run.len() == MIN_FRAGMENT_COUNT)
}

/// A run with no modifier, abstraction, sight or sound is a list or an unfinished sentence.
fn has_descriptive_word(document: &Document, sentence: &Sentence) -> bool {
    contains_any(
        document.get_tokens(&sentence.words),
        &[
            Category::Adjective,
            Category::Gerund,
            Category::Generality,
            Category::Sight,
            Category::Sound,
        ],
    )
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_run_of_adjectives() {
        assert_quotes(&RULE, "Dark. Cold. Alone. Afraid.", &["Dark. Cold. Alone"]);
    }

    #[test]
    fn accepts_single_fragment() {
        assert_no_finding(&RULE, "She tried the door. Nothing. She tried it again.");
    }

    #[test]
    fn accepts_concrete_inventory() {
        assert_no_finding(&RULE, "Mud. Wet dogs. A cart. More mud.");
    }

    #[test]
    fn accepts_list_of_people() {
        assert_no_finding(
            &RULE,
            "He had lost them all. His sister. The kids. Everyone.",
        );
    }

    #[test]
    fn flags_run_of_sense_nouns_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "Silence. Darkness. Nothing.",
            &["Silence. Darkness. Nothing"],
        );
    }

    #[test]
    fn accepts_repeated_sound() {
        assert_no_finding(&RULE, "Knock. Knock. Knock. Knock.");
    }

    #[test]
    fn accepts_three_fragments_in_clean_prose() {
        assert_no_finding(&RULE, "Dark. Cold. Alone.");
    }
}
