import { CABIN_TYPES, type CabinType } from '../cabins';
import type { Sailing } from '../catalog';

export interface CabinCount {
  cabinType: CabinType;
  count: number;
}

/** Counts the sailings of the tier at `tierIndex` by cabin, leaving out cabins that it lacks. */
export function countCabins(sailings: readonly Sailing[], tierIndex: number): CabinCount[] {
  const counts = { interior: 0, oceanview: 0, balcony: 0, junior_suite: 0, suite: 0 };
  for (const { offers } of sailings) {
    const offer = offers[tierIndex];
    if (offer) counts[offer.cabinType] += 1;
  }
  return CABIN_TYPES.map((cabinType) => ({ cabinType, count: counts[cabinType] })).filter(
    ({ count }) => count > 0,
  );
}
