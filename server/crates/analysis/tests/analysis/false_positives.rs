use crate::support::assert_findings;

#[test]
fn grammatical_word_doubling_is_not_a_fault() {
    assert_findings(
        "She had had the key, and knew that that door led down, down, down.",
        &[],
    );
}

#[test]
fn literal_sense_is_not_a_cliche() {
    assert_findings(
        "The shield bore a bend sinister. He sealed the boat with pitch, black and hot.",
        &[],
    );
}

#[test]
fn passive_voice_is_not_a_fault() {
    assert_findings(
        "She had walked since noon and was tired. The door had been bolted from inside.",
        &[],
    );
}

#[test]
fn long_sentence_is_not_a_fault() {
    assert_findings(
        "We buried him in frost, and we buried him again at the thaw, and we buried him at \
         Whitsun under the millstone, and we buried him at harvest with iron in his mouth, and \
         each time the sexton took his fee and would not look at us.",
        &[],
    );
}

#[test]
fn name_is_not_read_as_a_common_word() {
    assert_findings("On the stairs Joy gripped him by the sleeve.", &[]);
}

#[test]
fn strong_contemporary_prose_has_no_findings() {
    assert_findings(include_str!("../fixtures/literary.txt"), &[]);
}
