//! Several nearby sentences are built on one plan.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "repeated_sentence_shape",
    dimension: Dimension::Rhythm,
    title: "One tune, over and over",
    essay_id: EssayId::Dread,
    severity: Severity::Minor,
    patterns: "
        ^ [ @adverb? opener:@gerund!@noun!@adjective @word*7 ] @comma @personal|@name
        ^ [ opener:as @personal|@name @word*8 ] @comma
        @word!@gerund @comma [ tail:@gerund!@noun!@adjective!@function!including @word \
            @word!@honorific*9 ] @period
        @comma [ pivot:but @subject @word*14 ] @period
        + ^ existential:there be !@negator {@noun!@name!@person}
        + ^ and|but? [ link:then @comma? @personal|@name|it ]
    ",
    select_matches,
    reasons: &[
        "{?opener}{list} each make the reader wait for the subject. Repeated, the construction \
         makes every action happen during another. Start with who does what.",
        "{?opener}{count} sentences in a short stretch open on a side action, as this one does \
         with “{quote}”. The reader hears the pattern and loses the events. Give the important \
         act its own sentence.",
        "{count} neighbouring sentences end on an added phrase, as this one does from “{tail}”. \
         Each closes with the same cadence. Stop one on its main clause.",
        "{count} sentences close together make a statement and then turn on “{pivot}”. The \
         reader starts waiting for the turn and stops believing the first half. Let some \
         statements stand.",
        "{count} sentences close together open on “{existential}” and a verb that does nothing: \
         {list}. The scene is being inventoried. Let the things act.",
        "{count} sentences in a short stretch open on “{link}”. The story starts to sound like a \
         statement to the police, in which nothing can startle. Drop the links, since the order is \
         already plain.",
        "“{quote}” is the first of {count} uses of one construction in a short stretch. The reader \
         starts to hear the pattern instead of the sense. Rebuild all but one.",
        "From “{quote}” onward, {count} nearby sentences share one construction. A cadence that \
         can be predicted lulls the reader. Change the shape of the one that matters most.",
    ],
};

/// The capture that identifies each shape, and the number of sentences within which three of that
/// shape are audible.
const SHAPES: [(&str, usize); 5] = [
    ("opener", 6),
    ("link", 10),
    ("tail", 3),
    ("pivot", 4),
    ("existential", 4),
];

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    SHAPES
        .into_iter()
        .fold(matches, |matches, (capture_name, sentence_count)| {
            cluster_by_capture(
                document,
                matches,
                capture_name,
                3,
                Window::Sentences(sentence_count),
            )
        })
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_cluster_of_participial_openers() {
        assert_quotes(
            &RULE,
            "Turning, she saw him. Gasping, she ran. As she ran, he followed.",
            &["Turning"],
        );
    }

    #[test]
    fn accepts_single_participial_opener() {
        assert_no_finding(&RULE, "Turning, she saw him. She ran. He followed.");
    }

    #[test]
    fn accepts_other_words_in_ing() {
        let text = "Nothing moved, she thought. Morning came, he said. During supper, she left.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn flags_cluster_of_participial_tails() {
        assert_quotes(
            &RULE,
            "He rose, dropping the cup. She ran, holding her skirt. It followed, dragging one \
             foot.",
            &["dropping the cup"],
        );
    }

    #[test]
    fn flags_cluster_of_contrasts() {
        assert_quotes(
            &RULE,
            "I knocked, but she slept. I called, but it was late. I left, but I came back.",
            &["but she slept"],
        );
    }

    #[test]
    fn accepts_sentences_of_different_shapes() {
        assert_no_finding(
            &RULE,
            "Turning, she saw him. He rose, dropping the cup. I called, but it was late.",
        );
    }

    #[test]
    fn ignores_coordinate_participles() {
        assert_no_finding(
            &RULE,
            "It was a living, breathing thing. It had a dripping, reeking hide. It gave a \
             wheezing, bubbling cough.",
        );
    }
}
