import type { Point, Size } from './projection';

/**
 * `x` and `y` are the viewport position of the world's north-west corner, and `worldSize` is its
 * side, all in points. Interpolating these fields linearly keeps the focal point of a zoom fixed.
 */
export type Camera = { x: number; y: number; worldSize: number };

/** The side of a tile, in points, at an integer zoom. */
export const TILE_SIZE = 256;
export const MAX_ZOOM = 7;
/** Keeps a pin at the world's edge inside the viewport at the minimum zoom. */
const WORLD_MARGIN = 22;

export function getWorldSize(zoom: number): number {
  'worklet';
  return TILE_SIZE * 2 ** zoom;
}

/** The result is rounded, so that a zoom survives conversion to a world size and back. */
export function getZoom({ worldSize }: { worldSize: number }): number {
  'worklet';
  return Math.round(Math.log2(worldSize / TILE_SIZE) * 1e9) / 1e9;
}

/** The zoom at which the whole world fits the width of `viewport`. */
export function getMinZoom(viewport: Size): number {
  'worklet';
  return getZoom({ worldSize: Math.max(TILE_SIZE, viewport.width - 2 * WORLD_MARGIN) });
}

export function getScreenPoint(camera: Camera, worldPoint: Point): Point {
  'worklet';
  return {
    x: camera.x + worldPoint.x * camera.worldSize,
    y: camera.y + worldPoint.y * camera.worldSize,
  };
}

export function getCenter({ width, height }: Size): Point {
  'worklet';
  return { x: width / 2, y: height / 2 };
}

/** The camera that shows `worldPoint` at `screenPoint`. */
export function createCamera(worldPoint: Point, screenPoint: Point, zoom: number): Camera {
  'worklet';
  const worldSize = getWorldSize(zoom);
  return {
    x: screenPoint.x - worldPoint.x * worldSize,
    y: screenPoint.y - worldPoint.y * worldSize,
    worldSize,
  };
}

/** Moves `camera` by `offset`, but keeps the centre of `viewport` inside the world. */
export function panCamera(camera: Camera, offset: Point, viewport: Size): Camera {
  'worklet';
  const { worldSize } = camera;
  const center = getCenter(viewport);
  return {
    x: Math.max(center.x - worldSize, Math.min(camera.x + offset.x, center.x)),
    y: Math.max(center.y - worldSize, Math.min(camera.y + offset.y, center.y)),
    worldSize,
  };
}

/** Sets the zoom, within its limits, without moving the part of the world at `focalPoint`. */
export function zoomCamera(
  camera: Camera,
  zoom: number,
  focalPoint: Point,
  viewport: Size,
): Camera {
  'worklet';
  const worldPoint = {
    x: (focalPoint.x - camera.x) / camera.worldSize,
    y: (focalPoint.y - camera.y) / camera.worldSize,
  };
  const clampedZoom = Math.max(getMinZoom(viewport), Math.min(zoom, MAX_ZOOM));
  return panCamera(createCamera(worldPoint, focalPoint, clampedZoom), { x: 0, y: 0 }, viewport);
}
