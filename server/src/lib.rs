//! The HTTP API behind the Irongall app. Each domain module holds its routes and its queries.

pub mod alerts;
pub mod analysis;
pub mod config;
pub mod content;
mod curator;
pub mod database;
pub mod entitlements;
pub mod env_vars;
mod health;
pub mod http;
pub mod installs;
pub mod jobs;
pub mod news;
mod routes;
pub mod startup;
pub mod telemetry;
