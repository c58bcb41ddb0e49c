//! A finished sentence trails a phrase that interprets it.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "trailing_commentary",
    dimension: Dimension::Rhythm,
    title: "The sentence overstays",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        + @comma [ participle:contemplating|pondering @word @word*10 ] $
        + @comma [ @adverb? participle:@comment_participle!oblivious !little|no|to @word*6 \
            @abstract|@emotion_adjective|sense|uncertain|world!time!helpless!miserable @word*5 ] $
        @comma [ participle:wondering|unsure if|whether @word*4 ever|truly|really|always @word*8 \
            ] $
        @comma [ participle:knowing|sensing|understanding that @word @word*11 ] $
        @comma [ @possessive @adjective? feeling:@emotion|tension|resolve|confidence @adverb? \
            @gerund|@past_participle|@adjective!@past @word*8 ] $
        @comma [ @possessive @adjective? feeling:@emotion|tension|resolve|confidence @adverb? \
            @past_participle by|with @word*7 ] $
        @comma [ participle:leaving|making @object|@name to? wonder|question|ponder!@gerund \
            @word*8 ] $
        @comma [ participle:meaning|indicating|showing|signalling|signifying|proving|implying that|\
            how @subject|@determiner|whoever|someone|@emotion_adjective @word*3 be|have @word*9 ] $
        @comma [ a sure|clear participle:sign of @possessive @emotion ]
        + @comma [ \
            participle:@gerund!@noun!@adjective!@function!@speech_verb!@action_verb!including!\
            trying!searching @word!@concrete*6 @abstract!time @word!@concrete*6 @abstract!time \
            @word!@concrete*4 ] $
        + @comma [ participle:unsure|uncertain of|how|what|whether|if @word @word*9 ] $
        + @comma [ participle:feeling !@preposition|@possessive @word!@concrete!@emotion_unit*4 \
            @emotion|@emotion_adjective|@felt_state|sense @word!@concrete*9 ] $
        + @comma [ participle:leaving @object|@name !@determiner|@possessive @word!@concrete*4 \
            @abstract|@emotion_adjective|@felt_state|sense|feeling @word!@concrete*9 ] $
        @comma [ participle:making it clear|obvious that? @personal @word @word*8 ] $
    ",
    select_matches,
    reasons: &[
        "The sentence has made its point when “{quote}” is hung on the end of it. The stress \
         falls on the label “{feeling}” and the act is muffled. Stop at the comma.",
        "The sentence is complete before “{participle}”, and what follows is commentary. The \
         stress falls on the afterthought and the main clause is muffled. Stop at the comma.",
        "“{quote}” trails after the main clause to explain it. A sentence that ends on the fact \
         leaves the reader alone with it. Cut the explanation.",
        "{?participle}“{quote}” hangs an explanation on the end of a complete sentence, and the \
         cadence sags. If the point matters, give it a sentence, and if not, drop it.",
    ],
};

/// A phrase is a tail only if it ends its sentence.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| found.span.end == document.get_sentence(&found.span).words.end);
    select_in_narrative(document, matches)
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_interpreting_tail() {
        assert_quotes_among_faults(
            &RULE,
            "She shut the door, revealing her contempt.",
            &["revealing her contempt"],
        );
    }

    #[test]
    fn accepts_sentence_that_ends_on_the_fact() {
        assert_no_finding(&RULE, "She shut the door.");
    }

    #[test]
    fn accepts_tail_that_adds_an_action() {
        assert_no_finding(&RULE, "She shut the door, catching her sleeve in it.");
    }

    #[test]
    fn accepts_tail_that_reports_a_result() {
        assert_no_finding(&RULE, "She rode off, leaving me to walk.");
    }

    #[test]
    fn flags_tail_that_names_a_feeling() {
        assert_quotes(
            &RULE,
            "He tried the key again, his frustration mounting.",
            &["his frustration mounting"],
        );
    }

    #[test]
    fn flags_inference_that_is_spelled_out() {
        assert_quotes(
            &RULE,
            "She narrowed her eyes, showing that she was displeased.",
            &["showing that she was displeased"],
        );
    }

    #[test]
    fn accepts_participle_that_is_an_act() {
        assert_no_finding(
            &RULE,
            "He turned over his hand, showing the scar he had got at sea.",
        );
    }
}
