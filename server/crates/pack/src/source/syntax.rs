//! Text decoding, YAML and front matter.

use std::fs;
use std::path::Path;

use serde_json::Value;
use unicode_normalization::UnicodeNormalization;

use crate::problem::Problem;

const FRONT_MATTER_DELIMITER: &str = "---";

/// Reads `path` under `root` without the differences that an editor does not show: a byte order
/// mark, CRLF, trailing or no-break spaces, and decomposed accents.
pub fn read_text(root: &Path, path: &str) -> Result<String, Problem> {
    let bytes = fs::read(root.join(path)).map_err(|error| Problem::new(path, error))?;
    let (text, _, is_malformed) = encoding_rs::UTF_8.decode(&bytes);
    if is_malformed {
        return Err(Problem::new(
            path,
            "is not valid UTF-8; save the file as UTF-8",
        ));
    }
    let lines: Vec<&str> = text.lines().map(str::trim_end).collect();
    Ok(lines.join("\n").replace('\u{A0}', " ").nfc().collect())
}

pub fn parse_yaml(path: &str, text: &str) -> Result<Value, Problem> {
    // Without `strict_booleans`, a title such as `No` would be read as false.
    let options = serde_saphyr::options! { strict_booleans: true, with_snippet: false };
    serde_saphyr::from_str_with_options(text, options)
        .map_err(|error| Problem::new(path, format!("invalid YAML: {error}")))
}

/// Splits a Markdown file into its front matter and its body.
///
/// The front matter keeps its opening delimiter, so that YAML errors give the file's line numbers.
pub fn split_front_matter(text: &str) -> Option<(&str, &str)> {
    let (preamble, remainder) = split_at_line(text, FRONT_MATTER_DELIMITER)?;
    let (fields, body) = split_at_line(remainder, FRONT_MATTER_DELIMITER)?;
    let front_matter_end = text.len() - remainder.len() + fields.len();
    preamble
        .trim()
        .is_empty()
        .then(|| (&text[..front_matter_end], body))
}

/// Returns the text before and after the first line that equals `delimiter`.
pub fn split_at_line<'a>(text: &'a str, delimiter: &str) -> Option<(&'a str, &'a str)> {
    let mut line_start = 0;
    for line in text.split_inclusive('\n') {
        if line.trim_end() == delimiter {
            return Some((&text[..line_start], &text[line_start + line.len()..]));
        }
        line_start += line.len();
    }
    None
}
