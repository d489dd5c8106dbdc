import type { Page } from '@playwright/test';

import { buildCertificate, buildCruise } from '@/test/support/builders';

import { ACTIVE_CRUISE, buildEntries, TIMELINE_RECORDS } from './cruise-records';
import type { Scenario } from './scenario';

const records = TIMELINE_RECORDS;
const certifiedRecords = { ...records, certificates: [buildCertificate()] };
const topTierRecords = {
  cruises: [ACTIVE_CRUISE],
  pointEntries: buildEntries('cruise-1', '2026-07-05', [52_000]),
};
const draftChartRecords = {
  cruises: [buildCruise({ sailDate: '2026-08-08', disembarkDate: '2026-08-15' })],
};

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name }).first().click();
}

/** Saves the first two sailings that the next tier downgrades or upgrades, then opens the cruise. */
async function saveTwoSailings(page: Page): Promise<void> {
  await pressButton(page, /^Sailings at the next tier/);
  for (const group of [/^Downgraded/, /^Upgraded/]) {
    await pressButton(page, group);
    await pressButton(page, /^Save /);
    await pressButton(page, 'Back');
  }
}

async function openGoal(page: Page): Promise<void> {
  await saveTwoSailings(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Set a goal');
}

async function openBookableSailing(page: Page): Promise<void> {
  await pressButton(page, /nights ·/);
  await page.getByRole('button', { name: /^Book it/ }).waitFor();
}

/** Relaunches with a file store that never finishes reading a chart. */
async function stallChartReads(page: Page): Promise<void> {
  await page.addInitScript(() => {
    const { match } = Cache.prototype;
    Cache.prototype.match = function (path) {
      return String(path).includes('2607C') ? new Promise(() => {}) : match.call(this, path);
    };
  });
  await page.reload();
  await page.getByRole('heading').first().waitFor();
}

export const scenarios: Scenario[] = [
  { name: 'tiers-preview', path: '/tiers?cruiseId=cruise-1', records },
  {
    name: 'tiers-confirmed',
    path: '/tiers?cruiseId=cruise-1',
    records: { ...records, cruises: [{ ...ACTIVE_CRUISE, confirmedTierId: '05' }] },
  },
  { name: 'tiers-draft-chart', path: '/tiers?cruiseId=cruise-1', records: draftChartRecords },
  { name: 'tiers-offline', path: '/tiers?cruiseId=cruise-1', records, network: 'offline' },
  { name: 'tiers-loading', path: '/tiers?cruiseId=cruise-1', records, prepare: stallChartReads },
  {
    name: 'next-tier-loading',
    path: '/next-tier?cruiseId=cruise-1',
    records,
    prepare: stallChartReads,
  },
  { name: 'next-tier', path: '/next-tier?cruiseId=cruise-1', records },
  { name: 'next-tier-saved', path: '/cruises/cruise-1', records, prepare: saveTwoSailings },
  { name: 'next-tier-top', path: '/next-tier?cruiseId=cruise-1', records: topTierRecords },
  { name: 'next-tier-offline', path: '/next-tier?cruiseId=cruise-1', records, network: 'offline' },
  { name: 'tier-changes', path: '/tier-changes?cruiseId=cruise-1&kind=downgraded', records },
  { name: 'tier-changes-empty', path: '/tier-changes?cruiseId=upcoming&kind=removed', records },
  { name: 'goal-empty', path: '/goal?cruiseId=cruise-1', records },
  { name: 'goal-offline', path: '/goal?cruiseId=cruise-1', records, network: 'offline' },
  { name: 'goal-options', path: '/cruises/cruise-1', records, prepare: openGoal },
  {
    name: 'goal-on-cruise',
    path: '/cruises/cruise-1',
    records,
    async prepare(page) {
      await openGoal(page);
      await page.getByRole('radio').last().click();
    },
  },
  {
    name: 'book-sailing',
    path: '/sailings',
    records: certifiedRecords,
    prepare: openBookableSailing,
  },
  {
    name: 'book-form',
    path: '/sailings',
    records: certifiedRecords,
    async prepare(page) {
      await openBookableSailing(page);
      await pressButton(page, /^Book it/);
    },
  },
  {
    name: 'book-done',
    now: '2026-07-20T12:00',
    path: '/sailings',
    records: certifiedRecords,
    async prepare(page) {
      await page.getByLabel('Search sailings').fill('Jewel');
      await pressButton(page, /Jewel.*nights ·/);
      await pressButton(page, /^Book it/);
      await page.getByLabel('Reservation number').fill('4471902');
      await pressButton(page, 'Mark as booked');
      await page.getByRole('heading', { name: 'Your booking' }).waitFor();
    },
  },
];
