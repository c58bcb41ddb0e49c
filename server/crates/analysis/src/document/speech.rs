//! Marks the tokens that a character speaks.

use std::ops::Range;

use super::paragraphs::is_formatting;
use super::token::{LetterCase, Token, count_written_words};
use crate::lexicon::Category;

/// One speaker's quotation longer than this is a frame tale, which is judged as narration.
const MAX_SPEECH_WORD_COUNT: usize = 150;
/// The most tokens from the start of a dialogue tag to its verb: `the old cook said`.
const MAX_TAG_LENGTH: usize = 4;

struct Quotation {
    tokens: Range<usize>,
    /// Whether the same speaker continues in the next paragraph.
    is_continued: bool,
}

pub(super) fn mark_speech(text: &str, tokens: &mut [Token], paragraphs: &[Range<usize>]) {
    let mut spans = Vec::new();
    for style in [Category::DoubleQuote, Category::SingleQuote] {
        let quotations = find_quotations(text, tokens, paragraphs, style);
        spans.extend(
            quotations
                .chunk_by(|quotation, _| quotation.is_continued)
                .map(|turn| turn[0].tokens.start..turn[turn.len() - 1].tokens.end),
        );
    }
    for paragraph in paragraphs {
        if tokens[paragraph.start].is(Category::Dash) {
            spans.extend(split_dash_dialogue(tokens, paragraph));
        }
    }
    for span in spans {
        let speech = &mut tokens[span];
        if count_written_words(speech) <= MAX_SPEECH_WORD_COUNT {
            speech.iter_mut().for_each(|token| token.is_speech = true);
        }
    }
}

/// Whether `tokens` start with a dialogue tag, such as `said the cook` or `Ada asked`.
pub(super) fn starts_with_tag(tokens: &[Token]) -> bool {
    let subject = [
        Category::Subject,
        Category::Determiner,
        Category::Noun,
        Category::Adjective,
    ];
    tokens
        .iter()
        .take(MAX_TAG_LENGTH)
        .find(|token| {
            token.is(Category::SpeechVerb)
                || !token.is_any(&subject) && token.case == LetterCase::Lower
        })
        .is_some_and(|token| token.is(Category::SpeechVerb) && !token.is(Category::Gerund))
}

/// Returns the speech before and after the dialogue tag of a `paragraph` that opens with a dash.
fn split_dash_dialogue(tokens: &[Token], paragraph: &Range<usize>) -> [Range<usize>; 2] {
    let tag_start = (paragraph.start + 2..paragraph.end)
        .find(|&index| {
            tokens[index - 1].is(Category::Punctuation)
                && !tokens[index - 1].is(Category::Period)
                && starts_with_tag(&tokens[index..paragraph.end])
        })
        .unwrap_or(paragraph.end);
    let tag_end = find_sentence_end(tokens, tag_start..paragraph.end);
    [paragraph.start..tag_start, tag_end..paragraph.end]
}

fn find_sentence_end(tokens: &[Token], span: Range<usize>) -> usize {
    span.clone()
        .find(|&index| tokens[index].is_terminator())
        .map_or(span.end, |index| index + 1)
}

fn find_quotations(
    text: &str,
    tokens: &[Token],
    paragraphs: &[Range<usize>],
    style: Category,
) -> Vec<Quotation> {
    let mut quotations: Vec<Quotation> = Vec::new();
    for paragraph in paragraphs {
        let mut open: Option<OpenQuotation> = None;
        for index in paragraph.clone().filter(|&index| tokens[index].is(style)) {
            match (classify_mark(text, tokens, index), &mut open) {
                (MarkRole::Closing | MarkRole::Either, Some(quotation)) => {
                    quotations.push(Quotation {
                        tokens: quotation.start..index + 1,
                        is_continued: false,
                    });
                    open = None;
                }
                (MarkRole::ClosingOrApostrophe, Some(quotation)) => {
                    quotation.possible_end.get_or_insert(index + 1);
                }
                (MarkRole::Opening | MarkRole::Either, _) => {
                    let previous = open.replace(OpenQuotation {
                        start: index,
                        possible_end: None,
                    });
                    quotations
                        .extend(previous.and_then(|previous| previous.close_before(tokens, index)));
                }
                _ => {}
            }
        }
        let Some(open) = open else { continue };
        let is_continued = tokens.get(paragraph.end).is_some_and(|next| next.is(style));
        let is_continuation = open.start == paragraph.start
            && quotations
                .last()
                .is_some_and(|previous| previous.is_continued);
        if is_continuation || is_continued && open.possible_end.is_none() && open.is_certain(tokens)
        {
            quotations.push(Quotation {
                tokens: open.start..paragraph.end,
                is_continued,
            });
        } else {
            quotations.extend(open.close_before(tokens, paragraph.end));
        }
    }
    quotations
}

struct OpenQuotation {
    start: usize,
    /// The end of the quotation if a mark that may be an apostrophe is the closing mark.
    possible_end: Option<usize>,
}

