use crate::support::TestApp;

#[tokio::test]
async fn purchase_grants_premium_to_its_install_only() {
    let app = TestApp::spawn().await;
    let free_token = app.register_install().await;

    let premium_token = app.register_premium_install().await;

    assert_eq!(app.get_entitlement(&premium_token).await["premium"], true);
    assert_eq!(app.get_entitlement(&free_token).await["premium"], false);
}
