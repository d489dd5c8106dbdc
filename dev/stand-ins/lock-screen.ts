import type { LockScreenState } from '@/lib/domain/lock-screen';
import type { LockScreen } from '@/lib/services/lock-screen';

export interface FakeLockScreen extends LockScreen {
  state: LockScreenState | null;
}

export function createFakeLockScreen(): FakeLockScreen {
  const lockScreen: FakeLockScreen = {
    state: null,
    async apply(state) {
      lockScreen.state = state;
    },
  };
  return lockScreen;
}
