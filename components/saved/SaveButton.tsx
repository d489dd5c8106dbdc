import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { colors } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import type { Departure } from '@/lib/domain/catalog';
import { describeDeparture } from '@/lib/domain/sailings/saved';

import { useSaveToggle } from './use-save-toggle';

export function SaveButton({ departure }: { departure: Departure }): ReactNode {
  const { ships } = useCatalog();
  const { isSaved, toggleSave } = useSaveToggle(departure);
  return (
    <IconButton
      icon={isSaved ? 'heart' : 'heart-outline'}
      color={isSaved ? colors.accent : colors.textMuted}
      label={`${isSaved ? 'Unsave' : 'Save'} ${describeDeparture(departure, ships)}`}
      onPress={toggleSave}
    />
  );
}
