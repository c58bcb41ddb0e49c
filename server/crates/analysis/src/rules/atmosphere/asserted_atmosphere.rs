//! A mood is reported as a substance that hangs in, or fills, a place.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "asserted_atmosphere",
    dimension: Dimension::Atmosphere,
    title: "Atmosphere by assertion",
    essay_id: EssayId::Fog,
    severity: Severity::Critical,
    patterns: "
        mood:@mood|@emotion|weight|secret|memory|history|truth @link|@adverb*3 hang|linger|hover|\
            float|crackle heavy|thick|suspended|@adverb? ( in the @adjective? air / between|over \
            them|us )
        utterance:@utterance @link|@adverb*3 hang|linger|hover|float|crackle heavy|thick|suspended|\
            @adverb? ( in the @adjective? air / between|over them|us )
        ( / sense|air|aura|feeling|atmosphere of @stock_degree? ) mood:@mood @link|@adverb*3 \
            @pervading_verb heavy|thick|@adverb? over|upon|on|in|into|through|throughout|from|to? \
            {@location|air|place|space|table|atmosphere|group|area}
        air|atmosphere|room|silence|house|night @adverb|@preposition|@object*2 @copula|hang? \
            @adverb? thick|heavy|charged|alive|electric|pregnant|laden|dense|ripe|tense|filled|\
            crackle|hum|buzz|thicken|vibrate|thrum|pulse with ( / the weight of ) \
            mood:{@abstract|@mood|energy|word} ( / of {@noun} )
        @abstract|@mood|silence|energy|presence _*4 be|become|grow @adverb? claim:palpable
        @emotion|@mood|silence|energy|presence|absence _*4 be|become|grow @adverb? claim:tangible
        claim:palpable @abstract|@mood|silence|energy|presence|sense|weight|force ( / of {@noun} )
        mood:tension _*4 @copula @adverb? thick ( / enough to cut|taste|touch )
        ~ @stock_degree? air|aura|atmosphere of @stock_degree? mood:@mood
        atmosphere ( / in|of the @location ) @copula @adverb? tense|heavy|oppressive|electric|\
            thick|charged|@mood_label
        tense|oppressive|charged|heavy|dark|electric atmosphere
        ( @abstract|silence|contrast|feeling|sense!@mood!@emotion!@utterance / utterance:comment|\
            remark|suggestion|offer|challenge ) @link|@adverb*3 hang heavy|thick|@adverb? in the \
            @adjective? air
        @mood|silence|absence|word|secret @link|@adverb*2 hang|sit heavy|heavily
        place|@location|air @adverb? feel @adverb? ( ominous|sinister|evil|wrong|haunted|hostile|\
            oppressive|alive|cursed / @adjective and evil|wrong|oppressive )
        bad|dark|negative|@odd_label energy|vibe|aura
        + air @link|@adverb*2 get @adverb? heavy|thick|heavier|thicker ] @period|@comma|around|as
        ( / sense|air|aura|feeling of @stock_degree? ) mood:@mood @link|@adverb*2 ( emanate|\
            radiate|ooze|seep ] from|off / emanate|radiate|ooze|seep from|off {@noun} / emanate|\
            radiate|ooze|seep from|off @object|it / come|roll|pour off @object $ )
        aura of @stock_degree? mood:@mood|power|darkness
        air @copula|hang @adverb? thick|heavy|laden with @noun and mood:@abstract
        ( atmosphere / <!@possessive mood ) ( / in|at|of the? @location ) grow|become|turn \
            @adverb? strained|tense|heavy|sombre|oppressive|charged|grim
        mood:@mood|@emotion @link|@adverb*2 crackle|hum|buzz|thrum|vibrate in|through the silence|\
            air|room
        fill the air|room|space with a? @adjective? mood:@mood|@emotion|tension|energy
        air|space between them|us @link|feel|@adverb*2 charged|thick|heavy|crackle|thicken|shift ( \
            !with|@determiner / with {@noun!@concrete!@weather!@smell} / ] with everything|all|\
            what|something )
        air|night between|around them|us|her|him|me @link|@adverb*2 grow|feel|turn|become|hang \
            @adverb? heavy|thick|heavier|thicker|charged|electric !with|and|enough
        + air|night ( / in|inside the @concrete ) @link|@adverb*2 grow|feel|turn|become|hang \
            @adverb? heavy|thick|heavier|thicker|charged|electric !with|and|enough
        air ( in the @concrete / between|around them|us|her|him|me ) seem to vibrate|crackle|\
            thicken|hum|shift
        mood:tension between them|us @link|@adverb*2 palpable|grow|thicken|build|mount
        room|house|air @link? fill with mood:warmth|@mood !from
        radiate|ooze|emanate|exude pure? mood:evil|malice|menace|malevolence
        ( atmosphere / <!@possessive mood ) ( / in|of the @location ) @link|@adverb*2 shift $
        a @adjective? shift in the atmosphere|air
        air @copula|turn @adverb? ( thick|heavy and thick|heavy|oppressive|suffocating / cold|\
            still|colder and thick|heavy|heavier ) !with
        + feel|sense|be the|a? @adjective? [ mood:@mood|@fear in the air ]
        place|@location|air @link|@adverb*2 scream|ooze|radiate mood:danger|death|evil|@fear
        @odd_label|@bad_label|heavy|dark|evil|uneasy|tense feeling|energy in the air
        dark|heavy|oppressive @comma|and dark|heavy|oppressive feeling|presence|energy
        cut the tension|silence|atmosphere with a knife
        + @generality|@utterance|unspoken|unsaid|said unspoken|unsaid? [ hang heavy|heavily|thick \
            in the @adjective? air
        + <!@concrete|@weather|@light|@smell hang there? ( in the space|air|silence / ) between \
            them|us
        + there be a [ @adjective? wrongness ]
        + air @adverb? feel @adverb? different|wrong|off $
    ",
    select_matches: select_all,
    reasons: &[
        "“{claim}” insists that something can be felt, and insisting does not make the reader feel \
         it. The word is worn out in this use. Cut it and let the evidence stand.",
        "You treat “{mood}” as a physical substance, in a figure that is long worn out. The reader \
         is told that it is there and does not feel it. Give the signs by which anyone could tell.",
        "{?mood}“{quote}” states the mood in a stock phrase. Atmosphere is made of objects, sounds \
         and behaviour. Let one of those carry it.",
        "{?utterance}“{quote}” is the stock way to mark a loaded pause. The reader has sat through \
         it too often to feel any pressure. Cut it and go to what is said or done next.",
        "You leave the “{utterance}” in mid-air, as countless stories do, to signal that the \
         moment matters. The signal adds no weight. Let the response, or the lack of one, show it.",
        "“{quote}” announces an atmosphere in place of building one. Nothing is felt for being \
         announced. Cut it and keep to what a witness would notice.",
        "“{quote}” tells the reader what the mood is. They feel only what they gather from \
         particulars. Cut the statement and rely on those.",
        "With “{quote}” the reader must take the mood on trust. Drop the formula and let one piece \
         of evidence do its work.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_mood_that_fills_a_place() {
        assert_quotes(
            &RULE,
            "A sense of dread filled the hall.",
            &["sense of dread filled the hall"],
        );
    }

    #[test]
    fn flags_air_thick_with_an_abstraction() {
        assert_quotes(
            &RULE,
            "The air was thick with tension.",
            &["air was thick with tension"],
        );
    }

    #[test]
    fn accepts_plain_description() {
        assert_no_finding(&RULE, "Nobody had lit the fire in the hall.");
    }

    #[test]
    fn accepts_air_thick_with_something_literal() {
        assert_no_finding(&RULE, "The air was thick with flies.");
    }

    #[test]
    fn flags_mood_that_emanates() {
        assert_quotes(
            &RULE,
            "A sense of evil emanated from the walls.",
            &["sense of evil emanated from the walls"],
        );
    }

    #[test]
    fn flags_tension_that_could_be_cut() {
        assert_quotes(
            &RULE,
            "You could have cut the tension with a knife.",
            &["cut the tension with a knife"],
        );
    }

    #[test]
    fn accepts_change_in_a_characters_mood() {
        assert_no_finding(&RULE, "His mood shifted.");
    }

    #[test]
    fn accepts_smoke_that_hangs_in_the_air() {
        assert_quotes_among_faults(&RULE, "The smoke hung heavy in the air.", &[]);
    }

    #[test]
    fn accepts_object_that_hangs_between_people() {
        assert_quotes_among_faults(&RULE, "A lamp hung between them.", &[]);
    }
}
