import { useNavigation } from '@react-navigation/native';
import { ChangePill } from '../../../components/ChangePill';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { Accent } from '../../../context/themeTokens';
import type { SalaryChange } from '../../../domain/salary/salaryHistory';
import { useWidthClass } from '../../../hooks/useWidthClass';

export type SalaryPeriod = 'past' | 'current' | 'upcoming';

const PERIOD_ICONS: Record<SalaryPeriod, { icon: IconName; accent: Accent }> = {
  past: { icon: 'wallet-outline', accent: 'gray' },
  current: { icon: 'wallet', accent: 'blue' },
  upcoming: { icon: 'time-outline', accent: 'amber' },
};

interface SalaryChangeRowProps {
  change: SalaryChange;
  period: SalaryPeriod;
}

export function SalaryChangeRow({
  change: { entry, changePercent },
  period,
}: SalaryChangeRowProps) {
  const { t, formatDate, formatMoney } = useLocalizer();
  const navigation = useNavigation();
  const hasIcon = useWidthClass() !== 'minimal';
  const date = formatDate(entry.effectiveDate);
  const lines = [
    period === 'past' ? date : `${date} · ${t(`salary.history.${period}`)}`,
    entry.grossKurus !== null &&
      t('salary.history.gross', { amount: formatMoney(entry.grossKurus) }),
  ];
  return (
    <ListRow
      {...(hasIcon && PERIOD_ICONS[period])}
      title={formatMoney(entry.netKurus)}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={
        changePercent === null ? (
          <Pill accent="gray" label={t('salary.history.first')} />
        ) : (
          <ChangePill percent={changePercent} />
        )
      }
      onPress={() => navigation.navigate('SalaryEntryForm', { entryId: entry.id })}
    />
  );
}
