//! The narration sums up what events mean, in the set phrases of consolation or resolve.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stated_moral",
    dimension: Dimension::Tension,
    title: "The lesson spelled out",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        for the first time in ( a long? while|time / years|months|weeks|days|ages|decades / \
            @possessive life / what )
        maybe|perhaps @comma? just maybe|perhaps
        that|it|this @link|@adverb*2 enough @period
        ^ and|but|yet? @comma? [ in the end ] @comma
        ^ and|but|yet? @comma? [ in that|those|these @adjective? moment ]
        ^ and|but|yet @comma? [ for now ]
        if only for a @adjective? moment|while|second|instant|night
        that sometimes @comma? _*3
        one @adjective? step|day|moment|breath|victory at a time
        whatever @link*2 lie|come|await ahead|next
        challenge|journey|road|path|uncertainty|future|unknown|possibility|task ( that lie / \
            ) ahead
        ready to face
        new|next chapter|beginning
        fresh start
        glimmer|spark|flicker|ray|sliver|beacon of hope
        find|seek|take|offer a? @adjective? \
            solace|refuge|comfort|peace|strength|beauty|meaning in
        come to terms with
        make peace with
        let go of {@abstract}
        what truly|really matter
        what it mean|means to be
        part of something bigger|larger|greater
        in a world that|where
        @possessive place in the world
        the person|woman|man|girl @personal ( once|truly be / used to be / have|'d become / \
            be meant )
        version of @reflexive
        piece|part of @reflexive
        would|will never truly|fully|quite|really @base_form
        no going|turning back
        life|world go on
        the power|beauty|importance|value|fragility of {@abstract}
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is the sound of a story explaining what it meant. A meaning that has been \
         stated is finished with, and dark fiction should not let the reader finish. End on an \
         act or an image.",
        "With “{quote}” you step back from the scene to draw its lesson, in words that would \
         suit any other. Cut the summary and trust what happened.",
        "“{quote}” tidies the experience into a sentiment. Comfort of this kind releases \
         whatever tension you had built. Leave the matter open.",
    ],
};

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
}
