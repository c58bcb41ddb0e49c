//! The words in `lexicon/*.txt`, with every inflection, indexed once.

mod builder;
mod category;
mod inflection;

use std::sync::LazyLock;

use rustc_hash::FxHashMap;

pub(crate) use builder::read_lines;
pub(crate) use category::{Category, CategorySet};

pub(crate) static LEXICON: LazyLock<Lexicon> = LazyLock::new(builder::build_lexicon);

/// An interned word form. British and American spellings share one id.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub(crate) struct WordId(u16);

impl WordId {
    /// The id of punctuation, names and words outside the lexicon.
    pub const UNKNOWN: Self = Self(0);

    pub fn to_index(self) -> usize {
        usize::from(self.0)
    }
}

#[derive(Debug, Clone, Copy)]
pub(crate) struct Entry {
    pub form: WordId,
    pub lemma: WordId,
    pub categories: CategorySet,
}

impl Entry {
    pub fn from_categories(categories: &[Category]) -> Self {
        Self {
            form: WordId::UNKNOWN,
            lemma: WordId::UNKNOWN,
            categories: CategorySet::from_categories(categories),
        }
    }
}

#[derive(Default)]
pub(crate) struct Lexicon {
    ids: FxHashMap<Box<str>, WordId>,
    category_names: Vec<&'static str>,
    /// Indexed by [`WordId`].
    pub entries: Vec<Entry>,
    /// Categories that apply to a word only where it is used as a noun.
    pub noun_categories: CategorySet,
    /// Categories that apply to a word only where it is used as a verb.
    pub verb_categories: CategorySet,
}

impl Lexicon {
    /// Looks up `word`, which must be normalized with [`crate::words::normalize_word`].
    pub fn get_entry(&self, word: &str) -> Option<&Entry> {
        self.ids.get(word).map(|id| &self.entries[id.to_index()])
    }

    pub fn has_category(&self, word: &str, category: Category) -> bool {
        self.get_entry(word)
            .is_some_and(|entry| entry.categories.contains(category))
    }

    pub fn get_category_index(&self, name: &str) -> Option<usize> {
        self.category_names.iter().position(|&known| known == name)
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_lemma(word: &str) -> WordId {
        LEXICON.get_entry(word).unwrap().lemma
    }

    #[test]
    fn regular_inflections_share_a_lemma() {
        for (form, lemma) in [("gripped", "grip"), ("dancing", "dance"), ("cries", "cry")] {
            assert_eq!(get_lemma(form), get_lemma(lemma), "{form}");
        }
    }

    #[test]
    fn irregular_inflections_share_a_lemma() {
        assert_eq!(get_lemma("crept"), get_lemma("creep"));
        assert_eq!(get_lemma("teeth"), get_lemma("tooth"));
    }

    #[test]
    fn british_and_american_spellings_share_a_lemma() {
        assert_eq!(get_lemma("realized"), get_lemma("realise"));
        assert_eq!(get_lemma("odors"), get_lemma("odour"));
    }
}
