import type { Timestamp } from './dates';

export const REMINDER_KINDS = [
  'cert_10d',
  'cert_4d',
  'cert_deadline',
  'redeem_afternoon',
  'redeem_evening',
  'chart_drop',
] as const;

export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  /** Stable for one kind and target, so that scheduling it again replaces it. */
  id: string;
  kind: ReminderKind;
  targetId: string;
  fireAt: Timestamp;
  title: string;
  body: string;
  /** The in-app path that a press opens, such as `/cruises/42`. */
  route: string;
}
