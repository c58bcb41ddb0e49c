import { drawGround, drawMoon, type DrawScene } from '../shapes';

export const drawSea: DrawScene = (canvas, getRandom) => {
  const horizonY = getRandom(62, 72);
  drawGround(canvas, getRandom, {
    horizonY,
    lineCount: 17,
    amplitude: getRandom(7, 11),
    wavelength: 230,
  });
  drawMoon(canvas, [getRandom(70, 290), horizonY - getRandom(14, 24)], getRandom(23, 28));
};
