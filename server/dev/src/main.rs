use std::path::Path;
use std::process::ExitCode;

use anyhow::Context;
use irongall_dev_server::{
    DEFAULT_SETTINGS, create_fake_verifiers, create_sample_feeds, mount_api, publish_content,
};
use irongall_server::config::Config;
use irongall_server::env_vars::{EnvVars, list_process_vars};
use irongall_server::news::create_publication_feeds;
use irongall_server::startup::{Adapters, start_server};
use irongall_server::telemetry::{init_logging, report_exit};
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;

const CONTENT_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/../../content");

#[actix_web::main]
async fn main() -> ExitCode {
    init_logging();
    report_exit(run_server().await)
}

async fn run_server() -> anyhow::Result<()> {
    let defaults = DEFAULT_SETTINGS.map(|(name, value)| (name.to_owned(), value.to_owned()));
    let vars: EnvVars = defaults.into_iter().chain(list_process_vars()).collect();
    let config = Config::from_env_vars(&vars)?;
    create_missing_database(&vars.require::<String>("DATABASE_URL")?)
        .await
        .context("cannot create the database at DATABASE_URL")?;
    publish_content(&config.database, Path::new(CONTENT_DIRECTORY))
        .await
        .context("cannot publish content/")?;

    let news_feeds = if vars.get("NEWS_LIVE_FEEDS")?.unwrap_or(false) {
        create_publication_feeds()?
    } else {
        create_sample_feeds()
    };
    let adapters = Adapters {
        store_verifiers: create_fake_verifiers(&config.stores),
        news_feeds,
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
