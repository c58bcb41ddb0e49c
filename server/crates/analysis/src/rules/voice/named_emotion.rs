//! A character's feeling is stated outright.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "named_emotion",
    dimension: Dimension::Voice,
    title: "The feeling, named",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        <!when|because|if|what|that|until|suppose|say|them|him|her @personal|@name have? be|get|\
            become @adverb|beyond!@hedge!always*3 \
            feeling:@acute_emotion!confused!excited!relieved!intrigued!nervous !of|to|that|at|by|\
            with|about|for|enough|shitless|stiff|@determiner|@possessive|@subject !@noun!@function
        <!to|@modal feel @adverb|both!@hedge!pretty!more*3 \
            feeling:@emotion_adjective!relieved!puzzled !@noun!@function
        @personal|@name|@object|@comma [ feel @adverb|more|both!@hedge!pretty*2 \
            feeling:@felt_state!crushed!torn ] !@noun!@function
        <!from feel a|the? @stock_degree*2 feeling:@emotion|kinship|connection|peace|lightness|\
            calm|ache|pull|urge|warmth !of
        ^ feeling:@emotion_adjective ( / and @emotion_adjective|@past_participle ) ] @comma \
            @personal|@name
        feeling:scared|frightened|terrified|bored|worried ( to death / out of @possessive mind|\
            wits / shitless|stiff|sick )
        scare|freak|creep ( the _ out of @object / @object out )
        freak out
        ^ it|this|that @adverb? terrify|scare|unnerve|unsettle|horrify me|her|him
        ~ <!to|@modal ( grow / leave @object|@name ) @adverb? feeling:@emotion_adjective \
            !@noun!@function
        @possessive|a [ growing|mounting|rising|creeping|lingering feeling:@emotion ]
        <!when|because|if|what|that|until @personal|@name be|get so|really|pretty|extremely|\
            incredibly|super|kinda|beyond feeling:@emotion_adjective !of|to|that|as|at|by|with|\
            @subject
        @personal|@name be in feeling:shock|disbelief|awe $
        @personal|@name ( start|begin to feeling:panic / feeling:panicked ) $
        be @adverb|more|so*2 feeling:@emotion_adjective in @possessive entire|whole? life
        creeped|weirded|grossed out
        ^ @personal|@name be @intensifier? feeling:afraid|angry|sad|anxious|uneasy|upset ] @period
        a strange|odd|peculiar|profound|overwhelming|inexplicable feeling:@emotion|calm|comfort|\
            peace !of|to
        begin|start to grow|get|become @adverb|pretty|a|little|bit*3 feeling:@fear|worried!@noun \
            !@noun!@function
        never be|feel so|more|this|that feeling:@emotion_adjective ( $ / in @possessive entire|\
            whole? life )
        @personal|@name be @adverb|pretty|a|little*3 feeling:shaken|rattled up? $
        feel sick|numb|weak with feeling:@emotion
        + @personal|@name @adverb? [ feel @adverb? \
            feeling:@past_participle!tired!@base_form!@noun!@auxiliary ] $
        feeling:@emotion ( like|as / unlike any|anything ) @personal have|'d never|ever know|\
            feel|experience
        never have? @personal? know|feel|experience such feeling:@emotion
        to say @personal be feeling:@emotion_adjective @word*3 understatement
        pure|sheer @comma? unadulterated feeling:@emotion
        i|he|she|we [ grow feeling:scared|frightened|terrified|nervous|anxious ] $
        + he|she|they|@name [ look @intensifier? feeling:angry|worried|terrified|scared|frightened|\
            sad|horrified|nervous|shocked ] $
    ",
    select_matches: select_all,
    reasons: &[
        "“{feeling}” is a conclusion that the reader should have been left to reach. Stated \
         outright, it is only information. Show what this person does that they would not \
         otherwise do.",
        "“{feeling}” is the name of a feeling, and the name does not pass the feeling on. The \
         reader catches it from the situation or not at all. Cut the statement and trust the \
         scene.",
        "“{quote}” states the feeling outright. The reader is informed of it and does not share \
         it. Show it in what the person notices or gets wrong.",
        "With “{feeling}” you tell the reader the feeling, so they have no need to sense it. Let \
         an action or a stray thought give the state away.",
        "“{quote}” could be said of anyone in any story. Find the form that it takes in this \
         person.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stated_feeling() {
        assert_quotes(
            &RULE,
            "I was absolutely terrified.",
            &["I was absolutely terrified"],
        );
    }

    #[test]
    fn flags_feeling_relayed_through_felt() {
        assert_quotes(&RULE, "She felt very lonely.", &["felt very lonely"]);
    }

    #[test]
    fn accepts_feeling_shown_by_an_act() {
        assert_no_finding(&RULE, "I tried the bolt a third time.");
    }

    #[test]
    fn accepts_fear_of_a_particular() {
        assert_no_finding(&RULE, "She was frightened of the mangle.");
    }

    #[test]
    fn flags_sentence_that_only_names_a_feeling() {
        assert_quotes(&RULE, "Tom was afraid.", &["Tom was afraid"]);
    }

    #[test]
    fn accepts_feeling_in_a_reported_opinion() {
        assert_no_finding(&RULE, "It seemed to me that they were so confused.");
    }

    #[test]
    fn flags_superlative_of_a_feeling() {
        assert_quotes(
            &RULE,
            "I have never been so scared in my life.",
            &["never been so scared in my life"],
        );
    }

    #[test]
    fn ignores_mild_feeling() {
        assert_no_finding(&RULE, "I never wrote back, and I feel pretty guilty.");
    }
}
