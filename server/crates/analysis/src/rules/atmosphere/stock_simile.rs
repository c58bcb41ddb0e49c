//! A comparison whose vehicle is the one that everybody uses, or is an abstraction.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_simile",
    dimension: Dimension::Atmosphere,
    title: "Second-hand simile",
    essay_id: EssayId::Sea,
    severity: Severity::Major,
    patterns: "
        silent|quiet|still|cold|dark as ( a vehicle:mouse|statue|stone / vehicle:death|stone|ice|\
            night !fall|descend|approach|draw|form )
        white|pale as a|the? vehicle:sheet|ghost|snow|chalk|paper|death|moon !fall|rise|set
        black|dark as the? vehicle:night|coal|pitch|ink|midnight !fall|descend|approach|draw|wear|go
        + clear|plain|light|sharp|dry|hard|stiff|quick|smooth|red|heavy|thin as a? vehicle:day|\
            crystal|bell|feather|razor|knife|bone|rock|board|flash|lightning|silk|glass|blood|lead|\
            rail !break|dawn|soak|seep|pour|spread
        like something straight? ( out of / from ) ( fiction:{movie|film|story|book|novel|tale} / \
            {nightmare|dream} )
        straight|right out of !the ( fiction:{movie|film|story|novel} / {nightmare} )
        <!act|star|role|part ( like / like being in / like @personal be in / in ) a|some \
            @adjective? horror fiction:movie|film
        <!@subject|@modal|@negator|do|to|shaped|look|smell|taste|sound|seem|something|disease|\
            illness|animals|things|tool|weapon|people like a|some? @stock_modifier|\
            @stock_participle|@comma|rag|freight|jigsaw|life!wet*3 vehicle:@stock_vehicle !'s|\
            that|@third_person!@auxiliary !@noun!@verb!@function!@adjective ( / of {@noun} )
        like a ton of bricks
        like a @adjective? punch|blow|slap|kick ( / to|in the gut|stomach|face|chest )
        like a second skin
        like a house of cards
        like a well oiled machine
        like a broken record
        like a fish out of water
        like a open book
        + <!@subject|@person|@modal|@negator|be|do|to|shaped|look|smell|taste|sound|thing|material|\
            something|animals|tool|weapon like a|some? @stock_modifier|@stock_participle|@comma*3 \
            vehicle:@plain_simile_vehicle|draught|hornet|top ( $ / of {@noun} / ] @preposition \
            @object|@possessive )
        ( like a caged|wounded|trapped|cornered / <!look|sound like a wild|rabid ) animal|dog|beast
        like|if|though @possessive life depend on it
        like a thousand|million @adjective? knives|needles|daggers|suns|voices|insects|pins
        like a? @adjective? knife through|into @adjective? butter
        like a deer ( / caught ) in the? headlights
        like a bat out of hell
        like a? moth drawn? to a|the? flame
        <!look like a sack of @noun $
        like a ( siren 's call|song / held breath / breath of fresh air )
        <!@subject|@modal|@negator|do|to|look like a|the @adjective|@gerund*2 vehicle:thread|piece|\
            wisp|ray|echo|ripple|lapping of {puzzle|tapestry|quilt|smoke|sunlight|sunshine|ocean|\
            sea|river|wave|pond|book|sound|memory|fabric}
        + cry|sob|weep|bawl [ like a child|baby ]
        big|wide|round|large as vehicle:saucer
        big|wide|round|large as dinner plates
        like a fallen|avenging angel
        so thick|heavy that? @personal can|could have|almost? cut it with a knife
        like a|some sleeping|slumbering|hungry|crouching|great|waiting|lurking beast|giant|\
            monster|predator
        like @adjective|@gerund|@comma*2 ( eye sockets / skeletal|bony|gnarled|grasping|crooked|\
            accusing finger|hand / broken|rotten|rotting|crooked|jagged teeth )
        like a|the @adjective|@gerund? mouth|maw|jaws of {beast|hell|monster|animal}
        like a gaping|hungry|open|yawning mouth|maw|wound
        like a ( trapped|caged|frightened bird / lamb to the? slaughter / rat in a trap|maze|\
            cage / man|woman possessed / candle in the wind / bolt of|from lightning / dog with \
            a bone / cat with a mouse / bad dream|penny )
        + like|if|though @personal have|'d just? see a ghost
        + white|pale|smooth|cold as vehicle:marble|porcelain|alabaster|milk|bone|ivory
        white|pale|cold|still|stiff as a vehicle:corpse
        black|dark|ugly as vehicle:sin|tar|obsidian|ebony
        black|dark as a raven 's wing
        sharp as vehicle:needle|dagger
        old as time|sin
        silent|quiet|still|cold|dark|black as a|the vehicle:tomb|grave|crypt|morgue|graveyard|\
            cemetery|abyss
        hit|strike|slam into? @object like a wall|wave|hammer|fist|bus|thunderbolt
        drop|sink|fall like a stone|rock|lead
        a scene|something straight? ( from / out of ) ( a @adjective? nightmare / my|his|her \
            @adjective? nightmares / my|his|her worst nightmare )
        like a @adjective? ( weight on @possessive chest|shoulders / pebble|stone _*3 pond / ship \
            _*2 storm|night|sea / thief in the night / coiled spring / kid in a candy store )
        <!look like a @adjective? dark|storm|black cloud !of
        + like a second home|heartbeat
        like a slap|splash|bucket of cold|ice|icy water
        <!look|sound like a living|physical @adjective? barrier|blow|thing|weight|presence|force|\
            entity|creature|being
        feel like @personal be drowning|suffocating|sinking in {@vehicle|sea} of {@noun}
        + feel like @personal be drowning|suffocating|sinking
        <!@personal|@name feel @adverb? like coming home $
        like a cruel|sick|twisted and? twisted? joke|trick
        like trying to grasp|hold|catch|grab on|onto|to? @word*3 sand|water|smoke|air|wind|mist
        like a @adjective? weight have? be? lift
        like a @stock_modifier|revolving|ticking? ( revolving door / cat toying|playing with \
            {@noun} / cat toying|playing ] with / man|woman walking a tightrope )
        <!look like @word*6 the edge of a cliff|precipice
        <!@personal|@modal|sound like @word*4 ( well oiled machine / house of cards / on a canvas \
            / in|on the wind / pieces of a puzzle )
        + @verb|@object|@concrete!@copula!@auxiliary!@modal!@subject [ like !@adverb|\
            @demonstrative|@abstract abstraction:{@abstract|prayer|mantra|benediction|omen|\
            challenge|reminder|melody|symphony|dance|curse!time!life!thought!eternity!shock!dream} \
            ( / of {@noun} ) ] $
        slip|run|pour through @possessive fingers [ like @stock_modifier? sand|water ]
        feel @adverb? [ like a @stock_modifier? vehicle:prison|labyrinth|maze|mask|battlefield|\
            minefield|blur|dream|lifeline ] $
        + <!@personal|@name|@negator|what feel|seem|be|become @adverb? [ like a @adjective|\
            @gerund? vehicle:chasm|weight|cage|prison|shield|drumbeat|undercurrent|shroud|noose|\
            anchor|storm|fog|void|wall|dagger ] !of
        + @seizing_verb|@engulfing_verb|@pervading_verb|press|lift|stick!@noun @object|down|up|in|\
            over|around*3 @comma? [ like !the vehicle:{weight|shroud|blanket|fog|wave|tide|cloak|\
            knot|stone|vice|shadow|storm} ]
        + @noun|@past [ like a old friend ] @comma
        like a gilded cage
        cackle|laugh like a witch|hyena|maniac
        + <!@subject|@modal|@negator|do|to like a|the|two? @stock_modifier|@stock_participle*2 \
            vehicle:@stock_vehicle|@plain_simile_vehicle|tree|fish @gerund|@past_participle|\
            adrift? @preposition!of!with {@vehicle_setting}
        + @dissolving_verb|@seizing_verb|vanish|fade|scatter|crumple|cut|fall|drift|cling|hang|sit|\
            lie|wear|glitter|sparkle|shine|stretch|slip|spill|pour|land|break \
            @word!@copula!@subject*5 [ like a? @stock_modifier|@stock_participle*2 \
            vehicle:@plain_simile_vehicle ] $
        + as? fragile|delicate|light|soft|gentle|sharp|thin|brittle|heavy|steady|solid|vast|deep|\
            bright|radiant|warm|gently|softly|familiar|natural|easy|thick|sweet|cold as a? \
            @stock_modifier|@stock_participle|spun? vehicle:@stock_vehicle|@plain_simile_vehicle|\
            sigh|breath|breathing|heartbeat $
        <!@subject|@modal|@negator|@copula|do|to|something|more|less|almost|much|anything like a \
            @adjective? abstraction:accusation|reproach|promise|prayer|benediction|secret|\
            confession|apology|blessing|verdict|sigh|caress|offering|sacrament $
        <!look|sound like a @stock_modifier? shaft|ray|beam|drop|swarm|flock|bolt|shard|wisp|puff|\
            blanket|carpet|sea|string of light|sunlight|sunshine|rain|bees|birds|electricity|glass|\
            ice|smoke|jewels|stars|diamonds|pearls
        voice like|of @adjective? vehicle:velvet|silk|honey|gravel ( / and @noun $ )
        like a scene from|in a|some @noun|@adjective? fiction:movie|film
        like something ( out of / from ) a? @name @name? fiction:novel|film|movie|story
        like fingernail|nail on|down|across a chalkboard|blackboard
        like ghostly|icy|skeletal fingers
        + <!look|sound|smell like some ( / kind|sort of ) @adjective|and|@comma*4 vehicle:beast|\
            monster|animal|creature|predator|spider|demon|god
        + <!look like a @stock_modifier? ( suit of armour / old photograph|movie|film / old home \
            movie / insect in amber / piece of meat / angry god / beast|predator about|ready to \
            pounce|strike )
        + like ( wind chimes / losing a limb / liquid silver|gold / water|sand through @word*3 \
            hands|fingers / stones|pebbles in|into still? water )
        + thin|dry|fragile as vehicle:parchment|paper|tissue
        + patient as the vehicle:grave
        + rain|raindrop @word*5 [ like vehicle:tears ]
        + @body|bone @word*2 [ snap like a? dry? vehicle:twig ]
        + colder|darker|blacker|whiter than vehicle:ice|death|snow|coal
        trapped|caught|drown like rats $
        like lambs to the? slaughter
        + <!look|feel|smell like ( it be / ) tissue|wet paper $
        like two? ships passing? in the night
        sleep _? [ like a log|rock ] $
        spread _*3 [ like wildfire ]
        stick _*3 [ like crazy? glue ]
        + <!sound|look like clockwork $
        swear|curse [ like a sailor|trooper ]
        sweat|bleed|squeal [ like a stuck? pig ] $
        scream|shriek|wail|howl [ like a ( banshee / little girl ) ] $
        fit @object? [ like a glove ]
        drop|die|fall [ like flies ] $
        watch _*2 [ like a hawk ] $
        + @verb!@copula _? [ like a maniac|madman|lunatic ] $
        shake|tremble|shiver [ like a leaf ] $
        light up [ like a @name tree ]
        flat as a pancake
        avoid _*2 [ like the plague ]
    ",
    select_matches: select_all,
    reasons: &[
        "{?vehicle}“{quote}” draws on a comparison that fiction has worn out. A simile that the \
         reader already knows shows them nothing. Find a likeness that belongs to this story, or \
         do without.",
        "“{quote}” is a likeness drawn so often that it no longer makes a picture. A comparison \
         should make the familiar strange. Cut this one or replace it.",
        "“{quote}” is a comparison that many writers have reached for already. State the thing \
         plainly unless you can make the reader see it anew.",
        "The eye slides over “{quote}”, having met it so many times before. A borrowed simile \
         lengthens the sentence and adds nothing to it. Remove it.",
        "Your comparison arrives at “{abstraction}”, which is no easier to picture than what you \
         began with. It adds a mood and nothing to look at. Choose something that can be seen or \
         handled.",
        "{?abstraction}“{quote}” has the form of a simile and gives the eye nothing. It sounds \
         significant and makes the thing no clearer. Cut it, or compare with something solid.",
        "{?fiction}“{quote}” sends the reader to other stories for an effect that yours should \
         produce. It also reminds them that this is only a story. Cut it and rely on what is \
         there.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_proverbial_comparison() {
        assert_quotes(
            &RULE,
            "The house was silent as the grave.",
            &["silent as the grave"],
        );
    }

    #[test]
    fn flags_stock_vehicle() {
        assert_quotes(&RULE, "He dropped like a rag doll.", &["like a rag doll"]);
    }

    #[test]
    fn accepts_observed_comparison() {
        assert_no_finding(&RULE, "It dropped from the bed like a kitten.");
    }

    #[test]
    fn accepts_like_as_a_verb() {
        assert_no_finding(&RULE, "They like a fire in the evening.");
    }

    #[test]
    fn flags_abstract_vehicle() {
        assert_quotes(
            &RULE,
            "The lamp hung like a forgotten promise.",
            &["like a forgotten promise"],
        );
    }

    #[test]
    fn accepts_statement_of_what_something_means() {
        assert_no_finding(&RULE, "Selling the house felt like a betrayal.");
    }

    #[test]
    fn accepts_stock_vehicle_with_a_particular_modifier() {
        assert_no_finding(&RULE, "The glasshouse stood like a transparent fortress.");
    }

    #[test]
    fn flags_stock_comparison_for_a_voice() {
        assert_quotes(&RULE, "He had a voice like velvet.", &["voice like velvet"]);
    }

    #[test]
    fn accepts_single_spoken_simile_in_clean_prose() {
        assert_no_finding(&RULE, "The box was light as a feather.");
    }

    #[test]
    fn accepts_as_that_introduces_a_clause() {
        assert_no_finding(&RULE, "It grew dark as night fell.");
    }

    #[test]
    fn accepts_like_that_introduces_an_example() {
        assert_no_finding(&RULE, "Diseases like cancer run in the family.");
    }

    #[test]
    fn accepts_identification_of_an_object() {
        assert_no_finding(&RULE, "It looked like a shard of glass.");
    }

    #[test]
    fn quotes_the_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "He waited like a cat toying with its prey.",
            &["like a cat toying with its prey"],
        );
    }

    #[test]
    fn flags_proverbial_simile() {
        assert_quotes(&RULE, "The news spread like wildfire.", &["like wildfire"]);
    }
}
