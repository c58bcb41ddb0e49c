//! The modifier repeats what the noun entails.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "redundant_setting_modifier",
    dimension: Dimension::Atmosphere,
    title: "Already in the noun",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "
        modifier:dark noun:shadow|gloom|silhouette
        modifier:loud ( / @comma? @adjective ) noun:@loud_sound
        modifier:quiet|soft|hushed|gentle noun:whisper|murmur|hush|caress
        modifier:quiet|silent|hushed noun:silence|stillness
        modifier:ghostly|spectral noun:apparition|ghost|phantom|spectre|spirit
        modifier:dead|lifeless noun:corpse|carcass|cadaver
        modifier:cold|frozen|freezing noun:ice|frost
        modifier:hot|burning|fiery noun:flame|inferno
        modifier:wet noun:rain|water
        modifier:empty noun:void|nothingness|emptiness
        modifier:red|crimson noun:blood
        modifier:old|ancient noun:relic|antique
        modifier:brief|quick noun:glimpse|instant
        modifier:evil noun:demon|villain|fiend
        modifier:tiny|small|little noun:speck|sliver
        modifier:tall|towering noun:skyscraper|tower
        modifier:hidden noun:secret
        modifier:unexpected noun:surprise
        modifier:foul|bad|nasty noun:stink
    ",
    select_matches: select_all,
    reasons: &[
        "“{noun}” already contains “{modifier}”. The adjective takes the place of one that might \
         have surprised. Cut it, or say what the reader would not assume.",
        "“{quote}” says one thing twice. A modifier earns its place by changing the picture, and \
         “{modifier}” does not. Let the noun stand alone.",
        "Given “{noun}”, the reader has already assumed “{modifier}”. Padding teaches the reader \
         to skim where you need them to listen. Remove it.",
    ],
};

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
}
