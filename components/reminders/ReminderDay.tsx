import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useIsLargeText } from '@/components/ui/use-is-large-text';
import { colors } from '@/constants/theme';
import { countDays, formatTime, formatWeekdayDate, type CalendarDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import type { DatedReminder } from '@/lib/domain/reminders/reminder-schedule';
import { useNotificationPermission } from '@/lib/records/notification-permission';
import { useNow, useToday } from '@/lib/services/time';

import { REMINDER_APPEARANCES } from './reminder-kinds';
import { useOpenRoute } from './use-open-route';

function ReminderRow({ reminder }: { reminder: DatedReminder }): ReactNode {
  const openRoute = useOpenRoute();
  const isLargeText = useIsLargeText();
  const hasPassed = reminder.fireAt <= useNow();
  const isBlocked = useNotificationPermission().status !== 'granted';
  const isMuted = hasPassed || isBlocked;
  const { icon, color } = REMINDER_APPEARANCES[reminder.kind];
  const time = (
    <View style={!isLargeText && styles.time}>
      <Text variant="label" color={isMuted ? colors.textMuted : colors.text} isTabular>
        {formatTime(reminder.fireAt)}
      </Text>
      {isMuted && (
        <Text variant="caption" color={hasPassed ? colors.textMuted : colors.warning}>
          {hasPassed ? 'Passed' : 'Off'}
        </Text>
      )}
    </View>
  );
  return (
    <ListRow
      icon={icon}
      iconColor={isMuted ? colors.textSecondary : color}
      title={reminder.title}
      subtitle={reminder.subject}
      value={time}
      trailing={false}
      onPress={() => openRoute(reminder.route)}
    />
  );
}

interface ReminderDayProps {
  date: CalendarDate;
  reminders: readonly DatedReminder[];
}

export function ReminderDay({ date, reminders }: ReminderDayProps): ReactNode {
  const dayCount = countDays(useToday(), date);
  const dayName = ['Today', 'Tomorrow'][dayCount];
  return (
    <Section
      title={dayName ?? formatWeekdayDate(date)}
      detail={dayName ? undefined : `In ${formatCount(dayCount, 'day')}`}
    >
      <ListGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  time: { alignItems: 'flex-end' },
});
