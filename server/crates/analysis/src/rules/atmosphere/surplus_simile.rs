//! Among several comparisons, one is tacked on after a comma or grows a scene of its own.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "surplus_simile",
    dimension: Dimension::Atmosphere,
    title: "One likeness too many",
    essay_id: EssayId::Sea,
    severity: Severity::Moderate,
    patterns: "
        ~ @comma [ marker:like a|the|some \
            {@noun!@name!@time_unit!@person!one!other!way!rest!lot} ( @word*5 ] @period / ] \
            @word*10 @period )
        ~ <!@subject|@modal|@negator|do|to|something|anything|nothing|look|sound|seem like a \
            vehicle:{@noun!@name!@time_unit!@person!lot} ( \
            @gerund|@past_participle|that|@preposition!of!to!@auxiliary @word @word*4 $ / ] \
            @gerund|that!@auxiliary )
        ~ <!@subject|@modal|@negator|@copula|do|to|something|anything|nothing plain:like a \
            {@noun!@name!@time_unit!lot}
        ~ plain:as if|though
    ",
    select_matches,
    reasons: &[
        "“{quote}” is added after the clause has made its point, and it is not the only \
         comparison hereabouts. The habit of “{marker}” softens every statement. Stop at the \
         comma.",
        "The sentence has done its work when “{marker}” brings in a second picture of the same \
         thing. With another comparison close by, this one only dilutes. Cut “{quote}”.",
        "“{vehicle}” gets a small scene of its own here, and the reader leaves yours to watch \
         it. There is another comparison close by. Keep the one that disturbs and let this thing \
         be what it is.",
        "“{quote}” is one of several comparisons in a short stretch, and it lingers on \
         “{vehicle}”, away from the scene. A reader who is always being sent elsewhere is never \
         trapped here. Cut it.",
    ],
};

/// A plain comparison is no fault. It only shows that the others are part of a habit.
fn select_matches(_: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| !found.has_capture("plain"));
    matches
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_tacked_on_simile_among_others() {
        assert_quotes(
            &RULE,
            "It rose like a heron. Then it fell, like a wet sack.",
            &["like a wet sack"],
        );
    }

    #[test]
    fn accepts_single_simile() {
        assert_no_finding(&RULE, "It dropped from the bed, like a kitten.");
    }

    #[test]
    fn accepts_successive_guesses() {
        let text = "It looked like a penwiper. It was like a rat. No, it was like a spider.";
        assert_no_finding(&RULE, text);
    }
}
