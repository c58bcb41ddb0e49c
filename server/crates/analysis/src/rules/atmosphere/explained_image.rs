//! A detail is followed by a statement of what it stands for.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "explained_image",
    dimension: Dimension::Atmosphere,
    title: "The image, then its caption",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        a @adjective|@gerund|@comma!new!old*3 gloss:testament to {@noun!fact} ( / of {@noun} )
        a @adjective|@gerund|@comma!new!old*3 gloss:testament ] to
        @comma|@dash|as|become|@noun|each|one|also|but [ a gloss:reminder ( of {@noun} ] / ] of|\
            that )
        + be [ a gloss:reminder ( of {@noun} ] / ] of|that )
        a @adjective|@gerund @adjective|@gerund|@comma*2 gloss:reminder ( of {@noun} / ] of|that )
        @comma|@dash|be|as|become [ a @adjective|@gerund|@comma*3 \
            gloss:@gloss_noun!reminder!contrast!metaphor!incarnation of|to|for {@noun!@name} ]
        @comma|@dash [ a silent|quiet|small|subtle|wordless|tacit|gentle|simple|shared|final|tiny|\
            private|fleeting @adjective? meaning:promise|plea|acknowledgement|acknowledgment|\
            gesture|act|rebellion|understanding|agreement|apology|invitation|offering|victory|vow|\
            pact|witness|protest|admission|declaration|reassurance|comfort|signal|sign|ritual|\
            connection|language|accusation|challenge|recognition|approval ( / of {@noun} ) ]
        that|which|@concrete|@comma|@abstract [ speak|whisper of \
            {@abstract!time!life!love!thought!experience}
        that|which|@comma|@noun!@name!@person [ hinting|hinted|hints at {@noun!@concrete} ( / of \
            {@noun} ) ]
        speak volumes
        @noun|that|which|and!@name!@person @adverb? [ @gloss_verb|betray!evoke !no {@abstract|\
            @jargon_noun|sense|weight|depth|hint|flicker} ( / of {@noun} )
        that|which|@concrete|@comma [ tell|whisper a|the|their|its? own? @adjective? story|tale \
            ] of
        silent|mute witness|testament|sentinel
        @comma [ each @noun|one a @adjective|@past_participle*2 meaning:@noun!@concrete ( / \
            @preposition {@noun} ) ]
        + @comma [ reminding @object|@name ] of|that
        @comma|@dash a [ small|quiet|simple|tiny|silent act of meaning:@abstract ]
        @comma|@dash [ a @adjective|@past_participle|@gerund*2 \
            meaning:@abstract!decision!time!life!thought!dream!secret!lie that|born|made|too \
            @word*6 ] @period
        @comma|@dash [ a @adjective|@past_participle|@gerund*2 gesture|ritual|feeling|sense|\
            sensation that|born|made|too @word*12 ] $
        + @comma [ as if|though trying|searching|seeking|afraid|waiting|hoping @word*7 ] $
        as if|though sensing|willing|daring|mocking|welcoming|acknowledging|holding|whispering \
            @word*7 $
        + @comma|@dash [ a @adjective? @abstract|moment|ritual|gesture|world|language of \
            @adjective? meaning:@abstract ]
        a @adjective? gloss:metaphor for @possessive {@noun}
        serve|stand as a @adjective|@gerund*2 gloss:@gloss_noun ] of|to|for|that
        a @adjective? physical|tangible|visible|living gloss:@gloss_noun|proof|link ] of|to
        that|which|@concrete|@comma [ say|speak more than words ( / ever? can|could ) ]
        + @comma|@dash [ a @adjective|@gerund|@past_participle @adjective|@gerund|@past_participle|\
            @comma*2 meaning:@abstract!time!life!thought!lie!dream!decision!choice!change ] \
            @period|@preposition!of
        + @comma|@dash [ a @adjective|@gerund|@past_participle|@comma*3 \
            @noun!@concrete!@person!@name!@time_unit!@mixture!@emotion_unit!@non_vehicle!lot of \
            {@abstract!time} ( / and @abstract ) ] @period|@preposition|@subject|that
        + @comma [ as if|though @word!@concrete!@conjunction*6 \
            subject:@abstract!time!thought!lie!life!@verb @word*12 ] @period|@comma|@dash|@semicolon
        + @comma|and|that [ carry|bring with it|them {@abstract|weight|sense|promise|hint|echo} ( \
            / of {@noun} ) ]
        hold|carry|with [ the promise of {@abstract|beginning|adventure|day|something} ]
        that|which [ speak of both @abstract and @abstract ]
        @comma|@dash|be [ a @adjective*2 gloss:nod|ode|homage|counterpoint to {@noun!@name} ]
        bear the @adjective? marks|scars|traces of {@abstract|year|decade|lifetime}
        speak to the @adjective? @abstract of {@noun}
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "{?subject}“{quote}” guesses at the meaning of what was just shown. The guess closes a \
         question that the reader had only begun to ask. Stop before it.",
        "In “{quote}” the narration interprets the detail for the reader, who would rather work \
         it out. Give the detail and move on.",
        "{?meaning}“{quote}” is your reading of the moment, supplied before the reader could \
         make their own. What they infer will stay with them longer. Keep the detail and cut the \
         interpretation.",
        "“{quote}” tells the reader what the detail means. Once an image has been explained, \
         they stop thinking about it. End on the detail.",
        "With “{gloss}” you explain what your own detail means. The reader who draws that \
         inference unaided feels it more. Leave it to them.",
        "“{quote}” supplies the meaning of the detail. If the detail is right it needs no \
         explanation, and if it is wrong an explanation will not save it. Cut the comment.",
        "{?gloss}“{quote}” is a note on your own scene. It settles what the reader might have \
         gone on wondering about. Show the thing and withhold its significance.",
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
    fn flags_abstract_appositive_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "He wore her ring, a crop of regrets.",
            &["a crop of regrets"],
        );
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
    fn flags_supposed_meaning_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "He nodded, as if he knew her sorrow.",
            &["as if he knew her sorrow"],
        );
    }

    #[test]
    fn accepts_statement_of_what_is_evoked() {
        assert_no_finding(&RULE, "The bells evoked memories of her father.");
    }

    #[test]
    fn accepts_contrast_that_adds_information() {
        assert_no_finding(&RULE, "He was loud, a contrast to my father.");
    }
}
