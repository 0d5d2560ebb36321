import { Button } from '../../../components/Button';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useUpdateUserData } from '../../../context/StoreContext';

/** Switches to the other language, which it names in that language. */
export function LanguageButton() {
  const { t, language } = useLocalizer();
  const updateUserData = useUpdateUserData();
  const otherLanguage = language === 'tr' ? 'en' : 'tr';
  return (
    <Button
      label={t(`settings.language.${otherLanguage}`)}
      icon="language-outline"
      variant="secondary"
      size="small"
      onPress={() =>
        updateUserData(({ preferences }) => ({
          preferences: { ...preferences, language: otherLanguage },
        }))
      }
    />
  );
}
