import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import type { ContentPack } from '@/services/api/types';

import { expect, getButton, getText, pressButton, pressTab } from './app';
import { SERVER_PORT } from './servers';

/** The server's whole pack, fetched as a new premium install. */
export async function fetchPremiumPack(request: APIRequestContext): Promise<ContentPack> {
  const serverUrl = `http://127.0.0.1:${SERVER_PORT}`;
  const { installToken } = await (await request.post(`${serverUrl}/installs`)).json();
  const options = { headers: { authorization: `Bearer ${installToken}` }, failOnStatusCode: true };
  const data = { store: 'app_store', purchaseToken: `dev:${randomUUID()}:monthly:active` };
  await request.post(`${serverUrl}/entitlement`, { ...options, data });
  return (await request.get(`${serverUrl}/content/pack`, options)).json();
}

/** Applies `changes` to the first pack that the server sends. */
export async function overridePack(page: Page, changes: Partial<ContentPack>) {
  await page.route('**/content/pack?since=0*', async (route) => {
    const pack = await (await route.fetch()).json();
    await route.fulfill({ json: { ...pack, ...changes } });
  });
}

/** Opens the Archive, and waits until the premium pack has arrived. */
export async function openPremiumArchive(page: Page) {
  await pressTab(page, 'Archive');
  await expect(getText(page, '30 of 30 open')).toBeVisible();
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** On the search screen, opens the best result whose accessible name is `resultName`. */
export async function openSearchResult(page: Page, query: string, resultName: string = query) {
  await page.getByRole('searchbox').fill(query);
  await getButton(page, resultName).first().click();
}

export async function openBookClub(page: Page) {
  await pressTab(page, 'Explore');
  await pressButton(page, 'Book Club');
}

export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(180, 420);
  await page.mouse.wheel(0, distance);
}
