//! The 10th and 90th percentiles of each metric over samples of 1,000 words or more by 11 authors
//! of dark fiction, as the `evaluate` example prints them. Measure them again after changing a
//! sense or fear list.

use super::CanonRange;

pub const SIGHT_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 4.73,
    high: 20.07,
};
pub const SOUND_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 1.76,
    high: 12.49,
};
pub const TOUCH_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 4.23,
};
pub const SMELL_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 0.74,
};
pub const TASTE_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 1.46,
};
pub const SPEECH_SHARE: CanonRange = CanonRange {
    low: 0.01,
    high: 0.43,
};
pub const FEAR_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 4.54,
};
pub const MEAN_SENTENCE_WORD_COUNT: CanonRange = CanonRange {
    low: 14.47,
    high: 25.47,
};
