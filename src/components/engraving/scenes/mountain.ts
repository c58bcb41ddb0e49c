import type { GetRandom } from '@/utils/create-random';

import { CANVAS_WIDTH, type LineCanvas, type Point } from '../line-canvas';
import { createWave, drawGround, drawMoon, type DrawScene } from '../shapes';

const HORIZON_Y = 114;

/** A jagged outline, a ridge down from the summit, and hatching on the face to its right. */
function drawPeak(
  canvas: LineCanvas,
  getRandom: GetRandom,
  [summitX, summitY]: Point,
  opacity: number,
): void {
  function createEdge(slope: number): Point[] {
    const getOffset = createWave(getRandom, 34);
    const points: Point[] = [];
    for (let depth = 0; summitY + depth < HORIZON_Y + 18; depth += 2.6) {
      points.push([
        summitX + depth * slope + Math.min(5, depth / 3) * getOffset(depth),
        summitY + depth,
      ]);
    }
    return points;
  }

  const [leftEdge, ridge, rightEdge] = [
    createEdge(getRandom(-1.4, -1)),
    createEdge(getRandom(-0.2, 0.2)),
    createEdge(getRandom(1, 1.4)),
  ];
  ridge.forEach((point, index) =>
    canvas.drawLine([point, rightEdge[index] ?? point], { opacity: opacity * 0.5 }),
  );
  canvas.drawLine(ridge, { opacity: opacity * 0.8 });
  canvas.drawOutline([...leftEdge.reverse(), ...rightEdge], { opacity });
}

export const drawMountain: DrawScene = (canvas, getRandom) => {
  drawGround(canvas, getRandom, {
    horizonY: HORIZON_Y,
    lineCount: 7,
    amplitude: 4,
    wavelength: 280,
  });

  const direction = getRandom(0, 1) < 0.5 ? -1 : 1;
  const summitX = CANVAS_WIDTH / 2 + direction * getRandom(20, 70);
  drawPeak(canvas, getRandom, [summitX + direction * getRandom(60, 85), getRandom(64, 78)], 0.8);
  drawPeak(canvas, getRandom, [summitX, getRandom(20, 34)], 0.9);
  drawPeak(canvas, getRandom, [summitX - direction * getRandom(135, 165), getRandom(58, 72)], 0.7);
  drawPeak(canvas, getRandom, [summitX - direction * getRandom(65, 85), getRandom(64, 72)], 0.5);
  drawMoon(
    canvas,
    [summitX - direction * getRandom(85, 110), getRandom(46, 58)],
    getRandom(21, 26),
  );
};
