//! Installs. The install token is the only identity: there are no accounts.

mod extractor;
mod routes;
mod token;

pub use extractor::{Install, UnknownInstall};
pub(crate) use routes::register_routes;
pub use token::TokenSigner;
