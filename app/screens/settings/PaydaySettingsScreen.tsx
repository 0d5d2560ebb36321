import { useLocalizer } from '../../context/LocalizerContext';
import { EditorScreen } from './components/EditorScreen';
import { paydayEditor } from './editors/paydayEditor';

export function PaydaySettingsScreen() {
  const { t } = useLocalizer();
  return <EditorScreen title={t('settings.payday.title')} editor={paydayEditor} />;
}
