mod fragment_run;
mod participial_opener_density;
mod pause_punctuation_density;
mod proximate_word_repetition;
mod repeated_sentence_opener;
mod repeated_sentence_template;
mod trailing_commentary;
mod uniform_sentence_length;

use super::Rule;

pub(super) static RULES: &[&Rule] = &[
    &uniform_sentence_length::RULE,
    &repeated_sentence_opener::RULE,
    &fragment_run::RULE,
    &participial_opener_density::RULE,
    &trailing_commentary::RULE,
    &repeated_sentence_template::RULE,
    &pause_punctuation_density::RULE,
    &proximate_word_repetition::RULE,
];
