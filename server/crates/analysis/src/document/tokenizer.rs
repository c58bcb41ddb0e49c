//! Turns a paragraph into tokens, with one lexicon look-up for a plain word.

use std::borrow::Cow;
use std::ops::Range;

use super::split_words::{find_whole_words, join_fragments};
use super::tagger::guess_entry;
use super::token::{Attachment, LetterCase, Token};
use crate::lexicon::{Category, Entry, LEXICON};
use crate::words::{is_apostrophe, normalize_word};

pub(super) struct Tokenizer<'a> {
    text: &'a str,
    pub tokens: Vec<Token>,
    pub word_count: usize,
}

impl<'a> Tokenizer<'a> {
    pub fn new(text: &'a str) -> Self {
        Self {
            text,
            tokens: Vec::with_capacity(text.len() / 4),
            word_count: 0,
        }
    }

    /// Tokenizes the `bytes` of the text and returns the range of the new tokens.
    pub fn push_paragraph(&mut self, bytes: Range<usize>) -> Range<usize> {
        let first_index = self.tokens.len();
        let mut normalized = String::new();
        let mut gap_start = bytes.start;
        for word in find_whole_words(&self.text[bytes.clone()]) {
            let word = bytes.start + word.start..bytes.start + word.end;
            self.push_punctuation(gap_start..word.start);
            gap_start = word.end;
            self.push_word(&word, &mut normalized);
        }
        self.push_punctuation(gap_start..bytes.end);
        first_index..self.tokens.len()
    }

    /// `normalized` is a buffer that is reused between calls.
    fn push_word(&mut self, bytes: &Range<usize>, normalized: &mut String) {
        self.word_count += 1;
        let word = &self.text[bytes.clone()];
        let case = detect_case(word);
        normalize_word(word, normalized);
        if let Some(entry) = LEXICON.get_entry(normalized) {
            return self.push_token(bytes, entry, case, Attachment::None);
        }
        if let Cow::Owned(joined) = join_fragments(word) {
            normalize_word(&joined, normalized);
        }
        let mut attachment = Attachment::None;
        for part in normalized.split('-') {
            let (stem, clitic) = split_contraction(part.trim_matches('\''));
            // U+02BC is a letter, so a plural possessive written with it is part of the word.
            let clitic = clitic.or(part.ends_with("s'").then_some("'s"));
            let entry = LEXICON
                .get_entry(stem)
                .copied()
                .unwrap_or_else(|| guess_entry(stem));
            self.push_token(bytes, &entry, case, attachment);
            if let Some(entry) = clitic.and_then(|clitic| LEXICON.get_entry(clitic)) {
                self.push_token(bytes, entry, LetterCase::Lower, Attachment::Clitic);
            }
            attachment = Attachment::Hyphen;
        }
    }

    fn push_punctuation(&mut self, gap: Range<usize>) {
        let first_index = self.tokens.len();
        for (offset, character) in self.text[gap.clone()].char_indices() {
            let Some(mut category) = classify_mark(character) else {
                continue;
            };
            let start = gap.start + offset;
            let mut bytes = start..start + character.len_utf8();
            if let Some(previous) = self.tokens[first_index..].last()
                && let Some(merged) = merge_marks(previous, category, start)
            {
                category = merged;
                bytes.start = previous.start;
                self.tokens.pop();
            }
            let entry = Entry::from_categories(&[Category::Punctuation, category]);
            self.push_token(&bytes, &entry, LetterCase::Lower, Attachment::None);
        }
    }

    fn push_token(
        &mut self,
        bytes: &Range<usize>,
        entry: &Entry,
        case: LetterCase,
        attachment: Attachment,
    ) {
        self.tokens.push(Token {
            start: bytes.start,
            end: bytes.end,
            form: entry.form,
            lemma: entry.lemma,
            categories: entry.categories,
            case,
            attachment,
            is_speech: false,
            word_number: self.word_count,
            sentence_index: 0,
        });
    }
}

/// Returns `None` for white space, emoji, Markdown emphasis and other symbols.
fn classify_mark(character: char) -> Option<Category> {
    Some(match character {
        ',' => Category::Comma,
        '.' => Category::Period,
        '?' | '‽' => Category::QuestionMark,
        '!' => Category::ExclamationMark,
        '…' => Category::Ellipsis,
        ':' => Category::Colon,
        ';' => Category::Semicolon,
        '-' | '\u{2010}'..='\u{2015}' | '−' => Category::Dash,
        '(' | '[' => Category::OpeningBracket,
        ')' | ']' => Category::ClosingBracket,
        '"' | '“' | '”' | '„' | '‟' | '«' | '»' | '‹' | '›' | '″' | '＂' | '「' | '」' => {
            Category::DoubleQuote
        }
        _ if character == '‚' || is_apostrophe(character) => Category::SingleQuote,
        _ => return None,
    })
}

/// Returns the single mark that `previous` and the mark at `start` spell: `...`, `--` or `''`.
fn merge_marks(previous: &Token, category: Category, start: usize) -> Option<Category> {
    match category {
        Category::Period | Category::Ellipsis => previous
            .is_any(&[Category::Period, Category::Ellipsis])
            .then_some(Category::Ellipsis),
        Category::Dash => previous.is(category).then_some(category),
        Category::SingleQuote => {
            (previous.is(category) && previous.end == start).then_some(Category::DoubleQuote)
        }
        _ => None,
    }
}

fn detect_case(word: &str) -> LetterCase {
    if !word.starts_with(char::is_uppercase) {
        LetterCase::Lower
    } else if word.contains(char::is_lowercase) || word.matches(char::is_uppercase).count() < 2 {
        LetterCase::Capitalized
    } else {
        LetterCase::Upper
    }
}

/// Splits `word` into its stem and the word that its contraction stands for.
pub(crate) fn split_contraction(word: &str) -> (&str, Option<&'static str>) {
    let negated_stem = match word {
        "can't" | "cant" | "cannot" => Some("can"),
        "won't" => Some("will"),
        "shan't" => Some("shall"),
        "ain't" => Some("is"),
        _ => word.strip_suffix("n't").or_else(|| {
            word.strip_suffix("nt")
                .filter(|stem| word != "bent" && LEXICON.has_category(stem, Category::Auxiliary))
        }),
    };
    if let Some(stem) = negated_stem {
        return (stem, Some("not"));
    }
    let Some((stem, suffix)) = word.rsplit_once('\'') else {
        return (word, None);
    };
    let clitic = match suffix {
        "s" if LEXICON.has_category(stem, Category::ContractsIs) => "is",
        "s" if stem == "let" => "us",
        "s" => "'s",
        "m" => "am",
        "re" => "are",
        "ve" => "have",
        "ll" => "will",
        "d" => "'d",
        _ => return (word, None),
    };
    (stem, Some(clitic))
}
