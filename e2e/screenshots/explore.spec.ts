import {
  createPremiumScenario,
  expect,
  getText,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
} from '../support/app';
import { openBookClub, openPremiumArchive, scrollBy } from '../support/library';
import { captureState, launchForScreenshots } from '../support/screenshots';

const NOTE = 'Harker records every meal and every train. The habit outlasts his nerve.';

test('Explore for a free install', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Explore');
  await captureState(page, 'explore');
  await scrollBy(page, 2000);
  await captureState(page, 'explore-end');
  await pressButton(page, 'Recommends');
  await captureState(page, 'recommends');
  await scrollBy(page, 50_000);
  await captureState(page, 'recommends-locked');
  await pressButton(page, 'Back');
  await pressButton(page, 'Book Club');
  await captureState(page, 'club-list-locked');
  await pressButton(page, 'Your notes');
  await captureState(page, 'club-notes-empty');
});

test('News', async ({ page }) => {
  await page.route('**/daily?*', (route) => route.abort());
  await launchForScreenshots(page, { scenario: { contentMode: 'fixed' } });
  await pressTab(page, 'Explore');
  await pressButton(page, 'News');
  await captureState(page, 'news-failed');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureState(page, 'news');
  await setScenarioOption(page, 'Connection', 'offline');
  await captureState(page, 'news-offline');
});

test('the Book Club', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await openPremiumArchive(page);
  await openBookClub(page);
  await pressButton(page, 'Dracula');
  await pressButton(page, 'Start reading');
  await captureState(page, 'club-section');
  await page.getByRole('textbox', { name: 'Your notes' }).fill(NOTE);
  await pressButton(page, 'Mark as read');
  await expect(getText(page, 'Saved on this phone')).toBeVisible();
  await scrollBy(page, 5000);
  await captureState(page, 'club-section-notes');
  await pressButton(page, 'Back');
  await captureState(page, 'club-detail');
  await pressButton(page, 'Back');
  await captureState(page, 'club-list');
  await setScenarioOption(page, 'Subscription', 'expired');
  await pressButton(page, 'Your notes');
  await captureState(page, 'club-notes');
  await pressButton(page, /^Dracula, /);
  await captureState(page, 'club-section-locked');
  await page.getByRole('textbox', { name: 'Your notes' }).clear();
  await pressButton(page, 'Back');
  await captureState(page, 'club-note-cleared');
});

test('a club note when storage is full', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await openPremiumArchive(page);
  await openBookClub(page);
  await pressButton(page, 'Dracula');
  await pressButton(page, 'Start reading');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The storage quota is exceeded.');
    };
  });
  await page.getByRole('textbox', { name: 'Your notes' }).fill(NOTE);
  await expect(getText(page, /^Not saved/)).toBeVisible();
  await scrollBy(page, 5000);
  await captureState(page, 'club-note-failed');
  await pressButton(page, 'Back');
  await captureState(page, 'club-note-failed-exit');
});
