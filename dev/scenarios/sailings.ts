import type { Page } from '@playwright/test';

import { getDepartureId, type Departure } from '@/lib/domain/catalog';
import type { SavedSailing } from '@/lib/domain/records';
import { encodeRouteParam } from '@/lib/domain/route-param';
import {
  buildCertificate,
  buildCruise,
  buildDeparture,
  buildPointEntry,
} from '@/test/support/builders';

import type { Scenario } from './scenario';

const PLUS = { entitlement: { plus: true, expiresAt: null } };

const NEXT_CRUISE = buildCruise({
  id: 'cruise-2',
  shipId: 'oasis',
  sailDate: '2026-11-12',
  disembarkDate: '2026-11-18',
});

const RECORDS = { cruises: [buildCruise(), NEXT_CRUISE], pointEntries: [buildPointEntry()] };
const CERTIFIED_RECORDS = { ...RECORDS, certificates: [buildCertificate()] };

const DRAFT_RECORDS = {
  cruises: [buildCruise({ chartId: '2608C' })],
  pointEntries: [buildPointEntry({ balance: 26_000 })],
};

const SAVED_DEPARTURES: Partial<Departure>[] = [
  { shipId: 'oasis', sailDate: '2026-11-04' },
  { shipId: 'odyssey', shipClass: 'Quantum', sailDate: '2026-11-22' },
  { shipId: 'legend', shipClass: 'Icon', sailDate: '2027-01-20' },
  { shipId: 'independence', shipClass: 'Freedom', sailDate: '2028-03-04' },
  { shipId: 'vision', shipClass: 'Vision', sailDate: '2026-06-20' },
];

const SAVES: SavedSailing[] = SAVED_DEPARTURES.map(buildDeparture).map((departure, index) => ({
  id: getDepartureId(departure),
  updatedAt: 1,
  savedAt: index,
  departure,
}));

const THREE_SAVES = { ...RECORDS, savedSailings: SAVES.slice(0, 3) };

function getLinkPath(query: string): string {
  return `/shared-link?link=${encodeRouteParam(`tidemark://shared-sailings?${query}`)}`;
}

function pressButton(name: string | RegExp): (page: Page) => Promise<void> {
  return (page) => page.getByRole('button', { name }).first().click();
}

async function searchSailings(page: Page, query: string): Promise<void> {
  const button = page.getByRole('button', { name: 'Search', exact: true });
  const field = page.getByRole('searchbox');
  await button.or(field).first().click();
  await field.fill(query);
}

const BROWSER = { path: '/sailings', records: RECORDS };
const LINKED = { records: RECORDS, preferences: PLUS };

export const scenarios: Scenario[] = [
  { name: 'sailings-full', ...BROWSER },
  { name: 'sailings-no-cruise', path: '/sailings' },
  { name: 'sailings-certificate', ...BROWSER, records: CERTIFIED_RECORDS, now: '2026-07-20T12:00' },
  { name: 'sailings-preview', ...BROWSER, path: '/sailings?cruiseId=cruise-2' },
  { name: 'sailings-exploring', ...BROWSER, path: '/sailings?cruiseId=cruise-1&tierId=VIP2' },
  { name: 'sailings-no-list', ...BROWSER, records: DRAFT_RECORDS },
  { name: 'sailings-loading', ...BROWSER, network: 'stalled' },
  { name: 'sailings-offline', path: '/sailings', network: 'offline' },
  { name: 'sailings-stale', ...BROWSER, network: 'stale' },
  {
    name: 'sailings-chart-gone',
    path: '/sailings?cruiseId=cruise-1',
    records: { cruises: [buildCruise({ sailDate: '2026-01-04', disembarkDate: '2026-01-11' })] },
  },
  { name: 'sailings-sort', ...BROWSER, prepare: pressButton(/^Sort/) },
  {
    name: 'sailings-locked',
    ...BROWSER,
    prepare: async (page) => {
      await searchSailings(page, 'odyssey bahamas');
      await page.getByRole('switch').first().click();
    },
  },
  {
    name: 'sailings-only-locked',
    ...LINKED,
    path: getLinkPath('ship=odyssey&region=Bahamas&month=2026-10'),
  },
  { name: 'sailings-filter-empty', records: DRAFT_RECORDS, path: '/sailing-filter?filter=region' },
  {
    name: 'sailings-filtered',
    ...LINKED,
    path: getLinkPath('region=Caribbean&region=Bahamas&month=2026-11&nightsMin=5&nightsMax=8'),
  },
  { name: 'sailings-no-match', ...LINKED, path: getLinkPath('region=Alaska&month=2027-01') },
  { name: 'sailings-link-ignored', ...LINKED, path: getLinkPath('region=Alaska&ship=titanic') },
  {
    name: 'sailings-link-waiting',
    records: { ...RECORDS, pointEntries: [buildPointEntry({ balance: 450 })] },
    path: getLinkPath('region=Alaska'),
    prepare: pressButton('Close'),
  },
  {
    name: 'sailings-filter-region',
    ...BROWSER,
    prepare: async (page) => {
      await pressButton('Region')(page);
      await page.getByRole('checkbox', { name: /^Bahamas/ }).click();
    },
  },
  {
    name: 'sailings-filter-region-by-port',
    ...BROWSER,
    path: '/sailing-filter?filter=region',
    prepare: (page) => page.getByRole('radio', { name: 'By port' }).click(),
  },
  { name: 'sailings-filter-length', ...BROWSER, path: '/sailing-filter?filter=nights' },
  { name: 'sailings-whose-points', path: '/whose-points', records: CERTIFIED_RECORDS },
  { name: 'sailing-upgrade', records: RECORDS, path: '/sailings/2607C:oasis:2026-11-04' },
  {
    name: 'sailing-never-improves',
    records: THREE_SAVES,
    path: '/sailings/2607C:legend:2027-01-20',
  },
  {
    name: 'sailing-passed-tier',
    records: RECORDS,
    path: '/sailings/2607C:odyssey:2027-01-31?cruiseId=cruise-1&tierId=06',
  },
  { name: 'sailing-locked', records: RECORDS, path: '/sailings/2607C:odyssey:2026-11-22' },
  { name: 'sailing-no-cruise', path: '/sailings/2607C:independence:2027-06-21' },
  {
    name: 'sailing-preview',
    records: DRAFT_RECORDS,
    path: '/sailings/2608C:star:2027-01-12',
  },
  {
    name: 'sailing-cruise-ended',
    records: CERTIFIED_RECORDS,
    now: '2026-07-20T12:00',
    path: '/sailings/2607C:radiance:2026-11-26',
  },
  { name: 'sailing-loading', path: '/sailings/2607C:oasis:2026-11-04', network: 'stalled' },
  { name: 'sailing-not-found', path: '/sailings/2607C:oasis:2020-01-01' },
  { name: 'saved-empty', path: '/saved', records: RECORDS },
  { name: 'saved-free-limit', path: '/saved', records: THREE_SAVES },
  { name: 'saved-lapsed', path: '/saved', records: { ...RECORDS, savedSailings: SAVES } },
  {
    name: 'saved-reordering',
    path: '/saved',
    records: THREE_SAVES,
    preferences: PLUS,
    prepare: pressButton('Reorder'),
  },
];
