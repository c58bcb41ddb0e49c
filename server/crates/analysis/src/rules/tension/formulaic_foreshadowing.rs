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
        little do ( @subject|anyone / any|either of us|them / {@person|@name} ) know|suspect|realise
        if only @personal have|'d? ( know / listened )
        @personal|@name have no idea|clue ( what be coming|waiting / what be about|going? to \
            happen|come / what be in store / how wrong / what lay|awaited )
        or ( so / at least @comma? so / at least @comma? that be what|how ) ( @personal|@name \
            think / it seem $ )
        ( how|boy|oh @comma? wrong @personal be / be @personal wrong $ / @personal be so|dead|\
            very wrong $ )
        could not have|of be more wrong|mistaken
        never|nothing @modal|have? ever? be the same ( again|since / $ )
        change _*2 life|everything|world forever
        life @link*2 change forever
        everything @adverb|@link*2 change ( $ / ] on|when|that|one|the )
        that|this|it be when everything|things|it all? @link*2 change|happen|start|begin|go
        then it happen $
        ( be only|just the beginning / that|this|it be only|just the start $ )
        worst|best be yet|still to come
        ( nothing / no amount of @noun|@gerund ) ( / on earth / in the world / in @possessive life \
            ) @modal|have ever? have|of? prepare @object|@name
        what @personal? happen|see|come|find|do|say|hear next ] will|would|still|change|make
        haunt|scar|regret @object|@possessive|it|this _*2 ( forever / for life / for the rest of \
            @possessive life|days / to this day / until|till the day @personal die / for as long \
            as @personal live )
        ( i|we will / @personal|@name would|'d ) never ever? ( / be able to ) forget
        unbeknownst to
        biggest|worst|last mistake|decision ( of @possessive entire|whole? life / ever $ / \
            @personal @auxiliary*2 ever have? make )
        things|everything @link|@adverb*2 ( take a @adjective? turn / take a turn for the worse|\
            worst )
        things @link|@adverb*3 get @adverb|a|little|bit*3 weird|strange|worse|creepy|scary|weirder|\
            stranger
        it all start|begin
        set off|in motion? a chain|series of events
        calm before the storm
        seal @possessive fate
        fateful day|night|evening|morning|decision|encounter
        it|that all change
        all of? that change $
        be only going to get worse
        still haunt ( me / my dreams|nightmares )
        that be not the worst|scariest|creepiest|strangest|weirdest part|thing
        here|this be|come ( where it|things @link*2 get / the ) @adverb? weird|strange|scary|\
            creepy part?
        i wish i ( have|'d never / have not ] @period )
        + i should have|of? know|listen ( better / then / $ )
        ^ that be @comma? until
        ^ until now|today|tonight|yesterday $
        ^ until ( one|that @adjective? / last ) day|night
        that be the last time? @personal|anyone ever? see|hear of|from? ( @object|it / {@noun} )
        ~ never speak|talk of|about ( it / that day|night ) ever? again
        still ( have|get / give me ) nightmares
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
        what @personal|@name see|find|hear next? @modal|@adverb*2 chill|shock|terrify|horrify|\
            haunt|freeze|scar @object|@possessive @word*6 $
        ^ but|and|then*2 [ it gets|got even? worse ] @period
        that|everything|life be all? about to change
        fate|doom @link|@adverb*3 sealed
        nightmare|horror|terror|ordeal @link|@adverb*3 ( just begin / far from over )
        what @personal|@name do|could not know|realise ] be|@comma|then|yet
        @personal would soon come? to? regret|discover|learn
        @personal would live|come to regret
        would|will prove to? be @possessive last|undoing|downfall
        fate|destiny|universe have other|different plans|ideas
        + blissfully unaware|ignorant|oblivious
        will|would stay|be|remain|live with me ( forever / until i die / for the rest of my life|\
            days )
        take|carry _*2 to my grave
        that|this ( be / should have|of be ) @possessive first|biggest ( mistake|clue|warning / \
            red flag )
        i have not sleep @adverb? since
        it be a|just [ a? perfectly|completely|pretty? lull:normal|typical|ordinary @name? \
            @time_unit ]
        start|begin out|off? ( as a lull:normal|ordinary|typical|regular @noun / like any \
            lull:normal|ordinary|other @noun )
        a day|night|morning|evening like any lull:other
        a perfectly|completely lull:normal|ordinary life
        + ( @personal|@name|but|and think dismissal:nothing of it / @personal|@name do not \
            @adverb? think too? dismissal:much|anything of it )
        but all of? that change
        but ( tonight|today / this|that|last night|day ) be different
        life|forest|night|sea|house|weather have other plans
        this be no ordinary @noun
        + mark a turning point
        alter|change the course of {life|marriage|relationship|history|future}
        be about to ( change forever|irrevocably / be turn upside down )
        change @word*2 irrevocably
        irrevocably change|alter
        unaware|oblivious of|to what @word*3 await|come|wait|happen|lurk
        what could possibly go wrong
        the unthinkable happen
        @personal would soon find out
        things be about to get much|far|even? worse
        worse than anything @personal could? have? ever? imagine
        i be just a lull:normal|ordinary|regular|average @person
        against @possessive better judgement
        + look back @comma? i should have
        + seemingly hint:innocuous|ordinary|mundane|innocent|harmless
        + ( dismissal:brush|shrug|laugh it|this off / dismissal:dismiss it|this ) as just? {@noun} $
        + dismissal:brush|shrug ( it / the feeling|thought ) off at first
        + dismissal:chalk it up to {@noun}
        ^ big|huge|bad mistake ] @period|@exclamation_mark
        + ( turn out / prove ) to be a big|huge|terrible|horrible|fatal|grave mistake
        ^ or be|do|have @subject ] @question_mark
        @personal have not|never be the same person? since
        + everything|things be|seem|look going? @adverb? lull:normal|fine|great|well|perfect ( at \
            first / ] @comma|@ellipsis? until )
        + it be supposed to be a lull:fun|normal|simple|relaxing|harmless @adjective? @noun $
        + ^ and|but? [ the worst|scariest|creepiest|strangest|weirdest part|thing ] @question_mark
        + immediately|instantly ( regret it / wish @personal have|do not ) $
        a decision|mistake|choice that? ( @personal would @adverb? regret / would cost|haunt \
            @object )
        what be the worst that could happen
        + @personal|@name be not prepared|ready for what @personal? see|find|come|happen next? $
        + @comma [ not knowing that? @subject|this would ( never / be the|@possessive last ) \
            @word*8 ] $
        + think|hope|figure [ that|this|it would? be the end of it ] $
        ( ^ / @comma ) [ little knowing|suspecting|realising ]
        @personal|@name do not know it yet|then ] @comma|@period
        @personal|@name do not know it at the time ] @comma
        + ^ have @personal known what @word*4 ] @comma
        ( none of us|them / no one / nobody ) could have known|guessed|predicted|imagined|foreseen \
            ] what|that|how
        have not prepare @object|@name for what @word @word*3 $
        just when @personal think @word*4 not get any? worse
        as @personal would later|soon ( learn|discover / find out )
        @modal never|not ever? unsee
        troubles be ( far from over / only|just beginning )
        + still keep me up|awake at night
        go from bad to worse
        would be the worst|last|longest night|day of @possessive life
        imagine my surprise|horror|shock|terror ] when
        + @personal|@name|and|but @adverb? [ dismissal:write it off as just? {@noun} ]
        i shudder ( as i / to / when i ) recall|remember|think
    ",
    select_matches: select_all,
    reasons: &[
        "{?lull}“{quote}” is the calm that every horror story announces before the trouble. The \
         reader hears the formula and braces. Cut it and let everyday detail do the lulling.",
        "“{quote}” is a stock signal that something of consequence is being told. A reader who has \
         been signalled is prepared, and so is safe. Let the events show it.",
        "“{quote}” advertises how much the events matter, in words that many stories have used. \
         Dread comes from what the reader notices unaided. Cut the announcement.",
        "“{quote}” is a storyteller’s formula that every reader has heard before. It creates no \
         unease. Tell what happens, without the flourish.",
        "{?hint}“{quote}” is a stock hint that the thing matters more than it appears to. The hint \
         gives the turn away. Present the thing straight and let the reader find out.",
        "{?dismissal}“{quote}” is the stock way for a character to wave off a warning. The reader \
         knows the move and takes it as a promise of trouble. Show the character carrying on.",
        "{?dismissal}With “{quote}” the story points at a detail by having someone dismiss it. \
         The hint gives the turn away. Leave the detail without comment.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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
    fn flags_assertion_of_normality() {
        assert_quotes(
            &RULE,
            "It started like any other morning.",
            &["started like any other morning"],
        );
    }

    #[test]
    fn flags_dismissed_warning() {
        assert_quotes_among_faults(
            &RULE,
            "I didn’t think much of it.",
            &["I didn’t think much of it"],
        );
    }

    #[test]
    fn flags_knowledge_withheld_from_the_character() {
        assert_quotes(
            &RULE,
            "She didn’t know it yet, but the boat had gone.",
            &["She didn’t know it yet"],
        );
    }

    #[test]
    fn accepts_knowing_as_an_adjective() {
        assert_no_finding(&RULE, "She gave a little knowing smile.");
    }
}
