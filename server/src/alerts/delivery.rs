use chrono::{DateTime, Utc};
use sqlx::PgPool;

use super::Mailer;
use super::conditions::list_active_alerts;

/// Mails each alert that is active at `now` and has not been mailed during this occurrence.
///
/// An alert is recorded only after the mail server accepts it, so the next run retries a failure.
pub async fn send_due_alerts(
    pool: PgPool,
    mailer: Mailer,
    now: DateTime<Utc>,
) -> anyhow::Result<()> {
    let alerts = list_active_alerts(&pool, now).await?;
    let active_keys: Vec<String> = alerts.iter().map(|alert| alert.key.clone()).collect();
    sqlx::query!("DELETE FROM sent_alerts WHERE key <> ALL($1)", &active_keys)
        .execute(&pool)
        .await?;
    let sent_keys = sqlx::query_scalar!("SELECT key FROM sent_alerts")
        .fetch_all(&pool)
        .await?;

    for alert in alerts
        .into_iter()
        .filter(|alert| !sent_keys.contains(&alert.key))
    {
        mailer.send_message(alert.subject, alert.body).await?;
        sqlx::query!("INSERT INTO sent_alerts (key) VALUES ($1)", alert.key)
            .execute(&pool)
            .await?;
    }
    Ok(())
}
