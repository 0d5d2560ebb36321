import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import type { LeaveStatus } from '../../domain/leave/leaveRecord';
import { LIMITS } from '../../domain/limits';
import type { ScreenProps } from '../../routes';
import { LeaveFields } from './form/LeaveFields';
import { LeavePreview } from './form/LeavePreview';
import { RecordActions } from './form/RecordActions';
import { StatusAndNoteFields } from './form/StatusAndNoteFields';
import { useLeaveForm } from './form/useLeaveForm';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>) {
  const { t } = useLocalizer();
  const form = useLeaveForm(route.params?.recordId);
  const { savedRecord, draft, result } = form;
  const { discardSheet, closeForm } = useDiscardGuard(form.isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  async function saveAndClose(newStatus?: LeaveStatus) {
    if (await form.saveRecord(newStatus)) closeForm();
  }

  async function deleteAndClose() {
    setIsConfirmingDeletion(false);
    if (await form.deleteRecord()) closeForm();
  }

  const deleteButton = savedRecord && (
    <IconButton
      icon="trash-outline"
      label={t('leave.form.deleteLeave')}
      onPress={() => setIsConfirmingDeletion(true)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(route.params ? 'leave.form.editTitle' : 'leave.form.newTitle')}
          actions={deleteButton}
        />
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={form.isAtLimit}
          onPress={() => saveAndClose()}
        />
      }
    >
      {form.isAtLimit && (
        <Notice tone="error" message={t('leave.recordLimit', { count: LIMITS.leaveRecordCount })} />
      )}
      {savedRecord && (
        <RecordActions
          record={savedRecord}
          form={form}
          onCancelLeave={() => saveAndClose('cancelled')}
        />
      )}
      <LeaveFields form={form} />
      {!result.problem && (
        <LeavePreview draft={draft} days={result.days} onRecount={form.recountDays} />
      )}
      <StatusAndNoteFields form={form} />
      <ConfirmSheet
        isOpen={isConfirmingDeletion}
        title={t('leave.form.deleteTitle')}
        message={t('leave.form.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deleteAndClose}
        onClose={() => setIsConfirmingDeletion(false)}
      />
      {discardSheet}
    </Screen>
  );
}
