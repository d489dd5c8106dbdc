import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';
import { toggleEntry, type ChecklistEntry } from '@/lib/domain/checklist/checklist';
import { putRecord } from '@/lib/domain/snapshots/changes';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

export const CHECKBOX_SIZE = 26;

export function ChecklistRow({ entry }: { entry: ChecklistEntry }): ReactNode {
  const { clock, errorReporter } = useServices();
  const saveChanges = useSaveChanges();
  const { item, isDone } = entry;

  function toggleItem(): void {
    Haptics.selectionAsync().catch(errorReporter.report);
    void saveChanges(putRecord('checklistItems', toggleEntry(entry, clock.getNow())));
  }

  function editItem(): void {
    const params = { cruiseId: item.cruiseId, itemId: item.id };
    router.navigate({ pathname: '/checklist-item', params });
  }

  return (
    <Row gap={0}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        aria-label={item.text}
        onPress={toggleItem}
        style={checklistRowStyles.row}
      >
        <View style={[styles.checkbox, isDone && styles.checked]}>
          {isDone && <Icon name="checkmark" size={18} color={colors.onAccent} />}
        </View>
        <Text color={isDone ? colors.textMuted : colors.text}>{item.text}</Text>
      </Touchable>
      {item.isCustom && (
        <View style={styles.edit}>
          <IconButton
            icon="ellipsis-horizontal"
            label={`Edit ${item.text}`}
            color={colors.textMuted}
            onPress={editItem}
          />
        </View>
      )}
    </Row>
  );
}

export const checklistRowStyles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

const styles = StyleSheet.create({
  checkbox: {
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  edit: { marginLeft: -spacing.md, marginRight: spacing.xs },
});
