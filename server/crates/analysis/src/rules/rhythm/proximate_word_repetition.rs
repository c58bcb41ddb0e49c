//! A modifier or verb recurs three times within a few lines, not in a deliberate figure.

use crate::document::{Document, Token};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::{Category, WordId};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "proximate_word_repetition",
    dimension: Dimension::Rhythm,
    title: "An unmeant echo",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "",
    select_matches,
    reasons: &[
        "“{quote}” sounds {count} times within a few lines, in one form or another. The echo \
         does not build, so it reads as an oversight. Keep the use that matters.",
        "You use “{quote}” or a form of it {count} times in quick succession. The reader starts \
         to hear the word and loses the thing. Recast the sentences so that it is needed once.",
        "“{quote}” recurs {count} times in a short stretch. Repetition is one of this genre’s \
         best tools, and accidents blunt it. Cut all but one.",
    ],
};

const MIN_USE_COUNT: usize = 3;
const WINDOW: Window = Window::Words(40);
/// Uses this close together, as in "down, down, down", are a deliberate figure.
const MAX_FIGURE_DISTANCE: usize = 2;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    let mut uses: Vec<(usize, usize)> = (0..document.tokens.len())
        .filter(|&index| is_candidate(&document.tokens[index]))
        .map(|index| (document.tokens[index].lemma.to_index(), index))
        .collect();
    uses.sort_unstable();
    let mut clusters = Vec::new();
    for group in uses
        .chunk_by(|first, second| first.0 == second.0)
        .filter(|group| group.len() >= MIN_USE_COUNT)
    {
        let mut matches: Vec<Match> = group
            .iter()
            .map(|&(_, index)| Match::new(index..index + 1))
            .collect();
        matches
            .dedup_by(|next, kept| is_figure(&document.tokens, kept.span.start, next.span.start));
        clusters.extend(select_clusters(document, &matches, MIN_USE_COUNT, WINDOW));
    }
    clusters.sort_by_key(|cluster| cluster.span.start);
    clusters
}

/// Nouns are exempt because a passage has to name its topic.
fn is_candidate(token: &Token) -> bool {
    token.lemma != WordId::UNKNOWN
        && !token.is_speech
        && !token.is_any(&[
            Category::Noun,
            Category::Function,
            Category::ReportingVerb,
            Category::LightVerb,
        ])
}

/// Whether two uses are adjacent, or parallel in that the same word precedes or follows both.
fn is_figure(tokens: &[Token], first_index: usize, second_index: usize) -> bool {
    let (first, second) = (&tokens[first_index], &tokens[second_index]);
    let is_adjacent =
        first.form == second.form && second.word_number - first.word_number <= MAX_FIGURE_DISTANCE;
    let is_parallel = first.form == second.form
        && first_index > 0
        && tokens[first_index - 1].form == tokens[second_index - 1].form;
    is_adjacent || is_parallel
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_accidental_echo() {
        assert_quotes(
            &RULE,
            "The narrow stair narrowed to a narrow door.",
            &["narrow"],
        );
    }

    #[test]
    fn accepts_deliberate_repetition() {
        assert_no_finding(&RULE, "It grew louder, louder, louder.");
    }

    #[test]
    fn accepts_parallel_clauses() {
        let text = "We buried him in frost, and we buried him at the thaw, and we buried him at \
                    harvest.";
        assert_no_finding(&RULE, text);
    }
}
