mod abstract_metaphor;
mod asserted_atmosphere;
mod explained_image;
mod explicit_weather_emotion_link;
mod generic_evaluative_description;
mod generic_mood_label;
mod redundant_setting_modifier;
mod stock_apparition;
mod stock_chill;
mod stock_darkness;
mod stock_gore;
mod stock_haunting;
mod stock_light;
mod stock_ornament;
mod stock_setting_collocation;
mod stock_silence;
mod stock_simile;
mod stock_smell;
mod stock_sound;
mod unsupported_ineffability;
mod vague_referent_cluster;

use super::Rule;

pub(super) static RULES: &[&Rule] = &[
    &generic_mood_label::RULE,
    &asserted_atmosphere::RULE,
    &explicit_weather_emotion_link::RULE,
    &stock_chill::RULE,
    &stock_apparition::RULE,
    &stock_haunting::RULE,
    &stock_gore::RULE,
    &stock_darkness::RULE,
    &stock_silence::RULE,
    &stock_sound::RULE,
    &stock_smell::RULE,
    &stock_light::RULE,
    &stock_setting_collocation::RULE,
    &stock_simile::RULE,
    &explained_image::RULE,
    &abstract_metaphor::RULE,
    &stock_ornament::RULE,
    &unsupported_ineffability::RULE,
    &vague_referent_cluster::RULE,
    &generic_evaluative_description::RULE,
    &redundant_setting_modifier::RULE,
];
