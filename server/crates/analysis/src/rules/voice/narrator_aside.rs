//! The narrator talks about the telling instead of telling.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "narrator_aside",
    dimension: Dimension::Voice,
    title: "Clearing the throat",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        aside:let me just? ( explain|clarify|start|begin|preface / back up )
        i know what aside:you be all|probably? thinking
        i know how? @adjective? this|it|that ( all? sounds / may|might|will|must all? sound / be \
            going to sound )
        you ( will|would not / will|would never / may|might|probably will? not / be not going to \
            ) believe me|this|what
        you @auxiliary|@adverb*2 think i be crazy|insane|lying|nuts
        believe it or not
        i digress
        get off topic|track
        + needless to say
        + <!@verb|@adjective to be honest|fair $
        + ^ truth be!is!was told
        i ( guess|suppose i / ) should probably? mention|clarify|explain|note|add
        ( like i said|mentioned before|earlier? / as i said|mentioned before|earlier ) ] @comma
        ( a little|bit of? / to give you? some / for some ) background|backstory|context
        + for the record
        ~ ^ you see ] @comma
        i do!did not @adverb? know where|how to start|begin $
        ~ here be the thing
        + to say the least
        + i swear ( to god / on my life )
        ~ i guess!guessed!guessing $
        ~ ^ i mean ] @comma
        + every word of this be true
        a little back story
        call me crazy
        what i be about to tell you about?
        i know it|this|that sound cliche|dumb|crazy|insane|stupid|ridiculous|silly|weird|strange
        i kid you not
        ~ mind you $
        ~ by the way $
        ~ ^ honestly|basically|seriously|obviously ] @comma
        keep|make this short|brief|quick $
        sorry for the? rambling|dragging|length on?
        here be what happen
        back to the story
        + aside:bear|bare with me
        + i be getting ahead of myself
        ~ ^ the thing be ] @comma
        let us just say
        ( no one / nobody ) will|would ever? believe me
        you have|need|got to believe me
        i need|have to get this off my chest
        where be i ] @question_mark
        + for context|reference ] @comma
        + for those ( of you / of|you*2 who do not know )
        as cliche|crazy|stupid|silly|strange|weird as it|this|that may|might? sound
        i be not much of a writer|storyteller
        more on that later
        you get the idea|picture|point
        + @noun [ or whatever ] @period
        aside:you probably do not believe me|this
        aside:you have be warned
        do not say i do not warn aside:you
        + aside:hear me out
        + ^ now? @comma? [ aside:keep in mind ]
        + i will not ( go into detail / bore aside:you with the details )
        let me introduce myself
        before i begin|start ] @comma i|let
        i should|will start|begin|preface this|off? by saying
        you can believe me or not
        i can not stress this|it enough
        aside:you can probably guess what|where|who @word*4 $
        + aside:you know what i be talking about
        + aside:let me tell you about
        + the events|story|tale i be about to relate|recount|tell|describe
    ",
    select_matches: select_all,
    reasons: &[
        "{?aside}“{quote}” is the narrator stepping outside the story. Each such aside reminds the \
         reader that someone is safe enough to chat. Delete it and go on.",
        "“{quote}” adds nothing to the tale. A voice gains authority by wasting no words, and \
         dread depends on that authority. Go straight to the fact.",
        "“{quote}” is conversational filler, and it lets the tension drop. The story loses \
         nothing without it. Cut it.",
        "With “{quote}” the narrator is only marking time. A teller with leisure to ramble does \
         not sound endangered. Delete it and go on.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes_among_faults};

    #[test]
    fn flags_talk_about_the_telling() {
        assert_quotes_among_faults(&RULE, "Needless to say, we left.", &["Needless to say"]);
    }

    #[test]
    fn accepts_direct_narration() {
        assert_no_finding(&RULE, "We left before it was light.");
    }

    #[test]
    fn accepts_aside_in_dialogue() {
        assert_no_finding(&RULE, "“Needless to say, we left.”");
    }

    #[test]
    fn accepts_single_turn_of_speech() {
        assert_no_finding(&RULE, "I mean, who believes in ghosts?");
    }

    #[test]
    fn accepts_spoken_tag_in_clean_prose() {
        assert_no_finding(&RULE, "Needless to say I broke my lease.");
    }
}
