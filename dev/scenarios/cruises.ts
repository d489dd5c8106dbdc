import type { Page } from '@playwright/test';

import { buildCertificate, buildCruise } from '@/test/support/builders';

import { ACTIVE_CRUISE, ACTIVE_ENTRIES, buildEntries, TIMELINE_RECORDS } from './cruise-records';
import type { Scenario } from './scenario';

const records = TIMELINE_RECORDS;

const largestRecords = {
  cruises: [
    buildCruise({
      shipId: 'independence',
      sailDate: '2026-06-28',
      disembarkDate: '2026-07-26',
      pointsLimit: 1_000_000,
      notes: 'Ask the host about the suite upgrade before the last night. '.repeat(8),
    }),
  ],
  pointEntries: buildEntries('cruise-1', '2026-06-29', [120_000, 999_999, 1_000_000]),
};

const turnaroundRecords = {
  cruises: [
    ACTIVE_CRUISE,
    buildCruise({ id: 'next', sailDate: '2026-07-12', disembarkDate: '2026-07-19' }),
  ],
  pointEntries: ACTIVE_ENTRIES,
};

const pastCruises = ['icon', 'oasis', 'jewel', 'ovation', 'liberty', 'mariner', 'vision'].map(
  (shipId, index) =>
    buildCruise({
      id: shipId,
      shipId,
      sailDate: `2025-0${index + 1}-03`,
      disembarkDate: `2025-0${index + 1}-10`,
    }),
);
const manyRecords = {
  cruises: [...records.cruises, ...pastCruises],
  pointEntries: pastCruises
    .flatMap(({ id, sailDate }, index) => buildEntries(id, sailDate, [index * 1_150]))
    .concat(records.pointEntries),
};

/** Relaunches with a file store whose reads fail. */
async function failFileReads(page: Page): Promise<void> {
  await page.addInitScript(() => {
    Cache.prototype.match = () => Promise.reject(new Error('I/O error'));
  });
  await page.reload();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
}

/** The certificate form reads the clock while it renders. */
async function failRendering(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { clock } = window.standIns;
    clock.getNow = () => {
      throw new Error('clock failure');
    };
  });
  await page.getByRole('button', { name: 'Add certificate' }).click();
  await page.getByRole('button', { name: 'Try again' }).waitFor();
}

function pressSave(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Save' }).click();
}

export const scenarios: Scenario[] = [
  { name: 'cruises-empty', path: '/' },
  { name: 'cruises-timeline', path: '/', records },
  {
    name: 'cruises-with-certificate',
    path: '/',
    records: { ...records, certificates: [buildCertificate()] },
  },
  { name: 'cruises-last-full-day', path: '/', now: '2026-07-11T16:00', records },
  {
    name: 'cruises-turnaround-day',
    path: '/',
    now: '2026-07-12T13:00',
    records: turnaroundRecords,
  },
  { name: 'cruises-many', path: '/', records: manyRecords },
  { name: 'cruises-offline', path: '/', records, network: 'offline' },
  { name: 'cruises-largest', path: '/', records: largestRecords },
  {
    name: 'cruises-damaged-file',
    path: '/',
    records,
    files: { 'records/records.b.json': '{"sch' },
  },
  { name: 'cruise-active', path: '/cruises/cruise-1', records },
  {
    name: 'cruise-confirmed-limit-wagers',
    path: '/cruises/cruise-1',
    records: {
      ...records,
      cruises: [
        { ...ACTIVE_CRUISE, confirmedTierId: '04', offerCode: '2607C04', pointsLimit: 4_500 },
      ],
      certificates: [buildCertificate({ offerCode: '2607C04', tierId: '04' })],
    },
    prepare: (page) => page.getByText('What it takes').click(),
  },
  { name: 'cruise-upcoming-preview', path: '/cruises/upcoming', records },
  { name: 'cruise-last-full-day', path: '/cruises/cruise-1', now: '2026-07-11T16:00', records },
  { name: 'cruise-past', path: '/cruises/past', records },
  { name: 'cruise-offline', path: '/cruises/cruise-1', records, network: 'offline' },
  { name: 'cruise-largest', path: '/cruises/cruise-1', records: largestRecords },
  { name: 'cruise-deleted', path: '/cruises/none' },
  { name: 'cruise-form-new', path: '/cruise-form' },
  { name: 'cruise-form-past', path: '/cruise-form?phase=past' },
  { name: 'cruise-form-edit', path: '/cruise-form?cruiseId=cruise-1', records },
  {
    name: 'cruise-form-errors',
    path: '/cruise-form',
    async prepare(page) {
      await page.getByRole('button', { name: /^Disembark date/ }).click();
      await page.getByLabel('Disembark date picker').fill('2026-12-01');
      await page.getByRole('button', { name: /^Disembark date/ }).click();
      await pressSave(page);
    },
  },
  {
    name: 'log-points',
    path: '/log-points?cruiseId=cruise-1',
    records,
    prepare: (page) => page.getByLabel('Points earned this cruise').fill('3150'),
  },
  {
    name: 'log-points-error',
    path: '/log-points?cruiseId=upcoming',
    records,
    async prepare(page) {
      await page.getByLabel('Points earned this cruise').fill('1,000,001');
      await pressSave(page);
    },
  },
  {
    name: 'log-points-edit',
    path: '/log-points?cruiseId=cruise-1&entryId=cruise-1-entry-3',
    records,
  },
  { name: 'casino-year', path: '/casino-year', records },
  { name: 'casino-year-empty', path: '/casino-year' },
  { name: 'casino-year-largest', path: '/casino-year', records: largestRecords },
  { name: 'launch-unreadable-data', path: '/', network: 'offline', prepare: failFileReads },
  { name: 'error-boundary', path: '/cruises/cruise-1', records, prepare: failRendering },
  { name: 'link-not-found', path: '/nowhere' },
  {
    name: 'launch-newer-data',
    path: '/',
    network: 'offline',
    files: { 'records/records.a.json': '{"schemaVersion":99}' },
  },
];
