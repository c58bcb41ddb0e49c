//! A thing is called indescribable, and no description follows.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::context::is_followed_by;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "unsupported_ineffability",
    dimension: Dimension::Atmosphere,
    title: "Refusing to imagine",
    essay_id: EssayId::Fog,
    severity: Severity::Major,
    patterns: "
        label:indescribable|unimaginable|unspeakable|unnameable|unexplainable @adjective? @fear|\
            evil|pain|agony|@generic_noun|force|monster|stench!look!air!way!manner
        be @adverb? label:indescribable
        + be @adverb? label:unimaginable !to|that|for|without
        + label:indescribably|unimaginably @adjective
        + beyond words|description|comprehension|imagination|imagining
        ( plea:words can|could not / no plea:words can|could|to ) @adverb|begin|to*3 ( describe|\
            express|capture|explain|convey / do it? justice )
        + can|could not @adverb|begin|to*3 plea:describe ( !@object|@determiner|@possessive it? / \
            {@noun!@person} )
        + can|could not quite|exactly|really hint:name|place|explain|identify|define|pinpoint !it|\
            @object|@determiner|@possessive
        + can|could not @adverb? put it? into plea:words
        ( like comparison:nothing / unlike comparison:anything ) @personal have|'d ever? see|hear|\
            feel|experience|encounter|know|smell
        label:nameless dread|horror|terror|fear|evil
        <!@personal defy all? description|explanation|comprehension|logic|reason
        too @bad_label|@mood_label|dreadful ( to even? describe|name|imagine|contemplate|\
            comprehend / for words / to put into words )
        label:unspeakable|unthinkable|unutterable|untold things|horror|terror|evil|atrocity
        plea:words fail me
        no human|mortal mind|tongue|language can|could ( / @adverb|begin|to|have*3 @verb )
        @mood_label|@bad_label beyond belief
        like comparison:nothing ( on|of this earth|world / human )
        not like comparison:any|anything @noun? @personal have|'d ever see|hear|feel|experience|\
            smell
        unlike comparison:any @noun @personal have|'d ever? see|hear|feel|experience|smell
        do not even? know how to @adverb|begin|to*3 plea:describe it?
        can|could not even? begin to plea:describe it?
        + hint:feeling|emotion|something @personal ( have no name|word for / can|could not name )
        beyond human|mortal|all comprehension|understanding|imagining|description
        + impossible to plea:describe
    ",
    select_matches,
    reasons: &[
        "{?plea}“{quote}” pleads that the thing cannot be put into words, which is the job that \
         the reader came to you for. Many narrators have made the same excuse. Cut it and rely on \
         particulars.",
        "“{label}” claims an extreme and gives the reader nothing to measure it by. They will not \
         imagine what you decline to. Cut the word, or put one exact particular in its place.",
        "{?comparison}“{quote}” says only what the thing is not like, in a stock phrase. The \
         reader can make nothing of that. Say what it is nearest to, and where the likeness fails.",
        "{?hint}“{quote}” is the stock way to hint at something without deciding what it is. The \
         reader recognises the dodge. Keep to what was noticed, and let them fail to name it.",
        "“{quote}” is a stock way of declining to be exact. It adds no mystery. Cut it, or say as \
         much as can be said.",
        "“{quote}” puts the thing out of reach, in words that many writers have used. Obscurity \
         works only when something exact shows through it. Cut the formula and rely on \
         particulars.",
        "With “{quote}” you hand the work of imagining to the reader. They will not do it for you. \
         Drop the phrase and commit to a detail.",
    ],
};

/// A claim that is followed by a sound, texture, smell or taste has been made good.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    let particulars = [
        Category::Sound,
        Category::Touch,
        Category::Smell,
        Category::Taste,
    ];
    matches.retain(|found| !is_followed_by(document, found, &particulars, 2));
    matches
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_claim_without_description() {
        assert_quotes(
            &RULE,
            "It was an indescribable horror. We left.",
            &["indescribable horror"],
        );
    }

    #[test]
    fn accepts_description() {
        assert_no_finding(&RULE, "It had no lower jaw.");
    }

    #[test]
    fn accepts_claim_followed_by_particulars() {
        assert_no_finding(
            &RULE,
            "It was an indescribable thing. It was hoarse and clammy.",
        );
    }

    #[test]
    fn accepts_witness_who_cannot_describe_a_person() {
        assert_quotes_among_faults(&RULE, "The witness could not describe the man.", &[]);
    }

    #[test]
    fn quotes_the_verb_after_a_modal() {
        assert_quotes(
            &RULE,
            "No human mind could comprehend it.",
            &["No human mind could comprehend"],
        );
    }
}
