//! The server as an operator meets it: start-up, shutdown, outages and hostile requests.

mod health;
