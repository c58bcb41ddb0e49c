use std::path::Path;

use irongall_pack::load_directory;
use irongall_server::content::publish_pack;
use irongall_server::database::{DatabaseConfig, create_pool, migrate_database};

/// Publishes `directory` straight to the database, so that the first request already finds it.
/// Creates no version when nothing has changed.
pub async fn publish_content(database: &DatabaseConfig, directory: &Path) -> anyhow::Result<()> {
    let pack = load_directory(directory)?;
    migrate_database(database).await?;
    let pool = create_pool(database, 1);
    publish_pack(&pool, &pack).await?;
    pool.close().await;
    Ok(())
}
