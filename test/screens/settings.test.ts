import { screen } from '@testing-library/react-native';

import { EMPTY_SNAPSHOT } from '@/lib/domain/snapshots/snapshot';
import { serializeSnapshot } from '@/lib/domain/snapshots/snapshot-file';
import { buildCertificate, buildCruise, buildPointEntry } from '@/test/support/builders';
import { press, renderApp } from '@/test/support/render-app';

const records = {
  cruises: [buildCruise({ notes: 'secret note' })],
  pointEntries: [buildPointEntry()],
  certificates: [buildCertificate()],
};
const BACKUP_TEXT = serializeSnapshot({ ...EMPTY_SNAPSHOT, ...records }, 1);

async function pickBackupFile(services, text) {
  const file = { byteCount: text.length, readText: async () => text };
  services.sharing.pickFile.mockResolvedValue(file);
  await press('Import a backup');
}

describe('sync', () => {
  test('shows when it last ran', async () => {
    await renderApp({ path: '/settings' });

    expect(screen.getByText('Last synced Jul 8, 12:00 PM')).toBeOnTheScreen();
  });

  test('reads "Not syncing" with the next step, and recovers on foreground', async () => {
    const app = await renderApp({
      path: '/settings',
      configure: ({ syncStore }) => (syncStore.unavailableReason = 'signed_out'),
    });
    await press(/Not syncing/);
    expect(screen.getByText(/sign in to iCloud/)).toBeOnTheScreen();

    app.services.syncStore.unavailableReason = null;
    await app.foreground();

    expect(screen.getByRole('heading', { name: 'Sync is on' })).toBeOnTheScreen();
  });

  test('starts once a directory is chosen', async () => {
    const { services } = await renderApp({
      path: '/settings/sync',
      records,
      configure: ({ syncStore }) =>
        Object.assign(syncStore, {
          kind: 'directory',
          unavailableReason: 'no_directory',
          async chooseDirectory() {
            syncStore.unavailableReason = null;
            return true;
          },
        }),
    });

    await press('Choose a folder');

    expect(services.syncStore.files.get('own.json')).toContain('secret note');
  });
});

describe('backup', () => {
  test('exports one JSON file through the share sheet', async () => {
    const { services } = await renderApp({ path: '/settings/backup', records });

    await press('Export a backup');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'tidemark-backup-2026-07-08.json',
      mimeType: 'application/json',
      text: expect.stringContaining('secret note'),
    });
  });

  test('exports a spreadsheet', async () => {
    const { services } = await renderApp({ path: '/settings/backup', records });

    await press('Points history');

    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      name: 'tidemark-points-2026-07-08.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('10:00 PM,2600'),
    });
  });

  test('imports only after the summary is confirmed', async () => {
    const app = await renderApp({ path: '/settings/backup' });
    await pickBackupFile(app.services, BACKUP_TEXT);
    expect(screen.getAllByText('1 to add')).toHaveLength(3);
    expect((await app.readRecords()).cruises).toEqual([]);

    await press('Import');

    expect((await app.readRecords()).cruises).toMatchObject([{ notes: 'secret note' }]);
  });

  test('returns from the summary to the backup screen on Back', async () => {
    const { services } = await renderApp({ path: '/settings/backup' });
    await pickBackupFile(services, BACKUP_TEXT);

    await press('Back');

    expect(screen.getByRole('button', { name: 'Import a backup' })).toBeOnTheScreen();
  });

  test('keeps the summary open when the disk is full', async () => {
    const app = await renderApp({ path: '/settings/backup' });
    await pickBackupFile(app.services, BACKUP_TEXT);
    app.services.fileStore.isDiskFull = true;

    await press('Import');

    expect(screen.getByText('Ready to import')).toBeOnTheScreen();
    expect((await app.readRecords()).cruises).toEqual([]);
  });

  test('refuses a truncated file', async () => {
    const { services } = await renderApp({ path: '/settings/backup' });

    await pickBackupFile(services, BACKUP_TEXT.slice(0, -5));

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  const renderDeleteScreen = () => renderApp({ path: '/settings/delete-data', records });

  test('leaves no content on the phone or in the cloud', async () => {
    const { services } = await renderDeleteScreen();

    await press('Delete all data');

    const texts = [...services.fileStore.files.values(), ...services.syncStore.files.values()];
    expect(texts.join()).not.toContain('secret note');
  });

  test('cancels the reminders', async () => {
    const { services } = await renderDeleteScreen();
    expect(await services.notifier.listPendingIds()).not.toEqual([]);

    await press('Delete all data');

    expect(await services.notifier.listPendingIds()).toEqual([]);
  });

  test('does nothing when the confirmation is declined', async () => {
    const app = await renderDeleteScreen();
    app.services.dialogs.confirm.mockResolvedValue(false);

    await press('Delete all data');

    expect((await app.readRecords()).cruises).toHaveLength(1);
  });
});

test('the catalog can be refreshed from Settings', async () => {
  const { services } = await renderApp({ path: '/settings' });

  await press(/Refresh sailings/);

  expect(services.catalogClient.fetchCatalog).toHaveBeenCalledTimes(2);
});

test('a records file that was unreadable at launch is reported', async () => {
  await renderApp({ path: '/settings', files: { 'records/records.a.json': '{"schemaV' } });

  expect(screen.getByText('Check your latest entries')).toBeOnTheScreen();
});
