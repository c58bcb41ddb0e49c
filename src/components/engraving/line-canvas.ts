export const CANVAS_WIDTH = 360;
export const CANVAS_HEIGHT = 140;

export type Point = readonly [x: number, y: number];

export interface Stroke {
  opacity: number;
  isAccent?: boolean;
}

export interface StrokedPath extends Stroke {
  pathData: string;
}

/** Visits positions along `points`: each vertex, and at least one in every column between. */
function walkPolyline(
  points: readonly Point[],
  visit: (x: number, y: number, isVertex: boolean) => void,
): void {
  points.forEach(([endX, endY], index) => {
    const [startX, startY] = points[index - 1] ?? [endX, endY];
    const stepCount = Math.ceil(Math.max(Math.abs(endX - startX), Math.abs(endY - startY)));
    for (let step = 1; step < stepCount; step += 1) {
      const progress = step / stepCount;
      visit(startX + (endX - startX) * progress, startY + (endY - startY) * progress, false);
    }
    visit(endX, endY, true);
  });
}

function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/**
 * Collects polylines, drawn from front to back, and removes whatever lies below the outline of
 * the shapes already drawn. The result needs no fill, so it suits any background.
 */
export class LineCanvas {
  private readonly outlineYByX = new Array<number>(CANVAS_WIDTH + 1).fill(CANVAS_HEIGHT);
  private readonly pathsByStroke = new Map<string, StrokedPath>();

  drawLine(points: readonly Point[], { opacity, isAccent = false }: Stroke): void {
    const commands: string[] = [];
    let wasVisible = false;
    walkPolyline(points, (x, y, isVertex) => {
      const isVisible = this.isVisible(x, y);
      if (isVisible && !wasVisible) commands.push(`M${formatPoint(x, y)}`);
      else if (wasVisible && (isVertex || !isVisible)) commands.push(`L${formatPoint(x, y)}`);
      wasVisible = isVisible;
    });

    // Rounding the opacity merges hundreds of lines into about ten SVG paths.
    const roundedOpacity = Math.max(0.1, Math.round(opacity * 10) / 10);
    const key = `${roundedOpacity}:${isAccent}`;
    const pathData = (this.pathsByStroke.get(key)?.pathData ?? '') + commands.join('');
    this.pathsByStroke.set(key, { opacity: roundedOpacity, isAccent, pathData });
  }

  /** Hides everything drawn later that lies below `points`. */
  occludeBelow(points: readonly Point[]): void {
    walkPolyline(points, (x, y) => {
      if (this.isVisible(x, y)) this.outlineYByX[Math.round(x)] = y;
    });
  }

  drawOutline(points: readonly Point[], stroke: Stroke): void {
    this.drawLine(points, stroke);
    this.occludeBelow(points);
  }

  getPaths(): StrokedPath[] {
    return [...this.pathsByStroke.values()].filter(({ pathData }) => pathData !== '');
  }

  private isVisible(x: number, y: number): boolean {
    return y < (this.outlineYByX[Math.round(x)] ?? -Infinity);
  }
}
