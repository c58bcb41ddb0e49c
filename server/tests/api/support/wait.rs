use std::time::Duration;

use tokio::time::{sleep, timeout};

/// Long enough that a busy machine fails no test.
pub const WAIT_TIMEOUT: Duration = Duration::from_secs(25);

const POLL_INTERVAL: Duration = Duration::from_millis(50);

/// Polls `condition` until it is true, and panics after [`WAIT_TIMEOUT`].
pub async fn wait_until(condition: impl AsyncFn() -> bool) {
    let polling = async {
        while !condition().await {
            sleep(POLL_INTERVAL).await;
        }
    };
    timeout(WAIT_TIMEOUT, polling)
        .await
        .expect("the condition did not become true");
}
