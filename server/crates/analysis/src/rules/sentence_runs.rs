//! Building blocks for rules about consecutive sentences.

use crate::document::{Document, Sentence, Span};
use crate::lexicon::Category;
use crate::pattern::{Capture, Match};

/// A longer sentence is quoted by its opening words.
const MAX_QUOTED_WORD_COUNT: usize = 14;
const MAX_OPENING_WORD_COUNT: usize = 6;

/// Yields each run of at least `min_count` consecutive narrated sentences that satisfy `predicate`.
pub(super) fn find_sentence_runs<'a>(
    document: &'a Document,
    min_count: usize,
    predicate: impl Fn(&Sentence) -> bool + Copy,
) -> impl Iterator<Item = &'a [Sentence]> {
    document
        .iter_narration_runs()
        .flat_map(move |run| run.split(move |sentence| !predicate(sentence)))
        .filter(move |run| run.len() >= min_count)
}

/// Returns a match for `run` that quotes `span` and captures the number of sentences as `count`.
pub(super) fn build_run_match(run: &[Sentence], span: Span) -> Match {
    Match {
        run: Some(run[0].tokens.start..run[run.len() - 1].tokens.end),
        ..Match::new(span).with_capture("count", Capture::Number(run.len()))
    }
}

/// Returns a match for `run` that quotes its first sentence.
pub(super) fn quote_first_sentence(document: &Document, run: &[Sentence]) -> Match {
    let first = &run[0];
    let span = if first.word_count <= MAX_QUOTED_WORD_COUNT {
        first.tokens.clone()
    } else {
        find_opening(document, first)
    };
    build_run_match(run, span)
}

/// Returns the first words of `sentence`, ending on a noun where there is one.
fn find_opening(document: &Document, sentence: &Sentence) -> Span {
    let opening = document.take_words(&sentence.words, MAX_OPENING_WORD_COUNT);
    let last_noun_index = opening
        .clone()
        .skip(1)
        .rfind(|&index| document.tokens[index].is(Category::Noun));
    opening.start..last_noun_index.map_or(opening.end, |index| index + 1)
}

/// Whether any two neighbours in `run` open with the same two words, which makes the
/// repetition a deliberate figure.
pub(super) fn is_anaphora(document: &Document, run: &[Sentence]) -> bool {
    let get_opening = |sentence: &Sentence| {
        document
            .get_tokens(&sentence.words)
            .iter()
            .take(2)
            .map(|token| token.form)
    };
    run.windows(2)
        .any(|pair| get_opening(&pair[0]).eq(get_opening(&pair[1])))
}
