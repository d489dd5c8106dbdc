import { createICloudSyncStore } from '@/lib/native/icloud-sync-store';
import { MAX_SNAPSHOT_BYTES, SyncUnavailableError } from '@/lib/services/sync-store';
import { createFakeFileStore } from '@/test/fakes/file-store';

import { createNativeError } from './support/native-error';

const mockFiles = new Map<string, string>();
const mockDrive = {
  listFiles: jest.fn(async () =>
    [...mockFiles].map(([name, text]) => ({ name, byteCount: text.length, isDownloaded: true })),
  ),
  readFile: jest.fn(async (name: string) => mockFiles.get(name)),
  writeFile: jest.fn(async (name: string, text: string) => void mockFiles.set(name, text)),
  deleteFile: jest.fn(async (name: string) => void mockFiles.delete(name)),
  getDeviceId: jest.fn(async () => 'DEVICE-1'),
};
jest.mock('@/modules/cloud-sync', () => ({ requireCloudDriveModule: () => mockDrive }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

function createStore(fileStore = createFakeFileStore()) {
  return createICloudSyncStore(fileStore);
}

beforeEach(() => {
  mockFiles.clear();
  jest.clearAllMocks();
});

test('an installation keeps one file across launches', async () => {
  const fileStore = createFakeFileStore();
  await createStore(fileStore).write('first');
  await createStore(fileStore).write('second');

  expect(await createStore(fileStore).read()).toMatchObject([
    { isOwn: true, status: 'ready', text: 'second' },
  ]);
});

test('another installation’s file is read and not overwritten', async () => {
  const store = createStore();
  await createStore().write('other');
  await store.write('own');

  expect(await store.read()).toMatchObject([
    { isOwn: false, text: 'other' },
    { isOwn: true, text: 'own' },
  ]);
});

test('a second phone with a copy of the installation id writes its own file', async () => {
  const fileStore = createFakeFileStore();
  await createStore(fileStore).write('first phone');
  mockDrive.getDeviceId.mockResolvedValueOnce('DEVICE-2');

  await createStore(createFakeFileStore(fileStore.files)).write('second phone');

  expect([...mockFiles.values()]).toEqual(['first phone', 'second phone']);
});

test('a truncated installation id is replaced', async () => {
  const fileStore = createFakeFileStore([['device/installation-id', '3f2a']]);

  await createStore(fileStore).write('own');

  expect(fileStore.files.get('device/installation-id')).toHaveLength(36);
});

test.each([
  ['downloading', { byteCount: 0, isDownloaded: false }],
  ['oversized', { byteCount: MAX_SNAPSHOT_BYTES + 1, isDownloaded: true }],
])('a file that is %s is reported and not read', async (status, file) => {
  mockDrive.listFiles.mockResolvedValueOnce([{ name: 'tidemark-other.json', ...file }]);

  expect(await createStore().read()).toEqual([
    { name: 'tidemark-other.json', isOwn: false, status },
  ]);
  expect(mockDrive.readFile).not.toHaveBeenCalled();
});

test('files that are not snapshots are ignored', async () => {
  mockFiles.set('.Trash', '');

  expect(await createStore().read()).toEqual([]);
});

test('a removed snapshot is no longer read', async () => {
  mockFiles.set('tidemark-other.json', '{}');

  await createStore().remove('tidemark-other.json');

  expect(await createStore().read()).toEqual([]);
});

test('a signed-out phone is unavailable and not empty', async () => {
  mockDrive.listFiles.mockRejectedValueOnce(createNativeError('ERR_SIGNED_OUT'));

  await expect(createStore().read()).rejects.toEqual(new SyncUnavailableError('signed_out'));
});

test('a write that times out is unavailable', async () => {
  mockDrive.writeFile.mockRejectedValueOnce(createNativeError('ERR_TIMEOUT'));

  await expect(createStore().write('own')).rejects.toEqual(new SyncUnavailableError('timeout'));
});

test('any other failure keeps its error', async () => {
  const error = createNativeError('ERR_UNEXPECTED');
  mockDrive.writeFile.mockRejectedValueOnce(error);

  await expect(createStore().write('own')).rejects.toBe(error);
});
