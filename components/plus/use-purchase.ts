import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { cacheEntitlement } from '@/lib/records/entitlement';
import { useAwaitWrite } from '@/lib/records/hooks';
import { useStorage } from '@/lib/records/storage';
import { useServices } from '@/lib/services/services';

export type PurchaseNotice = 'unreachable' | 'failed' | 'pending' | 'nothing_to_restore';

export interface Purchase {
  /** The store's yearly price; undefined while it loads and when the store is unreachable. */
  price: string | undefined;
  isLoadingPrice: boolean;
  notice: PurchaseNotice | null;
  /** True while the store's purchase or restore flow is open. */
  isBusy: boolean;
  retryPrice(): Promise<unknown>;
  subscribe(): Promise<void>;
  restore(): Promise<void>;
}

/** The paywall's calls to the store. Success shows as a change of `useIsPlus()`. */
export function usePurchase(): Purchase {
  const { billing } = useServices();
  const storage = useStorage();
  const awaitWrite = useAwaitWrite();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const priceQuery = useQuery({
    queryKey: ['plus-price'],
    queryFn: () => billing.getPrice(),
    networkMode: 'always',
    retry: false,
    gcTime: 0,
  });

  async function runFlow(
    flow: () => Promise<PurchaseNotice | null>,
    failureNotice: PurchaseNotice,
  ): Promise<void> {
    setNotice(null);
    setIsBusy(true);
    setNotice(await flow().catch(() => failureNotice));
    setIsBusy(false);
  }

  async function purchasePlus(): Promise<PurchaseNotice | null> {
    const result = await billing.purchase();
    if (result !== 'purchased') return result === 'pending' ? 'pending' : null;
    // The entitlement watcher has queued its write; an update that changes nothing waits for it.
    await storage.preferencesStore.update((preferences) => preferences);
    return storage.preferencesStore.getState().entitlement.plus ? null : 'failed';
  }

  async function restorePlus(): Promise<PurchaseNotice | null> {
    const entitlement = await billing.restore();
    await awaitWrite(cacheEntitlement(storage, entitlement));
    return entitlement.plus ? null : 'nothing_to_restore';
  }

  return {
    price: priceQuery.data,
    isLoadingPrice: priceQuery.isPending,
    notice: notice ?? (priceQuery.isError ? 'unreachable' : null),
    isBusy,
    retryPrice() {
      setNotice(null);
      return priceQuery.refetch();
    },
    subscribe: () => runFlow(purchasePlus, 'failed'),
    restore: () => runFlow(restorePlus, 'unreachable'),
  };
}
