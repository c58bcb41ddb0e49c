use irongall_server::http::render_openapi;

#[test]
fn committed_document_matches_handlers() {
    assert!(
        include_str!("../../openapi.json")
            .lines()
            .eq(render_openapi().unwrap().lines()),
        "openapi.json is stale; in server/, run `cargo run --example print_openapi > openapi.json`"
    );
}
