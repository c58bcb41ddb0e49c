//! Reads the tense of a sentence from its first verb after a pronoun or a name.

use super::token::Token;
use crate::lexicon::Category;

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(crate) enum Tense {
    Past,
    Present,
}

/// Returns `None` if no verb in `tokens` directly follows such a subject and shows its tense.
pub(crate) fn find_tense(tokens: &[Token]) -> Option<Tense> {
    tokens
        .array_windows()
        .filter(|[subject, _]| subject.is_any(&[Category::Subject, Category::Name]))
        .find_map(|[_, verb]| {
            let can_be_present = verb.is_any(&[Category::BaseForm, Category::ThirdPerson]);
            match (verb.is(Category::Past), can_be_present) {
                (true, false) => Some(Tense::Past),
                (false, true) => Some(Tense::Present),
                _ => None,
            }
        })
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::document::Document;

    fn find_text_tense(text: &str) -> Option<Tense> {
        find_tense(&Document::parse(text).tokens)
    }

    #[test]
    fn first_verb_decides_the_tense() {
        assert_eq!(find_text_tense("We waited, I think."), Some(Tense::Past));
    }

    #[test]
    fn third_person_form_is_present() {
        assert_eq!(find_text_tense("She waits."), Some(Tense::Present));
    }

    #[test]
    fn form_shared_by_both_tenses_decides_nothing() {
        assert_eq!(find_text_tense("They shut the gate."), None);
    }
}
