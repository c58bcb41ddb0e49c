//! A dialogue tag explains or decorates the line.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "redundant_dialogue_adverb",
    dimension: Dimension::Voice,
    title: "An overworked verb of speech",
    essay_id: EssayId::Silence,
    severity: Severity::Minor,
    patterns: "
        <!@concrete|@weather|@animate verb:whisper|murmur|mutter|mumble @intensifier? \
            extra:quietly|softly
        <!@concrete|@weather|@animate verb:shout|yell|scream|bellow|roar|exclaim|shriek out|\
            @intensifier? extra:loudly
        + \
            @speech_verb!@gerund!laugh!begin!continue!return!observe!cry!sob!sigh!gasp!groan!growl!\
            hiss!roar @object|@name|@comma|out|back? adverb:@emotion_adverb|@tag_adverb !of|about|\
            that
        @speech_end [ ( @personal|@name / the|@possessive @person|voice ) \
            tag:@ornate_tag!muse!remonstrate ] !@determiner|@possessive|@object
        @comma @speech_end [ ( @personal|@name / the|@possessive @person ) act:@mute_tag ] @period
        <!@concrete|@weather|@animate verb:shout|yell|scream|snap|snarl|growl|roar|bellow|demand \
            back? extra:angrily|furiously $
        + @speech_verb in|with a @adjective|@comma*2 manner:@emotion_adjective|concerned \
            @adjective|@gerund|@comma*2 voice|tone
        @speech_end @personal|@name [ stammer|stutter|sob|whimper|beg|plead \
            adverb:@emotion_adverb ]
        ( verb:whisper in a extra:quiet|soft|hushed|low / verb:shout|yell|scream in a extra:loud ) \
            voice|tone
        @speech_end ( @personal|@name / {@person} ) [ @speech_verb|@occasional_tag @comma \
            @adverb? manner:@emotion_adjective|concerned|surprised|curious ] @period
        + @speech_end ( @personal|@name / {@person|voice} ) [ @speech_verb|@occasional_tag|\
            @mute_tag out|back|@object? adverb:@emotion_adverb|@tag_adverb ]
        @speech_end [ ( @personal|@name / the|@possessive @person|voice ) tag:utter|greet|\
            apologise|realise|counter ] @period|@comma
        + @speech_end ( @personal|@name / {@person} ) [ adverb:@emotion_adverb|@tag_adverb \
            @speech_verb|@occasional_tag ]
        @speech_end ( @personal|@name / {@person} ) [ @speech_verb @object|@adverb? with \
            @adjective? manner:@emotion|authority|sarcasm ] $
    ",
    select_matches: select_all,
    reasons: &[
        "“{adverb}” tells the reader how the line sounded. If the words do not already sound \
         that way, the adverb will not help them. Mend the line and cut the adverb.",
        "“{quote}” explains the speech from outside. A line carries further when the tag stays \
         flat. Drop “{adverb}”.",
        "“{tag}” draws the eye from the speech to your vocabulary. A plain tag is invisible, \
         which is its use. Let the line do the work.",
        "“{quote}” works harder than a verb of speech should. The reader hears the author and \
         loses the speaker. One plain verb is enough.",
        "“{quote}” draws attention to your wording and away from the voice. Decoration at this \
         point is only noise. Pare it back to a plain verb.",
        "“{verb}” already suggests “{extra}”. The spare word weakens the verb that it was meant to \
         help. Let the verb stand alone.",
        "In “{quote}”, “{extra}” tells the reader what they had already heard in the verb. Saying \
         it twice makes it fainter. Keep the verb and cut the rest.",
        "“{act}” is attached to the line as its tag, and it is not a way of producing words. The \
         reader trips on the join. Give the act its own sentence, or cut it.",
        "“{manner}” tells the reader how to hear the line. A feeling that comes labelled disturbs \
         nobody. Let the words carry it, and keep the tag flat.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_entailed_adverb() {
        assert_quotes(
            &RULE,
            "“Go,” she whispered quietly.",
            &["whispered quietly"],
        );
    }

    #[test]
    fn flags_ornate_tag() {
        assert_quotes(&RULE, "“It is late,” he opined.", &["he opined"]);
    }

    #[test]
    fn accepts_plain_tag() {
        assert_no_finding(&RULE, "“Go,” she said.");
    }

    #[test]
    fn accepts_adverb_at_odds_with_the_line() {
        assert_no_finding(&RULE, "“I shall bury you here,” he said pleasantly.");
    }

    #[test]
    fn accepts_participle_that_tags_no_line() {
        assert_no_finding(&RULE, "We sat musing mournfully on our loss.");
    }

    #[test]
    fn accepts_adverb_in_reported_speech() {
        assert_no_finding(&RULE, "She spoke admiringly of the vicar.");
    }

    #[test]
    fn accepts_adverb_on_laugh() {
        assert_no_finding(&RULE, "He laughed incredulously and went out.");
    }

    #[test]
    fn flags_single_ornate_tag() {
        assert_quotes(&RULE, "“It is late,” she opined.", &["she opined"]);
    }

    #[test]
    fn accepts_sound_of_an_object() {
        assert_no_finding(&RULE, "The engine roared loudly.");
    }

    #[test]
    fn accepts_speech_verb_used_for_motion() {
        assert_quotes_among_faults(&RULE, "He returned triumphantly.", &[]);
    }

    #[test]
    fn flags_feeling_attached_to_a_tag() {
        assert_quotes(
            &RULE,
            "“You again,” she said with contempt.",
            &["said with contempt"],
        );
    }
}
