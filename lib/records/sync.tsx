import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/lib/services/services';

import { useStorage } from './storage';
import { createSyncEngine, type SyncEngine } from './sync-engine';
import type { SyncResult } from './sync-run';

const SyncContext = createContext<SyncEngine | null>(null);

/** Runs sync in the background for as long as it is mounted. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const storage = useStorage();
  const [engine] = useState(() => createSyncEngine(services, storage));
  useEffect(() => engine.start(), [engine]);
  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncContext);
  if (!engine) throw new Error('useSyncEngine was called outside SyncProvider');
  return engine;
}

/** Null until the first run since launch has ended. */
export function useSyncResult(): SyncResult | null {
  return useStore(useSyncEngine().resultStore);
}
