import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileStore } from '@/lib/native/file-store';

import { enforceStrictFileDecoding } from './support/strict-file-decoding';

const mockExcludeFromBackup = jest.fn();
jest.mock('@/modules/cloud-sync', () => ({
  requireCloudDriveModule: () => ({ excludeFromBackup: mockExcludeFromBackup }),
}));

beforeEach(() => {
  enforceStrictFileDecoding();
  Paths.document.list().forEach((entry) => entry.delete());
  mockExcludeFromBackup.mockClear();
});

test('a write creates its directories and can be read back', async () => {
  await fileStore.writeText('catalog/charts/2607C.json', 'Curaçao');

  expect(await fileStore.readText('catalog/charts/2607C.json')).toBe('Curaçao');
});

test('a write replaces longer content', async () => {
  await fileStore.writeText('records/a.json', 'a longer text');
  await fileStore.writeText('records/a.json', 'short');

  expect(await fileStore.readText('records/a.json')).toBe('short');
});

test('a file that ends inside a UTF-8 sequence reads with a replacement character', async () => {
  new File(Paths.document, 'a.json').write(Buffer.from('Curaç').subarray(0, -1));

  expect(await fileStore.readText('a.json')).toBe('Cura\ufffd');
});

test('a missing file reads as null', async () => {
  expect(await fileStore.readText('records/a.json')).toBeNull();
});

test('a removed file reads as null', async () => {
  await fileStore.writeText('records/a.json', '{}');

  await fileStore.remove('records/a.json');

  expect(await fileStore.readText('records/a.json')).toBeNull();
});

test('removing a missing file succeeds', async () => {
  await expect(fileStore.remove('records/a.json')).resolves.toBeUndefined();
});

test('a listing names the files and not the subdirectories', async () => {
  await fileStore.writeText('catalog/index.json', '{}');
  await fileStore.writeText('catalog/charts/2607C.json', '{}');

  expect(await fileStore.listNames('catalog')).toEqual(['index.json']);
});

test('a missing directory lists as empty', async () => {
  expect(await fileStore.listNames('catalog')).toEqual([]);
});

test('iOS excludes every directory but records/ from the backup', async () => {
  for (const path of ['records/a.json', 'catalog/a.json', 'device/a.json']) {
    await fileStore.writeText(path, '{}');
  }

  expect(mockExcludeFromBackup.mock.calls.map(([uri]) => Paths.basename(uri))).toEqual(
    Platform.select({ ios: ['catalog', 'device'], android: [] }),
  );
});
