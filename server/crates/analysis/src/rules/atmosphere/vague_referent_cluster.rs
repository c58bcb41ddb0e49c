//! A placeholder word stands where the thing itself should be.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "vague_referent_cluster",
    dimension: Dimension::Atmosphere,
    title: "Vague, not obscure",
    essay_id: EssayId::Fog,
    severity: Severity::Moderate,
    patterns: "
        some kind|sort|type|form of {@noun}
        or something|whatever|anything|somewhere ( $ / like that )
        and stuff|whatnot|everything|shit $
        and things|stuff like that
        vague:something ( / deep? in|inside|within|between of? @object|@name / in the air ) \
            @link|@adverb*2 shift|change|break|snap|stir|click|crack|loosen|soften|unravel
        vague:something ( / far|much|even|altogether / else @comma something ) deeper|darker|\
            larger|bigger|greater|older|primal|profound|intangible|unnamed|ancient|sinister|evil|\
            fundamental|essential|raw
        vague:something ( more $ / else entirely / more \
            profound|sinister|complex|primal|meaningful )
        vague:something about|in the way
        there be just? [ vague:something ( / @odd_label|different|off ) about ]
        ^ vague:something about {@noun}
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is vagueness, which is not the same as mystery. The reader cannot fear what \
         the writer has not pictured. Decide what it is, then choose how much to show.",
        "“{vague}” stands where the observation should be. Withholding works only when the \
         reader senses an exact thing behind it. Name it, or give one of its effects.",
        "“{quote}” shrugs at the point where you should be looking hardest. Commit to a \
         particular, even a mistaken one.",
        "With “{quote}” the picture goes out of focus, and not by design. Cut the blur or \
         replace it with what was actually perceived.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_placeholder_for_a_thing() {
        assert_quotes(
            &RULE,
            "It was some kind of animal.",
            &["some kind of animal"],
        );
    }

    #[test]
    fn flags_placeholder_for_a_change() {
        assert_quotes(
            &RULE,
            "Something shifted between them.",
            &["Something shifted"],
        );
    }

    #[test]
    fn accepts_named_thing() {
        assert_no_finding(&RULE, "It was a hare.");
    }

    #[test]
    fn accepts_unknown_doing_an_exact_thing() {
        assert_no_finding(&RULE, "Something dropped off the bed with a soft plump.");
    }
}
