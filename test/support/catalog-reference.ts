import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import moment from 'moment';
import Papa from 'papaparse';

import defaultTiers from '@/constants/default-tiers.json';
import ships from '@/constants/ships.json';
import type { CabinType } from '@/lib/domain/cabins';
import { parseChartId, type Chart, type Offer, type Sailing } from '@/lib/domain/catalog';
import { getSailingId } from '@/lib/domain/sailings/sailing-id';

import { buildChart, buildTiers } from './builders';

const CABIN_TYPES_BY_NAME: Record<string, CabinType> = {
  Interior: 'interior',
  Oceanview: 'oceanview',
  Balcony: 'balcony',
  'Junior Suite': 'junior_suite',
  'Grand Suite': 'suite',
};

export interface ChartWithSailings {
  chart: Chart;
  /** Ascending by sail date. */
  sailings: Sailing[];
}

/** Use as `(hasReferenceData ? test : test.skip)`, so that the test is reported as skipped. */
export const hasReferenceData = Boolean(process.env.REFERENCE_DATA_DIRECTORY);

export function readReferenceCsv(relativePath: string): Record<string, string>[] {
  const text = readFileSync(join(process.env.REFERENCE_DATA_DIRECTORY!, relativePath), 'utf8');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

/**
 * Loads `2505A` or `2505C`, with the tiers in its file at the default thresholds. A sailing's
 * region is the first default region of its port.
 */
export function loadReferenceChart(chartId: string): ChartWithSailings {
  const rows = readReferenceCsv(`charts/${chartId}.csv`);
  const regionsByPort = new Map(
    readReferenceCsv('ports.csv').map((port) => [port.port_name, port.default_regions]),
  );
  const offerCodes = new Set(rows.map((row) => row['Offer Code']));
  const tiers = buildTiers(
    defaultTiers
      .filter(({ id }) => offerCodes.has(chartId + id))
      .map(({ id, minPoints }) => [id, minPoints]),
  );

  const sailingsById = new Map<string, Sailing & { offers: (Offer | null)[] }>();
  for (const row of rows) {
    const ship = ships.find(({ name }) => name.toLowerCase() === row.Ship!.toLowerCase())!;
    const sailDate = moment.utc(row['Sail Date'], 'MMMM DD, YYYY', true).format('YYYY-MM-DD');
    const id = getSailingId(chartId, ship.id, sailDate);
    const sailing = sailingsById.get(id) ?? {
      id,
      chartId,
      shipId: ship.id,
      shipClass: ship.class,
      region: regionsByPort.get(row['Departure Port'])?.split(';')[0] ?? 'Other',
      homePort: row['Departure Port']!,
      sailDate,
      nights: parseInt(row.Itinerary!, 10),
      itinerary: row.Itinerary!,
      offers: tiers.map(() => null),
    };
    sailing.offers[tiers.findIndex((tier) => chartId + tier.id === row['Offer Code'])] = {
      cabinType: CABIN_TYPES_BY_NAME[row['Stateroom Type']!]!,
      guestCount: row['Offer Type']!.includes('2') ? 2 : 1,
      isGuarantee: false,
      onboardCreditUsd: null,
    };
    sailingsById.set(id, sailing);
  }

  return {
    chart: buildChart({ id: chartId, ...parseChartId(chartId), publishedOn: '2025-04-24', tiers }),
    sailings: [...sailingsById.values()].sort((a, b) => a.sailDate.localeCompare(b.sailDate)),
  };
}
