use std::process::ExitCode;

use anyhow::Context;
use irongall_dev_server::{DEFAULT_SETTINGS, create_fake_verifiers, mount_api};
use irongall_server::config::Config;
use irongall_server::env_vars::EnvVars;
use irongall_server::startup::{Adapters, start_server};
use irongall_server::telemetry::{init_logging, report_exit};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

#[actix_web::main]
async fn main() -> ExitCode {
    init_logging();
    report_exit(run_server().await)
}

async fn run_server() -> anyhow::Result<()> {
    let defaults = DEFAULT_SETTINGS.map(|(name, value)| (name.to_owned(), value.to_owned()));
    let vars: EnvVars = defaults.into_iter().chain(std::env::vars()).collect();
    let config = Config::from_env_vars(&vars)?;
    create_missing_database(&vars.require::<String>("DATABASE_URL")?)
        .await
        .context("cannot create the database at DATABASE_URL")?;

    let adapters = Adapters {
        store_verifiers: create_fake_verifiers(&config.stores),
        mount_api,
    };
    start_server(config, adapters)
        .await?
        .wait_until_stopped()
        .await
}

async fn create_missing_database(database_url: &str) -> sqlx::Result<()> {
    if !Postgres::database_exists(database_url).await? {
        Postgres::create_database(database_url).await?;
    }
    Ok(())
}
