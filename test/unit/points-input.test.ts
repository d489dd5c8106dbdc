import * as fc from 'fast-check';

import { parsePoints } from '@/lib/domain/cruises/points-input';
import { formatNumber } from '@/lib/domain/format';

test.each([
  '2600',
  '2,600',
  '2 600',
  ' 2600 ',
  '2\u202f600',
  '2\u00a0600',
  '２６００',
  '02600',
  '2,600 pts',
])('%j reads as 2600', (text) => {
  expect(parsePoints(text)).toEqual({ points: 2600 });
});

test.each(['', ' ', '-1', '1000001', '1,000,001', 'many', '1e3', '0x10', '9'.repeat(400)])(
  '%j gets the range message',
  (text) => {
    expect(parsePoints(text)).toEqual({ error: 'Enter a number from 0 to 1,000,000.' });
  },
);

test.each(['2.600', '2600.5', '1.000.000'])('%j is rejected for its decimal point', (text) => {
  expect(parsePoints(text)).toEqual({
    error: 'Points are whole numbers. Leave out the decimal point.',
  });
});

test.each(['26,00', '2,6', '2600,'])('%j is rejected for its separator', (text) => {
  expect(parsePoints(text)).toEqual({ error: 'Check the commas and spaces, as in 2,600.' });
});

test('every formatted balance reads back as itself', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1_000_000 }), (points) => {
      expect(parsePoints(formatNumber(points))).toEqual({ points });
    }),
    { seed: 1 },
  );
});
