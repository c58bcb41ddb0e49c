import type { Page } from '@playwright/test';

import { getRecordKey, serializeRecord, SINGLETON_ID } from '@/services/storage/record-type';
import { DEFAULT_SETTINGS, SETTINGS_RECORD } from '@/services/storage/records/settings';

import { launchApp, type LaunchOptions } from './app';

const VIEWPORTS = {
  small: { width: 360, height: 640 },
  tablet: { width: 820, height: 1180 },
  phone: { width: 390, height: 844 },
};
const THEMES = ['light', 'dark'] as const;
const SAFE_AREA_INSETS = { top: 40, bottom: 24 };
const ANIMATION_DURATION_MS = 450;
/** Limits a run to the variants that match, such as `phone-dark|small-light`. */
const VARIANT_PATTERN = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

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

/** Saves the current state as screenshots/<viewport>-<theme>/<name>.png, in every variant. */
export async function captureState(page: Page, name: string) {
  for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
    for (const colorScheme of THEMES) {
      const variant = `${viewportName}-${colorScheme}`;
      if (!VARIANT_PATTERN.test(variant)) continue;
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    }
  }
  await page.setViewportSize(VIEWPORTS.phone);
}
