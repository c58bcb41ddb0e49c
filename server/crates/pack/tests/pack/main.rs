mod cli;
mod content_fixture;
mod loading;
mod tiers;
mod upload;
mod validation;

use content_fixture::ContentFixture;

/// Returns each problem as `irongall-pack validate` prints it.
fn list_problems(fixture: &ContentFixture) -> Vec<String> {
    let error = irongall_pack::load_directory(fixture.path()).err();
    let problems = error.into_iter().flat_map(|error| error.problems);
    problems.map(|problem| problem.to_string()).collect()
}

/// Returns the problems that one replacement causes in the valid fixture.
fn list_problems_after_edit(path: &str, from: &str, to: &str) -> Vec<String> {
    let fixture = ContentFixture::create();
    fixture.replace_text(path, from, to);
    list_problems(&fixture)
}
