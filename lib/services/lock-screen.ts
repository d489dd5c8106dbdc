import type { LockScreenState } from '@/lib/domain/lock-screen';

export interface LockScreen {
  /**
   * Updates the widgets and the live activity or ongoing notification; null clears them. Call it
   * on every foreground, also with an unchanged `state`: iOS ends a live activity after 8 hours.
   */
  apply(state: LockScreenState | null): Promise<void>;
}
