//! Two verbs with one subject are in different tenses, or the narration changes tense and changes
//! back.

use crate::document::Document;
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::{Capture, Match};
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "narrative_tense_inconsistency",
    dimension: Dimension::Voice,
    title: "The tense slips",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        <!@auxiliary [ he|she|@name @adverb? first:@past!@base_form!@auxiliary!@reporting_verb \
            @word!@verb!@subordinator!@subject!@conjunction*4 and then? \
            second:@third_person!@noun!@auxiliary ]
        he|she|@name @adverb? first:@third_person!@auxiliary!@copula!@reporting_verb \
            @word!@verb!@subordinator!@subject!@conjunction!@adjective*4 and then? \
            second:@past!@base_form!@auxiliary!@adjective!@noun ] @determiner|@possessive|@object
        ( ^ / @comma|then|so|and|but|as ) [ i|he|she|we|they \
            @adverb!always!never!often!usually!sometimes!still!now!once!just? \
            act:@action_verb!@gerund ]
        <!@auxiliary [ i|we|they @adverb? \
            first:@past!@base_form!@auxiliary!@reporting_verb!make!let!watch!help \
            @word!@verb!@subordinator!@subject!@conjunction*4 @comma? and then? \
            second:@action_verb!@past!@past_participle!@gerund!@third_person ] @determiner|\
            @possessive|@object|back|up|down|out|around
        ( ^ / then|so|and|but ) [ i|we|they @adverb!always!never!often!usually!sometimes!still? \
            first:@action_verb|go|take!@past!@past_participle!@gerund!@third_person!sit!wake \
            @word!@verb!@subordinator!@subject!@conjunction*4 and then? second:@action_verb|went|\
            took|saw!@base_form!@third_person!@gerund!@adjective ] @determiner|@possessive|@object|\
            it|@preposition|back!by!with!in
        ( ^ / then|so|and|but ) [ ( he|she|it / {@person|@name} ) @adverb? \
            first:@third_person!@auxiliary!@copula!@reporting_verb!sit!stand!lie!hang!stay \
            @word!@verb!@subordinator!@subject!@conjunction!@adjective*4 and then? \
            second:@action_verb!@base_form!@third_person!@gerund!@adjective ] @determiner|\
            @possessive|@object|it|@preposition!by!with!in
        <!@auxiliary [ he|she|it|@name @adverb? first:@past!@base_form!@auxiliary!@reporting_verb \
            @preposition|@object|@adverb*3 and then? \
            second:@action_verb!@past!@past_participle!@gerund!@base_form ] !@past|@auxiliary|of
    ",
    select_matches,
    reasons: &[
        "Between “{before}” and “{after}”, “{quote}” slips out of the story’s tense. It reads as \
         an accident, and breaks the spell. Bring it into line.",
        "“{quote}” is in one tense, and “{before}” and “{after}” on either side of it are in the \
         other. The reader loses the moment while working out when it is. Hold one tense.",
        "The narration changes tense at “{quote}” and has changed back by “{after}”. The lurch \
         makes the teller look careless. Keep the actions in one tense.",
        "“{first}” and “{second}” share a subject and disagree about when this is happening. The \
         reader is thrown out of the scene to repair it. Choose one tense.",
        "The sentence sets out with “{first}” and arrives at “{second}”. A slip of tense reads \
         as an accident, and dread needs a teller in control. Make the verbs agree.",
        "{?first}“{quote}” changes tense in mid-action. Put both verbs in the tense of the \
         surrounding narration.",
    ],
};

/// The most sentences from the first to the last of three acts that are compared.
const MAX_SENTENCE_DISTANCE: usize = 6;

fn select_matches(document: &Document, matches: Vec<Match>) -> Vec<Match> {
    let (acts, mut selected): (Vec<Match>, Vec<Match>) = matches
        .into_iter()
        .partition(|found| found.has_capture("act"));
    for [before, act, after] in acts.array_windows() {
        let verbs = [before, act, after].map(|found| &document.tokens[found.span.end - 1]);
        let is_past = verbs.map(|verb| verb.is(Category::Past));
        let is_near = verbs[2].sentence_index - verbs[0].sentence_index <= MAX_SENTENCE_DISTANCE;
        if is_near && is_past[0] != is_past[1] && is_past[1] != is_past[2] {
            selected.push(
                act.clone()
                    .with_capture("before", Capture::Phrase(before.span.clone()))
                    .with_capture("after", Capture::Phrase(after.span.clone())),
            );
        }
    }
    selected
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_tense_change_between_coordinated_verbs() {
        assert_quotes(
            &RULE,
            "She crossed the yard and opens the gate.",
            &["She crossed the yard and opens"],
        );
    }

    #[test]
    fn accepts_consistent_tense() {
        assert_no_finding(&RULE, "She crossed the yard and opened the gate.");
    }

    #[test]
    fn accepts_coordinated_plural_noun() {
        assert_no_finding(&RULE, "She counted the knives and forks.");
    }

    #[test]
    fn flags_tense_that_changes_and_changes_back() {
        assert_quotes(
            &RULE,
            "I opened the gate. I walk to the door. I knocked twice.",
            &["I walk"],
        );
    }

    #[test]
    fn accepts_sustained_change_of_tense() {
        assert_no_finding(
            &RULE,
            "I opened the gate. I walk to the door. I knock twice.",
        );
    }

    #[test]
    fn flags_tense_change_in_first_person() {
        assert_quotes(
            &RULE,
            "I crossed the yard and open the gate.",
            &["I crossed the yard and open"],
        );
    }

    #[test]
    fn flags_change_from_present_to_past() {
        assert_quotes(&RULE, "I turn and grabbed it.", &["I turn and grabbed"]);
    }
}
