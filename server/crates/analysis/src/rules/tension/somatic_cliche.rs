//! Feeling is shown by a pounding heart, cold blood or another standard symptom.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::{Evidence, Match};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "somatic_cliche",
    dimension: Dimension::Tension,
    title: "The body’s stock replies",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        <!the organ:@pulse ( / feel like it ) @link|@adverb|about*3 ( \
            @pulse_verb!beat!throb!tighten / go|pump|@pulse_verb so|even|a|little|bit|much|\
            @intensifier*3 @pulse_manner / @pulse_verb more @pulse_manner / miss a beat / \
            @pulse_verb @pulse_manner and @pulse_manner / @pulse_verb like crazy|mad ) ( / a beat \
            / in|inside|into|to|from|against|through|out of? @possessive chest|ribs|ears|throat|\
            ribcage|stomach|feet )
        pounding|racing|hammering|thudding|thumping organ:@pulse
        heart @link|beat|stuck|lodged*2 in @possessive throat|mouth|ears
        <!his|her|'s|their|the|its|whose heart ( / feel like it have? ) @adverb|about|all|but*2 \
            stop ( dead|cold? $ / ] when|as / ] for a )
        + heart @link? heavy
        blood ( / in @possessive body|veins ) @link|@adverb*2 ( run|go|turn|grow ice|icy? cold / \
            turn to|into ice / freeze|boil|curdle !in|on / freeze|boil|curdle in @possessive|the \
            veins|body / freeze|boil|curdle in @emotion )
        blood|colour @link|@adverb*2 ( drain|rush from / drain|rush|go out of / leave ) {face|\
            cheeks}
        blood|pulse @link|@adverb*2 pound|rush|roar|pump @adverb? in|through|to @possessive ears
        organ:stomach|gut|insides @link|@adverb*3 @gut_verb ( / over $ / to|into ice|water|lead|\
            stone )
        + turn|churn @possessive stomach
        heart|stomach|gut @link? give|do a? @adjective|@comma*3 flip? @gut_motion
        ( knot|pit|butterflies|lump|tightness|ache|weight|flutter|hollow _*2 in / knot|pit|\
            tightness|flutter of ) @possessive stomach|throat|gut|chest
        sick to @possessive stomach
        + throat|chest @link|@adverb*2 tighten|constrict|clench|tight|ache|heave !from
        mouth|throat @link|@adverb*2 go|turn|run @adverb|bone? dry
        bile|vomit @link*2 rise ( / up? in|to|into? @possessive throat )
        breath @link|@adverb|get*2 catch|hitch|quicken|stuck ( $ / in @possessive throat|chest / ] \
            as|when|at )
        ( / let out a|the / release a|the ) breath that? @personal do|have not @adverb? know|\
            realise ( / @personal @link|'d*2 holding )
        breath|breathing @link? come out? in @adjective|@comma|and*3 gasp|burst|pant|gulp|huff|\
            rasp|sob|spurt
        + <!the|@concrete knees|legs @link|@adverb*3 ( buckle|wobble / go|feel|grow|turn to|into|\
            like? weak|water|@limb_substance / give out )
        + hand|finger|lip|voice|body @link|@adverb*3 tremble|quiver|shaking ( $ / slightly / so? \
            @symptom_degree / so bad|hard|much / ] as )
        ( palms @link|@adverb|grow|get|become*3 sweat|sweaty|slick|clammy / hands @link|@adverb|\
            grow|get|become*3 sweating|sweaty / hands be? slick with sweat )
        shake|tremble|sob|shiver|cry|weep|sweat @symptom_degree!badly!violently
        ( cold sweat / break out in|into a cold? sweat )
        ~ bead of sweat
        knuckles @link|turn|go*2 white|whiten
        + tears:tear @link|@adverb*3 stream|roll|well|prick|sting|spill|slide|slip|trickle|pour|\
            run|blur|fill|form|fall|flow|drip|build|pool|swell|escape|leak ( @adverb|up|out? down|\
            up|in|at|from|of? the|corner|side|of*3 @name? @possessive @adjective? face|cheek|eyes|\
            vision / <!run up )
        eyes @link|@adverb*2 well|brim|glisten|sting ( up / with @adjective|unshed? tears )
        single|lone|solitary tears:tear ( !in / in @possessive eye )
        unshed tears:tears
        blink|fight|choke|hold back the? tears:tears
        eyes @link|@adverb*2 ( widen / go|grow|get|become @adverb? wide|wider|big|huge )
        + <!the|@concrete jaw|mouth @link|@adverb*2 ( drop / hang|fall open / hit the floor )
        adrenaline @link|@adverb*2 pump|course|surge|rush
        + rush|surge|burst|shot of adrenaline
        + course through @possessive veins
        searing|blinding|excruciating pain:pain
        + shooting pain:pain
        face @link|@adverb*2 ( drain of all? colour|blood / lose all its? colour / go|turn \
            completely|ghost|sheet|paper? white|pale )
        heart @link|@modal|@adverb|feel|like|as|if|though|it|going|about|ready*8 ( explode $ / to|\
            would|might burst $ / beat|leap|jump|burst|pop|explode right? out|through of? \
            @possessive chest )
        + ( burst|break down? in|into tears / burst out crying )
        break down ( crying|sobbing / and cry|sob )
        stop @possessive heart $
        @possessive whole|entire body @link|@adverb*3 ( shake|tremble|tense|freeze / go numb|cold|\
            stiff|rigid )
        + @personal|@object|@name|@person|@body|@comma|and|there @link|@adverb*3 [ shake|tremble|\
            shiver so? violently ]
        + shake|tremble|shiver ( from head to toe / in @possessive boots )
        + eyes @link|@adverb*2 fill up? with tears:tears
        + with tears in @possessive eyes
        ~ shaky|wobbly legs|voice|breath
        scream|word|voice|cry|sob|laugh|laughter @link|@adverb|get*2 catch|die|stick|lodge|trapped|\
            build|rise up? in @possessive throat
        heart @link|try|@adverb|about*4 escape|burst|break|tear|hammer|punch free|out? from|\
            through|of? @possessive chest|ribs|ribcage
        icy|cold|invisible hand|fist|finger|claw ( / of @emotion ) @link|@adverb*2 grip|clutch|\
            squeeze|close|seize|wrap at|around? @possessive heart|throat|stomach|insides|gut
        + blood @link|@adverb*2 ( chill / thunder|sing|throb|drum in @possessive ears|temples )
        hear|feel @possessive own? heartbeat|pulse in @possessive ears|throat
        air|breath|wind @link|@adverb*2 knock|rush|drive|leave|suck|whoosh ( out of / from / ) \
            @possessive lungs
        knock the wind|breath|air out of @object
        forget|dare how? to breathe
        fight|resist|suppress|swallow back|down? the urge to vomit|gag|retch|scream|run|cry
        taste|swallow back|down? the? bile
        @possessive [ gorge @link? rise ]
        stifle|suppress|swallow|muffle|smother a scream|sob|gasp|shriek
        bite|choke|hold back a scream|sob|gasp|cry
        sob|tremor|shudder|shiver @link|@adverb*2 rack|wrack|shake @possessive @adjective? body|\
            frame
        + hot|salty|silent tears:tears
        tear @link|@adverb*2 ( burn|cloud|flood|spring at|to|behind|in? @possessive eyes|vision \
            / threaten to spill|fall )
        + tear stained|streaked face|cheek
        legs|muscles|calves|thighs @link|@adverb*2 ( pain:scream|burning / <!be pain:burn ) $
        <!break every muscle|nerve|cell|bone in @possessive body ( / @link*2 scream|ache|tense|\
            burn|hurt )
        nerves @link|@adverb*2 fray|jangle|scream|shot|taut
        teeth @link|@adverb*2 chatter ( uncontrollably / with|in @adjective? @emotion )
        + knees @link|@adverb*2 ( knock !against|under|on|into|@determiner together? / give way )
        tongue @link? stick|cleave to the roof
        eyes @link|@adverb*2 bulge|pop out? of|from @possessive head|skull|socket
        + sheets|shirt|pyjamas @link? soaked|drenched in|with sweat
        bile @link|@adverb*2 burn|sting|fill|creep|climb|surge|flood ( / up|in|at|into*2 {@body} )
        + heat|warmth|colour|blood|blush @link|@adverb*2 flood|rush|creep|rise|bloom|flare to|into|\
            up|in? @possessive cheeks|face|neck
        hardly|barely|scarcely|not dare to breathe
        + head|vision @link|@adverb*2 swim
        legs|limbs|feet @link|feel|@adverb*2 ( like / made of / heavy as ) concrete|@limb_substance
        freeze the|@possessive blood right? in the|@possessive veins
        pounding|hammering|racing|thudding of @possessive heart
        bring a lump to @possessive|@name 's? throat
        pain:pain @link|@adverb*2 rack|wrack @possessive @adjective? body
        wake|awake @word|@comma*7 [ drenched|soaked|covered|dripping in|with sweat ]
        + ( @pulse!heart / heart rate|beat ) @link|@adverb*2 ( increase|quicken|spike|accelerate / \
            speed|pick|go|shoot up )
        stomach|gut|insides @link|@adverb*2 tie|twist|tied? itself? in|into knots
        + with ( shaking|trembling|shaky hands|fingers / a shaking|shaky hand|finger )
        + breathing|breaths @link|@adverb*2 ( quicken|hitch / speed|pick up / get|grow|become|turn \
            @adverb? heavy|heavier|fast|faster|quick|short|shallow|rapid|ragged|erratic ) ( / and \
            @adjective )
        + feel like|as if|though? @personal ( be going|about to / @modal ) ( throw up / be sick / \
            vomit|faint / pass out )
        + on the verge|brink|edge of ( tears / a panic attack )
        + tears begin|start|threaten to? fall|flow|stream|pour|form $
        sweat bullets
        @pulse rate? @link|@adverb*3 go|beat|race|pound at? ( a? @number? mile|times|beats a|per \
            hour|minute|second / crazy|wild / out of control / through the roof )
        feel like|as if|though? @personal|someone @auxiliary|just|get*3 punch|kick @object? in the \
            stomach|gut|chest
        + hands|legs|knees @link|@adverb*2 ( not stop shaking|trembling / shake|tremble so hard|\
            much|bad|badly )
        tears:tears @link|@adverb*2 stream|well|prick up? ( down|in|at? / at the corners of ) \
            @possessive face|cheek|eyes
        turn @possessive blood to|into ice
        quake in @possessive boots
        white knuckle|knuckled grip
        body @link? rack|wrack with|by sobs
        + voice @link|@adverb*2 crack|break|catch!broken ] $
        + throat @link|@adverb*2 close up
        + hand fly to @possessive mouth|throat|chest
        + the rising bile
        + with ( a|@possessive trembling hand / shaky arms )
        + run on pure? adrenaline
        heart nearly|almost stop $
        + something @adverb? twist|tighten|clench|loosen @adverb? in @possessive chest|gut|stomach
        jaw @adverb? hit the floor
        @adjective? knot of @emotion @link|@adverb*2 form|tighten|twist|settle in @possessive \
            stomach|gut|chest
        + pain:pain|agony @link|@adverb*2 shoot|sear|lance|rip|explode|stab|tear|surge|flare \
            through|up|down|in ( @object $ / {@body} )
        + @comma [ @possessive? eyes wide ] $
    ",
    select_matches,
    reasons: &[
        "{?organ}“{quote}” is one of fiction’s standard bodily reactions. It could belong to any \
         character, so it tells nothing about this one. Show a reaction that is theirs alone.",
        "{?organ}“{quote}” takes a reading from the same organ that every story consults. The \
         reader notes the result and feels nothing. Keep them looking at the cause.",
        "{?tears}“{quote}” gives tears in the words that always come with them. Tears so familiar \
         move nobody. Show what the person does, or tries not to do.",
        "{?pain}“{quote}” is pain in its standard wording, and it does not hurt to read. Say \
         exactly what it is like, or what it stops the person doing.",
        "“{quote}” is a symptom that fiction has given to too many characters. The reader \
         recognises it and does not feel it. Find the detail that belongs to this body alone.",
        "“{quote}” describes the body in stock terms. It would fit anyone, so it brings the reader \
         no closer to this person. Be exact, or leave the body out of it.",
        "“{quote}” has been written so often that it is read as shorthand and not felt. Give a \
         particular sensation or act, or none.",
    ],
};

