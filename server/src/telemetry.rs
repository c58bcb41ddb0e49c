//! What the process writes: logs to standard output, the cause of a failed exit to standard error.

use std::io::IsTerminal;
use std::process::ExitCode;

use tracing_subscriber::EnvFilter;

const DEFAULT_LOG_FILTER: &str = "warn,irongall=info";

/// Installs the log subscriber, filtered by `RUST_LOG`, and the panic hook.
pub fn init_logging() {
    let filter = EnvFilter::try_from_default_env().unwrap_or_else(|_| DEFAULT_LOG_FILTER.into());
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_ansi(std::io::stdout().is_terminal())
        .init();

    // The default hook prints the panic message, which for a bad `str` slice quotes the passage.
    std::panic::set_hook(Box::new(|panic| {
        tracing::error!(
            location = panic.location().map(ToString::to_string),
            "panic"
        );
    }));
}

/// Converts `result` to an exit code, printing an error and its root cause on one line.
pub fn report_exit(result: anyhow::Result<()>) -> ExitCode {
    let Err(error) = result else {
        return ExitCode::SUCCESS;
    };
    match error.source() {
        Some(_) => eprintln!("error: {error}: {}", error.root_cause()),
        None => eprintln!("error: {error}"),
    }
    ExitCode::FAILURE
}
