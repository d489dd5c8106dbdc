import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Divider } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/theme';
import type { CruiseSummary } from '@/lib/domain/cruises/cruise-summary';
import { putRecord } from '@/lib/domain/snapshots/changes';
import { formatTier } from '@/lib/domain/tiers';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

function describeConfirmation({ cruise, confirmedTier, balance }: CruiseSummary): string {
  const code = `Code ${cruise.offerCode ?? cruise.confirmedTierId}.`;
  if (!confirmedTier) return `${code} This tier isn’t on the charts on this phone yet.`;
  return confirmedTier.minPoints > balance
    ? `${code} Your cabins use this tier, as it’s higher than your logged balance.`
    : code;
}

export function ConfirmedTier({ summary }: { summary: CruiseSummary }): ReactNode {
  const { cruise, confirmedTier } = summary;
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  if (cruise.confirmedTierId === null) return null;

  async function clearConfirmation(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Clear the confirmed tier?',
      message: 'This removes the offer code from the cruise. Certificates keep theirs.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveChanges(putRecord('cruises', { ...cruise, confirmedTierId: null, offerCode: null }));
  }

  const tierName = confirmedTier ? formatTier(confirmedTier) : `Tier ${cruise.confirmedTierId}`;
  return (
    <>
      <Divider />
      <ListRow
        title={`${tierName} confirmed`}
        titleColor={colors.success}
        subtitle={describeConfirmation(summary)}
        value={
          <Button
            label="Clear"
            accessibilityLabel="Clear confirmed tier"
            variant="secondary"
            isCompact
            onPress={clearConfirmation}
          />
        }
      />
    </>
  );
}
