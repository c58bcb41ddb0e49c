use std::time::Duration;

use crate::env_vars::EnvVars;

const DEFAULT_TIMEOUT: Duration = Duration::from_secs(5);

pub struct StoresConfig {
    /// How long one check of a subscription may take before the store counts as unavailable.
    pub timeout: Duration,
}

impl StoresConfig {
    pub fn from_env_vars(vars: &EnvVars) -> anyhow::Result<Self> {
        Ok(Self {
            timeout: vars
                .get_seconds("STORE_TIMEOUT_SECONDS")?
                .unwrap_or(DEFAULT_TIMEOUT),
        })
    }
}
