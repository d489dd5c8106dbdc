import { getShipName, type CatalogSummary, type Tier } from '../catalog';
import type { CalendarDate } from '../dates';
import type { Cruise, PointEntry } from '../records';
import { findTier, getTierProgress, type TierProgress } from '../tiers';
import { resolveCruiseChart, type ChartResolution } from './cruise-chart';
import { getCruisePhase, type CruisePhase } from './cruises';
import { getCruiseEntries } from './point-entries';

/** Everything that is derived for one cruise. */
export interface CruiseSummary extends ChartResolution {
  cruise: Cruise;
  shipName: string;
  shipClass: string | undefined;
  phase: CruisePhase;
  /** Oldest first. */
  entries: readonly PointEntry[];
  /** The latest logged balance, or 0. */
  balance: number;
  /** Progress of `balance`, which ignores a confirmed tier. */
  progress: TierProgress;
  confirmedTier: Tier | null;
  /** The points for cabins and upgrade lines: `balance`, or a higher confirmed tier's threshold. */
  effectivePoints: number;
  effectiveTier: Tier | null;
}

export function summarizeCruise(
  cruise: Cruise,
  pointEntries: readonly PointEntry[],
  catalog: CatalogSummary,
  today: CalendarDate,
): CruiseSummary {
  const resolution = resolveCruiseChart(cruise, catalog, today);
  const entries = getCruiseEntries(pointEntries, cruise.id);
  const balance = entries.at(-1)?.balance ?? 0;
  const confirmedTier = findTier(resolution.tiers, cruise.confirmedTierId);
  const effectivePoints = Math.max(balance, confirmedTier?.minPoints ?? 0);
  return {
    ...resolution,
    cruise,
    shipName: getShipName(catalog.ships, cruise.shipId),
    shipClass: catalog.ships.find(({ id }) => id === cruise.shipId)?.class,
    phase: getCruisePhase(cruise, today),
    entries,
    balance,
    progress: getTierProgress(resolution.tiers, balance),
    confirmedTier,
    effectivePoints,
    effectiveTier: getTierProgress(resolution.tiers, effectivePoints).tier,
  };
}
