import type { Page } from '@playwright/test';

import type { Point } from '@/features/map/utils/projection';

import { expect, getButton, launchApp, pressButton, test } from '../support/app';
import { measureAtRest, openMap } from '../support/map';

const PIN_NAME = 'Villa Diodati';
/** A point of the default view without a marker. */
const NORTH_SEA = { x: 170, y: 380 };

test.use({ hasTouch: true });

const measurePin = (page: Page) => measureAtRest(getButton(page, PIN_NAME));

/** Moves each finger from its start to its end point, and lifts them all. */
async function moveFingers(page: Page, paths: [start: Point, end: Point][], stepCount = 20) {
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps keep the velocity independent of the machine's speed.
  let timestamp = Date.now() / 1000;
  for (let step = 0; step <= stepCount; step++) {
    const touchPoints = paths.map(([start, end], id) => ({
      id,
      x: start.x + ((end.x - start.x) * step) / stepCount,
      y: start.y + ((end.y - start.y) * step) / stepCount,
    }));
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
    timestamp += 1 / 60;
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
}

async function launchMap(page: Page) {
  await launchApp(page);
  await openMap(page);
  return measurePin(page);
}

test('the map follows a drag, without inertia when motion is reduced', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const before = await launchMap(page);

  await moveFingers(page, [[NORTH_SEA, { x: NORTH_SEA.x + 120, y: NORTH_SEA.y }]]);

  const distance = (await measurePin(page)).x - before.x;
  // The first few points of a drag only activate the gesture.
  expect(distance).toBeGreaterThan(90);
  expect(distance).toBeLessThanOrEqual(120);
});

test('the map continues past the end of a fling', async ({ page }) => {
  await launchMap(page);
  const tileLayer = page.getByTestId('map-viewport').getByTestId('map-tile-layer');
  const before = await measureAtRest(tileLayer);

  await moveFingers(page, [[NORTH_SEA, { x: NORTH_SEA.x, y: NORTH_SEA.y + 320 }]], 8);

  await expect.poll(async () => (await measureAtRest(tileLayer)).y - before.y).toBeGreaterThan(320);
});

test('a drag causes no React commit for each frame', async ({ page }) => {
  await page.addInitScript(`
    window.commitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.commitCount++,
    };
  `);
  const getCommitCount = () => page.evaluate<number>('window.commitCount');
  await launchMap(page);
  const initialCount = await getCommitCount();

  await moveFingers(page, [[NORTH_SEA, { x: NORTH_SEA.x, y: NORTH_SEA.y + 300 }]], 120);

  const commitCount = (await getCommitCount()) - initialCount;
  expect(commitCount).toBeGreaterThan(0);
  expect(commitCount).toBeLessThanOrEqual(12);
});

test('a pinch zooms about its centre, and pins keep their size', async ({ page }) => {
  const before = await launchMap(page);
  const { x, y } = NORTH_SEA;

  await moveFingers(page, [
    [
      { x, y: y - 80 },
      { x, y: y - 160 },
    ],
    [
      { x, y: y + 80 },
      { x, y: y + 160 },
    ],
  ]);

  const after = await measurePin(page);
  expect((after.y - y) / (before.y - y)).toBeCloseTo(2, 0);
  expect(after.width).toBeCloseTo(before.width);
});

test('a double tap zooms in one level about the tapped point', async ({ page }) => {
  const before = await launchMap(page);

  await page.mouse.dblclick(NORTH_SEA.x, NORTH_SEA.y);

  const expectedY = NORTH_SEA.y + 2 * (before.y - NORTH_SEA.y);
  await expect.poll(async () => (await measurePin(page)).y).toBeCloseTo(expectedY, 0);
});

test('zooming out reverses zooming in', async ({ page }) => {
  const before = await launchMap(page);
  const getPinY = async () => (await measurePin(page)).y;

  await pressButton(page, 'Zoom in');
  await expect.poll(getPinY).toBeGreaterThan(before.y + 50);

  await pressButton(page, 'Zoom out');
  await expect.poll(getPinY).toBeCloseTo(before.y, 0);
});

test('tapping a cluster reveals its pins', async ({ page }) => {
  await launchMap(page);
  await expect(getButton(page, 'Oweynagat')).toHaveCount(0);

  await getButton(page, /^\d+ places near Ballyvadlea/).tap();

  await expect(getButton(page, 'Oweynagat')).toBeInViewport();
});

test('a pin opens its sheet, and a tap on the map closes it', async ({ page }) => {
  await launchMap(page);

  await getButton(page, PIN_NAME).tap();
  await expect(getButton(page, 'Read the story')).toBeInViewport();

  const pin = await measurePin(page);
  await page.touchscreen.tap(pin.x - 20, pin.y + 150);
  await expect(getButton(page, 'Read the story')).toHaveCount(0);
});

test('the sheet is hidden only while another screen covers the map', async ({ page }) => {
  await launchMap(page);
  await pressButton(page, PIN_NAME);

  await pressButton(page, 'Read the story');
  await expect(getButton(page, 'Share card')).toBeVisible();
  await expect(getButton(page, 'Read the story')).toHaveCount(0);

  await pressButton(page, 'Back');
  await expect(getButton(page, 'Read the story')).toBeInViewport();
});

test('a grey pin opens the Paywall', async ({ page }) => {
  await launchMap(page);

  await getButton(page, 'San Andrés de Teixido, locked').tap();

  await expect(page.getByRole('heading', { name: 'Irongall Premium' })).toBeVisible();
});
