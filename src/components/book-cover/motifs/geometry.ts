import {
  drawCurve,
  drawEllipse,
  drawPolyline,
  getPolarPoint,
  mirrorPath,
  repeatPath,
  repeatRows,
} from './path-data';

function drawTwinRings(): string {
  return mirrorPath((direction) =>
    repeatPath(4, (progress) => drawEllipse([50 + 15 * direction, 50], 19 + 14 * progress)),
  );
}

function drawCrescent(): string {
  return repeatPath(7, (progress) => {
    const controlX = -8 + 44 * progress;
    const spread = 14 - 22 * progress;
    return `M74 10C${controlX} ${10 - spread} ${controlX} ${90 + spread} 74 90`;
  });
}

function drawDividedDiamond(): string {
  const outlines = repeatPath(6, (progress) => {
    const radius = 47 - 39 * progress;
    return drawPolyline([48, 50 - radius], [48 - 0.9 * radius, 50], [48, 50 + radius]);
  });
  return outlines + repeatRows(6, 94, (y) => `M52 ${y}h${0.9 * (47 - Math.abs(y - 50))}`);
}

function drawTwistedSquares(): string {
  return repeatPath(11, (_, index) =>
    drawCurve(4, (turns) => getPolarPoint(57 * 0.865 ** index, turns + 0.125 + 0.027 * index)),
  );
}

function drawEye(): string {
  const lids = mirrorPath((direction) =>
    repeatPath(3, (progress) => `M2 50Q50 ${50 + direction * (44 + 24 * progress)} 98 50`),
  );
  const iris = repeatPath(21, (turns) =>
    drawPolyline(getPolarPoint(9, turns), getPolarPoint(20, turns)),
  );
  return lids + iris + drawEllipse([50, 50], 20) + drawEllipse([50, 50], 9);
}

function drawLoopedThread(): string {
  return drawCurve(360, (turns) => getPolarPoint(18, -11 * turns, getPolarPoint(29, turns)));
}

export const GEOMETRY_MOTIFS = {
  twinRings: drawTwinRings,
  crescent: drawCrescent,
  dividedDiamond: drawDividedDiamond,
  twistedSquares: drawTwistedSquares,
  eye: drawEye,
  loopedThread: drawLoopedThread,
};
