import type { Offer, Sailing } from '@/lib/domain/catalog';

import {
  chartRowSchema,
  envelopeSchema,
  sailingSchema,
  type CatalogReply,
  type ReplyChart,
} from './reply-schema';
import { visitInSlices } from './slices';

export interface CatalogUpdate extends Pick<
  CatalogReply,
  'version' | 'nextChartDate' | 'ships' | 'charts'
> {
  /** Has an entry for each chart whose sailings the reply carries. */
  sailingsByChartId: Map<string, Sailing[]>;
}

function getRequired<T>(values: ReadonlyMap<string, T>, field: string, key: string): T {
  const value = values.get(key);
  if (value === undefined) throw new Error(`Catalog reply has an unknown ${field}: ${key}`);
  return value;
}

function indexTiers(chart: ReplyChart): Map<string, number> {
  return new Map(chart.tiers.map((tier, index) => [tier.id, index]));
}

/** Validates the body of `GET /catalog` and joins its chart rows to their sailings. */
export async function parseReply(body: unknown): Promise<CatalogUpdate> {
  const { changedChartIds, sailings, chartRows, ...header } = envelopeSchema.parse(body);
  const tierIndexesByChartId = new Map(header.charts.map((chart) => [chart.id, indexTiers(chart)]));
  const sailingsByChartId = new Map(changedChartIds.map((id): [string, Sailing[]] => [id, []]));
  const rowTargets = new Map<
    string,
    { offers: (Offer | null)[]; tierIndexes: Map<string, number> }
  >();

  await visitInSlices(sailings, (item) => {
    const { chartMonth, chartFinal, ...sailing } = sailingSchema.parse(item);
    const tierIndexes = getRequired(tierIndexesByChartId, 'chartId', sailing.chartId);
    const offers = new Array<Offer | null>(tierIndexes.size).fill(null);
    getRequired(sailingsByChartId, 'chartId', sailing.chartId).push({ ...sailing, offers });
    rowTargets.set(sailing.id, { offers, tierIndexes });
  });

  await visitInSlices(chartRows, (item) => {
    const { sailingId, tierId, ...offer } = chartRowSchema.parse(item);
    const { offers, tierIndexes } = getRequired(rowTargets, 'sailingId', sailingId);
    offers[getRequired(tierIndexes, 'tierId', tierId)] = offer;
  });

  return { ...header, sailingsByChartId };
}
