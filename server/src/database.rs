use std::num::NonZeroU32;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::env_vars::EnvVars;

const DEFAULT_MAX_CONNECTIONS: NonZeroU32 = NonZeroU32::new(20).unwrap();
const DEFAULT_TIMEOUT: Duration = Duration::from_secs(2);
const STARTUP_TIMEOUT: Duration = Duration::from_secs(10);

/// A connection idle for less than this is used without a ping, which saves a round trip.
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);

#[derive(Clone)]
pub struct DatabaseConfig {
    pub connect_options: PgConnectOptions,
    /// The connection limit of all HTTP workers together.
    pub max_connections: NonZeroU32,
    /// How long a request waits for a connection before it gets a 503.
    pub timeout: Duration,
}

impl DatabaseConfig {
    pub fn from_env_vars(vars: &EnvVars) -> anyhow::Result<Self> {
        Ok(Self {
            connect_options: vars.require("DATABASE_URL")?,
            max_connections: vars
                .get("DATABASE_MAX_CONNECTIONS")?
                .unwrap_or(DEFAULT_MAX_CONNECTIONS),
            timeout: vars
                .get_seconds("DATABASE_TIMEOUT_SECONDS")?
                .unwrap_or(DEFAULT_TIMEOUT),
        })
    }
}

/// Applies pending migrations. Connects directly, because a pool reports any failure as a timeout.
pub async fn migrate_database(config: &DatabaseConfig) -> anyhow::Result<()> {
    let connect = PgConnection::connect_with(&config.connect_options);
    let mut connection = tokio::time::timeout(STARTUP_TIMEOUT, connect)
        .await
        .context("the database at DATABASE_URL did not answer")?
        .context("cannot connect to the database at DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot migrate the database")?;
    Ok(connection.close().await?)
}

/// Creates a pool that connects on demand.
///
/// A connection is driven by the runtime that opened it and fails once that runtime stops, so each
/// runtime (the main one and every Actix worker's) needs a pool of its own.
pub fn create_pool(config: &DatabaseConfig, max_connections: u32) -> PgPool {
    PgPoolOptions::new()
        .max_connections(max_connections)
        .acquire_timeout(config.timeout)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for >= PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(config.connect_options.clone())
}

/// Whether `error` means that the database is down or overloaded, rather than that a query is wrong.
pub fn is_outage(error: &sqlx::Error) -> bool {
    // SQLSTATE prefixes: connection exception, read-only transaction (a demoted primary), transaction
    // rollback, insufficient resources, object not in prerequisite state, operator intervention.
    const OUTAGE_CODES: [&str; 6] = ["08", "25006", "40", "53", "55", "57"];

    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| OUTAGE_CODES.iter().any(|prefix| code.starts_with(prefix))),
        _ => false,
    }
}
