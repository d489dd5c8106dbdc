import {
  getNextLoggedAt,
  isFirstAboveLimit,
  pointEntryFormSchema,
} from '@/lib/domain/cruises/point-entries';
import { buildPointEntry } from '@/test/support/builders';

test('a new entry follows the last one when the clock is behind it', () => {
  expect(getNextLoggedAt([buildPointEntry({ loggedAt: 5_000 })], 1_000)).toBe(5_001);
});

test.each([
  [[2_000], 3_000, false],
  [[3_000], 3_001, true],
  [[3_500, 2_000], 3_600, false],
])(
  'after %j, %d is the first balance above a limit of 3,000: %s',
  (balances, balance, expected) => {
    const entries = balances.map((previous) => buildPointEntry({ balance: previous }));

    expect(isFirstAboveLimit(entries, balance, 3_000)).toBe(expected);
  },
);

test.each([
  [2_000, undefined],
  [2_001, 'Keep it to 2,000 characters or fewer.'],
])('a note of %d characters gives the error %j', (length, expected) => {
  const { error } = pointEntryFormSchema.safeParse({ balance: '0', note: 'a'.repeat(length) });

  expect(error?.issues[0]?.message).toBe(expected);
});
