use std::time::Duration;

use anyhow::{Context, bail, ensure};
use reqwest::Method;
use reqwest::blocking::multipart::{Form, Part};
use reqwest::blocking::{Client, RequestBuilder, Response};
use serde::Deserialize;
use url::{Host, Url};

use crate::{CuratedPack, CuratorNewsItem, MAX_UPLOAD_BYTES, PackVersion, PublishResponse};

/// Long enough to upload the largest pack over a slow connection.
const REQUEST_TIMEOUT: Duration = Duration::from_secs(300);
const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);

#[derive(Deserialize)]
struct ErrorResponse {
    message: String,
}

/// Calls the server's `/curator/*` endpoints. Every method blocks.
pub struct CuratorClient {
    http_client: Client,
    server_url: Url,
    token: String,
}

impl CuratorClient {
    pub fn new(server_url: &str, token: &str) -> anyhow::Result<Self> {
        Ok(Self {
            server_url: parse_server_url(server_url)?,
            token: token.trim().to_owned(),
            http_client: Client::builder()
                .timeout(REQUEST_TIMEOUT)
                .connect_timeout(CONNECT_TIMEOUT)
                .build()?,
        })
    }

    pub fn publish_pack(&self, pack: &CuratedPack) -> anyhow::Result<PublishResponse> {
        let json = serde_json::to_vec(pack)?;
        ensure!(
            json.len() <= MAX_UPLOAD_BYTES,
            "the pack is {} bytes; the limit is {MAX_UPLOAD_BYTES}",
            json.len()
        );
        let part = Part::bytes(json)
            .file_name("pack.json")
            .mime_str("application/json")?;
        let request = self
            .build_request(Method::POST, "packs")
            .multipart(Form::new().part("pack", part));
        Ok(send_request(request)?.json()?)
    }

    pub fn list_versions(&self) -> anyhow::Result<Vec<PackVersion>> {
        Ok(send_request(self.build_request(Method::GET, "packs"))?.json()?)
    }

    pub fn restore_version(&self, version: u32) -> anyhow::Result<PublishResponse> {
        let path = format!("packs/{version}/restore");
        Ok(send_request(self.build_request(Method::POST, &path))?.json()?)
    }

    pub fn list_news(&self) -> anyhow::Result<Vec<CuratorNewsItem>> {
        Ok(send_request(self.build_request(Method::GET, "news"))?.json()?)
    }

    pub fn set_news_hidden(&self, id: u64, hidden: bool) -> anyhow::Result<()> {
        let method = if hidden { Method::PUT } else { Method::DELETE };
        send_request(self.build_request(method, &format!("news/{id}/hidden")))?;
        Ok(())
    }

    fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let base_url = self.server_url.as_str().trim_end_matches('/');
        self.http_client
            .request(method, format!("{base_url}/curator/{path}"))
            .bearer_auth(&self.token)
    }
}

/// Accepts https, and http on loopback only, so that the token never crosses a network unencrypted.
fn parse_server_url(text: &str) -> anyhow::Result<Url> {
    let url = Url::parse(text).with_context(|| format!("SERVER_URL {text:?} is not a URL"))?;
    let is_loopback = match url.host() {
        Some(Host::Ipv4(address)) => address.is_loopback(),
        Some(Host::Ipv6(address)) => address.is_loopback(),
        host => host == Some(Host::Domain("localhost")),
    };
    ensure!(
        url.scheme() == "https" || (url.scheme() == "http" && is_loopback),
        "SERVER_URL {text:?} must start with https:// (or http:// for a loopback host)"
    );
    Ok(url)
}

fn send_request(request: RequestBuilder) -> anyhow::Result<Response> {
    let response = request.send()?;
    let status = response.status();
    if status.is_success() {
        return Ok(response);
    }
    match response.json() {
        Ok(ErrorResponse { message }) => bail!("the server answered {status}: {message}"),
        Err(_) => bail!("the server answered {status}"),
    }
}

#[cfg(test)]
mod tests {
    use super::parse_server_url;

    #[test]
    fn accepts_https_and_loopback_http() {
        for url in [
            "https://api.example.com",
            "http://localhost:8080",
            "http://127.0.0.1",
            "http://[::1]:8080",
        ] {
            assert!(parse_server_url(url).is_ok(), "{url}");
        }
    }

    #[test]
    fn rejects_unencrypted_remote_url() {
        for url in [
            "http://api.example.com",
            "http://192.0.2.1",
            "localhost:8080",
        ] {
            assert!(parse_server_url(url).is_err(), "{url}");
        }
    }
}
