import { createCatalogCache } from '@/lib/catalog/catalog-cache';
import { createFakeFileStore } from '@/test/fakes/file-store';
import { buildCatalogReply, buildSailing } from '@/test/support/catalog-reply';

const OPTIONS = { now: 1000, neededChartIds: new Set<string>() };

const JUNE = { id: '2606C', sailings: [{ shipId: 'icon' }] };
const JULY = { id: '2607C', sailings: [{ shipId: 'oasis' }] };
const REVISED_JULY = { id: '2607C', revision: 'revision-2', sailings: [{ shipId: 'wonder' }] };
const AUGUST = { id: '2608C', sailings: [{ shipId: 'star' }] };

const FIRST_REPLY = buildCatalogReply({ charts: [JUNE, JULY] });
const SECOND_REPLY = buildCatalogReply({ version: 'version-2', charts: [REVISED_JULY, AUGUST] });
const UNCHANGED_REPLY = { ...FIRST_REPLY, changedChartIds: [], sailings: [], chartRows: [] };

async function createUpdatedCache(reply = FIRST_REPLY) {
  const fileStore = createFakeFileStore();
  const fetchCatalog = jest.fn().mockResolvedValue(reply);
  const cache = createCatalogCache(fileStore, { fetchCatalog });
  const catalog = await cache.update(OPTIONS);
  fetchCatalog.mockClear();
  return { fileStore, fetchCatalog, cache, catalog };
}

/** Reads the files as the next launch would: the version, then the id of each held sailing. */
async function readState(fileStore) {
  const cache = createCatalogCache(createFakeFileStore(fileStore.files), null);
  const { version, charts } = await cache.load();
  const sailings = await Promise.all(
    charts.filter((chart) => chart.hasSailings).map(cache.readSailings),
  );
  return [version, ...sailings.flat().map(({ id }) => id)];
}

const FIRST_STATE = ['version-1', '2606C:icon:2026-11-14', '2607C:oasis:2026-11-14'];
const SECOND_STATE = ['version-2', '2607C:wonder:2026-11-14', '2608C:star:2026-11-14'];

test('a chart reads back with its offers, ascending by sail date', async () => {
  const december = {
    sailDate: '2026-12-05',
    offers: [null, { guestCount: 1, isGuarantee: true, onboardCreditUsd: 50 }, null, 'suite'],
  };
  const november = { sailDate: '2026-11-07' };
  const { cache, catalog } = await createUpdatedCache(
    buildCatalogReply({ charts: [{ sailings: [december, november] }] }),
  );

  expect(await cache.readSailings(catalog.charts[0])).toEqual([
    buildSailing(november),
    buildSailing(december),
  ]);
});

test('a reply of several slices is stored whole', async () => {
  const sailings = Array.from({ length: 900 }, (_, index) => ({ shipId: `ship-${index}` }));
  const { cache, catalog } = await createUpdatedCache(
    buildCatalogReply({ charts: [{ sailings }] }),
  );

  expect(await cache.readSailings(catalog.charts[0])).toEqual(
    sailings.map((input) => buildSailing(input)),
  );
});

test('loading reads no chart file', async () => {
  const { fileStore, cache } = await createUpdatedCache();
  const readText = jest.spyOn(fileStore, 'readText');

  await cache.load();

  expect(readText.mock.calls.flat()).toEqual(['catalog/summary.a.json', 'catalog/summary.b.json']);
});

test('an update sends the stored version and keeps unchanged charts', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  fetchCatalog.mockResolvedValue(UNCHANGED_REPLY);

  const catalog = await cache.update({ ...OPTIONS, now: 2000 });

  expect(fetchCatalog.mock.calls).toEqual([['version-1']]);
  expect(catalog.fetchedAt).toBe(2000);
  expect(await readState(fileStore)).toEqual(FIRST_STATE);
});

test('a chart that is no longer served keeps its header and loses its file', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  fetchCatalog.mockResolvedValue(SECOND_REPLY);

  const { charts } = await cache.update(OPTIONS);

  expect(charts.find(({ id }) => id === '2606C').hasSailings).toBe(false);
  expect(await fileStore.listNames('catalog/charts')).toEqual([
    '2607C.revision-2.json',
    '2608C.revision-1.json',
  ]);
});

test('a needed chart keeps its sailings after the server stops serving it', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  fetchCatalog.mockResolvedValue(SECOND_REPLY);

  await cache.update({ ...OPTIONS, neededChartIds: new Set(['2606C']) });

  expect(await readState(fileStore)).toEqual([...SECOND_STATE, '2606C:icon:2026-11-14']);
});

test('a missing chart file is downloaded again without since', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  fileStore.files.delete('catalog/charts/2607C.revision-1.json');

  await cache.update(OPTIONS);

  expect(fetchCatalog.mock.calls).toEqual([[null]]);
  expect(await readState(fileStore)).toEqual(FIRST_STATE);
});

test('an unreadable chart file is downloaded again without since', async () => {
  const { fileStore, fetchCatalog, cache, catalog } = await createUpdatedCache();
  fileStore.files.set('catalog/charts/2607C.revision-1.json', '{"schemaVersion":1,"off');
  await expect(cache.readSailings(catalog.charts[1])).rejects.toThrow(SyntaxError);

  await cache.update(OPTIONS);

  expect(fetchCatalog.mock.calls).toEqual([[null]]);
  expect(await readState(fileStore)).toEqual(FIRST_STATE);
});

