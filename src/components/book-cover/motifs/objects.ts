import {
  drawEllipse,
  drawHatching,
  drawPolyline,
  getHalfChord,
  getPolarPoint,
  mirrorPath,
  repeatPath,
} from './path-data';

function drawFlask(): string {
  const glass = 'M43 16V38A30 30 0 1 0 57 38V16M39 16H61M45 16L43 4H57L55 16';
  const bubbles = drawEllipse([44, 54], 2.5) + drawEllipse([54, 47], 1.8);
  return glass + bubbles + drawHatching(63, 91, (y) => getHalfChord(25.5, y - 67));
}

function drawHourglass(): string {
  const frame = 'M20 4H80V9H20ZM20 91H80V96H20ZM23 9V91M77 9V91';
  const glass = mirrorPath((direction) => {
    const [rimX, neckX] = [50 + 22 * direction, 50 + 2.5 * direction];
    return `M${rimX} 9C${rimX} 38 ${neckX} 40 ${neckX} 50S${rimX} 62 ${rimX} 91`;
  });
  const sand = drawHatching(27, 39, (y) => 41 - y) + drawHatching(71, 87, (y) => y - 69);
  return `${frame}${glass}${sand}M50 46V67`;
}

function drawCandle(): string {
  const flame = 'M50 16C62 32 60 46 50 46S38 32 50 16M50 30C55 38 53 42 50 42S45 38 50 30M50 46V52';
  const rays = repeatPath(17, (progress) => {
    const turns = 0.72 * progress - 0.36;
    return drawPolyline(getPolarPoint(22, turns, [50, 35]), getPolarPoint(33, turns, [50, 35]));
  });
  const wax = repeatPath(5, (progress) => `M${42 + 16 * progress} 52V90`);
  return `${flame}${rays}${wax}M42 52H58M26 90H74Q50 104 26 90`;
}

function drawVeil(): string {
  return mirrorPath((direction) =>
    repeatPath(6, (progress) => {
      const getX = (offset: number): number => 50 + direction * offset;
      const hood = `C${getX(14 + 12 * progress)} ${18 - 15 * progress} ${getX(9 + 11 * progress)} 34 ${getX(1 + 21 * progress)} 46`;
      const drape = `Q${getX(2 + 24 * progress)} 74 ${getX(3 + 35 * progress)} ${97 - 6 * progress ** 2}`;
      return `M50 ${14 - 11 * progress}${hood}${drape}`;
    }),
  );
}

function drawMirror(): string {
  const frame = repeatPath(3, (progress) =>
    drawEllipse([50, 42], 21 + 8 * progress, 31 + 8 * progress),
  );
  return `${frame}M40 40L54 24M42 50L60 30M47 81V92M53 81V92M36 92H64M28 96H72`;
}

function drawCoffin(): string {
  const lid = repeatPath(3, (_, index) => {
    const inset = 4 * index;
    return mirrorPath((direction) =>
      drawPolyline(
        [50, 2 + inset],
        [50 + direction * (16 - 0.6 * inset), 2 + inset],
        [50 + direction * (30 - inset), 30],
        [50 + direction * (16 - 0.8 * inset), 98 - inset],
        [50, 98 - inset],
      ),
    );
  });
  return `${lid}M50 22V58M40 33H60`;
}

function drawKey(): string {
  const bow = repeatPath(4, (_, index) => {
    const center = getPolarPoint(12, index / 4, [50, 25]);
    return drawEllipse(center, 11) + drawEllipse(center, 6.5);
  });
  return `${bow}M47 48V97H53V48M43 54H57M43 58H57M53 74H72V80H65V86H72V92H53M58 74V92`;
}

function drawBell(): string {
  const body = repeatPath(10, (progress) => {
    const getX = (radius: number): number => 50 + radius * (2 * progress - 1);
    return `M50 16C${getX(36)} 16 ${getX(16)} 60 ${getX(38)} 78`;
  });
  return `${body}${drawEllipse([50, 10], 6)}M12 78H88V83H12ZM42 83a8 9 0 0 0 16 0`;
}

export const OBJECT_MOTIFS = {
  flask: drawFlask,
  hourglass: drawHourglass,
  candle: drawCandle,
  veil: drawVeil,
  mirror: drawMirror,
  coffin: drawCoffin,
  key: drawKey,
  bell: drawBell,
};
