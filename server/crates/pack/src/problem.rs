use std::fmt;

/// One reason why a pack cannot be published.
#[derive(Debug, Clone, PartialEq, Eq)]
pub struct Problem {
    /// The file, or the collection of an upload, and the item's position if it is in a list.
    pub origin: String,
    /// Absent when the problem concerns the whole origin.
    pub field: Option<String>,
    pub message: String,
}

impl Problem {
    pub(crate) fn new(origin: &str, message: impl ToString) -> Self {
        Self {
            origin: origin.to_owned(),
            field: None,
            message: message.to_string(),
        }
    }

    pub(crate) fn with_field(origin: &str, field: &str, message: impl ToString) -> Self {
        Self {
            field: Some(field.to_owned()),
            ..Self::new(origin, message)
        }
    }
}

impl fmt::Display for Problem {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match &self.field {
            Some(field) => write!(formatter, "{}: {field}: {}", self.origin, self.message),
            None => write!(formatter, "{}: {}", self.origin, self.message),
        }
    }
}

/// Every problem found in a pack.
#[derive(Debug)]
pub struct InvalidPack {
    pub problems: Vec<Problem>,
}

impl fmt::Display for InvalidPack {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        match self.problems.len() {
            1 => write!(formatter, "the pack has 1 problem:")?,
            problem_count => write!(formatter, "the pack has {problem_count} problems:")?,
        }
        self.problems
            .iter()
            .try_for_each(|problem| write!(formatter, "\n{problem}"))
    }
}

impl std::error::Error for InvalidPack {}

impl From<Problem> for InvalidPack {
    fn from(problem: Problem) -> Self {
        Self {
            problems: vec![problem],
        }
    }
}
