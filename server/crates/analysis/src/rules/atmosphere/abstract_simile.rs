//! A comparison whose vehicle is an abstraction, or that glosses a feeling with a figure.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_simile",
    dimension: Dimension::Atmosphere,
    title: "A likeness nobody can see",
    essay_id: EssayId::Sea,
    severity: Severity::Major,
    patterns: "
        <!@subject|@modal|@negator|do|to|something|anything|nothing|@dash|@comma|so|more|less like \
            !@adverb|@demonstrative|@abstract \
            vehicle:{@abstract|prayer|mantra|benediction|afterthought|omen|\
            invitation|challenge|question|admission|reminder|warning|residue|weight|echo|melody|\
            symphony|dance|curse|presence|entity|force!time!life!thought!eternity!shock!dream} ( / \
            of {@noun} )
        + <!@subject|@modal|@negator|do|to|something like a @adjective? @noun of \
            vehicle:{@abstract}
        like a living|physical @adjective? barrier|blow|thing|weight|presence|force|entity|\
            creature|being
        + feel @adverb|more*2 like a \
            feeling:{@noun!@concrete!@person!@name!@time_unit!@craving!@non_vehicle} ( / of \
            {@noun} )
        tenor:@abstract|silence|word|question|mind|presence|conversation|days|years|\
            feeling!time!life!lie!thought!calm!pain @adverb? @verb \
            @word!@concrete!@subordinator!@conjunction!@personal*6 @comma? [ like a \
            {@noun!@name!@time_unit!@person!@concrete!lot} ( / of {@abstract} ) ] $
        ( be|much / it|that feel ) @adverb? [ like trying|watching|being @word @word*7 ] $
        it|that feel @adverb? [ like @gerund!@noun @word @word*7 ] $
        @comma [ like trying|watching|waking|holding @word*7 ] $
        feel like @personal be drowning|suffocating|floating|sinking|trapped|disappearing|drifting
        tenor:@abstract|silence|moment|influence|atmosphere|feeling!lie!calm!time @adverb? @verb \
            @word!@concrete!@subordinator!@personal*6 @comma much? [ like a|the \
            {@noun!@name!@time_unit!@person!@concrete!lot!way!rest} ( / of {@abstract} ) ] $
        unfold|unravel|beckon [ like {@noun!@name!@concrete} ] $
        @comma [ like a|the @adjective|@gerund*2 @noun!@person!rest!way!one!other of \
            vehicle:{@abstract|sound|world|story!time!life} ]
        seem like a @adjective? feeling:@vehicle!mask!map
        + figure:@abstract|silence|word|presence!time!life!pain!lie @link|@adverb*2 \
            verb:@seizing_verb|@pervading_verb|spill|drift|unravel|fade|echo|slip|dissolve|tumble \
            @word!@subordinator!@conjunction!@subject*6 @comma? [ like a|the? \
            {@noun!@name!@time_unit!@person!lot!way} ( / of {@noun} ) ] $
        + @comma much|almost? [ afterthought:like a|some @adjective|@gerund|@past_participle*2 \
            @noun!@name!@time_unit!@function!lot!way!rest!time ( / of {@abstract} ) ] $
        + tenor:@abstract|silence|word!time!life!lie!pain \
            @word!@concrete!@subordinator!@conjunction!@personal!@name*8 <!@subject|@modal|\
            @negator|do|to|something [ like a|some {@noun!@name!@time_unit!@person!lot} ( / of \
            {@noun} ) ] $
        + <!@subject|@modal|@negator|do|to like a @adjective|@past_participle|and*3 vehicle:secret|\
            sanctuary|refuge|choreography|joke|trick $
    ",
    select_matches,
    reasons: &[
        "{?afterthought}“{quote}” is added after the comma to restate what the sentence has just \
         said. It takes the reader out of the scene to hear the point twice. Stop at the comma.",
        "“{verb}” is already a figure of speech when it is said of “{figure}”, and “{quote}” \
         puts a second on top of it. Two figures blur each other. Cut the simile.",
        "“{quote}” illustrates “{verb}”, which was itself only a metaphor for what “{figure}” \
         does. The reader is now two steps from anything real. Come back to what the character \
         does.",
        "{?feeling}“{quote}” sums up the experience with a general comparison. The conclusion is \
         drawn, and the reader is left none to draw. Let the moment make the impression.",
        "Your comparison arrives at “{vehicle}”, which is no easier to picture than what you \
         began with. A simile should move towards the senses. Choose something that can be seen \
         or handled.",
        "{?vehicle}“{quote}” offers a likeness that the reader cannot see or handle. The \
         comparison adds mood and no picture. Cut it and trust the thing itself.",
        "{?feeling}With “{quote}” you give the character’s interpretation of the moment. An \
         interpretation is weaker than the thing that prompts it. Keep to that thing.",
        "“{quote}” decorates an abstraction, “{tenor}”, which stays as abstract as it was. The \
         picture is outside the scene. Drop the simile and show the effect on someone.",
        "“{quote}” stops the scene to say what it is like. The analogy does the reader’s \
         interpreting for them. Stay with what happens.",
        "“{quote}” explains the experience by analogy, and so holds it at a distance. Remove it \
         and see whether anything is lost.",
    ],
};

