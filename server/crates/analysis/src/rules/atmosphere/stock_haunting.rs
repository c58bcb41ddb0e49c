//! A haunting goes through the motions that every haunting goes through.

use crate::finding::{Dimension, EssayId};
use crate::rules::selection::select_all;
use crate::rules::{Rule, Severity};

pub(super) static RULE: Rule = Rule {
    id: "stock_haunting",
    dimension: Dimension::Atmosphere,
    title: "A haunting by the book",
    essay_id: EssayId::House,
    severity: Severity::Major,
    patterns: "
        rumour:legend|rumour have it
        rumour:legend|story go ] that
        rumour:rumoured|said|supposed|supposedly|believed|reputed to? be? haunted|cursed
        no one|body? who _*4 ever ( come out|back / return )
        ( no one / absence:nobody|nothing ) was there ] @period|@ellipsis|@exclamation_mark
        there be [ ( no one / absence:nobody|nothing ) there ] $
        but|and @comma? [ there be absence:nothing|nobody ] @period|@ellipsis
        look|turn|check|search|spin|peer _*6 @comma? but|and @personal? [ see|find \
            absence:nothing ] @period|@ellipsis
        look|turn|blink|open|glance _*5 @comma? and|but? [ it|he|she be absence:gone ] @period|\
            @ellipsis|@exclamation_mark
        eyes @link|seeming|@adverb*3 follow ( @object $ / @object ] wherever|everywhere|around / \
            @possessive every move )
        watch @possessive every move
        mere|just|only? inches away? from ( mine / my|your|his|her face )
        right|directly|just behind me|you ] @period|@ellipsis|@exclamation_mark
        footsteps|breathing @link|coming|right|from*3 behind me|you|him|her|us
        phone|flashlight|battery|line @link|@adverb*2 ( device:die / go? device:dead )
        no cell|phone*2 device:signal|reception $
        open|close|shut|move|turn|rock|play|slam on|off|shut|open? all? ( by itself|themselves / \
            on its|their own !@noun )
        scratch|claw at|on my|your|the bedroom|closet|front|back? door|window
        monster|something|thing|creature _*2 under|in my|your|the|his|her bed|closet
        something|voice|whisper @link|@adverb*2 whisper|call out? my|your|his|her name
        like|as if|though? it|he|she|they have|'d never be there
        he|she|it|they @link? [ just stand|standing there @comma? staring|watching|smiling|\
            grinning ]
        ancient @name? burial ground
        ancient evil|curse
        under|in mysterious|suspicious circumstances
        mysteriously disappear|vanish|die
        body|remains be never found|recovered
        move|dart|flit _*3 ( edge|corner of @possessive vision / peripheral vision )
        clock @link|@adverb*2 strike|chime midnight
        wake|awake up? at exactly @number
        if you be reading this
        do not look behind you $
        feel its @adjective? breath on|against @possessive neck|face|cheek|ear
        never find @possessive|the body $
        dog @link|@adverb*2 bark|growl at nothing
        doorknob|knob|handle @link|@adverb*3 [ slowly @link*2 turn ]
        doorknob|knob|handle @link|@adverb*2 ( turn slowly / jiggle )
        music box @link|@adverb*3 play
        child|girl 's @adjective? laughter|giggle|laugh @link|@adverb*2 echo|drift|float|ring
        candle|light|flame|lamp|bulb|flashlight|torch @link|@adverb*2 flicker|sputter|gutter \
            once? @comma? and? then? ( die / go out )
        @dwelling|town|village|place|wall|family|woods @link|@adverb*2 harbour|hide|hold|have|\
            keep a|many? dark|terrible|sinister|deadly|troubled secret|past|history
        deep @comma? dark secret
        haunt|roam|stalk|wander its|these|those @adjective? halls|corridors|grounds
        from beyond the grave|veil
        veil|barrier between the? ( worlds / living and the dead )
        restless|vengeful|tormented|tortured|malevolent spirit|souls|ghost
        ancient|dusty|forbidden|arcane tome|grimoire
        bound in human skin|flesh
        arcane|occult|cryptic|eldritch|satanic symbol|rune|sigil|glyph
        unholy|unspeakable|blasphemous|forbidden|dark ritual|rite
        locals|villagers|townsfolk|townspeople @link|@adverb*2 ( whisper|avoid|shun / refuse to \
            go|speak|talk )
        no one dare to? go|enter|venture|speak|approach
        of its|their own accord|volition ] @period
        no sign of forced entry
        clock _*2 read|say|show|flash|blink @number ] @period|@name|be
        people|locals|they|everyone|villagers|townsfolk|some @adverb? rumour:say|claim|whisper|\
            believe|swear that? ( it / the @noun ) be haunted|cursed
        radio|television|tv|screen|phone @link|@adverb*2 go|turn|cut|crackle|dissolve|erupt|hiss \
            to|into|with static
        nothing but static
        look|turn|blink|glance _*4 @comma? and|but? [ it|he|she|figure have absence:vanished|\
            disappeared ] @period|@ellipsis
        + @comma [ just staring|watching|standing ( / there / at? me|us ) ] @period|@ellipsis
        + power|lights @link|@adverb*2 ( go|cut out / die ) $
        rocking chair @link|@adverb*3 rock|move|creak
        built on|over top? of? a @adjective|@name*2 cemetery|graveyard|burial
    ",
    select_matches: select_all,
    reasons: &[
        "“{quote}” is how every haunted place is introduced. The word “{rumour}” credits the \
         tale to nobody, so nobody believes it. Say who tells it and what they stand to lose.",
        "“{quote}” is the blank that every haunting draws when someone looks. The word \
         “{absence}” leaves the reader with no picture at all. Describe what is in the place \
         where the thing should have been.",
        "“{quote}” cuts off help in the usual way, and at “{device}” the reader sees the plot \
         being arranged. Let the thing work, and be of no use.",
        "“{quote}” is a move from the standard haunting. The reader knows the routine and waits \
         comfortably for the next step. Put something in its place that has no precedent.",
        "“{quote}” has happened in too many stories to happen in this one. What is familiar \
         cannot be uncanny. Alter it until it could occur only here.",
        "The reader has met “{quote}” many times, and will supply those stories in place of \
         yours. Give them a circumstance that they have not met.",
    ],
};

#[cfg(test)]
mod tests {
    use super::RULE;
    use crate::rules::testing::{assert_no_finding, assert_quotes};

    #[test]
    fn flags_unattributed_legend() {
        assert_quotes(
            &RULE,
            "Legend has it that the mill is cursed.",
            &["Legend has it"],
        );
    }

    #[test]
    fn flags_empty_space_after_a_look() {
        assert_quotes(
            &RULE,
            "He spun round, but there was no one there.",
            &["no one there"],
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
}
