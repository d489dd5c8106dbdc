import type { ReactNode } from 'react';

import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Screen } from '@/components/ui/Screen';

export default function ReminderSettingsRoute(): ReactNode {
  return (
    <Screen title="Reminder settings">
      <ReminderSettings />
    </Screen>
  );
}
