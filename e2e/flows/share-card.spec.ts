import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { CARD_LAYOUT } from '@/features/share-card/utils/card-layout';
import { MAX_CARD_LENGTH } from '@/features/share-card/utils/card-text';
import { formatLineName } from '@/utils/library-labels';

import {
  createPremiumScenario,
  expect,
  launchApp,
  pressButton,
  pressTab,
  test,
} from '../support/app';
import { fetchPremiumPack } from '../support/library';
import { openLineCard } from '../support/share-card';

const REPEATED_TEXTS = [
  'W',
  'mum wow ',
  'THE WOMAN ON THE MOOR ',
  'No.\n',
  'Не ходи в лес ночью ',
  '雪女が来た',
  '🕯️ ',
  'incomprehensibilities ',
];

async function expectTextToFit(page: Page) {
  const card = page.getByTestId('card-capture');
  const scale = (await card.boundingBox())!.width / CARD_LAYOUT.width;
  const size = await card.getByTestId('card-text').evaluate((element) => ({
    overflowWidth: element.scrollWidth - element.clientWidth,
    height: element.clientHeight,
  }));
  expect(size.overflowWidth).toBe(0);
  expect(size.height / scale).toBeLessThanOrEqual(CARD_LAYOUT.textBox.height);
}

test('a line is shared as a PNG of 1080 by 1350 pixels', async ({ page }, testInfo) => {
  await launchApp(page);
  await openLineCard(page, 'Closing line of Wuthering Heights');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  const path = testInfo.outputPath('card.png');
  await (await download).saveAs(path);

  const png = await readFile(path);
  expect(png.toString('latin1', 1, 4)).toBe('PNG');
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1350]);
});

test('the longest line of the library fits whole', async ({ page, request }) => {
  const { lines } = await fetchPremiumPack(request);
  const line = lines.sort((first, second) => second.text!.length - first.text!.length)[0]!;
  await launchApp(page, { scenario: createPremiumScenario() });

  await openLineCard(page, formatLineName(line));

  await expect(page.getByTestId('card-text').first()).toHaveText(line.text!);
  await expectTextToFit(page);
});

test('text at the length limit fits, whatever its characters and line breaks', async ({ page }) => {
  await launchApp(page);
  await pressTab(page, 'Write');
  await pressButton(page, 'Start writing');

  for (const text of REPEATED_TEXTS) {
    await test.step(JSON.stringify(text), async () => {
      await page.getByLabel('Draft text').fill(text.repeat(MAX_CARD_LENGTH / text.length));
      await pressButton(page, 'More');
      await pressButton(page, 'Share card');
      await expectTextToFit(page);
      await pressButton(page, 'Close');
    });
  }
});
