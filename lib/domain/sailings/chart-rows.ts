import type { Offer, Sailing, Tier } from '../catalog';

export interface ChartRow {
  tier: Tier;
  /** The highest tier of a run that the row stands for; `tier` for a single one. */
  lastTier: Tier;
  offer: Offer | null;
}

/** One row per tier, with a run of tiers that list nothing joined. `ownTier` keeps its own row. */
export function listChartRows(
  offers: Sailing['offers'],
  tiers: readonly Tier[],
  ownTier: Tier | null,
): ChartRow[] {
  const rows: ChartRow[] = [];
  const isJoinable = (row: ChartRow): boolean => row.offer === null && row.tier !== ownTier;
  tiers.forEach((tier, index) => {
    const row = { tier, lastTier: tier, offer: offers[index] ?? null };
    const previous = rows.at(-1);
    if (previous?.tier.hasFlyer === tier.hasFlyer && isJoinable(previous) && isJoinable(row)) {
      previous.lastTier = tier;
    } else {
      rows.push(row);
    }
  });
  return rows;
}
