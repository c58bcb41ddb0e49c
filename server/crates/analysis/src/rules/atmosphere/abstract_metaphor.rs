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
        vehicle:@vehicle of tenor:{@abstract|silence|unknown|word|year|world|mind|soul|moment|\
            situation|story|day|night|century|gaze|action|presence|self}
        vehicle:weight of ( it all / what|everything|all|something / \
            {@noun!@concrete!@person!@name!@measure_unit} )
        vehicle:weight @link|@adverb*3 lift|settle|press \
            from|off|on|upon|in|down|onto|over|against
        vehicle:chasm|gulf|rift|distance|gap|wall|void @link|@adverb*3 \
            grow|widen|open|form|stretch between @object
        vehicle:bridge the @adjective? gap|divide|distance|chasm|gulf
        vehicle:void|hole|hollow|emptiness ( left by / in|inside|within @possessive \
            heart|soul|chest|life )
        fill the @adjective? vehicle:void
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” dresses an abstraction as an object, and the reader can see neither. \
         “{vehicle}” only lends it a literary sound. Show the thing in the room that makes \
         “{tenor}” felt.",
        "“{vehicle}” is not really there, and “{tenor}” cannot be pictured. The phrase sounds \
         deep and shows nothing. Replace it with an act or an object.",
        "“{quote}” is a metaphor so worn that it has become a way of not looking. Dark fiction \
         lives on the literal. Say what is physically happening.",
        "“{quote}” states the theme in figurative dress. The reader is told that something \
         matters and given nothing to fear. Put a fact in its place.",
        "Nobody can picture “{quote}”. A figure that calls up no image is only emphasis. Cut it \
         and let a concrete detail bear the load.",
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
