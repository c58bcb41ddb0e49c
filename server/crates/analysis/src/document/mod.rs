//! Parses a passage once into the paragraphs, sentences and tokens that every rule reads.

mod clause;
mod headings;
mod noun_phrase;
mod paragraphs;
mod quotation_marks;
mod quotations;
mod sentences;
mod speech;
pub(crate) mod split_words;
mod tagger;
mod token;
mod tokenizer;
mod wraps;

use std::ops::Range;

pub(crate) use clause::is_main_clause;
pub(crate) use noun_phrase::{MAX_NOUN_PHRASE_LENGTH, find_noun_phrase_head};
pub(crate) use paragraphs::split_lines;
pub(crate) use token::{Attachment, Token, contains_any};
pub(crate) use tokenizer::split_contraction;

use crate::lexicon::Category;

/// A range of indexes into [`Document::tokens`].
pub(crate) type Span = Range<usize>;

pub(crate) struct Sentence {
    pub tokens: Span,
    /// `tokens` without leading and trailing punctuation. Never empty.
    pub words: Span,
    pub word_count: usize,
    pub has_speech: bool,
    pub is_narrative: bool,
    pub index_in_paragraph: usize,
    pub ends_paragraph: bool,
}

impl Sentence {
    pub fn is_whole_paragraph(&self) -> bool {
        self.index_in_paragraph == 0 && self.ends_paragraph
    }
}

pub(crate) struct Document<'a> {
    pub text: &'a str,
    pub tokens: Vec<Token>,
    pub sentences: Vec<Sentence>,
    /// Excludes titles and headings.
    pub word_count: usize,
}

impl<'a> Document<'a> {
    pub fn parse(text: &'a str) -> Self {
        let mut tokenizer = tokenizer::Tokenizer::new(text);
        let paragraphs: Vec<Span> = paragraphs::split_paragraphs(text)
            .into_iter()
            .map(|bytes| tokenizer.push_paragraph(bytes))
            .collect();
        let mut tokens = tokenizer.tokens;
        speech::mark_speech(text, &mut tokens, &paragraphs);

        let mut sentences = Vec::new();
        for paragraph in &paragraphs {
            let spans = sentences::split_sentences(text, &tokens, paragraph);
            for (index, span) in spans.into_iter().enumerate() {
                for token in &mut tokens[span.clone()] {
                    token.sentence_index = sentences.len();
                }
                sentences.push(build_sentence(&tokens, span, paragraph, index));
            }
        }
        tagger::tag_tokens(&mut tokens, &sentences);
        Self {
            text,
            tokens,
            sentences,
            word_count: tokenizer.word_count,
        }
    }

    pub fn get_tokens(&self, span: &Span) -> &[Token] {
        &self.tokens[span.clone()]
    }

    pub fn get_byte_range(&self, span: &Span) -> Range<usize> {
        self.tokens[span.start].start..self.tokens[span.end - 1].end
    }

    /// Returns the `word_number` of the first token of `span`.
    pub fn get_word_number(&self, span: &Span) -> usize {
        self.tokens[span.start].word_number
    }

    /// Returns the range of `word_number` over the tokens of `span`.
    pub fn get_word_number_range(&self, span: &Span) -> Range<usize> {
        self.get_word_number(span)..self.tokens[span.end - 1].word_number + 1
    }

    /// Returns the sentence in which `span` starts.
    pub fn get_sentence(&self, span: &Span) -> &Sentence {
        &self.sentences[self.tokens[span.start].sentence_index]
    }

    /// Returns the tokens after `span` in its sentence and in the next `sentence_count` sentences.
    pub fn get_following_tokens(&self, span: &Span, sentence_count: usize) -> &[Token] {
        let sentence_index = self.tokens[span.end - 1].sentence_index + sentence_count;
        let last_sentence = &self.sentences[sentence_index.min(self.sentences.len() - 1)];
        &self.tokens[span.end..last_sentence.tokens.end]
    }

    /// Returns the part of `span` that holds its first `word_count` written words.
    pub fn take_words(&self, span: &Span, word_count: usize) -> Span {
        let word_number_limit = self.get_word_number(span) + word_count;
        let last_word_index = span
            .clone()
            .take_while(|&index| self.tokens[index].word_number < word_number_limit)
            .filter(|&index| self.tokens[index].is(Category::Word))
            .last();
        span.start..last_word_index.map_or(span.end, |index| index + 1)
    }

    pub fn has_category(&self, span: &Span, category: Category) -> bool {
        contains_any(self.get_tokens(span), &[category])
    }

    /// Whether the token before `span` has `category`, even if it is in the previous sentence.
    pub fn follows_category(&self, span: &Span, category: Category) -> bool {
        self.tokens[..span.start]
            .last()
            .is_some_and(|token| token.is(category))
    }

    /// Yields each run of consecutive sentences that contain no speech.
    pub fn iter_narration_runs(&self) -> impl Iterator<Item = &[Sentence]> {
        self.sentences.split(|sentence| sentence.has_speech)
    }
}

fn build_sentence(
    tokens: &[Token],
    span: Span,
    paragraph: &Span,
    index_in_paragraph: usize,
) -> Sentence {
    let tokens = &tokens[span.clone()];
    let is_mark = |token: &&Token| token.is(Category::Punctuation);
    let leading_mark_count = tokens.iter().take_while(is_mark).count();
    let trailing_mark_count = tokens.iter().rev().take_while(is_mark).count();
    Sentence {
        words: span.start + leading_mark_count..span.end - trailing_mark_count,
        index_in_paragraph,
        ends_paragraph: span.end == paragraph.end,
        tokens: span,
        word_count: token::count_written_words(tokens),
        has_speech: tokens.iter().any(|token| token.is_speech),
        is_narrative: is_narrative(tokens),
    }
}

/// Whether `tokens` contain a narrative marker, or a pronoun followed by a verb in the past tense.
fn is_narrative(tokens: &[Token]) -> bool {
    contains_any(tokens, &[Category::NarrativeMarker])
        || tokens.array_windows().any(|[subject, verb]| {
            subject.is(Category::Subject) && verb.is(Category::Past) && !verb.is(Category::BaseForm)
        })
}
