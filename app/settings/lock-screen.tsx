import type { ReactNode } from 'react';

import { LockScreenSettings } from '@/components/lock-screen/LockScreenSettings';
import { Screen } from '@/components/ui/Screen';

export default function LockScreenSettingsRoute(): ReactNode {
  return (
    <Screen title="Lock screen">
      <LockScreenSettings />
    </Screen>
  );
}
