mod app;
mod client;
mod contract;
mod database;

pub use app::TestApp;
pub use client::TestRequest;

/// English prose with faults in all four dimensions.
pub const PASSAGE: &str = include_str!("passage.txt");
