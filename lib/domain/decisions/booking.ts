import { z } from 'zod';

import { getDepartureId, type Offer, type Sailing, type Tier } from '../catalog';
import { reservationNumberSchema } from '../certificates/certificate-form';
import type { CertificateSummary } from '../certificates/certificates';
import { createCruise } from '../cruises/cruises';
import { addDays, type Timestamp } from '../dates';
import type { Certificate, Cruise } from '../records';
import { toDeparture } from '../sailings/saved';
import { listBonuses } from '../sailings/upgrade';
import { putRecord, type Change } from '../snapshots/changes';

export const bookingFormSchema = z.object({
  reservationNumber: reservationNumberSchema,
  isDepositPaid: z.boolean(),
});

export type BookingFields = z.output<typeof bookingFormSchema>;

/** What one open certificate gives on one sailing. */
export interface BookingOption {
  certificate: Certificate;
  sailing: Sailing;
  tier: Tier;
  offer: Offer;
}

/** Returns an option for each of `openCertificates` whose own chart and tier list `sailing`. */
export function listBookingOptions(
  sailing: Sailing,
  openCertificates: readonly CertificateSummary[],
): BookingOption[] {
  return openCertificates.flatMap(({ certificate, chart, expectedChartId, tiers, tier }) => {
    // A chart that stands in has another month's cabins, which the certificate does not promise.
    if (!tier || chart?.id !== sailing.chartId || chart.id !== expectedChartId) return [];
    const offer = sailing.offers[tiers.indexOf(tier)];
    return offer ? { certificate, sailing, tier, offer } : [];
  });
}

/** `$100 FreePlay and $50 onboard credit`, or null when the offer has neither. */
export function describeBonus(option: BookingOption): string | null {
  return listBonuses(option).join(' and ') || null;
}

interface BookingContext {
  cruises: readonly Cruise[];
  /** Used only when `cruises` does not have the departure yet. */
  newCruiseId: string;
  now: Timestamp;
}

/** Marks the certificate as booked with a copy of its promise, and adds the upcoming cruise. */
export function bookSailing(
  { certificate, sailing, tier, offer }: BookingOption,
  { reservationNumber, isDepositPaid }: BookingFields,
  { cruises, newCruiseId, now }: BookingContext,
): { changes: Change[]; cruiseId: string } {
  const existing = cruises.find((cruise) => getDepartureId(cruise) === getDepartureId(sailing));
  const cruiseId = existing?.id ?? newCruiseId;
  const booking = {
    departure: toDeparture(sailing),
    cabinType: offer.cabinType,
    guestCount: offer.guestCount,
    isGuarantee: offer.isGuarantee,
    freePlayUsd: isDepositPaid ? tier.freePlayUsd : null,
    onboardCreditUsd: isDepositPaid ? offer.onboardCreditUsd : null,
    reservationNumber,
    cruiseId,
  };
  const changes = [putRecord('certificates', { ...certificate, status: 'booked', booking })];
  if (!existing) {
    const { shipId, sailDate, nights } = sailing;
    const fields = { shipId, sailDate, disembarkDate: addDays(sailDate, nights), notes: '' };
    changes.push(putRecord('cruises', createCruise(cruiseId, fields, now)));
  }
  return { changes, cruiseId };
}
