//! A figure is assembled from the genre's commonest parts.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_outside_similes;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_apparition",
    dimension: Dimension::Atmosphere,
    title: "Description off the shelf",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        <!my @eye_adjective ( / looking / @comma? @adjective @colour? ) eyes
        pitch|jet|pure|solid|completely|coal|blood|bright|deep black|red eyes
        + large|big black|red eyes
        + <!her|his|my|have red eyes
        eyes @link|@adverb*3 glow|flash|burn|shine a? @adjective|@adverb|@comma|blood*3 ( / shade \
            of ) red|crimson|yellow
        + ( / one of @possessive ) eyes @link|@adverb*2 ( be a? !still|very|so|rather|slightly|\
            always|already @adverb|pitch|jet|pure|solid|blood|bright|deep|milky|cloudy / turn|go|\
            become a? @adverb|pitch|jet|pure|solid|blood|bright|deep ) black|red|white|crimson \
            !with|from
        eyes|gaze|stare @link|@adverb*2 bore|burn|pierce|drill|boring ( ] right|straight|deep? \
            into|through / right|straight|deep? into|through @object|mine|his|hers / right|\
            straight|deep? into|through {@noun} )
        <!@abstract stare|look|pierce|peer|gaze|see _*2 into|through @possessive very? soul
        empty|hollow|black|gaping|dark eye? sockets
        ( razor|needle|knife|dagger|shark sharp|like / jagged|pointed|pointy|rotting|rotten|\
            yellowed|sharpened|serrated|needlelike ) ( / @comma? @adjective ) teeth|fang|claw|\
            talon !of
        mouth|@grin|reveal|show|bare|expose @link|full|filled|lined|of|with|its*3 @adjective|\
            @comma*2 [ sharp ( / @comma? @adjective ) teeth|fangs ]
        + ( rows / row and|upon row ) of @adjective|@comma|razor|needle|like*5 teeth|fangs
        row of @adjective|@comma|razor|needle*3 ( sharp @adjective|@comma*2 teeth / fangs )
        teeth|nails|claws|fingernails be @adverb? ( razor sharp / @adjective and razor? sharp|\
            jagged|pointed|pointy / sharp|jagged|pointed and @adjective ) $
        @smile_adjective ( / looking|sounding / @comma|and? @adjective|@past_participle ) @grin
        @grin|grin|smile|mouth that? _*3 ( from? ear to idiom:ear / from one idiom:ear to the \
            other )
        laugh|grin|smile|cackle|chuckle|giggle|smirk ( / at @object ) maniacally|evilly|wickedly|\
            manically|sadistically|devilishly|insanely|maliciously|demonically|psychotically
        shadowy|hooded|cloaked|ghostly|humanoid|spectral ( / @comma? tall|dark|black|\
            shadowy|hooded ) figure:figure|silhouette|entity|presence !@noun!@verb!@function
        shadowy|humanoid|ghostly figure:shape|form|creature|being
        + ( long @comma? / ) ( bony|skeletal|spindly|spidery|clawed|clawlike|talonlike|gnarled|\
            elongated / claw|talon|spider like ) @comma? @colour? ( finger|hand / <!gnarled limb ) \
            !of
        fingers|arms|limbs be @adverb? long and bony|spindly|twisted|skeletal|thin|skinny|sharp $
        ( deathly|ghostly|sickly pale / deathly white|thin / ghostly|ghost|pale|chalk white face|\
            skin )
        + pale|ashen|grey|leathery ( / @comma? white|grey ) skin !and
        ( stringy / long @comma? matted|greasy ) @colour? hair
        + greasy @colour? hair
        face|features @link|@adverb*2 contort|twist @adverb? in|into|with {@noun}
        twist|bend @adverb|@possessive|@body|@reflexive|around*2 at|in a? @odd_label|@bad_label|\
            impossible|awkward angle
        degree:unnaturally|impossibly|inhumanly|abnormally|freakishly long|wide|tall|large|\
            @thin_synonym|fast|pale|big|strong
        where @possessive|the eyes|face|mouth|nose should|once|used have|to? be
        ( something|someone|thing|it|shadow|shape|man|woman|girl _*2 stand|sit / @apparition ) _*2 \
            at the foot|end of my|his|her position:bed
        + stand _*2 at the foot|end of my position:bed
        degree:inhuman|supernatural|unnatural|superhuman|impossible|ungodly speed|strength|grace
        the very? depths|pits|bowels of idiom:hell
        + long @adjective|@comma*4 claw|fangs|talons
        + hair @link? cover|obscure|hide|hang over? her|its face
        little girl in a white dress|nightgown
        @grin|smile|grin @link|@adverb|@comma|@dash|stretch|wide|a|little|bit|far|much|way*5 too \
            wide|widely|big|large
        + @grin @link|@adverb*3 ( widen / grow|get|stretch|spread even? wider|bigger )
        mouth|lips|face @link|@adverb*2 twist|curl|curve|stretch|contort|split|spread up|@adverb? \
            into a @adjective|@comma*3 @grin|snarl|grimace
        + dress|clad ( all|entirely|completely in / in all ) black
        horribly|hideously|grotesquely deformed|disfigured|mutilated|twisted|distorted|mangled|\
            burned
        + twisted|distorted|disfigured|deformed|contorted|featureless|eyeless ( / @comma \
            @adjective ) face|features
        + eyes|mouth|lips @link|@adverb*3 ( gouged out / sewn|stitched shut )
        cold @comma? dead eyes|hand|stare|finger
        eyes like burning|hot|glowing? coals|embers
        beauty:emerald|sapphire|azure|cerulean|chocolate|amethyst|onyx|obsidian @colour? eyes|orbs
        @possessive @colour|dark synonym:orbs
        + beauty:porcelain|alabaster|flawless|ivory skin|complexion
        beauty:chiselled jaw|features
        the raven|golden|flame|silver haired man|woman|girl|boy|beauty
        beauty:raven black? hair|locks|tresses
        + hollow|sunken|bloodshot|glassy|milky ( / @comma? @adjective ) eyes
        eyes be|like|@comma|two|twin|just|now|only|replaced|by|with|nothing|more|than*4 \
            @adjective|@comma*3 pits|voids|pools|orbs|coals|holes ( / of {@noun} )
        crimson|ruby|scarlet red? lips
        gaping ( / @comma? @adjective ) maw|mouth|jaws !of
        @grin @link? plastered on|across @possessive face
        horribly|horrifically|sickeningly|grotesquely|disturbingly wide|long|thin @body|@grin?
        + arms|limbs|fingers|neck @copula|far|much|way|@comma|just|that|a|little|bit*5 too long ( \
            $ / for @possessive|a|the @adjective? body|frame|torso|hand|human|person )
        + crooked|rotted|black|blackened @comma? yellow|yellowed? teeth
        dark|black figure:shape|form|mass _*2 in the corner
        skin @link|@adverb*2 stretch|pull tight|taut|tightly|thin? over|across its|his|her|the? \
            bones|skull|skeleton|ribs|frame
        insatiable|unquenchable|unholy hunger|thirst ( !for / for human? blood|flesh|souls )
        far|way? too many teeth
        flowing|billowing|tattered|torn|ragged|bloody|dirty @comma? white gown|dress|robe|nightgown
        + ashen|leathery|pallid|papery|waxy|pasty ( / @comma? @colour ) skin
        + hulking|looming|towering|skeletal|wraithlike|shrouded|misshapen|monstrous|amorphous ( / \
            @comma? @adjective ) figure:figure|shape|form|silhouette !@noun!@verb!@function !of
        eyes @link|@adverb*2 burn|blaze|glow|gleam|smoulder|glitter ( like @adjective? fire|coal|\
            ember|flame|lamp / with a? @mood_label|@odd_label|@bad_label|unholy|malevolent|evil|\
            hungry light|fire|glow|gleam )
        eyes @link|@adverb|@copula*2 @copula|go|turn|stay @adverb? ( / _ @comma|and and? ) dead|\
            empty|lifeless|soulless|emotionless|hollow|inhuman|sunken looking? $
        piercing|penetrating|steely|icy|predatory|soulless|hypnotic|smouldering|malevolent gaze|\
            stare|glare
        evil|wicked|malicious|murderous|predatory|hungry|mischievous|manic glint|gleam
        lips @link|@adverb*2 peel|pull|curl|draw back ] to|in|revealing|from|over|@comma
        bare its|their @adjective? fangs
        @grin @link|@adverb*2 split|twist @possessive face|features
        jaw @link|@adverb*2 unhinge|distend
        + forked|blackened|serpentine tongue
        saliva|drool|spittle @link|@adverb*2 drip|hang|drool from its @adjective? jaw|mouth|fang|\
            teeth|maw
        limb|arm|leg|neck|head|joint|back|spine _*3 at|in a? unnatural|impossible|sickening|\
            grotesque angle
        skin _*2 ( like / the colour of ) @adjective? parchment|porcelain|alabaster|marble|ash|\
            wax|leather|paper
        + translucent|porcelain|alabaster|milky ( / white ) skin
        beauty:hair|locks|tresses|curls @link|@adverb*2 cascade|tumble|flow|spill down|over|past \
            @possessive @adjective? back|shoulders
        + beauty:ebony|silken|lustrous|flowing|cascading @colour? hair|locks|tresses|curls
        + old|wizened|withered|toothless crone|hag
        <!@animate|canoe|owl|swan motion:glide|float silently|soundlessly|effortlessly|noiselessly \
            ] across|towards|through|down
        <!helicopter|drone|balloon|bird motion:float|hover _*3 inches|feet above|off the ground|\
            floor
        + <!@sound|@smell_noun|music|voice|laughter|pipe|bullet motion:drift|float|glide|pass|walk|\
            vanish|disappear right|straight? through the|a solid|closed? wall
        where @possessive|the eyes|face|mouth|nose have|ought @adverb|to? be
        black|dark|empty|gaping|bottomless holes|pits|voids ( for eyes / instead of eyes / ] where \
            @possessive|the|a? eyes|mouth|nose|face )
        + no face|eyes|features ( ] @comma|@dash just|only / @comma|@dash just|only {@noun} )
        motion:head @link|@adverb*2 ( snap|swivel|whip around|round|up / snap|swivel|whip ] \
            towards|in / twist|turn|rotate|spin _*2 @number degrees / twist|turn|rotate|spin all \
            the way around )
        + writhing|slimy|thrashing|slithering @colour? tentacle|tendril|appendage
        + gleaming|glistening|dripping|bared|wicked|curved|elongated fangs|talons|claws
        fangs @link|@adverb*2 gleam|glint|glisten|flash
        + matted|mangy @colour? fur
        + sunken|hollow cheeks
        + gaunt|skeletal|ashen|pallid|sallow|cadaverous face|features|complexion
        tall @comma dark @comma? and beauty:handsome|dangerous|mysterious|brooding
        beauty:sculpted|chiselled|aristocratic cheekbones|jawline|chest|face
        + grizzled old? captain|sailor|veteran|detective|fisherman|sheriff
        + <!dog|cat motion:lick its lips|chops
        + cocky|lopsided|devious|toothless @grin!laugh!laughter
        lifeless|glowing|soulless|milky|glassy|burning|gleaming _*2 orbs
        cold|dull|blank|vacant @comma? glassy|dead|lifeless|empty|vacant|unblinking|black|dark eyes
        face|features be @adverb? twisted|contorted|distorted
        eyes be? the colour|@colour of @adverb|@adjective|@past_participle*2 blood
        jet black hair
        + gaunt|emaciated|spindly|lanky figure:figure !@noun!@verb!@function
        @grin|mouth @link|@adverb*2 stretch|spread|creep|cover|take @adverb|all|the|way*3 across|\
            up? ( its @adjective? / @possessive entire|whole ) face
        grin|smile|mouth @word*4 reach|touch|stretch all|the|way|up|to|past*5 @possessive ears
        @grin @link*2 carved|cut|stitched|sewn into|onto|across @possessive face|cheeks
        stare|look|gaze right|straight through me $
        eyes be @adverb? ( pitch|jet|coal black / as? black ] as / as? black as {@noun} / nothing \
            but {@noun} )
        skin|face be|turn @adverb|a? deathly|ghostly|sickly|paper|bone|chalk|snow|ghost|pale pale|\
            white|grey colour?
        teeth|nails|claws|fangs be? as? sharp as @adjective? razor|knife|needle|blade
        skin|face @link? be? devoid of all|any? colour|emotion|life|features|expression
        eyes @comma|be? devoid|empty of all|any? emotion|life|soul|humanity
        eyes @link|@adverb*2 full|filled|burn|gleam|glint of|with pure? hate|hatred|evil|malice|\
            madness|insanity|hunger
        sickening|unnatural|inhuman|impossible|horrible|hideous|permanent @adjective? grin|smile
        grin|smile like a|the cheshire idiom:cat
        black|dark|shadowy|ghostly silhouette|outline of a man|woman|person|figure
        tall @comma? and? dark|shadowy|hooded|cloaked|faceless man|stranger
        weathered face
        + dark figure:figure|entity|presence !@noun!@verb!@function
        @smile_adjective|mad|dead look|glint|gleam|twinkle in @possessive eye
        + a [ dark|black figure:silhouette|mass ] !of
        twist and contort|mangled|deformed
        in a? way|ways that? ( should|could not be possible / no human|body|person @noun? should|\
            could )
        twist|contort|bend|move|jerk _*2 in a? @adjective|@comma*2 unnatural|impossible|inhuman \
            way|direction|position|manner|motion|movement
        sickly|ghostly|deathly @comma? white $
        its [ eyes @link|@adverb*2 glow ]
        + @adjective|@adverb than should|be|have*3 humanly possible
        wider|further|farther|longer than any|a human|normal|mouth|smile @noun? should|could
        + look|sound|be ( human @comma|@dash|@ellipsis? but not quite / barely human / no longer \
            human / not quite|entirely human ) $
        + ( do not / barely / no longer ) @adverb? look|sound @adverb? human $
        + faceless|eyeless figure:@apparition|man|woman!men !from|of
        two @adjective|@comma*2 glowing @colour? dots|orbs|pinpricks|pinpoints
        two @adjective|@comma*2 black|bottomless|empty|dark|gaping pits|voids
        instead of eyes @word|@comma*4 [ black|empty|dark|gaping holes ]
        black @adjective? @slime|liquid @link|@adverb*2 drip|ooze|pour|leak|seep from|out of? \
            @possessive mouth|eyes
        + rotting|rotten|decaying|decayed ( / @comma? @colour ) skin|face
        + motion:jerky|twitchy @comma|and ( unnatural $ / @adjective movement|motion )
        + nothing but skin and idiom:bone
        + wide|big|huge @comma|and? unblinking|staring eyes
        + long @comma? thin|pale|black|cold|sharp|slender|skinny|grey|filthy|dirty|yellow @comma|\
            @adjective*2 finger|fingernail|nails|limbs
        arms @link|@adverb*2 hang|reach|dangle|drag down|well? ( past|below @possessive knees / on|\
            along|to? the floor|ground )
        eyes be a? piercing @colour
        mouth that? @copula|open|stretch @adverb|much|far|way? too wide|big|large
        grin|smile|laugh like a maniac|madman|lunatic
        + motion:crawl|scuttle|scurry|skitter|charge @adverb? towards|at|after @object|@name on \
            all fours
        hate filled eyes
        eyes be a? @adjective? glowing @colour
        black|dark|shadowy tendrils|tentacles !of
        + blank|vacant|empty|emotionless|dead|lifeless stare
        + eyes @link|@adverb*2 ( turn|go|become all? / be all / be @adjective and completely|\
            pitch|pure ) black $
        face @link|@adverb*2 hidden|obscured|concealed by|under|beneath a|@possessive @adjective? \
            hood
        grotesque|twisted|hideous|cruel|horrible|sick|ghastly parody|mockery|imitation of a \
            @adjective? smile|grin|face|human|man|woman|laugh being?
        wickedly sharp|curved teeth|fangs|claws|talons
        not of this idiom:world|earth $
        + eyes @link|@adverb*2 glow|gleam|shine|burn in|through|from the darkness|dark|shadows|gloom
        + the size of a? dinner idiom:plate
        + a woman|lady in white $
        + eyes be the colour of @adjective? silver|honey|storm|sea|whisky|amber|emerald|ice
        + eyes completely|entirely|pitch|pure black
        + eyes be @adverb? sunken ( / in|into @possessive sockets|skull|head )
        + hardly|barely look|sound human anymore?
        + large|huge|big|two|bright @comma? yellow eyes
        + <!too wide|crooked ( / @comma? @adjective ) grin
    ",
    select_matches: select_outside_similes,
    reasons: &[
        "“{quote}” is one of fiction’s standard descriptions. What the reader has met so often \
         leaves no mark on them. Give one detail that they would not have guessed.",
        "“{quote}” is among the first descriptions that anyone would reach for, so the reader \
         passes over it. Look again, and report a detail that they would not expect.",
        "There is no surprise left in “{quote}”. A thing stays in the mind when it is nearly \
         ordinary and odd in one exact way. Find that way.",
        "{?figure}“{quote}” is the usual name for something half seen or monstrous, and the reader \
         has met it too often to look. Replace the phrase with a feature that belongs to this one \
         alone.",
        "{?beauty}“{quote}” comes from the catalogue of good looks. It fits a thousand characters, \
         so the reader sees none. Give the feature by which this one could be picked out of a \
         crowd.",
        "{?degree}“{quote}” asserts that a limit has been passed, and the assertion measures \
         nothing. The reader cannot picture “{degree}”. Give them something ordinary to judge \
         by.",
        "{?idiom}“{quote}” is an idiom that lost its picture long ago. The reader takes the sense \
         and sees nothing. Say it plainly, or say what is really there.",
        "{?motion}“{quote}” is a movement that fiction has rehearsed too often. The reader knows \
         it by heart and does not watch. Report the part of it that they could not have \
         supplied.",
        "{?position}“{quote}” puts the visitor where every night visitor is put. The reader has \
         looked there already. Choose a position that they have not checked.",
        "{?synonym}“{quote}” avoids the plain word “eyes”, and the reader notices the avoidance \
         more than the face. Use the plain word.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_stock_eyes() {
        assert_quotes(&RULE, "It had glowing red eyes.", &["glowing red eyes"]);
    }

    #[test]
    fn flags_stock_figure() {
        assert_quotes(
            &RULE,
            "A shadowy figure stood by the bed.",
            &["shadowy figure"],
        );
    }

    #[test]
    fn accepts_particular_feature() {
        assert_no_finding(&RULE, "It had a face of crumpled linen.");
    }

    #[test]
    fn accepts_stock_adjective_on_another_noun() {
        assert_no_finding(&RULE, "She raked out the glowing red coals.");
    }

    #[test]
    fn flags_eyes_as_pits() {
        assert_quotes(
            &RULE,
            "Her eyes were two black pits.",
            &["eyes were two black pits"],
        );
    }

    #[test]
    fn accepts_single_sign_of_illness() {
        assert_no_finding(&RULE, "The fever had left him with sunken eyes.");
    }

    #[test]
    fn flags_stock_eyes_in_a_predicate() {
        assert_quotes(
            &RULE,
            "His eyes were cold and empty.",
            &["eyes were cold and empty"],
        );
    }

    #[test]
    fn accepts_eyes_reddened_by_crying() {
        assert_no_finding(&RULE, "My eyes were all red and puffy.");
    }

    #[test]
    fn flags_parody_of_a_smile() {
        assert_quotes(
            &RULE,
            "It gave a grotesque parody of a smile.",
            &["grotesque parody of a smile"],
        );
    }

    #[test]
    fn accepts_eyes_that_are_still_red() {
        assert_no_finding(&RULE, "His eyes were still red.");
    }

    #[test]
    fn accepts_mouth_of_a_cave() {
        assert_no_finding(&RULE, "We reached the gaping mouth of the cave.");
    }

    #[test]
    fn quotes_object_of_a_stock_stare() {
        assert_quotes(
            &RULE,
            "His eyes bored into mine.",
            &["eyes bored into mine"],
        );
    }
}
