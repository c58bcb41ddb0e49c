//! A noise is described in the words that always describe it.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::context::select_outside_similes;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_sound",
    dimension: Dimension::Atmosphere,
    title: "Sound effect",
    essay_id: EssayId::Silence,
    severity: Severity::Major,
    patterns: "
        ( blood curdling / bloodcurdling ) @noun!@function?
        ( ear piercing|splitting|shattering / earsplitting / gut wrenching ) @comma|@adjective*2 \
            @sound|@cry|@noise|@grin|sob|volume|pitch
        @copula @adverb? [ ( ear piercing|splitting|shattering / earsplitting ) $
        piercing|deafening|guttural|thunderous|agonizing scream|shriek|screech|roar|growl|wail|\
            howl|crash|bang|moan|sound|noise|boom
        bloody scream|shriek|screech
        + resounding|dull thud|crunch|crack|snap|thump|squelch
        footstep|footfall|@cry|@grin|sound|shot|gunshot|step|bang|knock @link|@adverb!be*2 echo|\
            reverberate|resonate ] @adverb? through|throughout|off|down|in|across|around \
            !@possessive
        echoing footstep|footfall
        @cry|sound|siren @link|@adverb*2 pierce|split|fill|shatter|rend|rip|tear|cut|slice \
            through? the @adjective|night? air|night|room|darkness
        + scream|shot|gunshot|voice|laughter ring out
        + soft|gentle|quiet|low|steady|distant? hum of {refrigerator|fridge|conversation|activity}
        fluorescent light @link|@adverb*2 hum|buzz
        floorboard|floor|stair @link|@adverb*2 creak|groan ] @adverb? ( under|beneath / with every|\
            each )
        <!@person|@personal|@name|@body creak|groan|scream|squeal|screech|shriek|whine @adverb? in \
            protest
        door @link? slowly creak open
        + creaking floorboard|door|stair|step
        ~ clink|clinking|clatter of {glass|cutlery|silverware|dish|plate|cup}
        padding:let out a @adjective @adjective|@comma*2 scream|shriek|screech|gasp|groan|moan|\
            growl|yelp|cry|howl|roar|whimper|wail !of
        nail on a chalkboard|blackboard
        + raspy|scratchy|gravelly|demonic|booming|guttural|distorted|disembodied ( / @comma? \
            @adjective ) voice:voice|whisper|laugh|breathing !like
        + low|deep ( / @comma? @adjective|@gerund ) growl
        + ( ragged|laboured breathing / raspy|rasping breath )
        scream|cry|shriek of agony
        twig @link? snap $
        + branch @link? snap $
        + snap|snapping|crack of a twig
        + creak|creaking of the|a @adjective? floorboard|stair
        rustle|rustling in the bushes|leaves|trees|undergrowth
        scream|cry|shriek|howl|wail|moan out? in agony
        owl|wolf|dog|coyote|crow @link? hoot|howl|bark|caw somewhere? in the distance
        creak|groan|squeal|screech on its|their? rusty|rusted hinges
        lightning flash and thunder roar|boom|crash|roll|rumble
        door @link|@adverb*2 ( groan|creak slowly / groan|squeak ) open
        ^ [ noise:bang|thud|thump|crash|boom|crack|creak|slam|crunch ] @exclamation_mark
        + ( slowly creak / creak slowly ) open
        maniacal|demonic|sinister|evil laughter
        scream|shriek|cry of pure|sheer @fear|pain|agony
        inhuman|unearthly|ungodly|unholy scream|shriek|screech|howl|wail|roar|growl
        @cry_adjective ( / @comma? @cry_adjective ) @cry
        @cry|gasp|sob|whimper @link|@adverb*2 ( escape from? / tear|rip|erupt|burst itself? from \
            ) @possessive lips|throat|lungs
        hinge @link|@adverb*2 shriek|scream|squeal|groan|screech|protest|whine ( / in protest )
        @dwelling|floorboard|timber|stair @link|@adverb*2 creak|groan and creak|groan|moan
        voice:voice|whisper|laugh _*2 like @adjective|@gerund? leaves|gravel|glass|sandpaper|stone|\
            thunder|ice|parchment
        tick|ticking of the|a @adjective|grandfather*2 clock ] echo|fill|seem
        + wet|meaty|nauseating|ominous|hollow thud|thump|crunch|squelch|smack
        bell @link? toll mournfully|ominously
        floorboard|board|floor|stair|step|wood @link|@adverb*2 creak|groan|moan|protest under|\
            beneath @possessive weight
        + ghostly|phantom|spectral|mournful|disembodied|unearthly|agonized weeping|sobbing|\
            wailing|moaning|singing|chanting|whispering|laughter|footsteps|howl|cry
        + low|dark|throaty|menacing|raspy|cold|humourless ( / @comma? @adjective ) chuckle|cackle
        + voice:voice|whisper @copula? @adverb? a @adjective|@comma*3 purr|rasp|growl|hiss|rumble
        + hoarse|harsh|strangled|choked whisper|sob|gasp|cry|scream
        + rattle|rattling|clank|clanking of chains
        + chains @link? rattle|clank
        scream|shriek|cry|howl|screech @link|@adverb*2 ring in @possessive ears
        ear|bone rattling|shaking|jarring|crunching|crushing|bleeding @sound
        voice:voice that? @copula? @adverb? @voice_adjective|low|flat and more? @voice_adjective|\
            empty
        @voice_adjective|low|flat @comma|and? @voice_adjective voice:voice|tone|laugh|whisper
        sickly|sickeningly sweet voice:voice|tone
        pitter patter
        bump in the night
        sickening ( / @comma? wet ) thud|crunch|crack|snap|thump|squelch|pop|splat|rip|tearing \
            sound|noise?
        laughter ( / and|of @noun ) @link? fill|saturate the air|room|home|house
        open with a @adjective @adjective|@comma*2 creak|groan
        animal like @cry
        + slow @comma|and? heavy|deliberate|dragging footsteps
        + sound|noise|@cry be @adverb? deafening
        @sound|@cry no human @noun? could|should ever? make|produce
        + soft|gentle|quiet|low|steady|distant|constant|faint|harsh hum|drone|buzz of {traffic|\
            city|engine|machine|machinery|dishwasher|conditioner|light|voice|chatter}
        + refrigerator|fridge @link? hum softly|quietly|steadily
        + steady|rhythmic @comma? rhythmic? beep|beeping of {monitor|machine}
        + door|trapdoor|gate|lid groan open
        + steady|rhythmic|relentless ticking|tick of {clock}
    ",
    select_matches,
    reasons: &[
        "“{noise}” is lettering from a comic strip. The name of a noise, however loudly printed, \
         is not heard. Describe it, or show what it disturbs.",
        "“{quote}” is a stock sound effect. The reader registers that there is a sound and does \
         not hear it. Drop the ready-made words and keep what only a close listener would \
         notice.",
        "“{quote}” is the usual wording for such a sound, so the reader no longer hears it. A \
         sound reaches them when it is exact. Say what sets this one apart, or cut the phrase.",
        "“{quote}” is a set phrase, and the reader skims it. Imagine the sound again, and write \
         down the part of it that you did not expect.",
        "{?padding}“{quote}” is the stock way to get a sound out of a throat, and it takes several \
         words to do one verb’s work. The sound arrives late and muffled. Find the one verb.",
        "{?voice}“{quote}” comes from the small stock of voices that fiction hands out. The reader \
         recognises the type and hears nobody. Give one habit of speech or breath that belongs to \
         this one alone.",
    ],
};

