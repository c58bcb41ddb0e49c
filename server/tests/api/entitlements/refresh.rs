//! How a recorded subscription follows its store over time.

use chrono::{DateTime, Utc};
use irongall_server::entitlements::refresh_open_subscriptions;
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use super::google_play_mock::MockGooglePlay;
use super::{create_store_clients, spawn_with_store_clients};
use crate::support::{PASSAGE, TestApp};

/// An install that has submitted a Google Play purchase.
struct Subscriber {
    store: MockGooglePlay,
    app: TestApp,
    token: String,
}

impl Subscriber {
    async fn create(state: &str) -> Self {
        Self::create_with_store(MockGooglePlay::start().await, state).await
    }

    async fn create_with_store(store: MockGooglePlay, state: &str) -> Self {
        store.report_state(state).await;
        let app = spawn_with_store_clients(store.list_settings()).await;
        let token = app.register_install().await;
        app.submit_purchase(&token, "google_play", store.purchase_token)
            .await
            .expect_ok();
        Self { store, app, token }
    }

    async fn get_entitlement(&self) -> Value {
        self.app.get_entitlement(&self.token).await
    }

    async fn submit_from_another_install(&self) -> Value {
        self.store.report_state("ACTIVE").await;
        let token = self.app.register_install().await;
        self.app
            .submit_purchase(&token, "google_play", self.store.purchase_token)
            .await
            .expect_ok()
    }

    /// Moves the last store check to `age`, a PostgreSQL interval, before now.
    async fn set_verification_age(&self, age: &str) {
        sqlx::query("UPDATE subscriptions SET verified_at = now() - $1::interval")
            .bind(age)
            .execute(&self.app.database.pool)
            .await
            .unwrap();
    }

    async fn start_store_outage(&self) {
        self.store.set_response(ResponseTemplate::new(503)).await;
    }

    async fn run_daily_job(&self) -> anyhow::Result<()> {
        let verifiers = create_store_clients(self.store.list_settings()).await;
        refresh_open_subscriptions(self.app.database.pool.clone(), verifiers).await
    }
}

#[tokio::test]
async fn read_returns_refunded_subscription_to_free() {
    let subscriber = Subscriber::create("ACTIVE").await;
    subscriber.set_verification_age("2 minutes").await;

    subscriber.store.report_state("EXPIRED").await;

    assert_eq!(subscriber.get_entitlement().await["premium"], false);
}

#[tokio::test]
async fn read_does_not_repeat_recent_check() {
    let subscriber = Subscriber::create("ACTIVE").await;

    subscriber.get_entitlement().await;

    assert_eq!(subscriber.store.list_request_paths("GET").await.len(), 1);
}

#[tokio::test]
async fn outage_keeps_premium_for_seven_days() {
    let subscriber = Subscriber::create("ACTIVE").await;
    subscriber.start_store_outage().await;

    for (age, expected_premium) in [("6 days 22 hours", true), ("7 days 2 hours", false)] {
        subscriber.set_verification_age(age).await;
        assert_eq!(
            subscriber.get_entitlement().await["premium"],
            expected_premium
        );
        let analysis = subscriber
            .app
            .submit_passage(&subscriber.token, PASSAGE)
            .await
            .expect_ok();
        assert_eq!(
            analysis["remainingAnalysisCount"].is_null(),
            expected_premium
        );
    }
}

#[tokio::test]
async fn outage_does_not_advance_last_verified() {
    let subscriber = Subscriber::create("ACTIVE").await;
    subscriber.start_store_outage().await;
    subscriber.set_verification_age("3 days 2 hours").await;

    let entitlement = subscriber.get_entitlement().await;

    let last_verified: DateTime<Utc> = entitlement["lastVerified"]
        .as_str()
        .unwrap()
        .parse()
        .unwrap();
    assert_eq!((Utc::now() - last_verified).num_days(), 3);
}

#[tokio::test]
async fn outage_across_renewal_date_keeps_premium() {
    let subscriber = Subscriber::create("ACTIVE").await;
    subscriber.start_store_outage().await;
    subscriber.set_verification_age("2 days").await;

    subscriber
        .app
        .database
        .execute_sql("UPDATE subscriptions SET expires_at = now() - interval '1 day'")
        .await;

    assert_eq!(subscriber.get_entitlement().await["premium"], true);
}

#[tokio::test]
async fn premium_returns_when_long_outage_ends() {
    let subscriber = Subscriber::create("ACTIVE").await;

    subscriber.set_verification_age("30 days").await;

    assert_eq!(subscriber.get_entitlement().await["premium"], true);
}

