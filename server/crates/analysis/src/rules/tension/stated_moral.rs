//! The narration sums up what events mean, in the set phrases of consolation or resolve.

use crate::document::{Document, Sentence, Span};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::selection::{capture_group, select_in_narrative};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stated_moral",
    dimension: Dimension::Tension,
    title: "The lesson spelled out",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        for the first time in ( a long? while|time / years|months|weeks|days|ages|decades )
        maybe|perhaps @comma? just maybe|perhaps
        and|but|now|somehow|maybe|perhaps|@comma [ that|it would? be enough ] @period
        ~ ^ and|but|yet? @comma? [ in the cue:end ] @comma
        ~ ^ and|but|yet? @comma? [ in that|those|these @adjective? cue:moment ]
        if only for a @adjective? moment|while|second|instant|night
        realise|learn|know|understand|reminder|remind|@object [ that sometimes ( / @comma? \
            @word @word*7 $ )
        ( one @adjective? day|moment|breath|victory / one small step ) at a time
        whatever @link*2 lie|come|await ahead|next
        ( challenge|journey|uncertainty|future|unknown|possibility / \
            challenge|journey|road|path|uncertainty|future|unknown|possibility|task that lie ) \
            ahead
        ready to face ( whatever / anything / the world|day|future|unknown|challenge )
        ( new chapter|beginning / next chapter of|in @possessive life )
        fresh start
        glimmer|spark|flicker|ray|sliver|beacon of hope
        ~ find|seek|take a? @adjective? \
            consolation:solace|comfort|peace|strength|beauty|meaning ] in
        come to terms with
        make peace with
        let go of {@abstract}
        what truly|really matter
        what it mean|means to be
        part of something bigger|larger|greater
        in a world that|where @word*7 $
        @possessive place in the world
        the person|woman|man|girl @personal ( once|truly be / used to be / have|'d become / \
            be meant )
        version of @reflexive
        piece|part of @reflexive
        would|will never truly|fully|quite|really @base_form
        no going|turning back
        life|world go on
        ~ the power|beauty|importance|value|fragility of {@abstract!time}
        that be @adverb? what make _*3 so @adjective
        @abstract have a way of @gerund
        lost|broken|shattered|forgotten|deferred|faded dreams|promises|innocence
        what could|might have be $
        the|those|these small|little|simple|quiet @comma? everyday? \
            things|joys|victories|pleasures
        in a? way|ways @personal @auxiliary|never|not*3 ( expect|imagine|anticipate / thought \
            possible )
        @personal do|have not know @personal need|have $
    ",
    select_matches,
    reasons: &[
        "“{quote}” is the hush before a pronouncement. The word “{cue}” claims a significance \
         that events should earn. Cut it and let the event be judged.",
        "“{quote}” is the greetings-card account of what a thing does for someone. \
         “{consolation}” is an outcome, and you have skipped the experience. Show what they \
         actually do.",
        "The last sentence of the paragraph leaves the scene for {list}. Abstractions at the \
         close tell the reader what to take away, and so they take nothing. Finish on what \
         happens.",
        "The paragraph closes on {list}, none of which can be seen or touched. That is a \
         summing-up, and it shuts the door that you had opened. End a sentence earlier, on a \
         thing.",
        "“{quote}” is the sound of a story explaining what it meant. A meaning that has been \
         stated is finished with, and dark fiction should not let the reader finish. End on an \
         act or an image.",
        "With “{quote}” you step back from the scene to draw its lesson, in words that would \
         suit any other. Cut the summary and trust what happened.",
        "“{quote}” tidies the experience into a sentiment. What has been tidied cannot go on \
         troubling anyone. Leave the matter open.",
    ],
};

const MIN_PARAGRAPH_SENTENCE_COUNT: usize = 3;
const MIN_ABSTRACTION_COUNT: usize = 3;
const MAX_CLOSING_WORD_COUNT: usize = 36;
const MAX_QUOTE_TOKEN_COUNT: usize = 7;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    let closing_sentences = document
        .sentences
        .chunk_by(|sentence, next| sentence.paragraph_index == next.paragraph_index)
        .filter(|paragraph| paragraph.len() >= MIN_PARAGRAPH_SENTENCE_COUNT)
        .filter_map(<[Sentence]>::last);
    matches.extend(
        closing_sentences.filter_map(|sentence| match_abstract_summary(document, sentence)),
    );
    select_in_narrative(document, matches)
}

/// Matches a narrated sentence of several abstractions and nothing concrete. The quote runs between
/// the two abstractions that are closest together in one phrase.
fn match_abstract_summary(document: &Document, sentence: &Sentence) -> Option<Match> {
    if sentence.has_speech
        || sentence.word_count > MAX_CLOSING_WORD_COUNT
        || document.has_category(&sentence.words, Category::Concrete)
    {
        return None;
    }
    let abstractions: Vec<Span> = sentence
        .words
        .clone()
        .filter(|&index| {
            document.tokens[index].is(Category::Abstract)
                && !document.tokens[index].is(Category::Verb)
        })
        .map(|index| index..index + 1)
        .collect();
    let quote = abstractions
        .windows(2)
        .map(|pair| pair[0].start..pair[1].end)
        .filter(|span| {
            document
                .get_tokens(span)
                .iter()
                .all(|token| !token.is(Category::Punctuation) && !token.can_be_finite_verb())
        })
        .min_by_key(Span::len)?;
    (abstractions.len() >= MIN_ABSTRACTION_COUNT && quote.len() <= MAX_QUOTE_TOKEN_COUNT)
        .then(|| capture_group(Match::new(quote), abstractions))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_consoling_formula() {
        assert_quotes(
            &RULE,
            "For the first time in years, she slept.",
            &["For the first time in years"],
        );
    }

    #[test]
    fn accepts_ending_on_an_act() {
        assert_no_finding(&RULE, "She laid a third place at the table.");
    }

    #[test]
    fn accepts_literal_first_time() {
        assert_no_finding(&RULE, "He saw the sea for the first time in March.");
    }

    #[test]
    fn flags_paragraph_that_closes_on_abstractions() {
        let text = "She dug. He watched. It was a lesson in loyalty and forgiveness, and the end \
                    of innocence.";
        assert_quotes(&RULE, text, &["loyalty and forgiveness"]);
    }
}
