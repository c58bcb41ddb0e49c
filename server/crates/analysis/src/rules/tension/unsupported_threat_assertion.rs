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
        can|could not @adverb? shake off? the|this|that|a @adjective? hunch:feeling|sense|\
            sensation|thought|image|suspicion|unease|notion
        <!do|say something ( @link|feel|@adverb @link|@adverb|feel*2 @comma? @adverb? ) wrong|off|\
            amiss !with|@determiner|@possessive
        something be very|terribly|horribly|seriously @comma? very? wrong ] with
        bad hunch:feeling ( about this|it $ / in @possessive gut|stomach )
        something ( / about @object|it|@name / about {@noun} ) @adverb? @auxiliary @adverb? not \
            feel|seem|sit|look? quite? right
        + not quite right
        feel|feeling|sense|sensation _*1 like|that|as|of if|though? @personal? be*2 watched|\
            followed
        feel watched
        feel|feeling|sense like|that|as|of? if|though? someone|something|somebody ( / @comma? or \
            something @comma? ) be? @adverb? watching|following|staring ( / at? @object )
        + know|realise|feel|feeling|sense like|that? [ @personal was|were not alone ] $
        sinking hunch:feeling
        impending doom
        instinct|gut @auxiliary|@adverb*2 tell|scream at? @object ] !to
        something tell me|her|him
        ( alarm|warning bell|light / red flag ) _*4 in @possessive head|mind
        feel|sense a|its @adjective? presence
        evil|malevolent|malicious|unseen|demonic presence|entity
        + ^ but|and? [ @personal was|were not alone ] @period
        ( every instinct / everything|something in|inside ) _*5 scream|tell|urge|beg|warn at|for? \
            @object? not? to ( run|leave|flee|stop|move away? / go in|inside|back? $ / turn|get \
            out|back|away|around )
        instinct|gut|mind|brain @link|@adverb*2 scream|yell|telling at|for? @object? to ( run|\
            leave|flee|stop|move / turn|get out|back|away|around )
        sixth sense @link|@adverb*2 tell|warn|tingle
        ( little|small|tiny voice in|inside / voice in|at the back of ) @possessive head|mind
        unseen|invisible|unblinking eyes @link|@adverb*2 watch|follow
        wall|tree|house|darkness|shadow|forest|woods @link|@adverb*3 ( watching ] @period|\
            @object / have eyes )
        something @odd_label|@bad_label|bad|evil be about|going to happen
        sense|smell danger $
        something about ( @object|it|@name / {@noun} ) @adverb? be|feel|seem @adverb? wrong|off $
        + terrible|horrible|awful|sick|dreadful|uneasy|gut|bad|weird|nagging|overwhelming \
            hunch:feeling ] that|in|like|@period
        unable to shake off? the hunch:feeling|sense
        something be not @ellipsis right
        there be something @adverb? wrong|off about
        + @comma [ @personal was|were not alone ] @period
        every instinct _*4 scream|tell|urge|beg
        feel ( / like|as if|though? there? be? ) a|pair|of|@number|someone|unseen|'s*3 eyes be? on|\
            upon|watching|following @object
        + sick|bad|uneasy|strange hunch:feeling @link? come|settle|creep|wash ] over|in|into
        + look|seem|feel @comma? [ off|wrong @comma? somehow ]
    ",
    select_matches: select_asserted,
    reasons: &[
        "{?hunch}“{quote}” is the stock phrase for a misgiving. The reader has met it too often \
         to share the unease. Cut it and state the thought or the fact directly.",
        "“{quote}” tells the reader to be uneasy, in the usual words. Unease is stronger when \
         they find it in the details for themselves. Cut the announcement and let the details \
         work.",
        "“{quote}” is one of fiction’s oldest ways of announcing trouble. The reader should \
         reach that thought before the character does. Cut the conclusion and rely on the \
         evidence.",
        "With “{quote}” you report an intuition in a stock phrase. It warns the reader, and a \
         warned reader is harder to frighten. Remove it and keep to what is seen and heard.",
        "{?hunch}“{quote}” introduces a worry in words that too many narrators have used. The \
         preamble weakens it. Go straight to what troubles the character.",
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
}
