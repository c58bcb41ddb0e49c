//! Ellipses recur in the narration, or question and exclamation marks are stacked.

use crate::document::{Document, Span};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "pause_punctuation_density",
    dimension: Dimension::Rhythm,
    title: "Punctuation doing the acting",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        + @word dots:@ellipsis
        + last:@word @exclamation_mark|@question_mark @exclamation_mark|@question_mark \
            @exclamation_mark|@question_mark @exclamation_mark|@question_mark*2
    ",
    select_matches,
    reasons: &[
        "{?last}“{quote}” relies on stacked marks for its force. They look excited and excite \
         nobody. Use one.",
        "{?last}The stacked marks in “{quote}” raise the narrator’s voice. The reader steps back \
         from anyone who shouts. Use one, and put the force in the words.",
        "{?last}“{quote}” ends in a pile of marks. They ask for a reaction that only the words can \
         earn. Keep one.",
        "“{quote}” is the first of {count} places within about a page where the narration pauses \
         on dots. The mark asks for a weight that only words can give. Use ordinary punctuation.",
        "The narration breaks into dots {count} times from “{quote}” onward. A pause that is typed \
         out is not felt. Finish each sentence, or let it run on unbroken.",
        "Starting at “{quote}”, the narration uses {count} ellipses within about a page. Repeated, \
         the pause becomes a mannerism and stops being heard. Keep one at most.",
    ],
};

const MAX_QUOTE_TOKEN_COUNT: usize = 30;

/// A clause without a function word is a sound effect or a label, not narration.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    for found in &mut matches {
        found.span.start = find_clause_start(document, &found.span);
    }
    matches.retain(|found| document.has_category(&found.span, Category::Function));
    cluster_by_capture(document, matches, "dots", 3, Window::Words(300))
}

/// Returns the index of the first token after the punctuation that precedes `span`.
fn find_clause_start(document: &Document, span: &Span) -> usize {
    let token_count = document.tokens[document.get_sentence(span).tokens.start..span.start]
        .iter()
        .rev()
        .take(MAX_QUOTE_TOKEN_COUNT)
        .take_while(|token| !token.is(Category::Punctuation))
        .count();
    span.start - token_count
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes_among_faults};

    #[test]
    fn flags_recurring_ellipses_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "I waited... It came nearer… It stopped . . .",
            &["I waited..."],
        );
    }

    #[test]
    fn accepts_single_ellipsis() {
        assert_no_finding(&RULE, "I waited... It came nearer. It stopped.");
    }

    #[test]
    fn accepts_halting_speech() {
        assert_no_finding(&RULE, "“I saw... it was... oh, the hands...”");
    }

    #[test]
    fn flags_stacked_marks_among_other_faults() {
        assert_quotes_among_faults(&RULE, "Who had opened it?!?", &["Who had opened it?!?"]);
    }

    #[test]
    fn ignores_ellipses_in_a_sound_effect() {
        assert_quotes_among_faults(
            &RULE,
            "The tap was running. Drip... drip... drip... She got up.",
            &[],
        );
    }
}
