//! An abstraction is given a stock physical form: "the weight of their silence".

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "abstract_metaphor",
    dimension: Dimension::Atmosphere,
    title: "Abstraction in costume",
    essay_id: EssayId::Sea,
    severity: Severity::Major,
    patterns: "
        vehicle:@vehicle of \
            tenor:{@abstract|silence|unknown|mind|soul|moment|situation|story|presence|self}
        vehicle:weight of ( it all / everything / ] what / tenor:{word|year|world|day|century|\
            gaze|action|task|news|question|thing|event|conversation|generation|decade|mistake|day|\
            stare} )
        vehicle:weight @link|@adverb*3 lift|settle|press down|in? \
            from|off|on|upon|in|onto|over|against of? ( @object / @possessive \
            shoulders|chest|heart|mind|stomach )
        vehicle:chasm|gulf|rift|distance|gap|wall|void @link|@adverb*3 \
            grow|widen|open|form|stretch between @object
        vehicle:bridge the @adjective? gap|divide|distance|chasm|gulf !with
        vehicle:void|hole|hollow|emptiness ( left by / in|inside|within @possessive \
            heart|soul|chest|life )
        fill the @adjective? vehicle:void
        ~ vehicle:@faded_vehicle of tenor:{@abstract|silence|unknown|mind|soul|self}
        drown|drowning|adrift|trapped|suspended|lost in a @adjective? \
            vehicle:sea|ocean|web|cycle|fog|haze|bubble|world|maze|quicksand of {@noun!@concrete}
        be|become|@comma|@dash [ a @adjective? vehicle:lifeline|anchor|balm|beacon|sanctuary|\
            battleground|battlefield|minefield|void|chasm|tether|crucible|catalyst|cocoon|\
            whirlwind|blur ]
        vehicle:facade|mask|armour|veneer|composure @link|@adverb*2 crack|crumble|slip
        tenor:relationship|bond|marriage|friendship|life|world|sanity|resolve|trust|reality \
            @link|@adverb*3 fray|unravel|crumble|shatter|fracture
        cling to {hope|memory|past|belief|illusion|idea|dream|notion}
        tenor:@abstract|silence|word @link|@adverb*2 vehicle:cling to @object
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” dresses an abstraction as an object, and neither comes into view. “{vehicle}” \
         only lends it a literary sound. Show the thing in the room that makes “{tenor}” felt.",
        "“{vehicle}” is only a figure of speech here, and “{tenor}” cannot be pictured. The \
         phrase sounds deep and shows nothing. Replace it with an act or an object.",
        "“{quote}” is a metaphor so worn that it has become a way of not looking. Dark fiction \
         lives on the literal. Say what is physically happening.",
        "“{quote}” states the theme in figurative dress. A theme is nothing to be afraid of. Put \
         a fact in its place.",
        "You do not mean “{quote}” literally, and it no longer works as an image. What is left \
         is only emphasis. Cut it and let a concrete detail bear the load.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_weight_of_an_abstraction() {
        assert_quotes(
            &RULE,
            "She bore the weight of their silence.",
            &["weight of their silence"],
        );
    }

    #[test]
    fn accepts_plain_statement() {
        assert_no_finding(&RULE, "Neither of them spoke until Lent.");
    }

    #[test]
    fn accepts_literal_weight() {
        assert_no_finding(&RULE, "She bore the weight of the coffin.");
    }
}
