//! Formats captured values for use inside a reason.

use unicode_normalization::UnicodeNormalization;

use crate::document::split_words::join_fragments;
use crate::document::{Document, Span};
use crate::lexicon::Category;
use crate::pattern::Capture;
use crate::words::{is_apostrophe, is_invisible};

const MAX_LISTED_PHRASE_COUNT: usize = 4;
const NUMBER_WORDS: [&str; 11] = [
    "no", "one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten",
];

pub(super) fn format_capture(document: &Document, capture: &Capture) -> String {
    match capture {
        Capture::Phrase(span) => format_phrase(document, span),
        Capture::PhraseList(spans) => format_phrase_list(document, spans),
        Capture::Number(number) => format_number(*number),
        Capture::Literal(text) => (*text).to_owned(),
    }
}

pub(super) fn format_number(number: usize) -> String {
    NUMBER_WORDS
        .get(number)
        .map_or_else(|| number.to_string(), |&word| word.to_owned())
}

/// Returns the writer's words without what pasting added: wraps, ligatures, emphasis and emoji.
pub(super) fn format_phrase(document: &Document, span: &Span) -> String {
    let mut phrase = String::new();
    let mut previous_end = None;
    for token in document.get_tokens(span) {
        if previous_end == Some(token.end) || token.is_quotation_mark() {
            continue;
        }
        if previous_end
            .is_some_and(|end| document.text[end..token.start].contains(char::is_whitespace))
        {
            phrase.push(' ');
        }
        let text = &document.text[token.start..token.end];
        if token.is(Category::Word) {
            push_visible_text(&mut phrase, &join_fragments(text));
        } else {
            // A spaced ellipsis is one token and can contain a wrap.
            let marks: Vec<&str> = text.split_whitespace().collect();
            push_visible_text(&mut phrase, &marks.join(" "));
        }
        previous_end = Some(token.end);
    }
    // The reason supplies its own punctuation. An ellipsis stays, since it may be the fault.
    if phrase.ends_with('.') && !phrase.ends_with("..") && !phrase.ends_with(" .") {
        phrase.pop();
    }
    phrase
}

fn push_visible_text(phrase: &mut String, text: &str) {
    let characters = text
        .chars()
        .filter(|&character| !is_invisible(character))
        .map(|character| {
            if is_apostrophe(character) {
                '’'
            } else {
                character
            }
        });
    if text.is_ascii() {
        phrase.extend(characters);
    } else {
        phrase.extend(characters.stream_safe().nfkc());
    }
}

/// Formats the first distinct `spans` as `“one”, “two” and “three”`.
fn format_phrase_list(document: &Document, spans: &[Span]) -> String {
    let mut phrases: Vec<String> = Vec::new();
    for span in spans {
        let phrase = format!("“{}”", format_phrase(document, span));
        if phrases
            .iter()
            .any(|listed| listed.eq_ignore_ascii_case(&phrase))
        {
            continue;
        }
        if phrases.len() == MAX_LISTED_PHRASE_COUNT {
            phrases.push("others".to_owned());
            break;
        }
        phrases.push(phrase);
    }
    match phrases.split_last() {
        Some((last, rest)) if !rest.is_empty() => format!("{} and {last}", rest.join(", ")),
        _ => phrases.concat(),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_text(text: &str) -> String {
        let document = Document::parse(text);
        format_phrase(&document, &(0..document.tokens.len()))
    }

    #[test]
    fn omits_final_full_stop() {
        assert_eq!(format_text("She took the lamp."), "She took the lamp");
    }

    #[test]
    fn omits_line_end_hyphen_inside_a_compound() {
        assert_eq!(format_text("bro-\nken-hearted"), "broken-hearted");
    }

    #[test]
    fn keeps_final_ellipsis() {
        assert_eq!(format_text("She took the lamp..."), "She took the lamp...");
    }
}
