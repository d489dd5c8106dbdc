import { colors } from '@/constants/theme';
import type { Departure } from '@/lib/domain/catalog';
import { getCalendarFit, type CalendarFit } from '@/lib/domain/sailings/calendar-fit';
import { useRecords } from '@/lib/records/hooks';

const BADGES = {
  own_cruise: { label: 'Your cruise', icon: 'boat', color: colors.success },
  overlap: { label: 'Overlaps your cruise', icon: 'calendar', color: colors.warning },
  back_to_back: { label: 'Back-to-back', icon: 'link', color: colors.success },
} as const;

/** Returns the props of a `Badge`, or null for a departure unrelated to the user's cruises. */
export function useCalendarBadge(departure: Departure): (typeof BADGES)[CalendarFit] | null {
  const cruises = useRecords((records) => records.cruises);
  const fit = getCalendarFit(departure, cruises);
  return fit && BADGES[fit];
}
