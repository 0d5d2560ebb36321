import { Card } from '../../../components/Card';
import { ValueRow } from '../../../components/ValueRow';
import { useLocalizer } from '../../../context/LocalizerContext';
import type { RentIncrease } from '../../../domain/inflation/rentIncrease';
import { increaseByPercent } from '../../../domain/kurusArithmetic';

interface RentBreakdownCardProps {
  rentKurus: number;
  increase: RentIncrease;
}

export function RentBreakdownCard({ rentKurus, increase }: RentBreakdownCardProps) {
  const { t, formatMoney, formatPercent } = useLocalizer();
  const monthlyKurus = increaseByPercent(rentKurus, increase.percent) - rentKurus;
  return (
    <Card title={t('calculators.rent.breakdown')} className="gap-1 pb-3">
      <ValueRow
        spacing="compact"
        label={t('calculators.rent.maximum')}
        value={formatPercent(increase.maximumPercent)}
      />
      {increase.source === 'contract' && (
        <ValueRow
          spacing="compact"
          label={t('calculators.rent.appliedPercent')}
          value={formatPercent(increase.percent)}
        />
      )}
      <ValueRow
        spacing="compact"
        label={t('calculators.rent.monthlyIncrease')}
        value={formatMoney(monthlyKurus, 'kurus')}
      />
      <ValueRow
        spacing="compact"
        label={t('calculators.rent.yearlyIncrease')}
        value={formatMoney(monthlyKurus * 12, 'kurus')}
      />
    </Card>
  );
}
