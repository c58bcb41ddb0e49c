//! Measures the analyzer on `edited.jsonl`, `amateur.jsonl` and `canon.jsonl` in the directory
//! given as the only argument. `docs/analysis.md` defines the files and the figures.

mod corpus;

use std::error::Error;
use std::path::PathBuf;

use corpus::{Corpus, compute_mean, compute_share};
use irongall_analysis::{Dimension, Metrics, count_words, list_rules};

const LONG_PASSAGE_WORD_COUNT: usize = 300;
/// Smells and tastes are too rare for a rate over a shorter sample to mean anything.
const CANON_SAMPLE_WORD_COUNT: usize = 1000;

fn main() -> Result<(), Box<dyn Error>> {
    let directory: PathBuf = std::env::args_os()
        .nth(1)
        .ok_or("usage: evaluate CORPUS_DIRECTORY")?
        .into();
    let edited = Corpus::read(&directory.join("edited.jsonl"))?;
    let amateur = Corpus::read(&directory.join("amateur.jsonl"))?;
    let canon = Corpus::read(&directory.join("canon.jsonl"))?;

    print_summary(&edited, &amateur, &canon);
    print_rules(&edited, &amateur, &canon);
    print_canon_ranges(&canon.measure_samples(CANON_SAMPLE_WORD_COUNT));
    Ok(())
}

fn print_summary(edited: &Corpus, amateur: &Corpus, canon: &Corpus) {
    let atmosphere_share = compute_share(
        amateur
            .passages
            .iter()
            .filter(|passage| passage.word_count >= LONG_PASSAGE_WORD_COUNT)
            .map(|passage| {
                passage
                    .analysis
                    .findings
                    .iter()
                    .any(|finding| finding.dimension == Dimension::Atmosphere)
            }),
    );
    let mean_quote_word_count = compute_mean(
        [edited, amateur, canon]
            .into_iter()
            .flat_map(|corpus| corpus.iter_findings(None))
            .map(|(_, finding)| count_words(&finding.quote)),
    );
    let (amateur_density, canon_density) =
        (amateur.compute_density(None), canon.compute_density(None));
    for (label, value) in [
        ("precision", edited.compute_precision(None)),
        ("recall", edited.compute_recall()),
        ("amateur density", amateur_density),
        ("canon density", canon_density),
        ("amateur / canon", amateur_density / canon_density),
        ("long amateur with atmosphere", atmosphere_share),
        ("mean words in a quote", mean_quote_word_count),
    ] {
        println!("{label:<32}{value:>10.3}");
    }
}

fn print_rules(edited: &Corpus, amateur: &Corpus, canon: &Corpus) {
    println!(
        "\n{:<32}{:>10}{:>10}{:>10}{:>10}",
        "rule", "edited", "precision", "amateur", "canon"
    );
    for rule in list_rules() {
        let rule_id = Some(rule.id);
        println!(
            "{:<32}{:>10}{:>10.2}{:>10.2}{:>10.2}",
            rule.id,
            edited.iter_findings(rule_id).count(),
            edited.compute_precision(rule_id),
            amateur.compute_density(rule_id),
            canon.compute_density(rule_id),
        );
    }
}

fn print_canon_ranges(samples: &[Metrics]) {
    let Some(first_sample) = samples.first() else {
        return;
    };
    println!("\n{:<32}{:>10}{:>10}", "canon range", "10th", "90th");
    let print_range = |label: &str, get_value: &dyn Fn(&Metrics) -> f64| {
        let mut values: Vec<f64> = samples.iter().map(get_value).collect();
        values.sort_by(f64::total_cmp);
        let (low, high) = (values[values.len() / 10], values[values.len() * 9 / 10]);
        println!("{label:<32}{low:>10.2}{high:>10.2}");
    };
    let senses = &first_sample.atmosphere.senses;
    for (index, usage) in senses.iter().enumerate() {
        print_range(&format!("{:?}", usage.sense), &|metrics| {
            metrics.atmosphere.senses[index].per_thousand_words
        });
    }
    print_range("speech share", &|metrics| metrics.voice.speech_share);
    print_range("fear", &|metrics| metrics.tension.fear_per_thousand_words);
    print_range("mean sentence length", &|metrics| {
        metrics.rhythm.mean_word_count
    });
}
