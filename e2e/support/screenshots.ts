import type { Page } from '@playwright/test';

import { getRecordKey, serializeRecord, SINGLETON_ID } from '@/services/storage/record-type';
import { DEFAULT_SETTINGS, SETTINGS_RECORD } from '@/services/storage/records/settings';

import { launchApp, test, type LaunchOptions } from './app';

const THEMES = ['light', 'dark'] as const;
const SAFE_AREA_INSETS = { top: 40, bottom: 24 };
const ANIMATION_DURATION_MS = 450;

/** Launches with a phone's safe areas, and with the theme following the browser's. */
export async function launchForScreenshots(page: Page, options: LaunchOptions = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.emulateMedia({ colorScheme: 'dark' });
  const settings = serializeRecord(SETTINGS_RECORD, { ...DEFAULT_SETTINGS, theme: 'system' });
  const storedEntries = {
    [getRecordKey(SETTINGS_RECORD, SINGLETON_ID)]: settings,
    ...options.storedEntries,
  };
  await launchApp(page, { ...options, storedEntries });
}

/** Saves the current state as screenshots/<viewport>-<theme>/<name>.png, in both themes. */
export async function captureState(page: Page, name: string) {
  const viewportName = test.info().project.name.replace('screenshots-', '');
  for (const colorScheme of THEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `screenshots/${viewportName}-${colorScheme}/${name}.png` });
  }
}
