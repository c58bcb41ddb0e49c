use std::sync::Arc;

use chrono::{DateTime, Months, TimeDelta, Utc};
use irongall_pack::Prompt;
use irongall_server::alerts::{Mailer, send_due_alerts};
use wiremock::ResponseTemplate;

use super::smtp_server::SmtpServer;
use crate::content::create_pack;
use crate::news::FeedServer;
use crate::support::{TestApp, wait_until};

struct AlertFixture {
    app: TestApp,
    smtp_server: Arc<SmtpServer>,
    start_time: DateTime<Utc>,
}

impl AlertFixture {
    /// Starts with no alert condition.
    async fn create() -> Self {
        let fixture = Self {
            app: TestApp::spawn().await,
            smtp_server: SmtpServer::start().await,
            start_time: Utc::now(),
        };
        fixture.publish_prompts(365).await;
        fixture
    }

    /// Publishes a prompt for each of `day_count` days from today, and for each of the 366 days
    /// in an earlier year.
    async fn publish_prompts(&self, day_count: usize) {
        let mut pack = create_pack("First");
        let prompts = &mut pack.content.prompts;
        for prompt in prompts.iter_mut() {
            prompt.date = prompt.date - Months::new(8 * 12);
        }
        for date in self.start_time.date_naive().iter_days().take(day_count) {
            prompts.push(Prompt {
                date,
                ..prompts[0].clone()
            });
        }
        self.app.publish_pack(&pack).await;
    }

    async fn refresh_feed(&self, status: u16) {
        FeedServer::start()
            .await
            .run_refresh(&self.app, [ResponseTemplate::new(status)])
            .await;
    }

    /// Runs the alert job `hour_count` hours after the start, and returns how many mails it sent.
    async fn run_job_after(&self, hour_count: i64) -> anyhow::Result<usize> {
        let vars = self.smtp_server.list_settings().into_iter().collect();
        let mailer = Mailer::from_env_vars(&vars)?.unwrap();
        let previous_count = self.smtp_server.list_messages().len();
        let now = self.start_time + TimeDelta::hours(hour_count);
        send_due_alerts(self.app.database.pool.clone(), mailer, now).await?;
        Ok(self.smtp_server.list_messages().len() - previous_count)
    }
}

#[tokio::test]
async fn mails_once_when_feed_has_failed_for_a_day() {
    let fixture = AlertFixture::create().await;

    for (hour_count, expected_mail_count) in [(23, 0), (25, 1), (50, 0)] {
        fixture.refresh_feed(503).await;

        assert_eq!(
            fixture.run_job_after(hour_count).await.unwrap(),
            expected_mail_count,
            "after {hour_count} hours"
        );
    }
}

#[tokio::test]
async fn feed_alert_tells_curator_the_source_and_error() {
    let fixture = AlertFixture::create().await;
    fixture.refresh_feed(503).await;

    fixture.run_job_after(25).await.unwrap();

    let message = &fixture.smtp_server.list_messages()[0];
    for expected_text in [
        "To: curator@example.com",
        "Subject: Irongall: the feed of Source 1 is failing",
        "503 Service Unavailable",
    ] {
        assert!(message.contains(expected_text), "{message}");
    }
}

#[tokio::test]
async fn recovered_feed_causes_no_mail() {
    let fixture = AlertFixture::create().await;

    fixture.refresh_feed(503).await;
    fixture.refresh_feed(304).await;

    assert_eq!(fixture.run_job_after(25).await.unwrap(), 0);
}

#[tokio::test]
async fn mails_again_when_feed_fails_after_recovery() {
    let fixture = AlertFixture::create().await;
    fixture.refresh_feed(503).await;
    fixture.run_job_after(25).await.unwrap();

    fixture.refresh_feed(304).await;
    fixture.refresh_feed(503).await;

    assert_eq!(fixture.run_job_after(25).await.unwrap(), 1);
}

#[tokio::test]
async fn mails_once_when_prompts_run_out_within_30_days() {
    let fixture = AlertFixture::create().await;
    fixture.publish_prompts(31).await;

    for (day_count, expected_mail_count) in [(0, 0), (1, 1), (2, 0), (40, 0)] {
        assert_eq!(
            fixture.run_job_after(day_count * 24).await.unwrap(),
            expected_mail_count,
            "after {day_count} days"
        );
    }
}

#[tokio::test]
async fn mails_again_when_added_prompts_run_out() {
    let fixture = AlertFixture::create().await;
    fixture.publish_prompts(10).await;
    fixture.run_job_after(0).await.unwrap();

    fixture.publish_prompts(100).await;

    assert_eq!(fixture.run_job_after(0).await.unwrap(), 0);
    assert_eq!(fixture.run_job_after(70 * 24).await.unwrap(), 1);
}

#[tokio::test]
async fn retries_alert_that_mail_server_refused() {
    let fixture = AlertFixture::create().await;
    fixture.publish_prompts(10).await;
    fixture.smtp_server.set_refusing(true);
    assert!(fixture.run_job_after(0).await.is_err());

    fixture.smtp_server.set_refusing(false);

    assert_eq!(fixture.run_job_after(1).await.unwrap(), 1);
}

#[tokio::test]
async fn instance_with_smtp_settings_checks_for_alerts_at_start() {
    let fixture = AlertFixture::create().await;
    fixture.publish_prompts(10).await;
    let settings = fixture.smtp_server.list_settings();

    let _instance = fixture.app.spawn_instance(&settings).await;

    wait_until(async || !fixture.smtp_server.list_messages().is_empty()).await;
    assert!(fixture.smtp_server.list_messages()[0].contains("prompts are running out"));
}
