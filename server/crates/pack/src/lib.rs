//! The content pack: its types, its source files, its validation and its tiers.
//!
//! The curator's files ([`load_directory`]) and an upload to the server ([`parse_upload`]) are both
//! read into untyped records and checked by the same rules, so one run reports every problem.

mod curator_api;
mod curator_client;
mod items;
mod pack;
mod problem;
mod record;
mod schema;
mod source;
mod upload;
mod validation;

pub use curator_api::{CuratorNewsItem, PackVersion, PublishResponse};
pub use curator_client::CuratorClient;
pub use items::*;
pub use pack::{ContentPack, CuratedPack, NewsKeywords, Tier};
pub use problem::{InvalidPack, Problem};
pub use source::load_directory;
pub use upload::{MAX_UPLOAD_BYTES, parse_upload};
