import type { ReactNode } from 'react';

import { NextChartCard } from '@/components/reminders/NextChartCard';
import { ReminderDay } from '@/components/reminders/ReminderDay';
import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { useReminders } from '@/components/reminders/use-reminders';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { MAX_PENDING_REMINDERS } from '@/lib/domain/reminder';
import { groupRemindersByDate } from '@/lib/domain/reminder-schedule';
import { usePreferences } from '@/lib/records/hooks';

export default function RemindersRoute(): ReactNode {
  const reminders = useReminders();
  const hasDisabledKinds = usePreferences(
    (preferences) => preferences.disabledReminderKinds.length > 0,
  );

  return (
    <Screen title="Reminders">
      <ReminderWarning />
      <NextChartCard />
      {reminders.length > MAX_PENDING_REMINDERS && (
        <Banner
          title={`Your phone holds the next ${MAX_PENDING_REMINDERS}`}
          message="Later reminders are set each time you open Tidemark."
        />
      )}
      {groupRemindersByDate(reminders).map(([date, dayReminders]) => (
        <ReminderDay key={date} date={date} reminders={dayReminders} />
      ))}
      {reminders.length === 0 && (
        <EmptyState
          icon="notifications-outline"
          title="Nothing coming up"
          message={
            hasDisabledKinds
              ? 'Some reminders are switched off. You can turn them on in Settings.'
              : 'Add a cruise to be reminded to redeem your points and book your certificate.'
          }
        />
      )}
    </Screen>
  );
}
