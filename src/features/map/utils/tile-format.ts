/** The zoom levels that have a file in assets/map. The levels between them enlarge these. */
export const SOURCE_ZOOMS = [0, 2, 4, 6] as const;
export type SourceZoom = (typeof SOURCE_ZOOMS)[number];

/** The side of a tile in the coordinates of its paths. */
export const TILE_EXTENT = 1024;

/** SVG path data by tile key. A tile without land is absent. */
export type TileSet = Record<string, [landPath: string, borderPath: string]>;

export function getTileKey(column: number, row: number): string {
  return `${column}/${row}`;
}
