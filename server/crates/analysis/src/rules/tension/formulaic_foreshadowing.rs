//! The narrator promises, in a set phrase, that something will happen.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "formulaic_foreshadowing",
    dimension: Dimension::Tension,
    title: "A stock signpost",
    essay_id: EssayId::Dread,
    severity: Severity::Critical,
    patterns: "
        ignorance:little do ( @subject|anyone / any|either of us|them / {@person|@name} ) know|\
            suspect|realise
        if hindsight:only @personal have|'d? ( know / listened )
        @personal|@name have no ignorance:idea|clue ( what be coming|waiting / what be about|\
            going? to happen|come / what be in store / how wrong / how wrong @subject be / what \
            lay ahead / what lay in store|wait / what lay before @object / what awaited @object? )
        reversal:or ( so / at least @comma? so / at least @comma? that be what|how ) ( @personal|\
            @name thought / it seem $ )
        ( how|boy|oh @comma? reversal:wrong @personal be / be @personal reversal:wrong $ \
            !@question_mark / @personal be so|dead|very reversal:wrong $ )
        could not have|of be more reversal:wrong|mistaken
        never|nothing @modal|have? ever? be the consequence:same ( again|since / $ )
        change _*2 life|everything|world consequence:forever
        life @link*2 change consequence:forever
        everything @adverb|@link*2 turn:change!changes ( $ / ] on|when|that|one|the )
        that|this|it be turn:when ( everything|things / it all ) @link*2 change|happen|start|begin|\
            go ( / _ _*3 $ )
        that|this|it be turn:when it @link*2 ( change|happen / start|begin !to|@gerund / go \
            @adverb? wrong|bad )
        then it turn:happen $
        ( be only|just the forecast:beginning / that|this|it be only|just the forecast:start $ )
        worst|best be yet|still to forecast:come
        ( nothing / no amount of @noun|@gerund ) ( / on earth / in the world / in @possessive life \
            ) @modal|have ever? have|of? forecast:prepare @object|@name !@concrete
        what @personal? happen|see|come|find|do|say|hear forecast:next ( ] will|would|still|change|\
            make !depend / will|would|still|change|make !depend @word @word*6 $ )
        consequence:haunt|scar|regret @object|@possessive|it|this _*2 ( forever / for life / for \
            the rest of @possessive life|days / to this day / until|till the day @personal die / \
            for as long as @personal live )
        ( i|we will / @personal|@name would|'d ) never ever? ( / be able to ) consequence:forget \
            !to|a
        ignorance:unbeknownst ( ] to / to @object|anyone|everyone|all / to {@noun} )
        biggest|worst|last hindsight:mistake|decision ( of @possessive entire|whole? life / ever $ \
            / @personal @auxiliary*2 ever have? make )
        things|everything @link|@adverb*2 ( take a @adjective? turn:turn / take a turn:turn for \
            the worse|worst )
        things @link|@adverb*3 turn:get @adverb|a|little|bit*3 weird|strange|creepy|scary|weirder|\
            stranger
        + things @link|@adverb*3 turn:get @adverb|a|little|bit*3 worse
        it all opening:start|begin !to|@gerund
        set off|in motion? a chain|series of events
        forecast:calm before the storm
        + seal @possessive consequence:fate
        consequence:fateful day|night|evening|morning|decision|encounter
        it|that all turn:change
        all of? that turn:change $
        be only going to get forecast:worse
        still consequence:haunt ( me / my dreams|nightmares )
        that be not the forecast:worst|scariest|creepiest|strangest|weirdest part|thing
        here|this be|come ( where it|things @link*2 get / the ) @adverb? weird|strange|scary|\
            creepy part?
        i hindsight:wish i ( have|'d never / have|'d never @word @word*5 $ / have not ] @period )
        + i hindsight:should have|of? know|listen ( better / then / $ )
        ^ that be @comma? reversal:until @word @word*24 $
        ^ [ reversal:until now|today|tonight|yesterday ] ( @punctuation!@comma / @comma that be $ )
        + ^ reversal:until one @adjective? day|night
        ^ [ reversal:until ( that @adjective? / last ) day|night ] ( @punctuation!@comma / @comma? \
            when / @comma that be $ )
        that be the last time? @personal|anyone ever? see|hear of|from? ( @object|it / {@noun} )
        ~ never speak|talk of|about ( it / that day|night ) ever? again
        still ( have|get / give me ) consequence:nightmares
        i wish i could say ( !it|so|goodbye|more|something / ] it @verb|@adverb )
        if i have|'d hindsight:know ( then? what i know now / what @subject|@auxiliary|@past \
            @word*8 $ )
        nothing could be further from the truth
        be about to forecast:find out ( $ / ] just|how|why|what|exactly / the truth / the hard way )
        be never quite? the consequence:same ( ] after|since / $ )
        @personal be sadly|sorely|gravely reversal:mistaken
        you forecast:will understand|see why later|soon
        @personal have no ignorance:clue|idea ( what @personal be getting @reflexive? into / just? \
            how bad / just? how bad it|things _ _*3 $ / of the whole? truth )
        the part|thing that really|still|truly chill|scare|terrify|haunt|get|freak|disturb me
        what @personal|@name see|find|hear next? @modal|@adverb*2 chill|shock|terrify|horrify|\
            haunt|freeze|scar @object|@possessive @word*6 $
        ^ but|and|then*2 [ it gets|got even? worse ] @period
        that|everything|life be all? forecast:about to change
        + consequence:fate|doom @link|@adverb*3 sealed
        nightmare|horror|terror|ordeal @link|@adverb*3 ( just forecast:begin / far from \
            forecast:over )
        + what @personal|@name do|could not ignorance:know|realise ] ( be|then|yet / @comma \
            !@subject )
        @personal would forecast:soon come? to? regret|discover|learn !to
        @personal forecast:would live|come to regret
        forecast:would|will prove to? be @possessive last|undoing|downfall
        fate|destiny|universe have other|different reversal:plans|ideas
        + blissfully ignorance:unaware|ignorant|oblivious
        will|would consequence:stay|be|remain|live with me ( forever / until i die / for the rest \
            of my life|days )
        take|carry _*2 to my grave
        that|this ( be / should have|of be ) @possessive hindsight:first|biggest ( mistake|clue|\
            warning / red flag )
        i have not sleep @adverb? consequence:since
        it be a|just [ a? perfectly|completely|pretty? lull:normal|typical|ordinary @name? \
            @time_unit ]
        start|begin out|off? ( as a lull:normal|ordinary|typical|regular @noun / like any \
            lull:normal|ordinary|other @noun )
        a day|night|morning|evening like any lull:other
        a perfectly|completely lull:normal|ordinary life
        + ( @personal|@name|but|and think dismissal:nothing of it / @personal|@name do not \
            @adverb? think too? dismissal:much|anything of it )
        but all of? that turn:change
        but ( tonight|today / this|that|last night|day ) be turn:different
        + life|forest|night|sea|house|weather have other reversal:plans
        this be no ordinary @noun
        + turn:mark a turning point
        consequence:alter|change the course of {life|marriage|relationship|history|future}
        be forecast:about to ( change forever|irrevocably / be turn upside down )
        change @word*2 consequence:irrevocably
        consequence:irrevocably change|alter
        ignorance:unaware|oblivious of|to what @word*3 ( await @object? / come|wait|lurk / to|\
            would happen )
        what could possibly go wrong
        the unthinkable happen
        @personal would forecast:soon find out
        things be forecast:about to get much|far|even? worse
        worse than anything @personal could? have? ever? imagine
        i be just a lull:normal|ordinary|regular|average @person
        against @possessive better judgement
        + hindsight:look back @comma? i should have @adverb? @past_participle?
        + seemingly hint:innocuous|ordinary|mundane|innocent|harmless @noun!@function?
        + ( dismissal:brush|shrug|laugh it|this off / dismissal:dismiss it|this ) as just? {@noun} $
        + dismissal:brush|shrug ( it / the feeling|thought ) off at first
        + dismissal:chalk it up to {@noun}
        ^ big|huge|bad hindsight:mistake ] @period|@exclamation_mark
        + ( turn out / prove ) to be a big|huge|terrible|horrible|fatal|grave hindsight:mistake
        ^ or be|do|have @subject ] @question_mark
        @personal have not|never be the consequence:same person? since
        + everything|things be|seem|look going? @adverb? lull:normal|fine|great|well|perfect ( at \
            first / ] @comma|@ellipsis? until )
        + it be supposed to be a lull:fun|normal|simple|relaxing|harmless @adjective? @noun $
        + ^ and|but? [ the worst|scariest|creepiest|strangest|weirdest part|thing ] @question_mark
        + immediately|instantly ( regret it / wish @personal have|do not ) $
        a forecast:decision|mistake|choice that? ( @personal would @adverb? regret / would cost|\
            haunt @object )
        what be the worst that could happen
        + @personal|@name be not forecast:prepared|ready for what @personal? see|find|come|happen \
            next? $
        + @comma [ not ignorance:knowing that? @subject|this would ( never / be the|@possessive \
            last ) @word*8 ] $
        + think|hope|figure [ that|this|it would? be the end of it ] $
        ( ^ / @comma ) [ ignorance:little knowing|suspecting|realising ]
        @personal|@name do not ignorance:know it yet|then ] @comma|@period
        @personal|@name do not ignorance:know it at the time ] @comma
        + ^ have @personal hindsight:known what @word*4 ] @comma
        ( none of us|them / no one / nobody ) could have ignorance:known|guessed|predicted|\
            imagined|foreseen ] what|that|how
        have not prepare @object|@name for what @word @word*3 $
        just when @personal think @word*4 not get any? worse
        as @personal would forecast:later|soon ( learn|discover / find out )
        @modal never|not ever? unsee
        forecast:troubles be ( far from over / only|just beginning )
        + still keep me up|awake at night
        go from bad to worse
        forecast:would be the worst|last|longest night|day of @possessive life
        imagine my surprise|horror|shock|terror ] when
        + @personal|@name|and|but @adverb? [ dismissal:write it off as just? {@noun} ]
        i shudder ( as i / to / when i ) recall|remember|think
    ",
    select_matches: select_all,
    reasons: &[
        "{?lull}“{quote}” is a stock assurance that nothing is amiss. The reader hears the formula \
         and waits for the “but”. Cut it and let everyday detail do the lulling.",
        "{?forecast}“{quote}” advertises what is still to come. A reader who has been signalled is \
         prepared, and so is safe. Let it arrive unannounced.",
        "{?forecast}With “{quote}” you promise an effect in place of producing one. Whatever \
         follows now has to live up to the promise. Cut it and go on.",
        "{?ignorance}“{quote}” is a stock way to point at what someone does not know. The reader \
         sees the narrator wink. Stay with what the person notices, and let the gap show.",
        "{?consequence}“{quote}” advertises how much the events matter, in words that many stories \
         have used. A claim of lasting effect has none on the reader. Name one thing that is \
         different afterwards.",
        "{?hindsight}“{quote}” is hindsight in its stock wording. It passes the verdict on the \
         reader’s behalf. Give the matter as it looked at the time, and let the cost show.",
        "{?reversal}“{quote}” is a stock hinge for overturning an expectation. The reader hears it \
         creak, and the reversal is spent. Let the contrary fact do the overturning.",
        "{?turn}“{quote}” declares a turn in the story, in stock terms. The declaration blunts the \
         change. Go straight to what is different.",
        "{?opening}“{quote}” is how countless accounts get under way. It clears the throat and \
         tells nothing. Open on the first thing that happened.",
        "{?hint}“{quote}” is a stock hint that the thing matters more than it appears to. The hint \
         gives the turn away. Present the thing straight and let the reader find out.",
        "{?dismissal}“{quote}” is the stock way for a character to wave something off. The reader \
         knows the move and concludes the opposite. Show the character carrying on.",
        "{?dismissal}With “{quote}” the story points at a detail by having someone dismiss it. \
         The hint gives the turn away. Leave the detail without comment.",
        "“{quote}” is a storyteller’s formula that every reader has heard before. It creates no \
         tension. Tell what happens, without the flourish.",
        "“{quote}” nudges the reader with a phrase out of other people’s stories. They feel the \
         elbow and stop believing. Cut it and let the facts carry their own weight.",
        "With “{quote}” the telling falls back on a set phrase. It draws the eye to the teller and \
         away from what is told. Say the plain thing, or nothing.",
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

    #[test]
    fn accepts_onset_of_an_action() {
        assert_no_finding(&RULE, "It all started to slide off the cart.");
    }

    #[test]
    fn accepts_until_as_a_time_adverbial() {
        assert_no_finding(&RULE, "Until that day he had never seen the sea.");
    }

    #[test]
    fn accepts_sincere_question() {
        assert_no_finding(&RULE, "Was I wrong?");
    }

    #[test]
    fn quotes_the_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "Unbeknownst to her, he had left.",
            &["Unbeknownst to her"],
        );
    }
}
