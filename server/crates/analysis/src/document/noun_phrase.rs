use super::token::{Attachment, Token};
use crate::lexicon::Category;

pub(crate) const MAX_NOUN_PHRASE_LENGTH: usize = 7;

/// Returns the index of the head of the noun phrase at the start of `tokens`: `letters` in
/// `her old, unopened love letters lay there`.
pub(crate) fn find_noun_phrase_head(tokens: &[Token]) -> Option<usize> {
    let determiner_count = tokens
        .iter()
        .take(2)
        .take_while(|token| {
            token.is_any(&[
                Category::Determiner,
                Category::Demonstrative,
                Category::Possessive,
            ])
        })
        .count();
    let mut head_index: Option<usize> = None;
    for index in determiner_count..tokens.len().min(MAX_NOUN_PHRASE_LENGTH) {
        let (token, next) = (&tokens[index], tokens.get(index + 1));
        let follows_noun = head_index.is_some_and(|head_index| {
            let head = &tokens[head_index];
            !head.is(Category::Adjective) && head.attachment != Attachment::Hyphen
        });
        if token.attachment == Attachment::Clitic && token.is(Category::Possessive) {
            head_index = None;
        } else if follows_noun && !can_extend_compound_noun(token) {
            break;
        } else if next.is_some_and(|next| next.attachment == Attachment::Hyphen) {
            continue;
        } else if token.is(Category::Noun) && !token.is(Category::Function) {
            head_index = Some(index);
        } else if token.is_any(&[Category::Comma, Category::Conjunction]) {
            let separates_modifiers =
                head_index.is_none() && index > determiner_count && next.is_some_and(is_modifier);
            if !separates_modifiers {
                break;
            }
        } else if !is_modifier(token) {
            break;
        }
    }
    head_index
}

fn can_extend_compound_noun(token: &Token) -> bool {
    token.is(Category::Noun)
        && !token.is_any(&[
            Category::Function,
            Category::Past,
            Category::Gerund,
            Category::Adverb,
            Category::Adjective,
            Category::Name,
        ])
        && (!token.is(Category::ThirdPerson) || token.is(Category::Concrete))
}

fn is_modifier(token: &Token) -> bool {
    let classes = [
        Category::Adjective,
        Category::Adverb,
        Category::Gerund,
        Category::PastParticiple,
    ];
    token.attachment == Attachment::Hyphen
        || token.is_any(&[Category::Number, Category::Postdeterminer])
        || token.is_any(&classes) && !token.is(Category::Function)
}
