import { useLocalizer } from '../../../context/LocalizerContext';
import { useServices } from '../../../context/ServicesContext';
import { useToast } from '../../../hooks/useToast';
import { STORE_LINKS } from '../../../services/billing/storeLinks';

export function useOpenStoreLink(): (link: keyof typeof STORE_LINKS) => Promise<void> {
  const { t } = useLocalizer();
  const { system } = useServices();
  const showToast = useToast();
  return (link) =>
    system
      .openUrl(STORE_LINKS[link])
      .catch(() => showToast({ tone: 'error', message: t('premium.linkFailure') }));
}
