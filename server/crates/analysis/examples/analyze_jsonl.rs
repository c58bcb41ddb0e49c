//! Reads `{id, text}` JSON Lines from standard input and writes `{id, findings}` JSON Lines.

use std::error::Error;
use std::io::{self, BufWriter, Write};

use irongall_analysis::{Finding, analyze_passage};
use serde::{Deserialize, Serialize};
use serde_json::{Deserializer, Value};

#[derive(Deserialize)]
struct Input {
    id: Value,
    text: String,
}

#[derive(Serialize)]
struct Output {
    id: Value,
    findings: Vec<Finding>,
}

fn main() -> Result<(), Box<dyn Error>> {
    let mut writer = BufWriter::new(io::stdout().lock());
    for input in Deserializer::from_reader(io::stdin().lock()).into_iter() {
        let Input { id, text } = input?;
        let findings = analyze_passage(&text).findings;
        serde_json::to_writer(&mut writer, &Output { id, findings })?;
        writeln!(writer)?;
        writer.flush()?;
    }
    Ok(())
}
