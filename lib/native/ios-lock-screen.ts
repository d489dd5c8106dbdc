import { AppState } from 'react-native';

import type { LockScreen } from '@/lib/services/lock-screen';
import { requireLockScreenModule } from '@/modules/lock-screen';

export function createIosLockScreen(): LockScreen {
  const lockScreen = requireLockScreenModule();
  return {
    async apply(state) {
      const entries = state?.entries ?? [];
      await lockScreen.setWidgetEntries(JSON.stringify(entries));

      const [todayEntry] = entries;
      if (todayEntry?.phase !== 'active') {
        await lockScreen.endActivities();
      } else if (AppState.currentState === 'background') {
        await lockScreen.updateActivities(JSON.stringify(todayEntry));
      } else {
        // An update would not extend the 8 hours after which iOS ends a live activity.
        await lockScreen.restartActivity(JSON.stringify(todayEntry));
      }
    },
  };
}
