//! Indexes each pattern by its rarest required term, so that one pass over the tokens tries only
//! the patterns that can match there.

use std::ops::RangeInclusive;

use super::matcher::match_pattern;
use super::parser::parse_patterns;
use super::resolution::resolve_matches;
use super::{Element, Match, Pattern, WordSet};
use crate::document::{Document, MAX_NOUN_PHRASE_LENGTH, Token};
use crate::lexicon::{Category, CategorySet, Entry, LEXICON};

/// The assumed frequency of one of the commonest words, relative to a content word.
const COMMON_WORD_FREQUENCY: usize = 2000;
/// The assumed frequency of any other function word.
const FUNCTION_WORD_FREQUENCY: usize = 100;
/// The assumed frequency of a category that has no entries, such as `@comma` or `@name`.
const UNLISTED_CATEGORY_FREQUENCY: usize = 2000;

struct AnchoredPattern {
    pattern: Pattern,
    source_index: usize,
    /// How many tokens can precede the anchor term in a match.
    anchor_offsets: RangeInclusive<usize>,
    /// The second rarest required term, or the anchor term if the pattern has no other.
    prefilter: WordSet,
    /// How many tokens can precede the `prefilter` term in a match.
    prefilter_offsets: RangeInclusive<usize>,
}

impl AnchoredPattern {
    /// Whether `prefilter` occurs where a match anchored at `anchor_index` could contain it. This
    /// rejects most candidates without running the matcher.
    fn passes_prefilter(&self, tokens: &[Token], anchor_index: usize) -> bool {
        let start = (anchor_index + self.prefilter_offsets.start())
            .saturating_sub(*self.anchor_offsets.end());
        let end = (anchor_index + self.prefilter_offsets.end() + 1)
            .saturating_sub(*self.anchor_offsets.start());
        tokens
            .get(start..end.min(tokens.len()))
            .is_some_and(|window| window.iter().any(|token| self.prefilter.contains(token)))
    }
}

pub(crate) struct PatternIndex {
    source_count: usize,
    patterns: Vec<AnchoredPattern>,
    /// Indexes into `patterns`, by the word ids and by the category indexes of their anchors.
    by_word: Vec<Vec<usize>>,
    by_category: Vec<Vec<usize>>,
    anchor_categories: CategorySet,
}

impl PatternIndex {
    /// Compiles `sources`, each of which holds any number of patterns, one on a line.
    pub fn new(sources: impl IntoIterator<Item = &'static str>) -> Self {
        let category_frequencies = estimate_category_frequencies();
        let mut index = Self {
            source_count: 0,
            patterns: Vec::new(),
            by_word: vec![Vec::new(); LEXICON.entries.len()],
            by_category: vec![Vec::new(); CategorySet::CAPACITY],
            anchor_categories: CategorySet::default(),
        };
        for source in sources {
            for pattern in parse_patterns(source) {
                index.insert_pattern(pattern, &category_frequencies);
            }
            index.source_count += 1;
        }
        index
    }

    /// Returns the matches of each source in text order.
    pub fn find_matches(&self, document: &Document) -> Vec<Vec<Match>> {
        let mut matches = vec![Vec::new(); self.source_count];
        for (token_index, token) in document.tokens.iter().enumerate() {
            let sentence = &document.sentences[token.sentence_index];
            for candidate in self.iter_candidates(token) {
                if !candidate.passes_prefilter(&document.tokens, token_index) {
                    continue;
                }
                let found = candidate
                    .anchor_offsets
                    .clone()
                    .filter(|offset| sentence.tokens.start + offset <= token_index)
                    .filter_map(|offset| {
                        match_pattern(
                            &candidate.pattern,
                            &document.tokens,
                            sentence,
                            token_index - offset,
                        )
                    });
                matches[candidate.source_index].extend(found);
            }
        }
        matches
            .into_iter()
            .map(|source_matches| resolve_matches(document, source_matches))
            .collect()
    }

    fn iter_candidates(&self, token: &Token) -> impl Iterator<Item = &AnchoredPattern> {
        let lemma = (token.lemma != token.form).then_some(token.lemma);
        let by_word = std::iter::once(token.form)
            .chain(lemma)
            .flat_map(|word| &self.by_word[word.to_index()]);
        let by_category = token
            .categories
            .intersection(&self.anchor_categories)
            .iter_indexes()
            .flat_map(|category_index| &self.by_category[category_index]);
        by_word
            .chain(by_category)
            .map(|&pattern_index| &self.patterns[pattern_index])
            .filter(|candidate| candidate.pattern.applies_to_speech == token.is_speech)
    }

    fn insert_pattern(&mut self, pattern: Pattern, category_frequencies: &[usize]) {
        let mut terms = list_required_terms(&pattern);
        terms.sort_by_key(|(words, offsets)| {
            estimate_frequency(words, category_frequencies) * offsets.clone().count()
        });
        let rarest_term = terms.first().expect("pattern must have a required term");
        let (anchor, anchor_offsets) = rarest_term.clone();
        let (prefilter, prefilter_offsets) = terms.get(1).unwrap_or(rarest_term).clone();
        for word in &anchor.words {
            self.by_word[word.to_index()].push(self.patterns.len());
        }
        for category_index in anchor.categories.iter_indexes() {
            self.by_category[category_index].push(self.patterns.len());
        }
        self.anchor_categories.insert_all(&anchor.categories);
        self.patterns.push(AnchoredPattern {
            source_index: self.source_count,
            anchor_offsets,
            prefilter: prefilter.clone(),
            prefilter_offsets,
            pattern,
        });
    }
}

/// Lists the terms that every match of `pattern` contains, each with its possible token offsets.
fn list_required_terms(pattern: &Pattern) -> Vec<(&WordSet, RangeInclusive<usize>)> {
    let mut terms = Vec::new();
    let (mut min_offset, mut max_offset) = (0, 0);
    for element in &pattern.elements {
        match element {
            Element::Tokens {
                term,
                min_count,
                max_count,
                ..
            } => {
                if *min_count > 0 {
                    terms.push((&term.included, min_offset..=max_offset));
                }
                min_offset += min_count;
                max_offset += max_count;
            }
            Element::NounPhrase { head, .. } => {
                terms.push((
                    &head.included,
                    min_offset..=max_offset + MAX_NOUN_PHRASE_LENGTH - 1,
                ));
                min_offset += 1;
                max_offset += MAX_NOUN_PHRASE_LENGTH;
            }
            _ => {}
        }
    }
    terms
}

fn estimate_word_frequency(entry: &Entry) -> usize {
    if entry.categories.contains(Category::CommonWord) {
        COMMON_WORD_FREQUENCY
    } else if entry.categories.contains(Category::Function) {
        FUNCTION_WORD_FREQUENCY
    } else {
        1
    }
}

fn estimate_category_frequencies() -> Vec<usize> {
    let mut frequencies = vec![0; CategorySet::CAPACITY];
    for entry in &LEXICON.entries {
        for category_index in entry.categories.iter_indexes() {
            frequencies[category_index] += estimate_word_frequency(entry);
        }
    }
    for frequency in frequencies.iter_mut().filter(|frequency| **frequency == 0) {
        *frequency = UNLISTED_CATEGORY_FREQUENCY;
    }
    frequencies
}

fn estimate_frequency(set: &WordSet, category_frequencies: &[usize]) -> usize {
    let words = set
        .words
        .iter()
        .map(|word| estimate_word_frequency(&LEXICON.entries[word.to_index()]));
    let categories = set
        .categories
        .iter_indexes()
        .map(|index| category_frequencies[index]);
    words.chain(categories).sum()
}
