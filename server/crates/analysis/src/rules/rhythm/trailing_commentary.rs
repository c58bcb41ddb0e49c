//! A finished sentence trails a phrase that interprets it.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::pattern::Match;
use crate::rules::selection::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "trailing_commentary",
    dimension: Dimension::Rhythm,
    title: "The sentence overstays",
    essay_id: EssayId::Silence,
    severity: Severity::Moderate,
    patterns: "
        ~ @comma [ participle:knowing|wondering|hoping|sensing|wishing|imagining|pondering|\
            contemplating|yearning|longing|unsure @word @word*10 ] $
        @comma [ @adverb? participle:@comment_participle @word*6 \
            @abstract|@emotion_adjective|sense|uncertain|world!time!helpless!miserable @word*5 ] $
        @comma [ participle:leaving|making @object|@name feel|wonder|question|to @word*8 ] $
        @comma [ @adverb? closer:@mental_participle @word @word*10 ] END
        @comma [ relative:one that @word @word*9 ] @period
    ",
    select_matches,
    reasons: &[
        "“{relative} that” picks the sentence up after it has ended, in order to qualify it. The \
         second wind is weaker than the first. Fold the point in, or stop at the comma.",
        "The paragraph ends on “{closer}” and the comment that follows it, when it could have \
         ended on the act. The last words are the ones left ringing. Cut from the comma.",
        "The sentence has finished when “{participle}” starts it up again to add a comment. The \
         stress falls on the afterthought and the event is muffled. Stop at the comma.",
        "“{quote}” trails after the action to explain it. A sentence that ends on the fact \
         leaves a silence, and the silence is what frightens. Cut the tail.",
        "With “{participle}” you hang an interpretation on the end of a complete sentence. The \
         cadence sags. If the point matters, give it a sentence, and if not, drop it.",
    ],
};

/// A phrase is a tail only if it ends its sentence.
fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| found.span.end == document.get_sentence(&found.span).words.end);
    select_in_narrative(document, matches)
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_interpreting_tail() {
        assert_quotes(
            &RULE,
            "She shut the door, revealing her contempt.",
            &["revealing her contempt"],
        );
    }

    #[test]
    fn accepts_sentence_that_ends_on_the_fact() {
        assert_no_finding(&RULE, "She shut the door.");
    }

    #[test]
    fn accepts_tail_that_adds_an_action() {
        assert_no_finding(&RULE, "She shut the door, catching her sleeve in it.");
    }
}
