import type { Timestamp } from '../dates';

export const REMINDER_KINDS = [
  'cert_10d',
  'cert_4d',
  'cert_deadline',
  'redeem_afternoon',
  'redeem_evening',
  'chart_drop',
] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** The local hour at which each kind fires. */
export const REMINDER_HOURS: Record<ReminderKind, number> = {
  cert_10d: 9,
  cert_4d: 9,
  cert_deadline: 9,
  redeem_afternoon: 15,
  redeem_evening: 20,
  chart_drop: 8,
};

/** Android's limit on pending notifications, which is below that of iOS. */
export const MAX_PENDING_REMINDERS = 50;

export interface Reminder {
  /** Stable for one kind, target and date, so that scheduling it again replaces it. */
  id: string;
  kind: ReminderKind;
  targetId: string;
  fireAt: Timestamp;
  title: string;
  body: string;
  /** The in-app path that a press opens, such as `/cruises/42`. */
  route: string;
}
