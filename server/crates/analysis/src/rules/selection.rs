//! Building blocks for [`super::Rule::select_matches`].

use crate::document::{Document, Span, Token};
use crate::pattern::{Capture, Match};

/// The stretch of text within which matches form a cluster.
#[derive(Clone, Copy)]
pub(super) enum Window {
    Words(usize),
    Sentences(usize),
}

impl Window {
    fn contains(self, first: &Token, last: &Token) -> bool {
        match self {
            Self::Words(count) => last.word_number - first.word_number < count,
            Self::Sentences(count) => last.sentence_index - first.sentence_index < count,
        }
    }
}

pub(super) fn select_all(_: &Document, matches: Vec<Match>) -> Vec<Match> {
    matches
}

/// Returns the first match of each group of at least `min_count` of `matches` within `window`, with
/// the group's size captured as `count` and its phrases as `list`.
pub(super) fn select_clusters(
    document: &Document,
    matches: &[Match],
    min_count: usize,
    window: Window,
) -> Vec<Match> {
    let get_first_token = |found: &Match| &document.tokens[found.span.start];
    let mut clusters = Vec::new();
    let mut remaining = matches;
    while let Some(first) = remaining.first() {
        let count = remaining
            .iter()
            .take_while(|found| window.contains(get_first_token(first), get_first_token(found)))
            .count();
        if count < min_count {
            remaining = &remaining[1..];
            continue;
        }
        let spans = remaining[..count]
            .iter()
            .map(|found| found.span.clone())
            .collect();
        clusters.push(capture_group(first.clone(), spans));
        remaining = &remaining[count..];
    }
    clusters
}

/// Applies [`select_clusters`] to the matches that have the capture `capture_name`, which are
/// faults only in numbers, and keeps every other match.
pub(super) fn cluster_by_capture(
    document: &Document,
    matches: Vec<Match>,
    capture_name: &str,
    min_count: usize,
    window: Window,
) -> Vec<Match> {
    let (members, mut selected): (Vec<Match>, Vec<Match>) = matches
        .into_iter()
        .partition(|found| found.has_capture(capture_name));
    selected.extend(select_clusters(document, &members, min_count, window));
    selected.sort_by_key(|found| found.span.start);
    selected
}

/// Like [`cluster_by_capture`], but a cluster needs `min_count` different words: one word that is
/// repeated is a narrator's deliberate habit.
pub(super) fn cluster_distinct_by_capture(
    document: &Document,
    matches: Vec<Match>,
    capture_name: &str,
    min_count: usize,
    window: Window,
) -> Vec<Match> {
    let mut selected = cluster_by_capture(document, matches, capture_name, min_count, window);
    selected.retain(|found| {
        !found.has_capture(capture_name) || count_distinct_members(document, found) >= min_count
    });
    selected
}

/// Captures the number of `spans` as `count` and their phrases as `list`.
fn capture_group(found: Match, spans: Vec<Span>) -> Match {
    found
        .with_capture("count", Capture::Number(spans.len()))
        .with_capture("list", Capture::PhraseList(spans))
}

/// Returns the phrases in the `list` capture of `found`, which is empty unless it is a cluster.
pub(super) fn get_members(found: &Match) -> &[Span] {
    match found.get_capture("list") {
        Some(Capture::PhraseList(spans)) => spans,
        _ => &[],
    }
}

/// Counts the distinct lemmas that end the members of `cluster`.
pub(super) fn count_distinct_members(document: &Document, cluster: &Match) -> usize {
    let lemmas: rustc_hash::FxHashSet<_> = get_members(cluster)
        .iter()
        .map(|span| document.tokens[span.end - 1].lemma)
        .collect();
    lemmas.len()
}
