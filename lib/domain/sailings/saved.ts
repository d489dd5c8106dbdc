import { getDepartureId, getShipName, type Departure, type Sailing, type Ship } from '../catalog';
import { formatDate, type Timestamp } from '../dates';
import { SAVED_ORDER_ID, type SavedSailing } from '../records';
import { putRecord, type Change } from '../snapshots/changes';

export const FREE_SAVE_LIMIT = 3;

/** Saves beyond the limit, from a lapsed subscription or a merge, stay and block new ones. */
export function canSaveSailing(saves: readonly SavedSailing[], isPlus: boolean): boolean {
  return isPlus || saves.length < FREE_SAVE_LIMIT;
}

/** Copies the fields of a `Departure` alone, so that a `Sailing` can be stored as one. */
export function toDeparture(departure: Departure): Departure {
  const { shipId, shipClass, region, homePort, sailDate, nights, itinerary } = departure;
  return { shipId, shipClass, region, homePort, sailDate, nights, itinerary };
}

/** `Oasis of the Seas, Nov 14, 2026` */
export function describeDeparture(departure: Departure, ships: readonly Ship[]): string {
  return `${getShipName(ships, departure.shipId)}, ${formatDate(departure.sailDate)}`;
}

export function saveSailing(departure: Departure, now: Timestamp): Change {
  const id = getDepartureId(departure);
  return putRecord('savedSailings', { id, departure: toDeparture(departure), savedAt: now });
}

export function moveSave(
  saves: readonly SavedSailing[],
  fromIndex: number,
  toIndex: number,
): Change {
  const departureIds = saves.map(({ id }) => id);
  departureIds.splice(toIndex, 0, ...departureIds.splice(fromIndex, 1));
  return putRecord('savedOrders', { id: SAVED_ORDER_ID, departureIds });
}

/** Finds a departure, which can come from another chart, among one chart's sailings. */
export function findDeparture(sailings: readonly Sailing[], departure: Departure): Sailing | null {
  const { shipId, sailDate } = departure;
  return (
    sailings.find((sailing) => sailing.sailDate === sailDate && sailing.shipId === shipId) ?? null
  );
}
