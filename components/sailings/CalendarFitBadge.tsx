import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { colors } from '@/constants/theme';
import type { Departure } from '@/lib/domain/catalog';
import { getCalendarFit } from '@/lib/domain/sailings/calendar-fit';
import { useRecords } from '@/lib/records/hooks';

const BADGES = {
  own_cruise: { label: 'Your cruise', icon: 'boat', color: colors.success },
  overlap: { label: 'Overlaps your cruise', icon: 'calendar', color: colors.warning },
  back_to_back: { label: 'Back-to-back', icon: 'link', color: colors.success },
} as const;

/** Renders nothing for a departure that is unrelated to the user's cruises. */
export function CalendarFitBadge({ departure }: { departure: Departure }): ReactNode {
  const cruises = useRecords((records) => records.cruises);
  const fit = getCalendarFit(departure, cruises);
  return fit && <Badge {...BADGES[fit]} />;
}
