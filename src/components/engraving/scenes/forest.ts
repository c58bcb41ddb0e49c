import { CANVAS_WIDTH, type LineCanvas, type Point } from '../line-canvas';
import { drawGround, drawMoon, type DrawScene } from '../shapes';

const HORIZON_Y = 112;
const TREE_ROWS = [
  { spacing: 40, height: 88, opacity: 0.8 },
  { spacing: 19, height: 62, opacity: 0.4 },
];

function drawFir(canvas: LineCanvas, [x, baseY]: Point, height: number, opacity: number): void {
  const topY = baseY - height;
  const getHalfWidth = (y: number): number => 1 + (y - topY) * 0.2;
  canvas.drawLine(
    [
      [x, baseY],
      [x, topY],
    ],
    { opacity },
  );
  for (let y = topY + 3; y < baseY - 12; y += 3.4) {
    const halfWidth = getHalfWidth(y) * (0.88 + 0.12 * Math.sin(y * 1.3 + x));
    const tipY = y + halfWidth * 0.55;
    canvas.drawLine(
      [
        [x - halfWidth, tipY],
        [x, y],
        [x + halfWidth, tipY],
      ],
      { opacity },
    );
  }
  const halfWidth = getHalfWidth(baseY) * 0.85;
  canvas.occludeBelow([
    [x - halfWidth, baseY],
    [x, topY],
    [x + halfWidth, baseY],
  ]);
}

export const drawForest: DrawScene = (canvas, getRandom) => {
  const moonX = getRandom(90, 270);
  drawGround(canvas, getRandom, {
    horizonY: HORIZON_Y,
    lineCount: 7,
    amplitude: 4,
    wavelength: 300,
  });
  for (const { spacing, height, opacity } of TREE_ROWS) {
    for (let x = getRandom(4, spacing); x < CANVAS_WIDTH; x += spacing * getRandom(0.7, 1.4)) {
      // Trees are shorter near the moon, to leave it in view.
      const scale = Math.min(1, 0.55 + Math.abs(x - moonX) / 220);
      drawFir(canvas, [x, HORIZON_Y + 4], height * scale * getRandom(0.8, 1.15), opacity);
    }
  }
  drawMoon(canvas, [moonX, getRandom(44, 56)], getRandom(22, 27));
};
