//! Feeling is shown by a pounding heart, cold blood or another standard symptom.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::Match;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "somatic_cliche",
    dimension: Dimension::Tension,
    title: "The body’s stock replies",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        organ:@pulse @link|@adverb*3 ( @pulse_verb!beat / beat \
            fast|faster|wildly|rapidly|furiously|harder|hard ) ( / a beat / in|against|out of? \
            @possessive chest|ribs|ears|throat|ribcage )
        pounding|racing|hammering|thudding|thumping organ:@pulse
        organ:heart @link? in @possessive throat|mouth
        organ:heart @adverb? stop $
        organ:heart @link? heavy
        organ:blood @link|@adverb*2 ( run|go|turn cold / turn to ice / freeze|boil|curdle )
        organ:blood|colour @link|@adverb*2 drain ( from / out of ) @possessive face|cheeks
        organ:blood pound|rush|roar in|through @possessive ears
        organ:stomach|gut|insides @link|@adverb*3 @gut_verb
        turn|churn @possessive organ:stomach
        knot|pit|butterflies|lump|tightness|ache|weight|flutter|hollow _*2 in|of @possessive \
            organ:stomach|throat|gut|chest
        sick to @possessive organ:stomach
        organ:throat|chest @link|@adverb*2 tighten|constrict|clench|tight|ache|heave
        organ:mouth|throat @link|@adverb*2 go|turn|run dry
        bile @link*2 rise
        organ:breath @link|@adverb*2 catch|hitch|quicken ( $ / in @possessive throat|chest / \
            ] as|when|at )
        organ:breath @personal do|have not @adverb? know|realise
        organ:breath|breathing come in @adjective|@comma*3 gasp|burst
        ~ hold my|his|her|their|our|your organ:breath
        organ:knees|legs @link|@adverb*3 ( buckle|wobble / go|feel|grow|turn to|like? \
            weak|jelly|lead|rubber / give out )
        ~ organ:hand|finger|lip|voice|body @link|@adverb*3 tremble|quiver|shaking ( $ / \
            slightly|uncontrollably|violently / ] as )
        ~ trembling|shaking|shaky|sweaty|clammy organ:hands|fingers|palms|breath
        organ:palms @link|@adverb|grow*2 sweat|sweaty|slick|clammy
        shake|tremble|sob|shiver|cry uncontrollably
        cold sweat
        ~ bead of sweat
        sweat @link|@adverb*3 bead|drip|trickle|pour|roll|run on|down|from
        sweat profusely
        drenched|soaked|covered in sweat
        organ:knuckles @link|turn|go*2 white|whiten
        tear @link|@adverb*3 \
            stream|roll|well|prick|sting|spill|slide|trickle|pour|run|blur|fill ( down|up|in|at? \
            @possessive face|cheek|eyes|vision / up )
        organ:eyes @link|@adverb*2 well|brim|glisten|sting ( up / with @adjective|unshed? \
            tears )
        single tear
        unshed tears
        blink|fight|choke|hold back the? tears
        organ:eyes @link|@adverb*2 ( widen / go|grow wide )
        organ:jaw|mouth @link|@adverb*2 ( drop / hang|fall open )
        adrenaline @link|@adverb*2 pump|course|surge|rush
        rush|surge|burst|shot of adrenaline
        course through @possessive organ:veins
        every fibre of @possessive being
        searing|blinding|excruciating|shooting pain
        pain @link|@adverb*2 shoot|sear|rip|explode|surge through|up|in @possessive|@object \
            @body?
        organ:face @link|@adverb*2 ( drain of colour|blood / go white|pale )
    ",
    select_matches,
    reasons: &[
        "“{quote}” is a symptom that every character in fiction has had. It tells the reader \
         that a sensation is due and does not cause one. Find what this person alone would do.",
        "You go to “{organ}” for proof of feeling, as everyone does, and get the usual answer. \
         The reader’s own pulse does not move. Cut it and sharpen what provoked it.",
        "“{quote}” is the body on automatic. While you take the character’s readings, the threat \
         has to wait. Keep the reader looking at the cause.",
        "The reader has seen “{quote}” too often for it to register as a sensation. Give a \
         reaction that is particular, or none.",
    ],
};

/// A first-person narrator is a witness and may report one symptom.
fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    if let [only] = matches.as_slice()
        && document.tokens[..only.span.start]
            .last()
            .is_some_and(|owner| owner.is(Category::FirstPerson))
    {
        return Vec::new();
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
}
