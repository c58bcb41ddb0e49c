//! Normality is asserted, or a warning waved away, in the words that always precede a fright.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_dismissal",
    dimension: Dimension::Tension,
    title: "The ritual reassurance",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "
        think nothing|little of it
        do not think much|anything of|about it
        shrug|brush|write it|this|that off
        shrug|brush|shake off|away the feeling|thought|unease
        chalk it|this|that up to {@noun}
        just|only @possessive imagination
        @possessive mind|eyes|imagination|brain|ears @link|@adverb*2 play tricks
        trick of the light
        be just|simply|only|probably? imagining|seeing|hearing things $
        be just? being paranoid|silly
        be probably|just|only just? ( nothing / the wind )
        be|just|only the old? house settling
        logical|rational|reasonable explanation
        nothing|anything out of the claim:ordinary
        everything|all @link|@adverb|look*3 claim:normal|fine $
        a perfectly|completely|pretty|fairly? claim:normal|typical|ordinary|regular|average \
            @time_unit|life
        just ( claim:another @adjective? / a claim:normal|typical|regular|ordinary ) day|night $
        day|night|morning|evening|@link|out|off @word? [ like any claim:other ( day|night|morning \
            / $ ) ]
        as if|though nothing have? ever? happen
        against @possessive better judgement
        things|life be pretty|fairly|perfectly? claim:normal
        nothing claim:unusual|strange|weird|suspicious|special ] @punctuation
        dismiss|pass it off? as
        pay it? no mind|attention to it
        pay it no mind
        overactive imagination
        tell|convince @reflexive that? it be ( nothing / just|only|all|probably {@noun} )
        + must have be dreaming|imagining|hallucinating
        be just a bad? dream|nightmare|prank|coincidence|glitch
        be just|only imagining things|it
        figure|assume|think|guess|decide that? it be just|only|probably? the wind|cat|pipes
        do not let it bother|get to? @object
        blame it on ( @possessive imagination|nerves / the wind / stress|exhaustion / lack of \
            sleep )
        have|must|got to? be a|some ( joke|prank|coincidence / kind|sort of joke|prank / sick \
            joke )
        do not sceptic:believe in ghosts
        never sceptic:believe in ( ghosts / the supernatural )
        at first @comma? everything|things|it be|seem|go great|fine|normal|perfect|good|well
        be|only|just probably|just|only just? a|the|some deer|raccoon|rat|mouse|squirrel|fox|\
            animal|draught|pipes|branch ] @period|@comma|or
        have|must|got to? be a|some @adverb? simple|innocent|sensible|good|mundane|scientific|\
            perfectly? explanation
        get a grip ] @comma|@period|on
        pull @reflexive together ] @comma
        put it|this|that down to stress|nerves|tiredness|exhaustion|fatigue|coincidence
        no such thing as ghost|monster|vampire|demon
        nothing to be afraid|scared|frightened of
        @possessive imagination @link|@adverb*2 ( run wild|riot|away / get the best|better of / \
            work overtime )
        too many horror|scary movies|films
        what could possibly go wrong
        what be the worst that could happen
        laugh at @possessive own foolishness|silliness|paranoia|stupidity
        try to shake it off
        start|begin out|off? as|like a|any claim:normal|ordinary|typical|regular|other @noun
    ",
    select_matches: select_all,
    reasons: &[
        "{?claim}“{quote}” is the usual way to say that all seems normal, so the reader hears a \
         formula and is not lulled. A lull has to be made of particulars. Rely on those.",
        "“{quote}” is the stock way to wave a worry aside. The reader recognises the formula and \
         is not reassured. Find words that this person would use, or leave the dismissal out.",
        "“{quote}” dismisses the matter by formula, so the reader is neither reassured nor \
         worried. Let the dismissal show in what the character does next.",
        "{?claim}“{quote}” asserts in stock words that all is ordinary. The assertion makes the \
         reader expect the opposite. Cut it and let everyday detail do the work.",
        "{?sceptic}“{quote}” is the disclaimer that narrators of ghost stories always make. It \
         wins no trust. Let the scepticism show in how things are reported.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_ritual_dismissal() {
        assert_quotes(
            &RULE,
            "I thought nothing of it.",
            &["thought nothing of it"],
        );
    }

    #[test]
    fn accepts_particular_explanation() {
        assert_no_finding(&RULE, "I supposed that the maid had moved it.");
    }

    #[test]
    fn accepts_other_use_of_nothing() {
        assert_no_finding(&RULE, "I thought nothing would grow there.");
    }
}
