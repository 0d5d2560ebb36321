import { useLocalizer } from '../../context/LocalizerContext';
import { EditorScreen } from './components/EditorScreen';
import { employerEditor } from './editors/employerEditor';

export function EmployerSettingsScreen() {
  const { t } = useLocalizer();
  return <EditorScreen title={t('settings.employer.title')} editor={employerEditor} />;
}
