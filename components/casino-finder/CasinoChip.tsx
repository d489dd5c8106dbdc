import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';

import { useCasinoShips } from './use-casino-ships';

/** Names the casino's deck and opens the casino finder. Place it in a `Row`. */
export function CasinoChip({ shipId }: { shipId: string }): ReactNode {
  const deck = useCasinoShips().find(({ id }) => id === shipId)?.casinoDeck;
  return (
    <Chip
      icon="location"
      label={deck ? `Casino on deck ${deck}` : 'Find the casino'}
      onPress={() => router.navigate({ pathname: '/casinos', params: { shipId } })}
    />
  );
}
