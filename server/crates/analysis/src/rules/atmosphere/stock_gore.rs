//! Blood and decay are described in the phrases that come with them.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::{Window, cluster_by_capture};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_gore",
    dimension: Dimension::Atmosphere,
    title: "Gore by the bucket",
    essay_id: EssayId::Dread,
    severity: Severity::Major,
    patterns: "
        blood ( / and @noun ) @link*2 spray|splatter|spatter|gush|spurt|squirt|splash|smear|fly|\
            go? ( everywhere / all over {@noun} )
        bloody pulp|stump
        + bloody mess
        crimson|scarlet synonym:liquid|fluid
        + red synonym:liquid|fluid
        rip|tear _*2 limb from limb
        rip|tear ( @object / {@person|@body|@name|@animate} ) @adverb? to shreds
        gaping ( / @comma? @adjective ) ( wound / hole in @possessive chest|stomach|head )
        blood and gore|guts
        + splatter|spatter|smear|spray|splash of @adjective? @gore
        blood splatter|spatter!@past
        + ( guts|intestines|entrails|organs|brains|insides|innards / body parts ) @link|@adverb*3 \
            spill|hang|splatter|scatter|strew|litter|ripped|torn out?
        + chunk|pieces|bits of @adjective? flesh
        drip|ooze with @adjective? @gore
        + dripping|oozing|gushing blood
        <!lose so much blood|gore
        + rip|tear ( / @object / {@person|@body|@name|@animate} ) @adverb? to ( shreds / pieces|\
            ribbons $ )
        spill|ooze|leak|dripping|oozing|gushing ( crimson / black liquid|ooze )
        crimson trail|stain|pool|river|spray|streak
        + adverb:brutally|savagely|gruesomely|viciously murder|kill|stab|slaughter|mutilate
        + adverb:brutally|savagely|viciously attack
        body|face|head|corpse @comma|@dash|@ellipsis? [ or rather? what be left of it|@object ]
        blood|gore @link|@adverb*2 paint|coat|decorate|soak|drench|smear|splash|spatter|streak|\
            cover the|every @adjective? wall|floor|ceiling|room|surface|inch
        slick|sticky|awash with|in @possessive? @gore
        ocean|sea|geyser|torrent|gout|rivulet|lake|bucket|gallon of @adjective? @gore
        ( throat / <!my heart ) @link|@adverb*3 ripped|torn out|open
        rip|tear ( out|open @possessive throat / @possessive throat out / @possessive!my heart out )
        rip|tear|strip|rend|peel the? flesh|skin from @possessive|the? bone
        flesh|skin @link|@adverb*2 hang|slough|peel|dangle ( off|away? in strips|ribbons|tatters|\
            shreds / from|off @possessive|the bone|skull )
        sink @possessive @adjective? teeth|fangs|claws deep? into @possessive|the @adjective? \
            flesh|neck|throat
        crawl|writhe|teem|squirm with ( / @noun and ) maggots
        writhing|squirming|wriggling ( maggots / mass of {maggots|worms|@body|@gore} )
        + writhing|squirming|wriggling mass !of
        putrid|putrefying|festering|desiccated|disembowelled|eviscerated|butchered|shredded \
            @adjective? flesh|corpse|body|remains|carcass
        expression:face|mouth|features @link|@adverb*3 frozen|locked|twisted|fixed|open|stretched|\
            stuck in a @adjective? ( scream|mask|rictus / look|expression of @adjective? @fear|\
            agony )
        silent|soundless expression:scream
        eyes @link|@adverb*2 stare death:sightlessly|lifelessly
        death:dead|lifeless|glassy|sightless|open eyes @link|@adverb*2 stare ( vacantly / blankly? \
            at|into nothing|nothingness )
        bone @link|@adverb*2 crunch|snap|crack like @adjective? twig
        + bloodbath
        + torn|shredded|charred|raw|ravaged|ruined|rotted|decayed flesh
        + glistening|steaming|bloody entrails|intestines|organs|viscera|innards
        + warm|hot|thick|sticky|fresh @comma|and? warm|hot|sticky|red|crimson|dark ( blood / \
            <!dark|hot liquid )
        + tear|rip|slice|cut|sink through|into @possessive? @adjective? flesh
        ( mass|mess|heap|pile of / tangle of !limbs ) @adjective|@past_participle*2 flesh|gore|limbs
        blood @link|@adverb*2 ( run|flow down|from @possessive|the wall|eyes|mouth|chin / run|flow \
            down @possessive|the face / drip|pour|ooze|leak|come|stream from|out of? @possessive \
            @adjective|@comma*3 eyes|sockets|teeth|fangs|claws )
        + ( covered|soaked|drenched|stained|coated in|with? / painted with ) crimson|red ( $ / \
            liquid )
        lie|lay @adverb? lifeless|motionless in a pool
        cold @comma|and? death:lifeless|dead body|corpse|hand
        limp @comma|and? death:lifeless !hair
        ripped|torn|cut|sliced wide? open from @body to @body
        + @apparition|@animate|thing|claws|teeth|they @link|@adverb*2 [ rip|tear @object apart ] $
        river|fountain|spray of @adjective*2 @gore|crimson
        in a [ pool|puddle of @possessive own @gore ]
        lie|lay|lying|dead|find @word*3 in a [ pool|puddle of @adjective? @gore ]
        @coating_verb from? head to toe in|with @adjective? @gore
        ( death:lifeless / mangled|mutilated ) @adjective? corpse|carcass
        + @possessive @adjective|@comma*2 [ ( death:lifeless / mangled|mutilated ) body|form ]
        pool|puddle|trail of @adjective*2 member:@gore
        @coating_verb in|with @possessive? own? @adjective*2 member:@gore
        blood member:soaked|drenched|splattered|spattered|covered|caked|stained
        <!'s blood @link|@adverb*3 member:gush|spurt|spray|pour|ooze|splatter|pool|spill|drip|seep|\
            squirt|spew|trickle|stream
        rotting|rotten|decaying|decomposing|mangled|mutilated|bloodied|bloody|dismembered|bloated \
            @adjective? member:flesh|corpse|body|remains|carcass|heap
        + in a [ pool of @adjective? @gore ]
        ( tears of / cry|weep ) blood !@noun
        + wall @link|@adverb*3 @coating_verb in|with @adjective|dried? @gore
        flesh|skin @link|@adverb*2 ( / rot and ) fall|rot|melt off|from of? @possessive|the bone|\
            skull
        maggots @link? crawl|wriggle|squirm|writhe ] out|from|in
        + sound of ( bones|flesh @link? crack|snap|crunch|tear|rip / tearing|ripping|cracking|\
            crunching flesh|bones )
        ( stain / blood @link|@comma? paint ) _!sky!clouds!horizon*2 a? deep|dark? crimson $
        + something warm|wet and wet|sticky|warm
        bloody @comma gory mess
        + like a slaughterhouse|abattoir $
        @body _*3 [ like raw|ground hamburger|meat|beef meat? ]
        + blood @word*6 [ like a fountain|geyser|waterfall|faucet ]
        + stain scarlet $
        + a sea of crimson $
        crimson|red|scarlet flower|rose|stain bloom|blossom ] on|across {@body|shirt|dress|blouse|\
            bandage}
        + written|scrawled|inscribed|drawn|painted in|with @adjective? blood $
        + a|the [ ( death:lifeless / mangled|mutilated ) body ]
        + a @adjective? pool|trail of @adjective? blood
    ",
    select_matches,
    reasons: &[
        "“{quote}” is horror’s standard wording for blood, injury or decay. Nobody flinches at a \
         phrase they know. One small, exact fact would do more.",
        "“{quote}” is the first phrase that comes to hand, and it shocks nobody. Report the thing \
         as a witness would, by the one detail that they could not forget.",
        "“{quote}” could be lifted into any horror story unchanged. What fits every story disturbs \
         nobody. Give one fact that is true only here.",
        "{list} come close together, and each is the usual wording for blood or decay. The reader \
         goes numb, and disgust takes the place of dread. Keep one, and make it exact.",
        "“{quote}” is the wording of a news report. “{adverb}” rates the violence and shows none \
         of it. Drop the adverb, and give one fact of what was done.",
        "{?death}“{quote}” is how fiction lays out everyone who is dead or looks it. The reader \
         notes the fact and feels no loss. Give the one detail by which a witness would know.",
        "{?expression}“{quote}” is anguish as the horror posters print it. The reader has seen it \
         too often to wince. Give a sign of it that they have not been shown.",
        "{?synonym}“{quote}” makes a riddle of a plain noun. The reader solves it at once and \
         feels only the coyness. Name the substance.",
    ],
};

