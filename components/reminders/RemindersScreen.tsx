import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { MAX_PENDING_REMINDERS } from '@/lib/domain/reminders/reminder';
import { groupRemindersByDate } from '@/lib/domain/reminders/reminder-schedule';
import { usePreferences } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

import { NextChartCard } from './NextChartCard';
import { ReminderDay } from './ReminderDay';
import { ReminderWarning } from './ReminderWarning';
import { useReminders } from './use-reminders';

function NoReminders(): ReactNode {
  const hasDisabledKinds = usePreferences(
    (preferences) => preferences.disabledReminderKinds.length > 0,
  );
  const nextStep = hasDisabledKinds
    ? {
        message: 'Some reminders are switched off.',
        action: {
          label: 'Choose reminders',
          onPress: () => router.navigate('/settings/reminders'),
        },
      }
    : {
        message: 'Add a cruise to be reminded to redeem your points and book your certificate.',
        action: { label: 'Add a cruise', onPress: () => router.navigate('/cruise-form') },
      };
  return <EmptyState icon="notifications-outline" title="Nothing coming up" {...nextStep} />;
}

export function RemindersScreen(): ReactNode {
  const reminders = useReminders();
  const today = useToday();
  const todayReminders = reminders.filter(({ date }) => date === today);
  const laterDays = groupRemindersByDate(reminders.filter(({ date }) => date !== today));

  return (
    <Screen title="Reminders">
      <ReminderWarning />
      {todayReminders.length > 0 && <ReminderDay date={today} reminders={todayReminders} />}
      <NextChartCard />
      {reminders.length > MAX_PENDING_REMINDERS && (
        <Banner
          title={`Your phone holds the next ${MAX_PENDING_REMINDERS}`}
          message="Later reminders are set each time you open Tidemark."
        />
      )}
      {laterDays.map(([date, dayReminders]) => (
        <ReminderDay key={date} date={date} reminders={dayReminders} />
      ))}
      {reminders.length === 0 && <NoReminders />}
    </Screen>
  );
}
