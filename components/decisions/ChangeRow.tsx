import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getSailingHref } from '@/components/sailings/hrefs';
import { SailingRow } from '@/components/sailings/SailingRow';
import { SaveButton } from '@/components/saved/SaveButton';
import { Text } from '@/components/ui/Text';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import { describeChange, type SailingChange } from '@/lib/domain/decisions/tier-comparison';

import { CHANGE_APPEARANCES } from './change-kinds';

interface ChangeRowProps {
  change: SailingChange;
  summary: CruiseSummary;
}

export function ChangeRow({ change, summary }: ChangeRowProps): ReactNode {
  const { sailing, kind } = change;
  return (
    <SailingRow
      sailing={sailing}
      reward={null}
      isPreview={summary.isPreview}
      accessory={<SaveButton departure={sailing} />}
      onPress={() => router.navigate(getSailingHref(sailing.id, { cruiseId: summary.cruise.id }))}
    >
      <Text variant="label" color={CHANGE_APPEARANCES[kind].color}>
        {describeChange(change)}
      </Text>
    </SailingRow>
  );
}
