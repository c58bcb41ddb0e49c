//! A plain fact is put in the roundabout wording of an official report.

use crate::finding::{Dimension, EssayId};
use crate::rules::context::select_in_narrative;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stilted_diction",
    dimension: Dimension::Voice,
    title: "Written like a report",
    essay_id: EssayId::Complicity,
    severity: Severity::Minor,
    patterns: "
        ( due|owing to / because of / in light|spite of ) the fact that
        at this|that point|moment in time
        the fact of the matter be
        + it should be noted that
        + it go without saying
        + given|despite the fact that
        in the immediate|general vicinity
        in close proximity
        + on|upon further|closer inspection|examination|investigation
        a @adjective? period of time
        on a daily|nightly|regular|weekly|monthly basis
        + be [ in the process of @gerund ]
        + for the purpose of @gerund
        + @comma [ at which point|time ]
        + proceed to act:@base_form!@noun!do
        + then [ proceed to act:@base_form ]
        + aforementioned
        + the|this|that @adjective? individual ] @past|@modal
        + <!during|up|of my|our|his|her|their residence|domicile|abode|locale
        vacate|exit|leave|enter the premises
        + exit the|my|his|her|our vehicle|building|room|residence|house
        gain entry|access ] to|into the @location|dwelling|property
        + the proper|appropriate authorities
        + ascertain the source|cause|nature|identity|location
        + @personal|@name|and [ utilise|commence ]
        + @personal|@name|and [ subsequently @past ]
        + events|what that? have? transpire
        + incident|event|occurrence have? occur $
        + the night|day|evening|house|room in question
        conduct a @adjective? search|investigation|inspection ] of
        sustain @adjective? injuries
        verbal|physical altercation
        + assess the|my|our situation
        + in a @adjective manner|fashion $
        + in a northerly|southerly|easterly|westerly direction
        + my|our current predicament|situation|location
        + without further? incident $
        + bring it|this? to my|our attention
        + state of consciousness|unconsciousness|shock|panic|confusion $
        + for all intents and purposes
        + prior to @gerund
        + unable to locate
        + a male|female subject|individual
        + begin|start to attempt|try to
        + in a @adjective motion $
        + in @possessive proximity|vicinity
        + in regards to
        + at the present moment
        + the majority of the @concrete|@time_unit
    ",
    select_matches: select_in_narrative,
    reasons: &[
        "“{quote}” is the wording of an official report. It holds its subject at a distance, where \
         it can trouble nobody. Use the everyday words.",
        "“{quote}” is a stiff way to say a plain thing. The teller starts to sound like someone \
         filling in a form. Say it as they would aloud.",
        "With “{quote}” the voice turns formal for no gain in meaning. A reader who hears \
         paperwork stops hearing a person. Put it simply.",
        "“{quote}” takes the long way round to “{act}”. The extra words make the teller sound \
         official, and slow the act. Go straight to the verb.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_circumlocution() {
        assert_quotes(
            &RULE,
            "I stayed in due to the fact that it rained.",
            &["due to the fact that"],
        );
    }

    #[test]
    fn flags_procedural_verb() {
        assert_quotes_among_faults(
            &RULE,
            "I then proceeded to lock the door.",
            &["proceeded to lock"],
        );
    }

    #[test]
    fn accepts_formal_phrase_in_clean_prose() {
        assert_no_finding(&RULE, "On closer inspection it was a tooth.");
    }
}
