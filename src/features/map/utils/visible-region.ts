import { getZoom, type Camera } from './camera';
import type { Point, Size } from './projection';
import type { TileAddress } from './tile-source';

/** A camera reduced to the discrete values that decide which tiles and markers are mounted. */
export interface VisibleRegion {
  tileZoom: number;
  zoomStep: number;
  minColumn: number;
  maxColumn: number;
  minRow: number;
  maxRow: number;
}

/** Points beyond each edge of the viewport, which cover the delay before React mounts a tile. */
const OVERSCAN = 64;

/** Rounds `zoom` down to a half, so that markers clustered for the result never overlap. */
export function getZoomStep(zoom: number): number {
  'worklet';
  return Math.floor(zoom * 2) / 2;
}

export function getVisibleRegion(camera: Camera, viewport: Size): VisibleRegion {
  'worklet';
  const zoom = getZoom(camera);
  const tileZoom = Math.round(zoom);
  const tileCount = 2 ** tileZoom;
  const getTileIndex = (offset: number): number =>
    Math.max(0, Math.min(Math.floor((offset / camera.worldSize) * tileCount), tileCount - 1));
  return {
    tileZoom,
    zoomStep: getZoomStep(zoom),
    minColumn: getTileIndex(-OVERSCAN - camera.x),
    maxColumn: getTileIndex(viewport.width + OVERSCAN - camera.x),
    minRow: getTileIndex(-OVERSCAN - camera.y),
    maxRow: getTileIndex(viewport.height + OVERSCAN - camera.y),
  };
}

export function areRegionsEqual(first: VisibleRegion, second: VisibleRegion): boolean {
  'worklet';
  return (Object.keys(first) as (keyof VisibleRegion)[]).every((key) => first[key] === second[key]);
}

export function listTiles(region: VisibleRegion): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let row = region.minRow; row <= region.maxRow; row++) {
    for (let column = region.minColumn; column <= region.maxColumn; column++) {
      tiles.push({ zoom: region.tileZoom, column, row });
    }
  }
  return tiles;
}

export function containsPoint(region: VisibleRegion, worldPoint: Point): boolean {
  const column = worldPoint.x * 2 ** region.tileZoom;
  const row = worldPoint.y * 2 ** region.tileZoom;
  return (
    column >= region.minColumn &&
    column <= region.maxColumn + 1 &&
    row >= region.minRow &&
    row <= region.maxRow + 1
  );
}
