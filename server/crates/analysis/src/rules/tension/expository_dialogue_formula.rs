//! A character tells another what both already know.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "expository_dialogue_formula",
    dimension: Dimension::Tension,
    title: "Talking for the reader’s benefit",
    essay_id: EssayId::Complicity,
    severity: Severity::Major,
    patterns: "
        SPEECH <!soon|far|long|well [ as you well|already? ( know ] @comma? / remember|recall ] \
            @comma ) @word*6 our|your @adjective? @person
        SPEECH <!soon|far|long [ as we both|all know ]
        SPEECH [ you know as well as i do? ] that? @word*4 our|your @adjective? @person
        SPEECH ^ [ as you well|already? know ] @comma @name @comma
        SPEECH [ you will recall|remember ] @comma as you
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” admits that the listener does not need to be told. The speech is aimed at the \
         reader, who can tell. Let the fact surface in what these people avoid saying.",
        "With “{quote}”, one character briefs another on what both know. People refer to shared \
         knowledge in fragments. Give the fragment and let the reader work.",
        "“{quote}” is an excuse for handing the reader information. The speaker turns into your \
         mouthpiece. Move the fact into the narration, or give them a reason to argue over it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_shared_family_history() {
        assert_quotes(
            &RULE,
            "“As you know, our father drowned ten years ago.”",
            &["As you know"],
        );
    }

    #[test]
    fn accepts_oblique_reference() {
        assert_no_finding(&RULE, "“You have his boat out again.”");
    }

    #[test]
    fn accepts_bare_courtesy() {
        assert_no_finding(&RULE, "“I am, as you know, no judge of wine.”");
    }

    #[test]
    fn flags_briefing_of_a_named_listener() {
        assert_quotes(
            &RULE,
            "“As you know, Lucian, the treaty forbids it.”",
            &["As you know"],
        );
    }

    #[test]
    fn accepts_temporal_clause() {
        assert_no_finding(&RULE, "“As soon as you know, ring your mother.”");
    }
}
