//! A thing is rated instead of described.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "generic_evaluative_description",
    dimension: Dimension::Atmosphere,
    title: "An opinion, not a detail",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "
        label:@odd_label|@bad_label ( / @comma? @odd_label|@bad_label|little|old / looking ) \
            noun:noise|sound|smell|odour|stench|feeling|sensation|shape|symbol|marking|creature|\
            figure|sight|thing|stuff|face|look|voice|scream|dream|nightmare|occurrence|event|\
            light|object|monster|scene|image|whisper|smile|grin|laugh|substance|liquid|energy|\
            beast|happening|man|pain !of|like|as
        label:@praise_label ( / @comma? @adjective ) noun:@location|view|landscape|scenery|\
            sight|sunset|day|girl|woman|place|beauty|vista|face|eyes|smile|experience|architecture
        label:@brochure_label ( / @comma? @adjective ) \
            noun:@noun!@function!@name!@person!@body
        @copula @adverb|pretty|a|little|bit|kind|of*3 label:weird|bizarre|freaky|gross|\
            disgusting|horrific|gruesome|amazing|breathtaking|gorgeous|stunning|horrible $
        the most label:@praise_label|@bad_label|@mood_label|@odd_label @noun|thing ( \
            @personal have|'d ever / imaginable )
        the label:strangest|weirdest|scariest|creepiest|oddest|worst \
            noun:thing|part|look|feeling|sound|noise
        something label:weird|strange|odd|horrible|terrible|awful|bizarre|unusual !about|in
    ",
    select_matches: select_all,
    reasons: &[
        "“{label}” is your opinion of “{noun}”, and the reader cannot see, hear or smell an \
         opinion. Give the detail that earned the word.",
        "“{label}” would fit ten thousand other things equally well. It rates without \
         describing. Say what sets this one apart.",
        "“{quote}” gives the verdict and keeps back the evidence. A reader believes only what \
         they have judged for themselves. Put the evidence on the page.",
        "Take “{label}” away and the picture is no different, because it never made one. Replace \
         it with a fact.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_rated_sensation() {
        assert_quotes(&RULE, "There was a strange smell.", &["strange smell"]);
    }

    #[test]
    fn flags_brochure_adjective() {
        assert_quotes(&RULE, "We came to a quaint village.", &["quaint village"]);
    }

    #[test]
    fn accepts_described_sensation() {
        assert_no_finding(&RULE, "There was a smell of singed wool.");
    }

    #[test]
    fn accepts_rating_with_a_source() {
        assert_no_finding(&RULE, "There was a strange smell of singed wool.");
    }
}
