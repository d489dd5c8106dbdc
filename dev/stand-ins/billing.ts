import type { Billing, Entitlement, PurchaseResult } from '@/lib/services/billing';
import type { Clock } from '@/lib/services/platform';

import { createEmitter } from './emitter';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

export const FREE_ENTITLEMENT: Entitlement = { plus: false, expiresAt: null };

export interface FakeBillingOptions {
  /** `unreachable` rejects every call; `stalled` never answers. */
  connection: 'online' | 'unreachable' | 'stalled';
  purchaseResult: PurchaseResult;
  /** What the store knows, which can differ from the app's cached copy. */
  entitlement: Entitlement;
}

export interface FakeBilling extends Billing, FakeBillingOptions {
  /** Completes a pending purchase. */
  grantPlus(): void;
  lapse(): void;
}

export function createFakeBilling(clock: Clock, options: Partial<FakeBillingOptions>): FakeBilling {
  const changes = createEmitter<Entitlement>();

  async function callStore<T>(getResult: () => T): Promise<T> {
    if (billing.connection === 'unreachable') throw new Error('Store is unreachable');
    return billing.connection === 'stalled' ? new Promise<T>(() => {}) : getResult();
  }

  function setEntitlement(entitlement: Entitlement): void {
    billing.entitlement = entitlement;
    changes.emit(entitlement);
  }

  const billing: FakeBilling = {
    connection: 'online',
    purchaseResult: 'purchased',
    entitlement: FREE_ENTITLEMENT,
    ...options,
    getPrice: () => callStore(() => '$19.99'),
    getEntitlement: () => callStore(() => billing.entitlement),
    restore: () => callStore(() => billing.entitlement),
    purchase: () =>
      callStore(() => {
        if (billing.purchaseResult === 'purchased') billing.grantPlus();
        return billing.purchaseResult;
      }),
    openManagement: () => callStore(() => billing.lapse()),
    onEntitlementChange: changes.subscribe,
    grantPlus: () => setEntitlement({ plus: true, expiresAt: clock.getNow() + YEAR_MS }),
    lapse: () => setEntitlement(FREE_ENTITLEMENT),
  };
  return billing;
}
