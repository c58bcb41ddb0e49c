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
        verb:nod @possessive extra:head
        ~ verb:shrug @possessive extra:shoulders
        verb:blink|squint @possessive extra:eyes
        think|wonder to inward:@reflexive
        extra:quickly|swiftly|hurriedly|rapidly|hastily verb:@fast_verb|snatch|scramble|glance|flee
        verb:@fast_verb|glance extra:quickly|swiftly|hurriedly
        extra:slowly verb:@slow_verb|shuffle|drift
        verb:@slow_verb extra:slowly
        extra:quietly|silently verb:creep|sneak|tiptoe|whisper
        verb:creep|sneak|tiptoe extra:quietly|silently
        verb:clutch|grip|clench _*3 extra:tightly
        extra:tightly verb:clutch|grip|clench
        verb:slam|bang|crash _*2 extra:loudly
        extra:gently|softly verb:caress
        verb:stare|focus extra:intently
        extra:completely|totally verb:destroy|vanish|disappear|engulf
        verb:return|retreat|revert|reply extra:back
        verb:repeat _? extra:again
        verb:pause extra:momentarily|briefly
        verb:rise|raise|lift|ascend extra:upward
        verb:smile|grin extra:happily
        verb:descend|kneel|crouch extra:downward
        verb:descend extra:down
        verb:enter extra:inside
        verb:slam|smash|yank|shove|thrash|hurl _*2 extra:violently|forcefully
        extra:violently|forcefully verb:slam|smash|yank|shove|thrash|hurl
        extra:suddenly|abruptly verb:jerk|jolt|burst|snap|lunge
    ",
    select_matches: select_all,
    reasons: &[
        "“{verb}” already implies “{extra}”. The spare word slackens the sentence. Let the verb \
         stand alone.",
        "“{quote}” says the same thing twice. A reader who finds slack in a sentence stops \
         expecting every word to matter. Keep the verb alone.",
        "“{extra}” adds nothing that “{verb}” had not said. Delete it, or use the space for \
         something that the verb does not imply.",
        "{?inward}“{quote}” spells out what needs no saying, since nobody thinks to anyone else. \
         The spare words slacken the sentence. Keep the verb alone.",
        "“{quote}” uses more words than the act needs. The verb already carries the meaning. Cut \
         the rest.",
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
}
