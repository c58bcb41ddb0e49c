//! Light casts, bathes and filters as it does in every description.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_outside_similes;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_light",
    dimension: Dimension::Atmosphere,
    title: "Stock lighting",
    essay_id: EssayId::Fog,
    severity: Severity::Moderate,
    patterns: "
        dimly|softly level:lit
        + poorly level:lit
        cast|throw a? @adjective|@gerund|@comma!intermittent*3 glow|hue
        ( cast|throw !new|fresh|little|different|further|more|much|enough @adjective|@gerund / \
            cast a pale|dim|faint|soft|sickly ) @adjective|@gerund|@comma*2 shadows|light
        <!@personal bathe _*3 in a|the? @adjective|@gerund|@comma*3 @light|hue|gold|amber
        + @light|ray @link|@adverb*2 filter|stream|spill|pour|dance|peek|slant|dapple|seep ( ] in|\
            @adverb? through|across|into|over|onto|on / in|@adverb? through|across|into|over|onto|\
            on {@noun} )
        warm|soft|golden|gentle|amber|ethereal|harsh ( / @comma? @adjective ) glow ( !of|inside|\
            within / ] of {@noun!@emotion} )
        + golden|dappled light|hue|sunlight|ray
        sky:sun @link|@adverb*3 dip|sink|slip|disappear|set low|lower|@adverb? below|beneath|\
            behind|over|towards the @adjective? horizon
        <!@personal paint|streak the @adjective|@time_unit? sky:sky|clouds|horizon
        sky:sky _*3 shade|hue of @colour ( / and @colour )
        + sky:moon|sun @link|@adverb*2 hang low|high|heavy
        pale|silvery|silver moonlight
        harsh|flickering fluorescent @noun?
        dust? motes _*2 dance|float|swirl|drift
        + sky:star @link|@adverb*2 twinkle
        twinkling lights|stars
        ~ the only ( light source? / source of light ) ( ] @link? come from / @link? come from \
            {@noun} )
        bright white? flash of light
        flashlight|torch|bulb|streetlight @link|@adverb*3 flicker:flicker
        moonlight @link|@adverb*2 shine|come|creep|seep|leak in? through the window|curtain|\
            blind|tree
        full sky:moon ( @link|@adverb*2 shine|hang|glow / ] @link|@adverb*2 illuminate|cast / \
            @link|@adverb*2 illuminate|cast {@noun} )
        + sun be shining
        bathe _*3 in silver
        ~ candle @link|@adverb*2 flicker:gutter|flicker
        cast|throw @mood_label|strange|grotesque|monstrous @adjective|@gerund|@comma*2 shape|\
            pattern|pall
        + single|lone|solitary @comma? bare|naked|flickering|dim light? bulb|lightbulb
        + sickly ( / yellow|green|orange ) glow|light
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
        + flicker:flickering bulb|lightbulb|streetlight|lights
        + <!the|pour molten|liquid gold $
        + sky:sky @link? the colour of a @adjective? bruise
    ",
    select_matches: select_outside_similes,
    reasons: &[
        "“{quote}” is stock wording for light and shade. It has been used so often that it shows \
         nothing. Cut it, or find the words that fit only here.",
        "“{quote}” is among the first things that anyone writes about light, so the reader skims \
         it. What is skimmed has no atmosphere. Drop the formula and keep the plain fact.",
        "“{quote}” is too familiar to make a picture. Borrowed lighting makes whatever it falls on \
         look staged. Replace the phrase with something observed.",
        "{?level}“{quote}” is a stage direction, and one that every writer gives. The reader notes \
         the setting of the lamps and sees nothing. Say what can be made out, and what cannot.",
        "{?sky}“{quote}” is the sky of a thousand other stories. The reader does not look up. Cut \
         it, or report what was different about this one.",
        "{?flicker}“{quote}” relies on the unsteady light that fiction installs wherever it wants \
         a mood. The reader recognises the prop and looks no further. Cut it, or say what it makes \
         hard to see.",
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

    #[test]
    fn accepts_light_cast_on_a_question() {
        assert_no_finding(&RULE, "The letter cast new light on the affair.");
    }

    #[test]
    fn accepts_glow_of_an_emotion() {
        assert_no_finding(&RULE, "She felt a warm glow of pride.");
    }
}
