//! The 10th and 90th percentiles of each metric over 330 passages by 11 authors of dark fiction,
//! as the `evaluate` example prints them. Measure them again after changing a sense or fear list.

use super::CanonRange;

pub const SIGHT_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 2.03,
    high: 22.96,
};
pub const SOUND_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 15.53,
};
pub const TOUCH_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 5.72,
};
pub const SMELL_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 0.0,
};
pub const TASTE_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 2.17,
};
pub const SPEECH_SHARE: CanonRange = CanonRange {
    low: 0.0,
    high: 0.62,
};
pub const FEAR_PER_THOUSAND_WORDS: CanonRange = CanonRange {
    low: 0.0,
    high: 5.29,
};
pub const MEAN_SENTENCE_WORD_COUNT: CanonRange = CanonRange {
    low: 12.43,
    high: 31.71,
};
