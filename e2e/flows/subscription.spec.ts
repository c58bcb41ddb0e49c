import type { Page } from '@playwright/test';

import { STORY } from '@test/fixtures/story';

import { analyzePassage } from '../support/analysis';
import {
  expect,
  getButton,
  getText,
  launchApp,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
} from '../support/app';
import { openBookClub } from '../support/library';

const NOTE = 'Harker writes down recipes so as not to write down the rest.';

async function goBack(page: Page, screenCount: number) {
  for (let index = 0; index < screenCount; index++) await pressButton(page, 'Back');
}

async function expectFolkloreCount(page: Page, label: string) {
  await pressTab(page, 'Archive');
  await pressTab(page, 'Folklore');
  await expect(getText(page, label)).toBeVisible();
}

test('a monthly purchase unlocks everything, and a refund locks all but the notes', async ({
  page,
}) => {
  await launchApp(page);

  await test.step('buy monthly from a free analysis', async () => {
    await analyzePassage(page, STORY);
    await expect(getButton(page, /^Unlock /)).toHaveCount(3);
    await pressButton(page, /^Read the other/);
    await page.getByRole('radio', { name: /^Monthly/ }).click();
    await pressButton(page, 'Subscribe monthly');
  });

  await test.step('see four dimensions', async () => {
    await pressButton(page, 'Run again in full');
    await expect(getButton(page, /^Fix in draft: .*angrily/)).toBeAttached();
    await expect(getButton(page, /^Unlock /)).toHaveCount(0);
    await expect(page.getByRole('tab')).toHaveText([
      /^Voice [1-9]/,
      /^Atmosphere [1-9]/,
      /^Tension [1-9]/,
      /^Rhythm [1-9]/,
    ]);
    await goBack(page, 2);
  });

  await expectFolkloreCount(page, '110 of 110 open');

  await test.step('write a note in the Book Club', async () => {
    await openBookClub(page);
    await pressButton(page, 'Dracula');
    await pressButton(page, /^Chapters 1–4/);
    await page.getByRole('textbox', { name: 'Your notes' }).fill(NOTE);
    await goBack(page, 3);
  });

  await test.step('be refunded', async () => {
    await setScenarioOption(page, 'Subscription', 'refunded');
    await expectFolkloreCount(page, '25 of 110 open');
  });

  await test.step('find the note after a restart', async () => {
    await page.reload();
    await openBookClub(page);
    await expect(getButton(page, 'Dracula, locked')).toBeVisible();
    await pressButton(page, 'Your notes');
    await expect(getText(page, NOTE)).toBeVisible();
  });
});

test('a purchase made while the server is unreachable unlocks after a restart', async ({
  page,
}) => {
  await launchApp(page);
  await pressTab(page, 'Profile');
  await pressButton(page, 'See Premium');
  await expect(getButton(page, 'Subscribe yearly')).toBeVisible();
  await page.route('**/entitlement', (route) => route.abort());
  await pressButton(page, 'Subscribe yearly');
  await expect(getText(page, 'Your purchase is safe')).toBeVisible();

  // With the store unavailable, only the stored proof can reach the server.
  await setScenarioOption(page, 'Store', 'unavailable');
  await page.reload();
  await page.unroute('**/entitlement');

  await expectFolkloreCount(page, '110 of 110 open');
});
