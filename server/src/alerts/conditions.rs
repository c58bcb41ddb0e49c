use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use irongall_pack::Prompt;
use sqlx::PgPool;

use crate::content::load_current_pack;
use crate::news::{FailingFeed, list_feeds_failing_since};

const FEED_FAILURE_THRESHOLD: TimeDelta = TimeDelta::days(1);
const PROMPT_WARNING_DAYS: usize = 30;

pub struct Alert {
    /// Stays the same for as long as one occurrence of the condition lasts.
    pub key: String,
    pub subject: String,
    pub body: String,
}

/// Lists an alert for each condition that holds at `now`.
pub async fn list_active_alerts(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<Vec<Alert>> {
    let failing_feeds = list_feeds_failing_since(pool, now - FEED_FAILURE_THRESHOLD).await?;
    let date_without_prompt = load_current_pack(pool)
        .await?
        .and_then(|pack| find_date_without_prompt(&pack.content.prompts, now.date_naive()));

    let feed_alerts = failing_feeds.into_iter().map(create_feed_alert);
    Ok(feed_alerts
        .chain(date_without_prompt.map(create_prompt_alert))
        .collect())
}

/// Looks for the first gap rather than the last date, since 29 February is dated years ahead.
fn find_date_without_prompt(prompts: &[Prompt], today: NaiveDate) -> Option<NaiveDate> {
    today
        .iter_days()
        .take(PROMPT_WARNING_DAYS + 1)
        .find(|date| prompts.iter().all(|prompt| prompt.date != *date))
}

fn create_feed_alert(feed: FailingFeed) -> Alert {
    let FailingFeed {
        source,
        failing_since,
        last_error,
    } = feed;
    Alert {
        key: format!("feed_failing:{source}:{}", failing_since.timestamp_micros()),
        subject: format!("Irongall: the feed of {source} is failing"),
        body: format!(
            "Every attempt to read the feed of {source} has failed since {}.\n\
             Its earlier headlines are still shown.\n\n\
             Last error: {last_error}\n",
            failing_since.format("%-d %B %Y, %R UTC"),
        ),
    }
}

fn create_prompt_alert(date_without_prompt: NaiveDate) -> Alert {
    Alert {
        key: "prompts_running_out".to_owned(),
        subject: "Irongall: the daily prompts are running out".to_owned(),
        body: format!(
            "No prompt is dated {}.\n\
             Writers will see the prompt of another year on that day.\n\n\
             Add prompts under content/prompts/ and publish the pack.\n",
            date_without_prompt.format("%-d %B %Y"),
        ),
    }
}

#[cfg(test)]
mod tests {
    use irongall_pack::Scene;

    use super::*;

    #[test]
    fn later_leap_day_prompt_does_not_hide_gap() {
        let prompts = ["2027-12-30", "2027-12-31", "2028-02-29"].map(|date| Prompt {
            id: date.to_owned(),
            date: date.parse().unwrap(),
            text: "Text.".to_owned(),
            scene: Scene::Sea,
        });

        let date = find_date_without_prompt(&prompts, prompts[0].date);

        assert_eq!(date, NaiveDate::from_ymd_opt(2028, 1, 1));
    }
}
