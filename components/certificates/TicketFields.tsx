import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { OFFER_CODE_INPUT } from '@/components/offer-codes/offer-code-input';
import { FieldError, INPUT_APPEARANCE } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { colors, fonts, sizes, spacing, typography } from '@/constants/theme';
import { findOfferCode } from '@/lib/domain/certificates/offer-code';

import { getCertificateColor } from './certificate-colors';
import type { CertificateFieldsProps } from './CertificateFields';
import { Ticket, TicketHead, TicketStatus } from './Ticket';

interface TicketInputProps extends TextInputProps, Pick<CertificateFieldsProps, 'form'> {
  name: 'value' | 'offerCode';
  label: string;
}

function TicketInput({
  form,
  name,
  label,
  onChangeText,
  style,
  ...input
}: TicketInputProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [isFocused, setIsFocused] = useState(false);

  function changeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <>
      <Text variant="label" color={colors.textSecondary}>
        {label}
      </Text>
      <TextInput
        {...INPUT_APPEARANCE}
        {...input}
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, error && styles.invalid, style]}
      />
      {error?.message && <FieldError message={error.message} />}
    </>
  );
}

/** The value and offer code, typed onto the ticket itself. A full code also selects its tier. */
export function TicketFields({ form, draft }: CertificateFieldsProps): ReactNode {
  function selectCodeTier(offerCode: string): void {
    const tierId = findOfferCode(offerCode)?.tierId;
    if (tierId) form.setValue('tierId', tierId, { shouldDirty: true });
  }

  const stub = (
    <View style={styles.section}>
      <TicketHead>
        <TicketInput
          {...OFFER_CODE_INPUT}
          form={form}
          name="offerCode"
          onChangeText={selectCodeTier}
          maxFontSizeMultiplier={1.6}
          style={styles.code}
        />
      </TicketHead>
    </View>
  );

  return (
    <Ticket color={getCertificateColor(draft)} stub={stub}>
      <View style={styles.section}>
        <TicketHead status={<TicketStatus summary={draft} />}>
          <TicketInput
            form={form}
            name="value"
            label="Value (optional)"
            placeholder="Amount"
            keyboardType="decimal-pad"
            maxFontSizeMultiplier={1.2}
            style={styles.value}
          />
        </TicketHead>{' '}
      </View>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  section: { width: '100%', paddingVertical: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    padding: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderStrong,
    color: colors.text,
  },
  focused: { borderBottomColor: colors.accent },
  invalid: { borderBottomColor: colors.danger },
  value: { fontFamily: fonts.bold, fontSize: typography.title.fontSize },
  code: { fontFamily: fonts.semibold, fontSize: typography.heading.fontSize },
});
