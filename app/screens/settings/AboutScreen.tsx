import { version } from '../../../package.json';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Text } from '../../components/Text';
import { useLocalizer } from '../../context/LocalizerContext';
import type { ScreenProps } from '../../routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useLocalizer();
  return (
    <Screen header={<ScreenHeader title={t('backup.about.title')} />}>
      <Card padding="none" className="items-center gap-1 px-5 pb-5 pt-7">
        <Logo size={84} />
        <Text role="heading" variant="title" className="pt-2">
          {t('common.appName')}
        </Text>
        <Text weight="medium" className="text-center">
          {t('common.appSubtitle')}
        </Text>
        <Pill accent="blue" label={t('backup.about.version', { version })} className="my-2" />
        <Text color="muted" className="text-center">
          {t('backup.about.story')}
        </Text>
      </Card>
      <RowGroup>
        <ListRow
          icon="library-outline"
          title={t('backup.about.sources')}
          subtitle={t('backup.about.sourcesSubtitle')}
          onPress={() => navigation.navigate('ReferenceData')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          accent="green"
          title={t('backup.privacy.title')}
          subtitle={t('backup.about.privacySubtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <Notice
        tone="info"
        title={t('backup.about.disclaimerTitle')}
        message={t('backup.about.disclaimer')}
      />
      <Footnote icon="heart-outline">{t('backup.about.credits')}</Footnote>
    </Screen>
  );
}
