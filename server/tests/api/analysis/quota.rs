use futures_util::future::join_all;

use crate::support::{PASSAGE, TestApp};

#[tokio::test]
async fn grants_exactly_three_of_fifty_simultaneous_requests() {
    let app = TestApp::spawn().await;
    let token = app.register_install().await;

    let responses = join_all((0..50).map(|_| app.submit_passage(&token, PASSAGE))).await;

    let (granted, denied): (Vec<_>, Vec<_>) = responses
        .iter()
        .partition(|response| response.status == 200);
    assert_eq!(granted.len(), 3);
    for response in denied {
        response.assert_error(429, "quota_exceeded");
    }
}
