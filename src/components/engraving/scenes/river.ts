import type { GetRandom } from '@/utils/create-random';

import { CANVAS_HEIGHT, CANVAS_WIDTH, type LineCanvas, type Point } from '../line-canvas';
import { createWave, drawBareTree, drawMoon, sampleCurve, type DrawScene } from '../shapes';

const HORIZON_Y = 76;
const ROW_COUNT = 40;

/** The banks widen from `sourceX` on the horizon; the moon's reflection follows the water. */
function drawWater(canvas: LineCanvas, getRandom: GetRandom, sourceX: number): void {
  const bendPhase = getRandom(0, 7);
  const leftBank: Point[] = [];
  const rightBank: Point[] = [];
  for (let row = 0; row < ROW_COUNT; row += 1) {
    const proximity = row / ROW_COUNT;
    const y = HORIZON_Y + (CANVAS_HEIGHT - HORIZON_Y) * proximity ** 1.3;
    const centerX = sourceX + 46 * proximity * Math.sin(proximity * 8 + bendPhase);
    const halfWidth = 9 + 78 * proximity ** 1.5;
    const [leftX, rightX] = [centerX - halfWidth, centerX + halfWidth];
    leftBank.push([leftX, y]);
    rightBank.push([rightX, y]);
    if (row % 3 !== 0) continue;

    const opacity = 0.6 - 0.5 * proximity;
    const getRise = (distance: number): number => 7 * proximity * (1 - Math.exp(-distance / 24));
    canvas.drawLine(
      sampleCurve((x) => y - getRise(leftX - x), 0, leftX),
      { opacity },
    );
    canvas.drawLine(
      sampleCurve((x) => y - getRise(x - rightX), rightX),
      { opacity },
    );
    const reach = Math.min(halfWidth * 0.6, 22) * getRandom(0.4, 1);
    if (row > 0)
      canvas.drawLine(
        [
          [centerX - reach, y],
          [centerX + reach, y],
        ],
        { opacity: opacity + 0.2, isAccent: true },
      );
  }
  canvas.drawLine(leftBank, { opacity: 0.6 });
  canvas.drawLine(rightBank, { opacity: 0.6 });
}

export const drawRiver: DrawScene = (canvas, getRandom) => {
  const sourceX = getRandom(130, 230);
  drawWater(canvas, getRandom, sourceX);
  drawBareTree(canvas, getRandom, [sourceX + (sourceX < CANVAS_WIDTH / 2 ? 135 : -135), 98], 21);

  canvas.occludeBelow([
    [0, HORIZON_Y],
    [CANVAS_WIDTH, HORIZON_Y],
  ]);
  const getOffset = createWave(getRandom, 200);
  for (let index = 1; index <= 5; index += 1) {
    const getY = (x: number): number =>
      HORIZON_Y - index * (1 - Math.exp(-(((x - sourceX) / 80) ** 2))) * (3.6 + 1.6 * getOffset(x));
    canvas.drawOutline(sampleCurve(getY), { opacity: 0.1 + index * 0.08 });
  }
  drawMoon(canvas, [sourceX, getRandom(44, 54)], getRandom(21, 25));
};
