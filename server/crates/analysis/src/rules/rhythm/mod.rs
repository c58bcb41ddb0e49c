mod comma_splice;
mod fragment_run;
mod pause_punctuation_density;
mod proximate_word_repetition;
mod repeated_sentence_opener;
mod repeated_sentence_shape;
mod repeated_sentence_template;
mod short_paragraph_density;
mod trailing_commentary;
mod uniform_sentence_length;

use super::Rule;

pub(super) static RULES: &[&Rule] = &[
    &uniform_sentence_length::RULE,
    &repeated_sentence_opener::RULE,
    &fragment_run::RULE,
    &comma_splice::RULE,
    &short_paragraph_density::RULE,
    &repeated_sentence_shape::RULE,
    &trailing_commentary::RULE,
    &repeated_sentence_template::RULE,
    &pause_punctuation_density::RULE,
    &proximate_word_repetition::RULE,
];
