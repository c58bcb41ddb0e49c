import type { Page } from '@playwright/test';

import type { AnalysisResponse, Dimension } from '@/services/api/types';
import { STORY, takeWords } from '@test/fixtures/story';

import {
  analyzePassage,
  getHighlights,
  getPassageInput,
  getPassagePane,
  launchAsSubscriber,
  openAnalyse,
  pastePassage,
  submitPassage,
} from '../support/analysis';
import { expect, getButton, getText, launchApp, pressButton, pressTab, test } from '../support/app';

const DIMENSIONS: Dimension[] = ['voice', 'atmosphere', 'tension', 'rhythm'];
const removeWhitespace = (text: string) => text.replace(/\s/g, '');

/** Compares each highlight, and all the text drawn before it, with the server's offsets. */
async function expectHighlights(
  page: Page,
  passage: string,
  { findings }: AnalysisResponse,
  dimension: Dimension,
) {
  const expected = findings
    .filter((finding) => finding.dimension === dimension)
    .sort((left, right) => left.start - right.start)
    .map(({ start, end }) =>
      [passage.slice(0, start), passage.slice(start, end)].map(removeWhitespace),
    );
  expect(expected).not.toHaveLength(0);
  await pressTab(page, new RegExp(`^${dimension} ${expected.length}$`, 'i'));
  const actual = await getPassagePane(page).evaluate((pane) =>
    [...pane.querySelectorAll('[role=link]')].map((highlight) => {
      const precedingRange = new Range();
      precedingRange.setStart(pane, 0);
      precedingRange.setEndBefore(highlight);
      return [precedingRange.toString(), highlight.textContent];
    }),
  );
  expect(actual.map((texts) => texts.map(removeWhitespace))).toEqual(expected);
}

test('a 30-word passage cannot be submitted', async ({ page }) => {
  await launchApp(page);
  await openAnalyse(page);
  await pastePassage(page, takeWords(30));

  await expect(getText(page, 'At least 50 words. Add 20 more.')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeDisabled();
});

test('a free result highlights atmosphere at the server’s offsets and locks the rest', async ({
  page,
}) => {
  await launchApp(page);
  const response = await analyzePassage(page, STORY);

  await expectHighlights(page, STORY, response, 'atmosphere');
  await expect(getButton(page, /^Unlock /)).toHaveCount(3);
  expect(await page.getByRole('alert').count()).toBe(0);
  await pressButton(page, 'Unlock voice');
  await expect(page.getByRole('heading', { name: 'Irongall Premium' })).toBeVisible();
});

test('a premium result shows every finding of all four dimensions', async ({ page }) => {
  await launchAsSubscriber(page);
  const response = await analyzePassage(page, STORY);

  for (const dimension of DIMENSIONS) await expectHighlights(page, STORY, response, dimension);
  for (const { reason } of response.findings) await expect(getText(page, reason)).toBeVisible();
});

test('the rhythm chart marks every sentence of a faulted run', async ({ page }) => {
  await launchAsSubscriber(page);

  await analyzePassage(page, STORY);

  const chart = page.getByRole('img', { name: /^Words in each sentence/ });
  await expect(chart.locator('rect:not([fill-opacity])')).toHaveCount(6);
});

test('highlights stay exact after emoji, combining accents and hard wraps', async ({ page }) => {
  const passage = `\u{1F56F}\uFE0F\u{1F987} ${STORY}`
    .normalize('NFD')
    .replace(/(.{55,}?) /g, '$1\n');
  await launchApp(page);

  await expectHighlights(page, passage, await analyzePassage(page, passage), 'atmosphere');
});

test('a finding and its highlight each bring the other into view', async ({ page }) => {
  await launchApp(page);
  await analyzePassage(page, STORY);
  const lastHighlight = getHighlights(page).filter({ hasText: 'darkness swallowed' });
  await expect(lastHighlight).not.toBeInViewport();

  await pressButton(page, /^“darkness swallowed the light”/);
  await expect(lastHighlight).toBeInViewport();

  await getHighlights(page).filter({ hasText: 'eerie silence' }).click();
  await expect(getButton(page, /^“eerie silence”/)).toBeInViewport();
});

test('pressing the selected finding returns the passage to its highlight', async ({ page }) => {
  await launchApp(page);
  await analyzePassage(page, STORY);
  await getHighlights(page).last().scrollIntoViewIfNeeded();
  await expect(getHighlights(page).first()).not.toBeInViewport();

  await pressButton(page, /^“eerie silence”/);

  await expect(getHighlights(page).first()).toBeInViewport();
});

test('a locked dimension comes into view with the way to unlock it', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launchApp(page);
  await analyzePassage(page, STORY);

  await pressTab(page, /^Voice/);

  await expect(getButton(page, 'Unlock voice')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^Read the other/)).toBeInViewport({ ratio: 1 });
});

