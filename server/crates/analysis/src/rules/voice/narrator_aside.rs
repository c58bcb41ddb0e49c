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
        <!@subject|@noun|@auxiliary|to aside:let me just? ( explain|clarify|start|begin|preface / \
            back up !the )
        i know what plea:you be all|probably? thinking
        + i plea:know!knew how? @adjective? this|it|that ( all? sounds / may|might|will|must all? \
            sound / be going to sound ) !when ( @adjective? / like {@noun} )
        you ( will|would not / will|would never / may|might|probably will? not / be not going to ) \
            plea:believe ( me|this / ] what / what @word @word*5 $ )
        you @auxiliary|@adverb*2 plea:think i be crazy|insane|lying|nuts
        + plea:believe it or not
        i digress
        ( get off topic / getting off track )
        + needless to say
        + ^ truth be!is!was told
        i ( guess|suppose i / ) should probably? mention|clarify|explain|note|add
        + ( like i said|mentioned before|earlier? / as i said|mentioned before|earlier ) ] @comma
        ( a little|bit of? / to give you? some / for some ) background|backstory|context \
            !@noun!@function
        + <!@verb for the record !of|player
        ~ ^ you see ] @comma
        i do!did not @adverb? know where|how to start|begin $
        ~ here be the thing
        + to say the least
        + i swear ( to god / on my life )
        ~ i guess!guessed!guessing $
        ~ ^ i mean ] @comma
        + every word of this be plea:true
        a little back story
        <!@subject|@noun|@auxiliary|to plea:call!called!calling me crazy
        what i be about to tell you
        i plea:know!knew it|this|that sound cliche|dumb|crazy|insane|stupid|ridiculous|silly|weird|\
            strange
        i plea:kid you not
        ~ mind you $
        ~ <!@verb by the way $
        ~ ^ honestly|basically|seriously|obviously ] @comma
        ( i|me @word*4 / ^ so|anyway? @comma? to ) [ keep|make this short|brief|quick ] $
        sorry for the? rambling|dragging|length on?
        here be what happen
        <!@past back to the story
        + aside:bear|bare with me
        + i be getting ahead of myself
        ~ ^ the thing be ] @comma
        let us just say
        ( no one / nobody ) will ever? plea:believe me
        you have|need|got to plea:believe me
        i need|have to get this off my chest
        now|so|anyway @comma? [ where was i ] @question_mark
        + <!@noun|@verb|@object|it for context|reference ] @comma
        + for those ( of you / of|you*2 who do!did not know )
        as cliche|crazy|stupid|silly|strange|weird as it|this|that may|might? sound
        i be not much of a writer|storyteller
        more on that later
        you get the idea|picture|point $
        + @noun [ or whatever ] @period
        you probably do not plea:believe me|this
        aside:you have be warned
        do not say i do not warn aside:you
        + <!@subject|@name|@modal|to aside:hear!heard me out
        + i will not ( go into detail / bore aside:you with the details )
        let me introduce myself
        before i begin|start!began!started ] @comma i|let
        i should|will start|begin|preface this|off? by saying
        you can plea:believe me or not
        i can not stress this|it enough
        aside:you can probably guess what|where|who @word*4 $
        + aside:you know what i be talking about
        + aside:let me tell you ( ] about / about {@noun} )
        + the events|story|tale i be about to relate|recount|tell|describe
    ",
    select_matches: select_all,
    reasons: &[
        "{?aside}“{quote}” is the narrator stepping outside the story. Each such aside reminds the \
         reader that they are only being told a tale. Delete it and go on.",
        "“{quote}” is the narrator’s patter, and no part of the tale. A voice gains authority by \
         wasting no words. Go straight to the fact.",
        "“{quote}” is a talker’s stock filler. It draws the ear to the teller and away from what \
         is told. Cut it.",
        "With “{quote}” the narrator comments instead of telling. The story stands still \
         meanwhile. Delete it and go on.",
        "{?plea}“{quote}” anticipates the reader’s doubt, as countless narrators have before. To \
         raise the doubt is to plant it. Tell it flatly, and let the details vouch for it.",
        "{?plea}With “{quote}” the narrator bargains for belief. A witness convinces by being \
         exact, and a stock appeal does the opposite. Cut it and give the facts.",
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

    #[test]
    fn accepts_permission_within_the_story() {
        assert_no_finding(&RULE, "She let me start the engine.");
    }

    #[test]
    fn accepts_question_about_location() {
        assert_no_finding(&RULE, "I woke on a stone floor. Where was I?");
    }
}
