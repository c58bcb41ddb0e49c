use chrono::{DateTime, Days, NaiveDate, Utc};
use chrono_tz::Tz;
use sqlx::PgPool;
use uuid::Uuid;

use crate::http::{ApiError, ErrorCode};
use crate::installs::UnknownInstall;

const FREE_ANALYSES_PER_DAY: i32 = 3;

/// Two days after a date in UTC, that date has ended in every time zone.
const QUOTA_RETENTION: Days = Days::new(2);

/// The terms on which an install gets one analysis.
#[derive(Debug, Clone, Copy)]
pub enum QuotaGrant {
    Premium,
    Free { remaining_count: i32 },
}

/// Returns the date of `now` in the IANA zone `time_zone`. An unknown zone counts as UTC, so that a
/// phone with a newer zone database than the server's is still served.
pub fn get_local_day(now: DateTime<Utc>, time_zone: Option<&str>) -> NaiveDate {
    let time_zone = time_zone
        .and_then(|name| name.parse().ok())
        .unwrap_or(Tz::UTC);
    now.with_timezone(&time_zone).date_naive()
}

/// Reads the install's tier and, if it is free, counts one analysis, in one atomic statement.
///
/// A `day` before the install's recorded day counts against the recorded day, so alternating
/// between time zones does not reset the count.
pub async fn consume_quota(
    pool: &PgPool,
    install_id: Uuid,
    day: NaiveDate,
) -> Result<QuotaGrant, ApiError> {
    let row = sqlx::query!(
        r#"
        WITH install AS (
            SELECT id, EXISTS (SELECT FROM entitlements WHERE install_id = $1 AND premium) AS premium
            FROM installs
            WHERE id = $1
        ), consumed AS (
            INSERT INTO analysis_quotas AS quota (install_id, day, used_count)
            SELECT id, $2, 1 FROM install WHERE NOT premium
            ON CONFLICT (install_id) DO UPDATE
            SET day = GREATEST(quota.day, EXCLUDED.day),
                used_count = CASE WHEN EXCLUDED.day > quota.day THEN 1 ELSE quota.used_count + 1 END
            WHERE EXCLUDED.day > quota.day OR quota.used_count < $3
            RETURNING used_count
        )
        SELECT premium AS "premium!", (SELECT used_count FROM consumed) AS "used_count?"
        FROM install
        "#,
        install_id,
        day,
        FREE_ANALYSES_PER_DAY,
    )
    .fetch_optional(pool)
    .await?
    .ok_or(UnknownInstall)?;

    if row.premium {
        return Ok(QuotaGrant::Premium);
    }
    let used_count = row.used_count.ok_or_else(|| {
        let message = format!("the free tier allows {FREE_ANALYSES_PER_DAY} analyses a day");
        ApiError::new(ErrorCode::QuotaExceeded, message)
    })?;
    Ok(QuotaGrant::Free {
        remaining_count: FREE_ANALYSES_PER_DAY - used_count,
    })
}

/// Deletes the quota rows that can no longer limit any request.
pub async fn delete_old_quotas(pool: PgPool) -> anyhow::Result<()> {
    let cutoff_day = Utc::now().date_naive() - QUOTA_RETENTION;
    sqlx::query!("DELETE FROM analysis_quotas WHERE day <= $1", cutoff_day)
        .execute(&pool)
        .await?;
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_local_day(time_zone: Option<&str>) -> String {
        get_local_day("2027-01-08T23:30:00Z".parse().unwrap(), time_zone).to_string()
    }

    #[test]
    fn day_follows_time_zone() {
        assert_eq!(format_local_day(Some("Asia/Tokyo")), "2027-01-09");
    }

    #[test]
    fn day_defaults_to_utc() {
        assert_eq!(format_local_day(None), "2027-01-08");
    }

    #[test]
    fn unknown_time_zone_counts_as_utc() {
        assert_eq!(format_local_day(Some("Atlantic/Hy_Brasil")), "2027-01-08");
    }
}
