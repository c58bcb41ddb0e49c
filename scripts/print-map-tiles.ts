/** Prints the map's tiles for one zoom level as JSON, from Natural Earth's public-domain data. */
import { readFileSync } from 'node:fs';

import {
  geoArea,
  geoCentroid,
  geoClipRectangle,
  geoMercator,
  geoStream,
  type GeoStream,
} from 'd3-geo';
import { merge, mesh } from 'topojson-client';
import { presimplify, simplify, sphericalTriangleArea } from 'topojson-simplify';
import type { GeometryCollection, MultiPolygon, Topology } from 'topojson-specification';

import { getTileKey, TILE_EXTENT, type TileSet } from '@/features/map/utils/tile-format';

type Atlas = Topology<{ countries: GeometryCollection; land: GeometryCollection }>;
type Vertex = [x: number, y: number];
type Polyline = Vertex[];
interface Layers {
  land: Polyline[];
  borders: Polyline[];
}

const EARTH_RADIUS_KM = 6371;
/** A vertex is dropped when the triangle that it forms with its neighbours is smaller than this. */
const MIN_VERTEX_AREA_KM2_BY_ZOOM: Record<number, number> = { 0: 1500, 2: 150, 4: 26, 6: 4.5 };
/** Geometry extends this far past a tile, so that the stroke of a clipped edge is never visible. */
const TILE_BUFFER = 10;
/** Antarctica is omitted: Mercator stretches it over a quarter of the world. */
const MIN_LATITUDE = -60;

/** Passes `geometry` through a d3 stream transform, and returns the resulting lines or rings. */
function transformGeometry(
  geometry: Parameters<typeof geoStream>[0],
  transform: (output: GeoStream) => GeoStream,
): Polyline[] {
  const polylines: Polyline[] = [];
  const output: GeoStream = {
    point: (x, y) => polylines.at(-1)?.push([x, y]),
    lineStart: () => polylines.push([]),
    lineEnd: () => {},
    polygonStart: () => {},
    polygonEnd: () => {},
  };
  geoStream(geometry, transform(output));
  return polylines;
}

function projectWorld(zoom: number, minVertexAreaKm2: number): Layers {
  const minArea = minVertexAreaKm2 / EARTH_RADIUS_KM ** 2;
  const source: Atlas = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  const atlas = simplify(presimplify(source, sphericalTriangleArea), minArea);
  const land = merge(atlas, atlas.objects.land.geometries as MultiPolygon[]);
  land.coordinates = land.coordinates.filter((rings) => {
    const polygon = { type: 'Polygon', coordinates: rings } as const;
    const area = geoArea(polygon);
    // Simplification can reverse a small ring, which then encloses the rest of the sphere.
    const isReversed = area > 2 * Math.PI;
    return !isReversed && area > minArea && geoCentroid(polygon)[1] > MIN_LATITUDE;
  });
  const borders = mesh(atlas, atlas.objects.countries, (left, right) => left !== right);
  const worldSize = TILE_EXTENT * 2 ** zoom;
  const { stream } = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2, worldSize / 2])
    .precision(0);
  return { land: transformGeometry(land, stream), borders: transformGeometry(borders, stream) };
}

/**
 * Keeps the part of `ring` where `getDistance` is not negative (Sutherland-Hodgman). d3's polygon
 * clipping can swap land and sea where a ring intersects itself.
 */
function clipRing(ring: Polyline, getDistance: (vertex: Vertex) => number): Polyline {
  return ring.flatMap((end, index) => {
    const start = ring.at(index - 1) ?? end;
    const isEndInside = getDistance(end) >= 0;
    const isStartInside = getDistance(start) >= 0;
    if (isStartInside === isEndInside) return isEndInside ? [end] : [];
    const ratio = getDistance(start) / (getDistance(start) - getDistance(end));
    const crossing: Vertex = [
      start[0] + ratio * (end[0] - start[0]),
      start[1] + ratio * (end[1] - start[1]),
    ];
    return isEndInside ? [crossing, end] : [crossing];
  });
}

function clipLayers({ land, borders }: Layers, left: number, top: number, size: number): Layers {
  const [minX, maxX] = [left - TILE_BUFFER, left + size + TILE_BUFFER];
  const [minY, maxY] = [top - TILE_BUFFER, top + size + TILE_BUFFER];
  return {
    land: land
      .map((ring) => clipRing(ring, ([x]) => x - minX))
      .map((ring) => clipRing(ring, ([x]) => maxX - x))
      .map((ring) => clipRing(ring, ([, y]) => y - minY))
      .map((ring) => clipRing(ring, ([, y]) => maxY - y))
      .filter((ring) => ring.length > 0),
    borders: transformGeometry(
      { type: 'MultiLineString', coordinates: borders },
      geoClipRectangle(minX, minY, maxX, maxY),
    ),
  };
}

/** Formats SVG path data in relative integer coordinates, with `suffix` after each subpath. */
function formatPath(polylines: Polyline[], left: number, top: number, suffix: string): string {
  const subpaths = polylines.map((polyline) => {
    let [previousX, previousY] = [left, top];
    const [start, ...offsets] = polyline.map(([x, y]) => {
      const offset = `${Math.round(x) - previousX} ${Math.round(y) - previousY}`;
      [previousX, previousY] = [Math.round(x), Math.round(y)];
      return offset;
    });
    const segments = offsets.filter((offset) => offset !== '0 0');
    return segments.length > 0 ? `M${start}l${segments.join(' ')}${suffix}` : '';
  });
  return subpaths.join('').replaceAll(' -', '-');
}

/** Splits a square into quadrants recursively, so that each vertex is clipped only a few times. */
function createTiles(parentLayers: Layers, left: number, top: number, size: number): TileSet {
  const layers = clipLayers(parentLayers, left, top, size);
  if (layers.land.length === 0) return {};
  if (size === TILE_EXTENT) {
    return {
      [getTileKey(left / size, top / size)]: [
        formatPath(layers.land, left, top, 'z'),
        formatPath(layers.borders, left, top, ''),
      ],
    };
  }
  const halfSize = size / 2;
  return {
    ...createTiles(layers, left, top, halfSize),
    ...createTiles(layers, left + halfSize, top, halfSize),
    ...createTiles(layers, left, top + halfSize, halfSize),
    ...createTiles(layers, left + halfSize, top + halfSize, halfSize),
  };
}

const zoom = Number(process.argv[2]);
const minVertexAreaKm2 = MIN_VERTEX_AREA_KM2_BY_ZOOM[zoom];
if (minVertexAreaKm2 === undefined) {
  throw new Error(`zoom must be one of ${Object.keys(MIN_VERTEX_AREA_KM2_BY_ZOOM).join(', ')}.`);
}
const world = projectWorld(zoom, minVertexAreaKm2);
console.log(JSON.stringify(createTiles(world, 0, 0, TILE_EXTENT * 2 ** zoom)));
