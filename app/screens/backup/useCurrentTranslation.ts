import { useServices } from '../../context/ServicesContext';
import { useAppStore } from '../../context/StoreContext';
import { createLocalizer, resolveLanguage, type Translate } from '../../i18n/localizer';

/**
 * Returns a function that gives `t` for the language in the store at the time of the call. Replacing
 * the data can change the language, while a running handler still holds the `t` of its render.
 */
export function useCurrentTranslation(): () => Translate {
  const { system } = useServices();
  const store = useAppStore();
  return () => {
    const { language } = store.getState().userData.preferences;
    return createLocalizer(resolveLanguage(language, system.getLanguageCode())).t;
  };
}
