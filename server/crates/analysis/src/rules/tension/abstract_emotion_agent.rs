//! A feeling is the subject of a stock verb of seizing or flooding.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_emotion_agent",
    dimension: Dimension::Tension,
    title: "A feeling and its stock verb",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        ( / @emotion_unit of ) @stock_degree? feeling:@emotion|adrenaline|nausea|calm|peace|\
            tension|dizziness !to @link|@adverb!which*3 verb:@seizing_verb!stir!rise ( @object \
            down? / @adverb|deep? over|through|at|in|into|within|inside|up|on|upon|around|across \
            of? @object / @adverb|deep|low|up? over|through|at|in|into|within|inside|up|on|upon|\
            around|across? @possessive @adjective? @body|mind|voice|soul|thought|insides ) ( / \
            <!@word!her @noun!@function!@gerund!@time_unit )
        <!@preposition!of feeling:@emotion|adrenaline|nausea !to @link|@adverb!which*3 \
            verb:@seizing_verb!stir!rise @adverb|deep|up? ( over|through|within|inside @name !'s / \
            over|through|at|in|into|within|inside|around|across? @name 's @body|mind|voice|soul|\
            insides )
        <!@preposition!of feeling:@emotion|adrenaline!alarm !to @link|@adverb*3 set|creep|kick|\
            sink|settle|seep in !@determiner|@possessive
        <!@preposition!of feeling:@emotion|adrenaline|instinct !to @link|@adverb*3 take over|hold|\
            root
        <!@preposition feeling:@emotion|tension!alarm !to @link|@adverb*3 verb:gnaw|claw|bubble|\
            simmer|surge|flare|welled|welling|mount|coil|churn|fester|swirl|bloom|ripple|flicker ( \
            up? / at {@noun} / beneath|under|below the surface )
        <!@preposition!of feeling:@emotion|adrenaline !to @link|@adverb*3 verb:grip|seize|flood|\
            consume|overwhelm|engulf|overtake|paralyse|fill @name !'s
        + verb:overcome|overwhelmed|consumed|gripped|seized|paralyse|filled|wracked|racked|flooded|\
            frozen|stricken|engulfed with|by a? @stock_degree? ( / @emotion_unit of ) \
            state:@emotion!love
        ~ verb:fill @object|@name with a? @stock_degree? ( / @emotion_unit of ) state:@emotion
        feeling:@emotion|nerves|temper @link|@adverb*2 get the best|better of @object
        verb:paralyse|frozen|consumed|gripped|wracked|racked|riddled|plagued|crippled with|by \
            @stock_degree? state:@emotion
        + @possessive @adjective? feeling:@emotion !to @link|@adverb*2 ( verb:melt|dissolve|\
            evaporate|peak|spike|dissipate|morph|boil|crumble / give way ] to / give way to \
            {@noun} )
        @possessive|the @adjective? [ feeling:@emotion|tension!love !to @link|@adverb*2 verb:grow|\
            deepen|build|rise|swell|intensify|spread ] ( $ / as|with|until )
        feeling:@emotion @link|@adverb*2 verb:rear its ugly? head
        feeling:@emotion @link|@adverb*2 verb:sink|dig its @adjective? claws|teeth|talons|fangs
        feeling:@emotion !to @link|@adverb*2 verb:claw|worm|work|force its way ( / @preposition \
            @preposition? {@noun} )
        feeling:@emotion !to @link|@adverb*2 verb:root|pin|freeze|glue @object ( ] to|in / to|in \
            {@noun} )
        + feeling:@emotion @link|@adverb*2 verb:stir|rise up? in|within|inside ( @object / \
            @possessive @body )
        + <!@preposition feeling:@emotion!love!alarm!concern ( / of {@noun} ) !to @link|@adverb*2 \
            verb:overtake|overcome|paralyse|consume|numb|cloud|choke|haunt|plague|grip|engulf|\
            envelop ( @object $ / {@noun} )
        feeling:@emotion @link? come verb:rushing|flooding|charging|crashing|creeping back
        <!@link|@animate|@personal|teeth!@person @link*3 [ verb:gnaw at ( @object|@name !@concrete|\
            's / her|@name 's? mind|conscience|thoughts|insides|gut|stomach|heart )
        @generality!@time_unit!@adverb @word!@concrete*5 [ verb:wash over @object|@name!you ] !@body
        + @emotion @word*5 [ change:give way to @adjective? @emotion ]
        + change:replaced by a @adjective? sense|feeling of @adjective? @generality
        feeling:@emotion|duty and @possessive? @emotion|duty|pain @link|@adverb*2 verb:war|wrestle|\
            battle|mingle|collide|tangle|fight|compete|swirl|twist|churn|intertwine|jostle ( / \
            within|inside|in @object $ / in|on|across @possessive @body )
        feeling:@emotion @comma @adjective and @adjective|@gerund @comma verb:@seizing_verb ( / \
            @preposition @object $ / @adverb? @preposition {@body} / in the pit of {@body} )
        feeling:@emotion|warmth|numbness|ache !to @link|@adverb*2 verb:pour|sit|lie|open|press|\
            rest|nestle|roll|move|run|rush|spread|flood|bloom|blossom|unfurl|settle|burn @adverb|\
            heavy|hot|up? ( through|inside|within @object $ / in|on|through|against|behind|beneath \
            @possessive chest|stomach|gut|ribs|throat|cheeks|veins|belly )
        + <!@preposition feeling:@emotion have|@adverb*2 verb:tiptoe|whisper|knock|stalk|perch|\
            crouch|pounce|nibble|tug|creep|sneak ( back|in|out|up $ / back|out? @preposition \
            {@noun} )
        feeling:@emotion !to @link|@adverb*2 verb:clog|close|tighten|thicken|colour|cloud|lace|\
            etch|crease|darken|soften {throat|chest|@facial_feature}
        feeling:@emotion @link|@adverb*2 come in waves
        feeling:@emotion @link|@adverb*2 verb:boil|bubble|well|surge up in|inside|within of? @object
        + <!@preposition feeling:@emotion verb:mingle|war|mix|wrestle with a? @adjective? @emotion
    ",
    select_matches: select_all,
    reasons: &[
        "In “{quote}” the feeling does the acting, in a stock phrase. Naming “{feeling}” does \
         not pass it to the reader. Let it show in what the person does.",
        "“{verb}” is one of the stock verbs for what a feeling does, and “{feeling}” is still \
         only named. Cut the report and rely on a thought or act that betrays it.",
        "“{quote}” pairs the name of a feeling with a verb that always comes with it. The word \
         “{state}” informs the reader and moves nobody. Show what a person in that state does.",
        "“{verb}” is there to make “{state}” sound strong, and is too worn to do it. Cut the \
         report and give one act that the feeling causes.",
        "{?change}“{quote}” logs a change of mood by naming the new one. The reader gets the \
         result and misses the turn. Show the first thing that is done differently.",
        "“{quote}” reports a feeling in stock terms. The sentence seems active, but the reader is \
         only being told. Stay with what causes the feeling.",
        "“{quote}” reports an inner state in the usual words. The story stops in order to say so. \
         Keep the reader’s eye on the cause.",
        "“{quote}” could describe anyone’s reaction, so it raises no tension. Real feeling makes \
         people do odd, exact things. Use one of those.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_feeling_that_seizes() {
        assert_quotes(&RULE, "Terror gripped her.", &["Terror gripped her"]);
    }

    #[test]
    fn flags_wave_of_feeling() {
        assert_quotes(
            &RULE,
            "A wave of panic washed over him.",
            &["wave of panic washed over him"],
        );
    }

    #[test]
    fn accepts_feeling_with_a_consequence() {
        assert_no_finding(&RULE, "Terror made me cruel.");
    }

    #[test]
    fn accepts_allegory() {
        assert_no_finding(&RULE, "And Darkness and Despair consumed them.");
    }

    #[test]
    fn flags_feeling_that_acts_on_a_named_character() {
        assert_quotes(
            &RULE,
            "Relief washed through Mara.",
            &["Relief washed through Mara"],
        );
    }

    #[test]
    fn flags_verb_with_a_modifier() {
        assert_quotes(
            &RULE,
            "Guilt twisted deep inside her chest.",
            &["Guilt twisted deep inside her chest"],
        );
    }

    #[test]
    fn flags_feeling_that_comes_in_waves() {
        assert_quotes(&RULE, "The grief came in waves.", &["grief came in waves"]);
    }

    #[test]
    fn ignores_feeling_that_only_modifies_the_subject() {
        assert_no_finding(&RULE, "A murmur of dismay rippled along the pews.");
    }

    #[test]
    fn accepts_infinitive_complement_of_a_feeling() {
        assert_no_finding(&RULE, "His desire to hit her passed.");
    }

    #[test]
    fn accepts_literal_gnawing() {
        assert_no_finding(&RULE, "The rats had gnawed at him.");
    }

    #[test]
    fn quotes_the_object_of_a_preposition() {
        assert_quotes(
            &RULE,
            "Fear rooted her to the spot.",
            &["Fear rooted her to the spot"],
        );
    }
}
