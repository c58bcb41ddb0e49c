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
        + @comma [ thought:contemplating|pondering @word!@concrete @word!@concrete*10 ] $
        + @comma [ @adverb? participle:@comment_participle!oblivious !little|no|to @word*6 \
            @abstract|@emotion_adjective|sense|uncertain|world!time!helpless!miserable!apology \
            !@concrete @word*5 ] $
        @comma [ thought:wondering|unsure if|whether @word*4 ever|truly|really|always @word*8 ] $
        + @comma [ thought:knowing|sensing|understanding that @word!@concrete @word!@concrete*11 \
            ] $
        @comma [ @possessive @adjective? feeling:@emotion|tension|resolve|confidence!alarm \
            @adverb? @gerund|@past_participle|@adjective!@past @word*8 ] $
        + @comma [ @possessive @adjective? feeling:@emotion|tension|resolve|confidence @adverb? \
            @past_participle by|with @word*7 ] $
        @comma [ thought:leaving|making @object|@name to? wonder|question|ponder!@gerund @word*8 ] $
        @comma [ participle:meaning|indicating|showing|signalling|signifying|proving|implying that|\
            how @subject|@determiner|whoever|someone|@emotion_adjective @word*3 be|have @word*9 ] $
        @comma [ a sure|clear participle:sign of @possessive @emotion ]
        + @comma [ \
            @gerund!@noun!@adjective!@function!@speech_verb!@action_verb!including!trying!\
            searching @word!@concrete*6 first:@abstract!time @word!@concrete*6 \
            second:@abstract!time @word!@concrete*4 ] $
        + @comma [ thought:unsure|uncertain of|how|what|whether|if @word @word*9 ] $
        + @comma [ thought:feeling !@preposition|@possessive @word!@concrete!@emotion_unit*4 \
            @emotion|@emotion_adjective|@felt_state|sense @word!@concrete*9 ] $
        + @comma [ thought:leaving @object|@name !@determiner|@possessive @word!@concrete*4 \
            @abstract|@emotion_adjective|@felt_state|sense|feeling!pain @word!@concrete*9 ] $
        @comma [ participle:making it clear|obvious that? @personal @word @word*8 ] $
    ",
    select_matches,
    reasons: &[
        "The main clause is over when “{quote}” is hung on the end of it. The stress falls on the \
         label “{feeling}”, and what came before is muffled. Stop at the comma, and show the \
         feeling in a sentence of its own.",
        "The sentence is complete before “{participle}”, and what follows is commentary. The \
         stress falls on the afterthought and the main clause is muffled. Stop at the comma.",
        "“{quote}” trails after a sentence that was already complete. The end is where the stress \
         falls, and you have spent it on an afterthought. Stop at the comma.",
        "The sentence could have ended before “{quote}”. The added phrase tells instead of \
         showing, and the cadence sags. Cut it, or make it a concrete sentence of its own.",
        "{?thought}“{quote}” tacks a state of mind onto a finished sentence. The reader is told \
         what they should have been left to infer, and the ending goes slack. Stop at the comma.",
        "{?thought}The sentence runs on into “{quote}” to report what is going on inside someone. \
         As an afterthought it carries no weight. Cut it, or give it a sentence and a particular.",
        "The sentence trails off through “{first}” and “{second}” after its main clause has ended. \
         It closes on abstractions, and the cadence sags. End on something concrete.",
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

    #[test]
    fn accepts_knowledge_of_a_concrete_fact() {
        assert_no_finding(&RULE, "She left, knowing that the gate was locked.");
    }
}
