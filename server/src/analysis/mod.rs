//! The analysis endpoint and the free tier's quota. A passage is never stored or logged.

mod quota;
mod response;
mod routes;

pub use quota::delete_old_quotas;
pub(crate) use routes::register_routes;

use crate::jobs::JobRunner;

/// Makes the analyzer build its index now, instead of during the first request.
pub(crate) fn initialize_analyzer() {
    irongall_analysis::analyze_passage("");
}

pub(crate) async fn schedule_jobs(job_runner: &JobRunner) -> anyhow::Result<()> {
    job_runner
        .schedule_job("delete_old_quotas", "0 10 3 * * *", delete_old_quotas)
        .await
}
