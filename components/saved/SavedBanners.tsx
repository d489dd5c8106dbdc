import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatCount } from '@/lib/domain/format';
import type { SavedSailing } from '@/lib/domain/records';
import { hasDeparted } from '@/lib/domain/sailings/listings';
import { canSaveSailing, FREE_SAVE_LIMIT } from '@/lib/domain/sailings/saved';
import { deleteRecord } from '@/lib/domain/snapshots/changes';
import { useIsPlus } from '@/lib/records/entitlement';
import { useSaveChanges } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

interface BannerProps {
  saves: readonly SavedSailing[];
}

export function DepartedBanner({ saves }: BannerProps): ReactNode {
  const today = useToday();
  const saveChanges = useSaveChanges();
  const departedSaves = saves.filter(({ departure }) => hasDeparted(departure, today));
  if (departedSaves.length === 0) return null;

  return (
    <Banner
      icon="time"
      title={`${formatCount(departedSaves.length, 'sailing has', 'sailings have')} departed`}
      action={{
        label: 'Remove departed',
        onPress: () =>
          saveChanges(...departedSaves.map(({ id }) => deleteRecord('savedSailings', id))),
      }}
    />
  );
}

export function FreeLimitBanner({ saves }: BannerProps): ReactNode {
  const isPlus = useIsPlus();
  if (canSaveSailing(saves, isPlus)) return null;

  const isOverLimit = saves.length > FREE_SAVE_LIMIT;
  return (
    <Banner
      tone="warning"
      icon="star"
      title={
        isOverLimit
          ? 'Your saved sailings all stay'
          : `All ${FREE_SAVE_LIMIT} free saves are in use`
      }
      message={
        isOverLimit
          ? `Saving another needs Plus, or fewer than ${FREE_SAVE_LIMIT} saved.`
          : 'Remove one to make room, or save as many as you like with Plus.'
      }
      action={{ label: 'See Plus', onPress: () => router.navigate('/paywall?reason=save') }}
    />
  );
}
