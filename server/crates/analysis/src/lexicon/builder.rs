//! Reads the lexicon files. A section starts with `[class: category category ...]` and lists
//! lemmas separated by white space. A line that starts with `#` is a comment.

use rustc_hash::FxHashMap;
use strum::VariantNames;

use super::inflection::{Inflector, read_table};
use super::{Category, CategorySet, Entry, Lexicon, WordId};

const SOURCES: [&str; 12] = [
    include_str!("../../lexicon/grammar.txt"),
    include_str!("../../lexicon/verbs.txt"),
    include_str!("../../lexicon/nouns.txt"),
    include_str!("../../lexicon/modifiers.txt"),
    include_str!("../../lexicon/abstractions.txt"),
    include_str!("../../lexicon/body.txt"),
    include_str!("../../lexicon/emotions.txt"),
    include_str!("../../lexicon/evaluation.txt"),
    include_str!("../../lexicon/figures.txt"),
    include_str!("../../lexicon/senses.txt"),
    include_str!("../../lexicon/setting.txt"),
    include_str!("../../lexicon/speech.txt"),
];

/// Yields the trimmed lines of `source` that are neither blank nor comments.
pub(crate) fn read_lines(source: &str) -> impl Iterator<Item = &str> {
    source
        .lines()
        .map(str::trim)
        .filter(|line| !line.is_empty() && !line.starts_with('#'))
}

pub(super) fn build_lexicon() -> Lexicon {
    let mut builder = Builder {
        lexicon: Lexicon {
            category_names: Category::VARIANTS.to_vec(),
            entries: vec![Entry::from_categories(&[])],
            ..Lexicon::default()
        },
        inflector: Inflector::new(),
        spellings: read_table(include_str!("../../lexicon/forms/spellings.txt")),
    };
    let mut sections = Vec::new();
    for line in SOURCES.into_iter().flat_map(read_lines) {
        if line.starts_with('[') {
            sections.push(builder.parse_header(line));
            continue;
        }
        let categories = sections
            .last()
            .expect("lexicon must start with a section header");
        for lemma in line.split_whitespace() {
            builder.add_lemma(lemma, categories);
        }
    }
    Lexicon {
        noun_categories: find_exclusive_categories(&sections, Category::Noun),
        verb_categories: find_exclusive_categories(&sections, Category::Verb),
        ..builder.lexicon
    }
}

/// Finds the categories that occur only in the `sections` whose word class is `class`.
fn find_exclusive_categories(sections: &[CategorySet], class: Category) -> CategorySet {
    let mut categories = CategorySet::from_categories(match class {
        Category::Noun => &[Category::Plural],
        _ => &[Category::BaseForm, Category::ThirdPerson, Category::Past],
    });
    for section in sections.iter().filter(|section| section.contains(class)) {
        categories.insert_all(section);
    }
    for section in sections.iter().filter(|section| !section.contains(class)) {
        categories.remove_all(section);
    }
    categories
}

struct Builder {
    lexicon: Lexicon,
    inflector: Inflector,
    spellings: FxHashMap<&'static str, &'static str>,
}

impl Builder {
    fn parse_header(&mut self, header: &'static str) -> CategorySet {
        let mut categories = CategorySet::from_categories(&[Category::Word]);
        for name in header
            .split(['[', ']', ':', ' '])
            .filter(|name| !name.is_empty())
        {
            let index = self.lexicon.get_category_index(name).unwrap_or_else(|| {
                self.lexicon.category_names.push(name);
                self.lexicon.category_names.len() - 1
            });
            assert!(
                index < CategorySet::CAPACITY,
                "category `{name}` exceeds CategorySet::CAPACITY"
            );
            categories.insert_index(index);
        }
        categories
    }

    fn add_lemma(&mut self, lemma: &str, categories: &CategorySet) {
        let lemma_id = self.intern_form(lemma);
        let variant_forms = match self.spellings.get(lemma) {
            Some(variant) => self.list_forms(variant, categories),
            None => Vec::new(),
        };
        for (form, inflection) in self.list_forms(lemma, categories) {
            let id = self.intern_form(&form);
            let entry = &mut self.lexicon.entries[id.to_index()];
            entry.categories.insert_all(categories);
            entry.categories.insert(inflection);
            if entry.lemma == entry.form {
                entry.lemma = lemma_id;
            }
            for (variant, _) in variant_forms
                .iter()
                .filter(|(_, other)| *other == inflection)
            {
                self.lexicon.ids.insert(variant.as_str().into(), id);
            }
        }
    }

    fn list_forms(&self, lemma: &str, categories: &CategorySet) -> Vec<(String, Category)> {
        if categories.contains(Category::Noun) {
            self.inflector.inflect_noun(lemma)
        } else if categories.contains(Category::Verb) {
            self.inflector.inflect_verb(lemma)
        } else {
            vec![(lemma.to_owned(), Category::Word)]
        }
    }

    fn intern_form(&mut self, form: &str) -> WordId {
        let entries = &mut self.lexicon.entries;
        *self.lexicon.ids.entry(form.into()).or_insert_with(|| {
            let id = WordId(
                entries
                    .len()
                    .try_into()
                    .expect("form count must fit in u16"),
            );
            entries.push(Entry {
                form: id,
                lemma: id,
                categories: CategorySet::default(),
            });
            id
        })
    }
}
