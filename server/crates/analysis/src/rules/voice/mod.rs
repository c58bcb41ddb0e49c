mod abstract_diction;
mod dangling_modifier;
mod dead_metaphor_verb;
mod emotion_quantity;
mod intensifier_cluster;
mod manner_adverb_cluster;
mod misused_word;
mod named_emotion;
mod narrative_tense_inconsistency;
mod narrator_aside;
mod perception_filter_cluster;
mod redundant_action;
mod redundant_dialogue_adverb;
mod redundant_emotion_explanation;
mod stilted_diction;
mod stock_gesture;
mod stock_idiom;
mod stock_thought;

use super::Rule;

pub(super) static RULES: &[&Rule] = &[
    &emotion_quantity::RULE,
    &named_emotion::RULE,
    &redundant_emotion_explanation::RULE,
    &stock_gesture::RULE,
    &stock_thought::RULE,
    &dead_metaphor_verb::RULE,
    &abstract_diction::RULE,
    &stock_idiom::RULE,
    &narrator_aside::RULE,
    &perception_filter_cluster::RULE,
    &redundant_dialogue_adverb::RULE,
    &intensifier_cluster::RULE,
    &redundant_action::RULE,
    &manner_adverb_cluster::RULE,
    &stilted_diction::RULE,
    &misused_word::RULE,
    &dangling_modifier::RULE,
    &narrative_tense_inconsistency::RULE,
];
