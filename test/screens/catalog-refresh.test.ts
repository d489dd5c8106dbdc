import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { buildCertificate } from '@/test/support/builders';
import { buildCatalogReply } from '@/test/support/catalog-reply';
import { listShownShips, RECORDS_AT_2600, renderSailings } from '@/test/support/catalog-screens';
import { flushUpdates, press } from '@/test/support/render-app';

const CHART_PATH = 'catalog/charts/2607C.revision-1.json';
const FIRST_REPLY = buildCatalogReply();
const REVISED_REPLY = buildCatalogReply({
  version: 'version-2',
  charts: [{ revision: 'revision-2', sailings: [{ shipId: 'star' }] }],
});

async function renderWithCatalog(options = {}) {
  const app = await renderSailings({ catalog: FIRST_REPLY, ...options });
  return { app, fetchCatalog: app.services.catalogClient.fetchCatalog };
}

test('a first launch without a network shows the tier and can retry', async () => {
  const { fetchCatalog } = await renderWithCatalog({ catalog: undefined });
  expect(screen.getByText('2,000 tier')).toBeOnTheScreen();
  fetchCatalog.mockResolvedValue(FIRST_REPLY);

  await press('Try again');

  expect(listShownShips()).toEqual(['Oasis']);
});

test('a failed refresh keeps the old sailings and shows their date', async () => {
  const { app, fetchCatalog } = await renderWithCatalog();
  fetchCatalog.mockRejectedValue(new TypeError('Network request failed'));
  jest.setSystemTime(new Date('2026-07-10T12:00'));

  await app.relaunch('/sailings');

  expect(listShownShips()).toEqual(['Oasis']);
  expect(screen.getByText(/Last updated Jul 8, 2026/)).toBeOnTheScreen();
});

test('pulling down shows the revised chart', async () => {
  const { fetchCatalog } = await renderWithCatalog();
  fetchCatalog.mockResolvedValue(REVISED_REPLY);

  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await flushUpdates();

  expect(listShownShips()).toEqual(['Star']);
});

test('returning to the app refreshes at most hourly', async () => {
  const { app, fetchCatalog } = await renderWithCatalog();

  await app.foreground('2026-07-08T12:59');
  await app.foreground('2026-07-08T13:01');
  await app.foreground('2026-07-08T13:30');

  expect(fetchCatalog.mock.calls).toEqual([[null], ['version-1']]);
});

test('launching reads no chart’s sailings', async () => {
  const { app } = await renderWithCatalog({ records: {} });
  const readText = jest.spyOn(app.services.fileStore, 'readText');

  await app.relaunch('/');

  expect(readText).toHaveBeenCalledWith('catalog/summary.a.json');
  expect(readText).not.toHaveBeenCalledWith(CHART_PATH);
});

test('an unreadable chart file is replaced without the user’s help', async () => {
  const { app, fetchCatalog } = await renderWithCatalog();
  app.services.fileStore.files.set(CHART_PATH, '{"schemaVersion":1,');
  fetchCatalog.mockClear();

  await app.relaunch('/sailings');

  expect(fetchCatalog).toHaveBeenCalledWith(null);
  expect(listShownShips()).toEqual(['Oasis']);
});

test('an unreadable chart file offline can be retried once online', async () => {
  const { app, fetchCatalog } = await renderWithCatalog();
  app.services.fileStore.files.set(CHART_PATH, '');
  fetchCatalog.mockRejectedValue(new TypeError('Network request failed'));
  await app.relaunch('/sailings');
  fetchCatalog.mockResolvedValue(FIRST_REPLY);

  await press('Try again');

  expect(listShownShips()).toEqual(['Oasis']);
});

test('an open certificate keeps its chart after the server drops it', async () => {
  const { app, fetchCatalog } = await renderWithCatalog({
    records: { ...RECORDS_AT_2600, certificates: [buildCertificate()] },
  });
  fetchCatalog.mockResolvedValue(
    buildCatalogReply({ version: 'version-2', charts: [{ id: '2608C', sailings: [] }] }),
  );

  await app.foreground('2026-08-01T12:00');

  expect(listShownShips()).toEqual(['Oasis']);
});
