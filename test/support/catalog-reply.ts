import ships from '@/constants/ships.json';
import type { CatalogReply } from '@/lib/catalog/reply-schema';
import type { CabinType } from '@/lib/domain/cabins';
import {
  parseChartId,
  type Chart,
  type Departure,
  type Offer,
  type Sailing,
} from '@/lib/domain/catalog';
import { getSailingId } from '@/lib/domain/sailings/sailing-id';

import { buildChart, buildDeparture } from './builders';

/** A bare cabin type covers 2 guests; null means that the tier does not list the sailing. */
export type OfferInput = CabinType | Partial<Offer> | null;

export interface SailingInput extends Partial<Departure> {
  /** One per tier of the chart, lowest first. */
  offers?: OfferInput[];
}

export interface ChartInput extends Partial<Omit<Chart, 'hasSailings'>> {
  sailings?: SailingInput[];
}

export function buildOffer(input: OfferInput): Offer | null {
  if (input === null) return null;
  return {
    cabinType: 'interior',
    guestCount: 2,
    isGuarantee: false,
    onboardCreditUsd: null,
    ...(typeof input === 'string' ? { cabinType: input } : input),
  };
}

/** By default Oasis on 2026-11-14: Interior, Ocean View, Balcony and Junior Suite by tier. */
export function buildSailing(input: SailingInput = {}, chartId = '2607C'): Sailing {
  const { offers = ['interior', 'oceanview', 'balcony', 'junior_suite'], ...fields } = input;
  const departure = buildDeparture(fields);
  return {
    ...departure,
    id: getSailingId(chartId, departure.shipId, departure.sailDate),
    chartId,
    offers: offers.map(buildOffer),
  };
}

/**
 * A full reply of `GET /catalog`. Each chart starts from `buildChart()` (2607C with four tiers);
 * its month and series follow from `id`. The default is that chart with one default sailing.
 */
export function buildCatalogReply({
  charts: chartInputs = [{}],
  ...overrides
}: Partial<Omit<CatalogReply, 'charts'>> & { charts?: ChartInput[] } = {}): CatalogReply {
  const reply: CatalogReply = {
    version: 'version-1',
    nextChartDate: null,
    ships,
    charts: [],
    changedChartIds: [],
    sailings: [],
    chartRows: [],
  };
  for (const { sailings = [{}], id = '2607C', ...fields } of chartInputs) {
    const { hasSailings, ...chart } = buildChart({ id, ...parseChartId(id), ...fields });
    reply.charts.push(chart);
    reply.changedChartIds.push(id);
    for (const input of sailings) {
      const { offers, ...sailing } = buildSailing(input, id);
      reply.sailings.push({ ...sailing, chartMonth: chart.month, chartFinal: chart.isFinal });
      chart.tiers.forEach((tier, index) => {
        const offer = offers[index];
        if (offer) reply.chartRows.push({ sailingId: sailing.id, tierId: tier.id, ...offer });
      });
    }
  }
  return { ...reply, ...overrides };
}
