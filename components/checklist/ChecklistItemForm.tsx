import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { FormScreen } from '@/components/ui/FormScreen';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { useFormScreen } from '@/components/ui/use-form-screen';
import { checklistItemFormSchema } from '@/lib/domain/checklist/checklist';
import { PHASE_LABELS } from '@/lib/domain/checklist/checklist-defaults';
import { CHECKLIST_PHASES, type ChecklistItem, type ChecklistPhase } from '@/lib/domain/records';
import { deleteRecord, putRecord } from '@/lib/domain/snapshots/changes';
import { useSaveChanges } from '@/lib/records/hooks';
import { useServices } from '@/lib/services/services';

import { PHASE_ICONS } from './PhaseSection';

interface ChecklistItemFormProps {
  cruiseId: string;
  /** The custom item to edit; without one the form adds an item to `initialPhase`. */
  item?: ChecklistItem;
  initialPhase: ChecklistPhase;
}

export function ChecklistItemForm({
  cruiseId,
  item,
  initialPhase,
}: ChecklistItemFormProps): ReactNode {
  const { clock, createId, dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const { form, submit, close } = useFormScreen({
    schema: checklistItemFormSchema,
    defaultValues: { text: item?.text ?? '', phase: item?.phase ?? initialPhase },
    onSave(values) {
      const base = item ?? { id: createId(), doneAt: null, createdAt: clock.getNow() };
      const record = { ...base, ...values, cruiseId, isCustom: true };
      return saveChanges(putRecord('checklistItems', record));
    },
  });
  const { field: phaseField } = useController({ control: form.control, name: 'phase' });

  async function deleteItem({ id, text }: ChecklistItem): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this item?',
      message: text,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await saveChanges(deleteRecord('checklistItems', id)))) close();
  }

  return (
    <FormScreen title={item ? 'Edit item' : 'Add an item'} onSubmit={submit}>
      <TextField
        control={form.control}
        name="text"
        label="What to remember"
        placeholder="Return the beach towels"
        autoFocus={!item}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submit}
      />
      <Field label="When">
        <Row role="radiogroup" aria-label="When" isWrapping style={styles.phases}>
          {CHECKLIST_PHASES.map((phase) => (
            <Chip
              key={phase}
              role="radio"
              icon={PHASE_ICONS[phase]}
              label={PHASE_LABELS[phase]}
              isSelected={phase === phaseField.value}
              onPress={() => phaseField.onChange(phase)}
            />
          ))}
        </Row>
      </Field>
      {item && (
        <Button
          label="Delete item"
          icon="trash-outline"
          variant="danger"
          onPress={() => deleteItem(item)}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  phases: { rowGap: 0 },
});
