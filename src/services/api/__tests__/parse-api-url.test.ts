import { parseApiUrl } from '../parse-api-url';

test('accepts an https URL', () => {
  expect(parseApiUrl('https://api.example.com/v1')).toBe('https://api.example.com/v1');
});

test.each([undefined, '', 'api.example.com', 'http://api.example.com'])('rejects %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
});
