use std::net::{Ipv4Addr, SocketAddr};
use std::time::Duration;

use secrecy::SecretString;

use crate::alerts::Mailer;
use crate::database::DatabaseConfig;
use crate::entitlements::StoresConfig;
use crate::env_vars::EnvVars;
use crate::http::RateLimitConfig;

const DEFAULT_PORT: u16 = 8080;
const DEFAULT_REQUEST_TIMEOUT: Duration = Duration::from_secs(30);

/// Every setting of the server. docs/server.md describes the variables.
pub struct Config {
    pub database: DatabaseConfig,
    pub install_token_secret: SecretString,
    pub curator_token: SecretString,
    pub bind_address: SocketAddr,
    pub request_timeout: Duration,
    pub rate_limits: RateLimitConfig,
    pub stores: StoresConfig,
    pub is_news_refresh_enabled: bool,
    /// Absent when SMTP is not configured, which disables the curator's alerts.
    pub mailer: Option<Mailer>,
}

impl Config {
    pub fn from_env_vars(vars: &EnvVars) -> anyhow::Result<Self> {
        Ok(Self {
            database: DatabaseConfig::from_env_vars(vars)?,
            install_token_secret: vars.require_secret("INSTALL_TOKEN_SECRET")?,
            curator_token: vars.require_secret("CURATOR_TOKEN")?,
            bind_address: vars
                .get("BIND_ADDRESS")?
                .unwrap_or((Ipv4Addr::LOCALHOST, DEFAULT_PORT).into()),
            request_timeout: vars
                .get_seconds("REQUEST_TIMEOUT_SECONDS")?
                .unwrap_or(DEFAULT_REQUEST_TIMEOUT),
            rate_limits: RateLimitConfig::from_env_vars(vars)?,
            stores: StoresConfig::from_env_vars(vars)?,
            is_news_refresh_enabled: vars.get("NEWS_REFRESH_ENABLED")?.unwrap_or(true),
            mailer: Mailer::from_env_vars(vars)?,
        })
    }
}