/// How many tokens before a trailing simile are searched for the thing that it describes.
const MAX_TENOR_TOKEN_DISTANCE: usize = 20;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        !found.has_capture("afterthought") || !has_perceptible_tenor(document, found)
    });
    matches
}

/// Whether the sentence names an object or a sensation before `simile`.
fn has_perceptible_tenor(document: &Document, simile: &Match) -> bool {
    let perceptible = [
        Category::Concrete,
        Category::Sight,
        Category::Sound,
        Category::Touch,
        Category::Smell,
        Category::Taste,
    ];
    document.tokens[document.get_sentence(&simile.span).tokens.start..simile.span.start]
        .iter()
        .rev()
        .take(MAX_TENOR_TOKEN_DISTANCE)
        .any(|token| token.is_any(&perceptible))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_abstract_vehicle() {
        assert_quotes(
            &RULE,
            "The lamp burned like a forgotten promise.",
            &["like a forgotten promise"],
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

    #[test]
    fn flags_simile_for_a_feeling() {
        assert_quotes(&RULE, "Guilt rose in her like a tide.", &["like a tide"]);
    }

    #[test]
    fn accepts_concrete_simile_for_a_feeling() {
        assert_no_finding(&RULE, "Guilt sat on her like a wet coat.");
    }

    #[test]
    fn accepts_sound_compared_to_an_activity() {
        assert_no_finding(&RULE, "The sound was like whittling.");
    }

    #[test]
    fn accepts_comparison_by_touch() {
        assert_no_finding(&RULE, "The handle felt like a wet glove.");
    }

    #[test]
    fn accepts_trailing_simile_for_an_object() {
        assert_quotes_among_faults(&RULE, "The mattress sagged, like a drunk.", &[]);
    }

    #[test]
    fn accepts_social_role_after_feel_like() {
        assert_no_finding(&RULE, "She felt like an outsider.");
    }

    #[test]
    fn flags_trailing_simile_for_an_imperceptible_statement() {
        assert_quotes_among_faults(&RULE, "It was inevitable, like a thorn.", &["like a thorn"]);
    }

    #[test]
    fn flags_simile_added_to_a_metaphor() {
        assert_quotes_among_faults(
            &RULE,
            "Doubt crept in like a cold draught.",
            &["like a cold draught"],
        );
    }

    #[test]
    fn ignores_concrete_supposition() {
        assert_quotes_among_faults(
            &RULE,
            "I felt like I had been carried back to the ward.",
            &[],
        );
    }

    #[test]
    fn accepts_like_before_bare_abstraction() {
        assert_no_finding(&RULE, "Her silence looked like rejection.");
    }
}
