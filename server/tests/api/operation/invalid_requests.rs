//! Each test covers every operation in the OpenAPI document to which it applies, and `fetch`
//! checks every response against that document.

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use irongall_dev_server::CURATOR_TOKEN;
use reqwest::{Method, RequestBuilder};

use crate::support::{Operation, PartialRequest, TestApp, TestRequest, list_operations};

const JSON: &str = "application/json";
const MULTIPART: &str = "multipart/form-data; boundary=b";
const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

impl Operation {
    fn requires_scheme(&self, scheme: &str) -> bool {
        self.definition["security"][0].get(scheme).is_some()
    }

    fn has_body(&self) -> bool {
        self.definition["requestBody"].is_object()
    }

    fn accepts_json(&self) -> bool {
        self.definition["requestBody"]["content"]
            .get(JSON)
            .is_some()
    }

    /// Returns the path with `value` in place of each path parameter.
    fn format_path(&self, value: &str) -> String {
        let segments = self.pattern.split('/');
        let segments: Vec<_> = segments
            .map(|segment| {
                if segment.starts_with('{') {
                    value
                } else {
                    segment
                }
            })
            .collect();
        segments.join("/")
    }

    fn build_request(&self, app: &TestApp) -> RequestBuilder {
        app.request(self.method.clone(), &self.format_path("1"))
    }

    async fn create_valid_token(&self, app: &TestApp) -> String {
        if self.requires_scheme("curator_token") {
            CURATOR_TOKEN.to_owned()
        } else {
            app.register_install().await
        }
    }

    async fn send_head(&self, app: &TestApp, token: &str, content_length: usize) -> PartialRequest {
        let path = self.format_path("1");
        let content_type = if self.accepts_json() { JSON } else { MULTIPART };
        PartialRequest::send_head(app.address, &path, token, content_type, content_length).await
    }
}

#[tokio::test]
async fn unknown_path_is_404() {
    let app = TestApp::spawn().await;

    app.get("/unknown")
        .fetch()
        .await
        .assert_error(404, "not_found");
}

#[tokio::test]
async fn unsupported_method_is_405() {
    let app = TestApp::spawn().await;

    for operation in list_operations() {
        let request = app.request(Method::TRACE, &operation.format_path("1"));
        request
            .fetch()
            .await
            .assert_error(405, "method_not_allowed");
    }
}

#[tokio::test]
async fn missing_or_wrong_token_is_401() {
    let app = TestApp::spawn().await;
    let install_token = app.register_install().await;
    let (_, claims_and_signature) = install_token.split_once('.').unwrap();
    let (claims, _) = claims_and_signature.split_once('.').unwrap();
    let unsigned_header = BASE64_URL_SAFE_NO_PAD.encode(r#"{"alg":"none"}"#);
    let public_paths = ["/health", "/installs"];

    for operation in
        list_operations().filter(|operation| !public_paths.contains(&operation.pattern))
    {
        let other_role_token = if operation.requires_scheme("install_token") {
            CURATOR_TOKEN
        } else {
            &install_token
        };
        operation
            .build_request(&app)
            .fetch()
            .await
            .assert_error(401, "unauthorized");
        for authorization in [
            "Bearer",
            "Bearer not.a.token",
            "Basic dXNlcjpwYXNzd29yZA==",
            &format!("Bearer {unsigned_header}.{claims}."),
            &format!("Bearer {other_role_token}"),
        ] {
            let request = operation
                .build_request(&app)
                .header("authorization", authorization);
            request.fetch().await.assert_error(401, "unauthorized");
        }
    }
}

#[tokio::test]
async fn malformed_body_is_400() {
    let app = TestApp::spawn().await;
    let deeply_nested = "[".repeat(10_000);
    let cases: [(&str, &[u8]); 12] = [
        (JSON, b""),
        (JSON, b"{"),
        (JSON, b"{}"),
        (JSON, b"null"),
        (JSON, b"{\"passage\":\"\xff\xfe\"}"),
        (
            JSON,
            br#"{"passage":1,"installToken":2,"store":"other","purchaseToken":3}"#,
        ),
        (JSON, br#"{"passage":"\ud83d"}"#),
        (JSON, br#"{"passage":1e999}"#),
        (JSON, deeply_nested.as_bytes()),
        ("text/plain", b"text"),
        ("multipart/form-data", b"no boundary"),
        (MULTIPART, b"--b\r\ntruncated"),
    ];

    for operation in list_operations().filter(Operation::has_body) {
        let token = operation.create_valid_token(&app).await;
        for (content_type, body) in cases {
            let request = operation
                .build_request(&app)
                .bearer_auth(&token)
                .header("content-type", content_type);
            request
                .body(body.to_vec())
                .fetch()
                .await
                .assert_error(400, "invalid_request");
        }
    }
}

#[tokio::test]
async fn malformed_parameter_is_400_or_404() {
    let app = TestApp::spawn().await;

    for operation in list_operations() {
        let token = operation.create_valid_token(&app).await;
        for parameter in operation.definition["parameters"]
            .as_array()
            .into_iter()
            .flatten()
        {
            for value in [
                "%00",
                "%FF",
                "'%3B--",
                "99999999999999999999",
                "-9999-01-01",
            ] {
                let name = parameter["name"].as_str().unwrap();
                let path = format!("{}?{name}={value}", operation.format_path(value));
                let response = app
                    .request(operation.method.clone(), &path)
                    .bearer_auth(&token)
                    .fetch()
                    .await;
                assert!(matches!(response.status, 400 | 404), "{path}: {response:?}");
            }
        }
    }
}

#[tokio::test]
async fn oversized_json_body_is_413_before_it_is_sent() {
    let app = TestApp::spawn().await;

    for operation in list_operations().filter(Operation::accepts_json) {
        let token = operation.create_valid_token(&app).await;
        let request = operation
            .send_head(&app, &token, MAX_JSON_BODY_BYTES + 1)
            .await;

        let (status, body) = request.read_response().await;
        assert_eq!(
            (status, body["code"].as_str()),
            (413, Some("payload_too_large"))
        );
    }
}

#[tokio::test]
async fn stalled_body_is_408() {
    let app = TestApp::spawn().await;
    // A second instance, so that the short timeout does not apply to registration.
    let instance = app
        .spawn_instance(&[("REQUEST_TIMEOUT_SECONDS", "1")])
        .await;
    let mut requests = Vec::new();
    for operation in list_operations().filter(Operation::has_body) {
        let token = operation.create_valid_token(&app).await;
        requests.push(
            operation
                .send_head(&instance, &token, MAX_JSON_BODY_BYTES)
                .await,
        );
    }

    for request in requests {
        let (status, body) = request.read_response().await;
        assert_eq!(
            (status, body["code"].as_str()),
            (408, Some("request_timeout"))
        );
    }
}
