import type { Location } from '@/services/api/types';

import { createCamera, getCenter, getMinZoom, getZoom, MAX_ZOOM, type Camera } from './camera';
import { findPinZoom, type Cluster } from './clusters';
import { projectCoordinates, type Point, type Size } from './projection';

/** North-west Europe, where the library's locations are densest. */
const DEFAULT_VIEW = { lat: 52, lng: 7, zoom: 3.5 };
const WORLD_CENTER = { lat: 25, lng: 0 };
/** Keeps the markers of an expanded cluster clear of the edges and the map's controls. */
const CLUSTER_PADDING = { x: 48, y: 110 };
const PREVIEW_PADDING = { x: 32, y: 32 };
const MAX_PREVIEW_ZOOM = 4;
/** The height of a location's sheet at the default text size. */
const SHEET_HEIGHT = 342;
const MIN_SELECTION_Y = 72;

export function createDefaultCamera(viewport: Size): Camera {
  return createCamera(projectCoordinates(DEFAULT_VIEW), getCenter(viewport), DEFAULT_VIEW.zoom);
}

export function createWorldCamera(viewport: Size): Camera {
  return createCamera(projectCoordinates(WORLD_CENTER), getCenter(viewport), getMinZoom(viewport));
}

/** The centre of the bounding box of `locations`, and the highest zoom at which it fits. */
function fitLocations(
  locations: Location[],
  viewport: Size,
  padding: Point,
): { center: Point; zoom: number } {
  const points = locations.map(projectCoordinates);
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const worldSize = Math.min(
    Math.max(1, viewport.width - 2 * padding.x) / (right - left),
    Math.max(1, viewport.height - 2 * padding.y) / (bottom - top),
  );
  return { center: { x: (left + right) / 2, y: (top + bottom) / 2 }, zoom: getZoom({ worldSize }) };
}

export function createPreviewCamera(locations: Location[], viewport: Size): Camera {
  if (locations.length === 0) return createWorldCamera(viewport);
  const { center, zoom } = fitLocations(locations, viewport, PREVIEW_PADDING);
  const clampedZoom = Math.max(
    getZoom({ worldSize: viewport.width }),
    Math.min(zoom, MAX_PREVIEW_ZOOM),
    0,
  );
  const camera = createCamera(center, getCenter(viewport), clampedZoom);
  // The frame stops at the antimeridian, where the tiles end.
  return { ...camera, x: Math.max(viewport.width - camera.worldSize, Math.min(camera.x, 0)) };
}

/** Fits the locations of `cluster` in `viewport`, at least one level above `currentZoom`. */
export function createClusterCamera(cluster: Cluster, currentZoom: number, viewport: Size): Camera {
  const { center, zoom } = fitLocations(cluster.locations, viewport, CLUSTER_PADDING);
  const clampedZoom = Math.min(Math.max(zoom, currentZoom + 1), MAX_ZOOM);
  return createCamera(center, getCenter(viewport), clampedZoom);
}

/** Centres `location` above its sheet, zoomed in from `minZoom` until it leaves its cluster. */
export function createSelectionCamera(
  location: Location,
  locations: Location[],
  minZoom: number,
  viewport: Size,
): Camera {
  const screenPoint = {
    x: viewport.width / 2,
    y: Math.max((viewport.height - SHEET_HEIGHT) / 2, MIN_SELECTION_Y),
  };
  return createCamera(
    projectCoordinates(location),
    screenPoint,
    findPinZoom(location, locations, minZoom),
  );
}
