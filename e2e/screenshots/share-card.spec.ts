import {
  createPremiumScenario,
  expect,
  pressButton,
  pressTab,
  setScenarioOption,
  test,
} from '../support/app';
import { fetchPremiumPack, getHeading, overridePack } from '../support/library';
import { captureState, launchForScreenshots } from '../support/screenshots';
import { openLineCard } from '../support/share-card';

test('share card of a line', async ({ page }) => {
  await launchForScreenshots(page);
  await openLineCard(page, 'Closing line of Frankenstein');
  await captureState(page, 'share-card-ink');

  // The browser's capture library loads on first use, so its request controls both states.
  const captureRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(/html2canvas/, (route) => resolve(() => route.abort()));
  });
  await page.getByRole('radio', { name: 'Fog' }).click();
  await pressButton(page, 'Share image');
  const abortRequest = await captureRequest;
  await captureState(page, 'share-card-sharing');
  await abortRequest();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'share-card-failed');
});

test('share card of the longest line', async ({ page }) => {
  await launchForScreenshots(page, { scenario: createPremiumScenario() });
  await openLineCard(page, 'Closing line of The Signal-Man');
  await page.getByRole('radio', { name: 'Vellum' }).click();
  await captureState(page, 'share-card-longest');
  await setScenarioOption(page, 'Subscription', 'expired');
  await captureState(page, 'share-card-locked');
});

test('share card of a long text', async ({ page }) => {
  await launchForScreenshots(page);
  await pressTab(page, 'Explore');
  await pressButton(page, /^Search/);
  await page.getByRole('searchbox').fill('Baba Yaga');
  await pressButton(page, 'Baba Yaga');
  await pressButton(page, 'Share card');
  await page.getByRole('radio', { name: 'Oxblood' }).click();
  await captureState(page, 'share-card-excerpt');
  await pressTab(page, 'Choose text');
  await captureState(page, 'share-card-choose-text');
});

test('share card of a line without text', async ({ page, request }) => {
  const { lines } = await fetchPremiumPack(request);
  await overridePack(page, { lines: lines.map((line) => ({ ...line, text: '' })) });
  const packResponse = page.waitForResponse('**/content/pack?*');
  await launchForScreenshots(page);
  await packResponse;
  await openLineCard(page, 'Closing line of Frankenstein');
  await expect(getHeading(page, 'Nothing to share yet')).toBeVisible();
  await captureState(page, 'share-card-empty');
});
