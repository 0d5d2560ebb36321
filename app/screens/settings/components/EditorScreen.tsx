import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUpdateUserData } from '../../../context/StoreContext';
import { useToast } from '../../../hooks/useToast';
import type { UserDataUpdate } from '../../../store/appStore';
import type { Editor } from '../editors/editor';
import { useEditorForm } from '../editors/useEditorForm';

interface EditorScreenProps<Input extends FieldValues, Output> extends PropsWithChildren {
  title: string;
  editor: Editor<Input, Output>;
}

/** Edits one setting and goes back after saving. `children` follow the fields. */
export function EditorScreen<Input extends FieldValues, Output>({
  title,
  editor,
  children,
}: EditorScreenProps<Input, Output>) {
  const { t } = useLocalizer();
  const updateUserData = useUpdateUserData();
  const showToast = useToast();
  const { fields, hasChanges, submit } = useEditorForm(editor);
  const { discardSheet, closeForm } = useDiscardGuard(hasChanges);

  async function saveUpdate(update: UserDataUpdate) {
    if (!(await updateUserData(update))) return;
    showToast({ message: t('settings.saved') });
    closeForm();
  }

  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={
        <Button
          label={t('common.save')}
          onPress={hasChanges ? () => submit(saveUpdate) : closeForm}
        />
      }
    >
      {fields}
      {children}
      {discardSheet}
    </Screen>
  );
}
