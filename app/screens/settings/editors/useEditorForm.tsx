import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { type FieldValues, FormProvider, useForm } from 'react-hook-form';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';
import { useUserData } from '../../../context/StoreContext';
import { useToday } from '../../../context/TodayContext';
import type { UserDataUpdate } from '../../../store/appStore';
import type { Editor } from './editor';

export interface EditorForm {
  /** The input is kept while this element is unmounted. */
  fields: ReactElement;
  hasChanges: boolean;
  /** Calls `onValid` with the update that saves the input, or shows the errors. */
  submit(onValid: (update: UserDataUpdate) => unknown): Promise<unknown>;
}

export function useEditorForm<Input extends FieldValues, Output>(
  editor: Editor<Input, Output>,
): EditorForm {
  const { system } = useServices();
  const [recordId] = useState(() => system.createUuid());
  const context = {
    userData: useUserData((userData) => userData),
    today: useToday(),
    localizer: useLocalizer(),
    recordId,
  };
  const form = useForm<Input, unknown, Output>({
    mode: editor.validationMode,
    resolver: zodResolver(editor.createSchema(context)),
    // Untouched fields follow the stored data, which a screen above this one can change.
    values: editor.getValues(context),
    resetOptions: { keepDirtyValues: true },
  });

  return {
    fields: (
      <FormProvider {...form}>
        <editor.Fields />
      </FormProvider>
    ),
    hasChanges: form.formState.isDirty,
    submit: (onValid) =>
      form.handleSubmit((values) =>
        onValid((userData) => editor.applyValues(values, { ...context, userData })),
      )(),
  };
}
