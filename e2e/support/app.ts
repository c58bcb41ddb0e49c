import { randomUUID } from 'node:crypto';

import { test as baseTest, expect, type Page } from '@playwright/test';

import { SCENARIO_STORAGE_KEY, type Scenario } from '@dev/scenario';

import { SERVER_PORT } from './servers';

export { expect };

/** Fails any test during which the app throws an uncaught error. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

export interface LaunchOptions {
  scenario?: Partial<Scenario>;
  serverPort?: number;
  /** Raw stored values by key, present from the first launch. */
  storedEntries?: Record<string, string>;
}

export function createPremiumScenario(): Partial<Scenario> {
  return { subscription: { id: randomUUID(), plan: 'monthly', state: 'active' } };
}

/** Opens a fresh install on Today. A later `page.reload()` is a restart that keeps its storage. */
export async function launchApp(
  page: Page,
  { scenario = {}, storedEntries, serverPort = SERVER_PORT }: LaunchOptions = {},
) {
  await page.addInitScript(
    (entries) => {
      if (location.protocol !== 'http:' || localStorage.length > 0) return;
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
    },
    { ...storedEntries, [SCENARIO_STORAGE_KEY]: JSON.stringify({ state: scenario, version: 0 }) },
  );
  await page.goto(`/?serverPort=${serverPort}`);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Screens beneath the top one stay in the document, so text is matched only where visible. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function pressTab(page: Page, name: string | RegExp) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Chooses `option` under `group` in the development menu. */
export async function setScenarioOption(page: Page, group: string, option: string) {
  await page.keyboard.press('F2');
  await page
    .getByRole('radiogroup', { name: group, exact: true })
    .getByRole('radio', { name: option, exact: true })
    .click();
  await pressButton(page, 'Close scenarios');
  await expect(getButton(page, 'Close scenarios')).toHaveCount(0);
}
