import { Figure } from '../../../components/Figure';
import { HeroCard } from '../../../components/HeroCard';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { useLocalizer } from '../../../context/LocalizerContext';
import { useToday } from '../../../context/TodayContext';
import {
  areMultiplesEqual,
  calculateMinimumWageMultiple,
} from '../../../domain/salary/minimumWageHistory';

export function SalaryHero({ netKurus }: { netKurus: number }) {
  const { t, formatMoney, formatNumber } = useLocalizer();
  const multiple = calculateMinimumWageMultiple(netKurus, useToday());
  return (
    <HeroCard>
      <Text color="on-brand-muted">{t('salary.netSalary')}</Text>
      <Figure value={formatMoney(netKurus)} color="on-brand" />
      {multiple !== null && (
        <Pill
          accent="onBrand"
          label={
            areMultiplesEqual(multiple, 1)
              ? t('salary.atMinimumWage')
              : t('salary.minimumWageMultiple', { multiple: formatNumber(multiple) })
          }
          className="mt-1.5 self-start"
        />
      )}
    </HeroCard>
  );
}
