//! Scenery has the verb or adjective that always comes with it, or is a list of stock props.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::{Capture, Match};
use crate::rules::context::select_outside_similes;
use crate::rules::selection::{Window, cluster_distinct_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_setting_collocation",
    dimension: Dimension::Atmosphere,
    title: "Stock image",
    essay_id: EssayId::Fog,
    severity: Severity::Major,
    patterns: "
        noun:@fog @link|@adverb*3 word:@fog_verb!hang!drift ( / in $ / @object / the {@noun} )
        word:tendril|wisp|blanket|veil|shroud|finger|curtain|wall of @adjective? noun:@fog
        word:tendril of noun:smoke|darkness|shadow
        word:swirling|creeping|rolling|ghostly noun:@fog
        shroud|cloak|blanket|veil|envelop|steep in|by a? @adjective? @fog
        noun:wind|breeze @link|@adverb*3 word:howl|wail|keened|keening|shriek|whisper|moan|whip|\
            sigh|caress|scream
        word:howling|biting|whispering noun:wind|breeze|trees|pines|leaves
        + noun:rain|raindrop @link|@adverb*3 word:lash|pelt|pound|patter|drum|hammer|batter|tap
        + word:pouring|torrential|relentless noun:rain|downpour
        noun:thunder @link|@adverb*2 word:rumble|boom|crash|crack|roar
        + noun:lightning @link|@adverb*2 word:split|illuminate|streak|light|flash up|across? the \
            night|dark? sky
        noun:storm @link|@adverb*2 word:rage|brew
        dark and? stormy
        word:gnarled|skeletal|twisted|towering ( / @comma? @adjective ) noun:tree|branch|oak|\
            root|pine
        noun:leaves|tree|branch @link|@adverb*2 word:whisper|dance|claw
        ~ leaves|gravel|snow|twig @link|@adverb*2 crunch @adverb? ( underfoot / ] under|beneath / \
            under|beneath {@noun} )
        rustle|rustling of the? leaves
        sway|rustle|dance|flutter|billow @adverb? in the gentle|soft|cool|cold|night? breeze|wind
        + noun:wave @link|@adverb*2 word:crash|lap @adverb? against|on|at|onto {@concrete}
        + word:crashing|lapping noun:wave
        word:crisp ( / morning|autumn|fall|night|evening|winter|mountain ) noun:air
        word:rolling noun:hill
        noun:building|mountain|trees|forest @link|@adverb*2 word:loom
        ~ word:peeling noun:paint|wallpaper
        + middle of nowhere
        as far as the eye can|could see
        stand sentinel|sentry
        frozen|suspended in time
        vast|endless expanse ( !of / of {@concrete|@weather|@colour} )
        + old @comma|and? ( @derelict_adjective|creepy / run|broken down ) looking|wooden? \
            @location
        @derelict_adjective @comma? old @location
        ~ word:abandoned noun:house|building|asylum|hospital|mansion|cabin|warehouse|factory|\
            school
        + sleepy|quaint little? town|village
        small @comma? quiet little? town
        + chill in the air
        cold|dark|rainy|stormy|foggy|gloomy @comma|and? dark|cold|rainy|stormy|windy|foggy|gloomy|\
            dreary|moonless @name|winter|autumn? night
        + stormy night
        cover|coat|cake in ( @adjective? cobwebs / a thick layer of dust|cobwebs ) ( / and cobwebs|\
            dust|grime )
        cover|coat|cake in @adjective? dust and cobwebs|grime
        + cover|coat|cake in @adjective? dust
        + deep in|into|within the woods|forest
        rain @link|@adverb*2 pour|come down in sheets|buckets|torrents
        dark|storm|ominous|black clouds @link|@adverb*2 gather|loom|roll
        not a cloud in the sky
        overgrown with weeds
        boarded up windows
        small town where everyone|everybody know
        noun:@fog @link|@adverb*2 word:hang heavy|heavily|thick|low
        cobwebs @link? hang|cling|drape from|in|to the|every ceiling|corner|rafter
        + velvet|velvety|inky|starry|starless @colour? sky|night
        windows _*2 like @adjective*2 eyes
        word:creaky old|wooden|porch*2 noun:floorboard|floor|door|stair|staircase|step
        choke|strangle with|by ivy|weeds|vines
        ~ crumbling|ancient|imposing manor|mansion|walls|castle
        ~ dust covered|coated @noun
        ravaged by time
        the ravages of time
        ~ rusty|rusted|wrought iron gate
        <!the|@possessive|@demonstrative|@number prop:@gothic_prop
        word:@temper_adjective!lonely noun:sky|cloud|wind|sea|waves|storm|rain|thunder|moon
        noun:@dwelling @link|@adverb*2 word:loom|brood|crouch|squat|glower
        @dwelling @link? stand @adverb? silent|dark|grim|proud|tall and silent|dark|brooding|\
            foreboding|imposing|forbidding
        word:brooding|looming|foreboding|forbidding noun:@dwelling|trees|forest
        + word:crumbling|decaying|decrepit|dilapidated|ramshackle|derelict|sprawling old? \
            noun:@dwelling
        nestle @adverb? in|among|between|amid|within ( {valley|hill|mountain|woods|forest|trees|\
            pines|countryside} / the heart of {@noun} )
        ( @location|place that? time have? forget / forgotten|untouched|abandoned by time ) $
        cloud @link|@adverb*2 ( blot out / swallow|smother / scud|race across ) the moon|stars
        + cloud @link|@adverb*2 cover|obscure the moon|stars
        moon @link|@adverb*2 peek|peep|peer out? ( from? behind / through / between ) the? \
            @adjective? cloud|tree|branch
        ( blood red moon|sky|sunset / moon|sky be|turn a? blood red )
        noun:lightning @link|@adverb*2 word:tear|rend|rip|fork|slash|pierce|crack open|through|\
            across? the @adjective|night? sky|darkness|heavens|night
        jagged fork|bolt|streak of lightning
        heavens|sky @link|@adverb*2 open up? $
        noun:wind @link|@adverb*2 word:rattle|batter|buffet the @adjective? shutter|window|pane|\
            windowpane
        noun:wind @link|@adverb*2 word:whistle @adverb? through the @adjective? tree|branch|eaves|\
            crack
        noun:wind|cold @link|@adverb*2 word:bite|nip|cut|slice at|into|through @possessive \
            @adjective? skin|face|cheek|flesh|bone|coat
        noun:branch|bough|tree @link|@adverb*2 word:reach|grasp|clutch|snatch|stretch out|up|down? \
            ( ] like / for|at @object / like|for|at {@noun!mile!@measure_unit} )
        branch ( / of {@noun} ) @link|@adverb*2 ( scrape|scratch|tap at|against|on the|@possessive \
            window|glass|pane / whip|lash at? @possessive face )
        word:grasping|clawing|gnarly noun:branch|bough|tree|root|vine
        noun:ivy|vine|weed|bramble @link|@adverb*2 word:choke|strangle|smother|snake
        nature|forest @link|@adverb*3 reclaim
        word:crooked|crumbling|weathered|mossy|leaning noun:headstone|gravestone|tombstone
        moss|ivy covered|clad headstone|gravestone|tombstone|walls|stone
        festoon|drape|thick|shroud with|in cobwebs
        pea soup fog
        noun:@fog @word*2 thick as pea? word:soup
        noun:@fog @copula? so word:thick ] that|@personal
        ( stale|musty|dank @comma|and stale|musty|dank|damp air / air inside? be stale|musty|dank|\
            damp and stale|musty|dank|heavy )
        dark|damp|cold @comma|and dank
        windswept|desolate|bleak|barren moor|heath|wasteland
        + word:leaden|bruised|roiling|churning|swollen|threatening|lowering|billowing|boiling|\
            slate|ashen grey|purple|black|storm? noun:sky|cloud
        + word:churning|roiling|raging|inky|murky|frothing|foaming|glassy|restless|treacherous|\
            mountainous|tempestuous|icy|frigid|fathomless|shimmering|glittering|sparkling black|\
            grey? noun:sea|ocean|waters|waves|depths|surf
        + word:raging|howling|violent|fierce|ferocious|relentless|gathering noun:storm|gale|\
            blizzard|tempest
        + word:driving|lashing|pounding|pelting|incessant|unrelenting noun:rain
        + word:bitter|wailing|moaning|shrieking|whistling|ghostly|relentless|lonesome noun:wind
        + word:impenetrable|suffocating|clinging|spectral|ethereal|cloying|oppressive|wispy|\
            curling|billowing|unnatural noun:@fog
        + word:barren|twisting|knotted|crooked ( / @comma? @adjective ) noun:trees|branches|\
            boughs|oaks
        + word:dense|tangled|impenetrable noun:undergrowth|underbrush|foliage
        + word:jagged|craggy|treacherous noun:rocks|cliff|peak|crag
        + word:lonely|desolate stretch|of|country|dirt|mountain|@comma|deserted*2 noun:road|highway
        + word:rickety|rotting|rotted|groaning old|wooden*2 noun:stair|staircase|floorboard|\
            porch|bridge|steps
        + word:rusty|rusted noun:hinges|chains
        + word:tattered|threadbare velvet? noun:curtains|drapes|tapestry
        + moth eaten curtains|drapes|tapestry|carpet
        + word:endless|labyrinthine|twisting|winding noun:corridors|hallways|halls|passages|\
            tunnels
        + word:overgrown|forgotten|neglected|ancient noun:cemetery|graveyard|churchyard
        + noun:sea|ocean|waves|surf @adverb? word:roar|churn|rage|pound|batter|thunder|crash|heave
        + noun:storm|gale @link|@adverb*2 word:howl|batter|lash|unleash
        + noun:thunder!@gerund @link|@adverb*2 word:roll|growl|grumble|clap|shake
        + noun:cobweb @link|@adverb*2 word:hang|cling|drape|festoon|adorn|cover|dangle
        + noun:dust @link|@adverb*2 word:coat|blanket|cover ( everything / every {@noun} )
        + noun:leaves @link|@adverb*2 word:skitter|swirl
        tree|oak|pine|gargoyle|statue|tower|yew @link? [ ( stand silent? guard|watch|vigil / \
            keep silent watch|vigil ) ]
        @possessive former glory|grandeur
        ( <!@name be / become|like ) @adverb? a [ ghost town ]
        hustle and bustle
        word:bustling noun:city|town|market|metropolis|street|cafe|marketplace
        word:lush|verdant green? noun:greenery|forest|vegetation|foliage|grass|garden|valley
        word:babbling|gurgling noun:brook|stream
        word:blanket|carpet of fresh|white|fallen|dead? noun:snow|leaves|stars
        crystal clear water|lake|sky|stream
        noun:sun @link|@adverb*2 word:beat|blaze down
        + word:scorching|blistering|sweltering|blazing summer|desert? noun:sun|heat
        + @adjective? [ miles from anywhere|civilisation ]
        dead|bare|leafless @comma? twisted|gnarled tree|branch
        cut off from the rest|outside of? the? world|civilisation
        + word:thick|dense|cold ( / layer of ) noun:@fog ] @link|@adverb*2 cover|surround|fill|\
            settle|hang
        + noun:trees @link|@adverb*2 word:tower ] over|above
        hallway|hall|corridor|tunnel|road|forest|woods|stairs|path|trees|maze @link|@adverb*3 go|\
            stretch on? ( forever|endlessly / for ever )
        seemingly endless|infinite @location|maze
        noun:trees|forest|woods @link|@adverb*3 close in ] on|around
        + word:gentle|soft|light noun:breeze ] @link|@adverb*2 rustle|stir|ruffle|carry
        + rain @link? beat|tap|drum a @adjective? rhythm|tattoo
        + long @comma? winding road|driveway|path
        + noun:chimneys|branches|spires|towers|trees @link? word:claw at the @adjective? sky|heavens
        + windows @link? stare|gaze sightlessly|blindly|blankly|vacantly
        + somewhere ( in the distance / ) @comma? a dog bark
        + noun:lightning word:flash ( ] @comma? and? illuminate / @comma? and? illuminate {@noun} )
        + it be dark and foggy|cold|stormy|rainy|gloomy
    ",
    select_matches,
    reasons: &[
        "{?word}“{quote}” is a pairing from so many stories that nobody sees it any more. Borrowed \
         scenery makes everything near it look painted. Break the pair, or do without it.",
        "“{word}” is one of the first words that any writer puts with “{noun}”. What is expected \
         goes unseen. Find a word of your own, or state the plain fact.",
        "“{quote}” is stock description. What could be in any story has no hold on the reader. \
         Replace the phrase with a detail that belongs to this one.",
        "“{quote}” has been written too often to call up a picture. Cut it, or look until you \
         find what other writers missed.",
        "The reader has met “{quote}” many times, and gets no picture from meeting it again. \
         Atmosphere starts with what they did not expect. Look at the subject afresh.",
        "{list} arrive within a few lines of each other. So many stock props together make the \
         place look staged. Keep one and have somebody use it.",
        "You furnish this stretch with {count} of the genre’s stock props, among them {list}. \
         Each makes the others less alarming. Replace them with one object that should not be \
         there.",
        "{list} are there to certify that the place is gothic. An inventory frightens nobody. Show \
         one trace of whoever was here last.",
    ],
};

