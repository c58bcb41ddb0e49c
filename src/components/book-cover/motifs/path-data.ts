import type { Point } from '@/components/engraving/line-canvas';

/** Motifs are SVG path data in a square of this size. */
const MOTIF_SIZE = 100;
const CENTER = MOTIF_SIZE / 2;

const HATCH_SPACING = 4;

/** Joins `count` paths. `progress` runs from 0 to 1 inclusive. */
export function repeatPath(
  count: number,
  drawPath: (progress: number, index: number) => string,
): string {
  return Array.from({ length: count }, (_, index) => drawPath(index / (count - 1), index)).join('');
}

/** Joins the left (`direction` -1) and right (`direction` 1) halves of a symmetrical shape. */
export function mirrorPath(drawHalf: (direction: number) => string): string {
  return drawHalf(-1) + drawHalf(1);
}

export function drawPolyline(...points: Point[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

/** Samples a parametric curve as `progress` runs from 0 to 1. */
export function drawCurve(segmentCount: number, getPoint: (progress: number) => Point): string {
  return drawPolyline(
    ...Array.from({ length: segmentCount + 1 }, (_, index) => getPoint(index / segmentCount)),
  );
}

export function drawEllipse([x, y]: Point, radiusX: number, radiusY: number = radiusX): string {
  const arc = `A${radiusX} ${radiusY} 0 0 0`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}`;
}

/** `turns` is the angle clockwise from the top, where 1 is a full circle. */
export function getPolarPoint(
  radius: number,
  turns: number,
  [x, y]: Point = [CENTER, CENTER],
): Point {
  const angle = 2 * Math.PI * turns;
  return [x + radius * Math.sin(angle), y - radius * Math.cos(angle)];
}

/** Joins one path for each line of hatching from `topY` to `bottomY`. */
export function repeatRows(topY: number, bottomY: number, drawRow: (y: number) => string): string {
  const rowCount = Math.round((bottomY - topY) / HATCH_SPACING) + 1;
  return repeatPath(rowCount, (progress) => drawRow(topY + (bottomY - topY) * progress));
}

/** Fills a shape that is symmetrical about the vertical centre line with horizontal lines. */
export function drawHatching(
  topY: number,
  bottomY: number,
  getHalfWidth: (y: number) => number,
): string {
  return repeatRows(topY, bottomY, (y) =>
    drawPolyline([CENTER - getHalfWidth(y), y], [CENTER + getHalfWidth(y), y]),
  );
}

/** Half the length of a circle's chord at `offset` from its centre. */
export function getHalfChord(radius: number, offset: number): number {
  return Math.sqrt(Math.max(0, radius ** 2 - offset ** 2));
}
