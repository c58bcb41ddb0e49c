//! Decides whether a passage is English prose of an accepted length.

use crate::document::{split_contraction, split_lines};
use crate::lexicon::{Category, LEXICON};
use crate::words::{count_words, find_words, normalize_word};

pub const MIN_WORD_COUNT: usize = 50;
pub const MAX_WORD_COUNT: usize = 1500;

/// About this many words are enough to identify the language of a longer passage.
const SAMPLE_WORD_COUNT: usize = 300;
const SAMPLE_BLOCK_WORD_COUNT: usize = 30;

/// Words in the lexicon. Standard English scores about 90.
const STANDARD_KNOWN_WORD_PERCENTAGE: usize = 70;
/// Broad dialect can score as low as Dutch or French, so it must also have English markers.
const DIALECT_KNOWN_WORD_PERCENTAGE: usize = 33;
const DIALECT_MARKER_PERCENTAGE: usize = 4;
/// Prose scores about 55. A list of nouns scores near 0.
const MIN_FUNCTION_WORD_PERCENTAGE: usize = 12;
const MAX_NUMBER_PERCENTAGE: usize = 30;
/// Words that equal the word before them.
const MAX_REPEATED_WORD_PERCENTAGE: usize = 50;
/// `CODE_SYMBOLS` for each 100 words.
const MAX_CODE_SYMBOL_PERCENTAGE: usize = 15;
/// Omits `[`, `]` and `>`, which mark times and lines in stories told as logs or messages.
const CODE_SYMBOLS: &[u8] = b"{}<=|\\/@$";
/// Words in short unfinished lines that are followed by a fresh start, as in verse and lists.
const MAX_LIST_WORD_PERCENTAGE: usize = 50;
const MAX_LIST_LINE_WORD_COUNT: usize = 12;
/// A line that starts with one of these is speech or a quoted message, not a list item.
const PROSE_LINE_MARKERS: [char; 3] = ['—', '―', '>'];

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
    let words: Vec<&str> = find_words(passage).map(|bytes| &passage[bytes]).collect();
    let word_count = words.len();
    if word_count < MIN_WORD_COUNT {
        return Err(Refusal::TooShort { word_count });
    }
    if word_count > MAX_WORD_COUNT {
        return Err(Refusal::TooLong { word_count });
    }
    let percentages = classify_words(&words);
    if percentages.numbers > MAX_NUMBER_PERCENTAGE
        || 100 * count_code_symbols(passage) > MAX_CODE_SYMBOL_PERCENTAGE * word_count
    {
        return Err(Refusal::NotProse);
    }
    if !percentages.is_english() {
        return Err(Refusal::NotEnglish);
    }
    if percentages.function_words < MIN_FUNCTION_WORD_PERCENTAGE
        || percentages.repeated_words > MAX_REPEATED_WORD_PERCENTAGE
        || 100 * count_list_words(passage) > MAX_LIST_WORD_PERCENTAGE * word_count
    {
        return Err(Refusal::NotProse);
    }
    Ok(())
}

struct WordPercentages {
    known_words: usize,
    english_markers: usize,
    function_words: usize,
    numbers: usize,
    repeated_words: usize,
}

impl WordPercentages {
    fn is_english(&self) -> bool {
        self.known_words >= STANDARD_KNOWN_WORD_PERCENTAGE
            || self.known_words >= DIALECT_KNOWN_WORD_PERCENTAGE
                && self.english_markers >= DIALECT_MARKER_PERCENTAGE
    }
}

/// Classifies evenly spaced blocks of `words`, which must not be empty.
fn classify_words(words: &[&str]) -> WordPercentages {
    let sample = words
        .chunks(SAMPLE_BLOCK_WORD_COUNT)
        .step_by(words.len().div_ceil(SAMPLE_WORD_COUNT))
        .flatten();
    let (mut known_count, mut marker_count, mut function_count) = (0, 0, 0);
    let (mut number_count, mut repeated_count) = (0, 0);
    let (mut word, mut previous_word) = (String::new(), String::new());
    for written_word in sample.clone() {
        normalize_word(written_word, &mut word);
        let entry = LEXICON
            .get_entry(&word)
            .or_else(|| LEXICON.get_entry(split_contraction(&word).0));
        if let Some(entry) = entry {
            known_count += 1;
            marker_count += usize::from(entry.categories.contains(Category::EnglishMarker));
            function_count += usize::from(entry.categories.contains(Category::Function));
        }
        number_count += usize::from(word.starts_with(char::is_numeric));
        repeated_count += usize::from(word == previous_word);
        std::mem::swap(&mut word, &mut previous_word);
    }
    let sample_size = sample.count();
    WordPercentages {
        known_words: 100 * known_count / sample_size,
        english_markers: 100 * marker_count / sample_size,
        function_words: 100 * function_count / sample_size,
        numbers: 100 * number_count / sample_size,
        repeated_words: 100 * repeated_count / sample_size,
    }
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
        .filter(|pair| !pair[0].text.starts_with(PROSE_LINE_MARKERS))
        .map(|pair| count_words(pair[0].text))
        .filter(|&line_word_count| line_word_count <= MAX_LIST_LINE_WORD_COUNT)
        .sum()
}
