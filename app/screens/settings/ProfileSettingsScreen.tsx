import { useLocalizer } from '../../context/LocalizerContext';
import { EditorScreen } from './components/EditorScreen';
import { profileEditor } from './editors/profileEditor';

export function ProfileSettingsScreen() {
  const { t } = useLocalizer();
  return <EditorScreen title={t('settings.profile.title')} editor={profileEditor} />;
}
