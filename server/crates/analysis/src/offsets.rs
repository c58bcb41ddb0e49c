/// Converts byte offsets into a text to UTF-16 offsets, which JavaScript strings use.
pub(crate) struct Utf16Offsets {
    /// For each non-ASCII character, its byte offset and the excess of bytes over UTF-16 code units
    /// in the text up to and including it.
    excesses: Vec<(usize, usize)>,
}

impl Utf16Offsets {
    pub fn new(text: &str) -> Self {
        let excesses = text
            .char_indices()
            .filter(|(_, character)| !character.is_ascii())
            .scan(0, |excess, (byte_offset, character)| {
                *excess += character.len_utf8() - character.len_utf16();
                Some((byte_offset, *excess))
            })
            .collect();
        Self { excesses }
    }

    pub fn convert_offset(&self, byte_offset: usize) -> usize {
        let preceding_count = self
            .excesses
            .partition_point(|&(start, _)| start < byte_offset);
        let excess = self.excesses[..preceding_count]
            .last()
            .map_or(0, |&(_, excess)| excess);
        byte_offset - excess
    }
}
