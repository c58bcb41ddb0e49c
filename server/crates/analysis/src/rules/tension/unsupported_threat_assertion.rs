//! The narration asserts that something is wrong, in place of showing what.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_asserted;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "unsupported_threat_assertion",
    dimension: Dimension::Tension,
    title: "Unease on hearsay",
    essay_id: EssayId::Dread,
    severity: Severity::Critical,
    patterns: "
        can|could not @adverb? shake off? the|this|that|a @adjective? persistence:feeling|sense|\
            sensation|thought|image|suspicion|unease|notion
        <!do|say|when|whenever|case something !to @link|feel|@adverb @link|@adverb|feel*2 @comma? \
            @adverb? verdict:wrong|off|amiss ( !with|to|@determiner|@possessive / ] to @object|\
            @name )
        something be very|terribly|horribly|seriously @comma? very? verdict:wrong ] with
        bad hunch:feeling ( about this|it $ / in @possessive gut|stomach )
        something ( / about @object|it|@name / about {@noun} ) @adverb? @auxiliary @adverb? not \
            feel|seem|sit|look? quite? verdict:right
        feel|feeling|sense|sensation _*1 like|that|as|of if|though? ( @personal be? / @personal? \
            be? being ) threat:watched|followed
        feel threat:watched
        feel|feeling|sense like|that|as|of? if|though? someone|something|somebody ( / @comma? or \
            something @comma? ) be? @adverb? threat:watching|following|staring ( / at? @object )
        + know|realise|feel|feeling|sense like|that? [ @personal was|were not company:alone ] $
        sinking hunch:feeling
        impending threat:doom
        intuition:instinct|gut @auxiliary|@adverb*2 tell|scream at? @object ] !to
        something intuition:tell me|her|him
        ( alarm|warning bell|light / red flag ) _*4 in @possessive intuition:head|mind
        feel|sense a @adjective!comforting!warm!gentle!calm? company:presence !of
        + feel|sense its @adjective? presence
        evil|malevolent|malicious|unseen|demonic label:presence|entity
        + ^ but|and? [ @personal was|were not company:alone ] @period
        ( every instinct / everything|something in|inside ) _*5 intuition:scream|tell|urge|beg|\
            warn at|for? @object? not? to ( run|leave|flee|stop|move away? / go in|inside|back? $ \
            / turn|get out|back|away|around )
        intuition:instinct|gut|mind|brain @link|@adverb*2 scream|yell|telling at|for? @object? to \
            ( run|leave|flee|stop|move / turn|get out|back|away|around )
        sixth intuition:sense @link|@adverb*2 tell|warn|tingle @object?
        + ( little|small|tiny voice in|inside / voice in|at the back of ) @possessive \
            intuition:head|mind
        unseen|invisible|unblinking eyes @link|@adverb*2 threat:watch|follow
        <!@preposition|@determiner|@possessive|@adjective!like @determiner|@possessive? \
            @adjective*2 [ threat:wall|tree|house|darkness|shadow|forest|woods @link|@adverb*3 ( \
            watching ] @period / watching @object / have eyes )
        something @odd_label|@bad_label|bad|evil be about|going to threat:happen
        sense|smell threat:danger $
        something about ( @object|it|@name / {@noun} ) @adverb? be|feel|seem @adverb? \
            verdict:wrong|off $
        + terrible|horrible|awful|sick|dreadful|uneasy|gut|bad|weird|nagging|overwhelming \
            hunch:feeling ] ( that|like|@period / in {gut|stomach|chest|pit|bones|back} )
        unable to shake off? the persistence:feeling|sense
        something be not @ellipsis verdict:right
        there be something @adverb? verdict:wrong|off ] about
        + @comma [ @personal was|were not company:alone ] @period
        every intuition:instinct _*4 scream|tell|urge|beg @object?
        feel ( / like|as if|though? there? be? ) a|pair|of|@number|someone|unseen|'s*3 eyes be? on|\
            upon|watching|following @object
        + sick|bad|uneasy|strange hunch:feeling @link? come|settle|creep|wash ] over|in|into
        + look|seem|feel @comma? [ off|wrong @comma? somehow ]
    ",
    select_matches: select_asserted,
    reasons: &[
        "{?persistence}“{quote}” is the stock way to say that something stays on the mind. The \
         phrase is too worn to stay on the reader’s. Cut it and give the thing itself.",
        "“{quote}” spends its words on the failure to be rid of the “{persistence}”, as too many \
         narrators have. That muffles what is actually thought or felt. Go straight to it.",
        "{?hunch}“{quote}” labels a feeling in a stock phrase. The reader has met it too often to \
         share it. Cut it and state the thought or the fact directly.",
        "{?verdict}“{quote}” is the verdict that every story gives when things are not as they \
         should be. A verdict unsettles nobody. Cut it and rely on the detail that is out of \
         place.",
        "{?threat}“{quote}” tells the reader to be uneasy, in the usual words. Unease is stronger \
         when they find it in the details for themselves. Cut the announcement and let the details \
         work.",
        "{?threat}“{quote}” is one of fiction’s oldest ways of announcing trouble. A warned reader \
         is harder to frighten. Remove it and keep to what is seen and heard.",
        "{?intuition}With “{quote}” you report an inner prompting in a stock phrase. The reader is \
         told of the impulse and does not share it. Keep to what prompts it, or what the person \
         does about it.",
        "{?company}“{quote}” is the stock way to declare that someone else is there. A declaration \
         makes nobody felt. Rely on the first sign of them.",
        "{?label}“{quote}” is the genre’s label for a threat, and the reader cannot picture a \
         label. Say what the thing does.",
        "“{quote}” asserts an impression in words that many stories have used. The reader has to \
         take it on hearsay. Keep to what causes it.",
        "“{quote}” is a formula, and it does the reader’s sensing for them. What they are told to \
         sense, they do not. Cut it and rely on the particulars.",
        "With “{quote}” you state what should be creeping up on the reader. Stated in such \
         familiar words, it has no grip. Put one exact detail in its place.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_asserted_wrongness() {
        assert_quotes(
            &RULE,
            "Something was very wrong.",
            &["Something was very wrong"],
        );
    }

    #[test]
    fn accepts_shown_anomaly() {
        assert_no_finding(&RULE, "The rooks stopped cawing.");
    }

    #[test]
    fn accepts_fault_in_a_named_thing() {
        assert_no_finding(&RULE, "Something was wrong with the pump.");
    }

    #[test]
    fn accepts_feeling_that_comes_afterwards() {
        assert_no_finding(&RULE, "The feeling that followed was relief.");
    }

    #[test]
    fn accepts_watchers_in_a_location() {
        assert_no_finding(&RULE, "The men in the trees were watching us.");
    }

    #[test]
    fn accepts_habitual_clause() {
        assert_no_finding(&RULE, "He always rang when something was wrong.");
    }
}
