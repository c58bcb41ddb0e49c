//! Darkness and shadows do what they do in every story.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_outside_similes;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_darkness",
    dimension: Dimension::Atmosphere,
    title: "Standard-issue dark",
    essay_id: EssayId::Fog,
    severity: Severity::Major,
    patterns: "
        + impenetrable|complete|total|absolute|pure darkness|blackness
        dark|black|endless|bottomless|inky ( / @comma? @adjective ) abyss|void|nothingness
        dark:@darkness|night @link|@adverb*3 verb:@engulfing_verb!cloaks!blankets!shrouds ( !by / \
            @object whole? / {@noun} )
        dark:@darkness ( / feel|seem like it ) @link|@adverb*3 close|press|creep in !@determiner|\
            @possessive
        + verb:@engulfing_verb|plunge|bathe|wrap|drape @object? up? by|in|into the? @adjective? \
            dark:@darkness
        dark:shadows @link|@adverb*3 verb:dance|creep|loom|lurk|crawl|slither|writhe|flicker|play|\
            stretch
        + dark:shadows @link|@adverb*3 verb:lengthen
        dancing|creeping|looming|lurking|flickering dark:shadows
        lurk _*2 in|within the @adjective? shadows
        hide|wait _*2 in|within the @adjective? shadows !of
        lurk _*2 in|within the darkness|dark corner?
        <!voice motion:emerge|step|melt|slip|disappear|vanish|fade|retreat|blend back? ( from / \
            into / out of ) the shadows ( !of / ] of {@noun!@person!@abstract} )
        motion:disappear|vanish|melt|fade into the night
        <!have view:everything|world|vision|all @link|@adverb*2 ( go|turn / fade to ) black
        + dead of the? hour:night
        + under the? cover of darkness|night
        darker|blacker than the? ( darkness|dark|black|night|void|abyss / darkest|blackest \
            @noun!@function? )
        + <!wear|in nothing there? but @adjective? ( darkness|blackness / black $ )
        + @possessive [ view:vision @link|@adverb*2 ( fade|darken / go black|dark ) !with|over
        stare|peer|gaze out|off|down? into the void|abyss|blackness|nothingness
        + stare|peer|gaze out|off|down? into the darkness
        ( / deepest @comma? ) darkest ( corners|recesses|depths / corner|recesses|depths of \
            metaphor:{@abstract|@mind|heart} )
        + ( / deepest @comma? ) darkest corner
        blanket|veil|cloak|shroud|sea|wall|ocean|abyss of ( darkness|blackness|night|shadow / \
            black $ )
        not? even? see @possessive own? hand in front of @possessive face
        slip|drift|fade|fall|sink into ( view:unconsciousness|blackness / metaphor:oblivion|\
            nothingness )
        thing that go bump in the night
        the witching hour:hour
        + moonless night
        dark:darkness|blackness @copula @adverb|to|be*3 suffocating|oppressive|alive|absolute|\
            endless|consuming|overwhelming
        dark:shadows seem to ( verb:move|shift|reach|grow|breathe|follow|watch / verb:follow|watch \
            @object / verb:reach out? for @object / come alive|closer / come to life / be alive|\
            moving )
        inky|suffocating|oppressive|endless|encroaching|consuming|enveloping ( / @comma? \
            @adjective|@gerund ) darkness|blackness
        dark:darkness|blackness @link|@adverb*2 verb:claim|take|overtake @object $
        dark:shadow @link|@adverb*2 verb:dart|flit
        @light|beam|flashlight|torch|headlight|lantern @link|@adverb*3 ( cut|slice|stab through \
            / pierce|penetrate ) the @adjective? dark:@darkness
        + dark:shadows @link|@adverb*2 verb:gather|pool|cling|huddle|deepen|leap|twist|coil|caper
        dark:darkness|blackness @link|@adverb*2 verb:yawn|beckon|loom|reign|breathe
        dark:darkness|blackness|dark @link|@adverb*2 verb:press|wrap|close down|itself? on|upon|\
            against|around|over ( @object / @possessive {@noun} )
        dark:darkness|blackness|abyss|void @link|@adverb*2 verb:stare|gaze back
        yawning|gaping|fathomless|unfathomable|stygian|velvety|velvet|unrelenting|unending|\
            smothering|stifling|cloying darkness|blackness|abyss|void
        shroud|cloak|veil|swathe|wreathe|steep in @adjective? @darkness
        swallow|devour|absorb|drink|eat up|in? all? the? light $
        motion:materialise|melt|dissolve ( from / into / out of ) the darkness|gloom|dark|shadows
        view:everything|world|vision @link|@adverb*2 go dark
        black|dark spots _*2 @possessive view:vision
        + motion:step|loom|lunge|leap|slink|crawl ( from / out of ) the gloom|darkness|blackness|\
            murk
        + motion:disappear|vanish|melt|fade|retreat|slink|slip back|off|away? into the darkness|\
            gloom|blackness
        + motion:vanish|melt|fade back|off|away? into the mist|fog
        surrender|succumb|give in? to the metaphor:darkness|blackness|void
        + something @link|@adjective|@adverb*2 stir|shift|move|lurk|slither|wait in|within the \
            @darkness|depths
        + dark:darkness|blackness @link|@adverb*2 verb:surround|descend|stretch|deepen|seep|creep
        + shadowy|darkened|shadowed corner|recess
        + utter|sheer|eternal|perpetual|infinite|overwhelming|thick darkness|blackness
        dark:darkness|blackness @link|@adverb*2 verb:suffocate|choke|greet|welcome|encase|entomb \
            @object
        verb:drown|drench in the? @adjective? dark:@darkness
        met|greeted only? with|by @adjective|only? darkness|blackness
        darkness|blackness|dark @copula? so thick|dense|complete|absolute
        ( coal|ink|jet|tar black night|sky|darkness|water / inky black )
        darkness|blackness @link|@adverb*2 verb:surround|fill ( @object / her {@noun} / the room )
        surround by the? @adjective? darkness|blackness
        complete|total|absolute and utter|total darkness|blackness
        @dwelling|room|street|hallway|everything be completely|totally|utterly black $
        night @link? be ( dark and @adjective / cold and dark ) $
        dark|black as hell|sin
        dark @comma|and? cold|lonely|empty|gloomy|endless night|void|abyss
        + pitch blackness|darkness
        pitch black darkness|night|void
        @location|everything|night|sky|outside|inside|place|world @link|@adverb*2 be|go|turn|\
            become @adverb? [ pitch black|dark ]
        + it be|go|get @adverb? [ pitch black|dark ] ( $ / outside|inside|out|in|down|except )
        pitch black|dark @location|sky|abyss
        + motion:drag|pull @object|@name? back|down|away|off? into the darkness|shadows|abyss|void $
        + then there be only|just? darkness|blackness $
        verb:swallow|engulf|consume|envelop|devour @object? up|whole? by|in the? @adjective? \
            dark:@darkness
        all consuming|encompassing|enveloping darkness|blackness|dark|void
        + oppressive|suffocating|encroaching|gathering gloom
        + shadow @link*2 hide|conceal|hold some|a @adjective|@gerund? horror|threat|secret|monster|\
            danger
    ",
    select_matches: select_outside_similes,
    reasons: &[
        "{?hour}“{quote}” tells the time by formula, and the reader passes over it. Name the hour \
         in plain words, or leave it out.",
        "{?motion}“{quote}” is the standard way to arrive or vanish in dark fiction. The reader \
         has met it too often to attend. Find words that fit only this arrival or departure.",
        "{?view}“{quote}” is the stock wording for the moment when sight or sense gives out. The \
         reader notes the device and feels no loss. Give the last exact thing perceived.",
        "“{quote}” is the dark of a thousand other stories, and nobody sees it any more. Replace \
         it with something that only this story could supply.",
        "“{quote}” is a ready-made phrase, and the reader skims it. This genre cannot afford \
         second-hand darkness. Cut it, or state the plain fact.",
        "“{quote}” is a formula, and a reader who meets a formula stops imagining. Put it in words \
         of your own.",
        "“{verb}” is one of the stock verbs for “{dark}”, and the image is dead from use. The \
         reader passes it without seeing anything. Find an image of your own, or state the fact \
         plainly.",
        "{?metaphor}“{quote}” is a figure too worn to call up anything. The reader translates it \
         and moves on. Say what you mean in plain words.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_dancing_shadows() {
        assert_quotes(&RULE, "Shadows danced on the wall.", &["Shadows danced"]);
    }

    #[test]
    fn flags_hyphenated_formula() {
        assert_quotes(&RULE, "The cellar was pitch-black.", &["pitch-black"]);
    }

    #[test]
    fn accepts_dark_shown_by_its_effect() {
        assert_no_finding(&RULE, "She found the stair with her foot.");
    }

    #[test]
    fn accepts_literal_pitch() {
        assert_no_finding(&RULE, "He sealed the boat with pitch, black and hot.");
    }

    #[test]
    fn flags_light_that_cuts_the_dark() {
        assert_quotes(
            &RULE,
            "The beam sliced through the gloom.",
            &["beam sliced through the gloom"],
        );
    }

    #[test]
    fn accepts_beam_that_breaks_an_object() {
        assert_no_finding(&RULE, "The beam sliced through the ceiling.");
    }

    #[test]
    fn accepts_darkness_as_a_plain_fact() {
        assert_no_finding(&RULE, "We set off in the pitch dark.");
    }

    #[test]
    fn flags_compound_modifier() {
        assert_quotes(
            &RULE,
            "They entered the all-consuming blackness.",
            &["all-consuming blackness"],
        );
    }

    #[test]
    fn accepts_black_clothing() {
        assert_no_finding(&RULE, "She wore nothing but black.");
    }

    #[test]
    fn accepts_eyesight_that_fades_with_age() {
        assert_no_finding(&RULE, "Her vision faded with age.");
    }

    #[test]
    fn quotes_noun_after_a_possessive() {
        assert_quotes(
            &RULE,
            "The darkness wrapped around my legs.",
            &["darkness wrapped around my legs"],
        );
    }

    #[test]
    fn accepts_black_object() {
        assert_no_finding(&RULE, "He drew the sword. It was completely black.");
    }
}
