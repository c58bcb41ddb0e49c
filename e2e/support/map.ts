import type { Locator, Page } from '@playwright/test';

import { expect, pressButton, pressTab } from './app';
import { openSearchResult } from './library';

export async function openMap(page: Page) {
  await pressTab(page, 'Explore');
  await pressButton(page, 'Map');
  await expect(page.getByTestId('map-marker').first()).toBeVisible();
}

/** Opens a place or a folklore entry through the search, and follows its link to the map. */
export async function openMapFromItem(page: Page, name: string) {
  await pressTab(page, 'Explore');
  await pressButton(page, /^Search/);
  await openSearchResult(page, name);
  await pressButton(page, 'Show on the map');
}

/** The centre and width of `locator`, once it has stopped moving. */
export async function measureAtRest(locator: Locator) {
  await (await locator.elementHandle())!.waitForElementState('stable');
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2, width };
}
