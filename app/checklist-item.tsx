import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChecklistItemForm } from '@/components/checklist/ChecklistItemForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';
import { CHECKLIST_PHASES } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/hooks';

export default function ChecklistItemRoute(): ReactNode {
  const params = useLocalSearchParams<{ cruiseId?: string; itemId?: string; phase?: string }>();
  const cruise = useRecords(({ cruises }) => cruises.find(({ id }) => id === params.cruiseId));
  const item = useRecords(({ checklistItems }) =>
    checklistItems.find(({ id, isCustom }) => isCustom && id === params.itemId),
  );

  if (!cruise) {
    return (
      <Screen title="Checklist" isModal>
        <EmptyState
          icon="boat-outline"
          title="This cruise is gone"
          message="It may have been deleted on another phone."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      </Screen>
    );
  }
  const phase = CHECKLIST_PHASES.find((name) => name === params.phase) ?? 'boarding';
  return <ChecklistItemForm cruiseId={cruise.id} item={item} initialPhase={phase} />;
}
