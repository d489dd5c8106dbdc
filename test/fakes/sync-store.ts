import type { SyncStore } from '@/lib/services/sync-store';

export function createFakeSyncStore(): SyncStore {
  const files = new Map<string, string>();
  return {
    kind: 'icloud',
    read: async () =>
      [...files].map(([name, text]) => ({ name, isOwn: name === 'own', status: 'ready', text })),
    write: async (text) => void files.set('own', text),
    remove: async (name) => void files.delete(name),
  };
}
