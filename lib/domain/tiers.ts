import type { Tier } from './catalog';
import { formatNumber } from './format';

export interface TierProgress {
  /** Null below the lowest tier. */
  tier: Tier | null;
  /** Null at the highest tier. */
  nextTier: Tier | null;
  pointsToNext: number | null;
  /** From 0 at `tier` to 1 at `nextTier`. */
  fraction: number;
}

/** Returns the index of the highest tier that `points` reaches, or -1. `tiers` is ascending. */
export function getTierIndex(tiers: readonly Tier[], points: number): number {
  return tiers.filter((tier) => tier.minPoints <= points).length - 1;
}

export function getTierProgress(tiers: readonly Tier[], points: number): TierProgress {
  const tierIndex = getTierIndex(tiers, points);
  const tier = tiers[tierIndex] ?? null;
  const nextTier = tiers[tierIndex + 1] ?? null;
  if (!nextTier) return { tier, nextTier, pointsToNext: null, fraction: 1 };

  const startPoints = tier?.minPoints ?? 0;
  return {
    tier,
    nextTier,
    pointsToNext: nextTier.minPoints - points,
    fraction: (points - startPoints) / (nextTier.minPoints - startPoints),
  };
}

/** Returns where `points` falls on a scale that gives each of `tiers` one unit of length. */
export function getTierPosition(tiers: readonly Tier[], points: number): number {
  const position = getTierIndex(tiers, points) + 1 + getTierProgress(tiers, points).fraction;
  return Math.min(position, tiers.length);
}

export function findTier(tiers: readonly Tier[], tierId: string | null): Tier | null {
  return tiers.find(({ id }) => id === tierId) ?? null;
}

/** `2,000 tier`. Tier ids count down as points go up, so the label leads with the points. */
export function formatTier(tier: Tier | null): string {
  return tier ? `${formatNumber(tier.minPoints)} tier` : 'No tier yet';
}

/** `1,400 to next` */
export function formatPointsToNext({ pointsToNext }: TierProgress): string {
  return pointsToNext === null ? 'Top tier' : `${formatNumber(pointsToNext)} to next`;
}
