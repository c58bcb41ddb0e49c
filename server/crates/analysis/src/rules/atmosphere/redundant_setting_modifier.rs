//! The modifier repeats what the noun entails, or what the modifier before it said.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "redundant_setting_modifier",
    dimension: Dimension::Atmosphere,
    title: "An adjective too many",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "
        modifier:dark noun:shadow|gloom|silhouette !under|beneath
        + modifier:loud ( / @comma? @adjective ) noun:@loud_sound!crash!bang
        modifier:quiet|soft|hushed|gentle noun:whisper|murmur|hush !of
        modifier:quiet|silent|hushed noun:silence|stillness
        modifier:ghostly|spectral noun:apparition|ghost|phantom|spectre|spirit
        modifier:dead|lifeless ( / @comma? rotting ) noun:corpse|carcass|cadaver
        modifier:cold|frozen|freezing noun:ice|frost !cream|water|pack|tea
        modifier:hot|burning|fiery noun:flame|inferno
        modifier:wet noun:rain|water !@concrete!@verb
        modifier:empty noun:void|nothingness|emptiness
        <!dark|bright|deep modifier:red|crimson|scarlet noun:blood !cell|vessel
        modifier:old|ancient noun:relic|antique !shop|store|dealer
        modifier:brief|quick|fleeting noun:glimpse
        modifier:evil noun:demon|villain|fiend
        ( modifier:tall|towering noun:skyscraper / modifier:towering noun:tower )
        <!have|'d modifier:hidden noun:secret
        modifier:unexpected noun:surprise
        modifier:foul|bad|nasty noun:stink
        + first:@dark_synonym @comma|and and? second:@dark_synonym
        first:@big_synonym @comma|and? second:@big_synonym
        + first:@small_synonym @comma|and second:@small_synonym
        first:@cold_synonym @comma|and almost? second:@cold_synonym
        first:@empty_synonym @comma|and second:@empty_synonym
        + first:@quiet_synonym @comma|and second:@quiet_synonym
        first:@gentle_synonym @comma|and second:@gentle_synonym
        first:@thin_synonym @comma|and almost? second:@thin_synonym
        first:@dirty_synonym @comma|and second:@dirty_synonym
        + ( first:@mood_label @comma|and second:@mood_label / first:@bad_label @comma|and \
            second:@bad_label )
        first:complete|total|pure and second:utter|total|absolute
        modifier:black|dark noun:darkness|blackness
        modifier:misty|foggy|hazy noun:@fog
        modifier:bright noun:glare|blaze
        modifier:rotten|rotting noun:decay
        modifier:smelly|stinking noun:stench|reek
        modifier:painful noun:agony
        modifier:scary|frightening|bad noun:nightmare
        modifier:ruined|crumbled noun:ruins
        modifier:loud noun:crashing|banging|booming|screeching|roaring|clanging|blaring|shrieking \
            noise|sound
        + modifier:big|huge|large|giant|massive noun:mansion|boulder|behemoth
        + modifier:faint|dim noun:glimmer
        modifier:horrible|terrible|awful noun:tragedy|atrocity
        modifier:dusky|dim noun:twilight|dusk
        modifier:hefty noun:weight
        first:tight|cramped|confined @comma|and second:tight|cramped|confined
        first:shiny|glossy|gleaming @comma|and second:reflective|glossy|gleaming|polished
        first:decrepit|dilapidated|rickety|rundown|old @comma|and second:decrepit|dilapidated|\
            rundown|ancient
        modifier:screeching|wailing|shrieking noun:scream|shriek
        + first:crimson|scarlet second:red
        first:musty|mouldy @comma|and second:musty|mouldy
        first:strange|odd|weird @comma|and second:mysterious|bizarre|unusual|strange|weird|odd|\
            peculiar
        first:sharp @comma|and second:pointy|pointed
        first:tiny|small @comma? second:tiny|small
        first:twisted|deformed|mangled|distorted @comma|and second:deformed|disfigured|distorted|\
            mutilated|misshapen
        first:loud @comma|and second:deafening|booming|thunderous
        first:rotting|rotten @comma|and second:decaying|decayed|decomposing
        first:evil|sinister|wicked @comma|and second:evil|sinister|wicked|malicious|malevolent
        modifier:peaceful noun:calm
        modifier:icy|freezing|cold noun:coldness
        first:@dark_synonym @comma second:@dark_synonym @comma|and and? @dark_synonym
        first:sudden @comma|and second:abrupt|unexpected
        modifier:dark noun:black ] @noun
        modifier:darkened noun:shadow
        modifier:wet|damp noun:moisture|wetness
        first:small second:little ] @noun
        modifier:exact noun:precision
        modifier:bright|shiny noun:brightness
        modifier:loud|noisy noun:din|racket|cacophony
        modifier:fragrant noun:aroma|fragrance
        modifier:sharp noun:razor !@noun
    ",
    select_matches,
    reasons: &[
        "“{noun}” already implies “{modifier}”. The adjective takes the place of one that might \
         have surprised. Cut it, or say what the reader would not assume.",
        "“{quote}” says one thing twice. A modifier earns its place by changing the picture, and \
         “{modifier}” does not. Let “{noun}” stand alone.",
        "Given “{noun}”, the reader has already assumed “{modifier}”. Padding teaches the reader \
         to skim where you need them to listen. Remove it.",
        "“{first}” and “{second}” overlap in meaning. The second adds length and little else. \
         Keep one, or make the other say something new.",
        "“{quote}” uses near-synonyms for one quality, and they weaken each other. Choose the \
         more exact.",
        "After “{first}”, the reader could have predicted “{second}”. Spend the word on \
         something that they could not have guessed.",
    ],
};

