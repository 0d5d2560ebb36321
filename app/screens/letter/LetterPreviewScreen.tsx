import { useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { useUserData } from '../../context/StoreContext';
import {
  createAnnualLeaveRequest,
  createLeaveRequest,
  type LeaveRequest,
} from '../../domain/letter/leaveRequest';
import { needsLetterForm } from '../../domain/profile/profile';
import { useWorkCalendar } from '../../hooks/useWorkCalendar';
import type { RootStackParamList, ScreenProps } from '../../routes';
import { ApplicantForm } from './components/ApplicantForm';
import { LetterDocument } from './components/LetterDocument';

function useLeaveRequest(params: RootStackParamList['LetterPreview']): LeaveRequest | null {
  const calendar = useWorkCalendar();
  const records = useUserData((userData) => userData.leaveRecords);
  if ('leaveRange' in params) return createAnnualLeaveRequest(calendar, records, params.leaveRange);
  const record = records.find(({ id }) => id === params.recordId);
  return record ? createLeaveRequest(calendar, records, record) : null;
}

export function LetterPreviewScreen({ navigation, route }: ScreenProps<'LetterPreview'>) {
  const { t } = useLocalizer();
  const request = useLeaveRequest(route.params);
  const profile = useUserData((userData) => userData.profile);
  const [isFormOpen, setIsFormOpen] = useState(needsLetterForm(profile));

  if (!request) {
    return (
      <Screen header={<ScreenHeader title={t('letter.title')} />}>
        <EmptyState
          icon="document-text-outline"
          accent="amber"
          title={t('letter.missing.title')}
          message={t('letter.missing.message')}
        >
          <Button
            label={t('letter.missing.action')}
            onPress={() => navigation.popTo('LetterSelection')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (isFormOpen) return <ApplicantForm onSaved={() => setIsFormOpen(false)} />;
  return <LetterDocument request={request} />;
}
