mod app;
mod client;
mod contract;
mod database;
mod partial_request;
mod process;
mod wait;

pub use app::{TestApp, create_fake_adapters, list_settings};
pub use client::{TestClient, TestRequest, TestResponse};
pub use contract::{Operation, list_operations};
pub use database::TestDatabase;
pub use partial_request::PartialRequest;
pub use process::{ServerProcess, build_server_command};
pub use wait::{WAIT_TIMEOUT, wait_until};

/// English prose with faults in all four dimensions.
pub const PASSAGE: &str = include_str!("passage.txt");
