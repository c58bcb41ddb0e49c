import type { Page } from '@playwright/test';

import { expect, pressButton, pressTab } from './app';

export function getBodyInput(page: Page) {
  return page.getByRole('textbox', { name: 'Draft text' });
}

export async function openDraft(page: Page, title: string) {
  await pressTab(page, 'Write');
  await pressButton(page, new RegExp(`^${title}\\.`));
  await expect(getBodyInput(page)).toBeVisible();
}

export function selectBodyRange(page: Page, start: number, end = start) {
  return getBodyInput(page).evaluate(
    (input: HTMLTextAreaElement, range) => {
      input.setSelectionRange(range.start, range.end);
      input.focus();
    },
    { start, end },
  );
}
