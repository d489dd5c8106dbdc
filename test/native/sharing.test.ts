import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileStore } from '@/lib/native/file-store';
import { sharing } from '@/lib/native/sharing';
import { openStorage } from '@/lib/records/storage';

import { enforceStrictFileDecoding } from './support/strict-file-decoding';

jest.mock('expo-sharing');
jest.mock('expo-clipboard');

beforeEach(enforceStrictFileDecoding);

test('text goes to the share sheet as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareText('tidemark://sailings?ship=wonder');

  expect(share).toHaveBeenCalledWith({ message: 'tidemark://sailings?ship=wonder' });
});

test('a shared file has its name, content and type', async () => {
  await sharing.shareFile({ name: 'cruises.csv', mimeType: 'text/csv', text: 'Ship\r\nWonder' });

  const [uri, options] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).name).toBe('cruises.csv');
  expect(await new File(uri).text()).toBe('Ship\r\nWonder');
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
});

test('a shared file is removed with the old copies of the records', async () => {
  await sharing.shareFile({ name: 'backup.json', mimeType: 'application/json', text: '{}' });
  const { snapshotStore } = await openStorage(fileStore);

  await snapshotStore.removeOldCopies();

  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(new File(uri).exists).toBe(false);
});

test('a picked file gives its size in bytes and its text', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.write('Curaçao');
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: file, canceled: false } as never);

  const pickedFile = await sharing.pickFile();

  expect(pickedFile?.byteCount).toBe(8);
  expect(await pickedFile?.readText()).toBe('Curaçao');
});

test('a picked file with invalid UTF-8 reads with a replacement character', async () => {
  const file = new File(Paths.cache, 'backup.json');
  file.write(Buffer.from('Curaç').subarray(0, -1));
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: file, canceled: false } as never);

  const pickedFile = await sharing.pickFile();

  expect(await pickedFile?.readText()).toBe('Cura\ufffd');
});

test('a cancelled picker gives null', async () => {
  jest
    .spyOn(File, 'pickFileAsync')
    .mockResolvedValueOnce({ result: null, canceled: true } as never);

  expect(await sharing.pickFile()).toBeNull();
});

test('text is copied to the clipboard', async () => {
  await sharing.copyText('2607C05');

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('2607C05');
});

test('text is read from the clipboard', async () => {
  jest.mocked(Clipboard.getStringAsync).mockResolvedValue('2607C05');

  expect(await sharing.readClipboard()).toBe('2607C05');
});
