use std::net::SocketAddr;
use std::time::Duration;

use reqwest::header::HeaderMap;
use reqwest::{Client, Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use super::contract::assert_matches_openapi;

/// Well under Actix's keep-alive of 5 s, so that no request is sent on a closing connection.
const POOL_IDLE_TIMEOUT: Duration = Duration::from_secs(1);

pub struct TestClient {
    pub address: SocketAddr,
    http_client: Client,
}

impl TestClient {
    pub fn new(address: SocketAddr) -> Self {
        // Plain HTTP needs no root certificates, and loading the system's is slow.
        let http_client = Client::builder()
            .no_proxy()
            .pool_idle_timeout(POOL_IDLE_TIMEOUT)
            .tls_certs_only([])
            .build()
            .unwrap();
        Self {
            address,
            http_client,
        }
    }

    pub fn request(&self, method: Method, path: &str) -> RequestBuilder {
        self.http_client
            .request(method, format!("http://{}{path}", self.address))
    }

    pub fn get(&self, path: &str) -> RequestBuilder {
        self.request(Method::GET, path)
    }

    pub fn post(&self, path: &str) -> RequestBuilder {
        self.request(Method::POST, path)
    }

    /// Returns the token of a new free install.
    pub async fn register_install(&self) -> String {
        let body = self.post("/installs").fetch().await.expect_ok();
        body["installToken"].as_str().unwrap().to_owned()
    }

    /// Returns the token of a new install with a subscription from the fake verifier.
    pub async fn register_premium_install(&self) -> String {
        let token = self.register_install().await;
        let proof = format!("dev:{}:monthly:active", Uuid::new_v4());
        self.submit_purchase(&token, "app_store", &proof)
            .await
            .expect_ok();
        token
    }

    pub async fn submit_passage(&self, token: &str, passage: &str) -> TestResponse {
        let body = json!({ "passage": passage, "installToken": token });
        self.post("/analysis")
            .bearer_auth(token)
            .json(&body)
            .fetch()
            .await
    }

    pub async fn submit_purchase(&self, token: &str, store: &str, proof: &str) -> TestResponse {
        let body = json!({ "store": store, "purchaseToken": proof });
        self.post("/entitlement")
            .bearer_auth(token)
            .json(&body)
            .fetch()
            .await
    }

    pub async fn get_entitlement(&self, token: &str) -> Value {
        self.get("/entitlement")
            .bearer_auth(token)
            .fetch()
            .await
            .expect_ok()
    }
}

pub trait TestRequest {
    /// Sends the request, reads the response, and asserts that `openapi.json` describes it.
    async fn fetch(self) -> TestResponse;
}

impl TestRequest for RequestBuilder {
    async fn fetch(self) -> TestResponse {
        let (client, request) = self.build_split();
        let request = request.unwrap();
        let (method, url) = (request.method().clone(), request.url().clone());

        let response = client.execute(request).await.unwrap();
        let (status, headers) = (response.status().as_u16(), response.headers().clone());
        let body = match response.text().await.unwrap().as_str() {
            "" => Value::Null,
            text => serde_json::from_str(text)
                .unwrap_or_else(|_| panic!("the {status} response is not JSON: {text}")),
        };
        assert_matches_openapi(&method, url.path(), status, &body);
        TestResponse {
            status,
            headers,
            body,
        }
    }
}

#[derive(Debug)]
pub struct TestResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Value::Null` when the response has no body.
    pub body: Value,
}

impl TestResponse {
    /// Asserts that the status is 200 and returns the body.
    #[track_caller]
    pub fn expect_ok(self) -> Value {
        assert_eq!(self.status, 200, "{}", self.body);
        self.body
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        let actual = (self.status, self.body["code"].as_str());
        assert_eq!(
            actual,
            (expected_status, Some(expected_code)),
            "{}",
            self.body
        );
    }
}
