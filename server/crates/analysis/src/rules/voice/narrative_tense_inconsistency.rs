//! Two verbs with one subject are in different tenses, in one sentence or within a few.

use crate::document::{Document, Token};
use crate::finding::{Dimension, EssayId};
use crate::lexicon::Category;
use crate::pattern::{Capture, Evidence, Match};
use crate::rules::{Rule, Severity};
use crate::words::normalize_word;

pub(super) static RULE: Rule = Rule {
    id: "narrative_tense_inconsistency",
    dimension: Dimension::Voice,
    title: "The tense slips",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        <!@auxiliary [ he|she|@name @adverb? first:@past!@base_form!@auxiliary!@reporting_verb \
            @word!@verb!@subordinator!@subject!@conjunction*4 and then? second:@action_verb|\
            @event_verb!@base_form!@past!@past_participle!@gerund ] @determiner|@possessive|\
            @object|it
        he|she|@name @adverb? first:@action_verb|\
            @event_verb!@base_form!@past!@past_participle!@gerund!run \
            @word!@verb!@subordinator!@subject!@conjunction!@adjective*4 and then? \
            second:@past!@base_form!@auxiliary!@adjective!@noun ] @determiner|@possessive|@object
        ( ^ / @comma|then|so|and|but|as|when ) [ ( i|he|she|we|they|@name @adverb!just? \
            act:@action_verb|@event_verb|saw!@base_form!@third_person!@gerund / i|we|they \
            @adverb!just? act:@action_verb|@event_verb!@third_person!@gerund!@past_participle / \
            he|she|@name @adverb!just? act:@action_verb|@event_verb!@base_form!@gerund ) ] \
            !@past_participle|like
        @speech_end [ i|he|she|@name act:@speech_verb!@gerund ] !@determiner|@possessive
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
        "The paragraph has “{previous}” in one tense and then “{quote}” in another. The reader \
         has to stop and work out when this is happening. Tell it all in one tense.",
        "After “{previous}”, the tense changes at “{quote}” without so much as a new paragraph. \
         It reads as an accident, and dread needs a teller in control. Make the two agree.",
        "“{quote}” does not keep the tense of “{previous}”, just before it. The lurch draws the \
         eye from the scene to the grammar. Choose one tense and hold it.",
    ],
};

/// The most sentences from one act to the next that is compared with it.
const MAX_SENTENCE_DISTANCE: usize = 3;
const MAX_MARKER_TOKEN_DISTANCE: usize = 30;

fn select_matches(document: &Document, mut matches: Vec<Match>) -> Vec<Match> {
    matches.retain(|found| is_story_event(document, found));
    let (acts, mut selected): (Vec<Match>, Vec<Match>) = matches
        .into_iter()
        .partition(|found| found.has_capture("act"));
    let mut remaining = acts.as_slice();
    while let [before, act, rest @ ..] = remaining {
        match find_tense_change(document, before, act, rest.first()) {
            Some(change) => {
                selected.push(change);
                remaining = rest;
            }
            None => remaining = &remaining[1..],
        }
    }
    selected
}

/// One present act between past acts is a fault. One past act between present acts may be a memory,
/// and a change that lasts may be the historic present, so those count only among other faults.
fn find_tense_change(
    document: &Document,
    before: &Match,
    act: &Match,
    after: Option<&Match>,
) -> Option<Match> {
    if !changes_tense(document, before, act) {
        return None;
    }
    let before_phrase = Capture::Phrase(before.span.clone());
    if let Some(after) = after.filter(|after| changes_tense(document, act, after)) {
        let change = act.clone().with_capture("before", before_phrase);
        return Some(
            change
                .with_capture("after", Capture::Phrase(after.span.clone()))
                .mark_contextual_if(get_verb(document, act).is(Category::Past)),
        );
    }
    are_in_same_paragraph(document, before, act).then(|| Match {
        evidence: Evidence::Contextual,
        ..act.clone().with_capture("previous", before_phrase)
    })
}

/// Whether `next` follows `act` closely, with the same subject and the other tense.
fn changes_tense(document: &Document, act: &Match, next: &Match) -> bool {
    let (verb, next_verb) = (get_verb(document, act), get_verb(document, next));
    verb.is(Category::Past) != next_verb.is(Category::Past)
        && normalize_subject(document, act) == normalize_subject(document, next)
        && next_verb.sentence_index - verb.sentence_index <= MAX_SENTENCE_DISTANCE
}

fn are_in_same_paragraph(document: &Document, act: &Match, next: &Match) -> bool {
    get_verb(document, next).sentence_index - get_verb(document, act).sentence_index
        <= document.get_sentence(&next.span).index_in_paragraph
}

/// Whether `act` has a finite verb, and no word near it in its sentence marks it as a habit or as
/// an earlier event.
fn is_story_event(document: &Document, act: &Match) -> bool {
    let verb = get_verb(document, act);
    let marker = if verb.is(Category::Past) {
        Category::PastMarker
    } else {
        Category::HabitMarker
    };
    let words = &document.get_sentence(&act.span).words;
    let start = words
        .start
        .max(act.span.start.saturating_sub(MAX_MARKER_TOKEN_DISTANCE));
    let end = words.end.min(act.span.end + MAX_MARKER_TOKEN_DISTANCE);
    verb.can_be_finite_verb() && !document.has_category(&(start..end), marker)
}

fn normalize_subject(document: &Document, act: &Match) -> String {
    let subject = &document.tokens[act.span.start];
    let mut normalized = String::new();
    normalize_word(&document.text[subject.start..subject.end], &mut normalized);
    normalized
}

fn get_verb<'a>(document: &'a Document, act: &Match) -> &'a Token {
    &document.tokens[act.span.end - 1]
}

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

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

    #[test]
    fn flags_change_within_a_paragraph_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "She opened the gate. She walks to the door.",
            &["She walks"],
        );
    }

    #[test]
    fn accepts_change_at_a_new_paragraph() {
        assert_quotes_among_faults(&RULE, "She opened the gate.\n\nShe walks to the door.", &[]);
    }

    #[test]
    fn accepts_habit_between_past_events() {
        assert_no_finding(
            &RULE,
            "I opened the gate. I walk there every night. I knocked twice.",
        );
    }

    #[test]
    fn accepts_earlier_event_between_present_events() {
        assert_no_finding(
            &RULE,
            "I open the gate. He locked it years ago. I knock twice.",
        );
    }

    #[test]
    fn flags_speech_tag_in_the_other_tense() {
        assert_quotes(
            &RULE,
            "She opened the gate. “Come in,” she says. She turned away.",
            &["she says"],
        );
    }

    #[test]
    fn accepts_plural_noun_that_is_also_a_verb() {
        assert_no_finding(&RULE, "She carried candles and matches.");
    }

    #[test]
    fn accepts_standing_fact_about_another_subject() {
        assert_no_finding(
            &RULE,
            "We reached the village. They lock their doors early there. We knocked at the inn.",
        );
    }

    #[test]
    fn accepts_past_event_with_a_present_result() {
        assert_no_finding(&RULE, "She survived the fire and remembers the smell.");
    }

    #[test]
    fn accepts_earlier_event_of_the_same_subject_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "I open the gate. I locked it years ago. I knock twice.",
            &[],
        );
    }

    #[test]
    fn ignores_soft_hyphen_when_comparing_subjects() {
        assert_quotes(
            &RULE,
            "Margaret opened the gate. Mar\u{AD}garet walks to the door. Margaret knocked twice.",
            &["Mar\u{AD}garet walks"],
        );
    }
}
