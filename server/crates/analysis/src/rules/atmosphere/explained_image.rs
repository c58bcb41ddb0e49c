//! A detail is followed by a statement of what it stands for.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "explained_image",
    dimension: Dimension::Atmosphere,
    title: "The image, then its caption",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        a @adjective|@gerund|@comma*3 gloss:reminder|testament of|to|that
        @comma|@dash|be|as|become [ a @adjective|@gerund|@comma*3 gloss:@gloss_noun of|to|for \
            {@noun} ]
        a @adjective|@gerund|@comma*3 gloss:reminder|testament of|to {@noun}
        a|in stark|sharp|jarring|striking gloss:contrast
        @comma|@dash [ a silent|quiet|small|subtle|wordless|tacit|gentle|simple|shared|final|\
            tiny|private|fleeting @adjective? gloss:promise|plea|acknowledgement|acknowledgment|\
            gesture|act|rebellion|understanding|agreement|apology|invitation|offering|victory|vow|\
            pact|witness|protest|admission|declaration|reassurance|comfort|signal|sign|ritual|\
            moment|connection|language|accusation|challenge|recognition ]
        gloss:speak|whisper|hint of|at|to {@abstract!time!life!love!thought!experience}
        gloss:hinting|hinted|hints at {@noun}
        gloss:speak volumes
        gloss:@gloss_verb|betray {@abstract|@jargon_noun|sense|weight|depth|hint|flicker}
        <!@personal|@name|@person|to|@modal|@negator|and gloss:tell|whisper a|the|their|its? \
            own? @adjective? story|tale of
        silent|mute gloss:witness|testament|sentinel
        @comma [ each @noun|one a @adjective|@past_participle*2 gloss:@noun ]
        @comma [ gloss:reminding @object|@name of|that ]
        small|quiet|simple|tiny|silent gloss:act of @abstract
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” tells the reader what the detail means. An image that has been explained \
         cannot go on working in the dark. End on the detail.",
        "With “{gloss}” you step in front of your own picture to caption it. The reader who \
         draws the inference becomes your accomplice. Leave it to them.",
        "“{quote}” turns a thing into evidence for a point. If the detail is right it needs no \
         gloss, and if it is wrong the gloss will not save it. Cut the explanation.",
        "“{gloss}” is a critic’s word, and here you are reviewing your own scene. Show the thing \
         and withhold its significance.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_appositive_caption() {
        assert_quotes(
            &RULE,
            "His boots stood by the door, a reminder of her loss.",
            &["a reminder of her loss"],
        );
    }

    #[test]
    fn accepts_image_left_alone() {
        assert_no_finding(&RULE, "His boots stood by the door.");
    }

    #[test]
    fn accepts_appositive_that_adds_a_fact() {
        assert_no_finding(&RULE, "His boots stood by the door, a size too small.");
    }
}
