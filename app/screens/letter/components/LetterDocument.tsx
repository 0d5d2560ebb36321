import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Footnote } from '../../../components/Footnote';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { PillTabs } from '../../../components/PillTabs';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';
import { useUserData } from '../../../context/StoreContext';
import { useTheme } from '../../../context/ThemeContext';
import { useToday } from '../../../context/TodayContext';
import type { LeaveRequest } from '../../../domain/letter/leaveRequest';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { createLocalizer } from '../../../i18n/localizer';
import type { Language } from '../../../i18n/translationTypes';
import { A4_POINTS } from '../../../services/pdf/pageSize';
import { createLetterHtml } from '../letterHtml';
import { createLetterFileName } from '../letterText';
import { RequestSummary } from './RequestSummary';

const LANGUAGES: Language[] = ['tr', 'en'];
const PAGE_STYLE = { aspectRatio: A4_POINTS.width / A4_POINTS.height };

export function LetterDocument({ request }: { request: LeaveRequest }) {
  const { t } = useLocalizer();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const today = useToday();
  const applicant = useUserData((userData) => userData.profile);
  const { DocumentPreview, pdfPrinter, fileSharer } = useServices();
  // An employer in Turkey expects Turkish, whatever the language of the app.
  const [language, setLanguage] = useState<Language>('tr');
  const [hasShareFailed, setHasShareFailed] = useState(false);
  const letterLocalizer = useMemo(() => createLocalizer(language), [language]);
  const html = createLetterHtml(letterLocalizer, { request, applicant, date: today });

  const [shareLetter, isSharing] = useExclusiveAction(async () => {
    setHasShareFailed(false);
    try {
      await fileSharer.shareFile({
        uri: await pdfPrinter.printToFile(html),
        fileName: createLetterFileName(letterLocalizer, request, applicant.fullName),
        mimeType: 'application/pdf',
      });
    } catch {
      setHasShareFailed(true);
    }
  });

  const editButton = (
    <IconButton
      icon="create-outline"
      label={t('letter.editApplicant')}
      onPress={() => navigation.navigate('ProfileSettings')}
    />
  );
  const footer = (
    <View className="gap-2">
      {hasShareFailed && <Notice tone="error" message={t('letter.shareFailure')} />}
      <Button
        label={t(hasShareFailed ? 'common.retry' : 'letter.share')}
        icon={hasShareFailed ? 'refresh' : 'share-outline'}
        isLoading={isSharing}
        onPress={shareLetter}
      />
    </View>
  );

  return (
    <Screen
      header={<ScreenHeader title={t('letter.title')} actions={editButton} />}
      footer={footer}
    >
      <PillTabs
        label={t('letter.languageLabel')}
        options={LANGUAGES.map((value) => ({ value, label: t(`letter.languages.${value}`) }))}
        value={language}
        onChange={setLanguage}
      />
      <View className="overflow-hidden rounded-lg border border-border bg-paper" style={PAGE_STYLE}>
        <DocumentPreview
          html={html}
          accessibilityLabel={t('letter.previewLabel')}
          backgroundColor={colors.paper}
        />
      </View>
      <RequestSummary request={request} />
      {request.returnDate === null && (
        <Footnote icon="pencil-outline">{t('letter.hoursHint')}</Footnote>
      )}
      {request.type === 'annual' && request.start > today && (
        <Footnote>{t('letter.annualHint')}</Footnote>
      )}
    </Screen>
  );
}
