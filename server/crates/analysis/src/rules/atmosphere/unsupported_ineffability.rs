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
        indescribable|unimaginable|unspeakable|unnameable|unexplainable @adjective? @fear|evil|\
            pain|agony|@generic_noun|force|act|monster|stench!look!air!way!manner
        be @adverb? indescribable|unimaginable
        indescribably|unimaginably @adjective
        + beyond words|description|comprehension|imagination|imagining
        ( word|words can|could not / no words can|could|to ) @adverb|begin|to*3 ( describe|express|\
            capture|explain|convey / do it? justice )
        + can|could not @adverb|begin|to*3 describe
        + can|could not quite|exactly|really name|place|explain|identify|define|pinpoint !it|\
            @object|@determiner|@possessive
        can|could not @adverb? put it? into words
        ( like nothing / unlike anything ) @personal have|'d ever? see|hear|feel|experience|\
            encounter|know|smell
        nameless dread|horror|terror|fear|evil
        defy all? description|explanation|comprehension|logic|reason
        too @bad_label|@mood_label|dreadful ( to even? describe|name|imagine|contemplate|\
            comprehend / for words / to put into words )
        unspeakable|unthinkable|unutterable|untold things|horror|terror|evil|atrocity
        words fail me
        no human|mortal mind|tongue|language can|could
        @mood_label|@bad_label beyond belief
        like nothing ( on|of this earth|world / human )
        not like any|anything @noun? @personal have|'d ever see|hear|feel|experience|smell
        unlike any @noun @personal have|'d ever? see|hear|feel|experience|smell
        do not even? know how to @adverb|begin|to*3 describe
        can|could not even? begin to describe
        + feeling|emotion|something @personal ( have no name|word for / can|could not name )
        beyond human|mortal|all comprehension|understanding|imagining|description
        + impossible to describe
    ",
    select_matches,
    reasons: &[
        "“{quote}” pleads that the thing cannot be put into words, which is the job that the \
         reader came to you for. Obscurity frightens only when something exact shows through it. \
         Cut the plea and rely on particulars.",
        "“{quote}” is a stock way of declining to describe. It adds no mystery. Say what the \
         thing is nearest to, and where the likeness fails.",
        "“{quote}” reports a failure to describe, in words that many narrators have used. A \
         narrator may fail to understand, but must still notice. Keep to what was noticed.",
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
    use crate::rules::testing::{assert_no_finding, assert_quotes};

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
}
