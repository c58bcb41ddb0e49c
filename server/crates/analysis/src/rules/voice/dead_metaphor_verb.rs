//! A physical verb is used of an abstraction so often that it calls up no picture.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "dead_metaphor_verb",
    dimension: Dimension::Voice,
    title: "A dead metaphor",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        + <!@determiner|@possessive|@adjective|of verb:@handling_verb idea:{@abstract|@jargon_noun|\
            challenge|demand!evil!time!life!pain!thought!lie} ( / of {@noun} )
        <!@determiner|@possessive verb:navigate through|between? {@abstract|@intangible|\
            @jargon_noun|challenge|situation|world} ( / of {@noun} )
        + <!@determiner|@possessive verb:navigate through|between? \
            {@noun!@concrete!@name!@person!@weather!@darkness!interface!way!crowd!traffic!terrain!\
            route!space!debris} ( / of {@noun} )
        + verb:grapple|wrestle with \
            idea:{@noun!@concrete!@name!@person!@apparition!@animate!thing!controls} ( / of \
            {@noun} )
        verb:delve deeper|further|deep? into ( {@noun!@concrete!@darkness} / {archive|book|journal|\
            diary} ) ( / of {@noun} )
        + <!@preposition|own idea:@abstract|rift|marriage|\
            romance!evil!magic!past!time!life!lie!pain!dream!thought ( / between them|us ) @link|\
            @adverb*3 verb:@animating_verb!@noun !@determiner|@possessive ( / into|through {@noun} )
        + <!@preposition|own idea:word ( / between them|us ) @link|@adverb*3 \
            verb:@animating_verb!@noun!echo!falter!whisper!shimmer!dance !@determiner|@possessive
        idea:danger|evil|death|doubt|fear|threat|horror|unknown @link|@adverb*2 verb:lurk
        <!@personal|@name|@person|water|sea|wave|tide|current|flame|fire|smoke|mud threaten to \
            verb:consume|engulf|overwhelm|crush|suffocate|smother|swallow|unravel|drown|shatter ( \
            @object $ / {@abstract|balance} )
        <!@concrete simmer|bubble|brew @adverb? beneath|below the surface ( $ / of \
            {@noun!@concrete} )
        + <!@concrete|@apparition|@animate|@person|something|thing lurk|run|hide|hum just? beneath|\
            below the surface ( $ / of {@noun!@concrete} )
        the key to ( verb:unlocking / verb:unlock {@noun!@concrete} )
        relationship|friendship|marriage|bond with @word*4 [ begin|start to verb:fray|unravel|\
            crumble ]
        words|story|voice @link? verb:paint a? @adjective? picture
        verb:paint a vivid|bleak|grim|rosy picture
        verb:carve out? a|@possessive own? @adjective? space|place|life|niche|moment ] ( !in|into \
            / in|into {@noun!@concrete} / in {@location} )
        verb:confront|face|battle|fight ( @possessive own|inner|personal*2 / the inner|personal ) \
            demons ] that|and|@period
        @abstract!lie!life that? [ _*2 beneath|below the surface ] $
        + beneath the surface of {@generality|exterior|conversation|banter}
        hum|buzz|vibrate|thrum with a @adjective|@comma*2 energy|tension
        + verb:haunted by the? {@generality|echo|ghost} ( / of {@noun} )
        verb:buried under|beneath years|layers|decades of {@abstract}
        build up? walls ( around @reflexive / around @possessive heart / to protect|shield|guard \
            @reflexive / to keep people|everyone|others out )
        + shed @possessive @adjective? armour
        <!@concrete|@weather crack the|@possessive @adjective? facade
        + @possessive paths @link? diverge
        stand|be|find @reflexive? at a|the @adjective? crossroads of|in {@abstract|@intangible}
        + <!@concrete stand|be|find @reflexive? at a @adjective? crossroads ] @comma
        weather life|'s|many|countless|so|their|the|share|of*4 storms
        + struggle|begin to [ find @possessive footing|stride ] !on
        stir|awaken|ignite|reignite|rekindle|spark|unlock something deep? in|inside|within @object
        seep into every pore|corner|aspect|fibre of {@generality|being}
        + that [ verb:border on {@abstract} ]
        strike fear|terror|awe into @possessive heart
        + ground|earth @link|@adverb*3 verb:shift|tilt|drop|fall out|away? from? beneath|under \
            @possessive feet
        world|universe|life @link|@adverb*3 ( verb:shift|tilt on|off / verb:spin off ) its axis
        @possessive [ idea:heart|world|soul @link|@adverb*3 verb:crack|break|shatter|splinter|\
            bleed|crumble|collapse|split ( wide? open / apart / in two / into @word*2 pieces ) ]
        something deep? in|inside|within|between ( of? @object|@name / @possessive chest ) @link|\
            @adverb*2 verb:@dissolving_verb|give|unclench|uncoil|unfurl|loosen open|way? $
        idea:years|decades ( / between them|us ) @link|@adverb*3 verb:fall|melt|peel|drop|dissolve \
            away
        + ice|wall|barrier|distance ( between them|us / around @possessive heart ) @link|@adverb*3 \
            verb:@dissolving_verb|break
        idea:@utterance|news|truth|remark|diagnosis|memory|betrayal|image @link|@adverb*2 ( \
            verb:cut|slice deep|deeper / verb:cut|slice|pierce|stab|rip|tear through|into @object \
            $ / verb:pierce|stab @possessive heart )
        idea:@utterance|lie|victory|success @link|@adverb*2 taste|turn|crumble like|of|to ash|dust \
            ( / in|on @possessive mouth|tongue )
        idea:@abstract|@intangible @link|@adverb*3 ( verb:take up residence / verb:make a|its home \
            / verb:bear fruit / verb:gather dust / verb:go up in smoke / verb:lie|lay in ruins|\
            tatters )
        @abstract|@intangible|debt|winter @word|@comma*7 [ verb:loosen|tighten|release its|their \
            grip|hold ]
        + <!@preposition|'s idea:@abstract|@intangible|age|years!thought!voice!smile have|\
            @adverb*2 verb:steal|rob|carve|etch|hollow|erode|devour|swallow|dim|poison|sculpt ( \
            @object out? $ / {@noun} )
        time|years|age|@abstract|illness have|@adverb*2 verb:carve|etch|write|leave ( itself|\
            themselves / its|their|deep? lines|mark|fingerprints|signature ) into|on|across|around|\
            in|at {@body|@facial_feature}
        verb:pour all? of? idea:{@abstract|self|soul} ( ] into / into it|them / into !@past \
            {@noun} )
        verb:carry|wear|wield idea:{@abstract|silence} like {@vehicle|@plain_vehicle|badge|coat}
        @emotion|feeling|memory @word*6 [ verb:rush|bubble|rise|boil|claw back|up? to the surface ]
        + verb:wash|chase|melt|peel away ( years of / ) idea:{@abstract|shadow|darkness|year!sin}
        verb:stitch|knit|piece|glue|sew ( @reflexive|me|us / {@abstract|family|heart|marriage} ) \
            back together
        verb:dance|tiptoe|skirt|circle around idea:{@abstract|subject|topic|issue|question}
        <!@concrete|poison|venom verb:seep|settle|burrow|ring|echo deep? into|through|in \
            @possessive @adjective? idea:soul|heart|being
        floodgates @link|@adverb*2 verb:open|burst|break
        idea:bond|friendship|love|strength|resolve be? verb:forged in|by|through {@noun}
        + <!@concrete|footstep|knock verb:ring hollow
        <!@preposition idea:@abstract|@intangible|@utterance|news|\
            moment!@emotion!time!life!lie!name!voice!smile!pain!cancer!disease!illness ( / of it \
            all? / of {@noun} ) @link|@adverb*3 verb:settle|press|sit|lodge|seep|hang|coil|bloom|\
            unfurl|course|ripple|gnaw|claw @adverb|heavy|deep|down? ( over|through|inside|within|\
            between|at @object !@noun|@adjective / in|on|against|into|at|through @possessive chest|\
            ribs|bones|gut|stomach|heart|soul|shoulders|conscience )
        idea:@utterance|truth|story!name @link|@adverb*2 ( verb:spill|tumble out|forth !of / \
            verb:spill|tumble from @possessive lips|mouth / verb:die|wither on @possessive lips|\
            tongue )
        verb:tug|pull|stir|touch at? something deep? in|inside|within @object
        idea:@abstract|@intangible|word|idea!@emotion @link|@adverb*3 verb:take root
        @abstract|years @word|@comma*8 [ come verb:rushing|flooding|roaring|crashing back ]
        light|spark|fire|warmth @link|@adverb*2 ( verb:drain|fade|go from|out of? / verb:leave / \
            verb:die|dim in / verb:return to ) @possessive eyes
        @abstract|@intangible|@reflexive|family|world @link|@adverb*3 [ ( verb:come apart / \
            verb:fray|unravel ) at|around the seams|edges ]
        + verb:cut|slice|pierce|break through? the @adjective? idea:numbness|tension|facade
        + verb:soften|dull|blunt|smooth the @adjective? edges of {@abstract|@intangible|everything}
        + verb:seep|creep|bleed into {corner|crack|crevice|aspect|fabric} of {@abstract|@intangible}
        + verb:lock|bury|tuck|bottle {@emotion} away|deep|up ( / inside|within @object? / down )
        + verb:turn the page on {@abstract}
        + memories @link|@adverb*2 verb:rise|bubble|float|swim back|up? to the surface
        + <!@concrete verb:unravel at the seams|edges
        + @personal|@name|nerves @link|@adverb*3 [ verb:fray at the seams|edges ]
        + verb:snap|pull|jolt|shake|draw @object|@name? ( out of / from ) @possessive reverie|\
            thoughts|trance|daze
        + verb:pull|snap|jolt|yank|bring @object|@name? back to ( reality / the present )
        + @possessive worlds verb:collide
        + verb:serve|act as a catalyst|bridge|backdrop|beacon|anchor for|to|between {@noun}
        idea:hope|@fear @link|@adverb*2 verb:blossom|bloom|gleam|spark|kindle in|within|inside ( \
            @object $ / @possessive mind|heart|chest )
        voice|words|tone @link? verb:drip|ooze|lace with? @adjective|@past_participle? idea:venom|\
            malice|sarcasm|menace|contempt|poison|disdain
        verb:grapple with idea:{@abstract} ( / of {@noun} )
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "Beside “{idea}”, “{verb}” is a figure of speech, and one too familiar to show anything. \
         The phrase sounds physical and stays abstract. Drop the figure and give the fact behind \
         it.",
        "“{quote}” is a metaphor that nobody sees any more. It makes the narrator sound like any \
         other, and a voice that can be predicted cannot unsettle. Say it literally.",
        "In “{quote}” a worn figure of speech is doing the work of a fact. The reader takes the \
         gist and pictures nothing. Replace it with what a witness could report.",
        "“{quote}” borrows its energy from a figure that has none left. Dark fiction lives on the \
         literal. Put it plainly.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_physical_verb_with_abstract_object() {
        assert_quotes(
            &RULE,
            "She grappled with her guilt.",
            &["grappled with her guilt"],
        );
    }

    #[test]
    fn accepts_physical_verb_with_concrete_object() {
        assert_no_finding(&RULE, "She grappled with the shutter.");
    }

    #[test]
    fn flags_animated_abstraction_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "Her resentment blossomed.",
            &["resentment blossomed"],
        );
    }

    #[test]
    fn accepts_animated_abstraction_in_prose_without_other_faults() {
        assert_no_finding(&RULE, "Her resentment blossomed.");
    }

    #[test]
    fn flags_abstraction_with_a_bodily_location() {
        assert_quotes(&RULE, "Truth sat in my gut.", &["Truth sat in my gut"]);
    }

    #[test]
    fn flags_return_from_a_reverie() {
        assert_quotes_among_faults(
            &RULE,
            "The bell snapped her out of her reverie.",
            &["snapped her out of her reverie"],
        );
    }

    #[test]
    fn accepts_physical_key() {
        assert_no_finding(&RULE, "She used the key to unlock the door.");
    }

    #[test]
    fn accepts_physical_threat() {
        assert_no_finding(&RULE, "The sea threatened to drown us.");
    }

    #[test]
    fn accepts_object_under_water() {
        assert_no_finding(&RULE, "The body lay just beneath the surface.");
    }
}
