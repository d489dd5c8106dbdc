import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, IconTile } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, spacing } from '@/constants/theme';
import { countDays, formatTime, formatWeekdayDate, type CalendarDate } from '@/lib/domain/dates';
import { formatCount } from '@/lib/domain/format';
import type { Reminder } from '@/lib/domain/reminder';
import { useNotificationPermission } from '@/lib/records/notification-permission';
import { useNow, useToday } from '@/lib/services/time';

import { REMINDER_APPEARANCES } from './reminder-kinds';

function ReminderRow({ reminder }: { reminder: Reminder }): ReactNode {
  const hasPassed = reminder.fireAt <= useNow();
  const isBlocked = useNotificationPermission().status !== 'granted';
  const appearance = REMINDER_APPEARANCES[reminder.kind];
  const color = hasPassed || isBlocked ? colors.textSecondary : appearance.color;
  const blockedNote = isBlocked ? ' · Won’t arrive' : '';
  return (
    <Touchable onPress={() => router.navigate(reminder.route as Href)} style={styles.row}>
      <IconTile name={appearance.icon} color={color} />
      <View style={styles.text}>
        <Text variant="label" color={color}>
          {formatTime(reminder.fireAt)}
          {hasPassed ? ' · Earlier today' : blockedNote}
        </Text>
        <Text variant="bodyStrong">{reminder.title}</Text>
        <Text variant="detail" color={colors.textSecondary}>
          {reminder.body}
        </Text>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={18} color={colors.textMuted} />
      </View>
    </Touchable>
  );
}

interface ReminderDayProps {
  date: CalendarDate;
  reminders: readonly Reminder[];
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
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingRight: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  chevron: { alignSelf: 'center' },
});
