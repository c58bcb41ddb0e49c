import { formatCoordinates } from '../format-coordinates';

test('formats degrees, minutes and hemispheres', () => {
  expect(formatCoordinates({ lat: 53.028, lng: -7.808 })).toBe('53° 2′ N, 7° 48′ W');
});

test('carries sixty rounded minutes into the degrees', () => {
  expect(formatCoordinates({ lat: -33.999, lng: 150.5 })).toBe('34° 0′ S, 150° 30′ E');
});
