import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useCatalog } from '@/lib/catalog/hooks';
import { formatShortDate } from '@/lib/domain/dates';
import { getLockScreenState, type LockScreenEntry } from '@/lib/domain/lock-screen';
import { usePreferences, useRecords, useSavePreferences } from '@/lib/records/hooks';
import { useToday } from '@/lib/services/time';

import { LockScreenPreview } from './LockScreenPreview';

const PLATFORM_HINT =
  Platform.OS === 'android'
    ? 'Your points appear as a silent notification, so notifications must be on.'
    : 'To keep your points there all day, touch and hold the lock screen and add the Tidemark widget.';

function getEmptyMessage(isEnabled: boolean, nextActiveEntry?: LockScreenEntry): string {
  if (!isEnabled) return 'Your points stay off the lock screen.';
  if (!nextActiveEntry) return 'Add a cruise, and your points appear here from the day you sail.';
  const { shipName, date } = nextActiveEntry;
  return `Your points appear here when ${shipName} sails on ${formatShortDate(date)}.`;
}

export function LockScreenSettings(): ReactNode {
  const isEnabled = usePreferences(({ isLockScreenEnabled }) => isLockScreenEnabled);
  const savePreferences = useSavePreferences();
  const records = useRecords((allRecords) => allRecords);
  const catalog = useCatalog();
  const today = useToday();

  const entries = getLockScreenState(records, catalog, today)?.entries;
  const activeEntry = entries?.find(({ phase }) => phase === 'active');

  return (
    <>
      <LockScreenPreview
        entry={isEnabled && activeEntry?.date === today ? activeEntry : null}
        emptyMessage={getEmptyMessage(isEnabled, activeEntry)}
      />
      <Card isFlush>
        <SwitchRow
          title="Show my points"
          subtitle="Visible without unlocking"
          value={isEnabled}
          onChange={(isLockScreenEnabled) => savePreferences({ isLockScreenEnabled })}
        />
      </Card>
      <Text variant="detail" color={colors.textMuted} style={styles.footnote}>
        Offer codes never show there. {PLATFORM_HINT}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs },
});