impl OpenQuotation {
    /// A single mark before a lower-case word may be a dropped letter, as in `'ouse`.
    fn is_certain(&self, tokens: &[Token]) -> bool {
        tokens[self.start].is(Category::DoubleQuote)
            || tokens
                .get(self.start + 1)
                .is_some_and(|next| next.case != LetterCase::Lower)
    }

    /// Ends a quotation that has no certain closing mark before `limit`. A forgotten mark makes
    /// speech of one sentence, not of the rest of the paragraph.
    fn close_before(self, tokens: &[Token], limit: usize) -> Option<Quotation> {
        let end = self.possible_end.or_else(|| {
            self.is_certain(tokens)
                .then(|| find_sentence_end(tokens, self.start..limit))
        })?;
        Some(Quotation {
            tokens: self.start..end,
            is_continued: false,
        })
    }
}

enum MarkRole {
    Opening,
    Closing,
    Either,
    ClosingOrApostrophe,
    Apostrophe,
}

/// Classifies a quotation mark by its neighbours, since its shape depends on keyboard and country.
fn classify_mark(text: &str, tokens: &[Token], index: usize) -> MarkRole {
    let mark = &tokens[index];
    let before = text[..mark.start].trim_end_matches(is_formatting);
    let after = text[mark.end..].trim_start_matches(is_formatting);
    let has_space_before = before.is_empty() || before.ends_with(char::is_whitespace);
    let has_space_after = after.is_empty() || after.starts_with(char::is_whitespace);
    let precedes_word = after.starts_with(char::is_alphanumeric);

    if mark.is(Category::SingleQuote) {
        let is_elision = precedes_word
            && (text[mark.start..].starts_with('’')
                || after.starts_with(|next: char| next.is_ascii_digit())
                || tokens
                    .get(index + 1)
                    .is_some_and(|next| next.is(Category::Elision)));
        if is_elision {
            return MarkRole::Apostrophe;
        }
        if before.ends_with(char::is_alphanumeric) {
            return MarkRole::ClosingOrApostrophe;
        }
    }
    match (has_space_before, has_space_after) {
        (true, false) => MarkRole::Opening,
        (false, _) if !precedes_word => MarkRole::Closing,
        _ => MarkRole::Either,
    }
}

#[cfg(test)]
mod tests {
    use crate::document::Document;

    fn list_speech(text: &str) -> Vec<&str> {
        Document::parse(text)
            .tokens
            .chunk_by(|token, next| token.is_speech == next.is_speech)
            .filter(|span| span[0].is_speech)
            .map(|span| &text[span[0].start..span[span.len() - 1].end])
            .collect()
    }

    #[test]
    fn every_style_of_quotation_mark_encloses_speech() {
        for speech in [
            "“Go,”",
            "\"Go,\"",
            "‘Go,’",
            "'Go,'",
            "«Go,»",
            "« Go, »",
            "„Go,“",
            "``Go,''",
        ] {
            assert_eq!(list_speech(&format!("{speech} she said.")), [speech]);
        }
    }

    #[test]
    fn apostrophes_do_not_close_single_quoted_speech() {
        let text = "‘I won’t sit in the sisters’ pew,’ she said.";
        assert_eq!(list_speech(text), ["‘I won’t sit in the sisters’ pew,’"]);
    }

    #[test]
    fn leading_elision_does_not_open_speech() {
        assert!(list_speech("In '47 an eerie silence lay on the sisters' farm.").is_empty());
    }

    #[test]
    fn interruption_separates_two_speech_spans() {
        let text = "“It was never”—she trimmed the wick—“a nursery.”";
        assert_eq!(list_speech(text), ["“It was never”", "“a nursery.”"]);
    }

    #[test]
    fn speech_continues_across_reopened_paragraphs() {
        let text = "“I knelt. I prayed.\n\n“Then I dug.”\n\nNobody spoke.";
        assert_eq!(list_speech(text), ["“I knelt. I prayed.\n\n“Then I dug.”"]);
    }

    #[test]
    fn unclosed_quotation_ends_with_its_sentence() {
        assert_eq!(
            list_speech("“Who is there? The latch lifted."),
            ["“Who is there?"]
        );
    }

    #[test]
    fn dash_dialogue_ends_with_its_line() {
        let text = "—My blood ran cold, Father.\nThe priest shut the book.";
        assert_eq!(list_speech(text), ["—My blood ran cold, Father."]);
    }

    #[test]
    fn tag_in_dash_dialogue_is_narration() {
        assert_eq!(
            list_speech("—Go home, the priest said. It is late."),
            ["—Go home,", "It is late."]
        );
    }

    #[test]
    fn frame_tale_is_narration_around_its_own_dialogue() {
        let text = format!("“{}‘Dig,’ he said.”", "We walked on. ".repeat(60));
        assert_eq!(list_speech(&text), ["‘Dig,’"]);
    }
}
