use std::process::ExitCode;

use irongall_server::config::Config;
use irongall_server::entitlements::StoreVerifiers;
use irongall_server::env_vars::list_process_vars;
use irongall_server::news::create_publication_feeds;
use irongall_server::startup::{Adapters, start_server};
use irongall_server::telemetry::{init_logging, report_exit};

#[actix_web::main]
async fn main() -> ExitCode {
    init_logging();
    report_exit(run_server().await)
}

async fn run_server() -> anyhow::Result<()> {
    let config = Config::from_env_vars(&list_process_vars().collect())?;
    let adapters = Adapters {
        news_feeds: create_publication_feeds()?,
        ..Adapters::new(StoreVerifiers::from_config(&config.stores).await?)
    };
    start_server(config, adapters)
        .await?
        .wait_until_stopped()
        .await
}
