import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { closeScreen } from '@/components/ui/ScreenHeader';

export function MissingRecord({ name }: { name: string }): ReactNode {
  return (
    <Screen title="Not found" isModal>
      <EmptyState
        icon="search-outline"
        title={`This ${name} is gone`}
        message="It was deleted, maybe on another phone."
        action={{ label: 'Go back', onPress: closeScreen }}
      />
    </Screen>
  );
}
