import type { Page } from '@playwright/test';

import type { ContentPack } from '@/services/api/types';
import { formatLineName } from '@/utils/library-labels';
import { removeMarkdown } from '@/utils/remove-markdown';

import {
  createPremiumScenario,
  expect,
  getText,
  launchApp,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
} from '../support/app';
import {
  fetchPremiumPack,
  getHeading,
  openBookClub,
  openPremiumArchive,
  openSearchResult,
} from '../support/library';

/** One item of each kind that has `premium`: how to find it, and a paragraph of its page. */
function listSamples(pack: ContentPack, premium: boolean) {
  const itemsByKind = [
    pack.books.map((item) => ({ item, query: item.title, body: item.note })),
    pack.essays.map((item) => ({ item, query: item.title, body: item.body })),
    pack.folklore.map((item) => ({ item, query: item.name, body: item.history })),
    pack.locations.map((item) => ({ item, query: item.name, body: item.story })),
    pack.recommendations.map((item) => ({ item, query: item.title, body: item.reason })),
    pack.lines.map((item) => ({
      item,
      query: item.work,
      name: formatLineName(item),
      body: item.dissection,
    })),
    pack.bookClub.map((item) => ({
      item,
      query: item.bookTitle,
      name: `${item.bookTitle} in the Book Club`,
      body: `${item.sectionCount} sections`,
    })),
  ];
  return itemsByKind
    .flatMap((samples) => samples.find(({ item }) => item.premium === premium) ?? [])
    .map((sample) => ({
      name: sample.query,
      ...sample,
      paragraph: removeMarkdown(sample.body!).split('\n')[0]!,
    }));
}

async function readSamples(page: Page, samples: ReturnType<typeof listSamples>) {
  await pressButton(page, 'Search the library');
  for (const { query, name, paragraph } of samples) {
    await openSearchResult(page, query, name);
    await expect(getText(page, paragraph)).toBeVisible();
    await pressButton(page, 'Back');
  }
}

/** The address that `openLink` sends to the in-app browser. No request leaves the machine. */
async function captureOpenedUrl(page: Page, openLink: () => Promise<void>) {
  await page.context().route(
    ({ hostname }) => hostname !== '127.0.0.1',
    (route) => route.fulfill({ contentType: 'text/html', body: '' }),
  );
  const [popup] = await Promise.all([page.context().waitForEvent('page'), openLink()]);
  await popup.waitForURL(/^https:/);
  return popup.url();
}

test('a free user reads a free item of every kind', async ({ page, request }) => {
  const samples = listSamples(await fetchPremiumPack(request), false);
  expect(samples).toHaveLength(6);
  await launchApp(page);
  await pressTab(page, 'Archive');
  await readSamples(page, samples);
});

test('a free user meets the Paywall at a premium item of every kind', async ({ page, request }) => {
  const samples = listSamples(await fetchPremiumPack(request), true);
  expect(samples).toHaveLength(7);
  await launchApp(page);
  await pressTab(page, 'Archive');
  await pressButton(page, 'Search the library');
  for (const { query, name } of samples) {
    await openSearchResult(page, query, `${name}, locked`);
    await expect(getHeading(page, 'Irongall Premium')).toBeVisible();
    await pressButton(page, 'Close');
  }
});

test('a subscriber reads a premium item of every kind', async ({ page, request }) => {
  await launchApp(page, { scenario: createPremiumScenario() });
  await openPremiumArchive(page);
  await readSamples(page, listSamples(await fetchPremiumPack(request), true));
});

test('a book opens its public-domain text', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Archive');
  await pressButton(page, 'Frankenstein');
  const url = await captureOpenedUrl(page, () => pressButton(page, 'Read on Project Gutenberg'));
  expect(url).toBe('https://www.gutenberg.org/ebooks/84.html.images');
});

test('a headline opens its article', async ({ page }) => {
  const dailyResponse = page.waitForResponse(
    (response) => response.url().includes('/daily') && response.request().method() === 'GET',
  );
  await launchApp(page);
  await pressTab(page, 'Explore');
  await pressButton(page, 'News');
  const [article] = (await (await dailyResponse).json()).news;
  const link = page.getByRole('link', { name: article.headline });
  expect(await captureOpenedUrl(page, () => link.click())).toBe(article.url);
});

test('a club note outlasts the subscription and a restart', async ({ page }) => {
  const noteInput = page.getByRole('textbox', { name: 'Your notes' });
  await launchApp(page, { scenario: createPremiumScenario() });
  await openPremiumArchive(page);
  await openBookClub(page);
  await pressButton(page, 'Dracula');
  await pressButton(page, 'Start reading');
  await noteInput.pressSequentially('The latch lifted.');
  await pressButton(page, 'Back');
  await setScenarioOption(page, 'Subscription', 'expired');
  await expect(getHeading(page, 'This page is locked')).toBeVisible();

  await page.reload();
  await openBookClub(page);
  await pressButton(page, 'Your notes');
  await pressButton(page, /^Dracula, Chapters/);
  await expect(noteInput).toHaveValue('The latch lifted.');
  await expect(noteInput).toBeEditable();
});
