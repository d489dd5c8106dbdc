import { formatPointsToNext, formatTier, getTierProgress } from '@/lib/domain/tiers';
import { buildTiers } from '@/test/support/builders';

const tiers = buildTiers();

test.each([
  [0, 'No tier yet', '800 to next'],
  [799, 'No tier yet', '1 to next'],
  [800, '800 tier', '1,700 to next'],
  [2600, '2,500 tier', '1,400 to next'],
  [6500, '6,500 tier', 'Top tier'],
  [1_000_000, '6,500 tier', 'Top tier'],
])('%d points read "%s" and "%s"', (points, expectedTier, expectedToNext) => {
  const progress = getTierProgress(tiers, points);

  expect([formatTier(progress.tier), formatPointsToNext(progress)]).toEqual([
    expectedTier,
    expectedToNext,
  ]);
});

test.each([
  [400, 0.5],
  [2500, 0],
  [3250, 0.5],
  [9000, 1],
])('%d points fill %d of the way to the next tier', (points, expectedFraction) => {
  expect(getTierProgress(tiers, points).fraction).toBe(expectedFraction);
});
