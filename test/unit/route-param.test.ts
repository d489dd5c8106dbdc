import { decodeRouteParam, encodeRouteParam } from '@/lib/domain/route-param';

const TEXT = 'region=Canada+%26+New+England&query=Curaçao #1 🚢';

test('an encoded text has only characters that the router leaves alone', () => {
  expect(encodeRouteParam(TEXT)).toMatch(/^[a-z\d-]+$/);
});

test('an encoded text decodes to itself', () => {
  expect(decodeRouteParam(encodeRouteParam(TEXT))).toBe(TEXT);
});

test('parts that are not code points are skipped', () => {
  expect(decodeRouteParam('2p-zzzzzz--%-2q')).toBe('ab');
});
