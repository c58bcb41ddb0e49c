import { createDraft, createDraftEntries } from '@test/drafts';
import { DAY_MS } from '@test/entitlements';

import {
  createPremiumScenario,
  expect,
  getButton,
  getText,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
} from '../support/app';
import { captureState, launchForScreenshots } from '../support/screenshots';

const LEGAL_LINKS = { privacy: 'Privacy policy', terms: 'Terms of use', credits: 'Credits' };

test('a free Profile and the legal documents', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Profile');
  await captureState(page, 'profile-free');
  await getButton(page, 'Credits').scrollIntoViewIfNeeded();
  await captureState(page, 'profile-data');
  await pressButton(page, 'Delete all local data');
  await captureState(page, 'profile-delete');
  await pressButton(page, 'Cancel');
  for (const [name, label] of Object.entries(LEGAL_LINKS)) {
    await pressButton(page, label);
    await captureState(page, `legal-${name}`);
    await pressButton(page, 'Back');
  }
});

test('a subscriber with a reminder', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await pressTab(page, 'Profile');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(getText(page, 'Renews on')).toBeVisible();
  await captureState(page, 'profile-premium');
  await pressButton(page, 'Manage subscription');
  await expect(getText(page, 'will not renew')).toBeVisible();
  await captureState(page, 'profile-cancelled');
  await pressButton(page, /^Reminder time/);
  await captureState(page, 'profile-time');
});

test('a subscriber after 8 days offline', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await pressTab(page, 'Profile');
  await expect(getText(page, 'Renews on')).toBeVisible();
  await setScenarioOption(page, 'Connection', 'offline');
  await page.clock.setSystemTime(Date.now() + 8 * DAY_MS);
  await page.reload();
  await pressTab(page, 'Profile');
  await expect(getText(page, 'Premium needs checking')).toBeVisible();
  await captureState(page, 'profile-unverified');
});

test('notifications denied, and an incomplete export', async ({ page }) => {
  await launchForScreenshots(page, {
    scenario: { permissionResponse: 'denied' },
    storedEntries: { ...createDraftEntries([createDraft()]), 'user:draft:corrupt': '{' },
  });
  await pressTab(page, 'Profile');
  await getButton(page, 'Open Settings').scrollIntoViewIfNeeded();
  await captureState(page, 'profile-notifications-denied');
  await pressButton(page, 'Export drafts and notes');
  await getText(page, 'was not exported').scrollIntoViewIfNeeded();
  await captureState(page, 'profile-export-incomplete');
});
