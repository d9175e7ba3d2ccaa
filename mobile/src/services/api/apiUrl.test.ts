import { parseApiUrl } from './apiUrl';

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://crm.example.com/')).toBe('https://crm.example.com');
});

test.each([undefined, '', 'http://crm.example.com'])('%p is refused', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must start with https://');
});
