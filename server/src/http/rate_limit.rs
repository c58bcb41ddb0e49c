use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr};
use std::num::NonZeroU32;
use std::sync::{Arc, Weak};
use std::time::Duration;

use actix_web::HttpRequest;
use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use super::client_address::{TrustedProxy, get_client_address};
use super::{ApiError, ErrorCode};
use crate::env_vars::EnvVars;

const DEFAULT_INSTALLS_PER_HOUR: NonZeroU32 = NonZeroU32::new(60).unwrap();
const DEFAULT_REQUESTS_PER_MINUTE: NonZeroU32 = NonZeroU32::new(120).unwrap();
const EVICTION_INTERVAL: Duration = Duration::from_secs(60);

/// One IPv6 client controls a whole /64.
const IPV6_CLIENT_MASK: Ipv6Addr = Ipv6Addr::from_bits(u128::MAX << 64);

pub struct RateLimitConfig {
    installs_per_hour: NonZeroU32,
    requests_per_minute: NonZeroU32,
    trusted_proxies: Vec<TrustedProxy>,
}

impl RateLimitConfig {
    pub fn from_env_vars(vars: &EnvVars) -> anyhow::Result<Self> {
        Ok(Self {
            installs_per_hour: vars
                .get("RATE_LIMIT_INSTALLS_PER_HOUR")?
                .unwrap_or(DEFAULT_INSTALLS_PER_HOUR),
            requests_per_minute: vars
                .get("RATE_LIMIT_REQUESTS_PER_MINUTE")?
                .unwrap_or(DEFAULT_REQUESTS_PER_MINUTE),
            trusted_proxies: vars.get_list("TRUSTED_PROXIES")?,
        })
    }
}

/// In-memory limits of one server instance.
pub struct RateLimiters {
    registrations: DefaultKeyedRateLimiter<Option<IpAddr>>,
    install_requests: DefaultKeyedRateLimiter<Uuid>,
    trusted_proxies: Vec<TrustedProxy>,
}

impl RateLimiters {
    /// Creates the limiters and a task that evicts their idle keys until they are dropped.
    pub fn start(config: RateLimitConfig) -> Arc<Self> {
        let limiters = Arc::new(Self {
            registrations: RateLimiter::keyed(Quota::per_hour(config.installs_per_hour)),
            install_requests: RateLimiter::keyed(Quota::per_minute(config.requests_per_minute)),
            trusted_proxies: config.trusted_proxies,
        });
        tokio::spawn(evict_idle_keys(Arc::downgrade(&limiters)));
        limiters
    }

    /// Counts one registration against the client address of `request`.
    pub fn check_registration(&self, request: &HttpRequest) -> Result<(), ApiError> {
        let key = get_client_address(request, &self.trusted_proxies).map(|address| match address {
            IpAddr::V4(_) => address,
            IpAddr::V6(address) => IpAddr::V6(address & IPV6_CLIENT_MASK),
        });
        check_limit(&self.registrations, &key)
    }

    /// Counts one authenticated request against `install_id`.
    pub fn check_install_request(&self, install_id: Uuid) -> Result<(), ApiError> {
        check_limit(&self.install_requests, &install_id)
    }
}

fn check_limit<Key: Clone + Eq + Hash>(
    limiter: &DefaultKeyedRateLimiter<Key>,
    key: &Key,
) -> Result<(), ApiError> {
    limiter.check_key(key).map_err(|denial| {
        ApiError::new(ErrorCode::RateLimited, "too many requests")
            .with_retry_after(denial.wait_time_from(limiter.clock().now()))
    })
}

async fn evict_idle_keys(limiters: Weak<RateLimiters>) {
    loop {
        tokio::time::sleep(EVICTION_INTERVAL).await;
        let Some(limiters) = limiters.upgrade() else {
            return;
        };
        limiters.registrations.retain_recent();
        limiters.install_requests.retain_recent();
    }
}
