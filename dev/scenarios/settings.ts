import type { Page } from '@playwright/test';

import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { serializeSnapshot } from '@/lib/domain/snapshots/snapshot-file';
import {
  buildCertificate,
  buildCruise,
  buildPointEntry,
  toTimestamp,
} from '@/test/support/builders';

import type { Scenario } from './scenario';

const records = {
  cruises: [buildCruise()],
  pointEntries: [buildPointEntry()],
  certificates: [buildCertificate()],
};

const plus = {
  entitlement: { plus: true, expiresAt: toTimestamp('2027-03-14T12:00') },
  hasHadPlus: true,
};

const largerBackup = serializeSnapshot(
  {
    ...EMPTY_SNAPSHOT,
    ...records,
    cruises: [buildCruise({ updatedAt: 2, notes: 'Cabin 9250' }), buildCruise({ id: 'cruise-2' })],
    pointEntries: ['entry-1', 'entry-2', 'entry-3'].map((id) => buildPointEntry({ id })),
  },
  toTimestamp('2026-07-08T09:00'),
);

function pressButton(name: string | RegExp): Scenario['prepare'] {
  return (page) => page.getByRole('button', { name }).click();
}

function importFile(text: string): Scenario['prepare'] {
  return async (page: Page) => {
    const chooser = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Import a backup' }).click();
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await (await chooser).setFiles(file);
  };
}

export const scenarios: Scenario[] = [
  { name: 'settings-free', path: '/settings', records },
  { name: 'settings-plus', path: '/settings', preferences: plus, network: 'stale' },
  {
    name: 'settings-lapsed-offline',
    path: '/settings',
    preferences: { hasHadPlus: true, isLockScreenEnabled: false },
    network: 'offline',
    syncFailure: 'signed_out',
    notificationPermission: 'denied',
    files: { 'records/records.a.json': '{"schemaVersion":1,"seq' },
  },
  { name: 'settings-reminders', path: '/settings/reminders', records },
  { name: 'settings-lock-screen', path: '/settings/lock-screen', records },
  { name: 'settings-lock-screen-no-cruise', path: '/settings/lock-screen' },
  {
    name: 'settings-lock-screen-upcoming',
    path: '/settings/lock-screen',
    records,
    now: '2026-07-01T12:00',
  },
  {
    name: 'settings-lock-screen-off',
    path: '/settings/lock-screen',
    preferences: { isLockScreenEnabled: false },
  },
  {
    name: 'settings-lock-screen-largest',
    path: '/settings/lock-screen',
    records: {
      cruises: [buildCruise({ shipId: 'independence' })],
      pointEntries: [buildPointEntry({ balance: 1_000_000 })],
    },
  },
  { name: 'settings-about', path: '/about' },
  { name: 'settings-delete-data', path: '/settings/delete-data', records },

  { name: 'sync-on', path: '/settings/sync' },
  { name: 'sync-signed-out', path: '/settings/sync', syncFailure: 'signed_out' },
  { name: 'sync-no-directory', path: '/settings/sync', syncFailure: 'no_directory' },
  {
    name: 'sync-newer-file',
    path: '/settings/sync',
    files: { 'cloud/other.json': '{"app":"tidemark","schemaVersion":2}' },
  },

  { name: 'backup', path: '/settings/backup', records },
  { name: 'backup-empty', path: '/settings/backup' },
  { name: 'backup-summary', path: '/settings/backup', records, prepare: importFile(largerBackup) },
  {
    name: 'backup-nothing-new',
    path: '/settings/backup',
    records,
    prepare: importFile(serializeSnapshot({ ...EMPTY_SNAPSHOT, ...records })),
  },
  { name: 'backup-invalid', path: '/settings/backup', records, prepare: importFile('Ship,Date') },

  { name: 'paywall', path: '/paywall' },
  { name: 'paywall-save', path: '/paywall?reason=save' },
  { name: 'paywall-loading', path: '/paywall?reason=share', billing: { connection: 'stalled' } },
  {
    name: 'paywall-unreachable',
    path: '/paywall?reason=link',
    billing: { connection: 'unreachable' },
  },
  {
    name: 'paywall-pending',
    path: '/paywall',
    billing: { purchaseResult: 'pending' },
    prepare: pressButton(/^Subscribe for/),
  },
  {
    name: 'paywall-failed',
    path: '/paywall',
    async prepare(page) {
      const button = page.getByRole('button', { name: /^Subscribe for/ });
      await button.waitFor();
      await page.evaluate(() => (window.standIns.billing.connection = 'unreachable'));
      await button.click();
    },
  },
  { name: 'paywall-nothing-to-restore', path: '/paywall', prepare: pressButton('Restore') },
  { name: 'paywall-subscribed', path: '/paywall', preferences: plus },

  { name: 'onboarding-points', path: '/', preferences: { hasOnboarded: false } },
  {
    name: 'onboarding-sailings',
    path: '/',
    preferences: { hasOnboarded: false },
    prepare: pressButton('Continue'),
  },
  {
    name: 'onboarding-reminders',
    path: '/',
    preferences: { hasOnboarded: false },
    prepare: pressButton('Skip'),
  },
];
