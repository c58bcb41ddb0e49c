use crate::lexicon::{Category, CategorySet, Entry, WordId};

#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(crate) enum LetterCase {
    Lower,
    Capitalized,
    /// Two or more letters, all of them capitals.
    Upper,
}

/// How a token is attached to the previous token of the same written word.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub(crate) enum Attachment {
    None,
    /// `black` in `pitch-black`.
    Hyphen,
    /// `n’t` in `couldn’t`.
    Clitic,
}

/// A punctuation mark, a word, or one part of a compound or contraction.
#[derive(Debug, Clone)]
pub(crate) struct Token {
    /// Byte offset into the passage. All parts of a written word have the range of the whole word.
    pub start: usize,
    pub end: usize,
    pub form: WordId,
    pub lemma: WordId,
    pub categories: CategorySet,
    pub case: LetterCase,
    pub attachment: Attachment,
    pub is_speech: bool,
    /// The number of written words up to and including this token.
    pub word_number: usize,
    pub sentence_index: usize,
}

impl Token {
    pub fn is(&self, category: Category) -> bool {
        self.categories.contains(category)
    }

    pub fn is_any(&self, categories: &[Category]) -> bool {
        categories.iter().any(|&category| self.is(category))
    }

    pub fn is_word_start(&self) -> bool {
        self.is(Category::Word) && self.attachment == Attachment::None
    }

    pub fn is_quotation_mark(&self) -> bool {
        self.is_any(&[Category::DoubleQuote, Category::SingleQuote])
    }

    pub fn is_terminator(&self) -> bool {
        self.is_any(&[
            Category::Period,
            Category::QuestionMark,
            Category::ExclamationMark,
        ])
    }

    pub fn can_be_finite_verb(&self) -> bool {
        self.is_any(&[
            Category::Past,
            Category::ThirdPerson,
            Category::BaseForm,
            Category::Modal,
        ])
    }

    pub fn set_entry(&mut self, entry: &Entry) {
        self.form = entry.form;
        self.lemma = entry.lemma;
        self.categories = entry.categories;
    }
}

pub(crate) fn contains_any(tokens: &[Token], categories: &[Category]) -> bool {
    tokens.iter().any(|token| token.is_any(categories))
}

/// Counts the written words in `tokens`, in constant time.
pub(crate) fn count_written_words(tokens: &[Token]) -> usize {
    let (Some(first), Some(last)) = (tokens.first(), tokens.last()) else {
        return 0;
    };
    last.word_number - first.word_number + usize::from(first.is_word_start())
}
