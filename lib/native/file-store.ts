import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { EXPORT_DIRECTORY, type FileStore } from '@/lib/services/file-store';
import { requireCloudDriveModule } from '@/modules/cloud-sync';

import { decodeFile } from './decode-file';

// Android has the same rule in plugins/backup-rules/.
const BACKED_UP_PREFIX = 'records/';

function getRootDirectory(path: string): Directory {
  return path.startsWith(EXPORT_DIRECTORY) ? Paths.cache : Paths.document;
}

export const fileStore: FileStore = {
  async readText(path) {
    const file = new File(getRootDirectory(path), path);
    return file.exists ? decodeFile(file) : null;
  },

  async writeText(path, text) {
    const file = new File(getRootDirectory(path), path);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    if (Platform.OS === 'ios' && !path.startsWith(BACKED_UP_PREFIX)) {
      await requireCloudDriveModule().excludeFromBackup(file.parentDirectory.uri);
    }
    file.write(text);
  },

  async remove(path) {
    const file = new File(getRootDirectory(path), path);
    if (file.exists) file.delete();
  },

  async listNames(path) {
    const directory = new Directory(getRootDirectory(path), path);
    const entries = directory.exists ? directory.list() : [];
    return entries.filter((entry) => entry instanceof File).map((file) => file.name);
  },
};
