//! Very short narrated sentences are repeatedly set as paragraphs of their own.

use crate::document::{Document, Sentence};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::selection::{Window, select_clusters};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "short_paragraph_density",
    dimension: Dimension::Rhythm,
    title: "A drumroll on every line",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "",
    select_matches,
    reasons: &[
        "“{quote}” is the first of {count} short lines set alone in a brief stretch. White space \
         is emphasis, and emphasis on everything is none. Keep one and return the others to \
         their paragraphs.",
        "Starting with “{quote}”, {count} short sentences each get a paragraph. The reader \
         learns to expect the pause and stops feeling it. Save the device for the line that \
         changes things.",
    ],
};

const MIN_PARAGRAPH_COUNT: usize = 4;
const MAX_WORD_COUNT: usize = 6;

fn select_matches(document: &Document, _: Vec<Match>) -> Vec<Match> {
    let paragraphs: Vec<&[Sentence]> = document
        .sentences
        .chunk_by(|sentence, next| sentence.paragraph_index == next.paragraph_index)
        .collect();
    let mut short_paragraphs = Vec::new();
    let mut follows_speech = false;
    for paragraph in paragraphs {
        // A short line after a speech is a beat in the dialogue.
        if let [sentence] = paragraph
            && sentence.word_count <= MAX_WORD_COUNT
            && !sentence.has_speech
            && !follows_speech
            && !document.has_category(&sentence.tokens, Category::Colon)
        {
            short_paragraphs.push(Match::new(sentence.words.clone()));
        }
        follows_speech = paragraph.iter().any(|sentence| sentence.has_speech);
    }
    select_clusters(
        document,
        &short_paragraphs,
        MIN_PARAGRAPH_COUNT,
        Window::Words(300),
    )
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_repeated_one_line_paragraphs() {
        assert_quotes(
            &RULE,
            "I waited.\n\nNothing came.\n\nThen it did.\n\nIt knew me.",
            &["I waited"],
        );
    }

    #[test]
    fn accepts_the_same_sentences_in_one_paragraph() {
        assert_no_finding(&RULE, "I waited. Nothing came. Then it did. It knew me.");
    }

    #[test]
    fn accepts_beats_between_speeches() {
        let text = "“Go.”\nHe stayed.\n“Go now.”\nHe sat.\n“Please.”\nHe smiled.\n“Then I \
                    shall.”\nHe rose.";
        assert_no_finding(&RULE, text);
    }
}
