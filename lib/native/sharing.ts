import * as Clipboard from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { EXPORT_DIRECTORY } from '@/lib/services/file-store';
import type { SharedFile, Sharing } from '@/lib/services/sharing';

import { decodeFile } from './decode-file';

const UNIFORM_TYPE_IDS: Record<SharedFile['mimeType'], string> = {
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  // The file stays in the cache: on Android the receiving app reads it after the sheet has closed.
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.parentDirectory.create({ idempotent: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDS[mimeType] });
  },

  // Any type is allowed, because mail and messaging apps often relabel a JSON attachment.
  async pickFile() {
    const { result: file } = await File.pickFileAsync({ mimeTypes: ['*/*'] });
    return file && { byteCount: file.size, readText: () => decodeFile(file) };
  },

  async copyText(text) {
    await Clipboard.setStringAsync(text);
  },

  readClipboard: () => Clipboard.getStringAsync(),
};
