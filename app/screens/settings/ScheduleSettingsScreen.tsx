import { useLocalizer } from '../../context/LocalizerContext';
import { EditorScreen } from './components/EditorScreen';
import { scheduleEditor } from './editors/scheduleEditor';

export function ScheduleSettingsScreen() {
  const { t } = useLocalizer();
  return <EditorScreen title={t('settings.schedule.title')} editor={scheduleEditor} />;
}
