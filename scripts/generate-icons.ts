/** Draws the app's mark, a pen nib against an engraved moon, and renders it at each required size. */
import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const GOLD = '#E9C057';
const INK = '#121110';
const MOON_RADIUS = 38;
const NIB_OUTLINE =
  'M0 47C3 31 10 17 20 5C14 -3 12 -11 12 -19H-12C-12 -11 -14 -3 -20 5C-10 17 -3 31 0 47Z';

interface IconVariant {
  name: string;
  size: number;
  /** The mark's share of the image's width. */
  scale: number;
  color: string;
  background?: string;
}

const VARIANTS: IconVariant[] = [
  { name: 'icon', size: 1024, scale: 0.78, color: GOLD, background: INK },
  { name: 'adaptive-icon', size: 1024, scale: 0.54, color: GOLD },
  { name: 'splash', size: 720, scale: 0.9, color: GOLD },
  { name: 'notification-icon', size: 96, scale: 0.96, color: '#FFFFFF' },
];

function createSvg({ size, scale, color, background = 'none' }: IconVariant): string {
  const extent = 100 / scale;
  const stripes = Array.from(
    { length: 15 },
    (_, index) =>
      `<rect x="-50" y="${-47 + index * 5.2}" width="100" height="${3 - index * 0.12}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}" style="display:block;background:${background}">
    <mask id="moon">
      <circle cy="-9" r="${MOON_RADIUS}" fill="white"/>
      <path d="${NIB_OUTLINE}" fill="black" stroke="black" stroke-width="7"/>
    </mask>
    <mask id="nib">
      <path d="${NIB_OUTLINE}" fill="white"/>
      <path d="M0 50V8M-14 -13H14" stroke="black" stroke-width="1.5"/>
      <circle cy="7" r="3.6" fill="black"/>
    </mask>
    <g fill="${color}">
      <g mask="url(#moon)">${stripes.join('')}</g>
      <path d="${NIB_OUTLINE}" mask="url(#nib)"/>
    </g>
  </svg>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1200, height: 1200 } });
  for (const variant of VARIANTS) {
    await page.setContent(createSvg(variant));
    await page.locator('svg').screenshot({
      path: `assets/images/${variant.name}.png`,
      omitBackground: !variant.background,
    });
  }
  await browser.close();
}

void renderIcons();
