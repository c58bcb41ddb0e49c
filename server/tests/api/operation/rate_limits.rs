use crate::support::{TestApp, TestRequest};

const ONE_INSTALL_PER_HOUR: (&str, &str) = ("RATE_LIMIT_INSTALLS_PER_HOUR", "1");
const LOOPBACK_PROXY: (&str, &str) = ("TRUSTED_PROXIES", "127.0.0.1");

/// Registers once with each `X-Forwarded-For` value and returns the statuses.
async fn register_with_headers(settings: &[(&str, &str)], header_values: &[&str]) -> Vec<u16> {
    let app = TestApp::spawn_with_settings(settings).await;
    let mut statuses = Vec::new();
    for &value in header_values {
        let request = app.post("/installs").header("x-forwarded-for", value);
        statuses.push(request.fetch().await.status);
    }
    statuses
}

#[tokio::test]
async fn limited_registration_says_when_to_retry() {
    let app = TestApp::spawn_with_settings(&[ONE_INSTALL_PER_HOUR]).await;
    app.register_install().await;

    let response = app.post("/installs").fetch().await;

    response.assert_error(429, "rate_limited");
    let delay_seconds: u32 = response.headers["retry-after"]
        .to_str()
        .unwrap()
        .parse()
        .unwrap();
    assert!((1..=3600).contains(&delay_seconds));
}

#[tokio::test]
async fn forged_header_evades_nothing_without_trusted_proxy() {
    let headers = ["203.0.113.1", "203.0.113.2"];

    let statuses = register_with_headers(&[ONE_INSTALL_PER_HOUR], &headers).await;

    assert_eq!(statuses, [200, 429]);
}

#[tokio::test]
async fn limits_each_client_behind_trusted_proxy() {
    let headers = ["203.0.113.1", "203.0.113.2", "203.0.113.1"];

    let statuses = register_with_headers(&[ONE_INSTALL_PER_HOUR, LOOPBACK_PROXY], &headers).await;

    assert_eq!(statuses, [200, 200, 429]);
}

#[tokio::test]
async fn forged_header_evades_nothing_behind_trusted_proxy() {
    let headers = [
        "198.51.100.1, 203.0.113.1",
        "198.51.100.2, 127.0.0.1, 203.0.113.1",
    ];

    let statuses = register_with_headers(&[ONE_INSTALL_PER_HOUR, LOOPBACK_PROXY], &headers).await;

    assert_eq!(statuses, [200, 429]);
}

#[tokio::test]
async fn addresses_in_one_ipv6_subnet_share_limit() {
    let headers = ["2001:db8:0:1::1", "2001:db8:0:1::2", "2001:db8:0:2::1"];

    let statuses = register_with_headers(&[ONE_INSTALL_PER_HOUR, LOOPBACK_PROXY], &headers).await;

    assert_eq!(statuses, [200, 429, 200]);
}

#[tokio::test]
async fn limits_authenticated_requests_by_install() {
    let app = TestApp::spawn_with_settings(&[("RATE_LIMIT_REQUESTS_PER_MINUTE", "1")]).await;
    let (token, other_token) = (app.register_install().await, app.register_install().await);
    app.get_entitlement(&token).await;

    let response = app.get("/entitlement").bearer_auth(&token).fetch().await;

    response.assert_error(429, "rate_limited");
    assert_eq!(app.get_entitlement(&other_token).await["premium"], false);
}
