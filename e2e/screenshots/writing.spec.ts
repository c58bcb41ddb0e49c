import dayjs from 'dayjs';

import { createDraft, createDraftEntries, createLongBody, DRAFT_BODY } from '@test/drafts';

import { expect, getText, pressButton, pressTab, test } from '../support/app';
import { getBodyInput, openDraft, selectBodyRange } from '../support/editor';
import { captureState, launchForScreenshots } from '../support/screenshots';

const LONG_TITLE = 'The Keeper of the Outer Light, Being a True Account of His Last Winter';
const getPastTime = (dayCount: number) => dayjs().subtract(dayCount, 'day').toISOString();
const storedEntries = createDraftEntries([
  createDraft(),
  createDraft({
    id: 'keeper',
    title: LONG_TITLE,
    body: createLongBody(4000),
    updatedAt: getPastTime(1),
  }),
  createDraft({
    id: 'untitled',
    title: '',
    body: 'My aunt kept the room aired. She said the blackberries were not to be picked after the first of November, because the púca had been at them, and she would know.',
    updatedAt: getPastTime(40),
  }),
]);

test('from the prompt to a draft', async ({ page }) => {
  await launchForScreenshots(page);
  await captureState(page, 'today');
  await pressTab(page, 'Write');
  await captureState(page, 'write-empty');
  await pressButton(page, 'Compass');
  await captureState(page, 'compass-without-source');
  await pressButton(page, 'Back');

  await pressTab(page, 'Today');
  await pressButton(page, /^Today’s prompt/);
  await page.getByRole('radio', { name: 'Guilt' }).click();
  await page.getByRole('radio', { name: 'Confession' }).click();
  await captureState(page, 'compass');
  await pressButton(page, 'Begin');
  await captureState(page, 'editor-new');

  await page.getByRole('textbox', { name: 'Title' }).fill('Low Water');
  await pressButton(page, 'Back');
  await captureState(page, 'editor-title-only');
  await pressButton(page, 'Keep writing');
  await pressButton(page, /^Guilt/);
  await getBodyInput(page).fill(DRAFT_BODY);
  await expect(getText(page, /· Saved/)).toBeVisible();
  await captureState(page, 'editor');
  await pressButton(page, 'More');
  await captureState(page, 'editor-menu');
  await pressButton(page, 'Delete');
  await captureState(page, 'editor-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'More');
  await pressButton(page, 'Earlier versions');
  await captureState(page, 'versions-empty');
});

test('stored drafts', async ({ page }) => {
  await launchForScreenshots(page, { storedEntries });
  await page.getByRole('link').scrollIntoViewIfNeeded();
  await captureState(page, 'today-with-draft');
  await pressTab(page, 'Write');
  await captureState(page, 'write');
  await page.getByRole('searchbox').fill('puca');
  await captureState(page, 'write-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await captureState(page, 'write-no-match');
  await pressButton(page, 'Show all drafts');

  await openDraft(page, LONG_TITLE);
  await captureState(page, 'editor-longest');
  await selectBodyRange(page, 0, 600);
  await page.keyboard.press('Shift+ArrowRight');
  await pressButton(page, 'Analyse');
  await captureState(page, 'editor-passages');
});

test('a finding selected in its draft', async ({ page }) => {
  await launchForScreenshots(page, { storedEntries });
  await openDraft(page, 'Low Water');
  await pressButton(page, 'Analyse');
  await pressButton(page, 'Submit');
  await pressButton(page, /^Fix in draft.*eerie/);
  await captureState(page, 'editor-phrase');
});

test('clearing, versions and a failed save', async ({ page }) => {
  await launchForScreenshots(page, { storedEntries });
  await openDraft(page, 'Low Water');
  await getBodyInput(page).fill('The tide came back.');
  await pressButton(page, 'More');
  await pressButton(page, 'Earlier versions');
  await captureState(page, 'versions');
  await pressButton(page, /^Before a large cut/);
  await captureState(page, 'versions-preview');
  await pressButton(page, 'Restore');

  await getBodyInput(page).fill('');
  await pressButton(page, 'Back');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureState(page, 'editor-cleared');
  await pressButton(page, 'Keep last saved text');

  await openDraft(page, 'Low Water');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded.');
    };
  });
  await getBodyInput(page).fill(`${DRAFT_BODY} On Sunday she hauled them.`);
  await pressButton(page, 'Back');
  await captureState(page, 'editor-save-failed');
});

test('offline, with unreadable drafts', async ({ page }) => {
  await launchForScreenshots(page, {
    scenario: { isOnline: false },
    storedEntries: { ...storedEntries, 'user:draft:low-water': '{', 'user:draft:damaged': '{' },
  });
  await getText(page, 'The news returns').scrollIntoViewIfNeeded();
  await captureState(page, 'today-offline');
  await pressTab(page, 'Write');
  await captureState(page, 'write-unreadable');
  await pressButton(page, /^Low Water/);
  await captureState(page, 'editor-unreadable');
});
