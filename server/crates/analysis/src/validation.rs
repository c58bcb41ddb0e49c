//! Decides whether a passage is English prose of an accepted length.

use crate::document::{split_contraction, split_lines};
use crate::lexicon::{Category, LEXICON};
use crate::words::{count_words, find_words, normalize_word};

pub const MIN_WORD_COUNT: usize = 50;
pub const MAX_WORD_COUNT: usize = 1500;

/// Standard English scores about 90, broad dialect about 55 and related languages under 30.
const MIN_KNOWN_WORD_PERCENTAGE: usize = 36;
/// Prose scores about 55. A list of nouns scores near 0.
const MIN_FUNCTION_WORD_PERCENTAGE: usize = 12;
const MAX_NUMBER_PERCENTAGE: usize = 30;
/// Words that equal the word before them.
const MAX_REPEATED_WORD_PERCENTAGE: usize = 50;
/// `CODE_SYMBOLS` for each 100 words.
const MAX_CODE_SYMBOL_PERCENTAGE: usize = 15;
const CODE_SYMBOLS: &[u8] = b"{}[]<>=|\\/@$";
/// Words in short unfinished lines that are followed by a fresh start, as in verse and lists.
const MAX_LIST_WORD_PERCENTAGE: usize = 50;
const MAX_LIST_LINE_WORD_COUNT: usize = 12;

/// Why a passage is not analyzed. Never carries text from the passage.
#[derive(Debug, Clone, Copy, PartialEq, Eq, thiserror::Error)]
pub enum Refusal {
    #[error("passage has {word_count} words; the minimum is {MIN_WORD_COUNT}")]
    TooShort { word_count: usize },
    #[error("passage has {word_count} words; the maximum is {MAX_WORD_COUNT}")]
    TooLong { word_count: usize },
    #[error("passage is not in English")]
    NotEnglish,
    #[error("passage is not prose")]
    NotProse,
}

/// Checks that `passage` is English prose of an accepted length.
pub fn validate_passage(passage: &str) -> Result<(), Refusal> {
    let word_count = count_words(passage);
    if word_count < MIN_WORD_COUNT {
        return Err(Refusal::TooShort { word_count });
    }
    if word_count > MAX_WORD_COUNT {
        return Err(Refusal::TooLong { word_count });
    }
    let to_percentage = |count: usize| 100 * count / word_count;
    let counts = classify_words(passage);
    if to_percentage(counts.number_count) > MAX_NUMBER_PERCENTAGE
        || to_percentage(count_code_symbols(passage)) > MAX_CODE_SYMBOL_PERCENTAGE
    {
        return Err(Refusal::NotProse);
    }
    if to_percentage(counts.known_word_count) < MIN_KNOWN_WORD_PERCENTAGE {
        return Err(Refusal::NotEnglish);
    }
    if to_percentage(counts.function_word_count) < MIN_FUNCTION_WORD_PERCENTAGE
        || to_percentage(counts.repeated_word_count) > MAX_REPEATED_WORD_PERCENTAGE
        || to_percentage(count_list_words(passage)) > MAX_LIST_WORD_PERCENTAGE
    {
        return Err(Refusal::NotProse);
    }
    Ok(())
}

#[derive(Default)]
struct WordCounts {
    known_word_count: usize,
    function_word_count: usize,
    number_count: usize,
    repeated_word_count: usize,
}

fn classify_words(passage: &str) -> WordCounts {
    let mut counts = WordCounts::default();
    let (mut word, mut previous_word) = (String::new(), String::new());
    for bytes in find_words(passage) {
        normalize_word(&passage[bytes], &mut word);
        let entry = LEXICON
            .get_entry(&word)
            .or_else(|| LEXICON.get_entry(split_contraction(&word).0));
        if let Some(entry) = entry {
            counts.known_word_count += 1;
            counts.function_word_count +=
                usize::from(entry.categories.contains(Category::Function));
        }
        counts.number_count += usize::from(word.starts_with(char::is_numeric));
        counts.repeated_word_count += usize::from(word == previous_word);
        std::mem::swap(&mut word, &mut previous_word);
    }
    counts
}

/// A run of one symbol counts once, since writers draw scene breaks with them.
fn count_code_symbols(passage: &str) -> usize {
    let is_run_start = |pair: &&[u8]| {
        pair[1].is_ascii_punctuation() && pair[0] != pair[1] && CODE_SYMBOLS.contains(&pair[1])
    };
    passage.as_bytes().windows(2).filter(is_run_start).count()
}

fn count_list_words(passage: &str) -> usize {
    split_lines(passage)
        .windows(2)
        .filter(|pair| pair[0].is_unfinished() && !pair[1].starts_in_lower_case())
        .map(|pair| count_words(pair[0].text))
        .filter(|&line_word_count| line_word_count <= MAX_LIST_LINE_WORD_COUNT)
        .sum()
}
