import type { Point } from '@/components/engraving/line-canvas';

import {
  drawCurve,
  drawEllipse,
  drawHatching,
  drawPolyline,
  getHalfChord,
  getPolarPoint,
  mirrorPath,
  repeatPath,
} from './path-data';

function drawMoonAndRain(): string {
  const rain = repeatPath(9, (progress, index) => {
    const startY = index % 2 === 0 ? 62 : 69;
    return `M${22 + 64 * progress} ${startY}l-3 11m-1.5 5.5l-3 11`;
  });
  return drawHatching(6, 54, (y) => getHalfChord(25.5, y - 30)) + rain;
}

function drawMountains(): string {
  const ridges = repeatPath(8, (progress) =>
    drawPolyline([4 + 40 * progress, 92], [50, 14 + 68 * progress], [96 - 40 * progress, 92]),
  );
  const distantPeaks = mirrorPath((direction) =>
    repeatPath(3, (progress) =>
      drawPolyline(
        [50 + direction * (20 + 5 * progress), 48 + 8.5 * progress],
        [50 + direction * 30, 31 + 17 * progress],
        [50 + direction * 48, 62 + 17 * progress],
      ),
    ),
  );
  return ridges + distantPeaks;
}

function drawLightning(): string {
  return repeatPath(7, (progress) =>
    drawPolyline(
      [46 + 34 * progress, 3],
      [20 + 34 * progress, 56 - 17 * progress],
      [46 + 34 * progress, 56 - 17 * progress],
      [30, 98],
    ),
  );
}

function drawGrass(): string {
  return repeatPath(10, (progress, index) => {
    const x = 10 + 52 * progress;
    const tipY = 8 + 30 * progress + (index % 3) * 9;
    return `M${x} 96Q${x - 2} ${tipY + 20} ${x + 32} ${tipY}`;
  });
}

function drawFlower(): string {
  const petals = repeatPath(6, (layer) =>
    drawCurve(100, (turns) => {
      const lobe = Math.abs(Math.cos(5 * Math.PI * turns));
      return getPolarPoint((13 + 35 * layer) * (0.62 + 0.38 * lobe), turns, [50, 53]);
    }),
  );
  return petals + drawEllipse([50, 53], 3);
}

function drawSunset(): string {
  const rays = repeatPath(17, (progress, index) => {
    const turns = 0.46 * progress - 0.23;
    const length = index % 2 === 0 ? 48 : 39;
    return drawPolyline(getPolarPoint(28, turns, [50, 62]), getPolarPoint(length, turns, [50, 62]));
  });
  const sun = repeatPath(4, (progress) => {
    const radius = 7 + 15 * progress;
    return `M${50 - radius} 64a${radius} ${radius} 0 0 1 ${2 * radius} 0`;
  });
  return rays + sun + drawHatching(64, 88, (y) => 48 - 1.7 * (y - 64));
}

function drawWaves(): string {
  return repeatPath(13, (row) => {
    const y = 10 + 80 * row;
    const halfWidth = getHalfChord(45, y - 50);
    return drawCurve(36, (progress) => {
      const x = 50 + halfWidth * (2 * progress - 1);
      return [x, y + 3.2 * Math.sin(x / 5.5 + 5 * row)];
    });
  });
}

function drawBranch(base: Point, length: number, turns: number): string {
  if (length < 5) return '';
  const tip = getPolarPoint(length, turns, base);
  const forks = mirrorPath((direction) =>
    drawBranch(tip, length * 0.73, turns + direction * 0.075),
  );
  return drawPolyline(base, tip) + forks;
}

function drawTree(): string {
  return `${drawBranch([50, 92], 28, 0)}M30 92H70M40 96H60`;
}

function drawMushroom(): string {
  const cap = repeatPath(11, (progress) => {
    const offset = 2 * progress - 1;
    return `M50 4Q${50 + 30 * offset} 10 ${50 + 35 * offset} ${56 - 6 * offset ** 2}`;
  });
  return `${cap}M15 50Q50 62 85 50M46 56Q50 76 43 96M54 56Q58 76 53 96M28 96H70`;
}

function drawWeb(): string {
  const spokes = repeatPath(11, (turns) => drawPolyline([50, 50], getPolarPoint(49, turns)));
  const threads = repeatPath(5, (ring) =>
    drawCurve(80, (turns) => {
      const sag = 0.12 * Math.abs(Math.sin(10 * Math.PI * turns));
      return getPolarPoint((11 + 33 * ring) * (1 - sag), turns);
    }),
  );
  return spokes + threads;
}

export const NATURE_MOTIFS = {
  moonAndRain: drawMoonAndRain,
  mountains: drawMountains,
  lightning: drawLightning,
  grass: drawGrass,
  flower: drawFlower,
  sunset: drawSunset,
  waves: drawWaves,
  tree: drawTree,
  mushroom: drawMushroom,
  web: drawWeb,
};
