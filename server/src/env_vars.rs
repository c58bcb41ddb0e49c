use std::collections::HashMap;
use std::fmt::Display;
use std::num::NonZeroU32;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, Result, anyhow, ensure};
use secrecy::SecretString;

const MIN_SECRET_LENGTH: usize = 32;

/// Environment variables, parsed on access. An error names the variable and never its value.
///
/// A blank variable counts as unset. Of two pairs with the same name, the later one wins.
pub struct EnvVars(HashMap<String, String>);

impl<Name: Into<String>, Value: AsRef<str>> FromIterator<(Name, Value)> for EnvVars {
    fn from_iter<I: IntoIterator<Item = (Name, Value)>>(pairs: I) -> Self {
        let values = pairs
            .into_iter()
            .map(|(name, value)| (name.into(), value.as_ref().trim().to_owned()))
            .filter(|(_, value)| !value.is_empty());
        Self(values.collect())
    }
}

impl EnvVars {
    pub fn get<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Option<T>> {
        self.0
            .get(name)
            .map(|value| parse_value(name, value))
            .transpose()
    }

    /// Parses a comma-separated list, which is empty when the variable is unset.
    pub fn get_list<T: FromStr<Err: Display>>(&self, name: &str) -> Result<Vec<T>> {
        let items = self
            .0
            .get(name)
            .into_iter()
            .flat_map(|list| list.split(','));
        items.map(|item| parse_value(name, item.trim())).collect()
    }

    /// Parses a positive whole number of seconds.
    pub fn get_seconds(&self, name: &str) -> Result<Option<Duration>> {
        let seconds: Option<NonZeroU32> = self.get(name)?;
        Ok(seconds.map(|seconds| Duration::from_secs(seconds.get().into())))
    }

    pub fn require<T: FromStr<Err: Display>>(&self, name: &str) -> Result<T> {
        self.get(name)?
            .with_context(|| format!("{name} is not set"))
    }

    /// Reads a secret that the operator generates, rejecting one short enough to guess.
    pub fn require_secret(&self, name: &str) -> Result<SecretString> {
        let secret: String = self.require(name)?;
        ensure!(
            secret.len() >= MIN_SECRET_LENGTH,
            "{name} must be at least {MIN_SECRET_LENGTH} characters long"
        );
        Ok(secret.into())
    }

    pub fn contains_prefix(&self, prefix: &str) -> bool {
        self.0.keys().any(|name| name.starts_with(prefix))
    }
}

/// Lists the process's variables. `std::env::vars` would panic on any that is not UTF-8.
pub fn list_process_vars() -> impl Iterator<Item = (String, String)> {
    std::env::vars_os()
        .map(|(name, value)| (name.display().to_string(), value.display().to_string()))
}

fn parse_value<T: FromStr<Err: Display>>(name: &str, value: &str) -> Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}
