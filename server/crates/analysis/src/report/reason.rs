//! Chooses and fills a reason template for each finding of one rule.

use super::phrase::{format_capture, format_number, format_phrase};
use crate::document::Document;
use crate::pattern::Match;

const QUOTE_PLACEHOLDER: &str = "quote";
/// Marks a placeholder that requires its capture and inserts no text.
const CONDITION_PREFIX: char = '?';

pub(super) struct ReasonWriter {
    templates: &'static [&'static str],
    used_templates: Vec<&'static str>,
    /// The rule's number of matches, when not all of them are reported.
    total_count: Option<usize>,
}

impl ReasonWriter {
    pub fn new(templates: &'static [&'static str], total_count: Option<usize>) -> Self {
        Self {
            templates,
            used_templates: Vec::new(),
            total_count,
        }
    }

    /// Returns `None` when every template that fits `found` is already in this result.
    pub fn write_reason(&mut self, document: &Document, found: &Match) -> Option<String> {
        let template = self.choose_template(document, found)?;
        let (first_sentence, rest) = template.split_at(template.find(". ")?);
        let mut reason = String::with_capacity(2 * template.len());
        fill_template(&mut reason, first_sentence, document, found);
        if let Some(total) = self.total_count.map(format_number) {
            reason.push_str(&match self.used_templates.len() {
                0 => format!(" (one of {total} cases in this passage)"),
                1 => format!(" (the passage has {total} faults of this kind)"),
                _ => format!(" (a kind of fault that occurs {total} times here)"),
            });
        }
        fill_template(&mut reason, rest, document, found);
        self.used_templates.push(template);
        Some(reason)
    }

    /// Prefers the templates that use a capture, since they are specific to the matching pattern.
    /// The quoted words pick among equals, so a phrase keeps its reason when the text around it is
    /// revised.
    fn choose_template(&self, document: &Document, found: &Match) -> Option<&'static str> {
        let (specific, general): (Vec<&str>, Vec<&str>) = self
            .templates
            .iter()
            .filter(|template| !self.used_templates.contains(template))
            .filter(|template| iter_capture_names(template).all(|name| found.has_capture(name)))
            .partition(|template| iter_capture_names(template).next().is_some());
        let candidates = if specific.is_empty() {
            general
        } else {
            specific
        };
        let seed: usize = document
            .get_tokens(&found.span)
            .iter()
            .map(|token| token.lemma.to_index())
            .sum();
        Some(candidates[seed.checked_rem(candidates.len())?])
    }
}

fn iter_capture_names(template: &str) -> impl Iterator<Item = &str> {
    template
        .split('{')
        .skip(1)
        .filter_map(|part| Some(part.split_once('}')?.0))
        .map(|name| name.trim_start_matches(CONDITION_PREFIX))
        .filter(|&name| name != QUOTE_PLACEHOLDER)
}

/// Appends `template` to `reason`, capitalizing a value that starts a sentence.
fn fill_template(reason: &mut String, mut template: &str, document: &Document, found: &Match) {
    while let Some((literal, remainder)) = template.split_once('{')
        && let Some((name, rest)) = remainder.split_once('}')
    {
        reason.push_str(literal);
        template = rest;
        if name.starts_with(CONDITION_PREFIX) {
            continue;
        }
        let value = match found.get_capture(name) {
            Some(capture) => format_capture(document, capture),
            None => format_phrase(document, &found.span),
        };
        let preceding = reason.trim_end_matches('“');
        let mut characters = value.chars();
        if preceding.is_empty() || preceding.ends_with(". ") {
            reason.extend(characters.next().into_iter().flat_map(char::to_uppercase));
        }
        reason.push_str(characters.as_str());
    }
    reason.push_str(template);
}
