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
        @pulse @link|@adverb*3 ( @pulse_verb!beat!throb!tighten / beat faster|wildly|rapidly|\
            furiously|harder / beat so fast|hard|loud ) ( / a beat / in|against|out of? \
            @possessive chest|ribs|ears|throat|ribcage )
        pounding|racing|hammering|thudding|thumping @pulse
        heart @link? in @possessive throat|mouth
        heart @adverb? stop $
        + heart @link? heavy
        blood @link|@adverb*2 ( run|go|turn ice|icy? cold / turn to ice / freeze|boil|curdle )
        blood|colour @link|@adverb*2 drain ( from / out of ) @possessive face|cheeks
        blood|pulse @link|@adverb*2 pound|rush|roar @adverb? in|through @possessive ears
        stomach|gut|insides @link|@adverb*3 @gut_verb
        turn|churn @possessive stomach
        heart|stomach|gut give a @adjective|@comma*3 lurch|flip|flutter|twist|jolt
        knot|pit|butterflies|lump|tightness|ache|weight|flutter|hollow _*2 in|of @possessive \
            stomach|throat|gut|chest
        sick to @possessive stomach
        ~ throat|chest @link|@adverb*2 tighten|constrict|clench|tight|ache|heave
        mouth|throat @link|@adverb*2 go|turn|run @adverb|bone? dry
        bile @link*2 rise
        breath @link|@adverb*2 catch|hitch|quicken ( $ / in @possessive throat|chest / ] as|when|\
            at )
        breath @personal do|have not @adverb? know|realise ( / @personal @link|'d*2 holding )
        breath|breathing come in @adjective|@comma*3 gasp|burst
        knees|legs @link|@adverb*3 ( buckle|wobble / go|feel|grow|turn to|like? weak|jelly|lead|\
            rubber / give out )
        ~ hand|finger|lip|voice|body @link|@adverb*3 tremble|quiver|shaking ( $ / slightly|\
            uncontrollably|violently / ] as )
        palms @link|@adverb|grow*2 sweat|sweaty|slick|clammy
        shake|tremble|sob|shiver|cry uncontrollably
        cold sweat
        ~ bead of sweat
        sweat @link|@adverb*3 bead|drip|trickle|pour|roll|run @adverb? on|down|from
        knuckles @link|turn|go*2 white|whiten
        tear @link|@adverb*3 stream|roll|well|prick|sting|spill|slide|trickle|pour|run|blur|fill ( \
            @adverb? down|up|in|at? @possessive @adjective? face|cheek|eyes|vision / up )
        eyes @link|@adverb*2 well|brim|glisten|sting ( up / with @adjective|unshed? tears )
        single tear
        unshed tears
        blink|fight|choke|hold back the? tears
        eyes @link|@adverb*2 ( widen / go|grow wide )
        jaw|mouth @link|@adverb*2 ( drop / hang|fall open )
        adrenaline @link|@adverb*2 pump|course|surge|rush
        rush|surge|burst|shot of adrenaline
        course through @possessive veins
        searing|blinding|excruciating|shooting pain
        + pain @link|@adverb*2 shoot|sear|rip|explode|surge through|up|in @possessive|@object @body?
        face @link|@adverb*2 ( drain of colour|blood / go|turn white|pale )
        heart @link|feel|like|as|if|it|going|about|ready*7 explode
        + burst|break down? into tears
        break down crying|sobbing
        stop @possessive heart $
        heart @link|@adverb|nearly*3 ( beat|leap|jump|burst out of @possessive chest / beat a \
            mile a minute )
        @possessive whole|entire body @link|@adverb*2 shake|tremble|tense|freeze
        + shake|tremble|shiver violently
        + eyes @link|@adverb*2 fill with tears
        + with tears in @possessive eyes
        ~ shaky legs|voice
        scream|word|voice|cry|sob @link|@adverb*2 catch|die|stick in @possessive throat
        heart @link|try|@adverb|about*4 escape|burst|break|tear|hammer|punch free|out? from|\
            through|of? @possessive chest|ribs|ribcage
        icy|cold|invisible hand|fist|finger|claw ( / of @emotion ) @link|@adverb*2 grip|clutch|\
            squeeze|close|seize|wrap at|around? @possessive heart|throat|stomach|insides|gut
        + blood @link|@adverb*2 ( chill / thunder|sing|throb|drum in @possessive ears|temples )
        hear|feel @possessive own? heartbeat|pulse in @possessive ears|throat
        breath|breathing come in @adjective|@comma*3 pant|gulp|huff|rasp|sob|spurt
        air|breath|wind @link|@adverb*2 knock|rush|drive|leave|suck|whoosh ( out of / from / ) \
            @possessive lungs
        knock the wind|breath|air out of @object
        forget|dare how? to breathe
        fight|resist|suppress|swallow back|down? the urge to vomit|gag|retch|scream|run|cry
        taste|swallow back|down? the? bile
        gorge @link? rise
        stifle|suppress|swallow|muffle|smother a scream|sob|gasp|shriek
        bite|choke|hold back a scream|sob|gasp|cry
        sob|tremor|shudder|shiver @link|@adverb*2 rack|wrack|shake @possessive @adjective? body|\
            frame
        + hot|salty|silent tears
        tear @link|@adverb*2 ( burn|cloud|flood|spring at|to|behind|in? @possessive eyes|vision \
            / threaten to spill|fall )
        + tear stained|streaked face|cheek
        legs|muscles|calves|thighs @link|@adverb*2 scream|burn $
        every muscle|nerve|cell|bone in @possessive body
        nerves @link|@adverb*2 fray|jangle|scream|shot|taut
        teeth @link|@adverb*2 chatter ] with|in|uncontrollably
        knees @link|@adverb*2 ( knock / give way )
        tongue @link? stick|cleave to the roof
        eyes @link|@adverb*2 bulge|pop out? of|from @possessive head|skull|socket
        sheets|shirt|pyjamas @link? soaked|drenched in|with sweat
        bile @link|@adverb*2 burn|sting|fill|creep|climb|surge|flood
        + heat|warmth|colour|blood|blush @link|@adverb*2 flood|rush|creep|rise|bloom|flare to|into|\
            up|in? @possessive cheeks|face|neck
        hardly|barely|scarcely|not dare to breathe
        + head|vision @link|@adverb*2 swim
        legs|limbs|feet @link|feel|@adverb*2 ( like / made of / heavy as ) lead|jelly|concrete|\
            rubber
        + make @possessive blood run cold
        freeze the|@possessive blood right? in the|@possessive veins
        pounding|hammering|racing|thudding of @possessive heart
        bring a lump to @possessive|@name 's? throat
        pain @link|@adverb*2 rack|wrack @possessive @adjective? body
        wake|awake up? drenched|soaked|covered in sweat
        tear @link? slide|slip|roll down @name 's cheek
        + heartrate|heartbeat increase
        + heart rate increase|quicken|spike
        heart @link|@adverb*2 beat right out of @possessive chest
        heart @link? go|beat|race a million|hundred|thousand miles a hour|minute
    ",
    select_matches,
    reasons: &[
        "“{quote}” is one of fiction’s standard bodily reactions. It could belong to any \
         character, so it tells nothing about this one. Show a reaction that is theirs alone.",
        "“{quote}” is a symptom that fiction has given to too many characters. The reader \
         recognises it and does not feel it. Find what this person alone would do.",
        "“{quote}” is a stock physical response. The scene waits while it is reported, and gains \
         no tension. Keep the reader looking at the cause.",
        "“{quote}” has been written so often that it is read as shorthand and not felt. Give a \
         particular reaction, or none.",
    ],
};

/// A first-person witness whose prose is otherwise sound may report one symptom in plain words.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    if let [only] = matches.as_mut_slice()
        && document.has_category(&only.span, Category::PlainSymptom)
        && document.tokens[..only.span.start]
            .last()
            .is_some_and(|owner| owner.is(Category::FirstPerson))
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
}
