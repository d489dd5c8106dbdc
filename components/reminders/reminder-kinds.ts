import type { IconName } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import type { ReminderKind } from '@/lib/domain/reminder';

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
    subtitle: 'Each certificate, 9:00 AM',
  },
  cert_4d: {
    icon: 'ticket',
    color: colors.danger,
    title: '4 days to book',
    subtitle: 'Each certificate, 9:00 AM',
  },
  cert_deadline: {
    icon: 'alarm',
    color: colors.danger,
    title: 'Last day to book',
    subtitle: 'Only for a certificate added late, 9:00 AM',
  },
  redeem_afternoon: {
    icon: 'sunny',
    color: colors.success,
    title: 'Redeem: afternoon',
    subtitle: 'Last full day, 3:00 PM',
  },
  redeem_evening: {
    icon: 'moon',
    color: colors.success,
    title: 'Redeem: evening',
    subtitle: 'Last full day, 8:00 PM',
  },
  chart_drop: {
    icon: 'calendar',
    color: colors.accent,
    title: 'New reward chart',
    subtitle: 'The day it’s due, 8:00 AM',
  },
};
