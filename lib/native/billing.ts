import { Linking, Platform } from 'react-native';

import type { Billing, Entitlement } from '@/lib/services/billing';
import { requireBillingModule, type StoreSubscription } from '@/modules/billing';

export interface BillingOptions {
  productId: string;
  androidPackage: string;
}

function toEntitlement({ status, expiresAt }: StoreSubscription): Entitlement {
  return { plus: status === 'purchased', expiresAt: expiresAt ?? null };
}

function getManagementUrl({ productId, androidPackage }: BillingOptions): string {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const query = new URLSearchParams({ sku: productId, package: androidPackage });
  return `https://play.google.com/store/account/subscriptions?${query}`;
}

export function createBilling(options: BillingOptions): Billing {
  const { productId } = options;
  const store = requireBillingModule();
  const listeners = new Set<(entitlement: Entitlement) => void>();

  function notifyListeners(entitlement: Entitlement): void {
    listeners.forEach((listener) => listener(entitlement));
  }

  // The store's cache misses a renewal that happened while the phone was offline. An absent
  // subscription therefore counts only when the store also answers a price request.
  async function confirmEntitlement(subscription: StoreSubscription): Promise<Entitlement> {
    if (subscription.status !== 'purchased') await store.getPrice(productId);
    return toEntitlement(subscription);
  }

  async function getEntitlement(): Promise<Entitlement> {
    return confirmEntitlement(await store.getSubscription(productId));
  }

  store.addListener('onPurchasesChange', () => {
    // An unreachable store changes nothing; the next foreground queries it again.
    getEntitlement().then(notifyListeners, () => undefined);
  });

  return {
    getPrice: () => store.getPrice(productId),
    getEntitlement,
    async purchase() {
      const subscription = await store.purchase(productId);
      if (subscription.status === 'none') {
        throw new Error(`The purchase flow ended without a purchase of productId=${productId}`);
      }
      if (subscription.status === 'purchased') notifyListeners(toEntitlement(subscription));
      return subscription.status;
    },
    restore: async () => confirmEntitlement(await store.restore(productId)),
    openManagement: () => Linking.openURL(getManagementUrl(options)),
    onEntitlementChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