#[tokio::test]
async fn daily_job_records_refund() {
    let subscriber = Subscriber::create("ACTIVE").await;
    subscriber.store.report_state("EXPIRED").await;

    subscriber.run_daily_job().await.unwrap();

    assert_eq!(subscriber.get_entitlement().await["premium"], false);
}

#[tokio::test]
async fn daily_job_activates_and_acknowledges_completed_pending_purchase() {
    let subscriber = Subscriber::create("PENDING").await;
    subscriber.store.report_state("ACTIVE").await;

    subscriber.run_daily_job().await.unwrap();

    assert!(subscriber.store.has_received_acknowledgement().await);
    assert_eq!(subscriber.get_entitlement().await["premium"], true);
}

#[tokio::test]
async fn failed_acknowledgement_grants_premium_and_is_retried() {
    let mut store = MockGooglePlay::start().await;
    store.acknowledgement_response = ResponseTemplate::new(500);
    let subscriber = Subscriber::create_with_store(store, "ACTIVE").await;
    assert_eq!(subscriber.get_entitlement().await["premium"], true);
    subscriber.store.report_state("ACTIVE").await;

    subscriber.run_daily_job().await.unwrap();

    assert!(subscriber.store.has_received_acknowledgement().await);
}

#[tokio::test]
async fn daily_job_continues_past_failed_check_and_reports_it() {
    let mut subscriber = Subscriber::create("ACTIVE").await;
    // The store now answers 404 for the subscriber's token, which the job checks first.
    subscriber.store.purchase_token = "second-token";
    subscriber.submit_from_another_install().await;

    let error = subscriber.run_daily_job().await.unwrap_err();

    assert_eq!(error.to_string(), "1 of 2 subscriptions were not refreshed");
    let paths = subscriber.store.list_request_paths("GET").await;
    assert!(paths.last().unwrap().ends_with("second-token"));
    assert_eq!(subscriber.get_entitlement().await["premium"], true);
}

#[tokio::test]
async fn gone_token_ends_subscription_and_polling() {
    let subscriber = Subscriber::create("ACTIVE").await;
    subscriber
        .store
        .set_response(ResponseTemplate::new(410))
        .await;

    subscriber.run_daily_job().await.unwrap();
    subscriber.run_daily_job().await.unwrap();

    assert_eq!(subscriber.get_entitlement().await["premium"], false);
    assert_eq!(subscriber.store.list_request_paths("GET").await.len(), 1);
}

/// Buys the yearly plan on another install, which replaces the subscriber's purchase token.
async fn change_to_yearly_plan(subscriber: &mut Subscriber) {
    let store = &mut subscriber.store;
    store.purchase["linkedPurchaseToken"] = store.purchase_token.into();
    store.purchase_token = "yearly-token";
    store.set_line_item_field("offerDetails", json!({ "basePlanId": "yearly" }));
    subscriber.submit_from_another_install().await;
}

#[tokio::test]
async fn plan_change_moves_installs_to_new_token() {
    let mut subscriber = Subscriber::create("ACTIVE").await;

    change_to_yearly_plan(&mut subscriber).await;

    assert_eq!(subscriber.get_entitlement().await["plan"], "yearly");
}

#[tokio::test]
async fn replaced_token_grants_nothing_even_if_reported_active() {
    let mut subscriber = Subscriber::create("ACTIVE").await;
    let replaced_token = subscriber.store.purchase_token;
    change_to_yearly_plan(&mut subscriber).await;
    subscriber.store.purchase_token = replaced_token;
    subscriber.store.purchase["linkedPurchaseToken"] = Value::Null;

    let entitlement = subscriber.submit_from_another_install().await;

    assert_eq!(entitlement["premium"], false);
}

#[tokio::test]
async fn replaced_token_grants_nothing_after_successor_is_checked_again() {
    let mut subscriber = Subscriber::create("ACTIVE").await;
    let replaced_token = subscriber.store.purchase_token;
    change_to_yearly_plan(&mut subscriber).await;
    let successor_token = subscriber.store.purchase_token;
    subscriber.store.purchase_token = replaced_token;
    subscriber.store.report_state("EXPIRED").await;
    let token = subscriber.app.register_install().await;
    subscriber
        .app
        .submit_purchase(&token, "google_play", replaced_token)
        .await
        .expect_ok();

    subscriber.store.purchase_token = successor_token;
    subscriber.store.report_state("ACTIVE").await;
    subscriber.run_daily_job().await.unwrap();

    assert_eq!(
        subscriber.app.get_entitlement(&token).await["premium"],
        false
    );
}
