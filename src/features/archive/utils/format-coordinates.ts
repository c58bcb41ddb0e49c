const MINUTES_PER_DEGREE = 60;

function formatAngle(degrees: number, hemisphere: string): string {
  const minutes = Math.round(Math.abs(degrees) * MINUTES_PER_DEGREE);
  return `${Math.floor(minutes / MINUTES_PER_DEGREE)}° ${minutes % MINUTES_PER_DEGREE}′ ${hemisphere}`;
}

/** Formats decimal degrees as a gazetteer does: "53° 2′ N, 7° 48′ W". */
export function formatCoordinates({ lat, lng }: { lat: number; lng: number }): string {
  return `${formatAngle(lat, lat < 0 ? 'S' : 'N')}, ${formatAngle(lng, lng < 0 ? 'W' : 'E')}`;
}
