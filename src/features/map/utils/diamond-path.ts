import type { Point } from './projection';

/** The shape of a pin, as SVG path data. */
export function createDiamondPath(radius: number, { x, y }: Point = { x: 0, y: 0 }): string {
  return `M${x} ${y - radius}L${x + radius} ${y} ${x} ${y + radius} ${x - radius} ${y}z`;
}
