//! A paragraph's last sentence has a clause that interprets the paragraph in general terms.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "closing_summary",
    dimension: Dimension::Tension,
    title: "A last line that explains",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        + <!to|@modal lesson:@insight_verb that @word @word @word @word @word*14 $
        + <!to|@modal lesson:realise|understand|recognise|learn @personal|how|the|to|it @word \
            @word*14 $
        + lesson:teach|remind|show @object|@name that|how|about|more|the @word @word*14 $
        + lesson:know|sense @personal|the|this|@possessive @word*5 would|'d|will @word @word*10 $
        + @comma|@dash [ a @adjective|@gerund|@comma*3 gloss:@generality|@gloss_noun|@vehicle|\
            gesture @word @word*18 ] @period
        + outcome:feeling|felt|feels !no|like|of @word @word @word*10 $
        + outcome:leaving|left @object|@name with|feeling|@adjective @word @word*10 $
        + <!to outcome:find a|the|@possessive? @adjective? @abstract|sense @word*10 $
        + that|which [ forecast:would|will @adverb? @base_form @word @word*10 ] $
        + lesson:found|finding a? @adjective? solace|comfort|strength|beauty|peace|meaning in \
            @word @word*10 $
        + @comma [ @adverb? outcome:hoping|leaving|turning|making|drawing|bringing|marking|\
            offering|revealing @word*8 @abstract @word*8 ] @period
        + ^ and|but? [ summary:in the end|process @comma it|what|love|this be @word*14 ] @period|\
            and|but
        + ^ and|but? [ summary:in this|a way @comma @word @word*14 ] $
        + ^ and|but? [ summary:it|this be a @adjective|@comma*3 reminder|lesson|moment|sign|\
            realisation|testament @word @word*14 ] $
        + summary:not because|for|as|through|in|with @word @word*8 @comma? but because|for|as|\
            through|in|with @word @word*10 $
        + @comma|@dash [ a @adjective? gloss:sense|feeling|reminder|sign that|for @word @word*14 ] $
    ",
    select_matches,
    reasons: &[
        "{?lesson}In the paragraph’s last sentence, “{quote}” states the conclusion that the rest \
         was leading to. A reader who is handed the point has nothing to carry into the next \
         paragraph. Cut it and end on something that happens.",
        "{?lesson}“{quote}” rounds the paragraph off by spelling out what has been understood. \
         That closes the question, and unease needs it left open. Stop before the explanation.",
        "{?gloss}The last sentence of the paragraph goes on to “{quote}”, which is comment in \
         general terms. The strongest position on the page is spent on an abstraction. Cut it and \
         let the paragraph stop sooner.",
        "{?gloss}“{quote}” is added to the paragraph’s closing sentence to say what it all amounts \
         to. The reader would have got there alone, and been more troubled for it. Remove it.",
        "{?outcome}“{quote}” winds the paragraph up with a summary of its emotional result. A \
         feeling that has been totalled is finished with. End on an act or an object that implies \
         it.",
        "{?forecast}“{quote}” closes the paragraph by promising that all this will matter. A \
         promise of significance creates none. Let the consequences show when they come.",
        "{?summary}With “{quote}” the paragraph closes on a verdict about itself. What has been \
         summed up cannot go on troubling the reader. Cut the verdict and end on something seen or \
         done.",
    ],
};

/// A shorter paragraph has shown too little for its last sentence to be a summary.
const MIN_PRECEDING_SENTENCE_COUNT: usize = 3;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        let sentence = document.get_sentence(&found.span);
        sentence.ends_paragraph
            && sentence.index_in_paragraph >= MIN_PRECEDING_SENTENCE_COUNT
            && sentence.is_narrative
            && document.has_category(&found.span, Category::Generality)
            && !document.has_category(&found.span, Category::Concrete)
    });
    matches
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes_among_faults};

    const EVENTS: &str = "She shut the gate. She fed the hens. She went in.";
    const LESSON: &str = "She understood that grief has no end.";

    #[test]
    fn flags_lesson_that_ends_a_paragraph() {
        assert_quotes_among_faults(
            &RULE,
            &format!("{EVENTS} {LESSON}"),
            &["understood that grief has no end"],
        );
    }

    #[test]
    fn flags_abstract_appositive_that_ends_a_paragraph() {
        assert_quotes_among_faults(
            &RULE,
            &format!("{EVENTS} She laid one plate, a small acceptance of her solitude."),
            &["a small acceptance of her solitude"],
        );
    }

    #[test]
    fn accepts_lesson_inside_a_paragraph() {
        assert_quotes_among_faults(&RULE, &format!("{EVENTS} {LESSON} The kettle boiled."), &[]);
    }

    #[test]
    fn accepts_concrete_discovery_that_ends_a_paragraph() {
        assert_quotes_among_faults(
            &RULE,
            &format!("{EVENTS} She realised that the bolt had always been outside the door."),
            &[],
        );
    }

    #[test]
    fn accepts_lesson_in_prose_without_other_faults() {
        assert_no_finding(&RULE, &format!("{EVENTS} {LESSON}"));
    }
}
