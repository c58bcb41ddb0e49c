use anyhow::bail;
use irongall_server::jobs::{JobRunner, run_exclusively};
use tokio::sync::mpsc;

use crate::support::{TestDatabase, WAIT_TIMEOUT};

/// Returns whether the job `inner_name` runs while the job `outer_name` is running.
async fn runs_concurrently(outer_name: &str, inner_name: &str) -> bool {
    let database = TestDatabase::create().await;
    let mut has_run = false;
    let inner_job = run_exclusively(&database.pool, inner_name, async {
        has_run = true;
        Ok(())
    });
    run_exclusively(&database.pool, outer_name, inner_job)
        .await
        .unwrap();
    has_run
}

#[tokio::test]
async fn skips_job_that_is_already_running() {
    assert!(!runs_concurrently("cleanup", "cleanup").await);
}

#[tokio::test]
async fn runs_different_jobs_concurrently() {
    assert!(runs_concurrently("cleanup", "refresh").await);
}

#[tokio::test]
async fn runs_job_again_after_failure() {
    let database = TestDatabase::create().await;
    let job_runner = JobRunner::start(database.pool.clone()).await.unwrap();
    let (run_sender, mut run_receiver) = mpsc::unbounded_channel();
    let failing_task = move |_| {
        let run_sender = run_sender.clone();
        async move {
            run_sender.send(())?;
            bail!("scripted failure")
        }
    };

    job_runner
        .schedule_job("failing", "* * * * * *", failing_task)
        .await
        .unwrap();

    for _ in 0..2 {
        let run = tokio::time::timeout(WAIT_TIMEOUT, run_receiver.recv()).await;
        assert_eq!(run, Ok(Some(())));
    }
    job_runner.stop().await.unwrap();
}
