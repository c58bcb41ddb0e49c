import type { Page } from '@playwright/test';

import { formatLineName } from '@/utils/library-labels';

import {
  createPremiumScenario,
  expect,
  getButton,
  launchApp,
  pressButton,
  pressTab,
  test,
} from '../support/app';
import { fetchPremiumPack, openPremiumArchive, openSearchResult } from '../support/library';

// The height makes a virtualised list mount all its rows.
const FULL_LIST_VIEWPORT = { width: 360, height: 24_000 };

test.use({ viewport: { width: 360, height: 640 } });

test.beforeEach(async ({ page }) => {
  await launchApp(page, { scenario: createPremiumScenario() });
  await openPremiumArchive(page);
});

/** The rendered words that are split across lines, truncated, or outside their element or the screen. */
function findOverflowingWords(page: Page) {
  return page.evaluate(() => {
    const words: string[] = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement!;
      const isInHorizontalScrollView = element.closest('[role=radiogroup]') !== null;
      if (!element.checkVisibility() || isInHorizontalScrollView) continue;
      const maxRight = Math.min(element.getBoundingClientRect().right, innerWidth) + 0.5;
      for (const { 0: word, index } of node.textContent!.matchAll(/[\p{L}\p{N}’]+/gu)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const rects = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (rects.length > 1 || rects.some(({ right }) => right > maxRight)) words.push(word);
      }
    }
    return words;
  });
}

/** The item with the longest text, and the item with the longest word. */
function findLongestItems<Item>(items: Item[], getText: (item: Item) => string) {
  const getTextLength = (item: Item) => getText(item).length;
  const getWordLength = (item: Item) =>
    Math.max(
      ...getText(item)
        .split(/[ —-]/)
        .map((word) => word.length),
    );
  return [getTextLength, getWordLength].map((getLength) =>
    items.reduce((longest, item) => (getLength(item) > getLength(longest) ? item : longest)),
  );
}

async function expectListToFit(page: Page, itemNames: string[]) {
  for (const name of itemNames) await expect(getButton(page, name)).toBeAttached();
  expect(await findOverflowingWords(page)).toEqual([]);
}

test('every cover, essay, folklore name and line fits its list at 360 points', async ({
  page,
  request,
}) => {
  const { books, essays, folklore, lines } = await fetchPremiumPack(request);
  const lastEntry = folklore.findLast(({ region }) => region === 'other')!;
  await page.setViewportSize(FULL_LIST_VIEWPORT);
  await expectListToFit(
    page,
    books.map(({ title }) => title),
  );
  await pressTab(page, 'Essays');
  await expectListToFit(
    page,
    essays.map(({ title }) => title),
  );
  await pressTab(page, 'Folklore');
  await expectListToFit(page, [lastEntry.name]);
  await pressTab(page, 'Write');
  await pressButton(page, 'Line Library');
  await expectListToFit(page, [formatLineName(lines.at(-1)!)]);
});

test('the longest titles, names and lines fit their pages at 360 points', async ({
  page,
  request,
}) => {
  const { books, essays, folklore, locations, lines } = await fetchPremiumPack(request);
  const names = [
    books.map(({ title }) => title),
    essays.map(({ title }) => title),
    folklore.map(({ name }) => name),
    locations.map(({ name }) => name),
  ].flatMap((texts) => findLongestItems(texts, (text) => text));
  const searches = [
    ...names.map((name) => [name, name] as const),
    ...findLongestItems(lines, ({ text }) => text!).map(
      (line) => [line.work, formatLineName(line)] as const,
    ),
  ];
  await pressButton(page, 'Search the library');
  for (const [query, resultName] of searches) {
    await openSearchResult(page, query, resultName);
    await expect(getButton(page, 'Share card')).toBeVisible();
    expect(await findOverflowingWords(page), resultName).toEqual([]);
    await pressButton(page, 'Back');
  }
});

test('Explore and the Book Club fit at 360 points', async ({ page }) => {
  await pressTab(page, 'Explore');
  await expect(getButton(page, 'News')).not.toContainText('Fetching');
  await expectListToFit(page, ['Map', 'Recommends', 'News', 'Book Club']);
  await pressButton(page, 'Book Club');
  await expectListToFit(page, ['The Turn of the Screw']);
});
