import type { LockScreenState } from '@/lib/domain/lock-screen';

export interface LockScreen {
  /** Updates the widgets and the live activity or ongoing notification; null clears them. */
  apply(state: LockScreenState | null): Promise<void>;
}
