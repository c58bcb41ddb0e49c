import type { Page } from '@playwright/test';

import { pressButton, pressTab } from './app';

export async function openLineCard(page: Page, lineName: string) {
  await pressTab(page, 'Explore');
  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill(lineName.replace(/^\w+ line of /, ''));
  await pressButton(page, lineName);
  await pressButton(page, 'Share card');
}
