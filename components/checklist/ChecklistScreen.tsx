import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/Screen';
import { sizes, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { getShipName, shortenShipName } from '@/lib/domain/catalog';
import { listChecklistCruises } from '@/lib/domain/checklist/checklist';
import { formatDate } from '@/lib/domain/dates';
import type { Cruise } from '@/lib/domain/records';
import { useRecords } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

import { CruiseChecklist } from './CruiseChecklist';

function CruiseChips({
  cruises,
  selectedId,
}: {
  cruises: Cruise[];
  selectedId: string;
}): ReactNode {
  const { ships } = useCatalog();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Cruise"
      showsHorizontalScrollIndicator={false}
      style={styles.chips}
      contentContainerStyle={styles.chipsContent}
    >
      {cruises.map(({ id, shipId, sailDate }) => (
        <Chip
          key={id}
          role="radio"
          label={`${shortenShipName(getShipName(ships, shipId))} · ${formatDate(sailDate)}`}
          isSelected={id === selectedId}
          onPress={() => router.setParams({ cruiseId: id })}
        />
      ))}
    </ScrollView>
  );
}

/** Shows the checklist of `cruiseId`, else that of the active, next or last cruise. */
export function ChecklistScreen({ cruiseId }: { cruiseId?: string }): ReactNode {
  const allCruises = useRecords((records) => records.cruises);
  const cruises = listChecklistCruises(allCruises, useToday());
  const cruise = cruises.find(({ id }) => id === cruiseId) ?? cruises[0];

  return (
    <TabScreen
      title="Checklist"
      actions={
        <IconButton
          icon="location"
          label="Casino finder"
          variant="raised"
          onPress={() =>
            router.navigate({ pathname: '/casinos', params: cruise && { shipId: cruise.shipId } })
          }
        />
      }
    >
      {cruise && cruises.length > 1 && <CruiseChips cruises={cruises} selectedId={cruise.id} />}
      {cruise ? (
        <CruiseChecklist cruise={cruise} />
      ) : (
        <EmptyState
          icon="checkmark-done"
          title="Leave nothing on the ship"
          message="Each cruise gets a checklist for boarding day, every night, the last night and debarkation morning."
          action={{
            label: 'Add a cruise',
            icon: 'add',
            onPress: () => router.navigate('/cruise-form'),
          }}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 0, marginHorizontal: -sizes.gutter, marginVertical: -spacing.xs },
  chipsContent: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
});
