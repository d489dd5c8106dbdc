import type { Departure } from '../catalog';
import type { CruiseDates } from '../cruises/cruises';
import { addDays } from '../dates';
import type { Cruise } from '../records';

export type CalendarFit = 'own_cruise' | 'overlap' | 'back_to_back';

/**
 * Relates a departure to the user's cruises. Leaving on the day that another cruise ends is no
 * overlap, and on the same ship it is back-to-back. An overlap outranks a back-to-back.
 */
export function getCalendarFit(
  departure: Pick<Departure, 'shipId' | 'sailDate' | 'nights'>,
  cruises: readonly (CruiseDates & Pick<Cruise, 'shipId'>)[],
): CalendarFit | null {
  const { shipId, sailDate } = departure;
  const laterCruises = cruises.filter((cruise) => cruise.disembarkDate >= sailDate);
  if (laterCruises.length === 0) return null;

  const returnDate = addDays(sailDate, departure.nights);
  const sameShipCruises = laterCruises.filter((cruise) => cruise.shipId === shipId);
  if (sameShipCruises.some((cruise) => cruise.sailDate === sailDate)) return 'own_cruise';
  if (
    laterCruises.some((cruise) => cruise.sailDate < returnDate && cruise.disembarkDate > sailDate)
  ) {
    return 'overlap';
  }
  const isBackToBack = sameShipCruises.some(
    (cruise) => cruise.disembarkDate === sailDate || cruise.sailDate === returnDate,
  );
  return isBackToBack ? 'back_to_back' : null;
}
