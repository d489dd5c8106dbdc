import type { ReactNode } from 'react';

import { ReminderWarning } from '@/components/reminders/ReminderWarning';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { getDefaultExpiry, type CertificateSummary } from '@/lib/domain/certificates/certificates';
import { formatShortDate, formatTime } from '@/lib/domain/dates';
import {
  createCertificateReminders,
  type DatedReminder,
} from '@/lib/domain/reminders/reminder-schedule';
import { usePreferences } from '@/lib/records/hooks';
import { useNotificationPermission } from '@/lib/records/notification-permission';
import { useNow } from '@/lib/services/time';

import type { CertificateFieldsProps } from './CertificateFields';

function getExpiryHint(draft: CertificateSummary, reminders: DatedReminder[]): string | undefined {
  if (draft.status === 'expired') return 'This date has passed, so it shows as expired.';
  if (draft.status !== 'open' || !reminders[0]) return undefined;
  const dates = reminders.map(({ date }) => formatShortDate(date)).join(' and ');
  return `Reminders: ${dates} at ${formatTime(reminders[0].fireAt)}.`;
}

export function DeadlineFields({ form, draft }: CertificateFieldsProps): ReactNode {
  const now = useNow();
  const isPermitted = useNotificationPermission().status === 'granted';
  const disabledKinds = usePreferences((preferences) => preferences.disabledReminderKinds);
  const reminders = createCertificateReminders(draft).filter(
    ({ kind, fireAt }) => isPermitted && fireAt > now && !disabledKinds.includes(kind),
  );
  const defaultExpiry = draft.cruise ? getDefaultExpiry(draft.cruise) : draft.expiresOn;

  return (
    <>
      <DateField
        control={form.control}
        name="expiresOn"
        label="Book by"
        hint={getExpiryHint(draft, reminders)}
      />
      {draft.expiresOn !== defaultExpiry && (
        <Button
          label={`Use the usual date, ${formatShortDate(defaultExpiry)}`}
          icon="arrow-undo-outline"
          variant="secondary"
          isCompact
          onPress={() =>
            form.setValue('expiresOn', defaultExpiry, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
      {draft.status === 'open' && <ReminderWarning isCompact />}
    </>
  );
}
