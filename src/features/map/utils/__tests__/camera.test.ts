import * as cameraModule from '../camera';
import { projectCoordinates } from '../projection';
import {
  areRegionsEqual,
  containsPoint,
  getVisibleRegion,
  getZoomStep,
  listTiles,
} from '../visible-region';

const {
  createCamera,
  getCenter,
  getMinZoom,
  getScreenPoint,
  getZoom,
  MAX_ZOOM,
  panCamera,
  zoomCamera,
} = cameraModule;
const VIEWPORT = { width: 390, height: 740 };
const CENTER = getCenter(VIEWPORT);
const WHITBY = projectCoordinates({ lat: 54.49, lng: -0.61 });

test.each([
  [{ lat: 0, lng: 0 }, 0.5, 0.5],
  [{ lat: 66.51326, lng: -90 }, 0.25, 0.25],
  [{ lat: -90, lng: 180 }, 1, 1],
])('projects %j into the unit square', (coordinates, x, y) => {
  expect(projectCoordinates(coordinates)).toEqual({ x, y: expect.closeTo(y, 5) });
});

test('zooming keeps the focal point fixed', () => {
  const focalPoint = { x: 80, y: 500 };

  const camera = zoomCamera(createCamera(WHITBY, focalPoint, 3), 5.3, focalPoint, VIEWPORT);

  expect(getScreenPoint(camera, WHITBY)).toEqual({ x: expect.closeTo(80), y: expect.closeTo(500) });
});

test.each([
  [99, MAX_ZOOM],
  [-Infinity, getMinZoom(VIEWPORT)],
])('clamps a zoom of %d', (zoom, expectedZoom) => {
  expect(getZoom(zoomCamera(createCamera(WHITBY, CENTER, 3), zoom, CENTER, VIEWPORT))).toBe(
    expectedZoom,
  );
});

test('panning stops when the corner of the world reaches the centre', () => {
  const camera = panCamera(createCamera(WHITBY, CENTER, 3), { x: 1e6, y: 1e6 }, VIEWPORT);

  expect(getScreenPoint(camera, { x: 0, y: 0 })).toEqual(CENTER);
});

test.each([0.5, 2, 3.49, 3.5, 7])('at most 24 tiles cover a phone at zoom %d', (zoom) => {
  const corners = [
    { x: 0, y: 0 },
    { x: VIEWPORT.width, y: VIEWPORT.height },
  ];
  for (const corner of corners) {
    const region = getVisibleRegion(createCamera(WHITBY, corner, zoom), VIEWPORT);
    expect(containsPoint(region, WHITBY)).toBe(true);
    expect(listTiles(region).length).toBeLessThanOrEqual(24);
  }
});

test('the region changes twice while the camera pans across one tile', () => {
  const camera = createCamera(WHITBY, CENTER, 4);
  const regions = Array.from({ length: 257 }, (_, x) =>
    getVisibleRegion(panCamera(camera, { x, y: 0 }, VIEWPORT), VIEWPORT),
  );

  const changes = regions
    .slice(1)
    .filter((region, index) => !areRegionsEqual(region, regions[index]!));

  expect(changes).toHaveLength(2);
});

// A phone crashes when the UI thread calls a plain function, whereas Jest and browsers run it.
test('every geometry function that the UI thread calls is a worklet', () => {
  const plainFunctions = Object.entries({
    ...cameraModule,
    areRegionsEqual,
    getVisibleRegion,
    getZoomStep,
  }).filter(([, value]) => typeof value === 'function' && !('__workletHash' in value));

  expect(plainFunctions).toEqual([]);
});
