import type { GetRandom } from '@/utils/create-random';

import { CANVAS_HEIGHT, CANVAS_WIDTH, type LineCanvas, type Point } from './line-canvas';

const CURVE_STEP = 4;
const MOON_LINE_SPACING = 2.8;

export type DrawScene = (canvas: LineCanvas, getRandom: GetRandom) => void;

export function sampleCurve(
  getY: (x: number) => number,
  startX: number = 0,
  endX: number = CANVAS_WIDTH,
): Point[] {
  const points: Point[] = [];
  for (let x = startX; x < endX; x += CURVE_STEP) points.push([x, getY(x)]);
  return [...points, [endX, getY(endX)]];
}

/** A smooth function of x in [-1, 1]: two sines with random phases. */
export function createWave(getRandom: GetRandom, wavelength: number): (x: number) => number {
  const frequency = (2 * Math.PI) / (wavelength * getRandom(0.8, 1.25));
  const [firstPhase, secondPhase] = [getRandom(0, 7), getRandom(0, 7)];
  return (x) =>
    0.68 * Math.sin(x * frequency + firstPhase) +
    0.32 * Math.sin(x * frequency * 2.3 + secondPhase);
}

interface GroundOptions {
  horizonY: number;
  lineCount: number;
  amplitude: number;
  wavelength: number;
}

/** Contour lines from the bottom edge up to `horizonY`, closer and darker with distance. */
export function drawGround(
  canvas: LineCanvas,
  getRandom: GetRandom,
  { horizonY, lineCount, amplitude, wavelength }: GroundOptions,
): void {
  const [getOffset, getDetail] = [
    createWave(getRandom, wavelength),
    createWave(getRandom, wavelength),
  ];
  for (let index = lineCount - 1; index >= 0; index -= 1) {
    const proximity = index / lineCount;
    const baseY = horizonY + (CANVAS_HEIGHT - horizonY) * proximity ** 1.25;
    const getY = (x: number): number =>
      baseY + amplitude * (0.6 * getOffset(x + index * 13) + 0.4 * getDetail(x - index * 21));
    canvas.drawOutline(sampleCurve(getY), { opacity: 0.75 - 0.68 * proximity });
  }
}

export function drawMoon(canvas: LineCanvas, [centerX, centerY]: Point, radius: number): void {
  for (let offsetY = 1.2 - radius; offsetY < radius; offsetY += MOON_LINE_SPACING) {
    const halfWidth = Math.sqrt(radius ** 2 - offsetY ** 2);
    const y = centerY + offsetY;
    canvas.drawLine(
      [
        [centerX - halfWidth, y],
        [centerX + halfWidth, y],
      ],
      { opacity: 1, isAccent: true },
    );
  }
}

/** A leafless tree: each branch forks into two shorter ones. `angle` is in radians from vertical. */
export function drawBareTree(
  canvas: LineCanvas,
  getRandom: GetRandom,
  base: Point,
  length: number,
  angle: number = 0,
): void {
  if (length < 3) return;
  const tip: Point = [base[0] + length * Math.sin(angle), base[1] - length * Math.cos(angle)];
  canvas.drawLine([base, tip], { opacity: Math.min(0.9, 0.35 + length / 20) });
  for (const direction of [-1, 1]) {
    drawBareTree(
      canvas,
      getRandom,
      tip,
      length * getRandom(0.6, 0.8),
      angle + direction * getRandom(0.2, 0.6),
    );
  }
}
