import type { Page } from '@playwright/test';

import { STORY, takeWords } from '@test/fixtures/story';

import {
  analyzePassage,
  launchAsSubscriber,
  openAnalyse,
  pastePassage,
  submitPassage,
} from '../support/analysis';
import { getText, pressButton, pressTab, setScenarioOption, test } from '../support/app';
import { captureState, launchForScreenshots } from '../support/screenshots';

const CHART_TITLES = {
  voice: 'Narration against speech',
  atmosphere: 'Words for each sense',
  tension: 'Named fear and changes of pace',
  rhythm: 'Words in each sentence',
};

/** Outlasts the list's own scroll animation, during which it ignores other scrolling. */
const SCROLL_SETTLE_MS = 2000;

async function scrollToCard(page: Page, title: string) {
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  await getText(page, title).evaluate((element) => element.parentElement?.scrollIntoView());
}

test('Analyse', async ({ page }) => {
  await launchForScreenshots(page, { scenario: { analysisMode: 'error' } });
  await openAnalyse(page);
  await captureState(page, 'analyse-empty');
  await pastePassage(page, takeWords(30));
  await captureState(page, 'analyse-too-short');
  await pastePassage(page, takeWords(2800));
  await captureState(page, 'analyse-too-long');
  await pastePassage(page, STORY);
  await captureState(page, 'analyse-ready');
  await setScenarioOption(page, 'Connection', 'offline');
  await captureState(page, 'analyse-offline');
  await setScenarioOption(page, 'Connection', 'online');
  await pressButton(page, 'Submit');
  await captureState(page, 'analyse-failed');
  await setScenarioOption(page, 'Analysis', 'refuse');
  await pressButton(page, 'Retry');
  await captureState(page, 'analyse-refused');
  await setScenarioOption(page, 'Analysis', 'slow');
  await pressButton(page, 'Retry');
  await captureState(page, 'analyse-pending');

  await page.reload();
  await pressTab(page, 'Write');
  await pressTab(page, 'Analyses');
  await captureState(page, 'analysis-history-failed');
  await pressButton(page, /^Delete analysis/);
  await captureState(page, 'analysis-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, /, Failed, /);
  await captureState(page, 'analysis-failed');
});

test('a free result', async ({ page }) => {
  await launchForScreenshots(page);
  await analyzePassage(page, STORY);
  await captureState(page, 'analysis-free');
  await pressButton(page, 'Expand passage');
  await captureState(page, 'analysis-expanded');
  await pressButton(page, 'Collapse passage');
  await pressButton(page, 'I meant this: eerie silence');
  await captureState(page, 'analysis-dismissed');
  await pressTab(page, /^Voice/);
  await captureState(page, 'analysis-locked');
  await setScenarioOption(page, 'Subscription', 'active');
  await captureState(page, 'analysis-run-again');
});

test('a full result, revised', async ({ page }) => {
  await launchAsSubscriber(page, launchForScreenshots);
  await analyzePassage(page, STORY);
  await captureState(page, 'analysis-premium');
  for (const [dimension, title] of Object.entries(CHART_TITLES)) {
    await scrollToCard(page, title);
    await page.getByRole('tab', { name: dimension, selected: true }).waitFor();
    await captureState(page, `analysis-chart-${dimension}`);
  }
  await pressButton(page, 'Fix in draft: eerie silence');
  await page.getByRole('textbox', { name: 'Title' }).fill('Low Water');
  await page
    .getByRole('textbox', { name: 'Draft text' })
    .fill(
      STORY.replace('An eerie silence hung over', 'The gulls had left').replace(' angrily', ''),
    );
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await pressButton(page, 'Findings');
  await captureState(page, 'analysis-next-finding');
  await pressTab(page, /^Atmosphere/);
  await captureState(page, 'analysis-finding-revised');
  await pressButton(page, 'Open draft');
  await pressButton(page, 'Analyse');
  await captureState(page, 'analyse-draft');
  await submitPassage(page);
  await captureState(page, 'analysis-revised');
  await page.reload();
  await pressTab(page, 'Write');
  await pressTab(page, 'Analyses');
  await captureState(page, 'analysis-history');
});

test('the longest result, with storage full', async ({ page }) => {
  await launchAsSubscriber(page, launchForScreenshots);
  await analyzePassage(page, Array(5).fill(STORY).join('\n\n'));
  await pressTab(page, /^Rhythm/);
  await page.waitForTimeout(SCROLL_SETTLE_MS);
  await captureState(page, 'analysis-longest');
  await pressButton(page, 'Back');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded.');
    };
  });
  await submitPassage(page);
  await captureState(page, 'analysis-unsaved');
});

test('a result without findings', async ({ page }) => {
  await launchForScreenshots(page);
  await analyzePassage(page, STORY.split('\n\n')[1]!);
  await captureState(page, 'analysis-no-findings');
  await pressTab(page, /^Tension/);
  await captureState(page, 'analysis-locked-no-findings');
});
