import type { FileStore } from '@/lib/services/file-store';

const HISTORY_PATH = 'device/pressed-notifications';
const MAX_KEY_COUNT = 200;

/** The keys of the most recently pressed notifications, kept across launches. */
export interface PressHistory {
  hasKey(key: string): Promise<boolean>;
  addKey(key: string): Promise<void>;
}

export function createPressHistory(fileStore: FileStore): PressHistory {
  async function loadKeys(): Promise<string[]> {
    return (await fileStore.readText(HISTORY_PATH))?.split('\n') ?? [];
  }

  return {
    hasKey: async (key) => (await loadKeys()).includes(key),
    async addKey(key) {
      const keys = [...(await loadKeys()), key].slice(-MAX_KEY_COUNT);
      await fileStore.writeText(HISTORY_PATH, keys.join('\n'));
    },
  };
}