/// A noise that is written out several times in a row is one fault.
fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let matches = select_outside_similes(document, matches);
    cluster_by_capture(document, matches, "noise", 1, Window::Words(100))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stock_scream() {
        assert_quotes(
            &RULE,
            "A blood-curdling scream came from the mill.",
            &["blood-curdling scream"],
        );
    }

    #[test]
    fn accepts_particular_sound() {
        assert_no_finding(
            &RULE,
            "The noise was that of a wet sack dragged over flags.",
        );
    }

    #[test]
    fn accepts_literal_curdling() {
        assert_no_finding(&RULE, "The milk was curdling in the pail.");
    }

    #[test]
    fn flags_comic_strip_noise() {
        assert_quotes(&RULE, "He lay down. Bang! Bang! The door shook.", &["Bang"]);
    }

    #[test]
    fn flags_cry_with_a_stock_modifier() {
        assert_quotes(
            &RULE,
            "An anguished wail came from the loft.",
            &["anguished wail"],
        );
    }

    #[test]
    fn flags_stock_voice_in_a_predicate() {
        assert_quotes(
            &RULE,
            "Its voice was deep and distorted.",
            &["voice was deep and distorted"],
        );
    }

    #[test]
    fn flags_sound_that_no_human_could_make() {
        assert_quotes(
            &RULE,
            "It gave a cry no human throat could make.",
            &["cry no human throat could make"],
        );
    }

    #[test]
    fn accepts_modifier_on_a_soundless_noun() {
        assert_no_finding(&RULE, "He had an ear-splitting headache.");
    }

    #[test]
    fn accepts_protest_by_a_person() {
        assert_no_finding(&RULE, "The baby screamed in protest.");
    }
}