/// One plain report of blood is a fact of the story. Several together are a habit.
fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    cluster_by_capture(document, matches, "member", 3, Window::Words(150))
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_pool_of_blood() {
        assert_quotes(
            &RULE,
            "He lay in a pool of his own blood.",
            &["pool of his own blood"],
        );
    }

    #[test]
    fn accepts_level_report() {
        assert_no_finding(
            &RULE,
            "The wound in his left side was a hand’s breadth across.",
        );
    }

    #[test]
    fn accepts_pool_of_something_else() {
        assert_no_finding(&RULE, "He lay in a pool of lamp oil.");
    }

    #[test]
    fn flags_face_fixed_in_a_scream() {
        assert_quotes(
            &RULE,
            "Her face was frozen in a scream.",
            &["face was frozen in a scream"],
        );
    }

    #[test]
    fn flags_cluster_of_plain_gore() {
        assert_quotes(
            &RULE,
            "He was covered in blood. Blood dripped on a rotting corpse.",
            &["covered in blood"],
        );
    }

    #[test]
    fn accepts_single_plain_report() {
        assert_no_finding(&RULE, "A trail of blood led to the pump.");
    }

    #[test]
    fn flags_flower_metaphor_for_blood() {
        assert_quotes(
            &RULE,
            "A crimson flower bloomed on his shirt.",
            &["crimson flower bloomed"],
        );
    }

    #[test]
    fn accepts_real_flowers() {
        assert_no_finding(&RULE, "Red flowers bloomed along the wall.");
    }

    #[test]
    fn accepts_torn_paper() {
        assert_no_finding(&RULE, "She tore the letter to shreds.");
    }

    #[test]
    fn accepts_blood_loss() {
        assert_no_finding(&RULE, "He had lost so much blood.");
    }

    #[test]
    fn accepts_crimson_paint() {
        assert_no_finding(&RULE, "The barn was painted crimson.");
    }
}
