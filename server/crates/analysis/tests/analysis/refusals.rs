use irongall_analysis::{Refusal, validate_passage};

use crate::support::STORY;

fn take_story_words(word_count: usize) -> String {
    STORY
        .split_whitespace()
        .cycle()
        .take(word_count)
        .collect::<Vec<_>>()
        .join(" ")
}

/// Repeats `sample` until it is long enough to be judged on its content.
fn validate_sample(sample: &str) -> Result<(), Refusal> {
    validate_passage(&sample.repeat(50))
}

#[test]
fn accepts_passages_at_both_word_limits() {
    assert_eq!(validate_passage(&take_story_words(50)), Ok(()));
    assert_eq!(
        validate_passage(&(take_story_words(1500) + "\n\n* * *")),
        Ok(())
    );
}

#[test]
fn rejects_passage_below_minimum_word_count() {
    let text = take_story_words(49) + "\n\n* * *";

    assert_eq!(
        validate_passage(&text),
        Err(Refusal::TooShort { word_count: 49 })
    );
}

#[test]
fn rejects_passage_above_maximum_word_count() {
    assert_eq!(
        validate_passage(&take_story_words(1501)),
        Err(Refusal::TooLong { word_count: 1501 })
    );
}

#[test]
fn rejects_other_languages() {
    for sample in [
        "La porte du grenier était ouverte, et personne dans la maison ne voulait monter. ",
        "Die Tür zum Dachboden stand offen, und niemand in dem Haus wollte hinaufgehen. ",
        "Hij is over de brug gegaan, of hij was er al, want de man had me niet gezien. ",
        "La puerta del desván estaba abierta y no había nadie que quisiera subir a verla. ",
        "Дверь на чердак была открыта, и никто в доме не хотел подниматься. ",
        "屋根裏の戸は開いていた。誰も上がろうとしなかった。",
    ] {
        assert_eq!(
            validate_sample(sample),
            Err(Refusal::NotEnglish),
            "{sample}"
        );
    }
}

#[test]
fn accepts_dialect() {
    for sample in [
        "Ah seen nowt, an’ them as has don’t tell, for t’ maister’s noan fond o’ sich talk. ",
        "The auld wife wadna gang ower the brig, an’ she didna ken whaur the bairn had gane. ",
        "Mi nah go dung deh again, duppy deh a di riverside an im a call mi name. ",
        "Ah wisnae gaun doon thae stairs, no efter whit ah'd heard, so ah jist sat oan ma bed. ",
    ] {
        assert_eq!(validate_sample(sample), Ok(()), "{sample}");
    }
}

#[test]
fn accepts_invented_names() {
    assert_eq!(
        validate_sample("Ysgrathe of Khor-Vael bore the zhulkin to Oth Marrenthyl. "),
        Ok(())
    );
}

#[test]
fn accepts_prose_without_punctuation() {
    assert_eq!(
        validate_sample("and we went down to the boats and nobody spoke "),
        Ok(())
    );
}

#[test]
fn accepts_passage_that_is_all_dialogue() {
    for sample in [
        "“Who is it?”\n“Me.”\n“Which one?”\n“Open up, Ada.”\n",
        "— Who is it\n— Only me\n— You were buried on Tuesday\n",
        "\"Who is it\"\n\"Only me\"\n\"You were buried on Tuesday\"\n",
    ] {
        assert_eq!(validate_sample(sample), Ok(()), "{sample}");
    }
}

#[test]
fn accepts_diaries_and_letters() {
    for sample in [
        "3 March 1891\nRain. Dog would not eat.\n4 March\nNo post. Heard it again, 2 a.m.\n",
        "Dear Edith,\nThe well is dry again. Do not come.\nYour loving brother,\nTom\n",
        "[03:12] Pump stopped.\n[03:40] Went down. Water at the third rung.\n",
        "Day 12\nFog. Oil low. Marsh still missing.\nDay 13\nFog. Knocking again. Did not answer.\n",
    ] {
        assert_eq!(validate_sample(sample), Ok(()), "{sample}");
    }
}

#[test]
fn accepts_prose_in_short_lines() {
    for sample in [
        "She knocked.\n\nNothing.\n\nShe knocked again.\n\n",
        "i went down\nthe light was on\ni had not left it on\n",
        "so I went down\nI had left the light off\nit was on\nI went back up\n",
        ">be at the lake house\n>hear the boat come in\n>we sold the boat\n",
    ] {
        assert_eq!(validate_sample(sample), Ok(()), "{sample}");
    }
}

#[test]
fn accepts_narrowly_wrapped_prose() {
    assert_eq!(
        validate_passage(&textwrap::fill(&take_story_words(400), 30)),
        Ok(())
    );
}

#[test]
fn rejects_english_that_is_not_prose() {
    for sample in [
        "for (const item of items) { if (item.done) { total += 1; } }\n",
        "<p class=\"note\">The door was open</p>\n",
        "March, 12, 340.50, paid, 17\n",
        "eggs milk candles string bread salt ",
        "- Buy a tin of paint\n- Ring the bank\n",
        "The tide goes out across the sand,\nAnd leaves a ring upon my hand,\n",
        "the ",
    ] {
        assert_eq!(validate_sample(sample), Err(Refusal::NotProse), "{sample}");
    }
}
