import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUpdateUserData } from '../../../context/StoreContext';
import type { UserDataUpdate } from '../../../store/appStore';
import { profileEditor } from '../../settings/editors/profileEditor';
import { useEditorForm } from '../../settings/editors/useEditorForm';

/** Asks for the name, job title and employer, and stores them in the profile. */
export function ApplicantForm({ onSaved }: { onSaved(): void }) {
  const { t } = useLocalizer();
  const updateUserData = useUpdateUserData();
  const { fields, hasChanges, submit } = useEditorForm(profileEditor);
  const { discardSheet } = useDiscardGuard(hasChanges);

  async function saveApplicant(update: UserDataUpdate) {
    const isSaved = await updateUserData((userData) => ({
      profile: { ...userData.profile, ...update(userData).profile, hasAnsweredLetterForm: true },
    }));
    if (isSaved) onSaved();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('letter.title')} />}
      footer={<Button label={t('letter.applicant.submit')} onPress={() => submit(saveApplicant)} />}
    >
      <View className="gap-1 px-1 py-1">
        <Text role="heading" variant="figure">
          {t('letter.applicant.title')}
        </Text>
        <Text color="muted">{t('letter.applicant.message')}</Text>
      </View>
      {fields}
      {discardSheet}
    </Screen>
  );
}
