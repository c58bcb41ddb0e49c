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
        the|a|this ( sudden|horrible|terrible|chilling|sickening|startling|profound|quiet|dawning \
            realisation|epiphany / realisation|epiphany have|@adverb*2 hit|dawn|strike|wash|creep|\
            settle|sink )
        + it @adverb|@link*3 dawn on|upon @object|@name
        ( then|suddenly|when|before [ it / truth|reality ) @adverb? hit @object|@name ] $
        it|everything all? finally|suddenly? made sense
        piece|puzzle|everything @link|@adverb*3 fall|click into place
        @personal|@name finally|suddenly understand
        ~ i|he|she|@name understand|know then|now
        in that|this very|exact? moment|instant @comma? @personal|@name @adverb? know|understand|\
            realise|see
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
        the? reality|truth of {situation} @link? hit|strike|sink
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
        + at that very|exact? moment @comma? @personal|@name @adverb? realise|know !not
        + @personal|@name know|realise in that moment|instant
        look|see at? @word @word? @comma|@dash really|truly look|see ( / at? @object )
        + @personal|@name @link|come|@adverb*3 lesson:realise|understand|learn that? @word*6 be \
            not just|only|merely? about|a @word @word*8 $
        + this|that|the|these|those experience|period|moment|ordeal @adverb? lesson:teach @object|\
            @name @word @word*12 $
        + lesson:teach @object @word*3 ( the value|importance|meaning|power|beauty of {@noun} / \
            about @abstract )
        + truth @link|@adverb*2 dawn on|upon @object|@name
        with sudden|startling|terrible|perfect|blinding|painful @comma? @adjective? clarity
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” announces a discovery that the reader could be making. What they work out for \
         themselves stays with them. Drop the announcement and let the fact arrive.",
        "“{quote}” reports the moment of understanding in a stock phrase. Being told that someone \
         has understood is not the same as understanding. Show what they see, and let the reader \
         get there.",
        "“{quote}” labels the moment as an insight. If the scene has earned it, the label is \
         needless. Cut it and let the change show.",
        "{?lesson}“{quote}” spells out what the character has learned. A conclusion that is \
         handed over leaves the reader nothing to discover. Let it show in what the character \
         does.",
        "{?lesson}In “{quote}” the story explains its own meaning. The reader should get there \
         first, and wish they had not. Cut the statement and trust the scene.",
        "{?cue}“{quote}” is a stock signal that something significant is coming. A reader who has \
         been signalled is not surprised. Cut the phrase and let the event be judged.",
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
}
