//! A gesture or a face is followed by the feeling that it already shows.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "redundant_emotion_explanation",
    dimension: Dimension::Voice,
    title: "Subtitled with a feeling",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        gesture:@shaking_verb|stare|watch|gaze|cry|shout|yell|nod|frown|furrow|clench|exclaim \
            @adverb|out|down|up|on|back? in|with @stock_degree? feeling:@fear|shock|disbelief|\
            disgust|rage|anger|fury|frustration|relief|excitement|confusion|surprise|awe|pride|\
            glee|understanding|concentration!@adjective ( / and @emotion!@verb )
        + gesture:@shaking_verb|frown|furrow|blink|flush|redden|contort!jump @adverb|out|back? in|\
            with @stock_degree? \
            feeling:@emotion!@adjective!emotions!hope!love!agony!exhaustion!sympathy!derision
        + @facial_feature @link|@adverb*2 fill|full|wide|heavy|thick|tight|bright|alight|shine|\
            sparkle|gleam|glint|burn|blaze|flash|brim|twinkle|drip|cloud|tremble|crack|dance|light|\
            soft|dark|glisten|glitter|glow|smoulder|darken|soften|quiver|waver|twist|contort|\
            crease up? with|of|in feeling:{@emotion|@virtue|mischief|pain|warmth!exhaustion}
        + feeling:@emotion_adverb gesture:smile|grin|laugh|stare|look|glance|gaze|nod|sigh|pace|\
            tap|fidget|chuckle|wait|watch|search|wave|check
        gesture:look of feeling:horror|terror|fear|panic|shock|disbelief|concern|confusion|worry
        eyes|gaze|voice|smile|face|expression @adverb? hold|carry|reflect|reveal|convey \
            feeling:{@abstract!confession!chaos!time!life}
        + sick|numb|pale|white|weak|rigid|stiff|dizzy with feeling:@fear|worry!@adjective
        + @personal|@name|and [ \
            feeling:@emotion_adverb!desperately!happily!sadly!annoyingly!soothingly \
            gesture:@verb!@auxiliary ]
        + gesture:@action_verb|watch|hug|shake|cover|rub|bang|pound|punch|kick|clap|\
            collapse|fall|stagger|breathe!wake!walk!stand!freeze @word!@verb*5 in|with a? \
            @stock_degree? feeling:@fear|shock|disbelief|disgust|confusion|awe|anger|rage|\
            frustration|desperation|despair|excitement|joy|satisfaction|relief|defeat|glee|\
            revulsion|bewilderment ( / and @emotion ) ( $ / ] as|until|when )
        + <!@concrete|@weather!@body!@animate gesture:@action_verb|@shaking_verb|@sound|grin|gaze|\
            pace|tap|fidget|chuckle|giggle|wait|watch|shift|search|dart!@speech_verb @object|\
            around|up|down|back? \
            feeling:@emotion_adverb!sympathetically!furiously!annoyingly!soothingly !@adjective
        eyes|voice|face @adverb? betray !no feeling:{@emotion}
        a|this|the|exchange same|@adverb? feeling:@emotion_adjective|concerned|surprised \
            gesture:look|expression|glance ( on|in @possessive face|eyes / $ )
        + with @stock_degree? feeling:@emotion in @possessive voice|eyes
        feeling:@emotion be? @adverb? ( written|plastered|etched all? over|on|across / evident|\
            clear|obvious in|on ) @name? @possessive face|voice|eyes
        gesture:look|expression of pure|sheer|utter|absolute|complete|total feeling:@emotion
        gesture:clench|roll|shake|grit|ball @possessive fists|eyes|head|teeth|jaw in|with \
            feeling:@emotion|denial!agony!pity
        + gesture:bite|chew|lick|tap|drum|wring|twist|rub|clear @possessive @body \
            feeling:nervously|anxiously
        gesture:furrow|wrinkle|knit @possessive brow|forehead|nose in|with feeling:@emotion|\
            concentration|thought
        + shoulders gesture:slump|sag|droop in|with feeling:@emotion|defeat
        + gesture:stare|watch|gape|look _*3 in stunned|mute|silent|abject|utter|growing \
            feeling:disbelief|horror|silence|shock|awe
        + gesture:cross|fold|squeeze|pat|lift|raise|stroke @possessive @body feeling:defensively|\
            reassuringly|defiantly
        + feeling:@emotion|pain|hurt @link|@adverb*2 gesture:flash|flicker|flit|glint|dance in|\
            across|behind|over @name? @possessive @adjective? eyes|face|features
        + gesture:tremor|tremble|quiver|twitch|catch in @possessive @body|voice betray @possessive|\
            a|the @adjective? feeling:@emotion
        gesture:@action_verb|watch|jerk|recoil|stagger|shake!wake!walk!stand!freeze!start \
            @word!@verb!@subordinator*4 in feeling:horror|terror|fear|fright|shock|disbelief|\
            disgust|confusion|awe|anger|frustration|excitement|surprise|alarm ( / and @emotion ) $
    ",
    select_matches: select_all,
    reasons: &[
        "“{gesture}” is what shows, and “{feeling}” is its label. The reader who is given both has \
         nothing to infer. Make what shows exact and drop the label.",
        "“{quote}” gives an outward sign together with its meaning. The reader would rather infer \
         the meaning. Make the sign exact and lose “{feeling}”.",
        "With “{feeling}” you tell the reader how to read the moment. What comes labelled moves \
         nobody. Leave only what could be seen or heard.",
        "“{quote}” does the reader’s interpreting for them. Given an exact detail, they would not \
         need “{feeling}”. Keep to what an onlooker would notice.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_gesture_with_its_feeling() {
        assert_quotes(&RULE, "He trembled with fear.", &["trembled with fear"]);
    }

    #[test]
    fn accepts_gesture_alone() {
        assert_no_finding(&RULE, "He trembled, and the cup rang on its saucer.");
    }

    #[test]
    fn accepts_physical_cause() {
        assert_no_finding(&RULE, "He trembled with cold.");
    }

    #[test]
    fn flags_reflex_with_any_emotion() {
        assert_quotes_among_faults(
            &RULE,
            "He trembled with indignation.",
            &["trembled with indignation"],
        );
    }

    #[test]
    fn accepts_emotion_that_the_verb_does_not_show() {
        assert_no_finding(&RULE, "She watched with delight.");
    }

    #[test]
    fn flags_feeling_that_flashes_in_the_eyes() {
        assert_quotes_among_faults(
            &RULE,
            "Pain flashed in his eyes.",
            &["Pain flashed in his eyes"],
        );
    }

    #[test]
    fn accepts_adverb_on_an_object() {
        assert_quotes_among_faults(&RULE, "The flag waved proudly.", &[]);
    }

    #[test]
    fn accepts_sentence_adverb() {
        assert_quotes_among_faults(&RULE, "He sadly died in May.", &[]);
    }
}
