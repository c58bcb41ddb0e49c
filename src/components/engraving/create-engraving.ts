import type { Scene } from '@/services/api/types';
import { createRandom } from '@/utils/create-random';

import { LineCanvas, type StrokedPath } from './line-canvas';
import { drawFog } from './scenes/fog';
import { drawForest } from './scenes/forest';
import { drawHouse } from './scenes/house';
import { drawMoor } from './scenes/moor';
import { drawMountain } from './scenes/mountain';
import { drawRiver } from './scenes/river';
import { drawSea } from './scenes/sea';
import type { DrawScene } from './shapes';

const SCENES: Record<Scene, DrawScene> = {
  sea: drawSea,
  moor: drawMoor,
  fog: drawFog,
  forest: drawForest,
  house: drawHouse,
  mountain: drawMountain,
  river: drawRiver,
};

/** The same `scene` and `seed` always give the same paths. */
export function createEngraving(scene: Scene, seed: string): StrokedPath[] {
  const canvas = new LineCanvas();
  SCENES[scene](canvas, createRandom(seed));
  return canvas.getPaths();
}
