//! A feeling is served in a stock unit, or as a blend of two.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "emotion_quantity",
    dimension: Dimension::Voice,
    title: "Feeling by the spoonful",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        @mixture of @adjective? first:@emotion @comma? and|@abstract @comma? and? @adjective|a|\
            something*2 second:@noun
        unit:@mixture of {@emotion|feeling}
        @mixture of @adjective? first:@noun and @adjective? second:@emotion
        equal unit:parts first:@word and second:@word
        @stock_degree? unit:@emotion_unit!sense of @stock_degree? feeling:@emotion|calm|peace|\
            recognition|nausea|understanding|warmth|loss|connection|mischief|familiarity|clarity|\
            disconnection|resolve|tension|trust|reassurance
        @stock_degree unit:sense of feeling:@abstract
        a [ unit:pang|twinge|flicker|surge|glimmer of something|@abstract ]
        feel|with|by [ a @stock_degree? unit:sense|feeling of @stock_degree? feeling:@abstract ]
        ~ unit:sense|feeling|note|touch|trace|thrill|flush|gleam|edge|flash of @stock_degree? \
            feeling:@emotion|calm|peace|urgency|purpose|belonging|connection
        unit:sense|feeling of @stock_degree? feeling:dread|unease|foreboding|panic|doom
        unit:sense|feeling of both first:@abstract and second:@noun
        + feel [ a @stock_degree? pang|twinge|spark|flicker|surge|rush|stirring|thrill|flutter|\
            tug ] !of|on|at
    ",
    select_matches: select_all,
    reasons: &[
        "You list “{first}” and “{second}” as if feelings came labelled. Nobody who felt them \
         could draw up the list. Let one show in the words and the other in the hands.",
        "“{first}” and “{second}” are ingredients, and you have printed the recipe. Mixed \
         feeling shows as contradiction in what someone does. Write the contradiction.",
        "“{quote}” names a feeling and measures out a portion. “{unit}” does not make \
         “{feeling}” any less of a label. Show what the feeling makes this person notice or do.",
        "“{quote}” files the emotion under its heading. Filing is not feeling. Replace the \
         heading with the thought behind it.",
        "In “{quote}”, “{unit}” is a stock container with an abstraction inside it. A voice \
         convinces by what it lets slip. Cut the phrase and let the feeling show elsewhere.",
        "With “{quote}” the narrator diagnoses what the reader ought to catch. Withhold the \
         diagnosis and show the behaviour.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_unit_of_feeling() {
        assert_quotes(&RULE, "She felt a pang of guilt.", &["pang of guilt"]);
    }

    #[test]
    fn flags_blend_of_feelings() {
        assert_quotes(
            &RULE,
            "He watched with a mixture of fear and awe.",
            &["mixture of fear and awe"],
        );
    }

    #[test]
    fn accepts_feeling_shown_by_an_act() {
        assert_no_finding(&RULE, "She put the second spoon back.");
    }

    #[test]
    fn accepts_literal_mixture() {
        assert_no_finding(&RULE, "He spread a mixture of lime and horsehair.");
    }
}
