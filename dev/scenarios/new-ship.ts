import type { Page } from '@playwright/test';

import ships from '@/constants/ships.json';
import { buildCruise, buildPointEntry } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';

import type { Scenario } from './scenario';

/** As the server sends a ship that its fleet list lacks. */
const NEW_SHIP = {
  id: 'hero',
  name: 'Hero of the Seas',
  class: 'Other',
  casinoDeck: null,
  casinoLocation: '',
};

const CATALOG = buildCatalogReply({
  ships: [...ships, NEW_SHIP],
  charts: [
    {
      sailings: [
        {
          shipId: 'hero',
          shipClass: 'Other',
          region: 'Other',
          itinerary: '7 Night Inaugural Cruise',
        },
        {},
      ],
    },
  ],
});

async function serveCatalog(page: Page): Promise<void> {
  await page.route('**/catalog*', (route) =>
    route.fulfill({ json: CATALOG, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
  await Promise.all([page.waitForResponse('**/catalog*'), page.reload()]);
}

const SETUP = {
  network: 'offline',
  records: { cruises: [buildCruise({ shipId: 'hero' })], pointEntries: [buildPointEntry()] },
  prepare: serveCatalog,
} satisfies Partial<Scenario>;

export const scenarios: Scenario[] = [
  { name: 'new-ship-sailings', ...SETUP, path: '/sailings' },
  { name: 'new-ship-sailing', ...SETUP, path: '/sailings/2607C:hero:2026-11-14' },
  { name: 'new-ship-filter', ...SETUP, path: '/sailing-filter?filter=class' },
  { name: 'new-ship-casinos', ...SETUP, path: '/casinos' },
  { name: 'new-ship-cruise', ...SETUP, path: '/cruises/cruise-1' },
];