test('an unlocked dimension unpins the subscribe button', async ({ page }) => {
  await launchApp(page);
  await analyzePassage(page, STORY);
  await pressTab(page, /^Voice/);

  await pressTab(page, /^Atmosphere/);

  await expect(getButton(page, /^Read the other/)).not.toBeInViewport();
});

test('the subscribe button keeps focus when it scrolls into view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await launchApp(page);
  await analyzePassage(page, STORY);

  await getButton(page, /^Read the other/).focus();

  await expect(page.getByRole('tab', { name: /^Atmosphere/, selected: false })).toBeVisible();
  await expect(getButton(page, /^Read the other/)).toBeFocused();
});

test('a result opens on the first dimension that has findings', async ({ page }) => {
  await launchAsSubscriber(page);

  await analyzePassage(page, takeWords(77));

  await expect(page.getByRole('tab', { name: 'Voice 0', selected: false })).toBeVisible();
  await expect(getButton(page, /^“eerie silence”/)).toBeInViewport({ ratio: 1 });
});

test('the fourth analysis of a day opens the Paywall without a request', async ({ page }) => {
  await launchApp(page);
  await analyzePassage(page, STORY);
  for (let count = 1; count < 3; count += 1) {
    await pressButton(page, 'Back');
    await submitPassage(page);
  }
  await page.reload();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await openAnalyse(page);
  await pressButton(page, 'Submit');

  await expect(page.getByRole('heading', { name: 'Irongall Premium' })).toBeVisible();
  expect(requestUrls.filter((url) => url.endsWith('/analysis'))).toEqual([]);
});

test('a lost connection keeps the passage', async ({ page, context }) => {
  await launchApp(page);
  await openAnalyse(page);
  await pastePassage(page, STORY);

  await context.setOffline(true);

  await expect(getText(page, 'Needs a connection')).toBeVisible();
  await expect(getPassageInput(page)).toHaveValue(STORY);
});

test('an unanswered request fails after 60 s, and Retry then succeeds', async ({ page }) => {
  await page.clock.install();
  await launchApp(page);
  await page.route('**/analysis', () => {});
  await openAnalyse(page);
  await pastePassage(page, STORY);
  await Promise.all([page.waitForRequest('**/analysis'), pressButton(page, 'Submit')]);

  await page.clock.fastForward(60_000);
  await expect(getText(page, 'Analysis failed')).toBeVisible();

  await page.unroute('**/analysis');
  await expectHighlights(page, STORY, await submitPassage(page, 'Retry'), 'atmosphere');
});

test('a passage in another language is refused and uses no quota', async ({ page }) => {
  const sentence =
    'Le vendredi, les bateaux étaient couchés dans la vase et personne ne descendait vers eux. ';
  await launchApp(page);
  await openAnalyse(page);
  await pastePassage(page, sentence.repeat(5));

  await pressButton(page, 'Submit');

  await expect(getText(page, 'This does not read as English')).toBeVisible();
  await expect(getText(page, '3 of 3 free analyses left today')).toBeVisible();
});
