import { useNavigation } from '@react-navigation/native';
import { CalendarNotice } from '../../../components/CalendarNotice';
import { Notice } from '../../../components/Notice';
import { QuickActions } from '../../../components/QuickActions';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { LeaveRecord } from '../../../domain/leave/leaveRecord';
import { useLeaveCalendarSaving } from '../../../hooks/useCalendarSaving';
import type { LeaveForm } from './useLeaveForm';

interface RecordActionsProps {
  record: LeaveRecord;
  form: LeaveForm;
  onCancelLeave(): unknown;
}

/** The actions on a saved record. Each saves the form's pending changes first. */
export function RecordActions({ record, form, onCancelLeave }: RecordActionsProps) {
  const { t } = useLocalizer();
  const navigation = useNavigation();

  async function saveChanges(): Promise<LeaveRecord | null> {
    const latestRecord = form.isDirty ? await form.saveRecord() : record;
    return latestRecord?.status === 'cancelled' ? null : latestRecord;
  }

  const saving = useLeaveCalendarSaving([record], async () => {
    const latestRecord = await saveChanges();
    return latestRecord && [latestRecord];
  });

  async function openLetter() {
    if (await saveChanges()) navigation.navigate('LetterPreview', { recordId: record.id });
  }

  if (record.status === 'cancelled') {
    return (
      <Notice
        tone="info"
        message={t('leave.form.cancelledNotice')}
        action={{ label: t('leave.form.restoreLeave'), onPress: () => form.saveRecord('planned') }}
      />
    );
  }

  return (
    <>
      <QuickActions
        actions={[
          { ...saving.action, accent: 'green' },
          {
            label: t('leave.form.makeLetter'),
            icon: 'document-text-outline',
            accent: 'violet',
            onPress: openLetter,
          },
          {
            label: t('leave.form.cancelLeave'),
            icon: 'close-circle-outline',
            accent: 'red',
            onPress: onCancelLeave,
          },
        ]}
      />
      <CalendarNotice saving={saving} />
    </>
  );
}
