//! An abstraction is given a stock physical form: "the weight of their silence".

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_metaphor",
    dimension: Dimension::Atmosphere,
    title: "Metaphor from stock",
    essay_id: EssayId::Sea,
    severity: Severity::Major,
    patterns: "
        + vehicle:@vehicle!whispers!echo!facade!residue!well!embrace!pull!layer!thread!void!\
            epicentre of tenor:{@abstract|@intangible|unknown|years|decades|moment|situation|story|\
            heart!voice!word!music!distance!melody!disease!cancer}
        vehicle:thread of tenor:{@abstract|@intangible|\
            stories!conversation!thought!voice!word!music!melody}
        vehicle:weight of ( it all / everything / everything @personal @word @word*5 $ / what \
            @word @word*5 $ / {word|year|world|day|century|gaze|action|task|news|question|things|\
            event|conversation|generation|decade|mistake|stare} )
        <!@possessive|full|whole|dead|body vehicle:weight @link|@adverb*3 lift|settle|press down|\
            in? from|off|on|upon|in|onto|over|against of? ( @object !@noun / @possessive shoulders|\
            chest|heart|mind|stomach )
        vehicle:chasm|gulf|rift|wall|void|divide ( @link|@adverb*4 grow|widen|open|form|stretch|\
            yawn up? between @object / between them|us @link|@adverb*3 grow|widen|deepen|yawn|\
            stretch )
        + vehicle:distance|gap ( @link|@adverb*4 grow|widen|open|form|stretch|yawn up? between \
            @object / between them|us @link|@adverb*3 grow|widen|deepen|yawn|stretch wider? ) !as|\
            shorter|smaller
        vehicle:bridge the @adjective? gap|divide|distance|chasm|gulf !with
        vehicle:void|emptiness ( left by {@noun} / ] left by / in|inside|within @possessive heart|\
            soul|chest|life )
        vehicle:hole|hollow ( left by {@abstract|@person|@name|death} / in|inside|within \
            @possessive heart|soul|life )
        vehicle:hollow in|inside|within @possessive chest
        fill the @adjective? vehicle:void
        drown|drowning|adrift|trapped|suspended|lost in a @adjective? vehicle:sea|ocean|web|\
            cycle|fog|haze|bubble|world|maze|quicksand of {@noun!@concrete}
        + <!there be|become|@comma|@dash @adverb!just!only? [ a @adjective|@gerund|@comma*3 \
            vehicle:@figurative_vehicle|blur!@past_participle ( / of|against {@noun} ) ]
        become|@comma|@dash [ a @adjective? vehicle:anchor|beacon|sanctuary|battlefield|cage|\
            prison ( !@past / of {@noun} ) ]
        vehicle:veneer|composure @link|@adverb*2 crack|crumble|slip
        + <!@concrete|@colour|its|oxygen|surgical vehicle:facade|mask|armour @link|@adverb*2 crack|\
            crumble|slip !down|over
        tenor:relationship|bond|marriage|friendship|life|world|sanity|resolve|trust|reality \
            @link|@adverb*3 fray|unravel|crumble|shatter|fracture
        cling to {hope|memory|past|belief|illusion|idea|dream|notion}
        tenor:@abstract|silence|word @link|@adverb*2 vehicle:cling to ( @object / her {@noun} )
        + @abstract|silence|presence|word|voice|laughter|mind|soul|heart|smile|grip|gaze!time!lie \
            @link|become|@adverb*2 a @adjective|@gerund|@comma*3 vehicle:@vehicle|\
            @faded_vehicle!whisper!echo!mask!@adjective ( !@noun!@verb!@function / of {@noun} )
        feel [ the @adjective? vehicle:weight|pulse|pull of \
            {@noun!@concrete!@person!@name!@apparition!thing!object!current!tide!gravity} ]
        ( carry|hold|bear a / carry its own? ) @adjective? vehicle:weight ( $ / ] that )
        + peel back|away the? vehicle:layers ( !of / of {@noun!@concrete} )
        teeter|hover|balance on the ( vehicle:brink|verge of {@noun!@concrete} / vehicle:edge of \
            {@generality|@intangible|sleep|collapse|death|ruin|disaster} )
        vehicle:seed of tenor:{@abstract}
        @abstract|silence be a living|physical|tangible @comma? breathing? thing|presence|force|\
            entity
        + @comma|@dash [ a @adjective|@gerund!@colour!faint!weak!distant!woollen @adjective|\
            @gerund|@comma*2 vehicle:echo|heartbeat|pulse|thread|dance|undercurrent|shield|\
            backdrop|blanket ( $ / ] in|against|that|to|between / of {@noun} / of @noun and \
            {@noun} )
        darkness|shadow|ice|cold @link|@adverb*2 vehicle:@seizing_verb around|into|over|through|\
            in? @possessive heart|soul
        sweet|cold|icy|dark vehicle:release|embrace|grip|kiss|hand|finger of tenor:death|\
            oblivion|sleep|night|fear|dread|terror
        tenor:death|night|darkness|sleep 's sweet|cold|icy|dark? vehicle:embrace|grip|grasp|kiss
        + invisible|unseen|fragile|tenuous|delicate vehicle:thread|tether|barrier|wall|weight ] \
            that|between|of|connecting
        vehicle:thread|tether that? @adverb|have*2 bind|connect|tie|hold|tether|link @object ( \
            !@noun together? / @abstract|heart|soul? to {@noun} / @abstract|heart|soul? to @object )
        vehicle:wall|barrier|dam|shell|fortress|armour|defences that? @personal|@name have|'d ( \
            @adverb*2 / spend @word*3 ) build|erect|construct up? ( around @reflexive / around \
            @possessive heart / between them|us )
        vehicle:crack in @possessive|the @adjective|@adverb|@past_participle*2 facade|armour|\
            composure|veneer|relationship|marriage|resolve ( !of / of {@noun!@concrete} )
        growing|widening|unbridgeable|emotional vehicle:chasm|rift|gulf|distance|divide between \
            them|us
        vehicle:storm|war|battle|fire|tempest ( / of {@abstract} ) @link|@adverb*2 rage|brew|burn \
            ( within|inside of? @object / in @possessive mind|heart|soul|chest|eyes )
        vehicle:anchor|tether|ground @object to|in ( reality / the present|moment|past )
        tenor:@abstract|silence|word!time!life @link|@adverb*2 vehicle:press|bear down? on|upon|\
            against @object $
        tenor:@abstract|future|past!time!life @link|@adverb*2 vehicle:loom ( large / over @object \
            / over her {@noun} / ahead )
        cast a long? vehicle:shadow over {@abstract|day|evening|conversation|family}
        heavy|laden|weighed down? with|by the vehicle:weight of {@noun!@concrete}
        <!the tenor:sanity|mind|reason @link|@adverb*2 slip|unravel|splinter|snap away? $
        vehicle:descent|spiral|plunge into tenor:madness|insanity|despair
        vehicle:brink|edge|verge of tenor:madness|insanity|sanity
        vehicle:jaws|clutches|claws of tenor:death|madness|despair|evil
        vehicle:sea|ocean of faces|people|strangers|bodies|humanity
        vehicle:dance of @adjective? @noun!@person!@name!@concrete and @noun
        a animation:living @comma breathing @noun!@person
        caught|trapped|tangled up? in a|the @adjective? vehicle:web|whirlwind|tug|current|undertow|\
            crossfire|cycle|limbo of {@noun!@concrete} ( / and @abstract )
        precarious|fragile|uneasy vehicle:balance|dance|equilibrium ( ] of|between / of|between \
            {@noun} and {@noun} )
        leave a lasting|permanent vehicle:imprint|mark|scar ] on ( !@determiner|@possessive / her \
            $ / {@noun!@concrete} )
        become one with the @noun!@person
        @abstract|silence|word @link|@adverb*2 vehicle:weigh heavy|heavily
        vehicle:fracture|fray|mend|salvage|sever ( @possessive|the @adjective? bond / their|our \
            @adjective? connection )
        @possessive [ vehicle:fractured|frayed|shattered|tangled bond|relationship|psyche|soul|\
            emotions|past|trust ]
        + vehicle:armour|shield|bulwark|buffer against {@abstract|world|storm}
        vehicle:chip away at {@abstract|@intangible|facade|armour|defences|spirit|sense}
        vehicle:spark|ignite|kindle a @adjective? fire|flame|spark in|within|inside ( @object \
            !@noun / her @body|soul|mind )
        vehicle:window into {@abstract|soul|world|mind}
        tenor:@abstract|silence!time!life!lie @link|@adverb*2 vehicle:chip|eat|wear away at {@noun}
        heavy with the vehicle:burden of {@noun}
        carry|shoulder|bear the @adjective? ( vehicle:burden of {@noun!@concrete!@person} / \
            vehicle:scars of {@generality|@intangible|war!disease!illness!cancer} )
        vehicle:cracks|fissures @link|@adverb*2 show|appear|form|widen in @possessive|the \
            {@abstract|facade|armour|marriage}
        @possessive!its!'s!their!whose [ @adverb? @past_participle? vehicle:walls|defences|armour|\
            facade|mask @link|@adverb*3 ( crumble|dissolve|melt / fall away ) ]
        vehicle:gulf|chasm|rift between them|us
        tenor:@abstract|silence!time!life!lie @link|@adverb*2 vehicle:wrap|coil itself? around ( \
            @object / her {@noun} )
        unravel the @adjective? vehicle:threads|knots|layers|tangle ( $ / of {@noun!@concrete} / ] \
            that )
        vehicle:piece together the @adjective? fragments|puzzle|pieces ( !of / of \
            {@noun!@concrete} / ] of what )
        + vehicle:echo of tenor:{@abstract}
        + vehicle:abyss|cloud|flame|fragment|sea|shadow|storm|veil|wall|depths|foundation|grip|\
            current|rhythm|realm|ashes|ruins|chains|corners|gulf|torrent|geography of \
            tenor:{@abstract|silence|unknown|mind|soul|self|marriage!life!time}
        + a vehicle:sea|ocean|mountain|whirlwind|maze|labyrinth|patchwork|barrage|tangle|blur of \
            @adjective? @plural!@concrete
        a vehicle:bridge|thread|mirror|key|anchor|blanket|shield|spark|void ( between two? worlds|\
            cultures|generations / that @word*6 @abstract!time!lie !@concrete )
        + emotional|mental|moral|ideological vehicle:@vehicle|@faded_vehicle|baggage|toll|\
            territory|playground!depth!map!language!warmth!boundary!embrace!whisper!melody
        vehicle:storm|fire|void|demons|war|tempest ( / brewing|raging ) inside|within of? @object $
        vehicle:weight of {@noun!@concrete!@name!@person!@apparition!@weather!thing!object} @link|\
            @adverb*2 press|settle|bear|sink|hang|crush down?
        vehicle:fabric of {world|community|society|family|town|city|universe|day}
        the very? vehicle:foundation|anchor|glue|thread|rock that @link|@adverb*3 hold|bind|keep ( \
            @object !@concrete / it all / everything / {@generality|@intangible|family|group|\
            community} ) all? together|steady|sane?
        the very? vehicle:foundation|rock upon|on which ( {@generality|@intangible|family} @link*2 \
            built / @personal have|'d? built {@generality|@intangible|family} )
        @comma [ each @adjective? @noun|one ( / @preposition {@noun} ) a @adjective|\
            @past_participle|@comma*3 each:@vehicle|@faded_vehicle|@stock_vehicle|@plain_vehicle ( \
            / of {@noun} ) ]
        vehicle:@vehicle|@ornament!layer of @adjective? @noun!@concrete and @adjective? \
            tenor:@abstract
        a vehicle:void that @word*4 could|would never? ever? fill
        a|@possessive gilded vehicle:cage
        + @comma|and|feel|let|under|beneath|with|by [ the vehicle:weight of \
            {@noun!@concrete!@name!@person!@function!@apparition!@weather!thing!object} ]
        + be|become|find|provide|offer [ a? @adjective? vehicle:sanctuary|refuge|haven from \
            {@generality} ]
        + the vehicle:depths|edges|remnant|confines|burden of {@abstract|self!life!time}
        a @adjective? vehicle:dance|tango|waltz|ballet between|with {@generality|man|light} ( / \
            and {@noun} )
        a @adjective? vehicle:tango|waltz|ballet of {@generality}
        become|be @adverb? @possessive [ safe|guiding|north|only? vehicle:lifeline|anchor|rock|\
            compass|harbour|oxygen|lighthouse|lodestar|sanctuary|armour ] ( $ / in|through|against )
        <!there be|like|as|@comma [ a @adjective? vehicle:breeze on a summer 's? day
        this|that|a @adjective|@comma*3 vehicle:chapter in|of @possessive life|lives
        ripple effect
        a @adjective? vehicle:weight that @word*2 not|never be there before?
        + a @adjective|@gerund? vehicle:blanket|shroud|thread|mask|wedge|chasm|wall ( that @link*2 \
            snap / that @link*2 wrap|smother|bind|separate|divide around? @object !@noun / tying|\
            binding|driving|hiding @object !@noun together|apart? / tying|binding|hiding her \
            {@abstract|heart|soul} )
        vast|unbridgeable|growing|widening @comma? @adjective? vehicle:divide|chasm|gulf|rift $
        years|decades of vehicle:baggage
        <!@preposition|@determiner|@possessive|@adjective !that tenor:{@abstract|@intangible|\
            heart!diagnosis!secret!dream!memory!time!lie!thought!choice!word} ( / between them|us \
            ) have|would|@adverb*2 be|become @adverb? a|@possessive @adjective|@gerund|@comma*3 \
            vehicle:@vehicle|shadow|wall|flame|cloud|chain|thief|wound|thorn|weapon|drum!whisper ( \
            !@noun!@verb!@function / or|and a @vehicle / of {@noun} )
        tenor:face|hand|body|skin|eye|wrinkle|palm have|@adverb*2 be|become? @adverb? a \
            @adjective? vehicle:map|roadmap|canvas|landscape|battlefield|prison|cage|traitor|\
            fortress|ledger|atlas|storm|ocean|well ( $ / of {@noun!@name} )
        be|become|@comma @adverb? [ the @adjective? vehicle:rock|anchor|pillar|glue|backbone|\
            heartbeat|bedrock|cornerstone|light|heart|currency|language of @possessive @adjective? \
            family|life|home|household|marriage|world|soul|love|childhood ]
        be|become|@comma|@dash [ a @adjective? vehicle:wound|scar that @word*3 heal|close|reopen|\
            fade|fester ] !in|within|quickly|badly
        be|become|@comma|@dash [ a @adjective*2 ( vehicle:bridge|thread|tether|window between|to|\
            into|across {@abstract|world|generation|year} / vehicle:door|portal|doorway between|to|\
            into {@abstract!time!reality} ) ( / and {@noun} ) ]
        + @comma|@dash [ a @adjective|@gerund|@comma*3 \
            vehicle:@vehicle!@concrete!whisper!echo!ghost!layer!crack!@weather ( of|against|in|\
            amid {@abstract|@intangible|@darkness|world} / ] @period ) ]
        broken|shattered|scattered|missing|jagged|sharp|raw|frayed|tattered|charred vehicle:piece|\
            edge|shard|fragment|remains|remnant|skeleton of tenor:{@abstract|@intangible|heart|\
            self!music}
        @adjective? <!left|right vehicle:corner|chamber|recess of @possessive tenor:heart|soul|\
            memory
        tenor:@abstract|@intangible!time ( / between them|us ) @link|@adverb*3 harden|calcify|\
            crystallise|solidify|grow|turn|thicken|widen into a @adjective? vehicle:@vehicle|wall|\
            stone|knot|weapon
        vehicle:road|path to|towards tenor:recovery|healing|reconciliation|forgiveness|redemption|\
            acceptance
        a blank vehicle:canvas|slate ] ( waiting / on|upon which )
        the beating vehicle:heart of {@noun!@person!@animate!@apparition}
        + @comma [ @possessive @adjective|@noun? @noun!@past a @adjective|@gerund|@comma*3 \
            vehicle:@collective_vehicle|@figurative_vehicle|shield|anchor|beacon|barrier|fortress|\
            sanctuary|bridge|weight|dagger|mask|veil|thread|knot|map|stone|chorus|shadow|net ( $ / \
            of|to|against|in|amid|over {@noun} ) ]
        hollow|empty|pale|mere? vehicle:shell|shadow|ghost|husk|echo of the @adjective|@comma*3 \
            @person @personal ( have|'d? @adverb? be|know / used to be|know )
        the very? vehicle:core|essence|fibre|marrow of @possessive tenor:being|identity|soul
        + vehicle:@collective_vehicle of \
            {@noun!@concrete!@name!@person!@colour!@weather!@light!@plural}
        vehicle:@vehicle|@faded_vehicle!@concrete!language!portrait!relic of the|a|@possessive \
            @adjective|@past_participle? tenor:past !@noun|@number|few!@past
        + <!@preposition|@determiner|@possessive|@adjective !that tenor:{@emotion|@intangible|\
            heart|absence|\
            trust!@fear!worry!concern!hope!passion!surprise!diagnosis!illness!disease} have? be|\
            become? a @adjective|@comma*3 vehicle:@plain_vehicle !@noun!@verb!@function
        vehicle:walls|facade @personal have|'d so? carefully build|construct @link*2 crumble|crack
        be|like [ a vehicle:dagger|knife|punch to|through @possessive|the heart|gut ]
        + the vehicle:dam inside|within @object @adverb? break|burst
        + vehicle:scars|wounds that? ( no one else? can|could see / never|not @adverb? heal / \
            would never @adverb? heal )
        + vehicle:vessel|repository|container for tenor:{@abstract}
        + vehicle:ghost of a|@possessive smile|perfume|touch|laughter|kiss
        ( smell|taste|reek / @smell_noun ) of|like @adjective|@past_participle? @noun ( / @comma|\
            and @adjective? @noun ) @comma? and @adjective|@past_participle? blend:@abstract|\
            home!time!life
        + vehicle:sting|layers|puzzle|wreckage of tenor:{@abstract|self!complexity!life}
        vehicle:weight|tapestry|web|labyrinth|maze|prison of tenor:{@abstract|@intangible|unknown|\
            years|decades|moment|situation|story|heart!voice!word!music!distance!melody}
    ",
    select_matches: select_all,
    reasons: &[
        "{?tenor}In “{quote}”, “{vehicle}” is a figure that could be pinned on almost anything. It \
         sounds deep and stays general. Replace it with what is true of this case alone.",
        "{?tenor}“{quote}” has the sound of an image and none of the force. The reader translates \
         it back into a plain statement and gains nothing on the way. Drop it and let something \
         literal carry the point.",
        "{?each}“{quote}” tacks on a metaphor to make each item momentous. The construction is a \
         mannerism, and the strain shows. Cut the tag.",
        "“{quote}” rests on a metaphor so worn that the reader no longer sees it. Dark fiction \
         lives on the literal. Say plainly what you mean by it.",
        "“{quote}” leans on a familiar figure of speech. The reader takes the point and feels \
         nothing. Put a fact in its place.",
        "The figure in “{quote}” is too familiar to work as an image. What is left is only \
         emphasis. Cut it and rely on concrete detail.",
        "{?blend}“{quote}” slips “{blend}” in among things that a nose or tongue could detect. The \
         trick is so common that it reads as a pose. Keep to what can really be smelled or tasted.",
        "{?animation}“{quote}” insists that the thing is alive, with the two adjectives that \
         everybody uses. Insisting brings nothing to life. Cut them and show what it does.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_weight_of_an_abstraction() {
        assert_quotes(
            &RULE,
            "She bore the weight of their silence.",
            &["weight of their silence"],
        );
    }

    #[test]
    fn accepts_plain_statement() {
        assert_no_finding(&RULE, "Neither of them spoke until Lent.");
    }

    #[test]
    fn accepts_literal_weight() {
        assert_no_finding(&RULE, "She bore the weight of the coffin.");
    }

    #[test]
    fn flags_abstraction_equated_with_a_stock_vehicle() {
        assert_quotes(
            &RULE,
            "The silence was a heavy blanket.",
            &["The silence was a heavy blanket"],
        );
    }

    #[test]
    fn accepts_literal_beacon() {
        assert_no_finding(&RULE, "The light that they saw was a beacon.");
    }

    #[test]
    fn flags_abstraction_after_own() {
        assert_quotes(
            &RULE,
            "He sank under the weight of his own expectations.",
            &["weight of his own expectations"],
        );
    }

    #[test]
    fn flags_abstraction_equated_with_an_everyday_thing() {
        assert_quotes(&RULE, "Illness was a thief.", &["Illness was a thief"]);
    }

    #[test]
    fn accepts_inverted_sentence_of_location() {
        assert_no_finding(&RULE, "In the distance was a lighthouse.");
    }

    #[test]
    fn flags_abstraction_listed_as_a_smell() {
        assert_quotes_among_faults(
            &RULE,
            "The room smelled of sherry and secrets.",
            &["smelled of sherry and secrets"],
        );
    }

    #[test]
    fn flags_inflected_verb_that_is_also_a_noun() {
        assert_quotes(
            &RULE,
            "It chipped away at her resolve.",
            &["chipped away at her resolve"],
        );
    }

    #[test]
    fn accepts_weight_of_a_body() {
        assert_no_finding(&RULE, "His weight pressed against me.");
    }

    #[test]
    fn accepts_literal_hole_in_a_chest() {
        assert_no_finding(&RULE, "Blood ran from the hole in his chest.");
    }

    #[test]
    fn accepts_literal_layers() {
        assert_no_finding(&RULE, "She peeled back the layers of wallpaper.");
    }

    #[test]
    fn accepts_literal_portal() {
        assert_no_finding(&RULE, "It was a portal to another world.");
    }

    #[test]
    fn quotes_the_object_of_a_relative_clause() {
        assert_quotes(
            &RULE,
            "She was the glue that held her family together.",
            &["the glue that held her family together"],
        );
    }

    #[test]
    fn accepts_void_as_an_adjective() {
        assert_quotes_among_faults(&RULE, "The letter was void of feeling.", &[]);
    }
}
