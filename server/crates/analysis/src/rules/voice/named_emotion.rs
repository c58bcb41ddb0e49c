//! A character's feeling is stated outright.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_asserted;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "named_emotion",
    dimension: Dimension::Voice,
    title: "The feeling, named",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        + <!when|because|if|what|that|until|suppose|say|them|him|her|even|first @personal|@name \
            have? be|get|become @adverb|beyond!@hedge!always!also*3 \
            feeling:@acute_emotion!confused!excited!relieved!intrigued!nervous!shocked!hysterical!\
            depressed!scared !of|to|that|at|by|with|about|for|into|enough|shitless|stiff|\
            @determiner|@possessive|@subject !@noun!@function
        + @personal|@name!you @adverb? [ feel @adverb|both|a|bit|little!more*3 \
            feeling:@emotion_adjective!relieved!puzzled ( / and @felt_state|@emotion_adjective ) ] \
            !@noun!@function
        + @personal|@name|@object|@comma [ feel @adverb|more!@hedge!pretty*2 \
            feeling:@felt_state!crushed!torn!alive!sick ( / and @felt_state|@emotion_adjective|\
            uncertain ) ] !@noun!@function
        + <!from|to feel a @stock_degree @stock_degree? feeling:@emotion|lightness|ache|warmth !of
        + ^ feeling:@emotion_adjective!guilty ( / and a|little|bit|@adverb*3 @emotion_adjective|\
            @past_participle ) ] @comma @personal|@name
        ^ it|this|that @adverb? terrify|scare|unnerve|unsettle|horrify me|her|him
        + @possessive [ growing|mounting|rising|creeping|lingering feeling:@emotion ]
        a [ growing|mounting|rising|creeping|lingering feeling:@emotion!concern!suspicion ]
        @personal|@name be @adverb? in @stock_degree? feeling:shock|disbelief|awe $
        @personal|@name be|@adverb*2 ( start|begin to feeling:panic / start|begin? \
            feeling:panicked|panicking ) $
        be @adverb|more|so*2 feeling:@emotion_adjective in @possessive entire|whole? life
        + ^ @personal|@name be @intensifier? feeling:afraid|angry|sad|anxious|uneasy|upset ] \
            @period
        + a strange|odd|peculiar|profound|overwhelming|inexplicable feeling:@emotion|calm|comfort|\
            peace !of|to
        begin|start to grow|get|become @adverb|pretty|a|little|bit*3 feeling:@fear|worried!@noun \
            !@noun!@function
        never|ever be|feel so|more|this|that|as feeling:@emotion_adjective ( $ / in all? \
            @possessive entire|whole? life )
        feel sick|numb|weak with feeling:@emotion
        feeling:@emotion ( like|as / unlike any|anything ) @personal have|'d never|ever know|feel|\
            experience
        never have? @personal? know|feel|experience ( such|true / so|this|that much ) \
            feeling:@emotion
        to say @personal be feeling:@emotion_adjective @word*3 understatement
        pure|sheer @comma? unadulterated @emotion
        + <!@concrete|it|thing begin|start to? feel|grow|get|become @adverb|more|and|a|little|\
            bit*3 feeling:@emotion_adjective|tense
        + <!@concrete|it|thing|situation|atmosphere|silence grow|become|get|growing ( increasingly \
            / more and more / visibly ) feeling:@emotion_adjective|tense
        + ( stand|sit|watch|stare|wait there|@object? @comma? / lie there? @comma? !stunned ) [ \
            feeling:terrified|horrified|petrified|stunned|dumbfounded ] $
        + ^ still|slightly|visibly|now more? feeling:@emotion_adjective|surprised|shaken ] @comma
        + with growing|mounting|great|grim|weary|barely @past_participle? feeling:@emotion $
        + pair:both @adverb? @emotion_adjective|@acute_emotion|fascinated|humbled|comforted and \
            @adverb? @adjective|@past_participle
        + @possessive feeling:@emotion barely contained|concealed|hidden
        + add to @possessive @adjective? feeling:@emotion $
        + fill @object|@name with @stock_degree? feeling:@emotion $
        + <!what|that|which|to|@modal|@auxiliary [ feeling:@stimulus_verb!@gerund me|her|him|us ] $
        + <!@verb much? to @possessive @stock_degree? feeling:horror|dismay|disbelief|shock|terror \
            ] @comma|@subject|there|the
        + realise with @stock_degree? feeling:horror|dread|terror
        + <!a pure|sheer|utter|absolute|complete @comma? utter? feeling:terror|panic|horror|fear|\
            shock|dread
        beyond feeling:terrified|scared|horrified|frightened
        + @personal be really|very|extremely|incredibly feeling:scared|frightened|nervous|afraid|\
            worried|shocked !of|that
        <!to|@modal|@concrete|it|place feel very|really|extremely|incredibly|terribly|unbearably \
            feeling:@emotion_adjective !@noun!@function
        ^ he|she|they|@name [ feel feeling:afraid|scared|frightened|terrified|sad|angry|lonely|\
            anxious|nervous ] @period
        + feeling:scare|frighten|terrify @object? ( half? to death / stiff|shitless|witless|\
            senseless / out of @possessive mind|skin )
        + @personal|@name be getting|becoming|growing|feeling @adverb|a|little|bit*3 \
            feeling:@emotion_adjective $
        + @personal|@name be so feeling:scared|terrified|frightened ] that|@personal
        + @personal|@name be @emotion_adjective pair:and|but also|a|little|bit|@adverb*3 \
            @emotion_adjective
        + @past @word*4 @comma [ feeling:terrified|horrified|petrified|scared|frightened|shocked|\
            startled ( / and @emotion_adjective ) ] @period
        never feel|know|experience feeling:@fear like this|that|it
        + @possessive @emotion @adverb? ( turn to|into / be @adverb? replaced by|with ) \
            @stock_degree? feeling:@emotion
        + see|hear [ the? @stock_degree? feeling:@fear|sadness|worry|anger|concern!@adjective in|\
            on @name? @possessive eyes|face|voice ]
        more feeling:@emotion_adjective ( than @personal have|'d ever be|feel / by the minute|\
            second / with every @noun )
        ^ @personal|@name!you was|were @intensifier|so? feeling:terrified|petrified|horrified|\
            scared|frightened ] @period|@exclamation_mark|as
        + obviously|visibly|clearly feeling:@emotion_adjective|shaken!guilty!disturbed!vulnerable $
        + a bittersweet|hollow|familiar feeling:ache|longing|pang !in|of
        + with great|utter|absolute feeling:@fear
        + @personal|@name!you [ feel kind|sort of feeling:@emotion_adjective ]
        + @personal|@name!you [ was|were very feeling:surprised|sad|angry|upset|shocked|happy ] \
            @period
        feeling:@emotion_adjective do not even? begin to describe|cover
        + @comma [ @emotion_adjective!uncomfortable pair:and|but|yet @adverb? @emotion_adjective|\
            @felt_state ] $
        + drown|wallow in @possessive? own? feeling:@emotion
    ",
    select_matches: select_asserted,
    reasons: &[
        "“{feeling}” is a conclusion that the reader should have been left to reach. Stated \
         outright, it is only information. Show what it makes someone do that they would not \
         otherwise do.",
        "“{feeling}” names a feeling, and the name does not pass the feeling on. The reader \
         catches it from the situation or not at all. Give the cause exactly and leave the name \
         out.",
        "“{quote}” states the feeling outright. The reader is informed of it and does not share \
         it. Show it in what someone notices or gets wrong.",
        "With “{feeling}” you tell the reader the feeling, so they have no need to sense it. Let \
         an action or a stray thought give the state away.",
        "“{quote}” would fit any story. A feeling that is given in general terms moves nobody. \
         Find the form that it takes here.",
        "“{quote}” declares an emotion instead of causing one. No amount of naming will make the \
         reader feel it. Cut the declaration and give the evidence.",
        "{?pair}“{quote}” hands the reader two labels in place of a reaction. Neither is felt, and \
         each blurs the other. Find one act that shows both.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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
    fn flags_sentence_that_only_names_a_feeling_among_other_faults() {
        assert_quotes_among_faults(&RULE, "Tom was afraid.", &["Tom was afraid"]);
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

    #[test]
    fn accepts_feeling_in_a_question() {
        assert_no_finding(&RULE, "Did she feel trapped?");
    }

    #[test]
    fn accepts_reported_feeling() {
        assert_no_finding(&RULE, "He told the doctor he felt trapped.");
    }

    #[test]
    fn flags_feeling_that_is_said_to_be_visible() {
        assert_quotes_among_faults(&RULE, "He came in, visibly shaken.", &["visibly shaken"]);
    }

    #[test]
    fn accepts_single_named_feeling_in_clean_prose() {
        assert_no_finding(&RULE, "I was thunderstruck, and put down the tray.");
    }

    #[test]
    fn accepts_physical_sickness() {
        assert_quotes_among_faults(&RULE, "I felt sick and threw up.", &[]);
    }

    #[test]
    fn accepts_property_of_an_object() {
        assert_no_finding(&RULE, "The bed felt very uncomfortable.");
    }
}
