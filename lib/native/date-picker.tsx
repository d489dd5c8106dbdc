import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import { toCalendarDate, toLocalTimestamp, type CalendarDate } from '@/lib/domain/dates';
import type { DatePickerProps } from '@/lib/services/native-views';

// Every day has a noon; daylight saving skips midnight in some time zones.
function toLocalNoon(date: CalendarDate): Date {
  return new Date(toLocalTimestamp(date, 12));
}

/** Stays open after a change, because choosing a month or a year also changes the date. */
export function InlineDatePicker({ label, value, onChange }: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="date"
      display="inline"
      themeVariant="dark"
      accentColor={colors.accent}
      value={toLocalNoon(value)}
      onValueChange={(_event, date) => onChange(toCalendarDate(date.getTime()))}
      style={styles.calendar}
    />
  );
}

/** Opens once on mount. The library's component reopens the dialog whenever a callback changes. */
export function DialogDatePicker({ value, onChange, onClose }: DatePickerProps): null {
  const handleSelection = useEffectEvent((date: Date) => {
    onChange(toCalendarDate(date.getTime()));
    onClose();
  });
  const handleDismissal = useEffectEvent(() => onClose());
  const getInitialDate = useEffectEvent(() => toLocalNoon(value));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: getInitialDate(),
      onValueChange: (_event, date) => handleSelection(date),
      onDismiss: () => handleDismissal(),
      onError: () => handleDismissal(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
