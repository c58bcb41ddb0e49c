//! A word is doubled, or a modifier or the name of an object recurs within a few lines, not in a
//! deliberate figure.

use crate::document::{Document, Token};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::{Category, LEXICON};
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "proximate_word_repetition",
    dimension: Dimension::Rhythm,
    title: "An unmeant echo",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "
        ( the doubled:the / of doubled:of / and doubled:and / from doubled:from / with \
            doubled:with / into doubled:into ) ] @word
        ( he doubled:he / she doubled:she / they doubled:they / we doubled:we ) ] @verb
    ",
    select_matches,
    reasons: &[
        "“{quote}” is heard {count} times in quick succession. The repetition reads as an \
         oversight. Keep it only where it is needed.",
        "You lean on “{quote}” {count} times in one part of the passage. The ear starts to wait \
         for it. Recast the sentences so that they need it less.",
        "“{quote}” recurs {count} times in a short stretch. Repetition is a strong tool, and \
         accidents blunt it. Cut or replace the spare uses.",
        "“{doubled}” is written twice running. The reader trips on the stutter and falls out of \
         the story. Delete one.",
        "{?doubled}“{quote}” repeats a word by accident. The sentence stumbles just where it \
         should pass unnoticed. Take one out.",
        "There is a spare “{doubled}” in “{quote}”. It breaks the stride of the sentence for no \
         purpose. Remove it.",
    ],
};

const MIN_USE_COUNT: usize = 3;
const MODIFIER_WINDOW: Window = Window::Words(25);
/// A filler adverb is heard across a longer stretch than a word that describes something.
const FILLER_WINDOW: Window = Window::Words(120);
/// A passage has to name its topic, so a noun may recur more often than a modifier.
const MIN_NOUN_USE_COUNT: usize = 5;
const NOUN_WINDOW: Window = Window::Words(60);
/// Uses this close together, as in "down, down, down", are a deliberate figure.
const MAX_FIGURE_DISTANCE: usize = 4;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.extend(find_repeated_words(document));
    matches
}

fn find_repeated_words(document: &Document) -> Vec<Match> {
    let tokens = &document.tokens;
    let mut indexes: Vec<usize> = (0..tokens.len())
        .filter(|&index| is_modifier(&tokens[index]) || is_definite_object(tokens, index))
        .collect();
    indexes.sort_by_key(|&index| tokens[index].lemma.to_index());
    let mut clusters = Vec::new();
    let groups = indexes.chunk_by(|&first, &second| tokens[first].lemma == tokens[second].lemma);
    for group in groups.filter(|group| group.len() >= MIN_USE_COUNT) {
        let mut uses: Vec<Match> = group
            .iter()
            .map(|&index| Match::new(index..index + 1))
            .collect();
        uses.dedup_by(|next, kept| is_figure(tokens, kept.span.start, next.span.start));
        let (min_count, window) = match &tokens[group[0]] {
            token if token.is(Category::FillerAdverb) => (MIN_USE_COUNT, FILLER_WINDOW),
            token if token.is(Category::Concrete) => (MIN_NOUN_USE_COUNT, NOUN_WINDOW),
            _ => (MIN_USE_COUNT, MODIFIER_WINDOW),
        };
        // An exact repetition may be deliberate, so it counts only among other faults.
        let is_one_form = group
            .iter()
            .all(|&index| tokens[index].form == tokens[group[0]].form);
        clusters.extend(
            select_clusters(document, &uses, min_count, window)
                .into_iter()
                .map(|cluster| cluster.mark_contextual_if(is_one_form)),
        );
    }
    clusters
}

/// Whether the token at `index` is a narrated concrete noun after a determiner or a possessive.
fn is_definite_object(tokens: &[Token], index: usize) -> bool {
    tokens[index].is(Category::Concrete)
        && !tokens[index].is_speech
        && tokens[..index]
            .last()
            .is_some_and(|previous| previous.is_any(&[Category::Determiner, Category::Possessive]))
}

/// Colours are exempt, since a description may have to repeat one.
fn is_modifier(token: &Token) -> bool {
    let is_exempt = token.is_any(&[Category::Noun, Category::Function, Category::Sight]);
    let has_adjective_lemma = || {
        LEXICON.entries[token.lemma.to_index()]
            .categories
            .contains(Category::Adjective)
    };
    !token.is_speech && (token.is(Category::FillerAdverb) || !is_exempt && has_adjective_lemma())
}

/// Whether two uses of one form are adjacent, or are followed by the same word.
fn is_figure(tokens: &[Token], first_index: usize, second_index: usize) -> bool {
    let (first, second) = (&tokens[first_index], &tokens[second_index]);
    let get_next_form = |index: usize| tokens.get(index + 1).map(|next| next.form);
    let is_adjacent = second.word_number - first.word_number <= MAX_FIGURE_DISTANCE;
    first.form == second.form
        && (is_adjacent || get_next_form(first_index) == get_next_form(second_index))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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

    #[test]
    fn accepts_noun_repeated_as_a_theme() {
        assert_no_finding(
            &RULE,
            "Fog on the quay. Fog in the nets. Fog under the bed. Fog over everything.",
        );
    }

    #[test]
    fn flags_repeated_noun_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "I ran to the door and then I shook the door. It was no use, for the door held, so I \
             kicked the door twice. Nobody ever came to the door at night.",
            &["door"],
        );
    }

    #[test]
    fn accepts_exact_repetition_in_prose_without_other_faults() {
        assert_no_finding(
            &RULE,
            "She said she was dizzy, and he asked who else was dizzy today, and nobody had been \
             dizzy since May.",
        );
    }

    #[test]
    fn flags_doubled_word() {
        assert_quotes(&RULE, "She opened the the door.", &["the the"]);
    }
}
