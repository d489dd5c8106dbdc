import { z } from 'zod';

import { timestampSchema } from '@/lib/domain/records';
import { REMINDER_KINDS } from '@/lib/domain/reminders/reminder';

/** State of this installation alone. It is neither synced nor backed up. */
export const preferencesSchema = z.object({
  hasOnboarded: z.boolean().default(false),
  hasRequestedNotifications: z.boolean().default(false),
  disabledReminderKinds: z.array(z.enum(REMINDER_KINDS)).default([]),
  isLockScreenEnabled: z.boolean().default(true),
  entitlement: z
    .object({ plus: z.boolean(), expiresAt: timestampSchema.nullable() })
    .default({ plus: false, expiresAt: null }),
  hasHadPlus: z.boolean().default(false),
  /** A shared link whose filters wait for onboarding, for Plus or for the chart to load. */
  pendingLink: z.object({ url: z.string(), hasOfferedPlus: z.boolean() }).nullable().default(null),
  lastSyncedAt: timestampSchema.nullable().default(null),
});

export type Preferences = z.infer<typeof preferencesSchema>;
