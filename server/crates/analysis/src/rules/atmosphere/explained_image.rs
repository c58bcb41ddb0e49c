//! A detail is followed by a statement of what it stands for.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "explained_image",
    dimension: Dimension::Atmosphere,
    title: "The caption supplied",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        a @adjective|@gerund|@comma!new!old*3 gloss:testament to {@noun!fact} ( / of {@noun} )
        a @adjective|@gerund|@comma!new!old*3 gloss:testament ( ] to / to what|how|all|everything \
            @word @word*11 $ / to the fact that @word @word*11 $ )
        @comma|@dash|@noun|each|one|also|but!@name!@person [ a \
            @adjective!final!second!written!occasional? gloss:reminder ( of {@noun} ] / of {@noun} \
            between {@noun} and {@noun} ] / of|that @word!even @word*17 ] $ / that even|@comma \
            @word|@comma*16 ] @period / ] of|that )
        + be [ a gloss:reminder ( of {@noun} ] / of|that @word @word*11 ] $ / ] of|that )
        a potent|steady|weighty|constant|stark|grim|painful|poignant|bitter|bittersweet|silent|\
            quiet|cruel|harsh|daily|tangible|subtle|haunting|chilling|lingering|powerful|living|\
            sombre|vivid|physical|comforting @adjective|@gerund|@comma*2 gloss:reminder ( of \
            {@noun} / of what|how|all|everything @word @word*11 $ / that @word!even @word*17 $ / \
            that even|@comma @word|@comma*16 ] @period / ] of|that )
        ( @comma|@dash|become / @comma @possessive @adjective? @noun ) [ a @adjective|@gerund|\
            @comma*3 gloss:@gloss_noun!reminder!contrast!metaphor!incarnation!tribute!nod!memento!\
            monument!reflection!celebration of|to|for {@noun!@name} ]
        ( @comma|@dash|become / @comma @possessive @adjective? @noun ) [ a @adjective|@gerund|\
            @comma*3 gloss:monument|reflection|celebration of|to|for \
            {@noun!@name!@person!@concrete!@weather!@light!war!dead!birthday!wedding} ]
        @comma|@dash [ a silent|quiet|small|subtle|wordless|tacit|gentle|simple|shared|final|tiny|\
            private|fleeting @adjective? meaning:promise|plea|acknowledgement|acknowledgment|\
            gesture|rebellion|understanding|agreement|apology|invitation|offering|victory|vow|pact|\
            witness|protest|admission|declaration|reassurance|comfort|signal|ritual|connection|\
            language|accusation|challenge|recognition|approval ( !@auxiliary|said|read|hung|caught|\
            passed / of|for {@noun} ) ]
        @comma|@dash [ a silent|quiet|small|subtle|tacit|final|tiny|fleeting @adjective? \
            meaning:sign of {@noun} ]
        + that|which|@concrete|@comma|@abstract!letter!note!book!diary!journal [ speak|\
            whisper!whispers of {@abstract!time!life!love!thought!experience} ( / of|and {@noun} )
        that|which|@comma|@noun!@name!@person [ hinting|hinted|hints at {@abstract|depth|story|\
            struggle|unknown} ( / of {@noun} ) ]
        + that|which|@comma @adverb? [ @gloss_verb|betray!evoke!showcase !no {@abstract|\
            @jargon_noun|sense|weight|depth|hint|flicker!secret!trust} ( / of {@noun} )
        + that|which|@concrete|@comma [ tell|whisper a|their|its? own? @adjective? story|tale of \
            {@generality|year} ]
        @comma|@dash a [ small|quiet|simple|tiny|silent act of meaning:@abstract ]
        a @adjective? gloss:metaphor for @possessive {@noun}
        serve|stand as a @adjective|@gerund*2 gloss:@gloss_noun ( ] of|to|for|that / of|to|for \
            {@noun} / of|that @word!even @word*11 $ )
        a @adjective? physical|tangible|visible gloss:@gloss_noun|proof|link ( ] of|to / of|to \
            {@noun} )
        that|which|@concrete|@comma [ eloquence:say|speak more than words ( / ever? can|could ) ]
        + @comma|and|that [ carry|bring with it|them {@abstract|weight|sense|promise|hint|echo} ( \
            / of {@noun} ) ]
        <!@object|@name|@person hold|carry|with [ the promise of {@abstract|beginning|adventure|\
            day|something} ]
        that|which [ speak of both @abstract and @abstract ]
        @comma|@dash|be [ a @adjective*2 gloss:ode|homage|counterpoint to {@noun!@name} ]
        bear the @adjective? marks|scars|traces of {@abstract|year|decade|lifetime}
        <!@personal|@name|@person|who speak to the @adjective? @abstract of {@noun}
        @comma|@dash [ a @adjective*2 meaning:promise|plea|proof|declaration that @word @word*10 ] $
        + @comma|@dash [ a @adjective*2 meaning:sign|signal that @word!@past!read!say @word*10 ] $
        @comma|@dash [ @adjective*2 gloss:reminders|symbols|testaments of|to {@noun} ]
        @comma|and [ once a gloss:symbol of {@abstract} ]
        in a @adjective? gesture of meaning:@abstract
        + @comma|and @possessive @adjective? @facial_feature|presence|silence|absence|nod|touch|\
            @concrete [ a silent|quiet|small|subtle|wordless|gentle|constant meaning:promise|plea|\
            acknowledgement|acknowledgment|protest|accusation|invitation|apology|comfort|rebuke ]
        guess:as if|though sensing|willing|daring|mocking|welcoming|acknowledging !to @word*7 $
        @comma [ each @adjective? @noun|one ( / @preposition {@noun} ) a @adjective|\
            @past_participle|@comma*3 meaning:@generality|@gloss_noun|goodbye|story|prayer|plea|\
            step|fight|battle ( / closer? @preposition {@noun} ) ]
        @comma|@dash [ a @adjective? moment of @adjective? \
            meaning:@abstract!hesitation!weakness!madness!distraction!carelessness ]
        each|every @adjective? @noun!@person!book @adverb? eloquence:tell|hold|carry|whisper a|its \
            own? @adjective? story|tale|memory|history ( / of {@noun} )
        @gesture_noun|@utterance|syllable|@concrete @adverb? [ hold|carry|contain a lifetime|world|\
            universe of meaning:{@abstract|word|story} ]
        @gesture_noun|@body [ speak|tell of {@abstract} ( / and @abstract ) ]
        + @comma|@dash [ a|the|@possessive @adjective*2 act|expression|gesture|declaration|form|\
            language of @possessive? meaning:love|defiance|faith|devotion|rebellion|hope|surrender|\
            grace|forgiveness|resistance ]
        @comma|@dash [ a tangible|fragile|final|last|tenuous|small|living meaning:link|piece|\
            connection|tie to|of {@abstract|home|@person|world} ]
        @comma|@dash [ living|quiet|silent? meaning:proof that @abstract|even @word @word*10 ] $
        @gesture_noun|movement|word @adverb? [ carry|hold|contain the @adjective? @abstract|\
            enormity|weight of everything|all @word*6 ] $
        + each|every @adjective? @noun be|become a @adjective meaning:@abstract|@gloss_noun|battle \
            ( $ / of|to|against {@noun} )
        + @comma|@dash [ a @adjective*2 meaning:gesture ( both @word and / that @verb ) @word \
            @word*9 ] $
        @comma|@dash [ @possessive|a @adjective*2 way of meaning:saying|telling @word*3 what|\
            goodbye|love|sorry @word*7 ] $
        + @copula|@comma|@dash|as [ a @adjective? gloss:symbol|metaphor|emblem|microcosm|\
            embodiment of|for ( {@generality|marriage} / everything|all @word @word*6 $ ) ]
        + gloss:represent|symbolise|embody everything|all @personal|that @word @word*6 $
        eyes|face|expression|hands @adverb? eloquence:tell ( a different|other / another ) story
        + @comma|@dash [ guess:as if|though to? search|seek|say|remind|hope|emphasise @word \
            @word*9 ] @period
        + @comma|@dash [ a @adjective|@gerund|@comma*3 meaning:@abstract|@gloss_noun|ritual|\
            gesture|token!@emotion!obsession!time!life!thought!secret!lie!decision!choice!memory!\
            dream!experience!tradition!routine!danger!consequence!superstition!duty!memento!\
            monument!reflection!celebration that|of|in|against|amid @word!@concrete \
            @word!@concrete*12 ] @period
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "With “{quote}” the narration does the interpreting, which the reader would rather do. \
         State the fact and move on.",
        "{?meaning}“{quote}” is your interpretation, supplied before the reader could make their \
         own. What they infer will stay with them longer. Cut it.",
        "“{quote}” tells the reader what conclusion to draw. Once a thing has been explained, they \
         stop thinking about it. Leave the significance unstated.",
        "“{gloss}” is a stock word for announcing what something signifies. The reader who draws \
         that inference unaided feels it more. Leave it to them.",
        "“{quote}” points out a significance that the reader should have been left to find. What \
         is pointed out cannot creep up on anyone. Cut the comment.",
        "{?gloss}“{quote}” is a formula for saying what something means. It settles what the \
         reader might have gone on wondering about. Give the fact and withhold the lesson.",
        "{?guess}“{quote}” explains the moment while pretending only to guess at it. The reader is \
         told what to think before they can wonder. Cut the clause.",
        "{?eloquence}“{quote}” announces that a detail is eloquent, in a stock phrase. A detail \
         that speaks needs no such announcement. Make it exact and let the reader do the \
         listening.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_appositive_caption() {
        assert_quotes(
            &RULE,
            "His boots stood by the door, a reminder of her loss.",
            &["a reminder of her loss"],
        );
    }

    #[test]
    fn accepts_image_left_alone() {
        assert_no_finding(&RULE, "His boots stood by the door.");
    }

    #[test]
    fn accepts_appositive_that_adds_a_fact() {
        assert_no_finding(&RULE, "His boots stood by the door, a size too small.");
    }

    #[test]
    fn accepts_literal_betrayal() {
        assert_no_finding(&RULE, "He was hanged for betraying the secret.");
    }

    #[test]
    fn accepts_abstract_appositive_in_clean_prose() {
        assert_no_finding(&RULE, "He wore her ring, a crop of regrets.");
    }

    #[test]
    fn accepts_subject_after_a_fronted_clause() {
        assert_quotes_among_faults(&RULE, "As he knelt, a distant memory surfaced.", &[]);
    }

    #[test]
    fn accepts_statement_of_what_is_evoked() {
        assert_no_finding(&RULE, "The bells evoked memories of her father.");
    }

    #[test]
    fn accepts_contrast_that_adds_information() {
        assert_no_finding(&RULE, "He was loud, a contrast to my father.");
    }

    #[test]
    fn flags_supposed_intention() {
        assert_quotes(
            &RULE,
            "He waited, as if daring her to speak.",
            &["as if daring her to speak"],
        );
    }

    #[test]
    fn accepts_recollection() {
        assert_quotes_among_faults(
            &RULE,
            "The oranges caught his eye, reminding him of Cadiz.",
            &[],
        );
    }

    #[test]
    fn quotes_the_whole_gloss_clause() {
        assert_quotes(
            &RULE,
            "The chair stood empty, a reminder that nobody was coming.",
            &["a reminder that nobody was coming"],
        );
    }

    #[test]
    fn flags_object_said_to_stand_for_everything() {
        assert_quotes_among_faults(
            &RULE,
            "The piano represented everything she had given up.",
            &["represented everything she had given up"],
        );
    }

    #[test]
    fn accepts_literal_sign() {
        assert_quotes_among_faults(
            &RULE,
            "There was a board on the gate, a sign that read No Entry.",
            &[],
        );
    }

    #[test]
    fn accepts_literal_reflection() {
        assert_no_finding(&RULE, "In the glass was a face, a reflection of the nurse.");
    }

    #[test]
    fn accepts_willing_as_an_adjective() {
        assert_no_finding(&RULE, "He pushed the plate forward as if willing to share.");
    }

    #[test]
    fn quotes_the_clause_after_testament() {
        assert_quotes(
            &RULE,
            "The wall stood, a testament to what they had lost.",
            &["a testament to what they had lost"],
        );
    }
}
