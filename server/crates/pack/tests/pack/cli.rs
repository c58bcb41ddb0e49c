use std::process::{Command, Output};

use serde_json::{Value, json};

use crate::content_fixture::{ContentFixture, LOCKED_MARKER};

fn run_command(arguments: &[&str], fixture: &ContentFixture) -> Output {
    Command::new(env!("CARGO_BIN_EXE_irongall-pack"))
        .args(arguments)
        .arg(fixture.path())
        .env_clear()
        .output()
        .unwrap()
}

#[test]
fn validate_prints_item_counts() {
    let output = run_command(&["validate"], &ContentFixture::create());

    assert!(output.status.success());
    assert!(String::from_utf8_lossy(&output.stdout).contains("26  folklore"));
}

#[test]
fn validate_fails_with_the_file_and_field() {
    let fixture = ContentFixture::create();
    fixture.replace_text("books/book-1.md", "author: Author\n", "");

    let output = run_command(&["validate"], &fixture);

    assert_eq!(output.status.code(), Some(1));
    assert_eq!(
        String::from_utf8_lossy(&output.stderr),
        "error: the pack has 1 problem:\nbooks/book-1.md: author: is missing\n"
    );
}

#[test]
fn build_prints_the_whole_pack() {
    let fixture = ContentFixture::create();

    let output = run_command(&["build"], &fixture);

    assert_eq!(
        serde_json::from_slice::<Value>(&output.stdout).unwrap(),
        json!(fixture.load_pack())
    );
}

#[test]
fn free_build_is_version_zero_without_locked_text() {
    let output = run_command(&["build", "--tier", "free"], &ContentFixture::create());

    let json = String::from_utf8(output.stdout).unwrap();
    assert!(json.starts_with(r#"{"version":0,"tier":"free","#));
    assert!(!json.contains(LOCKED_MARKER));
}

#[test]
fn equal_directories_build_identical_bytes() {
    let build_pack = || run_command(&["build", "--tier", "free"], &ContentFixture::create()).stdout;

    assert_eq!(build_pack(), build_pack());
}

#[test]
fn publish_names_the_missing_environment_variable() {
    let output = run_command(&["publish"], &ContentFixture::create());

    assert_eq!(output.status.code(), Some(1));
    assert!(String::from_utf8_lossy(&output.stderr).contains("SERVER_URL"));
}
