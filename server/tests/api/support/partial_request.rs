use std::net::SocketAddr;

use reqwest::Method;
use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, AsyncWriteExt, BufReader};
use tokio::net::TcpStream;

use super::contract::assert_matches_openapi;

/// A POST whose head has been sent and whose body the test sends, or withholds, itself.
pub struct PartialRequest {
    stream: BufReader<TcpStream>,
    path: String,
}

impl PartialRequest {
    /// Returns once the server has accepted the head with `100 Continue`.
    pub async fn send_head(
        address: SocketAddr,
        path: &str,
        token: &str,
        content_type: &str,
        content_length: usize,
    ) -> Self {
        let head = format!(
            "POST {path} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {token}\r\n\
             Content-Type: {content_type}\r\nContent-Length: {content_length}\r\n\
             Expect: 100-continue\r\nConnection: close\r\n\r\n"
        );
        let mut stream = BufReader::new(TcpStream::connect(address).await.unwrap());
        stream.write_all(head.as_bytes()).await.unwrap();
        let mut request = Self {
            stream,
            path: path.to_owned(),
        };
        assert_eq!(request.read_status().await, 100);
        request
    }

    pub async fn send_body(&mut self, body: &str) {
        self.stream.write_all(body.as_bytes()).await.unwrap();
    }

    /// Reads the status and the body, and asserts that `openapi.json` describes them.
    pub async fn read_response(mut self) -> (u16, Value) {
        let status = self.read_status().await;
        let mut text = String::new();
        self.stream.read_to_string(&mut text).await.unwrap();
        let body = serde_json::from_str(&text).unwrap();
        assert_matches_openapi(&Method::POST, &self.path, status, &body);
        (status, body)
    }

    /// Consumes one response head and returns its status.
    async fn read_status(&mut self) -> u16 {
        let mut head = String::new();
        while !head.ends_with("\r\n\r\n") {
            let byte_count = self.stream.read_line(&mut head).await.unwrap();
            assert_ne!(byte_count, 0, "the connection closed without a response");
        }
        head.split(' ').nth(1).unwrap().parse().unwrap()
    }
}
