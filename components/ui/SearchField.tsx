import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { fieldStyles, INPUT_APPEARANCE } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onFocus' | 'onBlur'> {
  label: string;
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, ...input }: SearchFieldProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon name="search" size={18} color={colors.textMuted} />
      <TextInput
        {...INPUT_APPEARANCE}
        {...input}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[fieldStyles.input, styles.input]}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color={colors.textMuted}
          onPress={() => input.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
