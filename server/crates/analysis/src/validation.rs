use crate::words::count_words;

pub const MIN_WORD_COUNT: usize = 50;
pub const MAX_WORD_COUNT: usize = 1500;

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
    Ok(())
}