const MIN_PROP_COUNT: usize = 5;
/// A noun used this often within `THEME_TOKEN_DISTANCE` of a match is a theme, not scenery.
const MIN_THEME_COUNT: usize = 5;
const THEME_TOKEN_DISTANCE: usize = 60;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| {
        let Some(Capture::Phrase(noun)) = found.get_capture("noun") else {
            return true;
        };
        let nearby = document.tokens[noun.start.saturating_sub(THEME_TOKEN_DISTANCE)..]
            .iter()
            .take(2 * THEME_TOKEN_DISTANCE);
        nearby
            .filter(|token| token.lemma == document.tokens[noun.start].lemma)
            .count()
            < MIN_THEME_COUNT
    });
    let matches = select_outside_similes(document, matches);
    cluster_distinct_by_capture(document, matches, "prop", MIN_PROP_COUNT, Window::Words(60))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_stock_verb_for_weather() {
        assert_quotes(&RULE, "The wind howled all night.", &["wind howled"]);
    }

    #[test]
    fn flags_stock_figure_for_fog() {
        assert_quotes(
            &RULE,
            "Tendrils of fog lay on the lane.",
            &["Tendrils of fog"],
        );
    }

    #[test]
    fn accepts_observed_weather() {
        assert_no_finding(&RULE, "The fog had left a bead on every nail.");
    }

    #[test]
    fn accepts_stock_verb_with_another_subject() {
        assert_no_finding(&RULE, "The dog howled all night.");
    }

    #[test]
    fn accepts_noun_that_is_repeated_as_a_theme() {
        let text = "Fog on the quay. Fog in the nets. Fog creeping into the loft. Fog in the \
                    bread. Fog in the bed.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn flags_inventory_of_props() {
        assert_quotes(
            &RULE,
            "Cobwebs, skulls, candles, a raven, a coffin.",
            &["Cobwebs"],
        );
    }

    #[test]
    fn accepts_single_prop() {
        assert_no_finding(&RULE, "A coffin stood on the trestles.");
    }

    #[test]
    fn accepts_props_that_are_handled() {
        let text = "He set the candle on the coffin, brushed the cobwebs from the skull and \
                    locked the tomb.";
        assert_no_finding(&RULE, text);
    }

    #[test]
    fn flags_weather_with_a_human_temper() {
        assert_quotes(
            &RULE,
            "Angry clouds came over the ridge.",
            &["Angry clouds"],
        );
    }

    #[test]
    fn accepts_human_temper_in_a_person() {
        assert_no_finding(&RULE, "An angry farmer came over the ridge.");
    }

    #[test]
    fn accepts_scenery_inside_a_simile() {
        assert_no_finding(&RULE, "Her voice was like the howling wind.");
    }

    #[test]
    fn flags_distant_dog() {
        assert_quotes_among_faults(
            &RULE,
            "Somewhere in the distance, a dog barked.",
            &["Somewhere in the distance, a dog barked"],
        );
    }

    #[test]
    fn accepts_wave_of_a_hand() {
        assert_no_finding(&RULE, "She gave an angry wave.");
    }

    #[test]
    fn accepts_extent_of_a_forest() {
        assert_no_finding(&RULE, "The trees stretched for miles.");
    }
}
