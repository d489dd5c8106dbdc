import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useCruiseSummary } from '@/components/cruises/use-cruise-summary';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { TextField } from '@/components/ui/TextField';
import { useFormScreen } from '@/components/ui/use-form-screen';
import { typography } from '@/constants/theme';
import {
  findPreviousEntry,
  getNextLoggedAt,
  isFirstAboveLimit,
  pointEntryFormSchema,
  type PointEntryFields,
} from '@/lib/domain/cruises/point-entries';
import { formatDateTime } from '@/lib/domain/dates';
import { formatCount, formatNumber } from '@/lib/domain/format';
import type { Cruise } from '@/lib/domain/records';
import { deleteRecord, putRecord } from '@/lib/domain/snapshots/changes';
import { getTierIndex } from '@/lib/domain/tiers';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

import { TierPreview } from './TierPreview';

interface LogPointsScreenProps {
  cruise: Cruise;
  /** The entry to edit; undefined logs a new one. */
  entryId: string | undefined;
}

export function LogPointsScreen({ cruise, entryId }: LogPointsScreenProps): ReactNode {
  const { clock, createId, dialogs } = useServices();
  const { shipName, entries, balance: currentBalance, tiers } = useCruiseSummary(cruise);
  const saveChanges = useSaveChanges();
  const entry = entries.find(({ id }) => id === entryId);
  const previous = findPreviousEntry(entries, entry);

  async function confirmIfLower(balance: number): Promise<boolean> {
    if (!previous || balance >= previous.balance || balance === entry?.balance) return true;
    return dialogs.confirm({
      title: 'Lower than your last balance',
      message: `You logged ${formatNumber(previous.balance)} before. Redeeming doesn’t lower the points you’ve earned, so log the total earned this cruise.`,
      confirmLabel: `Save ${formatNumber(balance)}`,
    });
  }

  function announceBalance(balance: number): void {
    if (!entry && getTierIndex(tiers, balance) > getTierIndex(tiers, currentBalance)) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    }
    const { pointsLimit } = cruise;
    if (pointsLimit !== null && isFirstAboveLimit(entries, balance, pointsLimit)) {
      dialogs.alert(
        'You’ve passed your limit',
        `You set a personal limit of ${formatCount(pointsLimit, 'point')} for this cruise. Your balance is saved.`,
      );
    }
  }

  async function saveEntry(fields: PointEntryFields): Promise<boolean> {
    if (!(await confirmIfLower(fields.balance))) return false;
    const identity = entry ?? {
      id: createId(),
      cruiseId: cruise.id,
      loggedAt: getNextLoggedAt(entries, clock.getNow()),
    };
    const isSaved = await saveChanges(putRecord('pointEntries', { ...identity, ...fields }));
    if (isSaved) announceBalance(fields.balance);
    return isSaved;
  }

  const { form, submit, close } = useFormScreen({
    schema: pointEntryFormSchema,
    defaultValues: { balance: entry ? formatNumber(entry.balance) : '', note: entry?.note ?? '' },
    onSave: saveEntry,
  });
  const balanceText = useWatch({ control: form.control, name: 'balance' });

  async function deleteEntry(id: string): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this entry?',
      message: 'Your balance will be the latest entry that remains.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges(deleteRecord('pointEntries', id)))) close();
  }

  return (
    <FormScreen
      title={entry ? 'Edit entry' : 'Log points'}
      subtitle={entry ? formatDateTime(entry.loggedAt) : shipName}
      onSubmit={submit}
    >
      <TextField
        control={form.control}
        name="balance"
        label="Points earned this cruise"
        hint={
          previous
            ? `${entry ? 'Entry before' : 'Last logged'}: ${formatNumber(previous.balance)} on ${formatDateTime(previous.loggedAt)}`
            : 'Read it on any slot machine, or ask at the host desk.'
        }
        placeholder="0"
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        onSubmitEditing={submit}
        style={styles.balance}
      />
      <TierPreview balanceText={balanceText} currentBalance={currentBalance} tiers={tiers} />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Optional"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      {entry && (
        <Button
          label="Delete entry"
          icon="trash-outline"
          variant="danger"
          onPress={() => deleteEntry(entry.id)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  balance: {
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
