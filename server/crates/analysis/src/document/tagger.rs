//! Narrows each token's word classes from its context, and recognizes names.

use rustc_hash::FxHashSet;

use super::Sentence;
use super::token::{Attachment, LetterCase, Token};
use crate::lexicon::Category::{
    self, Adjective, Adverb, Gerund, Noun, Past, PastParticiple, Plural, Verb, Word,
};
use crate::lexicon::{CategorySet, Entry, LEXICON, WordId};

/// Word classes by suffix, for words outside the lexicon. The first match applies.
const SUFFIX_CLASSES: [(&[&str], &[Category]); 6] = [
    (&["ly"], &[Word, Adverb]),
    (&["ing"], &[Word, Verb, Gerund]),
    (&["ed"], &[Word, Verb, Past, PastParticiple]),
    (
        &[
            "ous", "ful", "less", "ive", "able", "ible", "ish", "ic", "al", "est",
        ],
        &[Word, Adjective],
    ),
    (&["ss", "us", "is"], &[Word, Noun]),
    (&["s"], &[Word, Noun, Plural]),
];

pub(super) fn guess_entry(word: &str) -> Entry {
    if word.starts_with(char::is_numeric) {
        return Entry::from_categories(&[Word, Category::Number]);
    }
    let guess = SUFFIX_CLASSES
        .iter()
        .find(|(suffixes, _)| suffixes.iter().any(|suffix| word.ends_with(suffix)));
    Entry::from_categories(guess.map_or(&[Word, Noun], |(_, categories)| categories))
}

pub(super) fn tag_tokens(tokens: &mut [Token], sentences: &[Sentence]) {
    tag_plural_possessives(tokens);
    tag_names(tokens, sentences);
    for sentence in sentences {
        let mut previous = CategorySet::default();
        for token in &mut tokens[sentence.tokens.clone()] {
            if token.is(Verb) {
                resolve_word_class(token, &previous);
            }
            if !token.is(Adverb) || token.is_any(&[Adjective, Noun, Category::Preposition]) {
                previous = token.categories;
            }
        }
    }
}

/// Gives the apostrophe of `parents’ hopes` the same entry as the `’s` of `mother’s hopes`.
fn tag_plural_possessives(tokens: &mut [Token]) {
    let possessive = LEXICON.get_entry("'s").expect("lexicon must have `'s`");
    for index in 1..tokens.len() {
        if let [owner, mark, next, ..] = &mut tokens[index - 1..]
            && mark.is(Category::SingleQuote)
            && mark.start == owner.end
            && owner.is(Plural)
            && !owner.is_speech
            && next.is_any(&[Noun, Adjective])
            && next.sentence_index == owner.sentence_index
        {
            mark.set_entry(possessive);
            mark.attachment = Attachment::Clitic;
        }
    }
}

/// Replaces the meanings of each name with [`Category::Name`], so that no rule reads `Hope` or
/// `Mr Grim` as a common word.
fn tag_names(tokens: &mut [Token], sentences: &[Sentence]) {
    let name = Entry::from_categories(&[Word, Noun, Category::Name]);
    let mut name_forms = FxHashSet::default();
    let mut initial_indexes = Vec::new();
    for sentence in sentences {
        let mut is_initial = true;
        for index in sentence.tokens.clone() {
            let token = &mut tokens[index];
            let is_candidate = token.case == LetterCase::Capitalized
                && token.attachment == Attachment::None
                && !token.is(Category::Function);
            if is_candidate && is_initial {
                initial_indexes.push(index);
            } else if is_candidate {
                name_forms.insert(token.form);
                token.set_entry(&name);
            }
            is_initial = token.is(Category::Punctuation)
                && !token.is_any(&[Category::Comma, Category::Period]);
        }
    }
    for index in initial_indexes {
        let token = &tokens[index];
        let is_name = if token.form == WordId::UNKNOWN {
            let precedes_verb = tokens.get(index + 1).is_some_and(Token::can_be_finite_verb);
            precedes_verb || !token.is_any(&[Verb, Adverb])
        } else {
            name_forms.contains(&token.form)
        };
        if is_name {
            tokens[index].set_entry(&name);
        }
    }
}

/// Decides whether `token`, which can be a verb, is one after a word with categories `previous`.
fn resolve_word_class(token: &mut Token, previous: &CategorySet) {
    let follows = |categories: &[Category]| {
        categories
            .iter()
            .any(|&category| previous.contains(category))
    };
    let is_in_noun_phrase = follows(&[Category::Determiner, Category::Possessive])
        || follows(&[Adjective]) && !follows(&[Noun, Verb, Adverb]);
    let is_object = follows(&[Category::Preposition])
        && !follows(&[Category::InfinitiveMarker])
        && !token.is(Gerund);

    if token.is(Noun) && (is_in_noun_phrase || is_object) {
        token.categories.remove_all(&LEXICON.verb_categories);
    } else if follows(&[Category::Subject, Category::Modal, Category::Name]) {
        token.categories.remove_all(&LEXICON.noun_categories);
    }
    if is_in_noun_phrase
        && token.is_any(&[Gerund, PastParticiple])
        && !token.is(Category::Auxiliary)
    {
        token.categories.insert(Adjective);
        token
            .categories
            .remove_all(&CategorySet::from_categories(&[Past, Verb]));
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::document::Document;

    #[test]
    fn ambiguous_word_after_a_determiner_is_a_noun() {
        let token = &Document::parse("The fear passed.").tokens[1];
        assert!(token.is(Noun) && !token.is(Verb));
    }

    #[test]
    fn ambiguous_word_after_a_pronoun_is_a_verb() {
        let token = &Document::parse("They fear him.").tokens[1];
        assert!(token.is(Verb) && !token.is(Noun));
    }

    #[test]
    fn sentence_initial_word_is_a_name_when_capitalized_elsewhere() {
        assert!(Document::parse("Hope rose. He nodded to Hope.").tokens[0].is(Category::Name));
    }
}
