import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { formatDateTime } from '@/lib/domain/dates';
import { REMINDER_KINDS, type ReminderKind } from '@/lib/domain/reminders/reminder';
import { useAwaitWrite, usePreferences } from '@/lib/records/hooks';
import { useNotificationPermission } from '@/lib/records/notification-permission';
import { useStorage } from '@/lib/records/storage';
import { useNow } from '@/lib/services/time';

import { REMINDER_APPEARANCES } from './reminder-kinds';
import { ReminderWarning } from './ReminderWarning';
import { useReminders } from './use-reminders';

function UpcomingRemindersRow(): ReactNode {
  const now = useNow();
  const { status } = useNotificationPermission();
  const next = useReminders().find(({ fireAt }) => fireAt > now);
  const nextText = next ? `Next: ${formatDateTime(next.fireAt)}` : 'Nothing coming up';
  return (
    <ListRow
      icon="notifications"
      title="Upcoming reminders"
      subtitle={status === 'granted' ? nextText : 'Notifications are off'}
      onPress={() => router.navigate('/reminders')}
    />
  );
}

export function ReminderSettings(): ReactNode {
  const { preferencesStore } = useStorage();
  const awaitWrite = useAwaitWrite();
  const disabledKinds = usePreferences((preferences) => preferences.disabledReminderKinds);

  function setKindEnabled(kind: ReminderKind, isEnabled: boolean): void {
    void awaitWrite(
      preferencesStore.update((current) => {
        const others = current.disabledReminderKinds.filter((other) => other !== kind);
        return { ...current, disabledReminderKinds: isEnabled ? others : [...others, kind] };
      }),
    );
  }

  return (
    <Section title="Reminders" footnote="Reminders are free, and arrive without a connection.">
      <ReminderWarning />
      <ListGroup>
        <UpcomingRemindersRow />
        {REMINDER_KINDS.map((kind) => {
          const { color, ...content } = REMINDER_APPEARANCES[kind];
          return (
            <SwitchRow
              key={kind}
              {...content}
              iconColor={color}
              value={!disabledKinds.includes(kind)}
              onChange={(isEnabled) => setKindEnabled(kind, isEnabled)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
