//! A haunting goes through the motions that every haunting goes through.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_haunting",
    dimension: Dimension::Atmosphere,
    title: "Horror by the book",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        ( rumour:legend have it / ^ the? rumour:legend say )
        + ( rumour:rumour have it / ^ the? rumour:rumour say )
        rumour:legend|story go ] that
        + rumour:rumoured|said|supposed|supposedly|believed|reputed to? be? haunted|cursed
        ( no one|body? / nobody|anyone|everyone|those ) who|that _*4 ever|never ( come out|back / \
            return )
        eyes @link|seeming|@adverb*4 follow ( @object ] wherever|everywhere|around / @possessive \
            every move )
        + ( <!my|his|her|our|their eyes @link|@adverb*4 / eyes _? seem to ) follow @object $
        + watch @possessive every move
        + mere|just|only? ( inches / a inch ) away? from ( mine / my|your|his|her face )
        ( no cell|phone phone? / have|get [ no ) device:signal|reception|service $
        + <!give|make no device:signal|reception|service $
        + <!@person open|lock|move|turn|rock|play|slam|spin|swing|switch|type|start on|off|up|shut|\
            open|back|and|forth|slowly*3 all? ( by itself|themselves / on its|their own !@noun )
        <!hide|put|keep|leave|find|for monster|something|thing|creature!things _*2 under|in my|\
            your|the|his|her bed|closet
        ( something|whisper @link|@adverb*2 whisper|call / voice @link|@adverb*2 whisper ) out? my|\
            your|his|her name
        + voice @link|@adverb*2 call out? my|your|his|her name
        like|as if|though? it|he|she|they have|'d never be there
        ancient @name? burial ground
        ancient evil|curse
        under|in mysterious|suspicious circumstances
        ( mysteriously disappear|vanish|die / disappear|vanish|die mysteriously / mysteriously go \
            missing )
        body|remains be never found|recovered
        move|dart|flit|shapes|figures|shadows _*3 ( edge|corner of @possessive vision / peripheral \
            vision )
        ( clock @link|@adverb*2 strike|chime / the stroke of ) midnight
        + wake|awake up? at exactly @number
        if you be reading this
        do not look behind you $
        feel its @adjective? breath on|against @possessive neck|face|cheek|ear
        never find @possessive|the body $
        dog|cat @link|@adverb*2 bark|growl|hiss|stare at nothing
        doorknob|knob|handle @link|@adverb*3 [ slowly @link*2 turn ]
        doorknob|knob|handle @link|@adverb*2 ( turn slowly / jiggle / rattle violently )
        + candle|light|flame|lamp|bulb|flashlight|torch @link|@adverb*2 flicker|sputter|gutter \
            once? @comma? and? then? ( die / go out )
        @dwelling|town|village|place|wall|family|woods|school|hotel|it @link|@adverb*2 harbour|\
            hide|hold|have|keep a|many? dark|terrible|sinister|deadly secret|past|history
        <!i|we|you ( haunt|roam|stalk|wander its|these|those / still haunt|roam|wander the ) \
            @adjective? halls|corridors|grounds|woods
        from beyond the grave|veil
        veil|barrier between the? ( worlds / living and the dead )
        vengeful|tormented|tortured|malevolent spirit|souls|ghost
        ancient|forbidden|arcane tome|grimoire
        bound in human skin|flesh
        arcane|occult|cryptic|eldritch|satanic symbol|rune|sigil|glyph
        unholy|unspeakable|blasphemous|forbidden|dark ritual|rite
        taboo:locals|villagers|townsfolk|townspeople @link|@adverb*2 ( avoid|shun it|@object / \
            avoid|shun {@dwelling|place|area|woods|forest|lake|road} / refuse to go|speak|talk )
        locals|villagers|townsfolk|townspeople @link|@adverb*2 rumour:whisper
        no one taboo:dare to? ( go|enter|venture|approach / speak ] of|about|@possessive )
        people|locals|they|everyone|villagers|townsfolk|some @adverb? rumour:say|claim|whisper|\
            believe|swear that? ( it / the @noun ) be haunted|cursed
        radio|television|tv|screen|phone @link|@adverb*2 go|turn|cut|crackle|burst|switch|fill|\
            dissolve|erupt|hiss to|into|with static
        nothing but static
        empty rocking chair @link|@adverb*3 rock|move|creak
        + rocking chair @link|@adverb*3 rock|move|creak
        built _*2 on|over top? of? a @adjective|@name*2 cemetery|graveyard|burial ground|site?
        as if|though by a|some unseen|invisible hand
        door @link|@adverb*2 slam|lock shut|closed? behind me|us ] @period|@exclamation_mark
        + door @link|@adverb*2 swing shut|closed behind me|us ] @period|@exclamation_mark
        door ( slowly open|swing open? $ / @link|@adverb*2 swing slowly open )
        lights @link|@adverb*2 flicker on and off
        eyes @link|@adverb*2 stare|look into my soul
        flashlight|torch @link|@adverb*2 device:die ] @period
        + phone|battery @link|@adverb*2 device:die ] @period
        be|probably|perhaps|maybe [ just|only my|his|her|your excuse:imagination ]
        @possessive mind|eyes|imagination|brain|ears @link|@adverb*2 play excuse:tricks
        just|only|merely a excuse:trick of the light
        be just|simply|only|probably excuse:imagining|seeing|hearing things $
        + overactive excuse:imagination
        @possessive excuse:imagination @link|@adverb*2 ( run wild|riot|away / get the best|better \
            of / work overtime )
        have|must|got to? be a|some perfectly? logical|rational|reasonable excuse:explanation
        tell|convince @reflexive that? it be ( excuse:nothing / just|only|probably the excuse:wind \
            / all|just in @possessive excuse:head )
        spirit|ghost|soul ( still linger / @link|@adverb|said*4 haunt|roam|wander the|this|these \
            @adjective? @location|place )
        ( <!i|we|he|she|@name can still rumour:hear / i|we|he|she|@name [ can still memory:hear ) \
            @possessive|the @adjective? screams|cries|screaming|crying|laughter
        if you listen closely|carefully @comma? you can|will still? hear ( / {@noun} )
        candle @link|@adverb|all*3 blow|go out ( all? at once / by itself|themselves / on its|\
            their own )
        blood|dripping red letters|text|writing
        walls @link|@adverb*3 bleed $
        + @possessive reflection @link|@adverb*3 smile|grin|wink|blink !back
        voice that? be not ( @possessive own / his|hers|mine ) $
        chant|whisper|mutter something? in some|a @adjective|@comma*2 ancient|unknown|strange \
            language
        + speak something? in some|a @adjective|@comma*2 ancient|unknown|strange language
        + ^ the [ lights flicker ] $
        + blink @comma? and it|he|she|they be gone
        + voice|sound|scream|laugh that be not quite? human
        + radio|speaker|intercom|television @adverb? crackle|hiss|sputter to life
        + at|on|in the edge|corner of @possessive vision
    ",
    select_matches: select_all,
    reasons: &[
        "{?rumour}“{quote}” is the stock way to bring in hearsay. A tale in the usual words \
         persuades nobody. Give it to one teller who has something to lose by it.",
        "{?device}“{quote}” is the failure that every horror story arranges, and the reader sees \
         the author’s hand in it. Let the thing work, and be of no use.",
        "“{quote}” is a stock device of the horror story. The reader knows the routine and waits \
         comfortably for the next step. Put something in its place that they cannot predict.",
        "“{quote}” turns up in a great many tales of suspense. What is that familiar cannot hold \
         the reader. Alter it until it could occur only here.",
        "The reader has met “{quote}” many times, and will supply those stories in place of \
         yours. Give them a circumstance that they have not met.",
        "{?excuse}“{quote}” is how people in ghost stories always explain things away. The reader \
         knows the formula, and expects it to prove false. Supply an explanation that might really \
         be true.",
        "{?memory}“{quote}” is what every survivor in fiction reports. The reader accepts the \
         claim and hears nothing. Give the one thing about the sound that has stayed.",
        "{?taboo}“{quote}” is the stock way to give something a bad name. The wariness of a crowd \
         frightens nobody. Show one person paying a price to keep clear of it.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes, assert_quotes_among_faults};

    #[test]
    fn flags_unattributed_legend() {
        assert_quotes(
            &RULE,
            "Legend has it that the mill is cursed.",
            &["Legend has it"],
        );
    }

    #[test]
    fn flags_failing_device() {
        assert_quotes(
            &RULE,
            "At the second landing the flashlight died.",
            &["flashlight died"],
        );
    }

    #[test]
    fn accepts_attributed_story() {
        assert_no_finding(&RULE, "The carrier told my aunt that the mill was cursed.");
    }

    #[test]
    fn accepts_absence_that_is_qualified() {
        assert_no_finding(&RULE, "There was no one there who could read.");
    }

    #[test]
    fn accepts_departure() {
        assert_no_finding(&RULE, "She would not say why, and she was gone.");
    }

    #[test]
    fn flags_house_with_a_secret() {
        assert_quotes(
            &RULE,
            "The manor hid a terrible secret.",
            &["manor hid a terrible secret"],
        );
    }

    #[test]
    fn ignores_plain_statement_of_absence() {
        assert_no_finding(&RULE, "He spun round, but there was no one there.");
    }

    #[test]
    fn flags_stock_explanation() {
        assert_quotes(
            &RULE,
            "My mind was playing tricks.",
            &["My mind was playing tricks"],
        );
    }

    #[test]
    fn flags_figure_that_is_gone_at_a_blink() {
        assert_quotes_among_faults(
            &RULE,
            "She blinked and it was gone.",
            &["blinked and it was gone"],
        );
    }

    #[test]
    fn accepts_ordinary_gaze() {
        assert_no_finding(&RULE, "His eyes followed her.");
    }

    #[test]
    fn accepts_stored_belongings() {
        assert_no_finding(&RULE, "I kept my things in the closet.");
    }

    #[test]
    fn flags_door_that_opens_slowly() {
        assert_quotes(&RULE, "The door slowly opened.", &["door slowly opened"]);
    }
}
