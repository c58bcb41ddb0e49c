//! Compiles pattern source. Patterns are constants, so an invalid one is a bug and panics.

use super::{Element, Evidence, Pattern, Term, WordSet};
use crate::lexicon::{Category, CategorySet, LEXICON, read_lines};

/// Compiles each line of `source` into one pattern for each combination of its groups.
pub(super) fn parse_patterns(source: &'static str) -> impl Iterator<Item = Pattern> {
    read_lines(source).flat_map(expand_groups).map(|items| {
        let applies_to_speech = items[0] == "SPEECH";
        let evidence = match items[0] {
            "~" => Evidence::Recurrent,
            "+" => Evidence::Contextual,
            _ => Evidence::Sufficient,
        };
        let directive_count = usize::from(applies_to_speech || evidence != Evidence::Sufficient);
        Pattern {
            elements: items
                .into_iter()
                .skip(directive_count)
                .map(parse_element)
                .collect(),
            applies_to_speech,
            evidence,
        }
    })
}

fn expand_groups(line: &'static str) -> Vec<Vec<&'static str>> {
    let mut sequences = vec![Vec::new()];
    for group in line.split(['(', ')']) {
        sequences = sequences
            .iter()
            .flat_map(|prefix: &Vec<&str>| {
                group.split('/').map(|branch| {
                    prefix
                        .iter()
                        .copied()
                        .chain(branch.split_whitespace())
                        .collect()
                })
            })
            .collect();
    }
    sequences
}

fn parse_element(source: &'static str) -> Element {
    match source {
        "^" => return Element::SentenceStart,
        "$" => return Element::ClauseEnd,
        "[" => return Element::QuoteStart,
        "]" => return Element::QuoteEnd,
        _ => {}
    }
    if let Some((name, text)) = source.split_once('=') {
        return Element::LiteralCapture { name, text };
    }
    if let Some(term) = source.strip_prefix("<!") {
        return Element::NotAfter(parse_term(term));
    }
    if let Some(term) = source.strip_prefix('!') {
        return Element::NotBefore(parse_term(term));
    }
    let (capture_name, source) = match source.split_once(':') {
        Some((name, rest)) => (Some(name), rest),
        None => (None, source),
    };
    if let Some(head) = source
        .strip_prefix('{')
        .and_then(|rest| rest.strip_suffix('}'))
    {
        return Element::NounPhrase {
            head: parse_term(head),
            capture_name,
        };
    }
    let (term, min_count, max_count) = if let Some(term) = source.strip_suffix('?') {
        (term, 0, 1)
    } else if let Some((term, count)) = source.split_once('*') {
        let max_count = count
            .parse()
            .unwrap_or_else(|_| panic!("invalid count in `{source}`"));
        (term, 0, max_count)
    } else {
        (source, 1, 1)
    };
    let term = parse_term(term);
    let is_lazy = term.included.categories.contains(Category::Word);
    Element::Tokens {
        term,
        min_count,
        max_count,
        is_lazy,
        capture_name,
    }
}

fn parse_term(source: &str) -> Term {
    let (included, excluded) = source.split_once('!').unwrap_or((source, ""));
    let mut excluded = parse_word_set(excluded);
    if included != "_" {
        return Term {
            included: parse_word_set(included),
            excluded,
        };
    }
    excluded
        .categories
        .insert_all(&CategorySet::from_categories(&[
            Category::Conjunction,
            Category::Subordinator,
            Category::Negator,
        ]));
    Term {
        included: parse_word_set("@word"),
        excluded,
    }
}

fn parse_word_set(source: &str) -> WordSet {
    let mut set = WordSet::default();
    for item in source.split_terminator(['|', '!']) {
        if let Some(name) = item.strip_prefix('@') {
            let index = LEXICON.get_category_index(name);
            set.categories.insert_index(
                index.unwrap_or_else(|| panic!("category `{name}` is not in the lexicon")),
            );
        } else {
            let entry = LEXICON.get_entry(item);
            set.words.push(
                entry
                    .unwrap_or_else(|| panic!("word `{item}` is not in the lexicon"))
                    .form,
            );
        }
    }
    set
}
