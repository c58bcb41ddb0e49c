//! A thing is rated instead of described.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "generic_evaluative_description",
    dimension: Dimension::Atmosphere,
    title: "An opinion, not a detail",
    essay_id: EssayId::House,
    severity: Severity::Moderate,
    patterns: "
        + @copula ( @adverb|pretty|kind|of|beyond*3 / @adverb? a little|bit bit? ) label:bizarre|\
            gross|disgusting|horrific|gruesome|sickening|revolting|horrendous|breathtaking|\
            gorgeous|stunning ( $ / ] @personal|to )
        + the ( most label:@bad_label|@mood_label|@odd_label / label:ugliest|grossest|weirdest|\
            nastiest ) @noun? @noun|thing ( that? the? @personal|@person|police have|'d? ever \
            @past_participle|@past / imaginable|possible )
        + the label:strangest|weirdest|weird ( announcement:thing|part / noun:look|feeling|sound|\
            noise )
        + <!ache|hurt|itch|stink|burn placeholder:something @intensifier? label:@odd_label|\
            @bad_label|monstrous|unusual !about|in|@dash|@colon
        + <!@copula label:@odd_label|@bad_label ( / @comma? @adjective|@noise @adjective|looking*2 \
            ) noun:noise|sound|smell|odour|stench|sensation|symbol|marking|scream|screech|shriek|\
            whisper|substance|liquid|energy|nightmare|grin!@past !of|like|as
        + label:weird|freaky|horrific|horrendous|gruesome|disgusting|demonic|hellish ( / little|\
            old / looking ) noun:@generic_noun|man|guy|monster|beast|object|picture|stuff|dream|\
            death!place
        label:mysterious|strange @figure_adjective? noun:figure|stranger|force|entity
        + label:@odd_label|@bad_label ( / @comma? @odd_label|@bad_label|@figure_adjective|@colour|\
            little|old|bloody|twisted|glowing / looking ) ( noun:feeling|@apparition|look|voice|\
            dream|light|glow|object|scene|image|pain!looking / <!strange|odd noun:face|man ) !of|\
            like|as|that
        + label:strange|weird|odd placeholder:things|stuff @link*2 happen
        + first:@generic_adjective @comma|and? second:@generic_adjective ( / @comma? \
            @generic_adjective ) setting:@location|place!town
        noun:sound|noise|sight|@apparition|face|thing|scene|@cry|voice|smile be @adverb? \
            label:@bad_label|inhuman|unnatural ( $ / ] that|@personal )
        be a [ label:horrible|terrible|awful|gruesome|hideous|grisly noun:sight ]
        + label:weird|freaky ( / little|old|looking ) \
            noun:@noun!@function!@name!@adjective!@body!@person
        + smell|taste|sound|look @adverb? label:demonic|horrible|awful|disgusting|horrid|hideous|\
            nasty|revolting $
        + devastatingly|breathtakingly|stunningly|impossibly|achingly|incredibly label:handsome|\
            beautiful
        + @copula @adverb|pretty*2 label:horrid|hideous|grotesque|frightening|disconcerting|\
            chilling|ominous|sinister|surreal $
        + placeholder:something @adverb? label:amazing|incredible|weird|strange|odd|horrible|\
            terrible|awful|bizarre|unexpected happened
        @noun be @intensifier? [ label:amazing|incredible|fantastic|spectacular ] @comma|@period|\
            @exclamation_mark
        + label:grotesque|hideous|disgusting|gruesome|horrific|repulsive|horrid noun:@body|wound|\
            gash|mask|form|mess|scene|sight
        + label:@odd_label|@bad_label|evil|sinister|funny looking|sounding @adjective? \
            noun:@noun!@function!@adjective
        the|this|that|these|those|its [ label:grisly|monstrous|ghoulish|dreaded|horrid|hideous|\
            horrific|enigmatic|nightmarish|unholy|vile noun:thing|creature|sound|hand|face|\
            spectacle|figure|woman|man|stranger|gesture|smile|being|form ]
        never @past_participle|@past something|anything? so label:@bad_label|@mood_label|\
            @praise_label|evil
        a almost? label:ethereal|dreamlike|surreal|otherworldly|magical|haunting quality|beauty
        + a|this|these|some|its|those [ label:@bad_label|strange|bizarre|mysterious|inhuman|\
            unnatural ( noun:@generic_noun|@sound|@depiction|liquid|\
            object!@adjective!way!place!face / <!strange noun:@body|@location|place!@adjective!way \
            ) ] !of|for
        + it be a [ label:@praise_label noun:day|morning|evening|night|afternoon ]
        + look|seem|sound @adverb? label:@evil_label|terrible|unnatural|inhuman ] ( $ / in )
        + paradox:oddly|strangely|weirdly|curiously comforting|soothing|reassuring|beautiful|\
            peaceful|calming
        + a paradox:strange|odd|peculiar kind|sort of comfort|peace|beauty|calm|solace|freedom
        + label:breathtaking|stunning|spectacular|picturesque noun:view|scenery|sunset|vista|\
            landscape
        + label:@bad_label ( ways / noun:@depiction|@slime ) !of|that
        + movement|smile|voice|face|eyes @copula @adverb? @adjective|@past_participle and more? [ \
            label:unnatural|inhuman|demonic|evil|wrong|@bad_label ] $
        + a|the|this [ label:mysterious old? noun:@person ]
        drop dead label:gorgeous
        + die a [ label:@bad_label ( / @comma|and @adjective ) noun:death ]
        + the|this|that [ label:grisly|horrific|gruesome|ghastly|hideous noun:carnage|remains|\
            visage|discovery|aftermath|tableau|truth|fate ]
        in a|the @adverb|most? label:unnatural|inhuman|threatening|weird|horrible|freakish|\
            grotesque way|manner|fashion
        + label:strange|odd|weird|unnatural quality|aura ] to|about
        <!@copula label:strange|weird|odd|horrible noun:noise|smell !of|like|as|that|which|@comma
        + pain|smell|sound|noise|sight be [ label:unbearable|excruciating|unbelievable|\
            indescribable ] $
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” describes a type. Neither “{first}” nor “{second}” could help anyone \
         recognise it. Say what a visitor would notice first.",
        "“{first}” and “{second}” are among the first adjectives that anyone would give \
         “{setting}”. They give a general idea and no place. Trade both for one thing that is only \
         here.",
        "“{label}” adds only an opinion to “{noun}”, and the reader cannot see, hear or feel an \
         opinion. Replace it with the detail that earned it.",
        "“{label}” would fit ten thousand other things equally well. It rates without \
         describing. Keep only what sets this one apart.",
        "“{label}” is a verdict, and a reader believes only what they have judged for themselves. \
         Give them the evidence in its place.",
        "“{label}” tells the reader what to think, and the word gives them nothing to judge by. \
         The judgement should be theirs. Let the facts prompt it.",
        "{?paradox}“{quote}” is the stock way to make an ordinary response sound mysterious. The \
         oddness is claimed, and the reader has to take your word for it. Drop the claim and let \
         the cause show it.",
        "{?announcement}“{quote}” declares an oddness that the reader should be left to find. Once \
         warned, they cannot be surprised. Drop the announcement and state the fact.",
        "{?placeholder}“{quote}” passes judgement on a blank. The reader cannot fear or wonder at \
         an adjective. Go straight to the thing, or to the sign that points to it.",
        "“{quote}” would fit countless other cases as well as this one. The reader takes note and \
         imagines nothing. Give what is particular here.",
        "“{quote}” sums up where it should describe. A summary leaves the reader outside. Put one \
         exact observation in its place.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_rated_sensation() {
        assert_quotes(&RULE, "There was a strange smell.", &["strange smell"]);
    }

    #[test]
    fn accepts_described_sensation() {
        assert_no_finding(&RULE, "There was a smell of singed wool.");
    }

    #[test]
    fn accepts_rating_with_a_source() {
        assert_no_finding(&RULE, "There was a strange smell of singed wool.");
    }

    #[test]
    fn accepts_praise_of_a_compound_noun() {
        assert_no_finding(&RULE, "She bought a beautiful kitchen table.");
    }

    #[test]
    fn flags_rated_event() {
        assert_quotes_among_faults(
            &RULE,
            "Then something amazing happened.",
            &["something amazing happened"],
        );
    }

    #[test]
    fn flags_rated_view_among_other_faults() {
        assert_quotes_among_faults(
            &RULE,
            "We stopped for the breathtaking view.",
            &["breathtaking view"],
        );
    }

    #[test]
    fn flags_verdict_on_a_manner() {
        assert_quotes(
            &RULE,
            "It walked in a really unnatural way.",
            &["in a really unnatural way"],
        );
    }

    #[test]
    fn accepts_strange_meaning_unfamiliar() {
        assert_quotes_among_faults(&RULE, "He woke in a strange place.", &[]);
    }
}
