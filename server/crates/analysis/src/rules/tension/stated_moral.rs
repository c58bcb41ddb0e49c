//! The narration sums up what events mean, in the set phrases of consolation or resolve.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stated_moral",
    dimension: Dimension::Tension,
    title: "The lesson spelled out",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        ( ^ / and|but|@comma|@adjective|@abstract|@adverb|@verb ) [ for the turn:first time in ( a \
            long? while|time / years|months|weeks|days|ages|decades|forever / what feel|seem like \
            a? @time_unit|forever|eternity )
        maybe|perhaps @comma? just maybe|perhaps
        and|but|now|somehow|maybe|perhaps|@comma [ that|it would? be enough ] @period
        ~ ^ and|but|yet? @comma? [ in that|those|these @adjective? cue:moment ]
        if only for a @adjective? moment|while|second|instant|night
        realise|learn|know|understand|reminder|remind|@object that [ sometimes @comma? @word \
            @word*12 ] $
        ( one @adjective? day|moment|breath|victory / one small step ) at a time
        whatever @link*2 lie|come|await ahead|next
        ( challenge|journey|uncertainty|future|unknown|possibility / challenge|journey|road|path|\
            uncertainty|future|unknown|possibility|task that lie ) ahead
        ready to face ( whatever / anything / the world|day|future|unknown|challenge )
        ( new chapter|beginning / next chapter of|in @possessive life )
        fresh start
        glimmer|spark|flicker|ray|sliver|beacon of hope
        ~ find|seek|take a? @adjective? consolation:solace|comfort|peace|strength|beauty|meaning \
            ] in
        come to terms with
        make peace with
        let go of {@abstract}
        what truly|really matter
        what it mean|means to be
        part of something bigger|larger|greater
        in|by|of|to|from|against [ a world that|where @word*7 ] $
        @possessive place in the world
        the person|woman|man|girl @personal ( once|truly be / used to be / have|'d become / be \
            meant )
        would|will never truly|fully|quite|really @base_form
        no going|turning back
        life|world go on
        + the power|beauty|importance|value|fragility of {@abstract!time}
        that be @adverb? what make _*3 so @adjective
        @abstract have a way of @gerund
        lost|broken|shattered|forgotten|deferred|faded dreams|innocence
        of|about|for [ what could|might have be ] $
        the|those|these small|little|simple|quiet @comma? everyday? things|joys|victories|\
            pleasures
        in a? way|ways @personal @auxiliary|never|not*3 ( expect|imagine|anticipate / thought \
            possible )
        @personal do|have not know @personal need|have $
        some things|doors|secrets|questions|places be better|best left @word
        no matter what happen|come|lie ahead|next?
        find the strength|courage to @base_form
        that be what|all that? @adverb? matter $
        a @adjective? step towards @gerund|@abstract
        learn to ( let go $ / embrace {@noun} )
        a place|space|world where @personal can|could @adverb? be ( @reflexive / free|safe|\
            vulnerable )
        the only thing that @adverb? ( matter|mattered / keep @object going|sane / make sense )
        @comma [ ready to ( face|embrace|confront / take on ) ( whatever / {@abstract|world|day|\
            challenge} ) ]
        a small|tiny victory
        the true|real meaning|value|power|strength|cost of {@abstract}
        ^ and|but? [ for the first time ] @comma? @personal|@name @adverb? feel|understand|allow
        @personal be? finally|truly feel? free|alive|home|seen|whole $
        at peace with {@abstract|world}
        at peace with @reflexive
        where @personal truly|really belong
        who @personal truly be $
        @possessive true|authentic self
        find @possessive own voice|path $
        forge|carve|chart out? a|@possessive own|new path|course|identity|future
        even in the darkest|bleakest ( / of ) times|moments|places|days
        ^ but|and|yet? [ it be a start|beginning ] @period
        full|filled|alive of|with endless|infinite|new? possibility|promise $
        endless|infinite|limitless possibilities
        bond|connection|love|friendship that transcend {@noun}
        beauty in the ordinary|mundane|everyday|chaos|small
        would stay|linger|remain with @object ( forever / ] long after )
        the fleeting|fragile|transient nature of {@abstract}
        ~ the passage of time
        @personal have|'d not feel|experience|know in ( years|months|ages|decades / a long time|\
            while )
        some things|doors|secrets|questions|places be not|never meant to be @past_participle
        some things|doors|secrets should never|stay|remain be? @past_participle
        the real|true monster be
        be careful what you wish for
        we|they|@personal always? find a way $
        something worth fighting|living for
        a? renewed sense of purpose|hope
        would|could? never let go of the past
        face _*2 head on
        a new sense of? purpose|hope|clarity
        path|way|road forward ] @period|@comma|be
        whatever the future may|might? hold|bring
        whatever life|tomorrow may|might? bring|throw
        what the future may|might? hold
        leave the past behind
        come full circle
        @personal be exactly where @personal ( need / be meant|supposed ) to be
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "{?cue}“{quote}” is a stock signal that something significant is coming. The \
         significance should come from the event. Cut the phrase and let the event be judged.",
        "{?consolation}“{quote}” sums up a consolation in a stock phrase. The reader gets the \
         outcome and does not share the experience. Let it show in what the person does.",
        "“{quote}” is a ready-made phrase for summing up a feeling or a lesson. Once the point \
         is stated, the reader stops thinking about it. Put an act or an image in its place.",
        "With “{quote}” you step back from the scene to sum it up, in words that would suit any \
         other. Cut the summary and trust what happened.",
        "“{quote}” tidies the experience into a sentiment. What has been tidied cannot go on \
         troubling anyone. Leave the matter open.",
        "{?turn}“{quote}” is the stock way to mark a turning point. It tells the reader that the \
         moment is a breakthrough before they can judge. Cut it and let the change show.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_consoling_formula() {
        assert_quotes(
            &RULE,
            "For the first time in years, she slept.",
            &["For the first time in years"],
        );
    }

    #[test]
    fn accepts_ending_on_an_act() {
        assert_no_finding(&RULE, "She laid a third place at the table.");
    }

    #[test]
    fn accepts_literal_first_time() {
        assert_no_finding(&RULE, "He saw the sea for the first time in March.");
    }

    #[test]
    fn flags_proverbial_lesson() {
        assert_quotes(
            &RULE,
            "He never went back. Some doors are better left shut.",
            &["Some doors are better left shut"],
        );
    }

    #[test]
    fn accepts_literal_recovery_of_speech() {
        assert_no_finding(&RULE, "When I found my voice, I called the dog.");
    }
}
