import * as fc from 'fast-check';

import {
  createCertificateFormSchema,
  type CertificateInput,
} from '@/lib/domain/certificates/certificate-form';
import { formatUsd } from '@/lib/domain/format';
import { buildCruise } from '@/test/support/builders';

function parseForm(input: Partial<CertificateInput>) {
  return createCertificateFormSchema(buildCruise()).safeParse({
    value: '',
    offerCode: '',
    tierId: '',
    expiresOn: '2026-08-11',
    status: 'open',
    reservationNumber: '',
    ...input,
  });
}

test.each([
  ['1200', 1200],
  ['$1,200', 1200],
  [' $ 1,200.00 ', 1200],
  ['1200.50', 1200.5],
  ['1200.', 1200],
  ['1 200', 1200],
  ['1200$', 1200],
  ['usd 1200', 1200],
  ['1200 dollars', 1200],
  ['1200,50', 1200.5],
  ['1.200,50', 1200.5],
  ['0', 0],
  ['  ', null],
])('the value "%s" is %s', (value, expected) => {
  expect(parseForm({ value }).data?.value).toBe(expected);
});

test.each([
  [
    { value: '1.200' },
    'It’s unclear where the cents start in 1.200. Write it like 1200 or 1200.50.',
  ],
  [{ value: '1,20' }, 'It’s unclear where the cents start in 1,20. Write it like 1200 or 1200.50.'],
  [{ value: '-5' }, 'Enter a dollar amount, like 1,200, or leave it empty.'],
  [{ value: '€900' }, 'Enter a dollar amount, like 1,200, or leave it empty.'],
  [{ value: '1e3' }, 'Enter a dollar amount, like 1,200, or leave it empty.'],
  [{ value: '1000001' }, 'Enter $1,000,000 or less.'],
  [{ offerCode: 'X'.repeat(101) }, 'Use 100 characters or fewer.'],
  [{ expiresOn: '2026-07-04' }, 'That’s before the cruise sails on Jul 5, 2026.'],
])('%j is refused with its cause', (input, expectedMessage) => {
  expect(parseForm(input).error?.issues.map(({ message }) => message)).toEqual([expectedMessage]);
});

test('a value as the form shows it parses to the same amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000_000 }), (cents) => {
      expect(parseForm({ value: formatUsd(cents / 100) }).data?.value).toBe(cents / 100);
    }),
    { seed: 1 },
  );
});
