//! Consecutive sentences open with one pronoun and are not anaphora.

use crate::document::{Document, Sentence, Span};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::{Capture, Match};
use crate::rules::sentence_runs::{build_run_match, is_anaphora};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "repeated_sentence_opener",
    dimension: Dimension::Rhythm,
    title: "The same foot first",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "",
    select_matches,
    reasons: &[
        "You open on “{opener}” {count} times running: {list}. The prose turns into a list, and \
         everything else drops out of it. Let something else be the subject.",
        "“{opener}” starts {count} consecutive sentences. The pattern drowns what they say. Give \
         one a different subject, and join two others.",
        "Starting at “{quote}”, {count} sentences in a row begin with “{opener}”. The repetition \
         makes the passage monotonous. Vary how the sentences begin.",
    ],
};

/// The shortest run that is a fault. A first-person run needs one sentence more.
const MIN_SENTENCE_COUNT: usize = 5;
/// Openers that are further apart than this on average are not heard as a pattern.
const MAX_MEAN_WORD_COUNT: usize = 18;
const OPENING_WORD_COUNT: usize = 2;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    let get_opener = |sentence: &Sentence| &document.tokens[sentence.words.start];
    document
        .iter_narration_runs()
        .flat_map(|run| {
            run.chunk_by(|sentence, next| get_opener(sentence).form == get_opener(next).form)
        })
        .filter(|run| {
            let opener = get_opener(&run[0]);
            let min_count = MIN_SENTENCE_COUNT + usize::from(opener.is(Category::FirstPerson));
            opener.is(Category::Subject) && run.len() >= min_count
        })
        .filter(|run| {
            let word_count: usize = run.iter().map(|sentence| sentence.word_count).sum();
            word_count <= MAX_MEAN_WORD_COUNT * run.len()
        })
        .filter(|run| !is_anaphora(document, run))
        .map(|run| {
            let openings: Vec<Span> = run
                .iter()
                .map(|sentence| document.take_words(&sentence.words, OPENING_WORD_COUNT))
                .collect();
            // The shortest opener is the pronoun without a contraction.
            let openers = run
                .iter()
                .map(|sentence| document.take_words(&sentence.words, 1));
            let opener = openers.min_by_key(Span::len).unwrap_or_default();
            build_run_match(run, openings[0].clone())
                .with_capture("list", Capture::PhraseList(openings))
                .with_capture("opener", Capture::Phrase(opener))
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_run_of_one_pronoun() {
        assert_quotes(
            &RULE,
            "She rose. She dressed. She ate. She left. She walked.",
            &["She rose"],
        );
    }

    #[test]
    fn accepts_varied_openers() {
        assert_no_finding(
            &RULE,
            "She rose. The fire was out. She dressed. Nobody called. She left.",
        );
    }

    #[test]
    fn accepts_anaphora() {
        let text = "I heard the sea. I heard the bell. I heard the oars. I heard the keel. I \
                    heard him land.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn accepts_five_first_person_openers() {
        assert_no_finding(&RULE, "I rose. I dressed. I ate. I left. I walked.");
    }
}
