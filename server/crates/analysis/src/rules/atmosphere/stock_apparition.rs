//! The frightening thing is assembled from the genre's commonest parts.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_apparition",
    dimension: Dimension::Atmosphere,
    title: "A monster off the shelf",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        glowing|burning|piercing|beady|soulless|lifeless|hollow|sunken|bloodshot|dead|demonic|\
            evil|fiery|empty|emotionless|hypnotic ( / @comma? @adjective ) part:eyes
        ( pitch|jet|pure|solid|completely|coal|large|big / blood|bright|deep ) black|red \
            part:eyes
        red part:eyes
        part:eyes @link|@adverb*2 glow ( / a? @adjective? @colour )
        part:eyes be @adverb|pitch|jet|pure|solid|blood black|red
        part:eyes|gaze|stare @link|@adverb*2 bore|burn|pierce|drill|boring \
            right|straight|deep? into|through
        stare|look|pierce|peer|gaze|see _*2 into|through @possessive very? soul
        empty|hollow|black|gaping|dark eye? part:sockets
        ( razor|needle sharp|like / \
            jagged|sharp|pointed|pointy|rotting|rotten|yellowed|sharpened|serrated ) @adjective? \
            part:teeth|fangs|claws|talons
        row of @adjective|razor|needle*3 part:teeth|fangs
        evil|wicked|twisted|sadistic|demonic|maniacal|devilish|malicious|sickening|sick|\
            toothy|crazed|demented|psychotic|malevolent|deranged|insane|manic @adjective? \
            part:@grin
        @grin|mouth _*3 from? ear to ear
        laugh|grin|smile|cackle|chuckle \
            maniacally|evilly|wickedly|manically|sadistically|devilishly
        dark|shadowy|hooded|cloaked|ghostly|humanoid|looming|black|spectral ( / @comma? \
            @adjective ) figure:figure|silhouette|entity|presence
        shadowy|humanoid|ghostly figure:shape|form|creature|being
        ( long @comma? / ) bony|skeletal|spindly|clawed|gnarled|elongated \
            part:finger|hand|limb|arm
        deathly|ghostly|sickly|deadly pale|white
        pale|ashen|grey|leathery ( / @comma? white|grey ) part:skin
        ( long @comma? / ) stringy|matted @colour? part:hair
        face|features @link|@adverb*2 contort|twist in|into|with {@noun}
        twist|bend _*2 at|in a? unnatural|impossible|odd|awkward|weird|strange angle
        crawl|scuttle|scurry|run _*2 on all fours
        mask of @stock_degree? @emotion|calm|indifference|pain|composure
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” comes from the same box of parts as everyone else’s horrors. What the reader \
         has seen before cannot frighten them. Give one feature that they would not have guessed.",
        "“{quote}” is the first picture that anyone would reach for. It identifies the genre and \
         shows nothing. Look again, and report the detail that does not fit.",
        "The reader could have supplied “{quote}” without you. A thing is dreadful when it is \
         nearly ordinary and wrong in one exact way. Find that way.",
        "“{quote}” is a placeholder where an apparition should be. “{figure}” has no height, \
         gait or business here. Give it one of them.",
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
}
