//! Real HTTP against the server, with a new database for each test.

mod alerts;
mod analysis;
mod content;
mod entitlements;
mod installs;
mod news;
mod openapi;
mod operation;
mod support;
