import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { formatWeekdayDate, type CalendarDate } from '@/lib/domain/dates';
import { useServices } from '@/lib/services/services';

import { Field, FieldBox, fieldStyles } from './Field';
import { Text } from './Text';
import type { ControlProps } from './TextField';
import { Touchable } from './Touchable';
import { useFieldScroll } from './use-field-scroll';

interface DateFieldProps<Values extends FieldValues, Output> extends ControlProps<Values, Output> {
  /** Called before the form takes `date`. */
  onPick?(date: CalendarDate): void;
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon = 'calendar-outline',
  onPick,
}: DateFieldProps<Values, Output>): ReactNode {
  const { DatePicker } = useServices();
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const handleLayout = useFieldScroll(ref, isOpen);
  const dateText = formatWeekdayDate(field.value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function changeDate(date: CalendarDate): void {
    onPick?.(date);
    field.onChange(date);
  }

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} onLayout={handleLayout}>
      <Touchable aria-label={`${label}, ${dateText}`} aria-expanded={isOpen} onPress={togglePicker}>
        <FieldBox icon={icon} isFocused={isOpen} hasError={fieldState.invalid}>
          <Text style={fieldStyles.input}>{dateText}</Text>
        </FieldBox>
      </Touchable>
      {isOpen && (
        <DatePicker
          label={label}
          value={field.value}
          onChange={changeDate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
