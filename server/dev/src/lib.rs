//! Fakes and settings for the development server and the API tests. No release contains them.

mod content;
mod fake_verifier;
mod middleware;
mod sample_feeds;

pub use content::publish_content;
pub use fake_verifier::create_fake_verifiers;
pub use middleware::mount_api;
pub use sample_feeds::create_sample_feeds;

pub const DEFAULT_DATABASE_URL: &str = "postgres://postgres@127.0.0.1:5432/irongall_dev";
pub const CURATOR_TOKEN: &str = "irongall-development-curator-token";
pub const INSTALL_TOKEN_SECRET: &str = "irongall-development-install-token-secret";

/// The development server's settings, each of which the environment overrides.
pub const DEFAULT_SETTINGS: [(&str, &str); 6] = [
    ("DATABASE_URL", DEFAULT_DATABASE_URL),
    ("BIND_ADDRESS", "0.0.0.0:8080"),
    ("CURATOR_TOKEN", CURATOR_TOKEN),
    ("INSTALL_TOKEN_SECRET", INSTALL_TOKEN_SECRET),
    ("RATE_LIMIT_INSTALLS_PER_HOUR", "1000000"),
    ("RATE_LIMIT_REQUESTS_PER_MINUTE", "1000000"),
];
