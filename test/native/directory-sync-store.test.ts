import { Directory } from 'expo-file-system';

import { createDirectorySyncStore } from '@/lib/native/directory-sync-store';
import { SyncUnavailableError } from '@/lib/services/sync-store';
import { createFakeFileStore } from '@/test/fakes/file-store';

import { createNativeError } from './support/native-error';

const TREE_URI = 'content://provider/tree/primary%3ASync';
const OWN_ID = '11111111-1111-4111-8111-111111111111';
const OWN = `tidemark-${OWN_ID}`;
const OTHER = 'tidemark-22222222-2222-4222-8222-222222222222';

/** Text by file name. A document's URI is its name. */
const mockDocuments = new Map<string, string>();
const mockTree = {
  listDocuments: jest.fn(async (_treeUri: string) =>
    [...mockDocuments].map(([name, text]) => ({ name, uri: name, byteCount: text.length })),
  ),
  readDocument: async (uri: string) => mockDocuments.get(uri),
  createDocument: async (_treeUri: string, name: string) => {
    mockDocuments.set(name, '');
    return name;
  },
  writeDocument: jest.fn(async (uri: string, text: string) => void mockDocuments.set(uri, text)),
  deleteDocument: async (uri: string) => void mockDocuments.delete(uri),
};
jest.mock('@/modules/cloud-sync', () => ({ requireDocumentTreeModule: () => mockTree }));

function setUpStore(documents: Record<string, string> = {}) {
  mockDocuments.clear();
  Object.entries(documents).forEach(([name, text]) => mockDocuments.set(name, text));
  return createDirectorySyncStore(
    createFakeFileStore([
      ['device/installation-id', OWN_ID],
      ['device/sync-directory', TREE_URI],
    ]),
  );
}

function listDocuments() {
  return Object.fromEntries(mockDocuments);
}

describe('choosing a directory', () => {
  test('sync is unavailable until a directory is chosen', async () => {
    const fileStore = createFakeFileStore([['device/installation-id', OWN_ID]]);

    await expect(createDirectorySyncStore(fileStore).read()).rejects.toEqual(
      new SyncUnavailableError('no_directory'),
    );
  });

  test('the chosen directory is used from then on', async () => {
    const uri = 'content://provider/tree/drive';
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce({ uri } as Directory);
    const store = setUpStore();

    expect(await store.chooseDirectory!()).toBe(true);
    await store.read();

    expect(mockTree.listDocuments).toHaveBeenLastCalledWith(uri);
  });

  test('a cancelled picker keeps the previous directory', async () => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValueOnce(createNativeError('ERR_PICKER_CANCELLED'));
    const store = setUpStore();

    expect(await store.chooseDirectory!()).toBe(false);
    await store.read();

    expect(mockTree.listDocuments).toHaveBeenLastCalledWith(TREE_URI);
  });

  test('a revoked permission is unavailable and not empty', async () => {
    mockTree.listDocuments.mockRejectedValueOnce(createNativeError('ERR_ACCESS_LOST'));

    await expect(setUpStore().read()).rejects.toEqual(new SyncUnavailableError('access_lost'));
  });
});

describe('read', () => {
  test('returns one snapshot per installation and none of the user’s other files', async () => {
    const store = setUpStore({
      [`${OWN}.1.json`]: 'own',
      [`${OTHER}.4.json`]: 'other',
      'tidemark-backup-2026-07-08.json': 'backup',
    });

    expect(await store.read()).toEqual([
      { name: OWN, isOwn: true, status: 'ready', text: 'own' },
      { name: OTHER, isOwn: false, status: 'ready', text: 'other' },
    ]);
  });

  test('ignores the version that an interrupted write left', async () => {
    const store = setUpStore({ [`${OTHER}.10.json`]: 'trunc', [`${OTHER}.9.json`]: 'complete' });

    expect(await store.read()).toMatchObject([{ text: 'complete' }]);
  });
});

describe('write', () => {
  test('replaces this installation’s versions only', async () => {
    const store = setUpStore({
      [`${OWN}.1.json`]: 'old',
      [`${OWN}.2.json`]: 'trunc',
      [`${OTHER}.7.json`]: 'other',
    });

    await store.write('new');

    expect(listDocuments()).toEqual({ [`${OWN}.3.json`]: 'new', [`${OTHER}.7.json`]: 'other' });
  });

  test('keeps the previous version when the provider fails', async () => {
    const store = setUpStore({ [`${OWN}.1.json`]: 'old' });
    mockTree.writeDocument.mockRejectedValueOnce(new Error('No space left on device'));

    await expect(store.write('new')).rejects.toThrow('No space left on device');
    expect(listDocuments()).toEqual({ [`${OWN}.1.json`]: 'old' });
  });

  test('keeps the previous version when the provider truncates silently', async () => {
    const store = setUpStore({ [`${OWN}.1.json`]: 'old' });
    mockTree.writeDocument.mockImplementationOnce(async (uri) => void mockDocuments.set(uri, 'n'));

    await expect(store.write('new')).rejects.toThrow('differs from what was written');
    expect(listDocuments()).toEqual({ [`${OWN}.1.json`]: 'old' });
  });
});

test('remove deletes every version of one snapshot', async () => {
  const store = setUpStore({
    [`${OTHER}.1.json`]: 'old',
    [`${OTHER}.2.json`]: 'new',
    [`${OWN}.1.json`]: 'own',
  });

  await store.remove(OTHER);

  expect(listDocuments()).toEqual({ [`${OWN}.1.json`]: 'own' });
});
