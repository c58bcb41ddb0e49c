//! The narration sums up what events mean, in the set phrases of consolation or resolve.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::context::{select_asserted, select_in_narrative};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stated_moral",
    dimension: Dimension::Tension,
    title: "A ready-made sentiment",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        maybe|perhaps @comma? just maybe|perhaps
        but|now|somehow|maybe|perhaps|@comma [ that|it ( would? / would have to ) be enough ] \
            @period|@comma
        + and [ that|it ( would? / would have to ) be enough ] @period|@comma
        if only for a @adjective? moment|while|second|instant|night
        ( realise|learn|understand|reminder|remind / remind|teach|show @object ) that [ \
            lesson:sometimes @comma? @word @word*12 ] $
        know that [ lesson:sometimes @comma? @word!@concrete @word!@concrete*12 ] $
        ( one @adjective? day|moment|breath|victory / one small step ) at a time
        future:whatever @link*2 lie|come|await ahead|next
        ( challenge|uncertainty|future|unknown|possibility / challenge|journey|road|path|\
            uncertainty|future|unknown|possibility|task that lie ) future:ahead
        + journey future:ahead !of
        ready to face ( whatever / anything / the world|day|future|unknown|challenge )
        + ( new chapter|beginning !of / new|next chapter of|in @possessive life|story )
        glimmer|spark|flicker|ray|sliver|beacon of hope
        make consolation:peace ( with {@noun!@person!@name} / with it|that|this|@reflexive / with \
            the|@possessive past / with what|how|who|@gerund @word*8 $ )
        let go of {@abstract}
        what truly|really matter
        part of something bigger|larger|greater
        + @possessive place in the world
        the person|woman|man|girl @personal ( once|truly be / used to be / have|'d become / be \
            meant to be|become )
        <!@concrete!@body!@person would|will never truly|fully|quite|really @base_form ( / _ _*4 $ )
        no going|turning back
        life|world go on !@determiner|forever
        + the power|beauty|importance|value|fragility of !@possessive|@name|@demonstrative \
            {@abstract!time}
        that be @adverb? what make _!@concrete*3 so @adjective
        lesson:@abstract have a way of @gerund ( / _!like _!like*5 $ )
        lost|broken|shattered|forgotten|deferred|faded dreams|innocence
        of|about|for [ what could|might have be ] $
        in a? way|ways @personal @auxiliary|never|not*3 ( expect|imagine|anticipate / thought \
            possible )
        ( <!@concrete|@person / @abstract that? ) @personal do|have not know @personal need|have $
        lesson:some things|doors|secrets|questions|places be better|best left @word ( / _ _*2 $ )
        no matter what happen|come|lie ahead|next?
        that be what|all that? @adverb? matter $
        + a @adjective? step towards @abstract|healing|understanding
        learn to ( let go $ / embrace {@noun} )
        a place|space|world where @personal can|could @adverb? be ( @reflexive / free|safe|\
            vulnerable )
        + the only thing that @adverb? ( matter|mattered / keep @object going|sane / make sense )
        @comma [ ready to face|embrace|confront ( whatever / {@abstract|world|day|challenge} ) ]
        a small|tiny victory
        the true|real meaning|value|power|strength|cost of {@abstract}
        + ^ and|but? [ for the first time ] @comma? @personal|@name @adverb? feel|understand|allow
        @personal be? finally|truly feel? free|alive|home|seen|whole $
        at peace with {@abstract|world}
        at peace with @reflexive
        where @personal truly|really belong
        who @personal truly be $
        @possessive true|authentic self
        find @possessive own voice|path $
        + <!river|stream|water forge|carve|chart out? a|@possessive!its own|new path|course|\
            identity|future
        even in the darkest|bleakest ( / of ) times|moments|places|days
        + ( ^ / but|and|yet ) [ it be a start|beginning ] @period
        full|filled|alive of|with endless|infinite|new? possibility|promise $
        endless|infinite|limitless possibilities
        bond|connection|love|friendship that transcend {@noun}
        beauty in the ordinary|mundane|everyday|chaos|small
        would stay|linger|remain with @object ( forever / ] long after / long after @word*6 $ )
        the fleeting|fragile|transient nature of {@abstract}
        ( / @abstract that? ) @personal have|'d not feel|experience|know in ( years|months|ages|\
            decades / a long time|while )
        lesson:some things|doors|secrets|questions|places be not|never meant to be @past_participle
        lesson:some things|doors|secrets should never|stay|remain be? @past_participle
        the real|true monster ( ] be / be @word @word*6 $ )
        + be careful what you wish for
        something worth fighting|living for
        a? renewed sense of purpose|hope
        would|could? never let go of the past
        face _!@concrete!@weather*2 head on
        a new sense of? purpose|hope|clarity
        + <!@possessive|only path|way|road future:forward ] ( @period|@comma / be \
            !@past_participle|@preposition )
        future:whatever ( the future / life|tomorrow ) may|might|would? hold|bring|throw
        what the future:future may|might? hold
        leave the past behind
        come full circle
        @personal be exactly where @personal ( need / be meant|supposed ) to be
        for the turn:first time in ( a long? while|time / years|months|ages|forever / what feel|\
            seem like a? @time_unit|forever|eternity ) ] @comma? @personal|@name @adverb? feel|\
            understand|allow|see|smile|laugh
        find consolation:solace
        the true|real|enduring|transformative|healing power|magic|beauty|essence|wealth|strength|\
            gift ( of {@noun!@concrete} / lie|lay ] in|not / lie|lay in|not @word @word*8 $ )
        lesson:some @plural!@concrete!@person!@time_unit @modal never|not|forever? @base_form \
            @word*5 ] @period
        one @adjective ( @word!@concrete*3 / @adjective? step ) at a time
        <!do|would make!made!makes a difference $
        step|venture|burst|leap out? into the unknown $
        be all? in this|it together $
        a|the? path|road not taken !by
        love @comma loss @comma and @word*3 $
        a newfound|new|deeper|renewed appreciation ( ] for / for {@noun} )
        + would not have it any other way
        + in|to|against|navigate [ a world that|where @word*7 ] @period
        + allow|let @reflexive to? be truly|fully? seen|known|vulnerable|present
        <!have|'d|@subject|ever truly|really seen|known $
        + the beauty in|of imperfection|brokenness
        + in all its @adjective @comma? @adjective? glory|beauty
        + the? complexity|richness|fragility|messiness of life|existence
        + the|our|their? human spirit|condition ] $
        + our|their shared humanity
        the start|beginning of something more|new|bigger|special $
        what it @adverb? mean to belong|love|live|heal
        even in the? turmoil|tragedy @comma @word @word*10 $
        even in the? darkness|chaos @comma @word!@concrete!@perception_verb*6 @abstract @word*8 $
        + the greatest gift
        a lesson in humility|patience|resilience|love|loss
        the person|woman|man @personal have|'d always want|aspire|dream to|of be
        @possessive own version of happiness|success|freedom
        give @object|@name a @adjective? sense of purpose|belonging
        + in the quiet moments|spaces ] @comma|that|between
        + and sometimes @comma? that|it be @adverb? enough
        search for something @comma|@dash? or someone
        + ^ but|and|yet? [ true|real|some? lesson:@abstract|home|family|healing!time @comma ( \
            @personal|@name @auxiliary|@adverb|come|begin|to*4 @insight_verb|think|reflect|believe|\
            decide @word*2 / it turn out ) @comma @word @word @word @word*14 ( / and|or the|a _ \
            _*6 ) ] $
        + @insight_verb!see then|now|@comma*2 that [ true|real? lesson:love|grief|home|family|\
            healing|strength|courage|forgiveness|happiness|hope|beauty|freedom|success|belonging \
            is|was|does|did|means|meant|comes|lives !@past_participle|@gerund|@number @word \
            @word*14 ] $
        ^ but|and|yet|perhaps|maybe*2 [ true|real? lesson:love|grief|home|family|healing|strength|\
            courage|forgiveness|happiness|recovery ( be not|never just|only? a|about|something|\
            always / do not|never always? mean|require|come !to ) @word @word*12 ] $
        + would|do not have? to? ( face|walk it|this / carry|bear this|the burden ) alone
        would|will face|weather|navigate it|this|them together
        + a? part|piece of @object would|will always remain|belong|love|long @word*5 $
        would|will always be a? part of @object|who @personal? be? $
        not a|the end|ending @word*2 @comma|@dash? but a|the new? beginning
        never really|truly leave us|you $
        ^ [ lesson:some people|things|wounds|bonds|loves|losses @adverb? ( be @adverb|not? meant \
            to / come into our lives / never @adverb? heal|fade|die|break ) @word*8 ] $
        a|@possessive brighter future|tomorrow
        heart|step|soul|chest feel|be? lighter than it|they have be|feel? in @time_unit
        find @possessive way back to ( each other / one another / @reflexive )
        + ( dare|allow|let @reflexive? to? hope $ / a fresh start / anything be possible / on \
            @possessive own terms / only time would|will tell / worthy of love / make every moment \
            count )
        + ( forever changed / know @possessive worth ) $
        take the|@possessive first step towards|into {@abstract|healing|unknown}
        ^ but|and|yet? [ lesson:sometimes @comma? all? it take \
            @word!@time_unit!@number!time!long!longer @word!@time_unit!while!time*14 ] $
        ^ but|and|yet? [ lesson:sometimes @comma? ( the most? @adjective @noun!@concrete @word*3 \
            is|are @word @word*14 / you|we have|need to @word @word!@concrete*14 ) ] $
        + @comma [ but it be mine|hers|his|theirs|ours|home ] @period
        + be its own kind|form|sort of lesson:@abstract|healing|prayer|language|answer
        + there be a? @adjective? strength|beauty|solace|grace|freedom|dignity in {@abstract|\
            surrender}
        it be @comma in its own way @comma enough
        life be too short to @word @word*5 $
        tomorrow @link*2 a|another new? day $
        + come to terms with {@abstract}
        + learn to move forward|on $
        + love|memory|spirit|legacy would? live on ] in|through|@period
        + a part|piece of @object have? die with @object
        + know that? @personal|everything|it ( would / be going to ) be ( okay|alright / all right \
            ) $
        + nothing else exist|matter|mattered $
        + every moment|day be a @adjective? gift
        + there be no right|wrong or? wrong? way to grieve|mourn|love|heal
        + mean more to? @object? than @personal would|could|will ever know
        + lesson:healing|grief|life|love|recovery be a journey|process ( / @comma|and not a \
            destination )
        + lesson:letting go do not mean @word ( / _ _*5 $ )
        + be finally @comma truly free|alive|home|happy
        + barely|hardly recognise the woman|man|person|face|girl stare|look back at @object
        + feel more|truly alive than @personal @word*4 $
        + feel truly|fully alive|seen|free
        + the simple|small|little joys|pleasures|things of|in life
        + let|allow @word!@concrete*3 to? define @object $
        + a long road ahead
        + find beauty|meaning|joy|strength in the {@noun!@concrete}
        + carry @object in @possessive heart
        + everything would be ( okay|alright / all right ) $
        it be okay not to be okay
        + the price we pay for love
        + every ending @word|@comma*6 a new? beginning
        + the light in @possessive darkest days|hours|moments|nights
        + broken but still? beautiful
    ",
    select_matches,
    reasons: &[
        "{?consolation}“{quote}” reports a consolation in the stock phrase for one. The reader \
         gets the outcome and does not share the experience. Let it show in what the person does.",
        "{?turn}“{quote}” is the stock way to mark a turning point. It tells the reader that the \
         moment is a breakthrough before they can judge. Cut it and let the change show.",
        "{?lesson}“{quote}” hands down a general truth. A reader who is given the moral has \
         nothing left to work out. Cut it and keep what happened.",
        "{?lesson}“{quote}” is a maxim, and the story waits while it is delivered. Nobody is \
         troubled by what holds for everyone. Give the one case.",
        "{?lesson}In “{quote}” the narration leaves the particular in order to pronounce. The \
         reader can agree and move on untouched. Strike it out and let the events argue.",
        "{?future}“{quote}” waves at what is to come in a stock phrase. A future so vague can be \
         neither feared nor hoped for. Name one thing that it holds.",
        "“{quote}” is ready-made, and could be lifted into any story. What the reader has heard so \
         often cannot trouble them. Put something particular in its place.",
        "“{quote}” reaches for significance in words that many have used before. The reader \
         recognises the tune and stops attending. Cut it, or say the exact thing that you mean.",
        "“{quote}” is a stock way to sound meaningful. It makes the experience everyone’s, and a \
         story needs it to be one person’s. Do without it.",
    ],
};

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    select_asserted(document, select_in_narrative(document, matches))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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

    #[test]
    fn flags_announced_turning_point() {
        assert_quotes(
            &RULE,
            "For the first time in years, she smiled.",
            &["For the first time in years"],
        );
    }

    #[test]
    fn accepts_interval_as_a_plain_fact() {
        assert_no_finding(&RULE, "For the first time in years, she bought coal.");
    }

    #[test]
    fn accepts_reported_platitude() {
        assert_no_finding(&RULE, "He told her that it was a new chapter.");
    }

    #[test]
    fn flags_stock_resolution() {
        assert_quotes(
            &RULE,
            "Life was too short to hold a grudge.",
            &["Life was too short to hold a grudge"],
        );
    }

    #[test]
    fn accepts_literal_darkness() {
        assert_no_finding(&RULE, "Even in the darkness, she could see the gate.");
    }

    #[test]
    fn accepts_literal_movement_forward() {
        assert_quotes_among_faults(&RULE, "She pushed her way forward.", &[]);
    }

    #[test]
    fn accepts_reconciliation_with_a_person() {
        assert_no_finding(&RULE, "She made peace with her sister.");
    }

    #[test]
    fn quotes_the_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "She made peace with her grief.",
            &["made peace with her grief"],
        );
    }
}
