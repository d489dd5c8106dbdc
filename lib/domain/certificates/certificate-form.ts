import { z } from 'zod';

import type { CruiseSummary } from '../cruises/cruise-summary';
import { formatDate, type Timestamp } from '../dates';
import { formatUsd } from '../format';
import { certificateSchema, type Certificate, type Cruise } from '../records';
import { getDefaultExpiry, type CertificateSummary } from './certificates';
import { findOfferCode, normalizeOfferCode } from './offer-code';

const MAX_VALUE_USD = 1_000_000;
const MAX_CODE_LENGTH = 100;

const CURRENCY_PATTERN = /^(?:USD|US\$|\$)|(?:USD|DOLLARS?|\$)$/g;
const DECIMAL_POINT_PATTERN = /^(?:\d+|[1-9]\d{0,2}(?:,\d{3})+)(?:\.\d{0,2})?$/;
// A keypad in some regions has only a comma. With fewer digits, `1,20` may be a mistyped `1,200`.
const DECIMAL_COMMA_PATTERN = /^(?:\d{3,}|[1-9]\d{0,2}(?:\.\d{3})+),\d{1,2}$/;

function parseUsd(text: string, context: z.RefinementCtx): number | null {
  if (text.trim() === '') return null;
  const amount = text.toUpperCase().replace(/\s/g, '').replace(CURRENCY_PATTERN, '');
  if (DECIMAL_POINT_PATTERN.test(amount)) return Number(amount.replaceAll(',', ''));
  if (DECIMAL_COMMA_PATTERN.test(amount)) {
    return Number(amount.replaceAll('.', '').replace(',', '.'));
  }

  const message = /^\d[\d.,]*$/.test(amount)
    ? `It’s unclear where the cents start in ${amount}. Write it like 1200 or 1200.50.`
    : 'Enter a dollar amount, like 1,200, or leave it empty.';
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
}

const codeSchema = z.string().max(MAX_CODE_LENGTH, `Use ${MAX_CODE_LENGTH} characters or fewer.`);

export const reservationNumberSchema = z.string().trim().pipe(codeSchema);

const certificateFieldsSchema = z.object({
  value: z
    .string()
    .transform(parseUsd)
    .pipe(
      z
        .number()
        .max(MAX_VALUE_USD, `Enter ${formatUsd(MAX_VALUE_USD)} or less.`)
        .nullable(),
    ),
  offerCode: z.string().transform(normalizeOfferCode).pipe(codeSchema),
  tierId: z.string().transform((tierId) => (tierId === '' ? null : tierId)),
  expiresOn: certificateSchema.shape.expiresOn,
  status: certificateSchema.shape.status,
  reservationNumber: reservationNumberSchema,
});

export type CertificateInput = z.input<typeof certificateFieldsSchema>;
export type CertificateFields = z.output<typeof certificateFieldsSchema>;

/** `cruise` is null when it is deleted. */
export function createCertificateFormSchema(
  cruise: Cruise | null,
): z.ZodEffects<typeof certificateFieldsSchema> {
  return certificateFieldsSchema.superRefine(({ expiresOn }, context) => {
    if (!cruise || expiresOn >= cruise.sailDate) return;
    const message = `That’s before the cruise sails on ${formatDate(cruise.sailDate)}.`;
    context.addIssue({ code: 'custom', path: ['expiresOn'], message });
  });
}

/** An unsaved certificate, prefilled from its cruise. A confirmed code keeps its own tier. */
export function createCertificate(
  id: string,
  { cruise, effectiveTier }: CruiseSummary,
  now: Timestamp,
): Certificate {
  return {
    id,
    updatedAt: now,
    cruiseId: cruise.id,
    value: null,
    offerCode: cruise.offerCode ?? '',
    tierId: cruise.confirmedTierId ?? effectiveTier?.id ?? null,
    expiresOn: getDefaultExpiry(cruise),
    isExpiryEdited: false,
    status: 'open',
    createdAt: now,
    booking: null,
  };
}

/** `prefilledCode` replaces the offer code, and the tier if it names one. */
export function toCertificateInput(
  { certificate, expiresOn }: CertificateSummary,
  prefilledCode?: string,
): CertificateInput {
  return {
    value: certificate.value === null ? '' : formatUsd(certificate.value),
    offerCode: prefilledCode ?? certificate.offerCode,
    tierId: findOfferCode(prefilledCode ?? '')?.tierId ?? certificate.tierId ?? '',
    expiresOn,
    status: certificate.status,
    reservationNumber: certificate.booking?.reservationNumber ?? '',
  };
}

/** Reopening or dismissing clears the booking. An expiry on the default date follows the cruise. */
export function applyCertificateFields(
  { certificate, cruise }: Pick<CertificateSummary, 'certificate' | 'cruise'>,
  { reservationNumber, ...fields }: CertificateFields,
): Certificate {
  const { booking } = certificate;
  return {
    ...certificate,
    ...fields,
    isExpiryEdited: cruise === null || fields.expiresOn !== getDefaultExpiry(cruise),
    booking: booking && fields.status === 'booked' ? { ...booking, reservationNumber } : null,
  };
}
