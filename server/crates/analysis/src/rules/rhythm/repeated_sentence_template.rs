//! A statement is set up by denying something that nobody had proposed.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::context::select_in_narrative;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "repeated_sentence_template",
    dimension: Dimension::Rhythm,
    title: "The see-saw sentence",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        not just ( about @word @word*6 ] @comma|@dash? / a @word @word*6 ] @comma|@dash ) but \
            !@number
        not about @word!to @word*14 ] @comma|@dash? but about|rather|a
        be not just|only|merely a|about @word @word*6 ] @comma|@semicolon|@dash it|they|she|he be
        ~ be not just|only|merely @word @word*6 ] @comma|@semicolon|@dash it|they|she|he be
        be not about @word @word*6 ] @comma|@semicolon|@dash it be about
        be|become [ more than just|mere {@noun!friend!@gerund} ] @comma|@dash|@semicolon
        <!care|know|think|worry|talk less about @word @word*10 ] and more about
        <!@verb|@preposition!@copula!as!like!into pair:both a @adjective? @noun!@person and a \
            @adjective? @noun ( / of {@noun} )
        + <!@dash|@object pair:both @adjective|@gerund and @adjective|@gerund $
        ^ denial:it|this be not @word @word*5 ] @period
        + at pair:once @adjective|@gerund and @adverb? @adjective|@gerund
        + <!@copula|@comma|@adverb @adjective!@noun pair:yet @adverb? @adjective!@noun!@verb
        + be|as|feel|like [ not a|the @word!@concrete @word!@concrete*4 @comma|@dash? but rather? \
            {@noun!@concrete!@person!@name!@sound!way} ( / of {@noun} ) ]
        + [ not as|through|with|out @word!@concrete @word!@concrete*5 @comma|@dash? but as|through|\
            with|out of? {@generality} ]
        + do not just @verb @word*6 ] @comma|@semicolon|@dash it|they|she|he @verb
        + not just|merely @noun|@determiner|@possessive|with|in|for @word*6 @comma|@dash? but \
            also? with|in|for? {@generality|@vehicle} ( / of {@noun} )
        + be|become [ more than just|merely a @adjective? @noun!friend ] @period
    ",
    select_matches,
    reasons: &[
        "“{quote}” starts a pattern that you use {count} times: deny one thing, then supply \
         another. Once is a correction, and more is a mannerism. Say what it was.",
        "With “{quote}” the sentence raises one account only to outdo it with another. The cadence \
         is a speechwriter’s, and the reader hears the turn coming. State the half that you mean.",
        "“{quote}” relies on a stock frame that makes any remark sound like an insight. The reader \
         hears the formula before the point. Say the main thing plainly.",
        "With “{quote}” the sentence weighs two accounts instead of giving one. The rhythm belongs \
         to an argument. Cut the frame and say one exact thing.",
        "{?pair}“{quote}” balances two labels in a stock frame. The neat cadence sums up a mixed \
         impression and does not convey it. Choose the stronger, or show each in a detail.",
        "{?pair}“{quote}” is a ready-made way to sound complex. It pairs two labels, and the \
         sentence turns tidy without showing either. Keep the one that matters.",
        "{?pair}“{quote}” gives two verdicts for the sake of the balance. The reader hears the \
         symmetry and pictures neither half. Find one detail that holds both.",
    ],
};

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| !found.has_capture("denial") || is_corrected(document, found));
    let matches = cluster_by_capture(document, matches, "denial", 2, Window::Words(300));
    select_in_narrative(document, matches)
}

/// Whether the sentence after `denial` repeats its first two words without the negator.
fn is_corrected(document: &Document, denial: &Match) -> bool {
    let opening = document.get_tokens(&denial.span);
    matches!(
        document.get_following_tokens(&denial.span, 1),
        [_period, subject, verb, next, ..]
            if subject.form == opening[0].form
                && verb.form == opening[1].form
                && !next.is(Category::Negator)
    )
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn accepts_direct_statement() {
        assert_no_finding(&RULE, "It was a house with no stairs.");
    }

    #[test]
    fn accepts_one_decisive_correction() {
        assert_no_finding(
            &RULE,
            "It was not a groan of pain. It was the sound of terror.",
        );
    }

    #[test]
    fn flags_repeated_correction() {
        assert_quotes(
            &RULE,
            "It was not wind. It was breath. It was not rain. It was spit.",
            &["It was not wind"],
        );
    }

    #[test]
    fn flags_denial_that_sets_up_a_claim() {
        assert_quotes(
            &RULE,
            "It was not just a house, but a promise.",
            &["not just a house"],
        );
    }

    #[test]
    fn accepts_single_addition_of_a_fact() {
        assert_no_finding(
            &RULE,
            "The damp was not just in the cellar but in the attic.",
        );
    }

    #[test]
    fn flags_balanced_adjectives_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "She had a gentle yet stern manner.",
            &["gentle yet stern"],
        );
    }

    #[test]
    fn accepts_two_physical_objects() {
        assert_no_finding(&RULE, "She carried both a knife and a lamp.");
    }

    #[test]
    fn accepts_refusal_to_act() {
        assert_no_finding(&RULE, "He was not about to go in, but a dog barked.");
    }
}
