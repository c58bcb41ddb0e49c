mod cli;
mod completeness;
mod content_fixture;
mod loading;
mod tiers;
mod upload;
mod validation;

use std::fs;

use content_fixture::ContentFixture;

impl ContentFixture {
    fn read_file(&self, path: &str) -> String {
        fs::read_to_string(self.path().join(path)).unwrap()
    }

    /// Replaces the first occurrence of `from`, which must exist.
    fn replace_text(&self, path: &str, from: &str, to: &str) {
        let text = self.read_file(path);
        assert!(text.contains(from), "{path} does not contain {from:?}");
        self.write_file(path, text.replacen(from, to, 1));
    }
}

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
