import type { Page } from '@playwright/test';

import type { AnalysisResponse } from '@/services/api/types';

import { expect, getButton, launchApp, createPremiumScenario, pressButton, pressTab } from './app';

export const getPassageInput = (page: Page) =>
  page.getByRole('textbox', { name: 'Passage', exact: true });
export const getPassagePane = (page: Page) =>
  page.getByTestId('analysed-passage').filter({ visible: true });
export const getHighlights = (page: Page) => getPassagePane(page).getByRole('link');

/** Resolves once the server has recorded the subscription. */
export async function launchAsSubscriber(page: Page, launch = launchApp) {
  const verification = page.waitForResponse(
    (response) => response.url().endsWith('/entitlement') && response.request().method() === 'POST',
  );
  await launch(page, { scenario: createPremiumScenario() });
  await verification;
}

export async function openAnalyse(page: Page) {
  await pressTab(page, 'Write');
  await pressButton(page, 'Analyse');
}

export async function pastePassage(page: Page, passage: string) {
  await page.evaluate((text) => navigator.clipboard.writeText(text), passage);
  await pressButton(page, 'Paste');
}

/** Presses `buttonName`, waits for the result screen and returns the server's answer. */
export async function submitPassage(page: Page, buttonName = 'Submit'): Promise<AnalysisResponse> {
  const response = page.waitForResponse(
    (response) => response.url().endsWith('/analysis') && response.request().method() === 'POST',
  );
  await pressButton(page, buttonName);
  const body = await (await response).json();
  await expect(getButton(page, buttonName)).toHaveCount(0);
  await expect(getPassagePane(page)).toBeVisible();
  return body;
}

export async function analyzePassage(page: Page, passage: string) {
  await openAnalyse(page);
  await pastePassage(page, passage);
  return submitPassage(page);
}
