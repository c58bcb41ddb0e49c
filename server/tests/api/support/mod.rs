mod app;
mod client;
mod contract;
mod database;
mod partial_request;
mod process;

pub use app::{TestApp, list_settings};
pub use client::{TestRequest, TestResponse};
pub use contract::{Operation, list_operations};
pub use database::TestDatabase;
pub use partial_request::PartialRequest;
pub use process::{ServerProcess, build_server_command};

/// English prose with faults in all four dimensions.
pub const PASSAGE: &str = include_str!("passage.txt");
