mod abstract_emotion_agent;
mod announced_realisation;
mod closing_summary;
mod dream_reversal_ending;
mod expository_dialogue_formula;
mod formulaic_foreshadowing;
mod inceptive_verb_cluster;
mod rhetorical_question_cluster;
mod somatic_cliche;
mod stated_moral;
mod stock_suspense_formula;
mod surprise_marker_repetition;
mod unspoken_significance;
mod unsupported_threat_assertion;

use super::Rule;

pub(super) static RULES: &[&Rule] = &[
    &formulaic_foreshadowing::RULE,
    &dream_reversal_ending::RULE,
    &abstract_emotion_agent::RULE,
    &somatic_cliche::RULE,
    &unsupported_threat_assertion::RULE,
    &surprise_marker_repetition::RULE,
    &announced_realisation::RULE,
    &stated_moral::RULE,
    &unspoken_significance::RULE,
    &stock_suspense_formula::RULE,
    &expository_dialogue_formula::RULE,
    &closing_summary::RULE,
    &rhetorical_question_cluster::RULE,
    &inceptive_verb_cluster::RULE,
];
