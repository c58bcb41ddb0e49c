import type { Page } from '@playwright/test';

import { createDraft, createDraftEntries } from '@test/drafts';
import { STORY } from '@test/fixtures/story';

import { analyzePassage, getHighlights, submitPassage } from '../support/analysis';
import { expect, getButton, launchApp, pressButton, pressTab, test } from '../support/app';
import { getBodyInput, openDraft } from '../support/editor';

test('a pasted story becomes a draft, is revised, analysed again and deleted', async ({ page }) => {
  await launchApp(page);
  const { findings } = await analyzePassage(page, STORY);
  const editor = getBodyInput(page);

  await test.step('Fix in draft selects the phrase', async () => {
    await pressButton(page, 'I meant this: strange smell');
    await pressButton(page, 'Fix in draft: shadows danced');
    await expect
      .poll(() =>
        editor.evaluate((input: HTMLTextAreaElement) =>
          input.value.slice(input.selectionStart, input.selectionEnd),
        ),
      )
      .toBe('shadows danced');
  });

  await test.step('the next result counts what is gone, remains and is new', async () => {
    await page.keyboard.insertText('the wind howled. Salt dried');
    await pressButton(page, 'Analyse');
    await submitPassage(page);
    await expect(page.getByLabel('1 gone')).toBeVisible();
    await expect(page.getByLabel(`${findings.length - 2} remain`)).toBeVisible();
    await expect(page.getByLabel('1 new')).toBeVisible();
  });

  await test.step('the dismissal still applies, and can be undone', async () => {
    const highlight = getHighlights(page).filter({ hasText: 'strange smell' });
    await expect(highlight).toHaveCount(0);
    await pressButton(page, 'Undo: strange smell');
    await expect(highlight).toHaveCount(1);
  });

  await test.step('deleting the draft keeps both analyses', async () => {
    await pressButton(page, 'Open draft');
    await pressButton(page, 'More');
    await pressButton(page, 'Delete');
    await pressButton(page, 'Delete draft');
    await expect(getButton(page, 'Save as a draft')).toBeVisible();
    await page.reload();
    await pressTab(page, 'Write');
    await pressTab(page, 'Analyses');
    await expect(getButton(page, /^Passage without a draft/)).toHaveCount(2);
  });
});

async function analyzeStoredDraft(page: Page) {
  await openDraft(page, 'Low Water');
  await pressButton(page, 'Analyse');
  return submitPassage(page);
}

for (const [source, analyzeStory] of [
  ['a draft', analyzeStoredDraft],
  ['a pasted passage', (page: Page) => analyzePassage(page, STORY)],
] as const) {
  test(`the findings of ${source} reopen on the one after the revised phrase`, async ({ page }) => {
    await launchApp(page, { storedEntries: createDraftEntries([createDraft({ body: STORY })]) });
    const [, revisedFinding, nextFinding] = (await analyzeStory(page)).findings;
    await pressButton(page, `Fix in draft: ${revisedFinding!.quote}`);
    await getBodyInput(page).fill(STORY.replace(revisedFinding!.quote, 'salt'));

    await pressButton(page, 'Findings');

    const card = getButton(page, new RegExp(`^“${nextFinding!.quote}”`));
    await expect(card).toHaveAttribute('aria-selected', 'true');
    await expect(card).toBeInViewport();
  });
}
