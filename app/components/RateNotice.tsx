import { useLocalizer } from '../context/LocalizerContext';
import { useRateSnapshot, useRateState } from '../hooks/useRates';
import { Notice } from './Notice';

/** Explains missing or outdated rates. Renders nothing while they load or when all are present. */
export function RateNotice({ hasRetry = true }: { hasRetry?: boolean }) {
  const { t, formatDate } = useLocalizer();
  const snapshot = useRateSnapshot();
  const { status, refreshRates } = useRateState((state) => state);
  const action = hasRetry ? { label: t('common.retry'), onPress: refreshRates } : undefined;

  if (status === 'loading') return null;
  if (!snapshot) {
    return (
      <Notice
        tone={status === 'failed' ? 'warning' : 'info'}
        icon="cloud-offline"
        title={t('salary.rates.notLoadedTitle')}
        message={t('salary.rates.notLoadedMessage')}
        action={action}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('salary.rates.refreshFailedTitle')}
        message={t('salary.rates.refreshFailedMessage', { date: formatDate(snapshot.date) })}
        action={action}
      />
    );
  }
  if (snapshot.goldGramTry !== null) return null;
  return <Notice tone="info" message={t('salary.rates.goldUnavailable')} action={action} />;
}
