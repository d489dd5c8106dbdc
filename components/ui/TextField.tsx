import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Field, FieldBox, fieldStyles, INPUT_APPEARANCE } from './Field';
import type { IconName } from './Icon';

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  icon?: IconName;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  style,
  ...input
}: ControlProps<Values, Output> & TextInputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <FieldBox icon={icon} isFocused={isFocused} hasError={error !== undefined}>
        <TextInput
          {...INPUT_APPEARANCE}
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[fieldStyles.input, input.multiline && styles.multiline, style]}
          {...input}
        />
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
