#[path = "../../../crates/pack/tests/pack/content_fixture.rs"]
mod content_fixture;
mod daily;
mod interruption;
mod pack;
mod publishing;
mod updates;
mod versions;

use irongall_dev_server::CURATOR_TOKEN;
use irongall_pack::{CuratedPack, CuratorClient};
use reqwest::RequestBuilder;
use reqwest::multipart::{Form, Part};
use serde_json::Value;

use crate::support::{TestApp, TestClient, TestRequest};
use content_fixture::ContentFixture;

/// Returns a valid pack, with a prompt for each day of 2028, whose first book has this `title`.
pub fn create_pack(title: &str) -> CuratedPack {
    let mut pack = ContentFixture::create().load_pack();
    title.clone_into(&mut pack.content.books[0].title);
    pack
}

/// Starts a server on which `create_pack("First")` is version 1.
pub async fn spawn_app_with_pack() -> TestApp {
    let app = TestApp::spawn().await;
    app.publish_pack(&create_pack("First")).await;
    app
}

impl TestClient {
    /// Builds an upload that has no token yet.
    fn build_upload(&self, json: Vec<u8>) -> RequestBuilder {
        self.post("/curator/packs")
            .multipart(Form::new().part("pack", Part::bytes(json)))
    }

    pub async fn publish_pack(&self, pack: &CuratedPack) -> Value {
        let upload = self.build_upload(serde_json::to_vec(pack).unwrap());
        upload.bearer_auth(CURATOR_TOKEN).fetch().await.expect_ok()
    }

    /// Calls the server through the client that `irongall-pack` uses.
    pub async fn call_as_curator<T: Send + 'static>(
        &self,
        call: impl FnOnce(CuratorClient) -> anyhow::Result<T> + Send + 'static,
    ) -> anyhow::Result<T> {
        let server_url = format!("http://{}", self.address);
        tokio::task::spawn_blocking(move || call(CuratorClient::new(&server_url, CURATOR_TOKEN)?))
            .await?
    }

    /// Returns the body of a 200 response to a new free install.
    pub async fn get_as_free_install(&self, path: &str) -> Value {
        let token = self.register_install().await;
        self.get(path).bearer_auth(token).fetch().await.expect_ok()
    }

    /// Asserts the served version, and the title that was given to [`create_pack`].
    async fn assert_served_pack(&self, expected_version: i32, expected_title: &str) {
        let pack = self.get_as_free_install("/content/pack").await;
        assert_eq!(pack["version"], expected_version);
        assert_eq!(pack["books"][0]["title"], expected_title);
    }
}
