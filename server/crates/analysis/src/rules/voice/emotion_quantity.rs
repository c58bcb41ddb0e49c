//! A feeling is served in a stock unit, or as a blend of two.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_asserted;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "emotion_quantity",
    dimension: Dimension::Voice,
    title: "Feeling by formula",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        @mixture of @stock_degree? first:@emotion and @adjective|a*2 second:@abstract \
            !@noun!@verb!@function
        + unit:@mixture of ( @adjective? emotions|feelings / @adjective? @emotion and @adjective|\
            a*2 @word!@function )
        unit:@mixture of @adjective? @noun and @adjective? @emotion
        + @stock_degree? unit:@emotion_unit!sense!shred!whispers of @stock_degree? \
            feeling:@emotion|calm|peace|recognition|nausea|understanding|warmth|loss|connection|\
            mischief|familiarity|clarity|disconnection|resolve|tension|trust|\
            reassurance!concerns!worries
        + @stock_degree unit:sense of feeling:@abstract!humour!time!duty!honour!irony!vibrancy
        a [ unit:pang|twinge|flicker|surge|glimmer of \
            @abstract!life!truth!violence!strength!magic!beauty ]
        feel [ a @stock_degree? frame:sense|feeling of @stock_degree? @abstract ]
        unit:sense|feeling of @stock_degree? feeling:dread|unease|foreboding|panic|doom
        unit:sense|feeling of both first:@abstract and second:@noun
        + feel [ a @adjective? unit:@emotion_unit of @adjective? feeling:@abstract ]
        unit:@mixture of both? @adjective? @emotion @comma @word*3 @comma? and ( @word @word*4 $ / \
            {@noun} )
        + a unit:sense of @stock_degree? feeling:@emotion|camaraderie|calm|disconnection|\
            detachment|isolation|urgency|disorientation @link|@adverb*2 @seizing_verb|grow
        + feel|with|by|into [ a @stock_degree? frame:sense|feeling of @adjective|@past_participle? \
            @emotion|urgency|loss|disorientation|displacement ] !that
        + unit:@mixture of both? @adjective? @noun and @adjective*2 @emotion
        + unit:flash|flashes|note|touch|trace|edge of @stock_degree? feeling:@emotion ] in
        + unit:@mixture of @adjective? @emotion @word|@comma*6 and @word|@comma*5 @emotion|\
            understanding
        @stock_degree? unit:wave|pang|surge|flicker|twinge|rush|stab|jolt|flood of @stock_degree? \
            feeling:@emotion|calm|peace|nausea!concerns!worries !letter|attack
        + equal parts first:@emotion|@emotion_adjective and second:@word!@function
    ",
    select_matches: select_asserted,
    reasons: &[
        "You list “{first}” and “{second}” as if feelings came labelled. A list informs the \
         reader and does not move them. Let one show in what is said and the other in what is \
         done.",
        "Naming “{first}” and “{second}” as a blend is a stock way to report mixed feeling. The \
         reader gets two labels and feels neither. Write the act in which both show.",
        "“{quote}” is a stock frame with a label inside it. “{unit}” does not make “{feeling}” any \
         easier to feel. Give the detail that would convey it.",
        "“{quote}” names an inner state in a stock phrase. The reader learns of it and does not \
         feel it. Replace the name with a sign that they can read for themselves.",
        "In “{quote}”, “{unit}” is a stock word for introducing an inner state that is then simply \
         named. A voice convinces by what it lets slip. Put something observed in place of the \
         formula.",
        "With “{quote}” the narrator diagnoses what the reader ought to catch. Withhold the \
         diagnosis and give the evidence.",
        "{?frame}“{quote}” reports a state of mind by its name, in a stock frame. The reader is \
         told of it and has nothing to experience. Give the thought or act that shows it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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

    #[test]
    fn quotes_both_coordinated_emotions() {
        assert_quotes_among_faults(
            &RULE,
            "He turned with a mixture of pity and hurt.",
            &["mixture of pity and hurt"],
        );
    }

    #[test]
    fn accepts_unit_of_a_non_emotion() {
        assert_no_finding(&RULE, "There was a flicker of life in the calf.");
    }
}
