use std::ops::Deref;
use std::process::{ExitStatus, Stdio};

use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

use super::app::list_settings;
use super::client::TestClient;
use super::database::TestDatabase;

const LISTENING_LOG_PREFIX: &str = "listening on http://";

/// The production binary, running as a child process. Dereferences to its [`TestClient`].
pub struct ServerProcess {
    client: TestClient,
    child: Child,
    stdout_reader: JoinHandle<String>,
}

/// Builds a command that runs the production binary with `settings` as its whole environment.
pub fn build_server_command(settings: &[(&str, &str)]) -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_irongall-server"));
    command
        .env_clear()
        .envs(settings.iter().copied())
        .kill_on_drop(true);
    command
}

impl ServerProcess {
    pub async fn spawn(database: &TestDatabase, settings: &[(&str, &str)]) -> Self {
        let mut child = build_server_command(&list_settings(database, settings))
            .stdout(Stdio::piped())
            .stderr(Stdio::piped())
            .spawn()
            .unwrap();

        let mut stdout = BufReader::new(child.stdout.take().unwrap());
        let mut log = String::new();
        let address = loop {
            let byte_count = stdout.read_line(&mut log).await.unwrap();
            assert_ne!(
                byte_count,
                0,
                "the server exited: {:?}",
                child.wait_with_output().await
            );
            if let Some((_, address)) = log.split_once(LISTENING_LOG_PREFIX) {
                break address.trim().parse().unwrap();
            }
        };
        let stdout_reader = tokio::spawn(async move {
            stdout.read_to_string(&mut log).await.unwrap();
            log
        });
        Self {
            client: TestClient::new(address),
            child,
            stdout_reader,
        }
    }

    pub fn get_pid(&self) -> u32 {
        self.child.id().unwrap()
    }

    pub async fn send_sigterm(&self) {
        let script = format!("kill -TERM {}", self.get_pid());
        assert!(
            Command::new("sh")
                .args(["-c", &script])
                .status()
                .await
                .unwrap()
                .success()
        );
    }

    /// Returns the exit status and everything that the process wrote to either stream.
    pub async fn wait_for_exit(self) -> (ExitStatus, String) {
        drop(self.client);
        let output = self.child.wait_with_output().await.unwrap();
        let stdout = self.stdout_reader.await.unwrap();
        (
            output.status,
            stdout + &String::from_utf8_lossy(&output.stderr),
        )
    }
}

impl Deref for ServerProcess {
    type Target = TestClient;

    fn deref(&self) -> &TestClient {
        &self.client
    }
}
