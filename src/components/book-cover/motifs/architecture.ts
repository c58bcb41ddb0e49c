import type { Point } from '@/components/engraving/line-canvas';

import {
  drawCurve,
  drawEllipse,
  drawPolyline,
  getPolarPoint,
  mirrorPath,
  repeatPath,
  repeatRows,
} from './path-data';

function drawArch(): string {
  return repeatPath(7, (progress) => {
    const halfWidth = 36 - 30 * progress;
    const apexY = 3 + 40 * progress;
    return mirrorPath((direction) => {
      const x = 50 + direction * halfWidth;
      return `M${x} 96V54Q${x} ${apexY + halfWidth * 0.5} 50 ${apexY}`;
    });
  });
}

function drawCross(): string {
  const rays = repeatPath(41, (turns, index) =>
    [0, 1, 9].includes(index % 10)
      ? ''
      : drawPolyline(
          getPolarPoint(16, turns, [50, 38]),
          getPolarPoint(index % 2 === 0 ? 30 : 38, turns, [50, 38]),
        ),
  );
  return `M45 3H55V33H84V43H55V97H45V43H16V33H45ZM50 8V92M21 38H79${rays}`;
}

function drawFissuredHouse(): string {
  return repeatRows(8, 96, (y) => {
    const halfWidth = y < 44 ? y : 34;
    const fissureX = 50 + (Math.abs((y % 32) - 16) - 8) * Math.min(1, y / 40);
    return mirrorPath((direction) =>
      drawPolyline([50 + direction * halfWidth, y], [fissureX + direction * 3.5, y]),
    );
  });
}

function drawSpiralStair(): string {
  const getRadius = (turns: number): number => 3.4 * 2.45 ** turns;
  const getPoint = (turns: number): Point => getPolarPoint(getRadius(turns), turns, [57, 59]);
  const steps = repeatPath(37, (progress) =>
    drawPolyline(getPoint(2 * progress), getPoint(1 + 2 * progress)),
  );
  return drawCurve(120, (progress) => getPoint(3 * progress)) + steps;
}

function drawCorridor(): string {
  const frames = repeatPath(8, (_, index) => {
    const scale = 0.76 ** index;
    return `M${50 - 36 * scale} ${50 - 46 * scale}h${72 * scale}v${92 * scale}h${-72 * scale}Z`;
  });
  return `${frames}M14 4L45 43M86 4L55 43M14 96L45 57M86 96L55 57`;
}

function drawWallpaper(): string {
  const stems = repeatPath(3, (column) =>
    repeatPath(4, (strand) =>
      drawCurve(40, (progress) => [
        22 + 56 * column + (28 * strand - 14) * Math.sin(2 * Math.PI * progress),
        4 + 92 * progress,
      ]),
    ),
  );
  return stems + mirrorPath((direction) => drawEllipse([50 + 14 * direction, 50], 3.5));
}

export const ARCHITECTURE_MOTIFS = {
  arch: drawArch,
  cross: drawCross,
  fissuredHouse: drawFissuredHouse,
  spiralStair: drawSpiralStair,
  corridor: drawCorridor,
  wallpaper: drawWallpaper,
};
