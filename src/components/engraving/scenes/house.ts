import type { GetRandom } from '@/utils/create-random';

import { CANVAS_WIDTH, type LineCanvas, type Point } from '../line-canvas';
import { drawBareTree, drawGround, drawMoon, type DrawScene } from '../shapes';

const HORIZON_Y = 106;
const BASE_Y = HORIZON_Y + 6;
const STOREY_HEIGHT = 16;

interface Wing {
  centerX: number;
  halfWidth: number;
  storeyCount: number;
  roofHeight: number;
  hasLitWindow?: boolean;
}

function drawWindow(canvas: LineCanvas, [x, y]: Point, isLit: boolean): void {
  if (!isLit) {
    canvas.drawLine(
      [
        [x - 2.2, y + 8],
        [x - 2.2, y + 1.5],
        [x, y - 1],
        [x + 2.2, y + 1.5],
        [x + 2.2, y + 8],
        [x - 2.2, y + 8],
      ],
      { opacity: 0.6 },
    );
    return;
  }
  for (const offsetX of [-1.7, 0, 1.7]) {
    canvas.drawLine(
      [
        [x + offsetX, y - 1 + Math.abs(offsetX)],
        [x + offsetX, y + 8],
      ],
      { opacity: 1, isAccent: true },
    );
  }
}

function drawWing(canvas: LineCanvas, getRandom: GetRandom, wing: Wing): void {
  const { centerX, halfWidth, storeyCount, roofHeight } = wing;
  const [leftX, rightX] = [centerX - halfWidth, centerX + halfWidth];
  const eavesY = HORIZON_Y - storeyCount * STOREY_HEIGHT - 4;

  const windowXs =
    halfWidth < 10 ? [centerX] : [centerX - halfWidth * 0.45, centerX + halfWidth * 0.45];
  const windows = windowXs.flatMap((x) =>
    Array.from({ length: storeyCount }, (_, storey): Point => [
      x,
      eavesY + 6 + storey * STOREY_HEIGHT,
    ]),
  );
  const litIndex = wing.hasLitWindow ? Math.floor(getRandom(0, windows.length)) : -1;
  windows.forEach((point, index) => drawWindow(canvas, point, index === litIndex));

  for (let rise = 0; rise < roofHeight; rise += 2.4) {
    const reach = (halfWidth + 2) * (1 - rise / roofHeight);
    canvas.drawLine(
      [
        [centerX - reach, eavesY - rise],
        [centerX + reach, eavesY - rise],
      ],
      { opacity: 0.5 },
    );
  }
  canvas.drawOutline(
    [
      [leftX, BASE_Y],
      [leftX, eavesY],
      [leftX - 2, eavesY],
      [centerX, eavesY - roofHeight],
      [rightX + 2, eavesY],
      [rightX, eavesY],
      [rightX, BASE_Y],
    ],
    { opacity: 0.9 },
  );
}

export const drawHouse: DrawScene = (canvas, getRandom) => {
  drawGround(canvas, getRandom, {
    horizonY: HORIZON_Y,
    lineCount: 9,
    amplitude: 3.5,
    wavelength: 320,
  });

  const direction = getRandom(0, 1) < 0.5 ? -1 : 1;
  const centerX = CANVAS_WIDTH / 2 + direction * getRandom(15, 50);
  const halfWidth = getRandom(16, 22);
  const wings: Wing[] = [
    { centerX, halfWidth, storeyCount: 2, roofHeight: getRandom(16, 26), hasLitWindow: true },
    {
      centerX: centerX + direction * (halfWidth + 9),
      halfWidth: 9,
      storeyCount: 3,
      roofHeight: getRandom(14, 34),
    },
    {
      centerX: centerX - direction * (halfWidth + 16),
      halfWidth: 16,
      storeyCount: 1,
      roofHeight: getRandom(12, 20),
    },
  ];
  wings.forEach((wing) => drawWing(canvas, getRandom, wing));

  drawBareTree(
    canvas,
    getRandom,
    [centerX + direction * getRandom(78, 96), BASE_Y],
    21,
    direction * 0.08,
  );
  drawMoon(
    canvas,
    [centerX - direction * getRandom(85, 135), getRandom(44, 62)],
    getRandom(21, 26),
  );
};
