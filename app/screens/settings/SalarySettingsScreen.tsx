import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../context/LocalizerContext';
import type { ScreenProps } from '../../routes';
import { EditorScreen } from './components/EditorScreen';
import { salaryEditor } from './editors/salaryEditor';

export function SalarySettingsScreen({ navigation }: ScreenProps<'SalarySettings'>) {
  const { t } = useLocalizer();
  return (
    <EditorScreen title={t('settings.salary.title')} editor={salaryEditor}>
      <RowGroup>
        <ListRow
          icon="time-outline"
          title={t('settings.salary.history')}
          subtitle={t('settings.salary.historyDescription')}
          onPress={() => navigation.navigate('SalaryHistory')}
        />
      </RowGroup>
    </EditorScreen>
  );
}