test('a reply that omits a chart the device lacks is requested again without since', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  fetchCatalog
    .mockResolvedValueOnce({ ...SECOND_REPLY, changedChartIds: [], sailings: [], chartRows: [] })
    .mockResolvedValueOnce(SECOND_REPLY);

  await cache.update(OPTIONS);

  expect(fetchCatalog.mock.calls).toEqual([['version-1'], [null]]);
  expect(await readState(fileStore)).toEqual(SECOND_STATE);
});

const [ROW] = SECOND_REPLY.chartRows;
const [SAILING] = SECOND_REPLY.sailings;

test('fields that a later server adds are not stored', async () => {
  const addField = (item) => ({ ...item, laterField: 1 });
  const { ships, charts, sailings, chartRows } = FIRST_REPLY;

  const { fileStore } = await createUpdatedCache(
    addField({
      ...FIRST_REPLY,
      ships: ships.map(addField),
      charts: charts.map(addField),
      sailings: sailings.map(addField),
      chartRows: chartRows.map(addField),
    }),
  );

  expect(fileStore.files).toEqual((await createUpdatedCache()).fileStore.files);
});

test('a ship and a region that this release does not know are stored', async () => {
  const input = { shipId: 'zenith', shipClass: 'Zenith', region: 'Antarctica' };
  const { cache, catalog } = await createUpdatedCache(
    buildCatalogReply({ charts: [{ sailings: [input] }] }),
  );

  expect(await cache.readSailings(catalog.charts[0])).toEqual([buildSailing(input)]);
});

test('offers that differ in one field stay distinct', async () => {
  const offers = [{}, { guestCount: null }, { isGuarantee: true }, { onboardCreditUsd: 50 }];
  const { cache, catalog } = await createUpdatedCache(
    buildCatalogReply({ charts: [{ sailings: [{ offers }] }] }),
  );

  expect(await cache.readSailings(catalog.charts[0])).toEqual([buildSailing({ offers })]);
});

test.each([
  ...Object.keys(ROW).map((field) => ['chartRows', field, ROW]),
  ...Object.keys(SAILING)
    .filter((field) => field !== 'chartMonth' && field !== 'chartFinal')
    .map((field) => ['sailings', field, SAILING]),
])('an item of %s without %s is refused with its index', async (name, field, item) => {
  const reply = { ...SECOND_REPLY, [name]: [item, { ...item, [field]: undefined }] };

  await expect(createUpdatedCache(reply)).rejects.toThrow(`invalid ${name}[1]`);
});

test.each([
  ['a body that is not a catalog', { message: 'Welcome aboard' }],
  ['an unknown cabin type', { ...SECOND_REPLY, chartRows: [{ ...ROW, cabinType: 'tent' }] }],
  ['a row that is null', { ...SECOND_REPLY, chartRows: [null] }],
  ['a row of an unknown sailing', { ...SECOND_REPLY, chartRows: [{ ...ROW, sailingId: 'x' }] }],
  ['a row of an unknown tier', { ...SECOND_REPLY, chartRows: [{ ...ROW, tierId: 'x' }] }],
  ['a revision that is a path', buildCatalogReply({ charts: [{ revision: '../records' }] })],
  ['an invalid date', buildCatalogReply({ charts: [{ sailings: [{ sailDate: '2026-02-30' }] }] })],
])('%s changes no file', async (_name, reply) => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  const expectedFiles = new Map(fileStore.files);
  fetchCatalog.mockResolvedValue(reply);

  await expect(cache.update(OPTIONS)).rejects.toThrow();

  expect(fileStore.files).toEqual(expectedFiles);
});

test('a full disk keeps the old catalog, and the next update completes', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  fetchCatalog.mockResolvedValue(SECOND_REPLY);
  fileStore.isDiskFull = true;
  await expect(cache.update(OPTIONS)).rejects.toThrow('No space left');
  expect(await readState(fileStore)).toEqual(FIRST_STATE);

  fileStore.isDiskFull = false;
  await cache.update(OPTIONS);

  expect(await readState(fileStore)).toEqual(SECOND_STATE);
});

test('a kill during or after any file operation leaves the old or the new catalog', async () => {
  const { fileStore, fetchCatalog, cache } = await createUpdatedCache();
  const { writeText, remove } = fileStore;
  const filesAtKill = [];
  fileStore.writeText = async (path, text) => {
    for (const content of ['', text.slice(0, text.length / 2), text]) {
      await writeText(path, content);
      filesAtKill.push(new Map(fileStore.files));
    }
  };
  fileStore.remove = async (path) => {
    await remove(path);
    filesAtKill.push(new Map(fileStore.files));
  };
  fetchCatalog.mockResolvedValue(SECOND_REPLY);

  await cache.update(OPTIONS);

  const states = await Promise.all(filesAtKill.map((files) => readState({ files })));
  expect(states).toEqual([...Array(8).fill(FIRST_STATE), ...Array(3).fill(SECOND_STATE)]);
  for (const files of filesAtKill) {
    const relaunchedStore = createFakeFileStore(files);
    await createCatalogCache(relaunchedStore, { fetchCatalog }).update(OPTIONS);
    expect(await readState(relaunchedStore)).toEqual(SECOND_STATE);
  }
});
