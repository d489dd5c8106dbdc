import defaultTiers from '@/constants/default-tiers.json';
import ships from '@/constants/ships.json';
import { CABIN_TYPES } from '@/lib/domain/cabins';
import { parseChartId, type Offer, type Sailing } from '@/lib/domain/catalog';
import { addDays } from '@/lib/domain/dates';

import { buildChart, buildTiers } from './builders';
import { hasReferenceData, loadReferenceChart, type ChartWithSailings } from './catalog-reference';
import { buildOffer, buildSailing } from './catalog-reply';

const SAILING_COUNT = 1_450;
const REGIONS = ['Caribbean', 'Bahamas', 'Caribbean', 'Asia', 'Bahamas', 'Alaska', 'Mediterranean'];

/** A repeatable stand-in for a random integer below `limit`. */
function getPseudoRandom(seed: number, limit: number): number {
  return Math.floor(Math.abs(Math.sin(seed) * 1e6)) % limit;
}

function generateOffer(sailingIndex: number, tierIndex: number): Offer | null {
  const seed = sailingIndex * 100 + tierIndex;
  if (tierIndex < getPseudoRandom(sailingIndex, 6) || getPseudoRandom(seed, 8) === 0) return null;
  const rank = Math.floor((tierIndex + getPseudoRandom(sailingIndex + 0.5, 3)) / 2.6);
  return buildOffer({ cabinType: CABIN_TYPES[rank], guestCount: tierIndex < 5 ? 1 : 2 });
}

function generateChart(chartId: string): ChartWithSailings {
  const tiers = buildTiers(defaultTiers.slice(1, -1).map(({ id, minPoints }) => [id, minPoints]));
  const sailings = Array.from({ length: SAILING_COUNT }, (_, index): Sailing => {
    const shipIndex = index % ships.length;
    const ship = ships[shipIndex]!;
    const region = REGIONS[shipIndex % REGIONS.length]!;
    const nights = 3 + getPseudoRandom(index + 0.25, 7);
    const fields = {
      shipId: ship.id,
      shipClass: ship.class,
      region,
      homePort: `Port ${shipIndex}, Florida`,
      sailDate: addDays('2025-05-05', Math.floor(index / 4)),
      nights,
      itinerary: `${nights} Night ${region} Cruise ${shipIndex}`,
      offers: tiers.map((_tier, tierIndex) => generateOffer(index, tierIndex)),
    };
    return buildSailing(fields, chartId);
  });
  return { chart: buildChart({ id: chartId, ...parseChartId(chartId), tiers }), sailings };
}

/**
 * A chart of May 2025 at `scale` times its real size: the reference chart where that data is
 * present, else a generated one of the same size. Copies of a sailing differ only in `id`.
 */
export function loadFullChart(series: 'A' | 'C', scale: number): ChartWithSailings {
  const chartId = `2505${series}`;
  const { chart, sailings } = (hasReferenceData ? loadReferenceChart : generateChart)(chartId);
  const copySailing = (sailing: Sailing): Sailing[] =>
    Array.from({ length: scale }, (_, copy) => ({ ...sailing, id: `${sailing.id}:${copy}` }));
  return { chart, sailings: sailings.flatMap(copySailing) };
}
