import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { getLastFullDay } from '@/lib/domain/cruises/cruises';
import type { Cruise } from '@/lib/domain/records';
import { useToday } from '@/lib/services/time';

/** Renders only on the last full day, and reaches a user whose notifications are off. */
export function RedeemNotice({ cruise }: { cruise: Cruise }): ReactNode {
  if (useToday() !== getLastFullDay(cruise)) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      title="Last day to redeem"
      message="Points left on your card are lost when you disembark tomorrow."
    />
  );
}
