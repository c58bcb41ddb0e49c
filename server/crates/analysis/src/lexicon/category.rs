use strum::VariantNames;

/// A category that Rust code refers to. The lexicon files define further categories, which only
/// patterns use.
#[derive(Debug, Clone, Copy, PartialEq, Eq, VariantNames)]
#[strum(serialize_all = "snake_case")]
pub(crate) enum Category {
    // Assigned by the tokenizer and the tagger.
    Word,
    Name,
    Punctuation,
    Comma,
    Period,
    QuestionMark,
    ExclamationMark,
    Ellipsis,
    Dash,
    Colon,
    Semicolon,
    OpeningBracket,
    ClosingBracket,
    DoubleQuote,
    SingleQuote,
    /// The last token of a speech, whatever marks it off.
    SpeechEnd,
    // Word classes and inflections.
    Noun,
    Verb,
    Adjective,
    Adverb,
    Function,
    Plural,
    BaseForm,
    ThirdPerson,
    Past,
    PastParticiple,
    Gerund,
    // Defined in `grammar.txt`.
    Number,
    Determiner,
    Demonstrative,
    Postdeterminer,
    Possessive,
    Subject,
    FirstPerson,
    Preposition,
    InfinitiveMarker,
    Conjunction,
    ComplementMarker,
    Subordinator,
    Auxiliary,
    Modal,
    Negator,
    ContractsIs,
    Honorific,
    Abbreviation,
    Elision,
    Mention,
    Contrast,
    NarrativeMarker,
    EnglishMarker,
    CommonWord,
    Attribution,
    SimileMarker,
    Connective,
    ResultMarker,
    Reflexive,
    HabitMarker,
    PastMarker,
    // Meanings.
    Sight,
    Sound,
    Touch,
    Smell,
    Taste,
    Fear,
    Concrete,
    Generality,
    SpeechVerb,
    ReportingVerb,
    TimeUnit,
    FillerAdverb,
    PlainSymptom,
}

const BLOCK_COUNT: usize = 4;
const BLOCK_BITS: usize = u64::BITS as usize;

/// A bit set of category indexes. The index of a [`Category`] is its discriminant.
#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub(crate) struct CategorySet([u64; BLOCK_COUNT]);

impl CategorySet {
    pub const CAPACITY: usize = BLOCK_COUNT * BLOCK_BITS;

    pub fn from_categories(categories: &[Category]) -> Self {
        let mut set = Self::default();
        for &category in categories {
            set.insert(category);
        }
        set
    }

    pub fn insert(&mut self, category: Category) {
        self.insert_index(category as usize);
    }

    pub fn insert_index(&mut self, index: usize) {
        self.0[index / BLOCK_BITS] |= 1 << (index % BLOCK_BITS);
    }

    pub fn insert_all(&mut self, other: &Self) {
        for (block, other_block) in self.0.iter_mut().zip(other.0) {
            *block |= other_block;
        }
    }

    pub fn remove_all(&mut self, other: &Self) {
        for (block, other_block) in self.0.iter_mut().zip(other.0) {
            *block &= !other_block;
        }
    }

    pub fn contains(&self, category: Category) -> bool {
        let index = category as usize;
        self.0[index / BLOCK_BITS] & (1 << (index % BLOCK_BITS)) != 0
    }

    pub fn intersection(&self, other: &Self) -> Self {
        Self(std::array::from_fn(|index| self.0[index] & other.0[index]))
    }

    pub fn intersects(&self, other: &Self) -> bool {
        self.intersection(other) != Self::default()
    }

    pub fn iter_indexes(mut self) -> impl Iterator<Item = usize> {
        std::iter::from_fn(move || {
            let block_index = self.0.iter().position(|&block| block != 0)?;
            let bit_index = self.0[block_index].trailing_zeros() as usize;
            self.0[block_index] &= !(1 << bit_index);
            Some(block_index * BLOCK_BITS + bit_index)
        })
    }
}
