import type { IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { ReminderKind } from '@/lib/domain/reminders/reminder';

interface ReminderAppearance {
  icon: IconName;
  color: string;
  /** The title and subtitle of the kind's toggle in Settings. */
  title: string;
  subtitle: string;
}

export const REMINDER_APPEARANCES: Record<ReminderKind, ReminderAppearance> = {
  cert_10d: {
    icon: 'ticket',
    color: colors.warning,
    title: '10 days to book',
    subtitle: '9:00 AM, each certificate',
  },
  cert_4d: {
    icon: 'ticket',
    color: colors.danger,
    title: '4 days to book',
    subtitle: '9:00 AM, each certificate',
  },
  cert_deadline: {
    icon: 'alarm',
    color: colors.danger,
    title: 'Last day to book',
    subtitle: '9:00 AM, only for a certificate added late',
  },
  redeem_afternoon: {
    icon: 'sunny',
    color: colors.success,
    title: 'Redeem: afternoon',
    subtitle: '3:00 PM, last full day',
  },
  redeem_evening: {
    icon: 'moon',
    color: colors.success,
    title: 'Redeem: evening',
    subtitle: '8:00 PM, last full day',
  },
  chart_drop: {
    icon: 'calendar',
    color: colors.accent,
    title: 'New reward chart',
    subtitle: '8:00 AM, the day it’s due',
  },
};
