import type { Location } from '@/services/api/types';
import { loadBundledPack } from '@/services/content/bundled-pack';

import { getScreenPoint, getWorldSize, getZoom, MAX_ZOOM, type Camera } from '../camera';
import { createClusterCamera, createPreviewCamera, createWorldCamera } from '../camera-targets';
import { canSplitCluster, createClusters, findPinZoom, MARKER_SIZE } from '../clusters';
import { projectCoordinates, type Point, type Size } from '../projection';

const { locations } = loadBundledPack();
/** The safe area and the row of controls at the bottom of the map. */
const CONTROLS_HEIGHT = 84;

const createLocation = (id: string, lat: number, lng: number): Location => ({
  ...locations[0]!,
  id,
  lat,
  lng,
});

function isInside({ x, y }: Point, { width, height }: Size) {
  return x > 0 && x < width && y > 0 && y < height;
}

/** The ids that are selected by tapping each uncovered marker, recursively. */
function findReachableIds(camera: Camera, viewport: Size): string[] {
  const zoom = getZoom(camera);
  const uncoveredArea = { ...viewport, height: viewport.height - CONTROLS_HEIGHT };
  return createClusters(locations, zoom)
    .filter(({ center }) => isInside(getScreenPoint(camera, center), uncoveredArea))
    .flatMap((cluster) =>
      canSplitCluster(cluster, zoom)
        ? findReachableIds(createClusterCamera(cluster, zoom, viewport), viewport)
        : cluster.locations.map(({ id }) => id),
    );
}

test.each([
  { width: 360, height: 536 },
  { width: 390, height: 740 },
  { width: 820, height: 1076 },
])('taps alone reach all 102 locations in a viewport of $width × $height', (viewport) => {
  expect(new Set(findReachableIds(createWorldCamera(viewport), viewport)).size).toBe(102);
});

describe.each([0, 1.5, 3.5, 5, MAX_ZOOM])('at zoom %d', (zoom) => {
  const clusters = createClusters(locations, zoom);

  test('each location belongs to exactly one marker', () => {
    const ids = clusters.flatMap((cluster) => cluster.locations.map(({ id }) => id));

    expect(ids.sort()).toEqual(locations.map(({ id }) => id).sort());
  });

  test('no two touch targets overlap', () => {
    const centers = clusters.map(({ center }) => center);
    const distances = centers.flatMap((first, index) =>
      centers
        .slice(index + 1)
        .map(({ x, y }) => Math.max(Math.abs(x - first.x), Math.abs(y - first.y))),
    );

    expect(Math.min(...distances) * getWorldSize(zoom)).toBeGreaterThanOrEqual(MARKER_SIZE);
  });
});

test('a cluster of identical coordinates cannot be split', () => {
  const [cluster] = createClusters([createLocation('a', 50, 5), createLocation('b', 50, 5)], 2);

  expect(canSplitCluster(cluster!, 2)).toBe(false);
});

test('finds the first zoom at which a location leaves its cluster', () => {
  const location = createLocation('a', 0, 0);

  // Two degrees are 23 points at zoom 4, and 46 at zoom 5.
  expect(findPinZoom(location, [location, createLocation('b', 0, 2)], 1.5)).toBe(5);
});

test('keeps the zoom for a location that no zoom separates from its neighbour', () => {
  const location = createLocation('a', 0, 0);

  expect(findPinZoom(location, [location, createLocation('b', 0, 0.01)], 3)).toBe(3);
});

test.each([1, 4, 102])('a preview frames all of %d locations', (count) => {
  const viewport = { width: 310, height: 174 };
  const framedLocations = locations.slice(0, count);
  const camera = createPreviewCamera(framedLocations, viewport);

  const points = framedLocations.map((location) =>
    getScreenPoint(camera, projectCoordinates(location)),
  );

  expect(points.filter((point) => !isInside(point, viewport))).toEqual([]);
});
