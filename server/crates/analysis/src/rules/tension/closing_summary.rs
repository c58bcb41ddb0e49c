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
        + <!to|@modal lesson:@insight_verb that @word @word @word @word @word*14 ( / and|or a|the? \
            _!@concrete!@past ) $
        + <!to|@modal lesson:realise|understand|recognise|learn @personal|how|the|to|it !way @word \
            @word*14 ( / and|or a|the? _!@concrete!@past ) $
        + lesson:teach|remind|show @object|@name that|how|about|more|the !way @word @word*14 ( / \
            and|or a|the? _!@concrete!@past ) $
        + lesson:know|sense @personal|the|this|@possessive @word*5 would|'d|will @word @word*10 $
        + @comma|@dash [ a @adjective|@gerund|@comma*3 gloss:@generality|@gloss_noun|@vehicle|\
            gesture !later|earlier|ago|after|before|off|from|too @word @word*18 ] @period
        + outcome:feeling|felt|feels !no|like|of|for ( !@possessive @word / @possessive !way ) \
            @word @word*10 $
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
        "{?lesson}In the paragraph’s last sentence, “{quote}” states a conclusion outright. A \
         reader who is handed the point has nothing to carry away. Cut it and let what happens \
         make the point.",
        "{?lesson}“{quote}” spells out what has been understood, just as the paragraph closes. \
         That settles the question, and tension needs it left open. Do without the explanation.",
        "{?gloss}The last sentence of the paragraph goes on to “{quote}”, which is comment in \
         general terms. The strongest position on the page is spent on an abstraction. Cut it and \
         let the paragraph stop sooner.",
        "{?gloss}“{quote}” is added to the paragraph’s closing sentence to say what it all amounts \
         to. The reader would have got there alone, and been more troubled for it. Remove it.",
        "{?outcome}“{quote}” sums up a result in general terms, in the paragraph’s last sentence. \
         What has been totalled is finished with. Give an act or an object that implies it.",
        "{?forecast}“{quote}” spends the paragraph’s last sentence on a forecast in general terms. \
         A promise of consequences creates none. Let them show when they come.",
        "{?summary}With “{quote}” the paragraph’s last sentence passes a verdict. What has been \
         summed up cannot go on troubling the reader. Cut the verdict and trust what is seen or \
         done.",
        "“{quote}” turns to general terms in the paragraph’s last sentence. That is the sentence \
         that the reader keeps, and these words give them nothing to hold. Put a particular in \
         their place.",
        "The paragraph is nearly over when “{quote}” steps back to comment. Comment releases \
         whatever pressure has built up. Strike it out.",
        "“{quote}” explains, at the point where the paragraph should stop. The reader is left \
         nothing to work out in the pause. Leave it unsaid.",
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

    #[test]
    fn accepts_time_adverbial_that_ends_a_paragraph() {
        assert_quotes_among_faults(
            &RULE,
            &format!("{EVENTS} It came again, a moment later."),
            &[],
        );
    }

    #[test]
    fn quotes_both_coordinated_nouns() {
        assert_quotes_among_faults(
            &RULE,
            &format!("{EVENTS} She knew that grief has a beginning and an end."),
            &["knew that grief has a beginning and an end"],
        );
    }
}
