//! Scheduled jobs. Every instance schedules every job; an advisory lock lets one run it at a time.

use anyhow::Context;
use sqlx::{Connection, PgPool};
use tokio_cron_scheduler::{Job, JobScheduler};

pub struct JobRunner {
    scheduler: JobScheduler,
    pool: PgPool,
}

impl JobRunner {
    pub async fn start(pool: PgPool) -> anyhow::Result<Self> {
        let scheduler = JobScheduler::new().await?;
        scheduler.start().await?;
        Ok(Self { scheduler, pool })
    }

    /// Runs `task` on `schedule`, a cron expression in UTC whose first field is the second.
    /// A failure is logged, and the job runs again at its next time.
    pub async fn schedule_job<Task, Run>(
        &self,
        name: &'static str,
        schedule: &str,
        task: Task,
    ) -> anyhow::Result<()>
    where
        Task: Fn(PgPool) -> Run + Send + Sync + 'static,
        Run: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        let pool = self.pool.clone();
        let job = Job::new_async(schedule, move |_, _| {
            Box::pin(run_job(pool.clone(), name, task(pool.clone())))
        })
        .with_context(|| format!("invalid schedule {schedule:?} for job {name}"))?;
        self.scheduler.add(job).await?;
        Ok(())
    }

    /// Runs `task` once in the background, starting now.
    pub fn spawn_job<Run>(&self, name: &'static str, task: impl FnOnce(PgPool) -> Run)
    where
        Run: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        tokio::spawn(run_job(self.pool.clone(), name, task(self.pool.clone())));
    }

    pub async fn stop(mut self) -> anyhow::Result<()> {
        Ok(self.scheduler.shutdown().await?)
    }
}

async fn run_job(pool: PgPool, name: &str, run: impl Future<Output = anyhow::Result<()>>) {
    if let Err(error) = run_exclusively(&pool, name, run).await {
        tracing::error!(job = name, "job failed: {error:#}");
    }
}

/// Awaits `run`, unless a job called `name` is already running against the same database.
pub async fn run_exclusively(
    pool: &PgPool,
    name: &str,
    run: impl Future<Output = anyhow::Result<()>>,
) -> anyhow::Result<()> {
    // Detached from the pool, so that the lock is released with it even if `run` panics.
    let mut connection = pool.acquire().await?.detach();
    let has_lock = sqlx::query_scalar!(
        r#"SELECT pg_try_advisory_lock(hashtextextended($1, 0)) AS "has_lock!""#,
        name
    )
    .fetch_one(&mut connection)
    .await?;
    if has_lock {
        run.await?;
        tracing::info!(job = name, "job finished");
    }
    Ok(connection.close().await?)
}
