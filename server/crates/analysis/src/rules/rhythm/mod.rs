mod comma_splice;
mod emphatic_typography;
mod fragment_run;
mod pace_adverb_cluster;
mod participial_opener_density;
mod pause_punctuation_density;
mod proximate_word_repetition;
mod repeated_sentence_opener;
mod repeated_sentence_template;
mod short_paragraph_density;
mod trailing_commentary;
mod uniform_sentence_length;

use super::Rule;

pub(super) static RULES: &[&Rule] = &[
    &uniform_sentence_length::RULE,
    &repeated_sentence_opener::RULE,
    &fragment_run::RULE,
    &short_paragraph_density::RULE,
    &participial_opener_density::RULE,
    &trailing_commentary::RULE,
    &repeated_sentence_template::RULE,
    &pause_punctuation_density::RULE,
    &emphatic_typography::RULE,
    &pace_adverb_cluster::RULE,
    &proximate_word_repetition::RULE,
    &comma_splice::RULE,
];
