//! Published content packs, the daily items, and the notification of new versions.

mod cache;
mod daily;
mod listener;
mod prepared_pack;
mod queries;
mod routes;
mod updates;

pub(crate) use cache::PackCache;
pub(crate) use listener::start_pack_listener;
pub use queries::publish_pack;
pub(crate) use queries::{list_versions, load_current_pack, notify_pack_change, restore_version};
pub(crate) use routes::register_routes;
