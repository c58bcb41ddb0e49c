//! Light casts, bathes and filters as it does in every description.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_outside_similes;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_light",
    dimension: Dimension::Atmosphere,
    title: "Postcard lighting",
    essay_id: EssayId::Fog,
    severity: Severity::Moderate,
    patterns: "
        dimly|poorly|softly lit
        cast|throw a? @adjective|@gerund|@comma!intermittent*3 glow|hue
        ( cast|throw @adjective|@gerund / cast a pale|dim|faint|soft|sickly ) @adjective|@gerund|\
            @comma*2 shadows|light
        bathe _*3 in a|the? @adjective|@gerund|@comma*3 @light|hue|gold|amber
        + @light|ray @link|@adverb*2 filter|stream|spill|pour|dance|peek|slant|dapple|seep in|\
            @adverb? ] through|across|into|over|onto|on
        warm|soft|golden|gentle|amber|ethereal|harsh ( / @comma? @adjective ) glow
        + golden|dappled light|hue|sunlight|ray
        sun @link|@adverb*3 dip|sink|slip|disappear|set low|lower|@adverb? below|beneath|behind|\
            over|towards the @adjective? horizon
        paint|streak the @adjective|@time_unit? sky|clouds|horizon
        sky _*3 shade|hue of @colour
        + moon|sun @link|@adverb*2 hang low|high|heavy
        pale|silvery|silver moonlight
        harsh|flickering fluorescent @noun?
        dust? motes _*2 dance|float|swirl|drift
        + star @link|@adverb*2 twinkle
        twinkling lights|stars
        ~ the only light|source ( / source / of light ) ] @link? come from
        bright white? flash of light
        flashlight|torch|bulb|streetlight @link|@adverb*3 flicker
        moonlight @link|@adverb*2 shine|come|creep|seep|leak in? through the window|curtain|\
            blind|tree
        full moon @link|@adverb*2 shine|hang|illuminate|cast|glow
        + sun be shining
        bathe _*3 in silver
        ~ candle @link|@adverb*2 gutter|flicker
        cast|throw @mood_label|strange|grotesque|monstrous @adjective|@gerund|@comma*2 shape|\
            pattern|pall
        + single|lone|solitary @comma? bare|naked|flickering|dim light? bulb|lightbulb
        + sickly ( / yellow|green|orange ) glow|light|hue
        + sliver|shaft|beam|pool of @adjective? moonlight
        + silvery|pale|spectral|unearthly|feeble glow
        + blade|knife|fangs|teeth|claws|eyes @link|@adverb*2 glint|gleam|glisten|glitter|flash|\
            shine @adverb? in the @adjective? @light|@darkness
        first rays|light of dawn|morning|sunlight
        + cast|throw @adjective? pools of @adjective? light
        + riot|blaze|explosion of @colour and @colour
        + sparkle|glitter|shimmer like a thousand|million? diamonds|jewels|stars
        + flickering firelight|candlelight|torchlight
        + unforgiving|merciless|harsh glare of {@noun}
        + flames|firelight|candlelight @link|@adverb*2 dance
        + flickering bulb|lightbulb|streetlight|lights
        + molten|liquid gold $
        + sky @link? the colour of a @adjective? bruise
    ",
    select_matches: select_outside_similes,
    reasons: &[
        "“{quote}” is stock wording for light. It has been used of so many scenes that it shows \
         nothing of this one. Cut it, or find the word that fits only here.",
        "“{quote}” is among the first things that anyone writes about light, so the reader skims \
         it. A place that is skimmed has no atmosphere. Drop the formula and let the objects show \
         how they are lit.",
        "“{quote}” is too familiar to make a picture. Borrowed lighting makes the whole scene look \
         staged. Replace the phrase with something observed.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_cast_glow() {
        assert_quotes(
            &RULE,
            "The lamp cast a warm glow on the table.",
            &["cast a warm glow"],
        );
    }

    #[test]
    fn accepts_light_on_a_particular() {
        assert_no_finding(&RULE, "The lamp showed his boots and nothing above them.");
    }

    #[test]
    fn accepts_literal_casting() {
        assert_no_finding(&RULE, "He cast the net twice.");
    }

    #[test]
    fn accepts_single_faint_glow() {
        assert_no_finding(&RULE, "From the hill I saw the faint glow of the town.");
    }

    #[test]
    fn flags_dancing_flames() {
        assert_quotes_among_faults(&RULE, "The flames danced in the grate.", &["flames danced"]);
    }
}
