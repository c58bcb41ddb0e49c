use irongall_dev_server::DEFAULT_DATABASE_URL;
use sqlx::migrate::MigrateDatabase;
use sqlx::postgres::PgPoolOptions;
use sqlx::{AssertSqlSafe, Connection, PgConnection, PgPool, Postgres};
use tokio::sync::{Semaphore, SemaphorePermit};
use url::Url;
use uuid::Uuid;

/// Limits how many tests have a database at once. With one test for each CPU, a large machine
/// would exceed PostgreSQL's default of 100 connections.
static DATABASE_PERMITS: Semaphore = Semaphore::const_new(4);

/// An empty database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub name: String,
    pub url: Url,
    pub pool: PgPool,
    _permit: SemaphorePermit<'static>,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let permit = DATABASE_PERMITS.acquire().await.unwrap();
        let name = format!("irongall_test_{}", Uuid::new_v4().simple());
        let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
        let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
        url.set_path(&name);
        Postgres::create_database(url.as_str())
            .await
            .expect("cannot create a database on the server at DATABASE_URL");
        let pool = PgPoolOptions::new()
            .max_connections(2)
            .connect_lazy(url.as_str())
            .unwrap();
        Self {
            name,
            url,
            pool,
            _permit: permit,
        }
    }

    pub async fn execute_sql(&self, statement: &'static str) {
        sqlx::raw_sql(statement).execute(&self.pool).await.unwrap();
    }

    pub async fn set_connections_allowed(&self, is_allowed: bool) {
        let statement = format!(
            "ALTER DATABASE {} ALLOW_CONNECTIONS {is_allowed}",
            self.name
        );
        self.execute_as_admin(statement).await;
    }

    /// Executes `statement` from outside this database, on a connection to `postgres`.
    pub async fn execute_as_admin(&self, statement: String) {
        let mut admin_url = self.url.clone();
        admin_url.set_path("postgres");
        let mut connection = PgConnection::connect(admin_url.as_str()).await.unwrap();
        sqlx::raw_sql(AssertSqlSafe(statement))
            .execute(&mut connection)
            .await
            .unwrap();
        connection.close().await.unwrap();
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        // `drop` cannot await, and a runtime cannot be started on the test's own thread.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let statement = format!("DROP DATABASE {} WITH (FORCE)", self.name);
                actix_web::rt::Runtime::new()
                    .unwrap()
                    .block_on(self.execute_as_admin(statement));
            });
        });
    }
}
