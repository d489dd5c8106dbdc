import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { BookingScreen } from '@/components/decisions/BookingScreen';
import { SailingRoute } from '@/components/sailings/SailingRoute';

export default function BookingRoute(): ReactNode {
  const { certificateId } = useLocalSearchParams<{ certificateId?: string }>();
  return (
    <SailingRoute>
      {(sailing) => <BookingScreen sailing={sailing} certificateId={certificateId} />}
    </SailingRoute>
  );
}
