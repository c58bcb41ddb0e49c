//! A comparison whose vehicle is an abstraction, or that glosses a feeling with a figure.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_simile",
    dimension: Dimension::Atmosphere,
    title: "A likeness nobody can see",
    essay_id: EssayId::Sea,
    severity: Severity::Major,
    patterns: "
        <!@subject|@modal|@negator|do|to|something|anything|nothing|@dash like \
            !@adverb|@demonstrative vehicle:{@abstract|prayer|mantra|lullaby|benediction|\
            afterthought|omen|invitation|challenge|question|admission|gift|weight|relic|echo|\
            melody|symphony|dance|talisman|curse|presence|entity|\
            force!time!life!thought!eternity!shock!dream} ( / of {@noun} )
        <!@subject|@modal|@negator|do|to like a @adjective? @noun of vehicle:{@abstract}
        like a living|physical @adjective? thing|weight|presence|force|entity|creature|being
        feel @adverb|less|more*2 like a \
            feeling:{@noun!@time_unit!eternity!@craving!bit!idea!kind!form!place!sort} ( / of \
            {@noun} )
        tenor:@abstract|silence|word|question|mind|presence|conversation|days|years|\
            feeling!time!life!lie!thought!calm \
            @word!@concrete!@subordinator!@conjunction!@personal*7 @comma? [ like a \
            {@noun!@name!@time_unit!@person!lot} ( / of {@noun} ) ]
        it|that be|feel @adverb? [ like @gerund!@noun!being @word*7 ] $
        @comma [ like trying|watching|waking|holding @word*7 ] $
        feel like @personal be \
            drowning|suffocating|floating|sinking|trapped|disappearing|drifting
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” sums up a feeling by analogy. “{feeling}” is the character’s conclusion, and \
         the reader is left nothing to conclude. Give the moment that led to it.",
        "Your comparison arrives at “{vehicle}”, which is no easier to picture than what you \
         began with. A simile should move towards the senses. Choose something that can be seen \
         or handled.",
        "“{vehicle}” has no shape, weight or sound here, so “{quote}” only gestures at meaning. \
         Cut the comparison and trust the thing itself.",
        "With “{feeling}” you say what the experience resembles and skip what it is. Dread needs \
         the event itself. Show what produces the impression.",
        "“{tenor}” cannot be seen, and “{quote}” decorates it without making it happen. Drop the \
         simile and show its effect on someone.",
        "“{quote}” stops the scene to say what it is like. An interpretation has taken the place \
         of a fact. Give the fact.",
        "“{quote}” is an analogy where the experience should be. Remove it and see whether \
         anything is lost.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_abstract_vehicle() {
        assert_quotes(
            &RULE,
            "The lamp burned like a forgotten promise.",
            &["like a forgotten promise"],
        );
    }

    #[test]
    fn flags_simile_for_a_feeling() {
        assert_quotes(
            &RULE,
            "Guilt sat on her like a wet coat.",
            &["like a wet coat"],
        );
    }

    #[test]
    fn accepts_concrete_comparison() {
        assert_no_finding(&RULE, "The lamp burned like a boil.");
    }

    #[test]
    fn accepts_approximation() {
        assert_no_finding(&RULE, "He watched with something like envy.");
    }
}
