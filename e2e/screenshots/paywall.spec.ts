import type { Page } from '@playwright/test';

import { getRecordKey, serializeRecord, SINGLETON_ID } from '@/services/storage/record-type';
import { QUOTA_USAGE_RECORD } from '@/services/storage/records/analysis';
import { getLocalDate } from '@/utils/format-date';
import { STORY } from '@test/fixtures/story';

import { analyzePassage, openAnalyse, pastePassage } from '../support/analysis';
import {
  expect,
  getButton,
  getText,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
  type LaunchOptions,
} from '../support/app';
import { openBookClub } from '../support/library';
import { openMap } from '../support/map';
import { captureState, launchForScreenshots } from '../support/screenshots';

async function openPaywall(page: Page, options?: LaunchOptions) {
  await launchForScreenshots(page, options);
  await pressTab(page, 'Profile');
  await pressButton(page, 'See Premium');
}

async function captureWhenVisible(page: Page, text: string, name: string) {
  await expect(getText(page, text)).toBeVisible();
  await captureState(page, `paywall-${name}`);
}

/** Leaves every request that matches `url` unanswered. */
async function stallRequests(page: Page, url: string) {
  await page.route(url, () => {});
}

test('the Paywall for what was tapped', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Archive');
  await pressTab(page, 'Essays');
  await pressButton(page, /^When the Rooks Stop/);
  await captureWhenVisible(page, 'Billed monthly', 'essay');
  await pressButton(page, 'Close');

  await pressTab(page, 'Folklore');
  await pressButton(page, /^Abhartach/);
  await captureWhenVisible(page, 'Billed monthly', 'folklore');
  await pressButton(page, 'Close');

  await analyzePassage(page, STORY);
  await pressButton(page, /^Read the other/);
  await captureWhenVisible(page, 'Billed monthly', 'analysis');
});

test('the Paywall for a club and for a place', async ({ page }) => {
  await launchForScreenshots(page);
  await openBookClub(page);
  await pressButton(page, 'Dracula, locked');
  await captureWhenVisible(page, 'Billed monthly', 'club');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openMap(page);
  await pressButton(page, 'San Andrés de Teixido, locked');
  await captureWhenVisible(page, 'Billed monthly', 'location');
});

test('the Paywall at the daily limit', async ({ page }) => {
  const usage = serializeRecord(QUOTA_USAGE_RECORD, { date: getLocalDate(), usedCount: 3 });
  await launchForScreenshots(page, {
    storedEntries: { [getRecordKey(QUOTA_USAGE_RECORD, SINGLETON_ID)]: usage },
  });
  await openAnalyse(page);
  await pastePassage(page, STORY);
  await pressButton(page, 'Submit');
  await captureWhenVisible(page, 'Billed monthly', 'quota');
});

test('the Paywall with a long title', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Archive');
  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill('Strange Case');
  await pressButton(page, /^Strange Case/);
  await captureWhenVisible(page, 'Billed monthly', 'long-title');
});

test('the Paywall while loading', async ({ page }) => {
  await stallRequests(page, '**/entitlement');
  await openPaywall(page);
  await captureWhenVisible(page, 'Fetching prices', 'loading');
});

test('the Paywall without a store or a connection', async ({ page }) => {
  await openPaywall(page, { scenario: { isStoreAvailable: false } });
  await captureWhenVisible(page, 'The store is unavailable', 'unavailable');
  await setScenarioOption(page, 'Connection', 'offline');
  await captureWhenVisible(page, 'The prices appear', 'offline');
});

test('purchases that do not complete', async ({ page }) => {
  await openPaywall(page, { scenario: { purchaseOutcome: 'cancelled' } });
  await pressButton(page, 'Subscribe yearly');
  await captureWhenVisible(page, 'Purchase cancelled', 'cancelled');
  await pressButton(page, 'Restore');
  await captureWhenVisible(page, 'Nothing to restore', 'nothing-to-restore');
  await setScenarioOption(page, 'Next purchase', 'failed');
  await pressButton(page, 'Subscribe yearly');
  await captureWhenVisible(page, 'did not go through', 'failed');
  await setScenarioOption(page, 'Next purchase', 'pending');
  await pressButton(page, 'Subscribe yearly');
  await expect(page.getByRole('alert')).toHaveCount(0);
  await captureWhenVisible(page, 'Waiting for approval', 'pending');
});

test('a purchase in progress', async ({ page }) => {
  await openPaywall(page);
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await stallRequests(page, '**/entitlement');
  await pressButton(page, 'Subscribe monthly');
  await captureWhenVisible(page, 'Waiting for the store', 'purchasing');
});

test('a purchase that the server records late', async ({ page }) => {
  await openPaywall(page);
  await expect(getButton(page, 'Subscribe yearly')).toBeVisible();
  await page.route('**/entitlement', (route) => route.abort());
  await pressButton(page, 'Subscribe yearly');
  await captureWhenVisible(page, 'Your purchase is safe', 'unrecorded');
  await stallRequests(page, '**/content/pack*');
  await page.unroute('**/entitlement');
  await captureWhenVisible(page, 'You are subscribed', 'subscribed');
});
