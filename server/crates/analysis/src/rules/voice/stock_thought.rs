//! Thinking or remembering is reported with a stock verb of motion.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_thought",
    dimension: Dimension::Voice,
    title: "A mind in stock phrases",
    essay_id: EssayId::Complicity,
    severity: Severity::Moderate,
    patterns: "
        @mind !to @link|@adverb*3 race|reel|spin|swirl|whirl|churn|spiral
        + mind|brain @link|@adverb*2 go @adverb? blank
        mind a @adjective? jumble|whirlwind|blur|maze|tangle|whirlpool|storm|mess
        memory|image|emotion|thought|question ( / of {@noun} ) @link|@adverb|all|come*3 flood|rush \
            back|in
        it ( @link? all @link|@adverb|come*3 flood|rush back|in / @link|@adverb|all*2 come \
            flooding|rushing back !@preposition!to )
        memory|image|thought|question|word|warning|possibility|doubt|idea|scenario @link|@adverb*3 \
            flood|swirl|race|run|echo|linger|replay|ring|dance|spin|tumble|play|whirl|churn|swarm|\
            ricochet|reverberate|rattle|repeat @adverb? through|in|into|around? @possessive mind|\
            head|brain|ears
        + voice @link|@adverb*3 echo|linger|replay|ring|play|reverberate @adverb? through|in \
            @possessive mind|head|brain
        memory @link|@adverb*3 surface|resurface|linger|haunt|stir|wash
        lost in ( thought / @possessive own? thought|world|memory )
        + the back|recesses|corners of @possessive mind
        rack|wrack @possessive brain
        wrap @possessive head|mind around
        burn|sear|etch|engrave _*2 in|into @possessive mind|memory|brain|retina
        <!@personal|@name|@person|@animate transport @object|@name? back
        head @link|@adverb*2 spin|swirl|buzz|reel with ( {@noun!@concrete!pain!drink!hunger} / it \
            all )
        flood|rush|torrent of memories
        ~ bring|trigger|stir back|up? @adjective? memories !of
        mind|brain @link|@adverb*2 refuse|struggle|fail|unable|try? to process|comprehend|register|\
            accept
        mind|brain can|could not @adverb? process|comprehend
        gears|wheels|cogs @link|@adverb*2 turn|spin in @possessive head|mind|brain
        <!ask|answer|@object a thousand|million different? ( thoughts|questions|scenarios / things \
            @link? run|race|go through @possessive mind|head )
        mind be elsewhere $
        + mind|head @link? heavy|clouded|foggy|full|filled|flooded of|with {@abstract|question}
        nag|tug|gnaw at the back|edge|corner of @possessive mind|memory|consciousness
        mind|brain|thoughts @link|@adverb*2 go|run|move|race a? @number? mile a|per minute|hour|\
            second
        + can|could not @adverb? process|comprehend what @personal @auxiliary|just*2 ( see / \
            looking at )
        + try to process what @auxiliary|just|@personal*3 happen|see
        + mind|thoughts @link|@adverb*3 drift|wander back
        + memory|image|thought|words @link|@adverb*2 rise|come|surface|spring @comma? unbidden
        + <!pain|light flash|race through @possessive mind|head
        + pull|carry|take @object back ( through the years / in time )
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is stock wording for what goes on in a head. It would do for any character, so \
         it brings the reader no closer to this one. Cut it, or find words that are theirs.",
        "“{quote}” describes an inner life in standard words. It keeps the reader outside the \
         character, where nothing can reach them. Replace it with something particular.",
        "“{quote}” is a worn formula for what a mind does. The reader skims it, and the voice \
         loses their ear. Do without it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_racing_mind() {
        assert_quotes(&RULE, "Her mind raced.", &["mind raced"]);
    }

    #[test]
    fn accepts_the_thought_itself() {
        assert_no_finding(&RULE, "If the boat was in, who had the oars?");
    }

    #[test]
    fn accepts_literal_race() {
        assert_no_finding(&RULE, "Her horse raced ahead.");
    }

    #[test]
    fn accepts_dizziness() {
        assert_no_finding(&RULE, "My head reeled in the heat.");
    }

    #[test]
    fn flags_drifting_thoughts() {
        assert_quotes_among_faults(
            &RULE,
            "Her thoughts drifted back to the farm.",
            &["thoughts drifted back"],
        );
    }

    #[test]
    fn accepts_physical_entry() {
        assert_no_finding(&RULE, "I opened the door and it came rushing in.");
    }

    #[test]
    fn accepts_physical_transport() {
        assert_no_finding(&RULE, "The van transported him back to the prison.");
    }

    #[test]
    fn accepts_decision_to_race() {
        assert_no_finding(&RULE, "He made up his mind to race upstairs.");
    }
}
