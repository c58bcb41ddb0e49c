//! Marks the tokens that a character speaks.

use std::ops::Range;

use super::quotations::find_quotations;
use super::token::{LetterCase, Token, count_written_words};
use crate::lexicon::Category;

/// One speaker's quotation longer than this is a frame tale, which is judged as narration.
const MAX_SPEECH_WORD_COUNT: usize = 150;
/// The most tokens from the start of a dialogue tag to its verb: `the old cook said`.
const MAX_TAG_LENGTH: usize = 4;

pub(super) fn mark_speech(text: &str, tokens: &mut [Token], paragraphs: &[Range<usize>]) {
    let mut spans = Vec::new();
    for style in [Category::DoubleQuote, Category::SingleQuote] {
        spans.extend(find_quotations(text, tokens, paragraphs, style));
    }
    for paragraph in paragraphs {
        if tokens[paragraph.start].is(Category::Dash) {
            spans.extend(split_dash_dialogue(tokens, paragraph));
        }
    }
    // Spans nest, so visiting the tokens of each span would take quadratic time.
    let mut span_ends = vec![0; tokens.len()];
    for span in spans.iter().filter(|span| !span.is_empty()) {
        if count_written_words(&tokens[span.clone()]) <= MAX_SPEECH_WORD_COUNT {
            span_ends[span.start] = span.end.max(span_ends[span.start]);
        }
    }
    let mut speech_end = 0;
    for (index, token) in tokens.iter_mut().enumerate() {
        speech_end = speech_end.max(span_ends[index]);
        token.is_speech = index < speech_end;
        if index + 1 == speech_end {
            token.categories.insert(Category::SpeechEnd);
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
    let tag_start = find_tag_start(tokens, paragraph).unwrap_or(paragraph.end);
    let tag_end = find_sentence_end(tokens, tag_start..paragraph.end);
    [paragraph.start..tag_start, tag_end..paragraph.end]
}

/// Finds the first dialogue tag in `span`, which starts with a dash or a quotation mark.
pub(super) fn find_tag_start(tokens: &[Token], span: &Range<usize>) -> Option<usize> {
    (span.start + 2..span.end).find(|&index| {
        tokens[index - 1].is(Category::Punctuation)
            && !tokens[index - 1].is(Category::Period)
            && starts_with_tag(&tokens[index..span.end])
    })
}

pub(super) fn find_sentence_end(tokens: &[Token], span: Range<usize>) -> usize {
    span.clone()
        .find(|&index| tokens[index].is_terminator())
        .map_or(span.end, |index| index + 1)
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
