//! The uncanny is signalled by a spinal chill, raised hair or a drop in temperature.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_chill",
    dimension: Dimension::Atmosphere,
    title: "The usual chill",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        ( send|sending a? / ) @adjective? @chill|thrill|fear|dread _*4 ( up|down|through|along / \
            up and down ) @possessive entire|whole? spine|back|body|neck
        + send a? @adjective? @chill through|down|over @object|@name @body?
        + @chill @link|@adverb*2 run|go|creep|crawl|shoot|pass|wash|race|sweep|course through|over|\
            down @object|@name @body?
        spine|skin|scalp|flesh @link|@adverb*2 tingle|crawl|prickle|creep !from|where|after
        <!of hair _!@personal*7 ( stand|rise on end / prickle|bristle )
        <!of hairs _!@personal*7 stand|rise straight? up !at|in
        hair on the back|nape of @possessive neck ( / @link|@adverb*2 rise|raise|prickle|bristle|\
            lift|stir )
        goosebumps|gooseflesh
        goose bumps|flesh|pimples
        chill|cold|freeze @object? to the|@possessive very? bone|core|marrow
        bone|spine|heart|blood label:chilling|tingling ( / @noun!@function!@adjective )
        <!@possessive air:temperature ( in the @location @link|@adverb*3 / @link? suddenly|\
            abruptly|instantly / seem to have? ) drop
        + <!@possessive air:temperature _*4 drop !to|below|at|after|during
        + air:air|room|house|hallway|bedroom|bathroom ( / around @object / in the room ) @link|\
            @adverb*3 ( grow|get|turn|become|go @adverb|ice|much|freezing*2 cold|colder|icy|frigid|\
            freezing / feel much? colder / turn to ice )
        ~ cold|icy|sudden chill
        chill|cold|damp|coldness|@fear ( / in|of {@location} ) @link|@adverb*3 seep|creep|settle|\
            sink deep? into @possessive very? bones
        cold|hot|icy ( / @comma @adjective ) breath on|against|down the? back? of? @possessive \
            neck|ear
        + warm ( / @comma @adjective ) breath on|against|down the? back? of? @possessive neck|ear
        ice|freezing|icy|stone cold ( arm|hand|finger|grip|breath|touch )
        icy @adjective? finger|grip|hand|grasp|breath|touch ( / of metaphor:{@emotion|@abstract|\
            @weather|winter} )
        + air:cold spot
        gust|blast|rush|wave of cold|icy|freezing|frigid air:air|wind
        + icy|chilling air:breeze|wind|air|gust
        chill @object $
        give @object chills|shivers|goosebumps
        get|have the? chills|shivers !and|from
        + @cold_synonym|chill|sudden ( air:wind|breeze|draught / gust of air:wind ) @link|\
            @adverb*2 blow|sweep|rush|brush ] through|past
        ice water? ( _*2 through|in / flood|fill ) @possessive veins
        + ( @chill _? / ice|cold _!@concrete!@weather!air ) _*3 along|up|down|across|over \
            @possessive nerves|skin|arms|scalp|flesh
        hair on @possessive arm|neck|nape @link|@adverb*2 rise|prickle|bristle|lift|stir
        raise the hair on @possessive arm|neck|nape
        my|your hackles @link? rise
        nape|neck @link|@adverb*2 prickle|tingle
        unnatural|unearthly|deathly|otherworldly|supernatural|ghostly|inexplicable|unexplainable|\
            arctic|glacial cold|chill|coldness !@noun!@verb!@function
        bone deep|numbing cold|chill
        chill|cold|coldness @link|@adverb*2 seep|creep|settle|descend|sweep|wash|fall into|over|\
            on|upon|through ( the room|air|house / @object $ )
        someone|somebody @link|@adverb*2 walk over|on|across @possessive grave
        shiver|shudder involuntarily
        involuntary shiver|shudder
        shiver|shudder despite the heat|warmth
        <!@possessive air:temperature _*4 plummet|plunge|dive|nosedive !to|below
        + @location @link|@adverb|feel*3 @number|several degrees|times air:colder
        + cold|icy|clammy ( / @comma? clammy|dead|bony ) hand|finger @link|@adverb*2 grab|grip|\
            close|wrap|brush|touch|clamp|caress
        + biting|bitter|numbing|piercing cold|chill $
        cold|icy|sudden chill|coldness @link|@adverb*2 run|go|come|fill|sweep|pass|wash
        feel [ a sudden|cold|icy|slight|strange chill ]
        @chill|@emotion_unit of? cold|chill|ice? @link*2 race|run|crawl|travel|shoot down \
            @possessive back
        hair @adverb? rise|stand on the nape|back of @possessive neck
        chill|cold|coldness @link? fill|permeate the air:air|room
        + cold|icy gust|blast of air:wind|air
        sudden drop in air:temperature
        + can|could @adverb? [ see my|your|his|her own? air:breath ]
        warmth|heat @link|@adverb*2 drain|suck|leave from|out|of*2 the air:room|air
        @chill|cold that have nothing|little to do with the cold|weather|temperature|wind|air|\
            draught
        + @body|@location|@personal|air|touch|grip @link|@copula|@adverb|go|turn|run*3 [ ice|\
            freezing|icy|stone cold ] $
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is stock wording for this sensation. The reader recognises the phrase and feels \
         nothing. Put one exact observation in its place.",
        "“{quote}” has been used so often that it works only as a signal. Nobody shivers at a \
         signal. Find words that belong to this moment and no other.",
        "“{quote}” is too familiar to make the reader feel anything. Cut it, or give them a \
         sensation that they do not expect.",
        "{?air}“{quote}” reports the cold in the words of a thousand ghost stories. The reader \
         takes it for a cue and stays warm. Show one thing that the cold does.",
        "{?label}“{quote}” is a ready-made label, and it promises a shiver that it cannot deliver. \
         Drop it and give the detail that would cause one.",
        "“{quote}” gives “{metaphor}” the cold touch that every writer gives it. The figure is \
         dead, and the reader feels nothing. State the effect plainly.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_spinal_chill() {
        assert_quotes(
            &RULE,
            "I felt a chill run down my spine.",
            &["chill run down my spine"],
        );
    }

    #[test]
    fn accepts_particular_cold() {
        assert_no_finding(&RULE, "The key was so cold that it stuck to her thumb.");
    }

    #[test]
    fn accepts_literal_spine() {
        assert_no_finding(&RULE, "A crack ran down the spine of the ledger.");
    }

    #[test]
    fn flags_chill_that_is_not_the_weather() {
        assert_quotes(
            &RULE,
            "She felt a chill that had nothing to do with the cold.",
            &["chill that had nothing to do with the cold"],
        );
    }

    #[test]
    fn accepts_falling_body_temperature() {
        assert_no_finding(&RULE, "By morning her temperature had plummeted.");
    }

    #[test]
    fn accepts_cold_water_on_skin() {
        assert_no_finding(&RULE, "The cold water ran down her arms.");
    }

    #[test]
    fn accepts_person_who_stands_up() {
        assert_no_finding(&RULE, "She brushed her hair before she stood up.");
    }

    #[test]
    fn accepts_untidy_hair() {
        assert_no_finding(&RULE, "A tuft of hair stood up at the back.");
    }
}
