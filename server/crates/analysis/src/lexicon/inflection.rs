//! Generates the inflected forms of a lemma.

use rustc_hash::FxHashMap;

use super::Category;
use super::builder::read_lines;

type Forms = Vec<(String, Category)>;

pub(super) struct Inflector {
    irregular_nouns: FxHashMap<&'static str, &'static str>,
    /// Maps a lemma to its past tense and past participle, separated by a space.
    irregular_verbs: FxHashMap<&'static str, &'static str>,
}

impl Inflector {
    pub fn new() -> Self {
        Self {
            irregular_nouns: read_table(include_str!("../../lexicon/forms/irregular-nouns.txt")),
            irregular_verbs: read_table(include_str!("../../lexicon/forms/irregular-verbs.txt")),
        }
    }

    pub fn inflect_noun(&self, lemma: &str) -> Forms {
        let plural = match self.irregular_nouns.get(lemma) {
            Some(&plural) => plural.to_owned(),
            None => add_s_suffix(lemma),
        };
        vec![
            (lemma.to_owned(), Category::Noun),
            (plural, Category::Plural),
        ]
    }

    pub fn inflect_verb(&self, lemma: &str) -> Forms {
        let third_person = match lemma {
            "be" => "is".to_owned(),
            "have" => "has".to_owned(),
            _ => add_s_suffix(lemma),
        };
        let mut forms = vec![
            (lemma.to_owned(), Category::BaseForm),
            (third_person, Category::ThirdPerson),
        ];
        let mut add_forms = |alternatives: &str, category: Category| {
            forms.extend(
                alternatives
                    .split('/')
                    .map(|form| (form.to_owned(), category)),
            );
        };
        if lemma == "be" {
            add_forms("am/are", Category::BaseForm);
        }
        let irregular_forms = self
            .irregular_verbs
            .get(lemma)
            .and_then(|row| row.split_once(' '));
        for stem in list_stems(lemma) {
            let regular_past = add_ed_suffix(&stem);
            let (past, participle) = irregular_forms.unwrap_or((&regular_past, &regular_past));
            add_forms(past, Category::Past);
            add_forms(participle, Category::PastParticiple);
            add_forms(&add_ing_suffix(&stem), Category::Gerund);
        }
        forms
    }
}

/// Maps the first word of each line of `source` to the rest of the line.
pub(super) fn read_table(source: &'static str) -> FxHashMap<&'static str, &'static str> {
    read_lines(source)
        .filter_map(|line| line.split_once(' '))
        .collect()
}

fn is_vowel(letter: char) -> bool {
    matches!(letter, 'a' | 'e' | 'i' | 'o' | 'u')
}

/// Lists the stems that take `-ed` and `-ing`. Whether a word of several syllables doubles its last
/// consonant depends on stress and dialect, so both stems are listed.
fn list_stems(lemma: &str) -> Vec<String> {
    let letters: Vec<char> = lemma.replace("qu", "q").chars().collect();
    let [ref prefix @ .., before, vowel, last] = letters[..] else {
        return vec![lemma.to_owned()];
    };
    if is_vowel(before) || !is_vowel(vowel) || is_vowel(last) || matches!(last, 'w' | 'x' | 'y') {
        vec![lemma.to_owned()]
    } else if prefix.iter().copied().any(is_vowel) {
        vec![lemma.to_owned(), format!("{lemma}{last}")]
    } else {
        vec![format!("{lemma}{last}")]
    }
}

fn strip_y_after_consonant(word: &str) -> Option<&str> {
    word.strip_suffix('y')
        .filter(|stem| !stem.ends_with(is_vowel))
}

fn add_s_suffix(word: &str) -> String {
    let takes_es = ["s", "x", "z", "ch", "sh", "do", "go", "cho"]
        .iter()
        .any(|ending| word.ends_with(ending));
    match strip_y_after_consonant(word) {
        Some(stem) => format!("{stem}ies"),
        None if takes_es => format!("{word}es"),
        None => format!("{word}s"),
    }
}

fn add_ed_suffix(stem: &str) -> String {
    match strip_y_after_consonant(stem) {
        Some(stem) => format!("{stem}ied"),
        None => format!("{}ed", stem.strip_suffix('e').unwrap_or(stem)),
    }
}

fn add_ing_suffix(stem: &str) -> String {
    if let Some(stem) = stem.strip_suffix("ie") {
        format!("{stem}ying")
    } else if stem == "be" || stem.ends_with("ee") || stem.ends_with("oe") {
        format!("{stem}ing")
    } else {
        format!("{}ing", stem.strip_suffix('e').unwrap_or(stem))
    }
}
