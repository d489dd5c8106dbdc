import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';

import { Field, FieldBox, fieldStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import type { ControlProps } from './TextField';
import { Touchable } from './Touchable';
import { useFieldScroll } from './use-field-scroll';

interface PickerFieldProps<Values extends FieldValues, Output> extends ControlProps<
  Values,
  Output
> {
  /** The label of the empty string, which is the value for no selection. */
  placeholder: string;
  options: readonly { value: string; label: string }[];
}

/** On iOS a wheel unfolds below the field. Android's picker opens its own dialog when touched. */
export function PickerField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  icon,
  placeholder,
  options,
}: PickerFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const handleLayout = useFieldScroll(ref, isOpen);
  const selectedLabel = options.find(({ value }) => value === field.value)?.label;
  const isWheel = Platform.OS === 'ios';

  function toggleWheel(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  const box = (
    <FieldBox icon={icon} isFocused={isOpen} hasError={fieldState.invalid}>
      <Text style={[fieldStyles.input, selectedLabel === undefined && styles.placeholder]}>
        {selectedLabel ?? placeholder}
      </Text>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={colors.textMuted} />
    </FieldBox>
  );
  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={field.value}
      onValueChange={(value) => field.onChange(value)}
      itemStyle={styles.wheelItem}
      style={isWheel ? undefined : styles.coveredPicker}
    >
      {[{ value: '', label: placeholder }, ...options].map(({ value, label: optionLabel }) => (
        <Picker.Item key={value} value={value} label={optionLabel} />
      ))}
    </Picker>
  );

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message} onLayout={handleLayout}>
      {isWheel ? (
        <>
          <Touchable
            aria-label={`${label}, ${selectedLabel ?? placeholder}`}
            aria-expanded={isOpen}
            onPress={toggleWheel}
          >
            {box}
          </Touchable>
          {isOpen && picker}
        </>
      ) : (
        <View style={styles.stack}>
          {picker}
          <View aria-hidden style={styles.cover}>
            {box}
          </View>
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  placeholder: { color: colors.textMuted },
  wheelItem: { color: colors.text, fontSize: 19 },
  // The field covers the picker and lets touches through. A screen reader skips a transparent view.
  stack: { borderRadius: radii.control, overflow: 'hidden' },
  cover: { pointerEvents: 'none', backgroundColor: colors.background },
  coveredPicker: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.text,
    backgroundColor: colors.background,
  },
});
