//! Tests of the crate's public interface.

mod dialogue;
mod false_positives;
mod findings;
mod metrics;
mod pasted_text;
mod properties;
mod refusals;
mod support;
mod word_counts;
