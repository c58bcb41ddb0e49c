import { CANVAS_WIDTH } from '../line-canvas';
import { createWave, drawBareTree, drawMoon, sampleCurve, type DrawScene } from '../shapes';

const FOG_TOP_Y = 66;

export const drawFog: DrawScene = (canvas, getRandom) => {
  const treeX = getRandom(0, 1) < 0.5 ? getRandom(70, 120) : getRandom(240, 290);
  drawBareTree(canvas, getRandom, [treeX, 108], 27, getRandom(-0.12, 0.12));
  drawBareTree(canvas, getRandom, [treeX + (treeX < CANVAS_WIDTH / 2 ? 62 : -62), 88], 13);

  const getOffset = createWave(getRandom, 260);
  for (let y = 134; y >= FOG_TOP_Y; y -= 3.4) {
    const opacity = 0.5 - (0.42 * (y - FOG_TOP_Y)) / (134 - FOG_TOP_Y);
    for (let startX = getRandom(-60, 20); startX < CANVAS_WIDTH;) {
      const endX = startX + getRandom(30, 150);
      canvas.drawLine(
        sampleCurve((x) => y + 1.6 * getOffset(x + y * 2), startX, endX),
        { opacity },
      );
      startX = endX + getRandom(10, 60);
    }
  }

  canvas.occludeBelow([
    [0, FOG_TOP_Y - 2],
    [CANVAS_WIDTH, FOG_TOP_Y - 2],
  ]);
  drawMoon(canvas, [CANVAS_WIDTH - treeX, getRandom(44, 54)], getRandom(23, 28));
};
