//! A verb is followed or preceded by what it already means.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "redundant_action",
    dimension: Dimension::Voice,
    title: "Said twice",
    essay_id: EssayId::House,
    severity: Severity::Minor,
    patterns: "
        verb:nod ( @possessive extra:head !towards|at|to / extra:yes )
        verb:shrug @possessive extra:shoulders
        verb:blink|squint @possessive extra:eyes !open|clear|shut|closed|free
        think|wonder to inward:@reflexive
        extra:quickly|swiftly|hurriedly|rapidly|hastily verb:snatch|scramble|glance|flee|jump|gulp|\
            grab|spin|whip
        extra:quickly|swiftly|hurriedly|rapidly|hastily verb:@fast_verb ] ( !@determiner|\
            @possessive|it|out|dry|low / out of? {@location|door} / out into|to|onto )
        + <!water|river|stream|tide|blood|time verb:@fast_verb|glance extra:quickly|swiftly|\
            hurriedly
        + extra:slowly verb:@slow_verb|shuffle|drift!crawl !@determiner
        + verb:@slow_verb extra:slowly
        extra:quietly|silently verb:creep|sneak|tiptoe|whisper
        verb:creep|sneak|tiptoe extra:quietly|silently
        verb:clutch|grip|clench _*3 <!more|less|so|too|as extra:tightly !@past_participle
        extra:tightly verb:clutch|grip|clench
        <!@determiner verb:slam|bang|crash _*2 <!more|less|so|too|as extra:loudly
        extra:gently|softly verb:caress
        verb:return|retreat|revert|reply extra:back
        verb:repeat _? extra:again !and
        verb:pause|hesitate extra:momentarily|briefly
        verb:rise|raise|lift|ascend extra:upward
        verb:smile|grin extra:happily
        verb:descend|kneel|crouch extra:downward
        verb:descend extra:down
        verb:enter extra:inside
        verb:slam|smash|yank|shove|thrash|hurl _*2 <!more|less|so|too|as extra:violently|forcefully
        extra:violently|forcefully verb:slam|smash|yank|shove|thrash|hurl
        extra:suddenly|abruptly verb:jerk|jolt|burst|snap|lunge
        <!@concrete!@body verb:freeze extra:instantly
        extra:silently verb:wonder|think
        verb:fidget extra:impatiently|restlessly
        verb:creep up? on|upon? @object? extra:gradually
        mutter|mumble|whisper ( / to @reflexive ) under @possessive breath
        @colour in colour
        @big_synonym|@small_synonym in size
        cautiously|carefully tiptoe
        kneel down? on @possessive knees
        stand up on @possessive feet
        begin to start
        with @possessive own two eyes
        shake @possessive head no $
        @personal|@name [ think in|inside @possessive head ] $
        verb:closed|closes extra:shut
        verb:exited|exiting extra:out
        verb:point _*3 with @possessive extra:finger ( $ / ] at|to|towards )
        sigh a @adjective? sigh of relief
        beg and plead
        verb:enter extra:into {@location}
        + audible to @possessive ears
        tall|short in stature|height
        round|square|circular|rectangular|oval in shape
        suddenly and unexpectedly|abruptly
        extra:suddenly @verb without any? warning
        the reason why? _*7 be @adverb? because
        the sound of a noise
        unknown stranger
        but nevertheless
        extra:mentally|inwardly verb:think|wonder
        extra:mentally ask|tell @reflexive
        smile|laugh|chuckle to @reflexive inwardly
        verb:shake @possessive head from side to side
        verb:nod @possessive? head? up and down
        verb:interrupt @comma cutting @object off
        + verb:pause for a brief|short moment|second
        extra:visually verb:see
        exactly identical
        all? alone by @reflexive
        verb:kick _*2 with @possessive extra:foot $
        verb:nod @possessive? head? in extra:agreement|affirmation
        + verb:shrug|nod in extra:response
        verb:gesture|wave|clap with @possessive extra:hand $
        verb:smile a @adjective? extra:grin
        verb:stand to @possessive extra:feet
        verb:echo extra:out !of|from|into|over|across|through
        verb:combine|merge|mingle|collaborate|collide extra:together
        verb:advance extra:forward
        verb:plummet extra:down|downward
        verb:sob|weep extra:tearfully
        extra:frantically verb:scramble|flail|thrash
        extra:carefully verb:scrutinise
        extra:briefly verb:glance|glimpse
        + but yet ] @subject|@comma
        even despite
        also @word*6 as well $
        about|around|approximately|roughly @number @time_unit|@measure_unit or so
        @number am in the morning
        @number pm at|in the? night|evening|afternoon
        more worse|better|louder|darker|colder|closer|stronger|faster ] $
        light lit up? ] @determiner|@possessive
        sound that|which @adverb? sounded ] like
        smell that|which @adverb? smelled ] like|of
        feeling that? @personal felt $
        looked at @object|@name with a look ] of
        flash @possessive flashlight
        suddenly @comma? without any? warning
        + still remain
    ",
    select_matches: select_all,
    reasons: &[
        "“{verb}” already implies “{extra}”. The spare word slackens the sentence. Let the verb \
         stand alone.",
        "“{quote}” says the same thing twice. A reader who finds slack in a sentence stops \
         expecting every word to matter. Keep only the part that carries the meaning.",
        "“{extra}” adds nothing that “{verb}” had not said. Delete it, or use the space for \
         something that the verb does not imply.",
        "{?inward}“{quote}” spells out what needs no saying, since nobody thinks to anyone else. \
         The spare words slacken the sentence. Keep the verb alone.",
        "“{quote}” uses more words than the sense needs. Padding blunts the word that matters. Cut \
         what is already implied.",
        "Part of “{quote}” only repeats the rest. The reader hears the slack and starts to skim. \
         Say it once.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_entailed_adverb() {
        assert_quotes(&RULE, "I quickly rushed downstairs.", &["quickly rushed"]);
    }

    #[test]
    fn accepts_verb_alone() {
        assert_no_finding(&RULE, "He nodded.");
    }

    #[test]
    fn accepts_adverb_that_changes_the_verb() {
        assert_no_finding(&RULE, "It crept quickly over the sheet.");
    }

    #[test]
    fn flags_speed_that_the_verb_entails() {
        assert_quotes(&RULE, "He quickly scurried away.", &["quickly scurried"]);
    }

    #[test]
    fn flags_doubled_explanation() {
        assert_quotes(
            &RULE,
            "The reason I stayed was because of the dog.",
            &["The reason I stayed was because"],
        );
    }

    #[test]
    fn accepts_adverb_of_degree() {
        assert_no_finding(&RULE, "She gripped the rail so tightly that it bent.");
    }

    #[test]
    fn accepts_exhausted_supply() {
        assert_no_finding(&RULE, "We quickly ran out of oil.");
    }

    #[test]
    fn accepts_object_with_a_result() {
        assert_no_finding(&RULE, "She blinked her eyes open.");
    }

    #[test]
    fn flags_meaning_of_a_nod() {
        assert_quotes(&RULE, "She nodded in agreement.", &["nodded in agreement"]);
    }
}
