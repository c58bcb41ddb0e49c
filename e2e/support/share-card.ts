import type { Page } from '@playwright/test';

import { pressButton, pressTab } from './app';
import { openSearchResult } from './library';

export async function openLineCard(page: Page, lineName: string) {
  await pressTab(page, 'Explore');
  await pressButton(page, /^Search/);
  await openSearchResult(page, lineName.replace(/^\w+ line of /, ''), lineName);
  await pressButton(page, 'Share card');
}
