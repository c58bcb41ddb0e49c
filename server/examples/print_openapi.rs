//! Prints the contents of `openapi.json`.

fn main() -> serde_json::Result<()> {
    println!("{}", irongall_server::http::render_openapi()?);
    Ok(())
}
