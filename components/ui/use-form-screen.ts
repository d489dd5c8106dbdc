// The resolver named for zod would bundle zod 4 and all of its locales.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useServices } from '@/lib/services/services';

import { closeScreen } from './ScreenHeader';

interface FormScreenOptions<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, z.ZodTypeDef, Input>;
  defaultValues: DefaultValues<Input>;
  /** Resolves to true when the values are stored. On false the form stays open and keeps them. */
  onSave(values: Output): Promise<boolean>;
  /** Navigates away after a save. The default closes the screen. */
  onSaved?(): void;
}

interface FormScreenState<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** Validates and saves. Further calls do nothing while a save runs or after it has succeeded. */
  submit(): Promise<void>;
  /** Closes the screen without asking about unsaved changes, such as after a deletion. */
  close(): void;
}

/** A validated form that asks before typed changes are lost to a swipe, Close or Android back. */
export function useFormScreen<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSave,
  onSaved = closeScreen,
}: FormScreenOptions<Input, Output>): FormScreenState<Input, Output> {
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const form = useForm<Input, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const { isDirty } = useFormState({ control: form.control });
  const statusRef = useRef<'editing' | 'saving' | 'done'>('editing');

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      statusRef.current === 'done' ||
      (await dialogs.confirm({
        title: 'Discard changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  async function saveValues(values: Output): Promise<void> {
    if (statusRef.current !== 'editing') return;
    statusRef.current = 'saving';
    const isSaved = await onSave(values);
    statusRef.current = isSaved ? 'done' : 'editing';
    if (isSaved) onSaved();
  }

  return {
    form,
    submit: () => form.handleSubmit(saveValues)(),
    close() {
      statusRef.current = 'done';
      closeScreen();
    },
  };
}
