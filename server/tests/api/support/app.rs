use std::ops::Deref;
use std::sync::Arc;

use irongall_dev_server::{DEFAULT_SETTINGS, create_fake_verifiers};
use irongall_server::config::Config;
use irongall_server::startup::{Adapters, start_server};
use tokio::sync::oneshot;

use super::client::TestClient;
use super::database::TestDatabase;

/// The server, running in this process on a new database. Dereferences to its [`TestClient`].
pub struct TestApp {
    client: TestClient,
    server_thread: Option<(oneshot::Sender<()>, std::thread::JoinHandle<()>)>,
    pub database: Arc<TestDatabase>,
}

impl TestApp {
    /// Starts the server with the fake store verifiers.
    pub async fn spawn() -> Self {
        Self::spawn_with_settings(&[]).await
    }

    /// `settings` are environment variables, which override the tests' defaults.
    pub async fn spawn_with_settings(settings: &[(&str, &str)]) -> Self {
        Self::spawn_with_adapters(settings, create_fake_adapters).await
    }

    pub async fn spawn_with_adapters(
        settings: &[(&str, &str)],
        create_adapters: impl FnOnce(&Config) -> Adapters,
    ) -> Self {
        let database = Arc::new(TestDatabase::create().await);
        Self::spawn_on_database(database, settings, create_adapters).await
    }

    /// Starts another instance on the same database.
    pub async fn spawn_instance(&self, settings: &[(&str, &str)]) -> Self {
        Self::spawn_on_database(self.database.clone(), settings, create_fake_adapters).await
    }

    pub async fn spawn_on_database(
        database: Arc<TestDatabase>,
        settings: &[(&str, &str)],
        create_adapters: impl FnOnce(&Config) -> Adapters,
    ) -> Self {
        let vars = list_settings(&database, settings).into_iter().collect();
        let config = Config::from_env_vars(&vars).unwrap();
        let adapters = create_adapters(&config);

        // The server has a runtime of its own, so that `drop` can block until it has stopped.
        let (address_sender, address_receiver) = oneshot::channel();
        let (stop_sender, stop_receiver) = oneshot::channel::<()>();
        let thread = std::thread::spawn(|| {
            actix_web::rt::System::new().block_on(async {
                let server = start_server(config, adapters).await.unwrap();
                address_sender.send(server.address).unwrap();
                stop_receiver.await.ok();
                server.handle.stop(false).await;
                server.wait_until_stopped().await.unwrap();
            });
        });
        let address = address_receiver.await.expect("the server did not start");
        Self {
            client: TestClient::new(address),
            server_thread: Some((stop_sender, thread)),
            database,
        }
    }
}

impl Deref for TestApp {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}

impl Drop for TestApp {
    fn drop(&mut self) {
        if let Some((stop_sender, thread)) = self.server_thread.take() {
            drop(stop_sender);
            // A second panic would abort the test run and leave its databases behind.
            assert!(
                thread.join().is_ok() || std::thread::panicking(),
                "the server did not stop cleanly"
            );
        }
    }
}

/// Creates adapters with the fake store verifiers and no news feed.
pub fn create_fake_adapters(config: &Config) -> Adapters {
    Adapters::new(create_fake_verifiers(&config.stores))
}

/// Lists the environment variables of a server under test. A later pair overrides an earlier one.
pub fn list_settings<'a>(
    database: &'a TestDatabase,
    overrides: &[(&'a str, &'a str)],
) -> Vec<(&'a str, &'a str)> {
    let test_settings = [
        ("DATABASE_URL", database.url.as_str()),
        ("DATABASE_MAX_CONNECTIONS", "8"),
        ("BIND_ADDRESS", "127.0.0.1:0"),
        ("NEWS_REFRESH_ENABLED", "false"),
        // Long enough that a busy machine fails no test.
        ("DATABASE_TIMEOUT_SECONDS", "25"),
        ("STORE_TIMEOUT_SECONDS", "25"),
    ];
    [&DEFAULT_SETTINGS[..], &test_settings, overrides].concat()
}
