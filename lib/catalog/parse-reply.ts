import type { Offer, Sailing } from '@/lib/domain/catalog';

import { isReplyChartRow, isReplySailing } from './reply-items';
import { dateSchema, envelopeSchema, type CatalogReply, type ReplyChart } from './reply-schema';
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
  const validDates = new Set<string>();

  await visitInSlices(sailings, (item, index) => {
    if (!isReplySailing(item)) throw new Error(`Catalog reply has an invalid sailings[${index}]`);
    const { id, chartId, shipId, shipClass, region, homePort, sailDate, nights, itinerary } = item;
    if (!validDates.has(sailDate)) validDates.add(dateSchema.parse(sailDate));
    const tierIndexes = getRequired(tierIndexesByChartId, 'chartId', chartId);
    const offers = new Array<Offer | null>(tierIndexes.size).fill(null);
    getRequired(sailingsByChartId, 'chartId', chartId).push({
      id,
      chartId,
      shipId,
      shipClass,
      region,
      homePort,
      sailDate,
      nights,
      itinerary,
      offers,
    });
    rowTargets.set(id, { offers, tierIndexes });
  });

  await visitInSlices(chartRows, (item, index) => {
    if (!isReplyChartRow(item)) throw new Error(`Catalog reply has an invalid chartRows[${index}]`);
    const { sailingId, tierId, cabinType, guestCount, isGuarantee, onboardCreditUsd } = item;
    const { offers, tierIndexes } = getRequired(rowTargets, 'sailingId', sailingId);
    offers[getRequired(tierIndexes, 'tierId', tierId)] = {
      cabinType,
      guestCount,
      isGuarantee,
      onboardCreditUsd,
    };
  });

  return { ...header, sailingsByChartId };
}
