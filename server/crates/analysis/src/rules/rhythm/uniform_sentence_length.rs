//! Six or more consecutive short sentences of narration have nearly the same word count.

use crate::document::{Document, Sentence};
use crate::finding::{Dimension, EssayId};
use crate::pattern::{Capture, Match};
use crate::rules::sentence_runs::{is_anaphora, quote_first_sentence};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "uniform_sentence_length",
    dimension: Dimension::Rhythm,
    title: "Every sentence one length",
    essay_id: EssayId::Dread,
    severity: Severity::Moderate,
    patterns: "",
    select_matches,
    reasons: &[
        "Starting with “{quote}”, {count} sentences in a row run to about {length} words each. \
         Whatever happens in them happens at the same pace. Let one run on, and stop another \
         short.",
        "{count} sentences, starting with “{quote}”, each take about {length} words. An even \
         beat lulls where it should unsettle. Break it at the point that matters most.",
        "The {count} sentences from “{quote}” onward are all about {length} words long. The ear \
         cannot tell which one is important. Join two and cut another short.",
    ],
};

const MIN_SENTENCE_COUNT: usize = 6;
const MIN_WORD_COUNT: usize = 7;
/// Longer sentences are heard as clauses, so their equal lengths are inaudible.
const MAX_WORD_COUNT: usize = 14;
/// The most by which the longest sentence of a run may exceed the shortest.
const MAX_SPREAD: usize = 1;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    let mut matches = Vec::new();
    for mut sentences in document.iter_narration_runs() {
        while sentences.len() >= MIN_SENTENCE_COUNT {
            let run = take_uniform_run(sentences);
            if run.len() < MIN_SENTENCE_COUNT {
                sentences = &sentences[1..];
                continue;
            }
            if !is_anaphora(document, run) {
                matches.push(build_match(document, run));
            }
            sentences = &sentences[run.len()..];
        }
    }
    matches
}

fn take_uniform_run(sentences: &[Sentence]) -> &[Sentence] {
    let (mut shortest, mut longest) = (usize::MAX, 0);
    let is_uniform = |sentence: &&Sentence| {
        shortest = shortest.min(sentence.word_count);
        longest = longest.max(sentence.word_count);
        shortest >= MIN_WORD_COUNT && longest <= MAX_WORD_COUNT && longest - shortest <= MAX_SPREAD
    };
    &sentences[..sentences.iter().take_while(is_uniform).count()]
}

fn build_match(document: &Document, run: &[Sentence]) -> Match {
    let total_word_count: usize = run.iter().map(|sentence| sentence.word_count).sum();
    quote_first_sentence(document, run).with_capture(
        "length",
        Capture::Number((total_word_count + run.len() / 2) / run.len()),
    )
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_six_sentences_of_one_length() {
        let text = "Ada took the lamp from the kitchen hook. The dog would not follow her \
                    outside. Frost had formed along the garden wall. Her brother lay beside the \
                    open well. His boots were standing on the step. Nobody had thought to shut \
                    the gate.";
        assert_quotes(&RULE, text, &["Ada took the lamp from the kitchen hook."]);
    }

    #[test]
    fn accepts_varied_lengths() {
        let text = "Ada took the lamp from the kitchen hook. The dog stayed. Frost had formed \
                    along the garden wall. Her brother lay beside the open well. No boots. \
                    Nobody had thought to shut the gate.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn accepts_litany() {
        let text = "We buried him in the first hard frost. We buried him again at the thaw. We \
                    buried him under the old millstone. We buried him with iron in his mouth. We \
                    buried him face down at harvest. We buried him where the two roads meet.";
        assert_no_finding(&RULE, text);
    }
}
