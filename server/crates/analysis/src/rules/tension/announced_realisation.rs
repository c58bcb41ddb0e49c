//! A character's discovery is announced and spelled out.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "announced_realisation",
    dimension: Dimension::Tension,
    title: "The penny, dropped for us",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        @personal|@name!you suddenly realise|understand
        it be just|only? ( then / in|at that|this|those|these very|exact? moment ) that|when? \
            @personal|@name realise|understand|know
        + the|a|this modifier:sudden|horrible|terrible|chilling|sickening|startling|profound|\
            quiet|dawning realisation|epiphany
        the|a|this realisation|epiphany have|@adverb*2 hit|dawn|strike|wash|creep|settle|sink ( / \
            in !@determiner|@possessive / on|upon|over? @object|@name / in|into|over {@noun} )
        + it @adverb|@link*3 dawn on|upon @object|@name
        ( then|suddenly|when [ it / truth|reality ) @adverb? hit @object|@name ] $
        ( everything / it all|finally|suddenly / then|now|finally|suddenly @comma? [ it ) finally|\
            suddenly? made sense
        piece|puzzle|everything @link|@adverb*3 fall|click into place
        ~ i|he|she|@name understand|know then|now
        in that|this very|exact? moment|instant @comma? @personal|@name @adverb? ( know|understand|\
            realise / see ] that|how|what|why )
        + <!more|that|until|before|if|once @personal|@name!you @adverb|@link*3 lesson:realised|\
            realises that @word!@concrete*8 @abstract|true|truly!time @word|@comma*16 ] @period|\
            @dash|@semicolon
        + @comma [ lesson:realising @word!@concrete*8 @abstract|true|truly!time @word|@comma*16 ] \
            @period|@dash|@semicolon
        reality|realisation|truth @link|@adverb*3 set|sink in !@determiner|@possessive
        then|suddenly|when|finally [ it all? @adverb? click ] $
        realisation|understanding|recognition|comprehension @link|@adverb? ( dawn / hit|strike \
            @object|@name )
        it strike|hit @object|@name then
        the? reality|truth of {situation} @link? hit|strike|sink in|home|@object?
        and? then|suddenly @comma? @personal|@name realise|notice|remember something @mood_label|\
            @bad_label? $
        a shift in @possessive perspective
        @possessive perspective @link*2 shift
        ^ suddenly @comma? @personal|@name realise
        + struck|hit|come|with by? [ the|a @adjective|@gerund? lesson:realisation that @word \
            @word*14 ] $
        + ^ and|but? @comma? [ cue:in that @adjective? moment|instant ] @comma
        realise something @mood_label|@bad_label
        realise|discover|learn the @bad_label|@mood_label truth
        + at that very|exact? moment @comma? @personal|@name @adverb? realise|know !@negator
        + @personal|@name know|realise in that moment|instant
        look|see at? @word @word? @comma|@dash really|truly look|see ( / at? @object )
        + @personal|@name @link|come|@adverb*3 lesson:realise|understand|learn that? @word*6 be \
            not ( just|only|merely? about !to / just|only|merely a ) @word @word*8 $
        + this|that|the|these|those experience|period|moment|ordeal @adverb? lesson:teach @object|\
            @name @word @word*12 $
        + lesson:teach @object @word*3 ( the value|importance|meaning|power|beauty of {@noun} / \
            about @abstract )
        + truth @link|@adverb*2 dawn on|upon @object|@name
        with sudden|startling|terrible|blinding|painful @comma? @adjective? clarity:clarity
        know|understand|realise @word|@comma*2 [ with perfect @comma? @adjective? clarity:clarity ]
        it suddenly|slowly|finally dawn on|upon @object|@name
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” announces that something has become clear. The announcement takes the force \
         that belongs to the thing itself. Drop it and let the fact arrive.",
        "“{quote}” reports the moment of understanding in a stock phrase. Being told that someone \
         has understood is not the same as understanding. Give the thought or the detail, without \
         the fanfare.",
        "“{quote}” labels the moment as an insight. The label makes it no sharper, and holds the \
         reader outside it. Cut it and let the change show.",
        "{?lesson}“{quote}” spells out what the character has learned. A conclusion that is \
         handed over leaves the reader nothing to discover. Let it show in what the character \
         does.",
        "{?lesson}In “{quote}” the story draws its own conclusion. That was the reader’s work, and \
         they stop doing it. Cut the statement and keep what led to it.",
        "“{quote}” announces an insight and rates it “{modifier}”. The reader is told how to take \
         it in place of feeling it land. Give the thought itself, unrated.",
        "{?clarity}“{quote}” certifies, in a stock phrase, that something is vivid. The assurance \
         sharpens nothing. Cut it and make the thing itself exact.",
        "{?cue}“{quote}” is a stock signal that what follows is significant. The reader is told so \
         before they can judge. Cut the phrase and let the sentence stand without it.",
        "{?cue}“{quote}” stops the clock to underline the sentence. The reader already knows when \
         this is. Start with the words that come after it.",
        "{?cue}“{quote}” is a drum roll, and a worn one. It asks for a weight that the rest of the \
         sentence has to earn. Delete it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn accepts_bare_fact() {
        assert_no_finding(&RULE, "The house was empty.");
    }

    #[test]
    fn accepts_plain_realisation_in_clean_prose() {
        assert_no_finding(&RULE, "She realised that the house was empty.");
    }

    #[test]
    fn flags_sudden_realisation() {
        assert_quotes(
            &RULE,
            "She suddenly realised that the house was empty.",
            &["She suddenly realised"],
        );
    }

    #[test]
    fn accepts_failure_to_realise() {
        assert_quotes_among_faults(&RULE, "She did not realise that the house was empty.", &[]);
    }

    #[test]
    fn accepts_concession() {
        assert_quotes_among_faults(&RULE, "I realise that nobody will read this.", &[]);
    }

    #[test]
    fn accepts_correlative_clause() {
        assert_quotes_among_faults(
            &RULE,
            "The closer he came, the more I realised how tall he was.",
            &[],
        );
    }

    #[test]
    fn ignores_realisation_of_a_plain_fact() {
        assert_quotes_among_faults(&RULE, "She realised that the house was empty.", &[]);
    }

    #[test]
    fn flags_abstract_conclusion_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "She realised that grief was a kind of love.",
            &["She realised that grief was a kind of love"],
        );
    }

    #[test]
    fn flags_seeing_and_really_seeing() {
        assert_quotes(
            &RULE,
            "She looked at him, really looked at him.",
            &["looked at him, really looked at him"],
        );
    }

    #[test]
    fn accepts_practical_sense() {
        assert_no_finding(&RULE, "It made sense to take the bus.");
    }

    #[test]
    fn accepts_corrected_identification() {
        assert_quotes_among_faults(&RULE, "She realised it was not a dog.", &[]);
    }

    #[test]
    fn quotes_the_particle_of_a_phrasal_verb() {
        assert_quotes(
            &RULE,
            "The realisation sank in.",
            &["The realisation sank in"],
        );
    }
}
