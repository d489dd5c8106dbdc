import { useCatalog } from '@/lib/catalog/hooks';
import { listReminders, type DatedReminder } from '@/lib/domain/reminders/reminder-schedule';
import { usePreferences, useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

export function useReminders(): DatedReminder[] {
  const records = useRecords((allRecords) => allRecords);
  const disabledKinds = usePreferences((preferences) => preferences.disabledReminderKinds);
  return listReminders(records, useCatalog(), disabledKinds, useToday());
}
