//! The narrator promises, in a set phrase, that something will happen.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "formulaic_foreshadowing",
    dimension: Dimension::Tension,
    title: "The warning label",
    essay_id: EssayId::Dread,
    severity: Severity::Critical,
    patterns: "
        little do @subject|@name|anyone|the @person? know|suspect|realise
        if only @personal have|'d? know
        @personal have no idea ( what be about|coming|waiting / how wrong / what lay|awaited )
        or so @personal|@name think
        ( how|boy|oh @comma? wrong @personal be / be @personal wrong $ / @personal be so|dead|\
            very wrong $ )
        could not have be more wrong
        never|nothing @modal? ever? be the same ( again / $ )
        change _*2 life|everything|world forever
        life @link*2 change forever
        everything @adverb|@link*2 change $
        that|this|it be when everything|things|it all? @link*2 change|happen|start|begin|go
        then it happen $
        be only|just the beginning
        worst|best be yet|still to come
        nothing could have? prepare @object
        what @personal? happen|see|come|find|do next ] will|would|still|change|make
        haunt @object|@possessive _*2 ( forever / for the rest of @possessive life|days / to \
            this day / until the day @personal die )
        ( i|we will / @personal would|'d ) never ever? forget
        unbeknownst to
        biggest|worst mistake of @possessive life
        things @link*2 take a turn
        things @link|@adverb*3 get @adverb? weird|strange|worse|creepy|scary|weirder|stranger
        it all start|begin
        set off|in motion? a chain|series of events
        calm before the storm
        seal @possessive fate
        fateful day|night|evening|morning|decision|encounter
        it|that all change
        all of? that change $
        be only going to get worse
        still haunt me
        that be not the worst|scariest|creepiest|strangest|weirdest part|thing
        here|this be|come ( where it|things get / the ) weird|strange|scary|creepy part?
        i wish i have|'d never
        i should have? know|listen|leave|run ( better / then / $ )
        ^ that be @comma? until
        ^ until now|today|tonight|yesterday $
        ^ until one|that @adjective? day|night
        that be the last time i|we|anyone ever? see|hear
        ~ never speak|talk of|about it again
        ~ to this day ] @comma? i|we|no|nobody
        still have nightmares
        i wish i could say
        if i have|'d know ( then? what i know now / what )
        nothing could be further from the truth
        be about to find out
        be never quite? the same ( ] after|since / $ )
        @personal be sadly|sorely|gravely mistaken
        you will understand|see why later|soon
        @personal have no clue|idea ( what @personal be getting / just? how bad / of the whole? \
            truth )
        the part|thing that really|still|truly chill|scare|terrify|haunt|get|freak|disturb me
        what @personal see|find|hear next? ] @adverb? chill|shock|terrify|horrify|haunt|freeze
        ^ but|and|then*2 [ it gets|got even? worse ] @period
        that|everything|life be all? about to change
        fate|doom @link|@adverb*3 sealed
        nightmare|horror|terror|ordeal @link|@adverb*3 ( just begin / far from over )
        what @personal do|could not know ] be|@comma|then|yet
        @personal would soon come? to? regret|discover|learn
        @personal would live|come to regret
        would|will prove to? be @possessive last|undoing|downfall
        fate|destiny|universe have other|different plans|ideas
        blissfully unaware|ignorant|oblivious
        will|would stay|be|remain|live with me ( forever / until i die / for the rest of my life|\
            days )
        take|carry _*2 to my grave
        that be @possessive first|biggest mistake
        i have not sleep @adverb? since
        it be a|just [ a? perfectly|completely|pretty? lull:normal|typical|ordinary @name? \
            @time_unit ]
        start|begin out|off? ( as a lull:normal|ordinary|typical|regular @noun / like any \
            lull:normal|ordinary|other @noun )
        a day|night|morning|evening like any lull:other
        a perfectly|completely lull:normal|ordinary life
        @personal|@name think lull:nothing of it
        but all of? that change
        but tonight|today be different
        life|forest|night|sea|house|weather have other plans
        this be no ordinary @noun
        mark a turning point
        alter|change the course of {life|marriage|relationship|history|future}
        be about to ( change forever|irrevocably / be turn upside down )
        change @word*2 irrevocably
        irrevocably change|alter
        unaware|oblivious of|to what @word*3 await|come
        what could possibly go wrong
        the unthinkable happen
        @personal would soon find out
        things be about to get much|far|even? worse
        worse than anything @personal could? have? ever? imagine
        i be just a lull:normal|ordinary|regular|average @person
        against @possessive better judgement
        + look back @comma? i should have
        seemingly hint:innocuous|ordinary|mundane|innocent|harmless
    ",
    select_matches: select_all,
    reasons: &[
        "{?lull}“{quote}” is the calm that every horror story announces before the trouble. The \
         reader hears the formula and braces. Cut it and let everyday detail do the lulling.",
        "“{quote}” is a stock phrase that tells the reader how to take the events. A reader who \
         has been told is prepared, and so is safe. Let the events show it.",
        "With “{quote}” the narrator advertises the story from outside it. Dread comes from what \
         the reader notices unaided. Cut the announcement.",
        "“{quote}” is a storyteller’s formula that every reader has heard before. It creates no \
         unease. Tell what happens, without the flourish.",
        "{?hint}“{quote}” is a stock hint that the thing matters more than it appears to. The hint \
         gives the turn away. Present the thing straight and let the reader find out.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_set_phrase() {
        assert_quotes(
            &RULE,
            "Little did she know what the tide would bring.",
            &["Little did she know"],
        );
    }

    #[test]
    fn accepts_specific_disclosure() {
        assert_no_finding(&RULE, "She was to die in the hotel fire at twenty-three.");
    }

    #[test]
    fn accepts_first_person_regret() {
        assert_no_finding(&RULE, "How little did I dream of it.");
    }

    #[test]
    fn flags_announced_lull() {
        assert_quotes(
            &RULE,
            "It started like any other morning.",
            &["started like any other morning"],
        );
    }
}
