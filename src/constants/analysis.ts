export const MIN_WORD_COUNT = 50;
export const MAX_WORD_COUNT = 1500;
export const FREE_ANALYSES_PER_DAY = 3;
export const ANALYSIS_TIMEOUT_MS = 60_000;