/// A first-person witness whose prose has no other fault may report one symptom in plain words.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    if let [only] = matches.as_mut_slice()
        && document.has_category(&only.span, Category::PlainSymptom)
        && document.follows_category(&only.span, Category::FirstPerson)
    {
        only.evidence = Evidence::Contextual;
    }
    matches
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_standard_symptom() {
        assert_quotes(&RULE, "Ada’s blood ran cold.", &["blood ran cold"]);
    }

    #[test]
    fn flags_repeated_symptoms_in_first_person() {
        assert_quotes(
            &RULE,
            "My heart pounded. My stomach churned.",
            &["heart pounded", "stomach churned"],
        );
    }

    #[test]
    fn accepts_particular_reaction() {
        assert_no_finding(&RULE, "Ada began to count the spoons.");
    }

    #[test]
    fn accepts_one_symptom_in_first_person() {
        assert_no_finding(&RULE, "Whenever it fell upon me, my blood ran cold.");
    }

    #[test]
    fn flags_intensified_symptom() {
        assert_quotes(
            &RULE,
            "Her heart is beating so fast.",
            &["heart is beating so fast"],
        );
    }

    #[test]
    fn flags_suppressed_cry() {
        assert_quotes(&RULE, "She stifled a scream.", &["stifled a scream"]);
    }

    #[test]
    fn flags_symptom_with_a_named_possessor() {
        assert_quotes(
            &RULE,
            "Colour left Ada’s face.",
            &["Colour left Ada’s face"],
        );
    }

    #[test]
    fn flags_heart_that_misses_a_beat() {
        assert_quotes(&RULE, "Her heart missed a beat.", &["heart missed a beat"]);
    }

    #[test]
    fn quotes_the_relative_clause_after_breath() {
        assert_quotes(
            &RULE,
            "She let out a breath she didn’t know she was holding.",
            &["let out a breath she didn’t know she was holding"],
        );
    }

    #[test]
    fn accepts_anatomical_hollow() {
        assert_no_finding(&RULE, "She kissed the hollow of his throat.");
    }

    #[test]
    fn accepts_furniture_legs() {
        assert_no_finding(&RULE, "The chair legs wobbled.");
    }

    #[test]
    fn accepts_chattering_from_cold() {
        assert_no_finding(&RULE, "Her teeth chattered in the wind.");
    }
}
