import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import type { Entitlement } from '@/lib/services/billing';
import type { Unsubscribe } from '@/lib/services/platform';
import { useServices, type Services } from '@/lib/services/services';

import { usePreferences } from './hooks';
import { useStorage, type AppStorage } from './storage';

/** Reads the cached entitlement, so it gives the same answer offline. */
export function useIsPlus(): boolean {
  return usePreferences(({ entitlement }) => entitlement.plus);
}

export function cacheEntitlement(
  { preferencesStore }: AppStorage,
  entitlement: Entitlement,
): Promise<void> {
  return preferencesStore.update((current) =>
    shallow(current.entitlement, entitlement)
      ? current
      : { ...current, entitlement, hasHadPlus: current.hasHadPlus || entitlement.plus },
  );
}

/** Caches the store's answer now, on each foreground and on each change. */
function watchEntitlement(
  { billing, errorReporter, lifecycle }: Pick<Services, 'billing' | 'errorReporter' | 'lifecycle'>,
  storage: AppStorage,
): Unsubscribe {
  let answerCount = 0;

  function handleAnswer(entitlement: Entitlement): void {
    answerCount += 1;
    cacheEntitlement(storage, entitlement).catch(errorReporter.report);
  }

  async function refreshEntitlement(): Promise<void> {
    const initialAnswerCount = answerCount;
    // An unreachable store is normal at sea, and leaves the cached entitlement in place.
    const entitlement = await billing.getEntitlement().catch(() => null);
    // A query that started before a purchase must not revoke that purchase.
    if (entitlement && answerCount === initialAnswerCount) handleAnswer(entitlement);
  }

  const unsubscribers = [
    billing.onEntitlementChange(handleAnswer),
    lifecycle.onForeground(refreshEntitlement),
  ];
  void refreshEntitlement();
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}

/** Mount once, at the root. */
export function useEntitlementWatcher(): void {
  const services = useServices();
  const storage = useStorage();
  useEffect(() => watchEntitlement(services, storage), [services, storage]);
}
