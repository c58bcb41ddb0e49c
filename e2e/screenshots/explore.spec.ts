import type { Page } from '@playwright/test';

import { serializeRecord } from '@/services/storage/record-type';
import { CLUB_NOTE_RECORD } from '@/services/storage/records/club-note';

import {
  createPremiumScenario,
  expect,
  getText,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
  type LaunchOptions,
} from '../support/app';
import { getHeading, openBookClub, openPremiumArchive, scrollBy } from '../support/library';
import { captureState, launchForScreenshots } from '../support/screenshots';

const NOTE = 'Harker records every meal and every train. The habit outlasts his nerve.';

async function openNews(page: Page, options?: LaunchOptions) {
  await launchForScreenshots(page, options);
  await pressTab(page, 'Explore');
  await pressButton(page, 'News');
}

async function openNotes(page: Page, options?: LaunchOptions) {
  await launchForScreenshots(page, options);
  await openBookClub(page);
  await pressButton(page, 'Your notes');
}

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
  await openNews(page, { scenario: { contentMode: 'fixed' } });
  await captureState(page, 'news-failed');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureState(page, 'news');
  await setScenarioOption(page, 'Connection', 'offline');
  await captureState(page, 'news-offline');
});

test('News while loading', async ({ page }) => {
  // The request's timeout would end the state before every variant is captured.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} });
  });
  await page.route('**/daily?*', () => {});
  await openNews(page);
  await captureState(page, 'news-loading');
  await expect(page.getByLabel('Loading')).toBeVisible();
});

test('News with no headlines', async ({ page }) => {
  await page.route('**/daily?*', (route) => route.fulfill({ json: { events: [], news: [] } }));
  await openNews(page);
  await expect(getHeading(page, 'No headlines yet')).toBeVisible();
  await captureState(page, 'news-empty');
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

test('a corrupt note, and a note on a withdrawn club', async ({ page }) => {
  const note = serializeRecord(CLUB_NOTE_RECORD, {
    id: 'withdrawn',
    clubId: 'withdrawn',
    sectionIndex: 0,
    bookTitle: 'Dracula',
    sectionTitle: 'Chapters 1–4: The castle',
    body: NOTE,
    updatedAt: new Date().toISOString(),
  });
  await openNotes(page, {
    storedEntries: { 'user:club-note:withdrawn': note, 'user:club-note:corrupt': '{' },
  });
  await captureState(page, 'club-notes-unreadable');
  await pressButton(page, /^Dracula, Chapters/);
  await captureState(page, 'club-section-withdrawn');
});

test('club notes when storage cannot be listed', async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.key = () => {
      throw new Error('The storage keys are unavailable.');
    };
  });
  await openNotes(page);
  await expect(getHeading(page, 'Your notes would not open')).toBeVisible();
  await captureState(page, 'club-notes-failed');
});
