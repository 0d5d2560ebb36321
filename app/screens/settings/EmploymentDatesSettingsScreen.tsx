import { useLocalizer } from '../../context/LocalizerContext';
import { EditorScreen } from './components/EditorScreen';
import { employmentDatesEditor } from './editors/employmentDatesEditor';

export function EmploymentDatesSettingsScreen() {
  const { t } = useLocalizer();
  return <EditorScreen title={t('settings.dates.title')} editor={employmentDatesEditor} />;
}
