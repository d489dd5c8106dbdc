import { parseChartId, type CatalogSummary, type Chart } from '../catalog';
import { compareKeys } from '../compare';
import { getDefaultChartId } from '../cruises/cruise-chart';
import { getMonth, type CalendarMonth } from '../dates';
import { groupBy } from '../group-by';
import type { Cruise } from '../records';
import { findTier } from '../tiers';
import type { OfferCode } from './offer-code';

/** A null `chartId` is automatic. A change of chart clears the tier that was confirmed on the old one. */
export function setCruiseChart(cruise: Cruise, chartId: string | null): Cruise {
  const defaultChartId = getDefaultChartId(cruise);
  const isSameChart = (chartId ?? defaultChartId) === (cruise.chartId ?? defaultChartId);
  if (isSameChart) return { ...cruise, chartId };
  return { ...cruise, chartId, confirmedTierId: null, offerCode: null };
}

/** A full code sets the chart and confirms its tier; a chart id sets only the chart. */
export function applyOfferCode(cruise: Cruise, { text, chartId, tierId }: OfferCode): Cruise {
  if (tierId === null) return setCruiseChart(cruise, chartId);
  return { ...cruise, chartId, confirmedTierId: tierId, offerCode: text };
}

/** False for the chart that the user has already set, so that one chart is questioned once. */
export function isFromOtherMonth(cruise: Cruise, { chartId }: OfferCode): boolean {
  if (chartId === cruise.chartId) return false;
  return parseChartId(chartId).month !== getMonth(cruise.disembarkDate);
}

/** Only a final chart can rule a tier out, so any tier passes while the device lacks the chart. */
export function hasUnknownTier({ chartId, tierId }: OfferCode, catalog: CatalogSummary): boolean {
  const chart = catalog.charts.find(({ id, isFinal }) => id === chartId && isFinal);
  return tierId !== null && chart !== undefined && findTier(chart.tiers, tierId) === null;
}

/** The charts whose sailings the device holds, newest month first and then by series. */
export function groupChartsByMonth(
  charts: readonly Chart[],
): [month: CalendarMonth, charts: Chart[]][] {
  const heldCharts = charts
    .filter(({ hasSailings }) => hasSailings)
    .sort((a, b) => compareKeys(b.month, a.month) || compareKeys(a.series, b.series));
  return [...groupBy(heldCharts, ({ month }) => month)];
}
