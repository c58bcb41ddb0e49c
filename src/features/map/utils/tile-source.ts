import { projectCoordinates } from './projection';
import {
  getTileKey,
  SOURCE_ZOOMS,
  TILE_EXTENT,
  type SourceZoom,
  type TileSet,
} from './tile-format';

export interface TileAddress {
  zoom: number;
  column: number;
  row: number;
}

export interface TileGeometry {
  landPath: string;
  borderPath: string;
  graticulePath: string;
  /** The square that the tile shows, in the coordinates of its paths. */
  bounds: { left: number; top: number; size: number };
}

/** A level's file is evaluated when one of its tiles is first drawn. */
const SOURCES: Record<SourceZoom, { loadTiles: () => TileSet; graticuleDegrees: number }> = {
  0: { loadTiles: () => require('@assets/map/zoom-0.json'), graticuleDegrees: 30 },
  2: { loadTiles: () => require('@assets/map/zoom-2.json'), graticuleDegrees: 15 },
  4: { loadTiles: () => require('@assets/map/zoom-4.json'), graticuleDegrees: 6 },
  6: { loadTiles: () => require('@assets/map/zoom-6.json'), graticuleDegrees: 2 },
};

/** The meridians and parallels that cross a tile, as SVG path data. */
function createGraticulePath({ zoom, column, row }: TileAddress, stepDegrees: number): string {
  let path = '';
  for (let degrees = -180; degrees <= 180; degrees += stepDegrees) {
    const point = projectCoordinates({ lat: degrees, lng: degrees });
    const x = Math.round((point.x * 2 ** zoom - column) * TILE_EXTENT);
    const y = Math.round((point.y * 2 ** zoom - row) * TILE_EXTENT);
    if (x >= 0 && x <= TILE_EXTENT) path += `M${x} 0v${TILE_EXTENT}`;
    if (y >= 0 && y <= TILE_EXTENT && Math.abs(degrees) <= 90) path += `M0 ${y}h${TILE_EXTENT}`;
  }
  return path;
}

/** Reads a tile from the most detailed bundled level at or below its `zoom`. */
export function getTileGeometry({ zoom, column, row }: TileAddress): TileGeometry {
  const sourceZoom = SOURCE_ZOOMS.findLast((level) => level <= zoom) ?? 0;
  const { loadTiles, graticuleDegrees } = SOURCES[sourceZoom];
  const scale = 2 ** (zoom - sourceZoom);
  const source = {
    zoom: sourceZoom,
    column: Math.floor(column / scale),
    row: Math.floor(row / scale),
  };
  const [landPath, borderPath] = loadTiles()[getTileKey(source.column, source.row)] ?? ['', ''];
  const size = TILE_EXTENT / scale;
  return {
    landPath,
    borderPath,
    graticulePath: createGraticulePath(source, graticuleDegrees),
    bounds: { left: (column % scale) * size, top: (row % scale) * size, size },
  };
}
