use irongall_pack::NewsKeywords;

const PLURAL_SUFFIXES: [&str; 3] = ["", "s", "es"];

/// Whether the curator's `keywords` admit an article with this `text`.
pub fn matches_keywords(keywords: &NewsKeywords, text: &str) -> bool {
    let padded_text = format!(" {} ", normalize_words(text));
    let is_mentioned = |keyword: &String| {
        let keyword = normalize_words(keyword);
        PLURAL_SUFFIXES
            .iter()
            .any(|suffix| padded_text.contains(&format!(" {keyword}{suffix} ")))
    };
    let is_included = keywords.include.is_empty() || keywords.include.iter().any(is_mentioned);
    is_included && !keywords.exclude.iter().any(is_mentioned)
}

/// Reduces `text` to lower-case ASCII words with one space between them.
fn normalize_words(text: &str) -> String {
    deunicode::deunicode(text)
        .to_ascii_lowercase()
        .split(|character: char| !character.is_ascii_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect::<Vec<_>>()
        .join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn is_admitted(include: &[&str], exclude: &[&str], text: &str) -> bool {
        let to_strings = |words: &[&str]| words.iter().map(ToString::to_string).collect();
        matches_keywords(
            &NewsKeywords {
                include: to_strings(include),
                exclude: to_strings(exclude),
            },
            text,
        )
    }

    #[test]
    fn keyword_does_not_match_part_of_a_word() {
        assert!(!is_admitted(
            &["Poe", "ghost"],
            &[],
            "Poetry and its ghostwriters"
        ));
    }

    #[test]
    fn keyword_matches_plural_and_possessive() {
        for text in ["Three witches", "The witch’s cat", "Ghosts"] {
            assert!(is_admitted(&["witch", "ghost"], &[], text), "{text}");
        }
    }

    #[test]
    fn ignores_case_accents_and_punctuation() {
        for text in ["EMILY BRONTE", "On M.R. James"] {
            assert!(is_admitted(&["Brontë", "M. R. James"], &[], text), "{text}");
        }
    }

    #[test]
    fn exclusion_overrides_inclusion() {
        assert!(!is_admitted(
            &["ghost"],
            &["giveaway"],
            "A ghost story giveaway"
        ));
    }

    #[test]
    fn empty_include_list_admits_any_article() {
        assert!(is_admitted(&[], &[], "Gardening"));
    }
}
