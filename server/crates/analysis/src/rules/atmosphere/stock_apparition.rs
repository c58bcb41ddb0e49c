//! A figure is assembled from the genre's commonest parts.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_outside_similes;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_apparition",
    dimension: Dimension::Atmosphere,
    title: "A face off the shelf",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        glowing|burning|piercing|beady|soulless|lifeless|dead|demonic|evil|fiery|empty|\
            emotionless|hypnotic ( / @comma? @adjective ) eyes
        ( pitch|jet|pure|solid|completely|coal|large|big / blood|bright|deep ) black|red eyes
        <!her|his|my|have red eyes
        eyes @link|@adverb*2 glow a? @adjective|@adverb? red|crimson
        eyes be @adverb|pitch|jet|pure|solid|blood black|red
        eyes|gaze|stare @link|@adverb*2 bore|burn|pierce|drill|boring right|straight|deep? into|\
            through
        <!@abstract stare|look|pierce|peer|gaze|see _*2 into|through @possessive very? soul
        empty|hollow|black|gaping|dark eye? sockets
        ( razor|needle sharp|like / jagged|pointed|pointy|rotting|rotten|yellowed|sharpened|\
            serrated|needlelike ) @adjective? teeth|fangs|claws|talons
        row of @adjective|razor|needle*3 teeth|fangs
        evil|wicked|twisted|sadistic|demonic|maniacal|devilish|malicious|sickening|sick|toothy|\
            crazed|demented|psychotic|malevolent|deranged|insane|manic @adjective? @grin
        @grin|grin|smile|mouth _*3 from? ear to ear
        laugh|grin|smile|cackle|chuckle maniacally|evilly|wickedly|manically|sadistically|\
            devilishly
        shadowy|hooded|cloaked|ghostly|humanoid|spectral ( / @comma? tall|dark|black|\
            shadowy|hooded ) figure:figure|silhouette|entity|presence !@noun!@verb!@function
        shadowy|humanoid|ghostly figure:shape|form|creature|being
        + ( long @comma? / ) bony|skeletal|spindly|clawed|clawlike|talonlike|gnarled|elongated \
            @comma? @colour? finger|hand|limb
        ( deathly|ghostly|sickly pale / deathly white )
        + pale|ashen|grey|leathery ( / @comma? white|grey ) skin !and
        ( stringy|greasy / long @comma? matted ) @colour? hair
        face|features @link|@adverb*2 contort|twist @adverb? in|into|with {@noun}
        twist|bend _*2 at|in a? unnatural|impossible|odd|awkward|weird|strange angle
        + wide|huge|big|massive|crooked @adjective? grin
        unnaturally|impossibly|inhumanly|abnormally|freakishly long|wide|tall|large|thin|fast|\
            pale|big
        where @possessive|the eyes|face|mouth|nose should|would|once|used have|to? be
        stand|sit|standing _*2 at the foot|end of my|his|her bed
        inhuman|supernatural|unnatural|superhuman speed|strength
        + pure evil|hatred|malice
        from the depths|pits|bowels of hell
        long ( / @comma? @adjective ) claws|fangs|talons
        tall @comma? dark|black|thin|slender|pale|shadowy|skinny|lanky figure:figure|silhouette|\
            shape|creature
        hair @link? cover|obscure|hide|hang over? her|its face
        little girl in a white dress|nightgown
        @grin @link|@adverb*2 too wide
        @grin @link|@adverb*2 ( widen / grow|get|stretch even? wider )
        mouth|lips|face @link|@adverb*2 twist|curl|stretch|contort|split up|@adverb? into a \
            @adjective|@comma*3 @grin|snarl|grimace
        dress|clad ( all|entirely|completely in / in all ) black
        horribly|hideously|grotesquely deformed|disfigured|mutilated|twisted|distorted
        twisted|distorted|disfigured|deformed|contorted|featureless face|features
        eyes @link|@adverb*2 roll back
        eyes @link? gouged out
        cold @comma? dead eyes|hand|stare|finger
        eyes like burning|hot|glowing? coals|embers
        emerald|sapphire|azure|cerulean|chocolate|amethyst|onyx|obsidian @colour? eyes|orbs
        @possessive @colour|dark orbs
        porcelain|alabaster|flawless|ivory skin|complexion
        chiselled jaw|features
        the raven|golden|flame|silver haired man|woman|girl|boy|beauty
        raven black? hair|locks|tresses
        + hollow|sunken|bloodshot|glassy|milky ( / @comma? @adjective ) eyes
        eyes be|like|@comma|two|twin*3 @adjective|@comma*3 pits|voids|pools|orbs|coals
        tilt|cock its @adjective? head
        voice like|of @adjective? velvet|silk|honey|gravel
        crimson|ruby|scarlet lips
        gaping ( / @comma? @adjective ) maw|mouth|jaws
        @grin @link? plastered on|across @possessive face
        horribly|horrifically|sickeningly|grotesquely|disturbingly wide|long|thin @noun?
        arms|limbs|fingers|neck @copula|far|much|way|@comma|just*4 too long $
        + crooked|rotted|black|blackened @comma? yellow|yellowed? teeth
        the|this|a @adjective? figure:monstrosity|abomination $
        + long @comma? black|dark|messy|tangled|wet hair
        dark|black figure:shape|form|mass _*2 in the corner
        skin @link|@adverb*2 stretch|pull tight|taut|tightly|thin? over|across its|his|her|the? \
            bones|skull
        insatiable|unquenchable|unholy hunger|thirst
        far|way? too many teeth
        flowing|billowing white gown|dress|robe|nightgown
        ashen|leathery|pallid|papery|waxy|pasty ( / @comma? @colour ) skin
        hulking|looming|towering|skeletal|wraithlike|shrouded|misshapen|monstrous|amorphous ( / \
            @comma? @adjective ) figure:figure|shape|form|silhouette !@noun!@verb!@function
        eyes @link|@adverb*2 burn|blaze|glow|gleam|smoulder|glitter ( like @adjective? fire|coal|\
            ember|flame|lamp / with a? @mood_label|@odd_label|@bad_label|unholy|malevolent|evil|\
            hungry light|fire|glow|gleam )
        smouldering|blazing|reptilian|feral|predatory|malevolent|bottomless|lidless ( \
            / @comma? @adjective ) eyes
        piercing|penetrating|steely|icy|predatory|soulless|hypnotic|smouldering|malevolent gaze|\
            stare|glare
        evil|wicked|malicious|murderous|predatory|hungry|mischievous|manic glint|gleam
        lips @link|@adverb*2 peel|pull|curl|draw back ] to|in|revealing|from|over|@comma
        bare its|their @adjective? fangs
        cruel|predatory|wolfish|feral|fiendish|ghastly|ghoulish|grotesque|diabolical|unhinged|\
            rictus|mirthless ( / @comma? @adjective ) @grin
        @grin @link|@adverb*2 split|twist @possessive face|features
        jaw @link|@adverb*2 unhinge|distend
        forked|blackened|serpentine tongue
        saliva|drool|spittle @link|@adverb*2 drip|hang|drool from its @adjective? jaw|mouth|fang|\
            teeth|maw
        limb|arm|leg|neck|head|joint|back|spine _*3 at|in a? unnatural|impossible|sickening|\
            grotesque angle
        skin _*2 ( like / the colour of ) @adjective? parchment|porcelain|alabaster|marble|ash|\
            wax|leather|paper
        translucent|porcelain|alabaster|milky ( / white ) skin
        hair|locks|tresses|curls @link|@adverb*2 cascade|tumble|flow|spill down|over|past \
            @possessive @adjective? back|shoulders
        + ebony|silken|lustrous|flowing|cascading @colour? hair|locks|tresses|curls
        old|wizened|withered|toothless crone|hag
        glide|float silently|soundlessly|effortlessly|noiselessly across|towards|through|down
        float|hover _*3 inches|feet above|off the ground|floor
        + drift|float|glide|pass|walk|vanish|disappear right|straight? through the|a solid|\
            closed? wall
        where @possessive|the eyes|face|mouth|nose have|ought @adverb|to? be
        black|dark|empty|gaping|bottomless holes|pits|voids ( for eyes / ] where )
        no face|eyes|features @comma|@dash just|only
        head @link|@adverb*2 ( snap|swivel|whip ] towards|around|round|up / twist|turn|rotate \
            _*2 @number degrees )
        + writhing|slimy|thrashing|slithering tentacle|tendril|appendage
        + gleaming|glistening|dripping|bared|wicked|curved|elongated fangs|talons|claws
        fangs @link|@adverb*2 gleam|glint|glisten|flash
        + matted|mangy @colour? fur
        + sunken|hollow cheeks
        + gaunt|skeletal|ashen|pallid|sallow|cadaverous face|features|complexion
        tall @comma dark @comma? and handsome|dangerous|mysterious|brooding
        sculpted|chiselled|aristocratic cheekbones|jawline|chest|face
        + grizzled old? captain|sailor|veteran|detective|fisherman|sheriff
        + lick its|his lips|chops
        + cocky|lopsided|devious|toothless @grin!laugh!laughter
        lifeless|glowing|soulless|milky|glassy|burning|gleaming _*2 orbs
        cold|dull|blank|vacant @comma glassy|dead|lifeless|empty|vacant|unblinking|black eyes
        face|features be @adverb? twisted|contorted|distorted
        eyes be? the colour|@colour of @adverb|@adjective|@past_participle*2 blood
        jet black hair
        gaunt|emaciated|spindly|lanky figure:figure !@noun!@verb!@function
        @grin @link|@adverb*2 stretch|spread|creep @adverb? across its @adjective? face
        stare|look|gaze right|straight through me $
        eyes be @adverb? ( pitch|jet|coal black / as? black as / nothing but {@noun} )
        skin|face be @adverb? deathly|ghostly|sickly|paper|bone|chalk|snow pale|white
        teeth|nails|claws|fangs be? as? sharp as @adjective? razor|knife|needle|blade
        skin|face @link? be? devoid of all|any? colour|emotion|life|features|expression
        eyes @comma|be? devoid|empty of all|any? emotion|life|soul|humanity
        eyes @link|@adverb*2 full|filled|burn of|with pure? hate|hatred|evil|malice
        sickening|unnatural|inhuman|impossible|horrible|hideous|permanent @adjective? grin|smile
        grin|smile like a|the cheshire cat
        black|dark|shadowy silhouette|outline of a man|woman|person|figure
        tall @comma? and? dark|shadowy|hooded|cloaked man|stranger
        weathered face
        + dark figure:figure|entity|presence !@noun!@verb!@function
        crazed|deranged|manic|evil|murderous look in @possessive eye
        + a [ dark|black figure:silhouette|mass ] !of
        twisted and contorted|mangled|deformed
        in a? way|ways that should|could not be possible
        sickly|ghostly|deathly @comma? white $
        its [ eyes @link|@adverb*2 glow ]
    ",
    select_matches: select_outside_similes,
    reasons: &[
        "“{quote}” is one of the genre’s standard descriptions. What the reader has met so often \
         cannot trouble them. Give one feature that they would not have guessed.",
        "“{quote}” is among the first pictures that anyone would reach for, so the reader passes \
         over it. Look again, and report a detail that they would not expect.",
        "There is no surprise left in “{quote}”. A thing stays in the mind when it is nearly \
         ordinary and odd in one exact way. Find that way.",
        "{?figure}“{quote}” is the usual way to introduce an apparition or a stranger, and the \
         reader has met it too often to be troubled. Replace the phrase with a feature that \
         belongs to this one alone.",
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
}
