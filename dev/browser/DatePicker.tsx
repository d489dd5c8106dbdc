import type { ReactNode } from 'react';

import { isCalendarDate } from '@/lib/domain/dates';
import type { DatePickerProps } from '@/lib/services/native-views';

export function BrowserDatePicker({ label, value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      autoFocus
      type="date"
      aria-label={`${label} picker`}
      defaultValue={value}
      onChange={({ target }) => isCalendarDate(target.value) && onChange(target.value)}
      style={{ colorScheme: 'dark', fontSize: 17, padding: 12, borderRadius: 14, border: 0 }}
    />
  );
}
