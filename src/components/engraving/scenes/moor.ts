import type { GetRandom } from '@/utils/create-random';

import { CANVAS_WIDTH, type LineCanvas, type Point } from '../line-canvas';
import { createWave, drawGround, drawMoon, sampleCurve, type DrawScene } from '../shapes';

const HORIZON_Y = 92;

function drawGrass(canvas: LineCanvas, getRandom: GetRandom): void {
  for (let tuftIndex = 0; tuftIndex < 22; tuftIndex += 1) {
    const [x, y] = [getRandom(6, 354), getRandom(HORIZON_Y + 8, 134)];
    const height = (y - HORIZON_Y) / 6 + 2;
    for (const slope of [-0.2, 0.3, 0.8]) {
      canvas.drawLine(
        [
          [x + slope * 2, y],
          [x + slope * height, y - height * getRandom(0.7, 1)],
        ],
        { opacity: 0.4 },
      );
    }
  }
}

function drawStandingStone(canvas: LineCanvas, getRandom: GetRandom, x: number): void {
  const [baseY, topY, tilt] = [HORIZON_Y + 10, HORIZON_Y - getRandom(16, 42), getRandom(-3, 3)];
  const outline: Point[] = [
    [x - 6, baseY],
    [x - 5 + tilt, topY + 5],
    [x - 1 + tilt, topY],
    [x + 4 + tilt, topY + 3],
    [x + 7, baseY],
  ];
  for (const offsetX of [0.6, 2.4]) {
    canvas.drawLine(
      [
        [x + offsetX + tilt, topY + 4],
        [x + offsetX + 2, baseY],
      ],
      { opacity: 0.5 },
    );
  }
  canvas.drawOutline(outline, { opacity: 0.9 });
}

export const drawMoor: DrawScene = (canvas, getRandom) => {
  drawGrass(canvas, getRandom);
  drawGround(canvas, getRandom, {
    horizonY: HORIZON_Y,
    lineCount: 10,
    amplitude: 8,
    wavelength: 380,
  });

  const stonesX = getRandom(0, 1) < 0.5 ? getRandom(70, 120) : getRandom(240, 290);
  const stoneCount = Math.floor(getRandom(3, 6));
  for (let index = 0; index < stoneCount; index += 1) {
    drawStandingStone(
      canvas,
      getRandom,
      stonesX + (index - stoneCount / 2) * 21 + getRandom(7, 13),
    );
  }

  const getOffset = createWave(getRandom, 340);
  for (let index = 0; index < 5; index += 1) {
    const getY = (x: number): number =>
      HORIZON_Y - 5 - index * 3 + (6 + index * 1.6) * getOffset(x);
    canvas.drawOutline(sampleCurve(getY), { opacity: 0.15 + index * 0.07 });
  }
  drawMoon(canvas, [CANVAS_WIDTH - stonesX, getRandom(44, 60)], getRandom(21, 26));
};
