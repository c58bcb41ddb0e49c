import type { Page } from '@playwright/test';

import {
  createPremiumScenario,
  expect,
  getButton,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
} from '../support/app';
import {
  getHeading,
  openPremiumArchive,
  openSearchResult,
  overridePack,
  scrollBy,
} from '../support/library';
import { captureState, launchForScreenshots } from '../support/screenshots';

async function captureTopAndEnd(page: Page, name: string) {
  await captureState(page, name);
  await scrollBy(page, 50_000);
  await captureState(page, `${name}-end`);
}

test('the Archive of a free install', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Archive');
  await captureState(page, 'archive-books');
  await scrollBy(page, 500);
  await captureState(page, 'archive-books-locked');
  await pressButton(page, 'Frankenstein');
  await captureTopAndEnd(page, 'book');
  await pressButton(page, 'Back');
  await pressButton(page, /Justified Sinner/);
  await captureState(page, 'book-longest-title');
  await pressButton(page, 'Back');

  await pressTab(page, 'Essays');
  await captureState(page, 'archive-essays');
  await pressButton(page, 'What the Fog Touches');
  await captureState(page, 'essay');
  await scrollBy(page, 650);
  await captureTopAndEnd(page, 'essay-body');
  await pressButton(page, 'Back');

  await pressTab(page, 'Folklore');
  await captureState(page, 'archive-folklore');
  await page.getByRole('radio', { name: 'Scotland' }).click();
  await scrollBy(page, 300);
  await captureState(page, 'archive-folklore-region');
  await pressButton(page, /Bean.Nighe/i);
  await captureTopAndEnd(page, 'folklore');
});

test('the Archive of a premium install', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await openPremiumArchive(page);
  await captureTopAndEnd(page, 'archive-books-premium');
  await pressButton(page, 'Search the library');
  await openSearchResult(page, 'The Old Dutch Church, Sleepy Hollow');
  await captureTopAndEnd(page, 'location');
  await pressButton(page, 'Back');
  await openSearchResult(page, 'Vampir');
  await getButton(page, 'Show on the map').scrollIntoViewIfNeeded();
  await captureState(page, 'folklore-places');
  await pressButton(page, 'Back');
  await openSearchResult(page, 'Dracula');
  await setScenarioOption(page, 'Subscription', 'expired');
  await captureState(page, 'book-locked');
});

test('a book that a new pack withdraws', async ({ page }) => {
  await launchForScreenshots(page, { scenario: { isOnline: false } });
  await pressTab(page, 'Archive');
  await pressButton(page, 'Frankenstein');
  await overridePack(page, { books: [] });
  await setScenarioOption(page, 'Connection', 'online');
  await expect(getHeading(page, 'No longer in the library')).toBeVisible();
  await captureState(page, 'book-withdrawn');
});

test('every cover at the width of a small phone', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await page.setViewportSize({ width: 360, height: 2240 });
  await openPremiumArchive(page);
  await expect(getButton(page, 'The Empusium')).toBeVisible();
  await page.screenshot({ path: 'screenshots/small-dark/archive-all-covers.png' });
});

test('search', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Archive');
  await pressButton(page, 'Search the library');
  await captureState(page, 'search-empty');
  await page.getByRole('searchbox').fill('drown');
  await captureState(page, 'search-results');
  await page.getByRole('searchbox').fill('zzzz');
  await captureState(page, 'search-no-results');
});

test('the Line Library', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Write');
  await pressButton(page, 'Line Library');
  await captureTopAndEnd(page, 'lines');
  await pressTab(page, 'Closing');
  await pressButton(page, 'Closing line of Frankenstein');
  await captureTopAndEnd(page, 'line');
  await pressButton(page, 'Back');
  await pressTab(page, 'Opening');
  await pressButton(page, /House of Usher/);
  await captureState(page, 'line-long');
});
