//! Mail to the curator about conditions that need attention, once for each occurrence.

mod conditions;
mod delivery;
mod mailer;

use chrono::Utc;

pub use delivery::send_due_alerts;
pub use mailer::Mailer;

use crate::jobs::JobRunner;

const ALERT_JOB_NAME: &str = "send_due_alerts";

/// Checks for alerts at once, and then every hour.
pub(crate) async fn schedule_jobs(job_runner: &JobRunner, mailer: Mailer) -> anyhow::Result<()> {
    let task = move |pool| send_due_alerts(pool, mailer.clone(), Utc::now());
    job_runner.spawn_job(ALERT_JOB_NAME, &task);
    job_runner
        .schedule_job(ALERT_JOB_NAME, "0 15 * * * *", task)
        .await
}
