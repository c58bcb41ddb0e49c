//! Real HTTP against the server, with a new database for each test.

mod analysis;
mod entitlements;
mod installs;
mod openapi;
mod operation;
mod support;
