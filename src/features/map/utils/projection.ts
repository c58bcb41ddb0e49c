export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The latitude at which the Web Mercator world is square. */
const MAX_LATITUDE = 85.0511;

/** Projects to Web Mercator world coordinates: 0 to 1 from the north-west corner. */
export function projectCoordinates({ lat, lng }: { lat: number; lng: number }): Point {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(lat, MAX_LATITUDE)) * Math.PI) / 180;
  return { x: 0.5 + lng / 360, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}