/// Removes repetitions of one word, which are deliberate emphasis, and pairs that span two clauses.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        document.tokens[found.span.start].form != document.tokens[found.span.end - 1].form
            && !spans_two_clauses(document, found)
    });
    matches
}

/// Whether `found` joins a predicate to a modifier of the next subject, as in "was [old and
/// ancient] trees stood".
fn spans_two_clauses(document: &Document, found: &Match) -> bool {
    document.has_category(&found.span, Category::Conjunction)
        && document.follows_category(&found.span, Category::Auxiliary)
        && matches!(
            document.get_following_tokens(&found.span, 0),
            [subject, verb, ..] if subject.is(Category::Noun) && verb.can_be_finite_verb()
        )
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_entailed_adjective() {
        assert_quotes(
            &RULE,
            "A ghostly apparition crossed the yard.",
            &["ghostly apparition"],
        );
    }

    #[test]
    fn accepts_informative_adjective() {
        assert_no_finding(&RULE, "A stout apparition crossed the yard.");
    }

    #[test]
    fn accepts_comparative() {
        assert_no_finding(&RULE, "One darker shadow stayed where it was.");
    }

    #[test]
    fn flags_stack_of_synonyms() {
        assert_quotes(
            &RULE,
            "It was a dark, gloomy, shadowy hall.",
            &["dark, gloomy, shadowy"],
        );
    }

    #[test]
    fn accepts_adjectives_that_cross_senses() {
        assert_no_finding(&RULE, "It was a dull, dark, and soundless day.");
    }

    #[test]
    fn accepts_deliberate_repetition() {
        assert_no_finding(&RULE, "It was a dark, dark wood.");
    }

    #[test]
    fn flags_modifier_implied_by_a_participle() {
        assert_quotes(
            &RULE,
            "There was a loud crashing noise outside.",
            &["loud crashing noise"],
        );
    }

    #[test]
    fn accepts_compound_noun() {
        assert_no_finding(&RULE, "Her red blood cells were failing.");
    }

    #[test]
    fn accepts_synonyms_in_different_clauses() {
        assert_no_finding(&RULE, "The house was old and ancient trees stood round it.");
    }
}
