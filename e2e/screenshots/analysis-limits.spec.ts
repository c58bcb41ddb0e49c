import { FREE_ANALYSES_PER_DAY } from '@/constants/analysis';
import { STORY } from '@test/fixtures/story';

import {
  analyzePassage,
  getPassageInput,
  openAnalyse,
  pastePassage,
  submitPassage,
} from '../support/analysis';
import { pressButton, pressTab, test } from '../support/app';
import { getBodyInput } from '../support/editor';
import { captureState, launchForScreenshots } from '../support/screenshots';

test('no free analyses left', async ({ page }) => {
  await launchForScreenshots(page);
  await openAnalyse(page);
  await pastePassage(page, STORY);
  for (let index = 0; index < FREE_ANALYSES_PER_DAY; index += 1) {
    await submitPassage(page);
    await pressButton(page, 'Back');
  }
  await captureState(page, 'analyse-quota-used');
});

test('leaving an edited draft passage', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Write');
  await pressButton(page, 'Start writing');
  await getBodyInput(page).fill(STORY);
  await pressButton(page, 'Analyse');
  await getPassageInput(page).fill(`${STORY} The tide turned.`);
  await pressButton(page, 'Back');
  await captureState(page, 'analyse-discard');
});

test('an unreadable analysis', async ({ page }) => {
  await launchForScreenshots(page);
  await analyzePassage(page, STORY);
  await page.evaluate(() => {
    const key = Object.keys(localStorage).find((key) => key.startsWith('user:analysis:'))!;
    localStorage.setItem(key, '{');
  });
  await page.reload();
  await pressTab(page, 'Write');
  await pressTab(page, 'Analyses');
  await pressButton(page, /, \d+ findings?, /);
  await captureState(page, 'analysis-unreadable');
});
