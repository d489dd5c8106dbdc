import { parseChartId, type CatalogSummary, type Chart, type Tier } from '../catalog';
import {
  listOpenCertificates,
  summarizeCertificate,
  type CertificateSummary,
} from '../certificates/certificates';
import { compareKeys } from '../compare';
import { resolveChart, type ChartResolution } from '../cruises/cruise-chart';
import { summarizeCruise, type CruiseSummary } from '../cruises/cruise-summary';
import { getCruisePhase, groupCruises } from '../cruises/cruises';
import { formatMonth, formatShortDate, type CalendarDate } from '../dates';
import { formatNumber } from '../format';
import type { Cruise, Records } from '../records';
import { findTier } from '../tiers';

import type { Standing } from './listings';

/** Selects whose points a screen uses. With no id, the default applies. */
export type PointsParams = {
  cruiseId?: string;
  certificateId?: string;
  /** A chart read with no cruise. */
  chartId?: string;
  /** A tier to explore in place of the tier reached. */
  tierId?: string;
};

export interface PointsSource extends ChartResolution, Standing {
  kind: 'cruise' | 'certificate' | 'chart';
  /** Selects this source again. `tierId` is set only while a tier is explored. */
  params: PointsParams;
  title: string;
  detail: string;
  /** The cruise on which the points are earned. */
  cruise: Cruise | null;
  tier: Tier | null;
}

export interface SourceContext {
  records: Pick<Records, 'cruises' | 'pointEntries' | 'certificates'>;
  catalog: CatalogSummary;
  today: CalendarDate;
}

const SERIES_DETAILS: Record<string, string> = {
  C: 'Earned on 6+ nights',
  A: 'Earned on up to 5 nights',
};

/** `July 2026 chart C` */
export function formatChartName(chartId: string): string {
  const { month, series } = parseChartId(chartId);
  return `${formatMonth(month)} chart ${series}`;
}

function pickResolution(resolution: ChartResolution): ChartResolution {
  const { expectedChartId, chart, isPreview, tiers } = resolution;
  return { expectedChartId, chart, isPreview, tiers };
}

function describePoints({ balance, effectivePoints, phase }: CruiseSummary): string {
  if (effectivePoints > balance) return 'Confirmed tier';
  return phase === 'upcoming' && balance === 0 ? 'Upcoming' : `${formatNumber(balance)} pts`;
}

function createCruiseSource(cruise: Cruise, context: SourceContext): PointsSource {
  const { records, catalog, today } = context;
  const summary = summarizeCruise(cruise, records.pointEntries, catalog, today);
  return {
    ...pickResolution(summary),
    kind: 'cruise',
    params: { cruiseId: cruise.id },
    title: summary.shipName,
    detail: describePoints(summary),
    cruise,
    tier: summary.effectiveTier,
    points: summary.effectivePoints,
    canEarn: summary.phase !== 'past',
  };
}

function createCertificateSource(summary: CertificateSummary, today: CalendarDate): PointsSource {
  const { certificate, cruise, tier } = summary;
  const deadline = `Book by ${formatShortDate(summary.expiresOn)}`;
  return {
    ...pickResolution(summary),
    kind: 'certificate',
    params: { certificateId: certificate.id },
    title: `Certificate ${certificate.offerCode}`.trim(),
    detail: summary.status === 'open' ? deadline : `This certificate is ${summary.status}`,
    cruise,
    tier,
    points: tier?.minPoints ?? 0,
    canEarn: cruise !== null && getCruisePhase(cruise, today) !== 'past',
  };
}

function createChartSource(chart: Chart | undefined, catalog: CatalogSummary): PointsSource {
  return {
    ...resolveChart(chart?.id ?? '', catalog, { allowStandIn: false }),
    kind: 'chart',
    params: { chartId: chart?.id },
    title: chart ? formatChartName(chart.id) : 'No cruise',
    detail: SERIES_DETAILS[chart?.series ?? ''] ?? 'Every tier',
    cruise: null,
    tier: null,
    points: 0,
    canEarn: true,
  };
}

/** Final charts before drafts, then newest first, then series C first, which most cruises earn. */
function listHeldCharts({ charts }: CatalogSummary): Chart[] {
  return charts
    .filter((chart) => chart.hasSailings)
    .sort(
      (a, b) =>
        Number(b.isFinal) - Number(a.isFinal) ||
        compareKeys(b.month, a.month) ||
        Number(b.series === 'C') - Number(a.series === 'C'),
    );
}

function findSource(params: PointsParams, context: SourceContext): PointsSource | null {
  const { records, catalog, today } = context;
  const certificate = records.certificates.find(({ id }) => id === params.certificateId);
  if (certificate) {
    return createCertificateSource(
      summarizeCertificate(certificate, records, catalog, today),
      today,
    );
  }
  const cruise = records.cruises.find(({ id }) => id === params.cruiseId);
  if (cruise) return createCruiseSource(cruise, context);
  const chart = catalog.charts.find(({ id }) => id === params.chartId);
  return chart ? createChartSource(chart, catalog) : null;
}

/** The active cruise, else the open certificate that expires first, else the next cruise. */
function getDefaultSource(context: SourceContext): PointsSource {
  const { records, catalog, today } = context;
  const { active, upcoming } = groupCruises(records.cruises, today);
  if (active[0]) return createCruiseSource(active[0], context);
  const [certificate] = listOpenCertificates(records, catalog, today);
  if (certificate) return createCertificateSource(certificate, today);
  if (upcoming[0]) return createCruiseSource(upcoming[0], context);
  return createChartSource(listHeldCharts(catalog)[0], catalog);
}

/** An id that no longer exists, such as a deleted cruise's, gives the default source. */
export function resolvePointsSource(params: PointsParams, context: SourceContext): PointsSource {
  const source = findSource(params, context);
  if (!source) return getDefaultSource(context);
  const tier = findTier(source.tiers, params.tierId ?? null);
  if (!tier) return source;
  return { ...source, tier, points: tier.minPoints, params: { ...source.params, tierId: tier.id } };
}

/** Lists what the user can choose. A past cruise is left out once its chart is gone. */
export function listPointsSources(context: SourceContext): PointsSource[] {
  const { records, catalog, today } = context;
  const { active, upcoming, past } = groupCruises(records.cruises, today);
  const certificates = listOpenCertificates(records, catalog, today);
  return [
    ...[...active, ...upcoming].map((cruise) => createCruiseSource(cruise, context)),
    ...past.map((cruise) => createCruiseSource(cruise, context)).filter(({ chart }) => chart),
    ...certificates.map((summary) => createCertificateSource(summary, today)),
    ...listHeldCharts(catalog).map((chart) => createChartSource(chart, catalog)),
  ];
}

/** Equal for one cruise, certificate or chart, whichever tier is explored. */
export function getSourceKey({ kind, params }: PointsSource): string {
  return `${kind}:${params.certificateId ?? params.cruiseId ?? params.chartId}`;
}

/** Says why `chart` is a Preview: it is a draft, or it stands in for `expectedChartId`. */
export function describePreview(chart: Chart, expectedChartId: string): string {
  if (chart.id === expectedChartId) return 'This chart isn’t final yet, so its cabins can change.';
  const expectedMonth = formatMonth(parseChartId(expectedChartId).month);
  return `The ${expectedMonth} chart isn’t available yet, so this is ${formatMonth(chart.month)}’s.`;
}
