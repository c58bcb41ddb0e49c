use std::path::PathBuf;
use std::time::Duration;

use anyhow::{Result, ensure};
use url::Url;

use crate::env_vars::EnvVars;

const DEFAULT_TIMEOUT: Duration = Duration::from_secs(5);

pub struct StoresConfig {
    /// How long one call to a store may take before the store counts as unavailable.
    pub timeout: Duration,
    pub(super) app_store: Option<AppStoreConfig>,
    pub(super) google_play: Option<GooglePlayConfig>,
}

pub struct AppStoreConfig {
    pub root_certificate_file: PathBuf,
    pub private_key_file: PathBuf,
    pub key_id: String,
    pub issuer_id: String,
    pub app_apple_id: i64,
    pub api_url: ApiUrl,
    pub sandbox_api_url: ApiUrl,
}

pub struct GooglePlayConfig {
    pub service_account_file: PathBuf,
    pub api_url: ApiUrl,
}

impl StoresConfig {
    /// A store is optional, but one of its variables makes the others required.
    pub fn from_env_vars(vars: &EnvVars) -> Result<Self> {
        Ok(Self {
            timeout: vars
                .get_seconds("STORE_TIMEOUT_SECONDS")?
                .unwrap_or(DEFAULT_TIMEOUT),
            app_store: vars
                .contains_prefix("APP_STORE_")
                .then(|| AppStoreConfig::from_env_vars(vars))
                .transpose()?,
            google_play: vars
                .contains_prefix("GOOGLE_PLAY_")
                .then(|| GooglePlayConfig::from_env_vars(vars))
                .transpose()?,
        })
    }
}

impl AppStoreConfig {
    fn from_env_vars(vars: &EnvVars) -> Result<Self> {
        Ok(Self {
            root_certificate_file: vars.require("APP_STORE_ROOT_CERTIFICATE_FILE")?,
            private_key_file: vars.require("APP_STORE_PRIVATE_KEY_FILE")?,
            key_id: vars.require("APP_STORE_KEY_ID")?,
            issuer_id: vars.require("APP_STORE_ISSUER_ID")?,
            app_apple_id: vars.require("APP_STORE_APP_APPLE_ID")?,
            api_url: ApiUrl::from_env_var(
                vars,
                "APP_STORE_API_URL",
                "https://api.storekit.apple.com",
            )?,
            sandbox_api_url: ApiUrl::from_env_var(
                vars,
                "APP_STORE_SANDBOX_API_URL",
                "https://api.storekit-sandbox.apple.com",
            )?,
        })
    }
}

impl GooglePlayConfig {
    fn from_env_vars(vars: &EnvVars) -> Result<Self> {
        Ok(Self {
            service_account_file: vars.require("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE")?,
            api_url: ApiUrl::from_env_var(
                vars,
                "GOOGLE_PLAY_API_URL",
                "https://androidpublisher.googleapis.com",
            )?,
        })
    }
}

/// The HTTP or HTTPS base URL of a store's API.
#[derive(Clone)]
pub struct ApiUrl(Url);

impl ApiUrl {
    fn from_env_var(vars: &EnvVars, name: &str, default: &str) -> Result<Self> {
        let url = vars.get(name)?.unwrap_or(Url::parse(default)?);
        ensure!(
            matches!(url.scheme(), "http" | "https"),
            "{name} must be an HTTP or HTTPS URL"
        );
        Ok(Self(url))
    }

    /// Appends `segments` to the path, percent-encoding each, since a client supplies some.
    pub fn join_segments<'a>(&self, segments: impl IntoIterator<Item = &'a str>) -> Url {
        let mut url = self.0.clone();
        url.path_segments_mut()
            .expect("an HTTP URL has a path")
            .pop_if_empty()
            .extend(segments);
        url
    }
}
