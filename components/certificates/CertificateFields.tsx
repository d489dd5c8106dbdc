import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Field } from '@/components/ui/Field';
import { PickerField } from '@/components/ui/PickerField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type {
  CertificateFields,
  CertificateInput,
} from '@/lib/domain/certificates/certificate-form';
import {
  CERTIFICATE_STATUS_LABELS,
  type CertificateSummary,
} from '@/lib/domain/certificates/certificates';
import { findOfferCode } from '@/lib/domain/certificates/offer-code';
import { certificateSchema } from '@/lib/domain/records';
import { findTier, formatTier } from '@/lib/domain/tiers';

export interface CertificateFieldsProps {
  form: UseFormReturn<CertificateInput, unknown, CertificateFields>;
  /** The certificate with the form's current offer code, expiry and status. */
  draft: CertificateSummary;
}

const STATUS_OPTIONS = certificateSchema.shape.status.options.map((value) => ({
  value,
  label: CERTIFICATE_STATUS_LABELS[value],
}));

export function TierField({ form, draft }: CertificateFieldsProps): ReactNode {
  const { control } = form;
  const tierId = useWatch({ control, name: 'tierId' });
  const codeTier = findTier(
    draft.tiers,
    findOfferCode(draft.certificate.offerCode)?.tierId ?? null,
  );
  const tierOptions = draft.tiers.map((tier) => ({
    value: tier.id,
    label: `${formatTier(tier)} · ${tier.id}`,
  }));
  if (tierId !== '' && !findTier(draft.tiers, tierId)) {
    tierOptions.push({ value: tierId, label: `Tier ${tierId}` });
  }

  return (
    <PickerField
      control={control}
      name="tierId"
      label="Tier"
      icon="ribbon-outline"
      placeholder="Not known"
      options={tierOptions}
      hint={
        codeTier && codeTier.id !== tierId
          ? `The offer code is for the ${formatTier(codeTier)}.`
          : undefined
      }
    />
  );
}

function getStatusHint({
  certificate: { status, booking },
}: CertificateSummary): string | undefined {
  if (booking && status !== 'booked')
    return 'Saving removes the booked sailing from this certificate.';
  return status === 'open' ? undefined : 'It stays in your timeline, with no more reminders.';
}

export function StatusFields({ form, draft }: CertificateFieldsProps): ReactNode {
  const { status, booking } = draft.certificate;
  return (
    <>
      <Field label="Status" hint={getStatusHint(draft)}>
        <SegmentedControl
          label="Status"
          options={STATUS_OPTIONS}
          value={status}
          onChange={(value) => form.setValue('status', value, { shouldDirty: true })}
        />
      </Field>
      {booking && status === 'booked' && (
        <TextField
          control={form.control}
          name="reservationNumber"
          label="Reservation number"
          icon="receipt-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}
