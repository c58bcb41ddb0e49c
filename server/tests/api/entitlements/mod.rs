mod app_store;
mod app_store_mock;
mod certificate_chain;
mod google_play;
mod google_play_mock;
mod lifecycle;
mod production_binary;
mod refresh;

use std::io::Write;

use irongall_server::entitlements::{StoreVerifiers, StoresConfig};
use irongall_server::startup::Adapters;
use tempfile::NamedTempFile;

use crate::support::{TestApp, TestResponse, WAIT_TIMEOUT};

const PAST: &str = "2020-01-01T00:00:00Z";
const FUTURE: &str = "2100-01-01T00:00:00Z";

type Settings = Vec<(&'static str, String)>;

fn borrow_settings(settings: &Settings) -> Vec<(&str, &str)> {
    settings
        .iter()
        .map(|(name, value)| (*name, value.as_str()))
        .collect()
}

/// Creates the production store clients, which `settings` point at a mock.
async fn create_store_clients(settings: Settings) -> StoreVerifiers {
    let timeout = ("STORE_TIMEOUT_SECONDS", WAIT_TIMEOUT.as_secs().to_string());
    let vars = [timeout].into_iter().chain(settings).collect();
    let config = StoresConfig::from_env_vars(&vars).unwrap();
    StoreVerifiers::from_config(&config).await.unwrap()
}

async fn spawn_with_store_clients(settings: Settings) -> TestApp {
    let verifiers = create_store_clients(settings).await;
    TestApp::spawn_with_adapters(&[], |_| Adapters::new(verifiers)).await
}

/// Submits `proof` to a new server with the production store clients.
async fn submit_as_new_install(settings: Settings, store: &str, proof: &str) -> TestResponse {
    let app = spawn_with_store_clients(settings).await;
    app.submit_purchase(&app.register_install().await, store, proof)
        .await
}

fn write_temporary_file(contents: impl AsRef<[u8]>) -> NamedTempFile {
    let mut file = NamedTempFile::new().unwrap();
    file.write_all(contents.as_ref()).unwrap();
    file
}
