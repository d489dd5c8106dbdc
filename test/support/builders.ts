import type { CatalogSummary, Chart, Departure, Tier } from '@/lib/domain/catalog';
import type { Certificate, Cruise, PointEntry } from '@/lib/domain/records';

/** Parses `2026-07-08T12:00` as local time. */
export function toTimestamp(localDateTime: string): number {
  return new Date(localDateTime).getTime();
}

/** Four tiers: `08` at 800, `05` at 2,500, `03A` at 4,000 and `03` at 6,500 points. */
export function buildTiers(
  thresholds: [id: string, minPoints: number][] = [
    ['08', 800],
    ['05', 2500],
    ['03A', 4000],
    ['03', 6500],
  ],
): Tier[] {
  return thresholds.map(([id, minPoints], order) => ({
    id,
    name: id,
    minPoints,
    order,
    freePlayUsd: null,
    hasFlyer: true,
  }));
}

export function buildChart(overrides: Partial<Chart> = {}): Chart {
  return {
    id: '2607C',
    month: '2026-07',
    series: 'C',
    isFinal: true,
    publishedOn: '2026-06-23',
    revision: 'revision-1',
    tiers: buildTiers(),
    hasSailings: true,
    ...overrides,
  };
}

export function buildCatalogSummary(overrides: Partial<CatalogSummary> = {}): CatalogSummary {
  return {
    ships: [],
    charts: [buildChart()],
    defaultTiers: buildTiers([
      ['10', 400],
      ['05', 2000],
    ]),
    nextChartDate: null,
    ...overrides,
  };
}

export function buildDeparture(overrides: Partial<Departure> = {}): Departure {
  return {
    shipId: 'oasis',
    shipClass: 'Oasis',
    region: 'Caribbean',
    homePort: 'Miami, Florida',
    sailDate: '2026-11-14',
    nights: 7,
    itinerary: '7 Night Western Caribbean Cruise',
    ...overrides,
  };
}

/** A 7-night cruise on chart 2607C, active on 2026-07-08. */
export function buildCruise(overrides: Partial<Cruise> = {}): Cruise {
  return {
    id: 'cruise-1',
    updatedAt: 1,
    shipId: 'wonder',
    sailDate: '2026-07-05',
    disembarkDate: '2026-07-12',
    notes: '',
    createdAt: toTimestamp('2026-05-01T12:00'),
    chartId: null,
    confirmedTierId: null,
    offerCode: null,
    isCertificatePromptDismissed: false,
    goal: null,
    pointsLimit: null,
    ...overrides,
  };
}

export function buildPointEntry(overrides: Partial<PointEntry> = {}): PointEntry {
  return {
    id: 'entry-1',
    updatedAt: 1,
    cruiseId: 'cruise-1',
    balance: 2600,
    loggedAt: toTimestamp('2026-07-07T22:00'),
    note: '',
    ...overrides,
  };
}

export function buildCertificate(overrides: Partial<Certificate> = {}): Certificate {
  return {
    id: 'certificate-1',
    updatedAt: 1,
    cruiseId: 'cruise-1',
    value: 1200,
    offerCode: '2607C05',
    tierId: '05',
    expiresOn: '2026-08-11',
    isExpiryEdited: false,
    status: 'open',
    createdAt: toTimestamp('2026-07-08T10:00'),
    booking: null,
    ...overrides,
  };
}
