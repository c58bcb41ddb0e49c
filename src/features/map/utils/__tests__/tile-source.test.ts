import { MAX_ZOOM } from '../camera';
import { projectCoordinates, type Point } from '../projection';
import { getTileGeometry } from '../tile-source';

function parseRing(subpath: string) {
  const point = { x: 0, y: 0 };
  return [...subpath.matchAll(/(-?\d+) ?(-?\d+)/g)].map(([, offsetX, offsetY]) => ({
    x: (point.x += Number(offsetX)),
    y: (point.y += Number(offsetY)),
  }));
}

/** The edges of `ring` that a ray to the right of `point` crosses. */
function findCrossings(ring: Point[], { x, y }: Point) {
  return ring.filter((end, index) => {
    const start = ring.at(index - 1)!;
    const crossingX = start.x + ((y - start.y) / (end.y - start.y)) * (end.x - start.x);
    return start.y > y !== end.y > y && crossingX > x;
  });
}

function isLand(lat: number, lng: number, zoom: number) {
  const { x, y } = projectCoordinates({ lat, lng });
  const [column, row] = [x * 2 ** zoom, y * 2 ** zoom];
  const { landPath, bounds } = getTileGeometry({
    zoom,
    column: Math.floor(column),
    row: Math.floor(row),
  });
  const point = {
    x: bounds.left + (column % 1) * bounds.size,
    y: bounds.top + (row % 1) * bounds.size,
  };
  return (
    landPath.split('z').flatMap((subpath) => findCrossings(parseRing(subpath), point)).length %
      2 ===
    1
  );
}

test.each([
  ['central Ireland', 'land', 53.2, -7.8],
  ['Mexico City', 'land', 19.4, -99.1],
  ['the Sahara', 'land', 23, 10],
  ['central Honshu', 'land', 36.2, 138.5],
  ['the North Sea', 'sea', 56, 3],
  ['the north Pacific', 'sea', 35, -150],
  ['the Black Sea', 'sea', 43, 34],
])('%s is %s at every zoom', (_name, expectedSurface, lat, lng) => {
  for (let zoom = 0; zoom <= MAX_ZOOM; zoom++) {
    expect(isLand(lat, lng, zoom) ? 'land' : 'sea').toBe(expectedSurface);
  }
});
