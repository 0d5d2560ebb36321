import { type PropsWithChildren, useMemo } from 'react';
import { createLocalizer, type Localizer, resolveLanguage } from '../i18n/localizer';
import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useUserData } from './StoreContext';

const [LocalizerContext, useLocalizer] = createRequiredContext<Localizer>('LocalizerContext');
export { useLocalizer };

export function LocalizerProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const preference = useUserData((userData) => userData.preferences.language);
  const localizer = useMemo(
    () => createLocalizer(resolveLanguage(preference, system.getLanguageCode())),
    [preference, system],
  );
  return <LocalizerContext value={localizer}>{children}</LocalizerContext>;
}
