import { getChartId, parseChartId, type CatalogSummary, type Chart, type Tier } from '../catalog';
import { compareKeys } from '../compare';
import { getMonth, type CalendarDate } from '../dates';
import type { Cruise } from '../records';
import { countNights, getCruisePhase, type CruiseDates } from './cruises';

const MAX_SERIES_A_NIGHTS = 5;

export interface ChartResolution {
  /** The chart that the cruise or certificate belongs to, whether or not it is published. */
  expectedChartId: string;
  /** The chart whose sailings to show; null when the device holds none that applies. */
  chart: Chart | null;
  /** True when `chart` is a draft, or stands in for the expected chart. */
  isPreview: boolean;
  tiers: readonly Tier[];
}

/** The chart id that follows from the dates alone. */
export function getDefaultChartId(cruise: CruiseDates): string {
  const series = countNights(cruise) <= MAX_SERIES_A_NIGHTS ? 'A' : 'C';
  return getChartId(getMonth(cruise.disembarkDate), series);
}

function findNewestChart(charts: readonly Chart[], series: string): Chart | null {
  const candidates = charts.filter((chart) => chart.series === series && chart.hasSailings);
  return candidates.sort((a, b) => compareKeys(b.month, a.month))[0] ?? null;
}

/** With `allowStandIn`, the newest chart of the series replaces one that is not held. */
export function resolveChart(
  expectedChartId: string,
  catalog: CatalogSummary,
  { allowStandIn }: { allowStandIn: boolean },
): ChartResolution {
  const expected = catalog.charts.find(({ id }) => id === expectedChartId);
  if (expected?.hasSailings) {
    const { isFinal, tiers } = expected;
    return { expectedChartId, chart: expected, isPreview: !isFinal, tiers };
  }

  const { series } = parseChartId(expectedChartId);
  const standIn = allowStandIn ? findNewestChart(catalog.charts, series) : null;
  return {
    expectedChartId,
    chart: standIn,
    isPreview: standIn !== null,
    tiers: (standIn ?? expected)?.tiers ?? catalog.defaultTiers,
  };
}

export function resolveCruiseChart(
  cruise: CruiseDates & Pick<Cruise, 'chartId'>,
  catalog: CatalogSummary,
  today: CalendarDate,
): ChartResolution {
  return resolveChart(cruise.chartId ?? getDefaultChartId(cruise), catalog, {
    allowStandIn: getCruisePhase(cruise, today) !== 'past',
  });
}
