import { z } from 'zod';

import { findOfferCode } from '../certificates/offer-code';
import { addDays, toLocalTimestamp, type CalendarDate, type Timestamp } from '../dates';
import { formatNumber } from '../format';
import type { Cruise } from '../records';
import { putRecord, type Change } from '../snapshots/changes';
import { countNights, createCruise } from './cruises';
import { noteFieldSchema, optionalPointsFieldSchema } from './points-input';

const MAX_NIGHTS = 60;
const DEFAULT_NIGHTS = 7;
const DISEMBARK_HOUR = 8;

export const cruiseFormSchema = z.object({
  shipId: z.string().min(1, 'Choose your ship.'),
  // The dates are validated as a pair of their own, so their error shows beside any other.
  dates: z
    .object({ sailDate: z.string(), disembarkDate: z.string() })
    .superRefine((dates, context) => {
      const nights = countNights(dates);
      const addIssue = (message: string): void =>
        context.addIssue({ code: 'custom', path: ['disembarkDate'], message });
      if (nights < 0) addIssue('Disembark on or after the sail date.');
      if (nights > MAX_NIGHTS) {
        addIssue(`That is ${formatNumber(nights)} nights. A cruise can be ${MAX_NIGHTS} at most.`);
      }
    }),
  finalBalance: optionalPointsFieldSchema,
  pointsLimit: optionalPointsFieldSchema,
  notes: noteFieldSchema,
});

export type CruiseFormInput = z.input<typeof cruiseFormSchema>;
export type CruiseFields = z.output<typeof cruiseFormSchema>;

export function getBlankCruiseForm(today: CalendarDate, isPast: boolean): CruiseFormInput {
  const sailDate = isPast ? addDays(today, -DEFAULT_NIGHTS - 1) : today;
  return {
    shipId: '',
    dates: { sailDate, disembarkDate: addDays(sailDate, DEFAULT_NIGHTS) },
    finalBalance: '',
    pointsLimit: '',
    notes: '',
  };
}

export function toCruiseForm(cruise: Cruise): CruiseFormInput {
  const { shipId, sailDate, disembarkDate, pointsLimit, notes } = cruise;
  return {
    shipId,
    dates: { sailDate, disembarkDate },
    finalBalance: '',
    pointsLimit: pointsLimit === null ? '' : formatNumber(pointsLimit),
    notes,
  };
}

/** Keeps the length of the cruise when its sail date moves, unless that length is invalid. */
export function getMovedDisembarkDate(
  dates: CruiseFormInput['dates'],
  sailDate: CalendarDate,
): CalendarDate {
  const nights = countNights(dates);
  return nights >= 0 && nights <= MAX_NIGHTS ? addDays(sailDate, nights) : dates.disembarkDate;
}

export function editCruise(cruise: Cruise, fields: CruiseFields): Change[] {
  const { shipId, dates, pointsLimit, notes } = fields;
  // A confirmed tier belongs to its code's chart, which new dates must not replace.
  const chartId = cruise.chartId ?? findOfferCode(cruise.offerCode ?? '')?.chartId ?? null;
  return [putRecord('cruises', { ...cruise, shipId, ...dates, chartId, pointsLimit, notes })];
}

/** A past cruise can come with its final balance, which becomes its one entry. */
export function addCruise(
  cruiseId: string,
  { shipId, dates, finalBalance, pointsLimit, notes }: CruiseFields,
  now: Timestamp,
): Change[] {
  const cruise = { ...createCruise(cruiseId, { shipId, ...dates, notes }, now), pointsLimit };
  if (finalBalance === null) return [putRecord('cruises', cruise)];

  const entry = {
    id: `${cruiseId}:final`,
    cruiseId,
    balance: finalBalance,
    loggedAt: Math.min(now, toLocalTimestamp(dates.disembarkDate, DISEMBARK_HOUR)),
    note: '',
  };
  return [putRecord('cruises', cruise), putRecord('pointEntries', entry)];
}
