//! Start-up, shutdown, outages and invalid requests.

mod caching;
mod database_outage;
mod development_middleware;
mod invalid_requests;
mod jobs;
mod process;
mod rate_limits;
