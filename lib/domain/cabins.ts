import { formatCount } from './format';

/** Ordered from the lowest grade to the highest. */
export const CABIN_TYPES = ['interior', 'oceanview', 'balcony', 'junior_suite', 'suite'] as const;

export type CabinType = (typeof CABIN_TYPES)[number];

export const CABIN_LABELS: Record<CabinType, string> = {
  interior: 'Interior',
  oceanview: 'Ocean View',
  balcony: 'Balcony',
  junior_suite: 'Junior Suite',
  suite: 'Suite',
};

/** Returns -1 for no cabin, which ranks below every cabin type. */
export function getCabinRank(cabinType: CabinType | null | undefined): number {
  return cabinType ? CABIN_TYPES.indexOf(cabinType) : -1;
}

/** `guestCount` is null when the flyer omits it. */
export function formatGuests(guestCount: number | null): string {
  return guestCount === null ? 'Guests not stated' : formatCount(guestCount, 'guest');
}

/** `Balcony for 2 guests`, or `Balcony` when the flyer omits the guests. */
export function formatCabinOffer(offer: {
  cabinType: CabinType;
  guestCount: number | null;
}): string {
  const cabin = CABIN_LABELS[offer.cabinType];
  return offer.guestCount === null ? cabin : `${cabin} for ${formatGuests(offer.guestCount)}`;
}
