import type { Timestamp } from '@/lib/domain/dates';

import type { Unsubscribe } from './platform';

export interface Entitlement {
  plus: boolean;
  /** For display only, and always null on Android. It never revokes Plus. */
  expiresAt: Timestamp | null;
}

export type PurchaseResult = 'purchased' | 'pending' | 'cancelled';

/** Every method that returns a promise rejects when the store is unreachable. */
export interface Billing {
  /** Resolves to the store's localized yearly price, such as `$19.99`. */
  getPrice(): Promise<string>;
  /**
   * Queries the store without prompting the user. Call it on every foreground: on Android it also
   * retries the acknowledgement without which Google refunds a purchase.
   */
  getEntitlement(): Promise<Entitlement>;
  /** A `purchased` result also reaches the `onEntitlementChange` listeners. */
  purchase(): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  /** Opens the store's page for managing the subscription. */
  openManagement(): Promise<void>;
  onEntitlementChange(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
