import { useLocalizer } from '../context/LocalizerContext';
import { useServices } from '../context/ServicesContext';
import { useRateSnapshot } from './useRates';

/** Returns the publisher and the dates of the stored rates, or `null` without any. */
export function useRateCaption(): string | null {
  const localizer = useLocalizer();
  const { rateSource } = useServices();
  const snapshot = useRateSnapshot();
  if (!snapshot) return null;

  const { t, formatDate } = localizer;
  const { date, goldDate } = snapshot;
  const caption = `${rateSource.getAttribution(localizer)} · ${formatDate(date)}`;
  if (goldDate === null || goldDate === date) return caption;
  return `${caption}\n${t('salary.rates.goldDate', { date: formatDate(goldDate) })}`;
}
