import { createPremiumScenario, expect, getText, pressButton, test } from '../support/app';
import { openMap, openMapFromItem } from '../support/map';
import { captureState, launchForScreenshots } from '../support/screenshots';

test('map as a free user', async ({ page }) => {
  await launchForScreenshots(page);
  await openMap(page);
  await captureState(page, 'map-free');
  await pressButton(page, 'Villa Diodati');
  await captureState(page, 'map-sheet');
  await pressButton(page, 'Show as a list');
  await captureState(page, 'map-list');
  await pressButton(page, 'Back');
  await captureState(page, 'map-preview');
  await pressButton(page, 'Map');
  await pressButton(page, 'Whole world');
  await captureState(page, 'map-world');
});

for (const [state, name] of Object.entries({
  'map-longest-name': 'The Old Dutch Church, Sleepy Hollow',
  'map-selected-cluster': 'Zenshōan, Tokyo',
})) {
  test(`${state} as a premium user`, async ({ page }) => {
    await launchForScreenshots(page, { scenario: createPremiumScenario() });
    await openMapFromItem(page, name);
    await expect(getText(page, '102 of 102 open')).toBeVisible();
    await captureState(page, state);
  });
}

test('map with places too close to separate', async ({ page }) => {
  await launchForScreenshots(page);
  await openMapFromItem(page, 'The Canals of Xochimilco');
  await pressButton(page, /^2 places near/);
  await expect(getText(page, '2 places here')).toBeVisible();
  await captureState(page, 'map-close-places');
});

test('map opened on a locked place', async ({ page }) => {
  await launchForScreenshots(page);
  await openMapFromItem(page, 'Banshee');
  await expect(getText(page, 'Unlock the story')).toBeVisible();
  await captureState(page, 'map-locked-place');
});
