use actix_web::get;
use actix_web::web::{Data, Json, Query};
use chrono::{Datelike, NaiveDate};
use irongall_pack::{Event, NewsItem, Prompt};
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::{IntoParams, ToSchema};

use super::PackCache;
use crate::http::{ApiError, ErrorCode};
use crate::installs::Install;
use crate::news::list_visible_news;

#[derive(Deserialize, IntoParams)]
struct DailyQuery {
    /// The device's local date.
    date: NaiveDate,
}

#[derive(Default, Serialize, ToSchema)]
struct DailyResponse {
    /// Absent before the first pack is published.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    prompt: Option<Prompt>,
    /// In order of year.
    events: Vec<Event>,
    /// The latest news, newest first, whatever the date. It replaces the pack's `news`.
    news: Vec<NewsItem>,
}

/// Returns the prompt and the events for a date, and the latest news.
#[utoipa::path(
    security(("install_token" = [])),
    params(DailyQuery),
    responses((status = OK, description = "The items, which are the same for both tiers.", body = DailyResponse)),
)]
#[get("/daily")]
pub async fn get_daily_items(
    _install: Install,
    pool: Data<PgPool>,
    cache: Data<PackCache>,
    query: Query<DailyQuery>,
) -> Result<Json<DailyResponse>, ApiError> {
    // chrono also parses signed years, such as -9999.
    if !(1..=9999).contains(&query.date.year()) {
        return Err(ApiError::new(
            ErrorCode::InvalidRequest,
            "date must have the form YYYY-MM-DD",
        ));
    }
    let mut response = DailyResponse {
        news: list_visible_news(pool.get_ref()).await?,
        ..DailyResponse::default()
    };
    if let Some(pack) = cache.get_pack().await {
        response.prompt = select_prompt(&pack.prompts, query.date).cloned();
        response.events = select_events(&pack.events, query.date);
    }
    Ok(Json(response))
}

/// Selects the prompt dated `date`, or else the latest prompt with the same month and day.
fn select_prompt(prompts: &[Prompt], date: NaiveDate) -> Option<&Prompt> {
    prompts
        .iter()
        .filter(|prompt| (prompt.date.month(), prompt.date.day()) == (date.month(), date.day()))
        .max_by_key(|prompt| (prompt.date == date, prompt.date))
}

fn select_events(events: &[Event], date: NaiveDate) -> Vec<Event> {
    let month_day = date.format("%m-%d").to_string();
    events
        .iter()
        .filter(|event| event.month_day == month_day)
        .cloned()
        .collect()
}
