import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import type { SalaryChange } from '../../../domain/salary/salaryHistory';
import { ShortHistoryNotice } from '../../premium/components/ShortHistoryNotice';

export function LatestChangeCard({ change }: { change: SalaryChange }) {
  const { t, formatDate, formatMoney, formatSignedPercent } = useLocalizer();
  const { entry, previousEntry, changePercent } = change;
  const isUpcoming = entry.effectiveDate > useToday();
  if (!previousEntry || changePercent === null) {
    return <ShortHistoryNotice message={t('salary.history.singleEntry')} />;
  }
  return (
    <HeroCard>
      <Text color="on-brand-muted">
        {t(isUpcoming ? 'salary.history.upcomingChange' : 'salary.history.latestChange')}
      </Text>
      <Figure value={formatSignedPercent(changePercent)} color="on-brand" />
      <Text weight="semibold" color="on-brand">
        {`${formatMoney(previousEntry.netKurus)} → ${formatMoney(entry.netKurus)}`}
      </Text>
      <Text variant="footnote" color="on-brand-muted">
        {formatDate(entry.effectiveDate)}
      </Text>
    </HeroCard>
  );
}
