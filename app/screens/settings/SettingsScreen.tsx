import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLocalizer } from '../../context/LocalizerContext';
import { LANGUAGE_PREFERENCES, THEME_PREFERENCES } from '../../domain/userData';
import { BackupSection } from '../backup/BackupSection';
import { DeleteDataRow } from '../backup/DeleteDataRow';
import { NotificationRow } from './components/NotificationRow';
import { PreferenceRow } from './components/PreferenceRow';
import { PremiumSection } from './components/PremiumSection';
import { useSettingRows } from './useSettingRows';

function renderRow(row: ListRowProps) {
  return <ListRow key={row.icon} {...row} />;
}

export function SettingsScreen() {
  const { t } = useLocalizer();
  const rows = useSettingRows();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <PremiumSection />
      <RowGroup title={t('settings.groups.profile')}>{rows.profile.map(renderRow)}</RowGroup>
      <RowGroup title={t('settings.groups.leave')}>{rows.leave.map(renderRow)}</RowGroup>
      <RowGroup title={t('settings.groups.app')}>
        <PreferenceRow
          name="language"
          title={t('settings.language.title')}
          icon="language-outline"
          options={LANGUAGE_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
        />
        <PreferenceRow
          name="theme"
          title={t('settings.theme.title')}
          icon="contrast-outline"
          accent="violet"
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.theme.${value}`),
          }))}
        />
        <NotificationRow />
      </RowGroup>
      <BackupSection />
      <RowGroup title={t('settings.groups.about')}>{rows.about.map(renderRow)}</RowGroup>
      <RowGroup>
        <DeleteDataRow />
      </RowGroup>
    </Screen>
  );
}
